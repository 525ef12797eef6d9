import { deflateSync, strToU8 } from 'fflate';

import { encodeColumns, encodeText, joinAligned } from './columns';
import {
  DIRECTORY,
  MANIFEST,
  MANIFEST_FILE,
  STORED_ENTRY,
  checksumOf,
  encodeFile,
  hashKey,
  type PackAbout,
} from './format';

export type { PackAbout };

export interface PackEntry {
  key: string;
  /** Lower-case letters, digits, `_` and `-`; `.bin` is added. Entries that name one file share it. */
  file: string;
  bytes: Uint8Array;
  /** Left at full size, for what would take too long to inflate. */
  isStored?: boolean;
  /** Where bytes of another sort begin. A piece ends there, so that each sort gets its own codes. */
  cutAt?: number;
}

/** Entries are deflated in pieces of up to this size, each a few milliseconds of work on Hermes. */
const PIECE_BYTES = 16_384;

export const REGION_DEG = 4;

/** The file for a place, named after the south-west corner of its region: `n36w108`. */
export function regionFile(lat: number, lon: number): string {
  const south = Math.floor(lat / REGION_DEG) * REGION_DEG;
  const west = Math.floor(lon / REGION_DEG) * REGION_DEG;
  return `${south < 0 ? 's' : 'n'}${Math.abs(south)}${west < 0 ? 'w' : 'e'}${Math.abs(west)}`;
}

interface StoredEntry {
  key: string;
  keyHash: number;
  fileName: string;
  rawBytes: number;
  stored: Uint8Array;
}

/** The pack's files by name. The same entries, in any order, give the same bytes. */
export function writePack(
  entries: readonly PackEntry[],
  about: PackAbout,
): Map<string, Uint8Array> {
  const stored = entries.map(storeEntry).sort((a, b) => a.keyHash - b.keyHash);
  const clash = stored.find((entry, index) => entry.keyHash === stored[index - 1]?.keyHash);
  if (clash) throw new Error(`Two pack entries share the key "${clash.key}".`);

  const fileNames = [...new Set(stored.map((entry) => entry.fileName))].sort();
  const contents = fileNames.map((name) =>
    layOutFile(stored.filter((entry) => entry.fileName === name)),
  );
  const manifest = encodeColumns(MANIFEST, {
    keyHash: stored.map((entry) => entry.keyHash),
    file: stored.map((entry) => fileNames.indexOf(entry.fileName)),
    fileNames: encodeText(fileNames),
    about: strToU8(JSON.stringify(about)),
  });
  // The tables hold every entry's checksum, so their digest covers the whole pack.
  const packId = checksumOf(joinAligned([manifest, ...contents.map((file) => file.table)]));

  const files = new Map<string, Uint8Array>();
  files.set(MANIFEST_FILE, encodeFile({ packId, table: manifest, body: new Uint8Array(0) }));
  contents.forEach((file, index) => files.set(fileNames[index]!, encodeFile({ packId, ...file })));
  return files;
}

function storeEntry({ key, file, bytes, isStored, cutAt = 0 }: PackEntry): StoredEntry {
  const fileName = `${file}.bin`;
  // Android turns asset names into resource names, which allow little else.
  if (!/^[a-z0-9_-]+$/.test(file) || fileName === MANIFEST_FILE) {
    throw new Error(`"${file}" cannot name a pack file.`);
  }
  const level = isStored ? 0 : 9;
  const pieces: Uint8Array[] = [];
  for (const part of [bytes.subarray(0, cutAt), bytes.subarray(cutAt)]) {
    for (let start = 0; start < part.length; start += PIECE_BYTES) {
      pieces.push(deflateSync(part.subarray(start, start + PIECE_BYTES), { level }));
    }
  }
  const stored = encodeColumns(STORED_ENTRY, {
    pieceBytes: pieces.map((piece) => piece.length),
    pieces: joinAligned(pieces),
  });
  return { key, keyHash: hashKey(key), fileName, rawBytes: bytes.length, stored };
}

function layOutFile(entries: StoredEntry[]): { table: Uint8Array; body: Uint8Array } {
  let end = 0;
  const table = encodeColumns(DIRECTORY, {
    keyHash: entries.map((entry) => entry.keyHash),
    offset: entries.map(({ stored }) => (end += stored.length) - stored.length),
    storedBytes: entries.map((entry) => entry.stored.length),
    rawBytes: entries.map((entry) => entry.rawBytes),
    checksum: entries.map((entry) => checksumOf(entry.stored)),
  });
  return { table, body: joinAligned(entries.map((entry) => entry.stored)) };
}
