import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { travel } from '@core/geo/sphere';
import { runJob } from '@core/work/job';
import { packOf, testPack } from '@test/pack';
import { outlineAt, ruggedM, standAt, testCell } from '@test/terrain';

import { traceSkyline } from './skyline';

const HERE = { lat: 39.5, lon: -105.5 };

async function skylineFrom(pack, where, radiusM) {
  const view = await standAt(await pack, where, radiusM);
  const job = traceSkyline(view.relief, view.observer, radiusM);
  return { ...view, skyline: await runJob(job, { sliceMs: Infinity }) };
}

const rugged = testPack({ heightAtM: ruggedM, postsPerDeg: 120 });

test.each([0, 1500, 10_000])(
  '%i m over mountains, each band matches a dense search',
  async (altitudeM) => {
    const { skyline, relief, observer } = await skylineFrom(
      rugged,
      { ...HERE, altitudeM },
      110_000,
    );
    const edgesM = [250, 3000, 8000, 20_000, 45_000, 100_000];
    const errorsDeg = [];
    for (let ray = 0; ray < 1440; ray += 23) {
      for (let band = 0; band < 5; band++) {
        let topDeg = -90;
        for (let alongM = edgesM[band]; alongM <= edgesM[band + 1]; alongM += 25) {
          const { lat, lon } = travel(HERE, ray / 4, alongM);
          const groundM = relief.heightAtM(lat, lon);
          topDeg = Math.max(topDeg, elevationAngleDeg(observer.eyeMslM, groundM, alongM));
        }
        errorsDeg.push(Math.abs(skyline.layers[band].angleDeg[ray] - topDeg));
      }
    }
    expect(errorsDeg.reduce((a, b) => a + b) / errorsDeg.length).toBeLessThan(0.03);
    expect(Math.max(...errorsDeg)).toBeLessThan(0.4);
  },
);

test.each([
  [0, -0.042],
  [10_000, -2.99],
])('%i m over the ocean, the outline is the level horizon', async (altitudeM, dipDeg) => {
  const { skyline } = await skylineFrom(packOf([]), { lat: 30, lon: -150, altitudeM }, 200_000);
  expect(skyline.trustedFromM).toBe(0);
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 7) {
    expect(outlineAt(skyline, bearingDeg).angleDeg).toBeCloseTo(dipDeg, 2);
  }
});

test('a sharp summit between rays and samples keeps its full height', async () => {
  const peak = { ...travel(HERE, 40.11, 30_130), heightM: 1300, reachM: 900, isSummit: true };
  const pack = packOf(testCell(39, -106, 120, () => 1000, [peak]));
  const { skyline, look } = await skylineFrom(pack, HERE, 40_000);
  const { angleDeg } = look({ lat: peak.lat, lon: peak.lon, elevationM: 1300 });
  expect(outlineAt(skyline, 40.11).angleDeg).toBeCloseTo(angleDeg, 3);
  expect(skyline.layers).toHaveLength(4);
});

test('a band that ends on a slope has no crest, and one that holds the top has', async () => {
  const ridgeM = (lat) => Math.max(1000, 2000 - Math.abs(lat - 39.625) * 10_000);
  const { skyline } = await skylineFrom(packOf(testCell(39, -106, 120, ridgeM)), HERE, 40_000);
  expect([skyline.layers[1].isCrest[0], skyline.layers[2].isCrest[0]]).toEqual([0, 1]);
});
