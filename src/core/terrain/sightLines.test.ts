import * as fc from 'fast-check';

import { wrap180 } from '@core/geo/angles';
import { travel } from '@core/geo/sphere';
import { packOf, testPack } from '@test/pack';
import { isPlainlyVisible } from '@test/plainSightLine';
import { ruggedM, standAt, testCell } from '@test/terrain';

const GRAZING_DEG = 0.01;
const unit = fc.integer({ min: 0, max: 99_999 }).map((steps) => steps / 100_000);

function pinsOf(south, west, heightAtM) {
  return fc
    .sample(fc.tuple(unit, unit, unit), { seed: south + west, numRuns: 150 })
    .map((u, at) => {
      const [lat, lon] = [south + 0.05 + 0.9 * ((at * 0.618 + u[0]) % 1), west + 0.05 + 0.9 * u[1]];
      const isSummit = at % 3 > 0;
      const heightM = heightAtM(lat, lon) + (isSummit ? 400 : -120) * u[2];
      return { lat, lon, heightM, reachM: 1800, isSummit };
    });
}

/** Five cells square, of mixed resolutions, with one left out. */
function landAround({ lat, lon }, heightAtM) {
  const entries = Array.from({ length: 25 }, (_, at) => {
    const south = Math.floor(lat) - 2 + Math.floor(at / 5);
    const west = wrap180(Math.floor(lon) - 2 + (at % 5));
    const pins = heightAtM === ruggedM ? pinsOf(south, west, heightAtM) : [];
    return at === 6 ? [] : testCell(south, west, at % 3 ? 24 : 120, heightAtM, pins);
  });
  return packOf(entries.flat());
}

const rollingM = (lat, lon) => 300 + ruggedM(lat, lon) / 40;

test.each([
  ['mountains', { lat: 39.6, lon: -105.6 }, ruggedM],
  ['plains', { lat: 46.5, lon: -94.3 }, rollingM],
  ['mountains on the antimeridian', { lat: 62.3, lon: 179.9 }, ruggedM],
])('in %s, verdicts are those of the plain loop', async (_, centre, heightAtM) => {
  const pack = await landAround(centre, heightAtM);
  const counts = { true: 0, false: 0 };
  for (const [index, overGroundM] of [0, 0, 0, -60, -60, 300, 10_000].entries()) {
    const place = travel(centre, index * 51, index * 4000);
    const groundM = (await standAt(pack, place)).observer.groundElevationM;
    const viewpoint = { ...place, altitudeM: groundM + overGroundM, altitudeRef: 'msl' };
    const { relief, observer, look } = await standAt(pack, viewpoint);
    const targets = fc.sample(fc.tuple(unit, unit, unit), { seed: index, numRuns: 500 });
    for (const [turn, reach, lift] of targets) {
      const target = { ...travel(place, turn * 360, reach * 200_000), heightM: lift ** 3 * 5000 };
      const { bearingDeg, distanceM, angleDeg, visible } = look(target);
      const easedDeg = angleDeg + (visible ? GRAZING_DEG : -GRAZING_DEG);
      expect(isPlainlyVisible(relief, observer, bearingDeg, distanceM, easedDeg)).toBe(visible);
      counts[visible]++;
    }
  }
  expect(Math.min(counts.true, counts.false)).toBeGreaterThan(300);
});

test.each([
  { lat: 30, lon: -150 },
  { lat: 90, lon: 0 },
])('at sea (%j) only the curve hides', async (place) => {
  const { look } = await standAt(await packOf([]), place);
  const island = travel(place, 180, 100_000);
  // From 2 m the horizon is 5.4 km off, and hides 611 m at 100 km.
  expect(look({ ...island, elevationM: 590 }).visible).toBe(false);
  expect(look({ ...island, elevationM: 630 }).visible).toBe(true);
  expect(look(place).visible).toBe(true);
});

test('a target is never underground, and a tower is aimed at its top', async () => {
  const here = { lat: 39.5, lon: -105 };
  const { look } = await standAt(await testPack({ heightAtM: () => 1000 }), here);
  const there = travel(here, 90, 20_000);
  expect(look({ ...there, elevationM: 400 })).toEqual(look(there));
  expect(look(there).visible).toBe(false);
  expect(look({ ...there, elevationM: 1000, heightM: 180 }).visible).toBe(true);
});
