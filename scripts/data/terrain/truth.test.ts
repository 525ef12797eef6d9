import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';

import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { greatCircleM, travel } from '@core/geo/sphere';
import { traceSkyline } from '@core/terrain/skyline';
import { runJob } from '@core/work/job';
import { packOf, testLandmark } from '@test/pack';
import { describeShared, sharedPath } from '@test/shared';
import { outlineAt, standAt } from '@test/terrain';

import { terrainEntries } from '.';
import { rasterHeightM, readRaster } from './raster';

const readTable = (path) => parse(gunzipSync(readFileSync(sharedPath(path))), { columns: true });
const placeOf = (row) => ({ lat: Number(row.lat), lon: Number(row.lon) });
const mean = (values) => values.reduce((a, b) => a + b, 0) / values.length;

const GEORGETOWN = { lat: 39.7061, lon: -105.6975 };
const BEAR_LAKE = { lat: 40.3131, lon: -105.6483 };
const ESTES_PARK = { lat: 40.4028, lon: -105.5105 };

describeShared('the 30″ grid against 3″ terrain', () => {
  let pack, truth, summits, cases;

  beforeAll(async () => {
    cases = readTable('truth/visibility.csv.gz');
    const scored = new Set(cases.map((row) => row.landmarkId));
    const peaks = readTable('data/extra/summits-2021.csv.gz')
      .filter(({ id, state }) => scored.has(id) || state === 'CO' || state === 'WA')
      .map((row) => testLandmark({ id: row.id, ...placeOf(row), elevationM: +row.elevationM }));
    summits = new Map(peaks.map((peak) => [peak.id, peak]));
    const grid = sharedPath('data/elevation/lower48-30s.tif');
    pack = await packOf((await terrainEntries([grid], peaks, () => {})).entries);
    truth = await readRaster(sharedPath('truth/terrain/front-range-3s.tif'));
  }, 180_000);

  async function skylineFrom(place, altitudeM) {
    const view = await standAt(pack, { ...place, mode: 'gps', altitudeM, altitudeRef: 'msl' });
    return { ...view, skyline: await runJob(traceSkyline(view.relief, view.observer, 200_000)) };
  }

  test('at most 3% of verdicts are wrong, and 97% of visible peaks are found', async () => {
    const verdicts = [];
    for (const name of new Set(cases.map((row) => row.viewpoint))) {
      const rows = cases.filter((row) => row.viewpoint === name);
      const altitudeM = Number(rows[0].altitudeMslM);
      const altitudeRef = altitudeM ? 'msl' : 'agl';
      const { look } = await standAt(pack, { ...placeOf(rows[0]), altitudeM, altitudeRef }, 1e5);
      for (const { landmarkId, visible } of rows) {
        verdicts.push({ truth: visible === '1', ours: look(summits.get(landmarkId)).visible });
      }
    }
    expect(mean(verdicts.map((one) => one.ours !== one.truth))).toBeLessThan(0.03);
    expect(mean(verdicts.filter((one) => one.truth).map((one) => one.ours))).toBeGreaterThan(0.97);
  });

  test('from Estes Park, Longs Peak lies on the outline', async () => {
    const { skyline, look } = await skylineFrom(ESTES_PARK, 2543);
    const longs = { lat: 40.2548614, lon: -105.6162397 };
    const peak = look([...summits.values()].find((one) => greatCircleM(one, longs) < 50));
    expect(peak.visible).toBe(true);
    expect(outlineAt(skyline, peak.bearingDeg).angleDeg).toBeCloseTo(peak.angleDeg, 1);
  });

  test.each([
    ['Georgetown', GEORGETOWN],
    ['Bear Lake', BEAR_LAKE],
    ['Estes Park', ESTES_PARK],
  ])('in %s the outline is close wherever it is trusted', async (_, place) => {
    const groundM = rasterHeightM(truth, place.lat, place.lon);
    const { skyline, observer } = await skylineFrom(place, groundM);
    expect(Math.abs(observer.groundElevationM - groundM)).toBeLessThan(5);

    const rays = Array.from({ length: 360 }, (_, bearingDeg) => {
      let trueDeg = -90;
      for (let alongM = 200; alongM < 60_000; alongM += 60) {
        const { lat, lon } = travel(place, bearingDeg, alongM);
        const heightM = rasterHeightM(truth, lat, lon);
        trueDeg = Math.max(trueDeg, elevationAngleDeg(groundM + 2, heightM, alongM));
      }
      const { angleDeg, distanceM } = outlineAt(skyline, bearingDeg);
      return { offDeg: Math.abs(angleDeg - trueDeg), isTrusted: distanceM >= skyline.trustedFromM };
    });
    const trustedDeg = rays.filter((ray) => ray.isTrusted).map((ray) => ray.offDeg);
    const bad = rays.filter((ray) => ray.offDeg > 3);
    expect(trustedDeg.length).toBeGreaterThan(20);
    expect(mean(trustedDeg)).toBeLessThan(1.1);
    expect(bad.filter((ray) => ray.isTrusted).length).toBeLessThanOrEqual(bad.length / 10);
  });
});
