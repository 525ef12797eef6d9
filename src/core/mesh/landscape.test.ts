import { CLEARANCE_M, clearOfMesh } from '@core/flight/clearance';
import { travel } from '@core/geo/sphere';
import { runJob } from '@core/work/job';
import { testPack } from '@test/pack';

import { groundInM, loadLandscape, suitsView } from './landscape';

const DENVER = { lat: 39.7392, lon: -104.9903 };
let landscape;

beforeAll(async () => {
  const pack = await testPack({ heightAtM: (_, lon) => 1600 - (lon - DENVER.lon) * 1000 });
  landscape = await runJob(loadLandscape(pack, DENVER, 50_000));
});

test('knows the ground out to its radius and no farther', () => {
  expect(groundInM(landscape, { ...DENVER, lon: DENVER.lon - 0.5 })).toBeCloseTo(2100, -0.5);
  expect(groundInM(landscape, travel(DENVER, 270, 51_000))).toBeNull();
});

test('is replaced sooner near the ground, and whenever the radius changes', () => {
  const along = travel(DENVER, 0, 1000);
  expect(suitsView(landscape, along, 0, 50_000)).toBe(false);
  expect(suitsView(landscape, along, 5000, 50_000)).toBe(true);
  expect(suitsView(landscape, DENVER, 5000, 100_000)).toBe(false);
});

test('lifts a camera that would be underground, and leaves others alone', () => {
  const high = { ...DENVER, eyeMslM: 1700 };
  expect(clearOfMesh(high, landscape.mesh)).toBe(high);
  const { eyeMslM } = clearOfMesh({ ...DENVER, eyeMslM: 900 }, landscape.mesh);
  expect(eyeMslM).toBeCloseTo(1600 + CLEARANCE_M, -0.7);
});
