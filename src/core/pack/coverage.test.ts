import { travel } from '@core/geo/sphere';
import { runJob } from '@core/work/job';
import { packOf } from '@test/pack';

import { coverageEntry, isCovered } from './coverage';

const ring = (...points) =>
  [...points, points[0]].map(([lat, lon, reachM]) => ({ lat, lon, reachM }));
const BORDER_NORTH_SEA_SOUTH = ring([40, 10, 50_000], [40, 12, 50_000], [42, 12, 0], [42, 10, 0]);
const ISLET_BY_THE_ANTIMERIDIAN = ring([52, 179.9, 30_000]);

test.each([
  ['inland', { lat: 41, lon: 11 }, true],
  ['49 km out to sea', travel({ lat: 40, lon: 11 }, 180, 49_000), true],
  ['51 km out to sea', travel({ lat: 40, lon: 11 }, 180, 51_000), false],
  ['300 m over the border', travel({ lat: 42, lon: 11 }, 0, 300), true],
  ['1 km over the border', travel({ lat: 42, lon: 11 }, 0, 1_000), false],
  ['due south of a corner', { lat: 30, lon: 10 }, false],
  ['across the antimeridian from an islet', { lat: 52, lon: -179.9 }, true],
  ['between two rings', { lat: 46, lon: 95 }, false],
])('%s', async (_, place, covered) => {
  const pack = await packOf([coverageEntry([BORDER_NORTH_SEA_SOUTH, ISLET_BY_THE_ANTIMERIDIAN])]);
  expect(await runJob(isCovered(pack, place))).toBe(covered);
});
