import { strFromU8 } from 'fflate';

import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';
import { STATE_NAMES } from '@core/models/states';
import { cachedReader } from '@core/pack/cache';
import {
  decodeColumns,
  decodeText,
  encodeColumns,
  encodeText,
  type Columns,
} from '@core/pack/columns';
import type { Pack } from '@core/pack/reader';
import type { Job } from '@core/work/job';

/** What a row of results shows. */
export type Listing = Pick<Landmark, 'name' | 'kind' | 'state' | 'lat' | 'lon' | 'prominence'>;

/** The finest grid on which a longitude fits 20 bits. */
const STEPS_PER_DEG = 2880;
/** That grid moves no landmark this far. */
export const LISTING_ERROR_M = 30;
const BLOCK_CACHE_BYTES = 8e6;
/** A row's columns and its two strings. */
const BYTES_PER_ROW = 80;
const STATE_CODES = Object.keys(STATE_NAMES);

/** Bytes of one significance sit together, which deflates far better than whole numbers. */
const BLOCK = {
  keys: 'u8',
  spellings: 'u8',
  kind: 'u8',
  state: 'u8',
  prominence: 'u8',
  latHigh: 'u8',
  latLow: 'u8',
  lonHigh: 'u8',
  lonLow: 'u8',
  /** The last four bits of the latitude, then of the longitude. */
  fine: 'u8',
} as const;

/** One row for each block of a letter. Bounds are in whole degrees, rounded outwards. */
const CONTENTS = {
  firstTerms: 'u8',
  lastTerms: 'u8',
  south: 'i16',
  north: 'i16',
  west: 'i16',
  east: 'i16',
  topProminence: 'u8',
  stateMask: 'i32',
} as const;

export interface Block {
  /** Each name's words, with a space between them. */
  keys: string[];
  /** The name as shown, or nothing where that is the key with capitals. */
  spellings: string[];
  columns: Columns<typeof BLOCK>;
}

export interface Contents {
  firstTerms: string[];
  lastTerms: string[];
  columns: Columns<typeof CONTENTS>;
}

/** One name, filed under one of its words. */
export interface Filing {
  term: string;
  key: string;
  listing: Listing;
}

export function contentsKey(letter: string): string {
  return `names/${letter}`;
}

export function blockKey(letter: string, block: number): string {
  return `names/${letter}/${block}`;
}

/** Two states share each bit, which costs at worst a needless read. */
export function stateMaskOf(states: readonly string[]): number {
  return states.reduce((mask, state) => mask | (1 << (STATE_CODES.indexOf(state) % 32)), 0);
}

function withCapitals(key: string): string {
  return key.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function stateIndex({ name, state }: Listing): number {
  const index = STATE_CODES.indexOf(state);
  if (index < 0) throw new Error(`${name} is in "${state}", which is no US state or territory.`);
  return index;
}

export function encodeBlock(filings: readonly Filing[]): Uint8Array {
  const listings = filings.map(({ listing }) => listing);
  const lats = listings.map(({ lat }) => Math.round((lat + 90) * STEPS_PER_DEG));
  const lons = listings.map(({ lon }) => Math.round((lon + 180) * STEPS_PER_DEG));
  return encodeColumns(BLOCK, {
    keys: encodeText(filings.map(({ key }) => key)),
    spellings: encodeText(
      filings.map(({ key, listing: { name } }) => (name === withCapitals(key) ? '' : name)),
    ),
    kind: listings.map(({ kind }) => LANDMARK_KINDS.indexOf(kind)),
    state: listings.map(stateIndex),
    prominence: listings.map(({ prominence }) => prominence),
    latHigh: lats.map((steps) => steps >> 12),
    latLow: lats.map((steps) => (steps >> 4) & 255),
    lonHigh: lons.map((steps) => steps >> 12),
    lonLow: lons.map((steps) => (steps >> 4) & 255),
    fine: lats.map((steps, row) => ((steps & 15) << 4) | (lons[row]! & 15)),
  });
}

/** Each block must be in order of term. */
export function encodeContents(blocks: readonly Filing[][]): Uint8Array {
  const each = (field: 'lat' | 'lon' | 'prominence'): number[][] =>
    blocks.map((filings) => filings.map(({ listing }) => listing[field]));
  return encodeColumns(CONTENTS, {
    firstTerms: encodeText(blocks.map((filings) => filings[0]!.term)),
    lastTerms: encodeText(blocks.map((filings) => filings[filings.length - 1]!.term)),
    south: each('lat').map((lats) => Math.floor(Math.min(...lats))),
    north: each('lat').map((lats) => Math.ceil(Math.max(...lats))),
    west: each('lon').map((lons) => Math.floor(Math.min(...lons))),
    east: each('lon').map((lons) => Math.ceil(Math.max(...lons))),
    topProminence: each('prominence').map((values) => Math.max(...values)),
    stateMask: blocks.map((filings) => stateMaskOf(filings.map(({ listing }) => listing.state))),
  });
}

/** Hermes turns single-byte text into a string many times faster than UTF-8. */
function asciiLines(column: Uint8Array): string[] {
  return strFromU8(column.subarray(0, -1), true).split('\n');
}

const readBlockEntry = cachedReader<Block>(
  BLOCK_CACHE_BYTES,
  (bytes) => {
    const columns = decodeColumns(BLOCK, bytes);
    return { keys: asciiLines(columns.keys), spellings: decodeText(columns.spellings), columns };
  },
  ({ keys }) => keys.length * BYTES_PER_ROW,
);

const readContentsEntry = cachedReader<Contents>(Infinity, (bytes) => {
  const columns = decodeColumns(CONTENTS, bytes);
  const { firstTerms, lastTerms } = columns;
  return { firstTerms: asciiLines(firstTerms), lastTerms: asciiLines(lastTerms), columns };
});

export function readBlock(pack: Pack, letter: string, block: number): Job<Block> {
  return readBlockEntry(pack, blockKey(letter, block));
}

export function readContents(pack: Pack, letter: string): Job<Contents> {
  return readContentsEntry(pack, contentsKey(letter));
}

export function positionAt({ columns }: Block, row: number): LatLon {
  const fine = columns.fine[row]!;
  const lat = (columns.latHigh[row]! << 12) | (columns.latLow[row]! << 4) | (fine >> 4);
  const lon = (columns.lonHigh[row]! << 12) | (columns.lonLow[row]! << 4) | (fine & 15);
  return { lat: lat / STEPS_PER_DEG - 90, lon: lon / STEPS_PER_DEG - 180 };
}

export function stateAt({ columns }: Block, row: number): string {
  return STATE_CODES[columns.state[row]!]!;
}

export function listingAt(block: Block, row: number): Listing {
  const { lat, lon } = positionAt(block, row);
  return {
    name: block.spellings[row] || withCapitals(block.keys[row]!),
    kind: LANDMARK_KINDS[block.columns.kind[row]!]!,
    state: stateAt(block, row),
    lat,
    lon,
    prominence: block.columns.prominence[row]!,
  };
}
