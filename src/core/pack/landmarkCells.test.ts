import { runJob } from '@core/work/job';
import { scatterLandmarks, testLandmark, testPack } from '@test/pack';

import { landmarkEntries, readCell, readCellTable } from './landmarkCells';

async function cellsOf(landmarks) {
  const pack = await testPack({ landmarks });
  const cells = [];
  const { length } = (await runJob(readCellTable(pack))).west;
  while (cells.length < length)
    cells.push((await runJob(readCell(pack, cells.length))).landmarks());
  return cells;
}

test('every field survives packing', async () => {
  const landmarks = [
    { id: 'gnis:204770', lat: 38.8405322, lon: -105.0442048, elevationM: 4302.3, prominence: 255 },
    { id: 'gnis2021:1_2:3', name: 'Haleakalā', lat: -90, lon: 180, state: 'HI', prominence: 9 },
    { id: 'nid:1', kind: 'structure', lat: 90, lon: -180, elevationM: 0, heightM: 221.4 },
    {
      id: 'faa:L06',
      kind: 'airport',
      lat: 36.4638,
      lon: -116.8814,
      elevationM: -64,
      prominence: 0,
    },
  ].map(testLandmark);
  const packed = (await cellsOf(landmarks)).flat();
  expect(packed).toHaveLength(4);
  // Through JSON, as a saved landmark is stored.
  expect(JSON.parse(JSON.stringify(packed))).toEqual(expect.arrayContaining(landmarks));
});

test('cells stay small even when thousands share one point, and none is lost', async () => {
  const pile = Array.from({ length: 3000 }, (_, at) => testLandmark({ id: `test:${at}` }));
  const cells = await cellsOf(pile);
  expect(Math.max(...cells.map((cell) => cell.length))).toBe(256);
  expect(new Set(cells.flat().map(({ id }) => id)).size).toBe(3000);
});

test('a crowded region is spread over several files, whatever the order of the input', () => {
  const landmarks = scatterLandmarks(24_000, { lat: 42, lon: -74 }, 150_000);
  const summary = (entries) =>
    entries.map(({ key, file, bytes }) => `${key} ${file} ${Buffer.from(bytes).toString('hex')}`);
  const entries = landmarkEntries(landmarks);
  expect(new Set(entries.map(({ file }) => file)).size).toBe(6);
  expect(summary(landmarkEntries(landmarks.reverse()))).toEqual(summary(entries));
});
