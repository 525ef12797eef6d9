import { boundsOf } from '@core/terrain/bounds';
import { pinnedSurface, type Pin, type TerrainCell, type TerrainGrid } from '@core/terrain/cell';
import type { Job } from '@core/work/job';

import { byteCache, type ByteCache } from './cache';
import { decodeColumns, encodeColumns, type Columns } from './columns';
import type { Pack } from './reader';
import { decodePosts, encodePosts } from './terrainPosts';
import { regionFile, type PackEntry } from './writer';

const TERRAIN_CELL = {
  residuals: 'u8',
  escapes: 'i16',
  blockTopM: 'i16',
  blockSlope: 'u8',
  pinX: 'i16',
  pinY: 'i16',
  pinHeightM: 'i16',
  /** Negative for a valley floor. */
  pinReachM: 'i16',
} as const;

const PIN_STEPS_PER_DEG = 16_384;
/** A slope is stored as its square root, in these steps; 255 stands for any cliff beyond that. */
const SLOPE_STEPS = 64;
const CACHE_BYTES = 16e6;

export function terrainKey(south: number, west: number): string {
  return `terrain/${south}/${west}`;
}

/** `pins` are those that reach into the cell. */
export function terrainEntry(grid: TerrainGrid, pins: readonly Pin[] = []): PackEntry {
  const { south, west } = grid;
  const pinColumns = {
    pinX: Int16Array.from(pins, (pin) => Math.round((pin.lon - west) * PIN_STEPS_PER_DEG)),
    pinY: Int16Array.from(pins, (pin) => Math.round((pin.lat - south) * PIN_STEPS_PER_DEG)),
    pinHeightM: Int16Array.from(pins, (pin) => Math.round(pin.heightM)),
    pinReachM: Int16Array.from(pins, (pin) => Math.round(pin.reachM) * (pin.isSummit ? 1 : -1)),
  };
  const { blockTopM, blockSlope } = boundsOf(grid, pinsOf(pinColumns, south, west));
  const bytes = encodeColumns(TERRAIN_CELL, {
    ...encodePosts(grid.postsM),
    ...pinColumns,
    blockTopM,
    blockSlope: blockSlope.map((slope) => Math.min(255, Math.ceil(Math.sqrt(slope) * SLOPE_STEPS))),
  });
  return { key: terrainKey(south, west), file: regionFile(south, west), bytes };
}

const caches = new WeakMap<Pack, ByteCache<TerrainCell>>();

/** Null where the pack has no terrain. */
export function* readTerrainCell(pack: Pack, south: number, west: number): Job<TerrainCell | null> {
  const key = terrainKey(south, west);
  const cache = caches.get(pack) ?? byteCache<TerrainCell>(CACHE_BYTES);
  caches.set(pack, cache);
  const known = cache.get(key);
  if (known) return known;
  if (!pack.has(key)) return null;

  const cell = yield* decodeTerrainCell(yield* pack.read(key), south, west);
  const arrays = [cell.postsM, cell.buckets, cell.links, cell.pinTable, cell.blockSlope];
  const pinBytes = cell.pins.length * 100;
  cache.set(
    key,
    cell,
    arrays.reduce((sum, array) => sum + array.byteLength, pinBytes),
  );
  return cell;
}

function* decodeTerrainCell(bytes: Uint8Array, south: number, west: number): Job<TerrainCell> {
  const columns = decodeColumns(TERRAIN_CELL, bytes);
  const postsM = yield* decodePosts(columns);
  const grid = { south, west, postsPerDeg: Math.sqrt(postsM.length) - 1, postsM };
  const cell = {
    ...pinnedSurface(grid, pinsOf(columns, south, west)),
    // Copied, so that the entry's bytes can be freed.
    blockTopM: columns.blockTopM.slice(),
    blockSlope: new Float32Array(columns.blockSlope).map((steps) =>
      steps === 255 ? Infinity : (steps / SLOPE_STEPS) ** 2,
    ),
    topM: columns.blockTopM.reduce((a, b) => Math.max(a, b)),
  };
  yield;
  return cell;
}

type PinColumns = Pick<Columns<typeof TERRAIN_CELL>, 'pinX' | 'pinY' | 'pinHeightM' | 'pinReachM'>;

function pinsOf(columns: PinColumns, south: number, west: number): Pin[] {
  return Array.from(columns.pinReachM, (reachM, index) => ({
    lat: south + columns.pinY[index]! / PIN_STEPS_PER_DEG,
    lon: west + columns.pinX[index]! / PIN_STEPS_PER_DEG,
    heightM: columns.pinHeightM[index]!,
    reachM: Math.abs(reachM),
    isSummit: reachM > 0,
  }));
}
