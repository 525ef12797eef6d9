import { seenHeightMslM } from '@core/geo/elevationAngle';
import { greatCircleM, trueBearingDeg } from '@core/geo/sphere';
import type { Observer } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';

import { drawnAngleDeg, type FlightCamera } from './camera';

/** Farther apart than this, what one place can see says little about the other. */
export const SAME_VIEW_M = 2000;
const LABEL_CANDIDATES = 2000;

/** The best-ranked visible sightings of an observer, each turned to where the camera draws it. */
export function drawnSightings(
  sightings: readonly Sighting[],
  observer: Observer,
  camera: FlightCamera,
): Sighting[] {
  const drawn: Sighting[] = [];
  if (greatCircleM(observer, camera) > SAME_VIEW_M) return drawn;
  for (let i = 0; i < sightings.length && drawn.length < LABEL_CANDIDATES; i++) {
    const seen = sightings[i]!;
    if (!seen.visible) continue;
    const { landmark, visible, rank } = seen;
    const riseM =
      seenHeightMslM(observer.eyeMslM, seen.elevationAngleDeg, seen.distanceM) - camera.eyeMslM;
    const distanceM = greatCircleM(camera, landmark);
    const bearingDeg = trueBearingDeg(camera, landmark);
    drawn.push({
      landmark,
      visible,
      rank,
      distanceM,
      bearingDeg,
      elevationAngleDeg: drawnAngleDeg(riseM, distanceM),
    });
  }
  return drawn;
}

/** An observer's outline against the sky, as the camera draws it, for the labels to stand on. */
export function drawnSkyline(skyline: Skyline, observer: Observer, camera: FlightCamera): Skyline {
  const { layers } = skyline;
  const count = layers[0]?.angleDeg.length ?? 0;
  const angleDeg = new Float32Array(count);
  const distanceM = new Float32Array(count);
  for (let i = 0; i < count; i++) {
    let top = layers[0]!;
    for (let j = 1; j < layers.length; j++)
      if (layers[j]!.angleDeg[i]! > top.angleDeg[i]!) top = layers[j]!;
    distanceM[i] = top.distanceM[i]!;
    const riseM =
      seenHeightMslM(observer.eyeMslM, top.angleDeg[i]!, distanceM[i]!) - camera.eyeMslM;
    angleDeg[i] = drawnAngleDeg(riseM, distanceM[i]!);
  }
  return { ...skyline, layers: [{ angleDeg, distanceM, isCrest: new Uint8Array(count).fill(1) }] };
}
