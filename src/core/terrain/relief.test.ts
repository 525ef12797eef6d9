import * as fc from 'fast-check';

import { travel } from '@core/geo/sphere';
import { decodePosts, encodePosts } from '@core/pack/terrainPosts';
import { runJob } from '@core/work/job';
import { packOf } from '@test/pack';
import { ruggedM, standAt, testCell } from '@test/terrain';

test('any posts come back exactly', async () => {
  const posts = fc.int16Array({ min: -500, max: 9000, minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(posts, async (postsM) => {
      expect([...(await runJob(decodePosts(encodePosts(postsM))))]).toEqual([...postsM]);
    }),
    { seed: 1 },
  );
});

test.each([24, 120, 600])('a cell of %i posts a degree gives back its heights', async (perDeg) => {
  const pack = await packOf(testCell(40, -106, perDeg, ruggedM));
  const { relief } = await standAt(pack, { lat: 40.5, lon: -105.5 });
  for (let post = 0; post < perDeg; post++) {
    const [lat, lon] = [40 + post / perDeg, -106 + ((post * 7) % perDeg) / perDeg];
    expect(relief.heightAtM(lat, lon)).toBeCloseTo(Math.round(ruggedM(lat, lon)), 3);
  }
});

test('missing terrain is sea level, and land below it stays there', async () => {
  const pack = await packOf(testCell(36, -117, 24, () => -80));
  const { relief } = await standAt(pack, { lat: 36.25, lon: -116.8 });
  expect(relief.heightAtM(36.25, -116.8)).toBe(-80);
  expect(relief.heightAtM(35.5, -116.8)).toBe(0);
  expect(relief.heightAtM(-40, 20)).toBe(0);
});

test.each([179.9, 180, -180, -179.9])('terrain spans the antimeridian from %d', async (lon) => {
  const cells = [...testCell(51, 179, 24, () => 300), ...testCell(51, -180, 24, () => 500)];
  const { relief } = await standAt(await packOf(cells), { lat: 51.9, lon });
  expect([relief.heightAtM(51.9, 179.8), relief.heightAtM(51.9, -179.8)]).toEqual([300, 500]);
});

test('pins give their own height, fade out by their reach, and a valley spares a summit', async () => {
  const summit = { lat: 40.5, lon: -105.5, heightM: 2300, reachM: 1200, isSummit: true };
  const town = { ...travel(summit, 90, 1300), heightM: 1900, reachM: 1800, isSummit: false };
  const pack = await packOf(testCell(40, -106, 120, () => 2000, [summit, town]));
  const { relief } = await standAt(pack, summit);
  const heightM = ({ lat, lon }) => relief.heightAtM(lat, lon);
  expect(heightM(summit)).toBeCloseTo(2300, 0);
  expect(heightM(town)).toBeCloseTo(1900, 0);
  expect(heightM(travel(summit, 270, 600))).toBeCloseTo(2075, 0);
  expect(heightM(travel(summit, 270, 1210))).toBe(2000);
});
