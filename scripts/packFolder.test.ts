import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runJob } from '@core/work/job';
import { packFiles } from '@test/pack';

import { openPackFolder, savePackFolder } from './packFolder';

const packWith = (file) => packFiles([{ key: 'k', file, bytes: Uint8Array.of(1, 2, 3) }]);
let parent;
let folder;
beforeEach(() => {
  parent = mkdtempSync(join(tmpdir(), 'pack-'));
  folder = join(parent, 'pack');
});
afterEach(() => rmSync(parent, { recursive: true }));

test('a new pack replaces the old one whole', async () => {
  await savePackFolder(packWith('old'), folder);
  await savePackFolder(packWith('new'), folder);
  expect(readdirSync(parent)).toEqual(['pack']);
  expect(readdirSync(folder)).toEqual(['manifest.bin', 'new.bin']);
  expect([...(await runJob((await openPackFolder(folder)).read('k')))]).toEqual([1, 2, 3]);
});

test('a failed save leaves the old pack in place', async () => {
  await savePackFolder(packWith('old'), folder);
  const unwritable = packWith('new').set('no/such.bin', new Uint8Array(1));
  await expect(savePackFolder(unwritable, folder)).rejects.toThrow('ENOENT');
  expect(readdirSync(parent)).toEqual(['pack']);
  expect(readdirSync(folder)).toEqual(['manifest.bin', 'old.bin']);
});

test.each(['notes.txt', 'firmware.bin', '.git'])(
  'a folder with %s is not replaced',
  async (name) => {
    writeFileSync(join(parent, name), 'mine');
    await expect(savePackFolder(packWith('new'), parent)).rejects.toThrow(name);
    expect(readdirSync(parent)).toEqual([name]);
  },
);

test('no pack and a lost file are told apart', async () => {
  await expect(openPackFolder(folder)).rejects.toThrow('npm run data');
  await savePackFolder(packWith('one'), folder);
  rmSync(join(folder, 'one.bin'));
  await expect(runJob((await openPackFolder(folder)).read('k'))).rejects.toThrow(
    'one.bin is missing',
  );
});
