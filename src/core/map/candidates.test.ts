import { runJob } from '@core/work/job';
import { testLandmark, testPack } from '@test/pack';

import { labelCandidates } from './candidates';

test('a crowd of high peaks in one corner leaves room for a town in another', async () => {
  const peaks = Array.from({ length: 500 }, (_, i) =>
    testLandmark({ lat: 40.6 + i / 1e4, lon: -105.9, prominence: 200 }),
  );
  const town = testLandmark({ name: 'Town', kind: 'city', lat: 39.4, lon: -104.1, prominence: 5 });
  const pack = await testPack({ landmarks: [...peaks, town] });
  const view = { centre: { lat: 40, lon: -105 }, zoom: 8, widthPx: 800, heightPx: 800 };
  const names = async (kinds) =>
    (await runJob(labelCandidates(pack, view, kinds))).map(({ name }) => name);
  expect(await names(['peak', 'city'])).toContain('Town');
  expect(await names(['peak'])).not.toContain('Town');
});
