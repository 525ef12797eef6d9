import { greatCircleM, travel } from '@core/geo/sphere';
import { runJob } from '@core/work/job';
import { scatterLandmarks, testLandmark, testPack } from '@test/pack';

import { sightOne } from './sighting';
import { surveyFrom } from './survey';

const HERE = { mode: 'manual', lat: 39.5, lon: -105, altitudeM: 0, altitudeRef: 'agl' };
/** A plain at 1,000 m, with a wall 1,000 m higher some 10 km to the west. */
const heightAtM = (_, lon) => (Math.abs(lon + 105.12) < 0.03 ? 2000 : 1000);
const peakAt = (name, bearingDeg, distanceM, elevationM) =>
  testLandmark({ name, elevationM, ...travel(HERE, bearingDeg, distanceM) });

const CROWD = scatterLandmarks(9000, HERE, 220_000);
const crowded = testPack({ landmarks: CROWD, heightAtM });

async function survey(pack, request) {
  const reports = [];
  const onProgress = (report) => reports.push(report);
  const job = surveyFrom(await pack, { viewpoint: HERE, radiusM: 200_000, onProgress, ...request });
  return { whole: await runJob(job), reports };
}
const idsOf = (sightings) => sightings.map(({ landmark }) => landmark.id);
const isRanked = (sightings) =>
  sightings.every((one, at) => !at || one.rank <= sightings[at - 1].rank);

test('a peak in the open is seen at its true angle, and its twin behind the wall is not', async () => {
  const landmarks = [peakAt('East', 90, 20_000, 2500), peakAt('West', 270, 20_000, 2500)];
  const { whole } = await survey(testPack({ landmarks, heightAtM }));
  const [east, west] = ['East', 'West'].map((name) =>
    whole.sightings.find(({ landmark }) => landmark.name === name),
  );
  expect(whole.observer).toMatchObject({ groundElevationM: 1000, eyeMslM: 1002 });
  expect(east.distanceM).toBeCloseTo(20_000, 1);
  expect(east.bearingDeg).toBeCloseTo(90, 3);
  expect(east.elevationAngleDeg).toBeCloseTo(4.2, 1);
  expect([east.visible, west.visible]).toEqual([true, false]);
});

test('a landmark across the antimeridian is found, and so is one underfoot', async () => {
  const viewpoint = { ...HERE, lat: 51.9, lon: 179.9 };
  const landmarks = [
    testLandmark({ lat: 51.9, lon: -179.9 }),
    testLandmark({ lat: 51.9, lon: 179.9 }),
  ];
  const { whole } = await survey(testPack({ landmarks }), { viewpoint });
  const [underfoot, across] = [...whole.sightings].sort((a, b) => a.distanceM - b.distanceM);
  expect(underfoot).toMatchObject({ distanceM: 0, visible: true });
  expect([across.distanceM / 1000, across.bearingDeg]).toEqual([
    expect.closeTo(13.72, 2),
    expect.closeTo(89.9, 1),
  ]);
});

test('far from the data the survey is empty, complete and marked', async () => {
  const { whole } = await survey(crowded, { viewpoint: { ...HERE, lat: -90 } });
  expect(whole).toMatchObject({ sightings: [], outsideCoverage: true, isComplete: true });
});

test('all within the radius arrive once, in rank order, with the best in the first report', async () => {
  const { whole, reports } = await survey(crowded);
  const inRadius = CROWD.filter((landmark) => greatCircleM(HERE, landmark) <= 200_000);
  expect(idsOf(whole.sightings).sort()).toEqual(inRadius.map(({ id }) => id).sort());
  expect([...reports, whole].every(({ sightings }) => isRanked(sightings))).toBe(true);
  expect(whole.outsideCoverage).toBe(false);

  expect(reports.map(({ skyline }) => skyline !== null)).toEqual([false, true, true]);
  expect(reports[0].sightings.length).toBeLessThan(inRadius.length / 3);
  expect(idsOf(reports[0].sightings.slice(0, 40))).toEqual(idsOf(whole.sightings.slice(0, 40)));
});

test('the skyline does not shrink with the radius', async () => {
  const near = await survey(crowded, { radiusM: 5_000 });
  expect(near.whole.skyline).toEqual((await survey(crowded)).whole.skyline);
});

test('an earlier survey fills in for what is not redone yet, and is gone at the end', async () => {
  const { whole: earlier } = await survey(crowded);
  const viewpoint = { ...HERE, ...travel(HERE, 90, 500) };
  const { whole, reports } = await survey(crowded, { viewpoint, earlier });
  const [{ sightings, skyline }] = reports;
  const shown = new Set(idsOf(sightings));
  expect([reports.length, shown.size, isRanked(sightings)]).toEqual([1, sightings.length, true]);
  expect(idsOf(earlier.sightings).filter((id) => !shown.has(id))).toEqual([]);
  expect(skyline).toBe(earlier.skyline);
  expect(sightings[0]).toEqual(whole.sightings[0]);
  expect(whole.sightings).toEqual((await survey(crowded, { viewpoint })).whole.sightings);
});

test('one landmark is sighted exactly as the survey sights it', async () => {
  const { whole } = await survey(crowded);
  for (const sighting of whole.sightings.filter((_, at) => at % 100 === 0)) {
    expect(await runJob(sightOne(await crowded, HERE, sighting.landmark))).toEqual(sighting);
  }
});

test('past the largest radius, a landmark stands on its own ground and the curve may hide it', async () => {
  const town = testLandmark({ kind: 'city', lat: 39.5, lon: -104 });
  const from = (lon, altitudeM) => ({ ...HERE, lon, altitudeM });
  const sight = async (viewpoint) => runJob(sightOne(await crowded, viewpoint, town));
  const fromAloft = await sight(from(-100.5, 11_000));
  const { distanceM } = fromAloft;
  const expectedRad = Math.atan(-10_000 / distanceM) - (distanceM * 0.87) / (2 * 6_371_000);
  expect(fromAloft.elevationAngleDeg).toBeCloseTo((expectedRad * 180) / Math.PI, 6);
  expect(fromAloft.visible).toBe(true);
  expect((await sight(from(-100.5, 0))).visible).toBe(false);
  expect((await sight(from(76, 11_000))).visible).toBe(false);
});
