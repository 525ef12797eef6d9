import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { travel } from '@core/geo/sphere';
import { runJob } from '@core/work/job';
import { testLandmark, testPack } from '@test/pack';

import { sightOne } from './sighting';

const HERE = { lat: 39.5, lon: -105.5 };
const VIEWPOINT = { ...HERE, mode: 'manual', altitudeM: 0, altitudeRef: 'agl' };

/** A place 6 km north on a plain at 1,000 m, behind a rise that runs east and west. */
async function sightPast({ riseM, atM }, fields) {
  const riseLat = travel(HERE, 0, atM).lat;
  const pack = await testPack({
    box: [-106, 39, -105, 40],
    postsPerDeg: 240,
    heightAtM: (lat) => 1000 + (Math.abs(lat - riseLat) < 0.004 ? riseM : 0),
  });
  const landmark = testLandmark({ ...travel(HERE, 0, 6_000), elevationM: 1000, ...fields });
  return runJob(sightOne(pack, VIEWPOINT, landmark));
}

test.each([
  ['a city shows over a swell', { riseM: 15, atM: 1_500 }, 'city', 210, true],
  ['a hamlet does not', { riseM: 15, atM: 1_500 }, 'city', 40, false],
  ['a hill hides a city', { riseM: 100, atM: 1_500 }, 'city', 210, false],
  ['a city is not hidden by its own hill', { riseM: 200, atM: 4_000 }, 'city', 210, true],
  ['a great lake is not hidden by its island', { riseM: 15, atM: 5_000 }, 'lake', 200, true],
  ['water has no roofs', { riseM: 5, atM: 1_500 }, 'lake', 200, false],
  ['a peak is a point', { riseM: 15, atM: 5_000 }, 'peak', 210, false],
])('%s', async (_, rise, kind, prominence, visible) => {
  expect((await sightPast(rise, { kind, prominence })).visible).toBe(visible);
});

test("a city's angle is still that of its listed elevation", async () => {
  const city = await sightPast({ riseM: 0, atM: 0 }, { kind: 'city', prominence: 210 });
  expect(city.elevationAngleDeg).toBeCloseTo(elevationAngleDeg(1002, 1000, 6_000), 4);
});
