import type { MapArea } from '@core/map/area';
import { STORED_TILES_URL, countTiles, tilePaths } from '@core/map/tiles';

import { AreaError, faultOfStatus, type TileVault } from './contract';
import { mapboxTilesUrl, mapboxToken } from './mapbox';

const PARALLEL_REQUESTS = 4;
const STALL_MS = 30_000;
const RETRY_PAUSE_MS = 1000;

const cacheName = (area: MapArea): string => `map-area-${area.id}`;

async function requestTile(path: string, signal: AbortSignal): Promise<Blob> {
  const timeout = AbortSignal.timeout(STALL_MS);
  const lost = (): never => {
    throw new AreaError(timeout.aborted ? 'stalled' : 'unreachable');
  };
  const response = await fetch(
    `${mapboxTilesUrl()}${path}?access_token=${encodeURIComponent(mapboxToken())}`,
    // The HTTP cache would keep the URL, token and all.
    { signal: AbortSignal.any([signal, timeout]), cache: 'no-store', credentials: 'omit' },
  ).catch(lost);
  if (!response.ok) throw new AreaError(faultOfStatus(response.status));
  const tile = await response.blob().catch(lost);
  // A hotel's sign-in page answers 200 too.
  if (!tile.type.startsWith('image/')) throw new AreaError('serverError');
  return tile;
}

/** One dropped request among thousands should not fail the area; a refusal does at once. */
async function requestTilePatiently(path: string, signal: AbortSignal): Promise<Blob> {
  try {
    return await requestTile(path, signal);
  } catch (error) {
    const { fault } = error as AreaError;
    if (signal.aborted || (fault !== 'unreachable' && fault !== 'serverError')) throw error;
    await new Promise((resume) => setTimeout(resume, RETRY_PAUSE_MS));
    return requestTile(path, signal);
  }
}

/** Resolves to the tile's size. A tile that another area holds is copied, not fetched again. */
async function keepTile(cache: Cache, path: string, signal: AbortSignal): Promise<number> {
  const key = STORED_TILES_URL + path;
  const stored = await caches.match(key);
  const tile = await (stored ? stored.blob() : requestTilePatiently(path, signal));
  // A new response, since the fetched one remembers its URL.
  await cache.put(key, new Response(tile)).catch((error: Error) => {
    throw new AreaError(error.name === 'QuotaExceededError' ? 'diskFull' : 'storage');
  });
  return tile.size;
}

export const tileVault: TileVault = {
  async fill(area, onProgress, signal) {
    const cache = await caches.open(cacheName(area));
    // Asks the browser not to evict the tiles when the disk runs low.
    void navigator.storage.persist();
    const paths = tilePaths(area);
    const failure = new AbortController();
    const stop = AbortSignal.any([signal, failure.signal]);
    let [next, kept, bytes] = [0, 0, 0];
    const work = async (): Promise<void> => {
      for (let path; !stop.aborted && (path = paths[next++]);) {
        const size = await keepTile(cache, path, stop);
        bytes += size;
        onProgress({ fraction: ++kept / paths.length, bytes });
      }
    };
    await Promise.all(
      Array.from({ length: PARALLEL_REQUESTS }, () =>
        work().catch((error: unknown) => failure.abort(error)),
      ),
    );
    stop.throwIfAborted();
    return bytes;
  },

  async isWhole(area) {
    const tiles = await (await caches.open(cacheName(area))).keys();
    return tiles.length === countTiles(area);
  },

  async discard(area) {
    // Plain HTTP has no Cache API, so there the area never held a tile.
    if (isSecureContext) await caches.delete(cacheName(area));
  },
};
