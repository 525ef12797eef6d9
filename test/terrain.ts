import type { Landmark } from '@core/models/landmark';
import type { ActiveViewpoint, LatLon } from '@core/models/position';
import { terrainCellEntries } from '@core/pack/terrainCells';
import type { Pack } from '@core/pack/reader';
import type { Pin } from '@core/terrain/cell';
import { placeObserver } from '@core/terrain/observer';
import { loadRelief } from '@core/terrain/relief';
import { runJob } from '@core/work/job';
import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { greatCircleM, trueBearingDeg } from '@core/geo/sphere';
import { aimHeightM, sightLinesFrom } from '@core/terrain/sightLines';
import type { Skyline } from '@core/models/skyline';

/** Stands a viewer on a pack's terrain: on the ground, by hand, unless told otherwise. */
export async function standAt(
  pack: Pack,
  where: LatLon & Partial<ActiveViewpoint>,
  radiusM = 200_000,
) {
  const viewpoint: ActiveViewpoint = { mode: 'manual', altitudeM: 0, altitudeRef: 'agl', ...where };
  const grid = await runJob(loadRelief(pack, viewpoint, radiusM), { sliceMs: Infinity });
  const { observer, relief } = placeObserver(grid, viewpoint);
  const { isVisible } = sightLinesFrom(relief, observer);
  function look(place: LatLon & Partial<Landmark>) {
    const distanceM = greatCircleM(observer, place);
    const bearingDeg = trueBearingDeg(observer, place);
    const aimM = aimHeightM(relief, { elevationM: null, heightM: null, ...place });
    const angleDeg = elevationAngleDeg(observer.eyeMslM, aimM, distanceM);
    return { distanceM, bearingDeg, angleDeg, visible: isVisible(bearingDeg, distanceM, angleDeg) };
  }
  return { observer, relief, isVisible, look };
}

/** Ranges, hills and crags between sea level and about 3,500 m. */
export function ruggedM(lat: number, lon: number): number {
  const wave = (scale: number) =>
    Math.sin(lat * scale + Math.cos(lon * scale * 0.7)) * Math.sin(lon * scale * 0.9);
  const ranges = 1 + wave(4);
  return Math.max(0, ranges * (900 + 500 * wave(37) + 300 * wave(190)) - 200);
}

/** One cell's entries from a height function. */
export function testCell(
  south: number,
  west: number,
  postsPerDeg: number,
  heightAtM: (lat: number, lon: number) => number,
  pins: Pin[] = [],
) {
  const side = postsPerDeg + 1;
  const postsM = Int16Array.from({ length: side * side }, (_, at) =>
    Math.round(
      heightAtM(south + Math.floor(at / side) / postsPerDeg, west + (at % side) / postsPerDeg),
    ),
  );
  return terrainCellEntries({ south, west, postsPerDeg, postsM }, pins);
}

/** The highest layer at the ray nearest to a bearing. */
export function outlineAt({ stepDeg, layers }: Skyline, bearingDeg: number) {
  const ray = Math.round(bearingDeg / stepDeg) % (360 / stepDeg);
  return layers
    .map((layer) => ({ angleDeg: layer.angleDeg[ray]!, distanceM: layer.distanceM[ray]! }))
    .reduce((a, b) => (b.angleDeg > a.angleDeg ? b : a));
}
