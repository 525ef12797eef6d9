import { runJob } from '@core/work/job';
import { packOf } from '@test/pack';

import { byteCache, cachedReader } from './cache';

const heldOf = (cache, keys) => [...keys].filter((key) => cache.get(key)).join('');

test('the least recently used value goes first', () => {
  const cache = byteCache(30);
  for (const key of 'abc') cache.set(key, key, 10);
  cache.get('a');
  cache.set('d', 'd', 10);
  expect(heldOf(cache, 'abcd')).toBe('acd');
});

test('a replaced or deleted value stops counting', () => {
  const cache = byteCache(30);
  for (const key of 'abbbc') cache.set(key, key, 10);
  cache.delete('c');
  cache.set('d', 'd', 10);
  expect(heldOf(cache, 'abcd')).toBe('abd');
});

test('a value over the limit is held alone, and the limit can be raised', () => {
  const cache = byteCache(30);
  cache.set('a', 'a', 10);
  cache.set('b', 'b', 99);
  expect(heldOf(cache, 'ab')).toBe('b');
  cache.setLimit(200);
  cache.set('c', 'c', 99);
  expect(heldOf(cache, 'abc')).toBe('bc');
});

test('an entry is decoded once for each pack', async () => {
  const packWith = (byte) => packOf([{ key: 'k', file: 'f', bytes: Uint8Array.of(byte) }]);
  const [one, two] = [await packWith(1), await packWith(2)];
  const decode = jest.fn((bytes) => bytes[0]);
  const read = cachedReader(100, decode);
  const values = [];
  for (const pack of [one, two, one, two]) values.push(await runJob(read(pack, 'k')));
  expect(values).toEqual([1, 2, 1, 2]);
  expect(decode).toHaveBeenCalledTimes(2);
});
