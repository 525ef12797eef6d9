import { strFromU8 } from 'fflate';

import type { LandmarkKind } from '@core/models/landmark';

import { joinAligned } from './columns';
import { PackError } from './packError';

/** Raise with any change to the container or to what an entry holds. */
const FORMAT_VERSION = 3;
/** "LMPK" */
const MAGIC = 0x4b504d4c;
const HEADER_BYTES = 24;
/** The start of an error or sign-in page, read as Latin-1. */
const MARKUP = /^(\xEF\xBB\xBF)?\s*</;

export const MANIFEST_FILE = 'manifest.bin';

/** What the build says about a pack. */
export interface PackAbout {
  edition: 'starter' | 'full';
  counts: Record<LandmarkKind, number>;
  /** Postal codes of the states whose names do not come from a current federal file. */
  statesLackingCurrent: string[];
}

export interface PackInfo extends PackAbout {
  /** A digest of the contents, stamped on every file. */
  id: string;
}

/** The manifest's table: which file holds each key, in order of hash. */
export const MANIFEST = { keyHash: 'f64', file: 'u16', fileNames: 'u8', about: 'u8' } as const;

/** A data file's table: where each entry lies in the body, in order of hash. */
export const DIRECTORY = {
  keyHash: 'f64',
  offset: 'u32',
  storedBytes: 'u32',
  rawBytes: 'u32',
  checksum: 'u32',
} as const;

/** A stored entry: the deflated length of each piece, then the pieces. */
export const STORED_ENTRY = { pieceBytes: 'u16', pieces: 'u8' } as const;

/** 52 bits, so that tables of keys can be searched as they lie, with nothing to parse. */
export function hashKey(key: string): number {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let at = 0; at < key.length; at++) {
    const code = key.charCodeAt(at);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x85ebca6b);
  }
  return (high >>> 12) * 0x1_0000_0000 + (low >>> 0);
}

/** Fletcher's two sums over 32-bit words: a quarter of the steps that a CRC takes. */
export function runningChecksum(): (aligned: Uint8Array) => number {
  const sums = Int32Array.of(1, 0);
  return (aligned) => {
    const words = new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length >> 2);
    let sum = sums[0]!;
    let sumOfSums = sums[1]!;
    for (let at = 0, end = words.length; at < end; at++) {
      sum = (sum + words[at]!) | 0;
      sumOfSums = (sumOfSums + sum) | 0;
    }
    sums.set([sum, sumOfSums]);
    return (sum + ((sumOfSums << 13) | (sumOfSums >>> 19))) >>> 0;
  };
}

export function checksumOf(aligned: Uint8Array): number {
  return runningChecksum()(aligned);
}

export interface PackFile {
  packId: number;
  table: Uint8Array;
  body: Uint8Array;
}

export function encodeFile({ packId, table, body }: PackFile): Uint8Array {
  const header = [MAGIC, FORMAT_VERSION, packId, table.length, body.length, checksumOf(table)];
  return joinAligned([Uint32Array.from(header), table, body]);
}

/** Checks all but the body, whose entries are checked as they are read. */
export function decodeFile(name: string, loaded: Uint8Array): PackFile {
  const bytes = loaded.byteOffset % 8 === 0 ? loaded : new Uint8Array(loaded);
  if (MARKUP.test(strFromU8(bytes.subarray(0, 64), true))) throw new PackError('webPage', name);
  if (bytes.length < HEADER_BYTES) throw new PackError('truncated', name);
  const header = new Uint32Array(bytes.buffer, bytes.byteOffset, HEADER_BYTES / 4);
  const [magic, version = 0, packId = 0, tableBytes = 0, bodyBytes = 0, checksum] = header;
  if (magic !== MAGIC) throw new PackError('damaged', name);
  if (version !== FORMAT_VERSION) {
    throw new PackError(version > FORMAT_VERSION ? 'newer' : 'older', name);
  }
  const bodyStart = HEADER_BYTES + tableBytes;
  if (bytes.length < bodyStart + bodyBytes) throw new PackError('truncated', name);
  const table = bytes.subarray(HEADER_BYTES, bodyStart);
  if (bytes.length > bodyStart + bodyBytes || checksumOf(table) !== checksum) {
    throw new PackError('damaged', name);
  }
  return { packId, table, body: bytes.subarray(bodyStart) };
}
