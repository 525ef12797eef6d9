import type { Job } from '@core/work/job';

import type { Pack } from './reader';

export interface ByteCache<T> {
  get(key: string): T | undefined;
  set(key: string, value: T, bytes: number): void;
  delete(key: string): void;
  /** Takes effect at the next `set`. */
  setLimit(maxBytes: number): void;
}

/** Forgets the least recently used values once they exceed `maxBytes`, but never the newest. */
export function byteCache<T>(maxBytes: number): ByteCache<T> {
  const held = new Map<string, { value: T; bytes: number }>();
  let heldBytes = 0;
  let limitBytes = maxBytes;

  function forget(key: string): void {
    heldBytes -= held.get(key)?.bytes ?? 0;
    held.delete(key);
  }

  return {
    get(key) {
      const item = held.get(key);
      if (!item) return undefined;
      held.delete(key);
      held.set(key, item);
      return item.value;
    },
    set(key, value, bytes) {
      forget(key);
      heldBytes += bytes;
      for (const oldest of held.keys()) {
        if (heldBytes <= limitBytes) break;
        forget(oldest);
      }
      held.set(key, { value, bytes });
    },
    delete: forget,
    setLimit(bytes) {
      limitBytes = bytes;
    },
  };
}

export interface CachedReader<T> {
  (pack: Pack, key: string): Job<T>;
  cacheOf(pack: Pack): ByteCache<T>;
}

/**
 * A reader of decoded entries that keeps up to `maxBytes` of them for each pack. `sizeOf` is for
 * values that hold more than their entry's bytes.
 */
export function cachedReader<T>(
  maxBytes: number,
  decode: (bytes: Uint8Array) => T,
  sizeOf?: (value: T) => number,
): CachedReader<T> {
  const caches = new WeakMap<Pack, ByteCache<T>>();
  function cacheOf(pack: Pack): ByteCache<T> {
    if (!caches.has(pack)) caches.set(pack, byteCache<T>(maxBytes));
    return caches.get(pack)!;
  }
  function* read(pack: Pack, key: string): Job<T> {
    const known = cacheOf(pack).get(key);
    if (known !== undefined) return known;
    const bytes = yield* pack.read(key);
    const value = decode(bytes);
    cacheOf(pack).set(key, value, sizeOf ? sizeOf(value) : bytes.length);
    yield;
    return value;
  }
  return Object.assign(read, { cacheOf });
}
