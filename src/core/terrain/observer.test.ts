import { greatCircleM, travel } from '@core/geo/sphere';
import { packOf } from '@test/pack';
import { standAt, testCell } from '@test/terrain';

const HERE = { lat: 39.5, lon: -105.5 };
const land = (heightAtM, postsPerDeg = 120) => packOf(testCell(39, -106, postsPerDeg, heightAtM));
const gps = (altitudeM) => ({ ...HERE, mode: 'gps', altitudeM, altitudeRef: 'msl' });
const plain = land(() => 1000);
/** Runs north and south, and falls 6% to the north. */
const valley = land((lat, lon) => {
  const wallM = Math.min(600, Math.abs(lon - HERE.lon) * 30_000);
  return 2700 + wallM - Math.max(-0.1, Math.min(0.1, lat - HERE.lat)) * 6700;
});

test('on flat ground at 1,000 m with GPS at 967 m, a 2,500 m peak at 20 km stands 4.2° up', async () => {
  const { look } = await standAt(await plain, gps(967));
  const peak = look({ ...travel(HERE, 270, 20_000), elevationM: 2500 });
  expect(peak.visible).toBe(true);
  expect(peak.angleDeg).toBeCloseTo(4.2, 1);
});

test.each([0, -400, 500, 80_000, NaN])(
  'GPS altitude %d leaves the eye on the ground',
  async (m) => {
    const { observer } = await standAt(await valley, gps(m));
    expect(observer).toMatchObject({ groundElevationM: 2700, altitudeMslM: 2700, eyeMslM: 2702 });
  },
);

test('a GPS altitude of 0 does not lift a viewer who is below sea level', async () => {
  expect((await standAt(await land(() => -80), gps(0))).observer.eyeMslM).toBe(-78);
});

test('a flight at 11,000 m sees the ground far below', async () => {
  const { observer, look } = await standAt(await valley, gps(11_000));
  expect(observer).toMatchObject({ groundElevationM: 2700, eyeMslM: 11_000 });
  expect(look(travel(HERE, 45, 40_000)).visible).toBe(true);
});

test('in a valley, a believable GPS altitude lowers the ground nearby, and only nearby', async () => {
  const { observer, relief, look } = await standAt(await valley, gps(2590));
  expect(observer).toMatchObject({ groundElevationM: 2590, altitudeMslM: 2590, eyeMslM: 2592 });
  expect(relief.heightAtM(HERE.lat, HERE.lon)).toBeCloseTo(2590);
  expect(relief.heightAtM(HERE.lat, HERE.lon + 0.05)).toBeCloseTo(3300);
  expect(look({ ...travel(HERE, 0, 10_000), elevationM: 3300 }).visible).toBe(true);
});

test('a typed altitude far below the ground stands on the ground', async () => {
  const { observer } = await standAt(await plain, { ...HERE, altitudeM: 0, altitudeRef: 'msl' });
  expect(observer).toMatchObject({ altitudeMslM: 1000, eyeMslM: 1002 });
});

test('altitude above ground adds the ground', async () => {
  const { observer } = await standAt(await plain, { ...HERE, altitudeM: 150 });
  expect(observer).toMatchObject({ altitudeMslM: 1150, eyeMslM: 1150 });
});

describe('on a mountain', () => {
  const dome = land((lat, lon) => {
    const farM = greatCircleM(HERE, { lat, lon });
    return Math.max(1000, 3000 - 0.3 * farM);
  });
  const beyond = { ...travel(HERE, 270, 30_000), elevationM: 2000 };

  test('a summit listed 150 m from the top of the grid is not blocked by that top', async () => {
    const { look } = await standAt(await dome, travel(HERE, 90, 150));
    expect(look(beyond).visible).toBe(true);
  });

  test('a viewer on the flank is', async () => {
    const { observer, look } = await standAt(await dome, travel(HERE, 90, 600));
    expect(observer.eyeMslM).toBe(observer.groundElevationM + 2);
    expect(look(beyond).visible).toBe(false);
  });

  test('GPS that reads low digs no pit in the summit', async () => {
    expect((await standAt(await dome, gps(2965))).observer.eyeMslM).toBe(3002);
  });
});
