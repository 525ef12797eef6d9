import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { runJob } from '@core/work/job';
import { openPackFiles, packFiles, packOf } from '@test/pack';

import { openPack } from './reader';
import { regionFile } from './writer';

const ramp = (length, step) => Uint8Array.from({ length }, (_, at) => (at * at * step) >> 3);
const ENTRIES = [
  { key: 'long', file: 'west', bytes: ramp(70_001, 3) },
  { key: 'short', file: 'west', bytes: ramp(9, 5) },
  { key: 'empty', file: 'east', bytes: ramp(0, 1) },
];
const read = (pack, key) => runJob(pack.read(key));
const same = (a, b) => Buffer.compare(a, b) === 0;

test('entries come back as written, in aligned buffers', async () => {
  const contents = fc.dictionary(fc.string(), fc.uint8Array({ maxLength: 40_000, size: 'max' }), {
    maxKeys: 5,
  });
  const property = fc.asyncProperty(contents, async (byKey) => {
    const entries = Object.entries(byKey).map(([key, bytes], at) => ({
      key,
      bytes,
      file: `f${at % 2}`,
    }));
    const pack = await packOf(entries);
    for (const { key, bytes } of entries) {
      const got = await read(pack, key);
      expect([pack.has(key), same(got, bytes), got.byteOffset]).toEqual([true, true, 0]);
    }
    expect(pack.has('no such key')).toBe(false);
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('the same entries in another order give the same bytes', () => {
  expect(packFiles([...ENTRIES].reverse())).toEqual(packFiles(ENTRIES));
});

test('a repeated key and an unusable file name are refused', () => {
  expect(() => packFiles([...ENTRIES, ENTRIES[1]])).toThrow('share the key "short"');
  expect(() => packFiles([{ ...ENTRIES[1], file: '../x' }])).toThrow('cannot name a pack file');
  expect(() => packFiles([{ ...ENTRIES[1], file: 'manifest' }])).toThrow('cannot name');
});

test('regions are named after their south-west corner', () => {
  expect([regionFile(39.7, -105), regionFile(-14.3, -170.7), regionFile(13.4, 144.8)]).toEqual([
    'n36w108',
    's16w172',
    'n12e144',
  ]);
});

test('only the files in use are loaded, once each, wherever their bytes lie', async () => {
  const files = packFiles(ENTRIES);
  const readFile = jest.fn(async (name) => Uint8Array.from([0, ...files.get(name)]).subarray(1));
  const pack = await openPack(readFile);
  pack.prefetch(['long', 'no such key']);
  await Promise.all([read(pack, 'long'), read(pack, 'short')]);
  await read(pack, 'short');
  expect(readFile.mock.calls).toEqual([['manifest.bin'], ['west.bin']]);
});

describe('a bad file is named with its fault, and a retry reads it afresh', () => {
  const withByte = (at, value) => (bytes) => Uint8Array.from(bytes).fill(value, at, at + 1);
  const otherPack = packFiles([{ ...ENTRIES[0], bytes: ramp(70_001, 7) }, ...ENTRIES.slice(1)]);
  test.each([
    ['missing', () => undefined],
    ['truncated', (bytes) => bytes.subarray(0, 0)],
    ['truncated', (bytes) => bytes.subarray(0, bytes.length - 1)],
    ['webPage', () => strToU8('\uFEFF\n<!DOCTYPE html><title>Sign in to the Wi-Fi</title>')],
    ['damaged', () => strToU8('{"error":"the server is having a bad day"}')],
    ['damaged', (bytes) => Uint8Array.from([...bytes, 0])],
    ['damaged', withByte(400, 77)],
    ['newer', withByte(4, 200)],
    ['older', withByte(4, 0)],
    ['mixed', () => otherPack.get('west.bin')],
    ['damaged', () => packFiles(ENTRIES).get('east.bin')],
  ])('%s', async (fault, spoil) => {
    const files = packFiles(ENTRIES);
    const good = files.get('west.bin');
    const pack = await openPackFiles(files.set('west.bin', spoil(good)));
    const message = expect.stringContaining('west.bin');
    await expect(read(pack, 'long')).rejects.toMatchObject({ name: 'PackError', fault, message });
    files.set('west.bin', good);
    expect(same(await read(pack, 'long'), ENTRIES[0].bytes)).toBe(true);
  });

  test('a failed load keeps its reason', async () => {
    await expect(openPack(() => Promise.reject(new Error('Failed to fetch')))).rejects.toThrow(
      'The file manifest.bin could not be loaded. (Failed to fetch)',
    );
  });
});

test('no flipped bit in any file goes unnoticed', async () => {
  const entries = [{ key: 'only', file: 'one', bytes: ramp(60, 3) }];
  for (const [name, good] of packFiles(entries)) {
    for (let at = 0; at < good.length; at++) {
      const bad = Uint8Array.from(good);
      bad[at] ^= 1 << (at % 8);
      const reading = openPackFiles(packFiles(entries).set(name, bad));
      await expect(reading.then((pack) => read(pack, 'only'))).rejects.toHaveProperty('fault');
    }
  }
});

test.each([1, 16_384, 20_001, 40_000])('an entry cut at byte %i reads whole', async (cutAt) => {
  const bytes = ramp(40_000, 3);
  const pack = await openPackFiles(packFiles([{ key: 'cut', file: 'one', bytes, cutAt }]));
  expect(same(await read(pack, 'cut'), bytes)).toBe(true);
});

test('a very large entry is read in many steps, and damage at its far end is found', async () => {
  const entries = [{ key: 'large', file: 'one', bytes: ramp(600_000, 3), isStored: true }];
  const files = packFiles(entries);
  const pack = await openPackFiles(files);
  expect(same(await read(pack, 'large'), entries[0].bytes)).toBe(true);
  expect([...pack.read('large')].length).toBeGreaterThan(40);
  files.get('one.bin')[599_000] ^= 1;
  await expect(read(pack, 'large')).rejects.toThrow('damaged');
});
