import { boundsOf } from '@core/terrain/bounds';
import {
  pinnedSurface,
  type Pin,
  type TerrainBounds,
  type TerrainCell,
  type TerrainGrid,
} from '@core/terrain/cell';
import type { Job } from '@core/work/job';

import { byteCache, type ByteCache } from './cache';
import { decodeColumns, encodeColumns, type Columns } from './columns';
import type { Pack } from './reader';
import { decodePosts, encodePosts } from './terrainPosts';
import { regionFile, type PackEntry } from './writer';

const TERRAIN_CELL = {
  postsPerDeg: 'u16',
  /** Both empty when the posts are in strips. */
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
/** A finer cell would take half a second to unpack on Hermes, so its posts are stored as they are. */
const MAX_CODED_POSTS_PER_DEG = 480;
const STRIP_POSTS = 65_536;
const CACHE_BYTES = 8e6;
const PIN_OBJECT_BYTES = 100;

export function terrainKey(south: number, west: number): string {
  return `terrain/${south}/${west}`;
}

/** A file of their own spares the rest of the region from reading a fine cell's strips. */
export function stripFile(south: number, west: number): string {
  return `${regionFile(south, west)}_${south + 90}_${west + 180}`;
}

/** `pins` are those that reach into the cell. */
export function terrainCellEntries(grid: TerrainGrid, pins: readonly Pin[] = []): PackEntry[] {
  const { south, west, postsPerDeg, postsM } = grid;
  const isCoded = postsPerDeg <= MAX_CODED_POSTS_PER_DEG;
  const pinColumns = {
    pinX: Int16Array.from(pins, (pin) => Math.round((pin.lon - west) * PIN_STEPS_PER_DEG)),
    pinY: Int16Array.from(pins, (pin) => Math.round((pin.lat - south) * PIN_STEPS_PER_DEG)),
    pinHeightM: Int16Array.from(pins, (pin) => Math.round(pin.heightM)),
    pinReachM: Int16Array.from(pins, (pin) => Math.round(pin.reachM) * (pin.isSummit ? 1 : -1)),
  };
  const { blockTopM, blockSlope } = boundsOf(grid, pinsOf(pinColumns, south, west));
  const bytes = encodeColumns(TERRAIN_CELL, {
    postsPerDeg: [postsPerDeg],
    ...(isCoded ? encodePosts(postsM) : { residuals: [], escapes: [] }),
    ...pinColumns,
    blockTopM,
    blockSlope: blockSlope.map((slope) => Math.min(255, Math.ceil(Math.sqrt(slope) * SLOPE_STEPS))),
  });
  const key = terrainKey(south, west);
  const cutAt = decodeColumns(TERRAIN_CELL, bytes).escapes.byteOffset;
  const entries: PackEntry[] = [{ key, file: regionFile(south, west), bytes, cutAt }];
  const file = stripFile(south, west);
  for (let start = 0; !isCoded && start < postsM.length; start += STRIP_POSTS) {
    const strip = new Uint8Array(postsM.slice(start, start + STRIP_POSTS).buffer);
    entries.push({ key: stripKey(key, start), file, bytes: strip, isStored: true });
  }
  return entries;
}

function stripKey(cellKey: string, firstPost: number): string {
  return `${cellKey}/${firstPost / STRIP_POSTS}`;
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

  const columns = decodeColumns(TERRAIN_CELL, yield* pack.read(key));
  const postsPerDeg = columns.postsPerDeg[0]!;
  const postsM =
    columns.residuals.length > 0
      ? yield* decodePosts(columns)
      : yield* readStrips(pack, key, (postsPerDeg + 1) ** 2);
  const cell = {
    ...pinnedSurface({ south, west, postsPerDeg, postsM }, pinsOf(columns, south, west)),
    ...decodeBounds(columns),
  };
  cache.set(key, cell, bytesOf(cell));
  yield;
  return cell;
}

function* readStrips(pack: Pack, key: string, postCount: number): Job<Int16Array> {
  const postsM = new Int16Array(postCount);
  const bytes = new Uint8Array(postsM.buffer);
  for (let start = 0; start < postCount; start += STRIP_POSTS) {
    bytes.set(yield* pack.read(stripKey(key, start)), start * postsM.BYTES_PER_ELEMENT);
  }
  return postsM;
}

/** Into arrays of their own, so that the entry's bytes can be freed. */
function decodeBounds(columns: Columns<typeof TERRAIN_CELL>): TerrainBounds {
  const blockTopM = columns.blockTopM.slice();
  const blockSlope = new Float32Array(blockTopM.length);
  let topM = -Infinity;
  for (let block = 0; block < blockTopM.length; block++) {
    const steps = columns.blockSlope[block]!;
    blockSlope[block] = steps === 255 ? Infinity : (steps * steps) / (SLOPE_STEPS * SLOPE_STEPS);
    if (blockTopM[block]! > topM) topM = blockTopM[block]!;
  }
  return { blockTopM, blockSlope, topM };
}

function bytesOf(cell: TerrainCell): number {
  const { postsM, buckets, links, pinTable, blockTopM, blockSlope } = cell;
  return [postsM, buckets, links, pinTable, blockTopM, blockSlope].reduce(
    (sum, array) => sum + array.byteLength,
    cell.pins.length * PIN_OBJECT_BYTES,
  );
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
