import { inflateSync, strFromU8 } from 'fflate';

import { waitFor, type Job } from '@core/work/job';

import { byteCache } from './cache';
import { alignTo8, decodeColumns, decodeText, type Columns } from './columns';
import {
  DIRECTORY,
  MANIFEST,
  MANIFEST_FILE,
  STORED_ENTRY,
  decodeFile,
  hashKey,
  runningChecksum,
  type PackAbout,
  type PackFile,
  type PackInfo,
} from './format';
import { PackError } from './packError';

export type { PackInfo };

export interface Pack {
  info: PackInfo;
  has(key: string): boolean;
  /** An entry, checked and inflated into a buffer of its own. Throws PackError. */
  read(key: string): Job<Uint8Array>;
  /** Starts loading the first few files of these keys side by side. Failures surface in `read`. */
  prefetch(keys: readonly string[]): void;
}

export type ReadFile = (name: string) => Promise<Uint8Array>;

interface DataFile {
  directory: Columns<typeof DIRECTORY>;
  body: Uint8Array;
}

const CHECK_STEP_BYTES = 2 ** 17;
const FILE_CACHE_BYTES = 5e6;
/** More than this could push each other out of the cache before they are read. */
const PREFETCH_FILES = 8;

/** Reads only the manifest. No failure is remembered, so any call can be tried again. */
export async function openPack(readFile: ReadFile): Promise<Pack> {
  const { packId, table } = await loadFile(readFile, MANIFEST_FILE);
  const manifest = decodeColumns(MANIFEST, table);
  const fileNames = decodeText(manifest.fileNames);
  const about = JSON.parse(strFromU8(manifest.about)) as PackAbout;
  const loaded = byteCache<DataFile>(FILE_CACHE_BYTES);
  const loading = new Map<string, Promise<DataFile>>();

  function fileOf(keyHash: number): string | undefined {
    const index = indexInSorted(manifest.keyHash, keyHash);
    return index < 0 ? undefined : fileNames[manifest.file[index]!];
  }

  async function loadDataFile(name: string): Promise<DataFile> {
    const file = await loadFile(readFile, name);
    if (file.packId !== packId) throw new PackError('mixed', name);
    const dataFile = { directory: decodeColumns(DIRECTORY, file.table), body: file.body };
    loaded.set(name, dataFile, file.table.length + file.body.length);
    return dataFile;
  }

  function loadOnce(name: string): Promise<DataFile> {
    const promise = loading.get(name) ?? loadDataFile(name).finally(() => loading.delete(name));
    loading.set(name, promise);
    return promise;
  }

  return {
    info: { ...about, id: packId.toString(16).padStart(8, '0') },
    has: (key) => fileOf(hashKey(key)) !== undefined,
    *read(key) {
      const keyHash = hashKey(key);
      const name = fileOf(keyHash);
      if (!name) throw new PackError('older', MANIFEST_FILE, `it lists no "${key}"`);
      const file = loaded.get(name) ?? (yield* waitFor(loadOnce(name)));
      const entry = yield* findEntry(file, keyHash);
      if (!entry) {
        loaded.delete(name);
        throw new PackError('damaged', name);
      }
      return yield* inflateEntry(entry.stored, entry.rawBytes);
    },
    prefetch(keys) {
      const names = new Set<string>();
      for (let at = 0; at < keys.length && names.size < PREFETCH_FILES; at++) {
        const name = fileOf(hashKey(keys[at]!));
        if (name) names.add(name);
      }
      for (const name of names) if (!loaded.get(name)) loadOnce(name).catch(() => undefined);
    },
  };
}

async function loadFile(readFile: ReadFile, name: string): Promise<PackFile> {
  const bytes = await readFile(name).catch((error: Error) => {
    throw error instanceof PackError ? error : new PackError('unreadable', name, error.message);
  });
  return decodeFile(name, bytes);
}

/** Null when the file lacks the entry, or the entry fails its checksum. */
function* findEntry(
  { directory, body }: DataFile,
  keyHash: number,
): Job<{ stored: Uint8Array; rawBytes: number } | null> {
  const index = indexInSorted(directory.keyHash, keyHash);
  if (index < 0) return null;
  const offset = directory.offset[index]!;
  const stored = body.subarray(offset, offset + directory.storedBytes[index]!);
  const checksumWith = runningChecksum();
  let checksum = 0;
  for (let start = 0; start < stored.length; start += CHECK_STEP_BYTES) {
    checksum = checksumWith(stored.subarray(start, start + CHECK_STEP_BYTES));
    yield;
  }
  if (checksum !== directory.checksum[index]) return null;
  return { stored, rawBytes: directory.rawBytes[index]! };
}

function* inflateEntry(stored: Uint8Array, rawBytes: number): Job<Uint8Array> {
  const { pieceBytes, pieces } = decodeColumns(STORED_ENTRY, stored);
  const raw = new Uint8Array(rawBytes);
  for (let piece = 0, offset = 0, filled = 0; piece < pieceBytes.length; piece++) {
    const out = raw.subarray(filled);
    filled += inflateSync(pieces.subarray(offset, offset + pieceBytes[piece]!), { out }).length;
    offset += alignTo8(pieceBytes[piece]!);
    yield;
  }
  return raw;
}

function indexInSorted(sorted: Float64Array, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return sorted[low] === value ? low : -1;
}
