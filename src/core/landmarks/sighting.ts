import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { greatCircleM, trueBearingDeg } from '@core/geo/sphere';
import type { Landmark } from '@core/models/landmark';
import type { ActiveViewpoint, Observer } from '@core/models/position';
import { RADII_KM } from '@core/models/settings';
import type { Sighting } from '@core/models/sighting';
import type { Pack } from '@core/pack/reader';
import { BULKS } from '@core/terrain/bulk';
import { placeObserver } from '@core/terrain/observer';
import { loadRelief, type Relief } from '@core/terrain/relief';
import { aimHeightM, sightLinesFrom, type SightLines } from '@core/terrain/sightLines';
import type { Job } from '@core/work/job';

import { rankOf } from './rank';

export const MAX_RADIUS_M = Math.max(...RADII_KM) * 1000;

/** An observer, with the terrain around. */
export interface Vantage {
  observer: Observer;
  relief: Relief;
  sightLines: SightLines;
}

export function* takeVantage(
  pack: Pack,
  viewpoint: ActiveViewpoint,
  radiusM: number,
): Job<Vantage> {
  const { observer, relief } = placeObserver(
    yield* loadRelief(pack, viewpoint, radiusM),
    viewpoint,
  );
  return { observer, relief, sightLines: sightLinesFrom(relief, observer) };
}

/** `ground` is the terrain under the landmark. */
export function sightingOf(
  { observer, sightLines }: Vantage,
  landmark: Landmark,
  ground: Relief,
): Sighting {
  const distanceM = greatCircleM(observer, landmark);
  const bearingDeg = trueBearingDeg(observer, landmark);
  const aimM = aimHeightM(ground, landmark);
  const angleDeg = elevationAngleDeg(observer.eyeMslM, aimM, distanceM);
  // A town shows by its roofs, and ground that is part of a place cannot hide it.
  const { heightM, radiusM } = BULKS[landmark.kind][landmark.prominence]!;
  const topDeg =
    heightM > 0 ? elevationAngleDeg(observer.eyeMslM, aimM + heightM, distanceM) : angleDeg;
  return {
    landmark,
    distanceM,
    bearingDeg,
    elevationAngleDeg: angleDeg,
    visible: distanceM <= radiusM || sightLines.isVisible(bearingDeg, distanceM - radiusM, topDeg),
    rank: rankOf(landmark.kind, landmark.prominence, distanceM, angleDeg),
  };
}

/** One landmark at any distance. Past the largest radius, only the Earth's curve can hide it. */
export function* sightOne(
  pack: Pack,
  viewpoint: ActiveViewpoint,
  landmark: Landmark,
): Job<Sighting> {
  const distanceM = greatCircleM(viewpoint, landmark);
  const vantage = yield* takeVantage(pack, viewpoint, Math.min(distanceM, MAX_RADIUS_M));
  const ground = distanceM > MAX_RADIUS_M ? yield* loadRelief(pack, landmark, 0) : vantage.relief;
  return sightingOf(vantage, landmark, ground);
}
