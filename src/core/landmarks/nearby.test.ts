import * as fc from 'fast-check';

import { wrap360 } from '@core/geo/angles';
import { greatCircleM, travel } from '@core/geo/sphere';
import { LANDMARK_KINDS, plainLandmark } from '@core/models/landmark';
import { runJob } from '@core/work/job';
import { scatterLandmarks, testLandmark, testPack } from '@test/pack';

import { findLandmark, landmarksInBox, landmarksWithin } from './nearby';

const HUBS = [
  { lat: 39.7, lon: -105 },
  { lat: 52, lon: 180 },
  { lat: 89.5, lon: 30 },
  { lat: -90, lon: 0 },
  { lat: 0, lon: 0 },
];
const LANDMARKS = HUBS.flatMap((hub, at) => scatterLandmarks(3000 + at, hub, 400_000));
const crowded = testPack({ landmarks: LANDMARKS });

const between = (min, max) => fc.integer({ min: min * 1e3, max: max * 1e3 }).map((n) => n / 1e3);
const nearAHub = fc
  .tuple(fc.constantFrom(...HUBS), between(0, 360), between(0, 400_000))
  .map((way) => travel(...way));
const idsOf = (landmarks) => landmarks.map(({ id }) => id).sort();

test('a circle holds what brute force finds, at the poles and the antimeridian too', async () => {
  const pack = await crowded;
  const radius = fc.oneof(between(0, 300_000), between(0, 21_000_000));
  const property = fc.asyncProperty(nearAHub, radius, async (centre, radiusM) => {
    const expected = LANDMARKS.filter((landmark) => greatCircleM(centre, landmark) <= radiusM);
    const found = await runJob(landmarksWithin(pack, centre, radiusM));
    expect(idsOf(found).join()).toBe(idsOf(expected).join());
  });
  const examples = HUBS.map((hub) => [hub, 200_000]);
  await fc.assert(property, { seed: 3, numRuns: 80, examples });
});

test('a box gives the most prominent that brute force finds, however it spells its edges', async () => {
  const pack = await crowded;
  const size = fc.oneof(between(0.01, 4), between(0.01, 170));
  const kinds = fc.subarray([...LANDMARK_KINDS]);
  const limit = fc.integer({ min: 1, max: 300 });
  const property = fc.asyncProperty(
    fc.tuple(nearAHub, size, kinds, limit, fc.boolean()),
    async ([{ lat, lon }, halfDeg, kinds, limit, wraps]) => {
      const spell = (edge) => (wraps ? wrap360(edge + 180) - 180 : edge);
      const box = [spell(lon - halfDeg), lat - halfDeg, spell(lon + halfDeg), lat + halfDeg];
      const inside = LANDMARKS.filter(
        (one) =>
          Math.abs(one.lat - lat) <= halfDeg &&
          Math.abs(wrap360(one.lon - lon + 180) - 180) <= halfDeg &&
          kinds.includes(one.kind),
      );
      const best = inside.map((one) => one.prominence).sort((a, b) => b - a);
      const found = await runJob(landmarksInBox(pack, box, kinds, limit));
      expect(found.map((one) => one.prominence)).toEqual(best.slice(0, limit));
      const insideIds = new Set(idsOf(inside));
      expect(idsOf(found).filter((id) => !insideIds.has(id))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 80 });
});

test('a box around the world reads only the few cells that hold the best', async () => {
  const pack = await testPack({ landmarks: LANDMARKS });
  const read = jest.spyOn(pack, 'read');
  expect(await runJob(landmarksInBox(pack, [-180, -90, 180, 90], ['peak'], 5))).toHaveLength(5);
  expect(read.mock.calls.length).toBeLessThan(12);
});

test('a remembered landmark is found by its id, even when it has moved', async () => {
  const lake = testLandmark({ id: 'gnis:1', name: 'Lake', lat: 39, lon: -120 });
  const pack = await testPack({ landmarks: [lake, { ...lake, id: 'gnis:2', sourceId: '2' }] });
  expect(plainLandmark(await runJob(findLandmark(pack, 'gnis:1', lake)))).toEqual(lake);
  expect(
    plainLandmark(await runJob(findLandmark(pack, 'gnis:1', travel(lake, 0, 20_000)))),
  ).toEqual(lake);
  expect(await runJob(findLandmark(pack, 'gnis:3', lake))).toBeNull();
});
