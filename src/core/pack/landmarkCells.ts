import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';
import type { Job } from '@core/work/job';

import { cachedReader } from './cache';
import { decodeColumns, encodeColumns, type Columns } from './columns';
import { decodeRows, encodeRows, type LandmarkCell } from './landmarkRows';
import type { Pack } from './reader';
import { REGION_DEG, regionFile, type PackEntry } from './writer';

const CELL_ROWS = 256;
/** A square with more than this hands its parts to files of their own. */
const FILE_ROWS = 20_000;
const OVERVIEW_DEG = 16;
export const OVERVIEW_FILE = 'overview';
const TABLE_KEY = 'landmarks';
/** The table's bounds are rounded outwards to this grid. */
export const BOUND_UNITS_PER_DEG = 128;

const TABLE = {
  west: 'i16',
  south: 'i16',
  east: 'i16',
  north: 'i16',
  /** Six to a cell, in the order of LANDMARK_KINDS: the kind's top prominence, or −1 for none. */
  topProminence: 'i16',
} as const;

/** One row for each cell. */
export type CellTable = Columns<typeof TABLE>;

interface PlannedCell {
  file: string;
  rows: Landmark[];
}

/**
 * A pyramid: each square keeps its most prominent landmarks and hands the rest down to smaller
 * squares. Cells stay small however dense the data, and what matters most is in very few of them.
 */
function planCells(landmarks: readonly Landmark[]): PlannedCell[] {
  const cells: PlannedCell[] = [];
  function fill(square: Landmark[], sizeDeg: number, file: string): void {
    const keeps = square.length <= CELL_ROWS * 3 && sizeDeg <= REGION_DEG ? Infinity : CELL_ROWS;
    const own = square.slice(0, keeps);
    for (let start = 0; start < own.length; start += CELL_ROWS) {
      cells.push({ file, rows: own.slice(start, start + CELL_ROWS) });
    }
    const partDeg = Math.min(REGION_DEG, sizeDeg / 2);
    groupBySquare(square.slice(keeps), partDeg).forEach((part, index) => {
      const { lat, lon } = part[0]!;
      if (partDeg === REGION_DEG) fill(part, partDeg, `places_${regionFile(lat, lon)}`);
      else fill(part, partDeg, square.length > FILE_ROWS ? `${file}_${index}` : file);
    });
  }
  const ranked = [...landmarks].sort(
    (a, b) => b.prominence - a.prominence || (a.id < b.id ? -1 : 1),
  );
  for (const square of groupBySquare(ranked, OVERVIEW_DEG))
    fill(square, OVERVIEW_DEG, OVERVIEW_FILE);
  return cells;
}

function groupBySquare(landmarks: Landmark[], sizeDeg: number): Landmark[][] {
  const squares = new Map<string, Landmark[]>();
  for (const landmark of landmarks) {
    const name = `${Math.floor(landmark.lat / sizeDeg)} ${Math.floor(landmark.lon / sizeDeg)}`;
    if (!squares.get(name)?.push(landmark)) squares.set(name, [landmark]);
  }
  return [...squares.values()];
}

function cellKey(cell: number): string {
  return `landmarks/${cell}`;
}

export function landmarkEntries(landmarks: readonly Landmark[]): PackEntry[] {
  const cells = planCells(landmarks);
  const scaled = (rows: Landmark[], axis: 'lat' | 'lon'): number[] =>
    rows.map((row) => row[axis] * BOUND_UNITS_PER_DEG);
  const table = encodeColumns(TABLE, {
    west: cells.map(({ rows }) => Math.floor(Math.min(...scaled(rows, 'lon')))),
    south: cells.map(({ rows }) => Math.floor(Math.min(...scaled(rows, 'lat')))),
    east: cells.map(({ rows }) => Math.ceil(Math.max(...scaled(rows, 'lon')))),
    north: cells.map(({ rows }) => Math.ceil(Math.max(...scaled(rows, 'lat')))),
    topProminence: cells.flatMap(({ rows }) =>
      LANDMARK_KINDS.map((kind) => rows.find((row) => row.kind === kind)?.prominence ?? -1),
    ),
  });
  return [
    { key: TABLE_KEY, file: OVERVIEW_FILE, bytes: table },
    ...cells.map(({ file, rows }, cell) => ({ key: cellKey(cell), file, bytes: encodeRows(rows) })),
  ];
}

const CELL_CACHE_BYTES = 4e6;
/** A full cell's columns, and the objects made from them. Any cell counts as full. */
const CELL_BYTES = CELL_ROWS * 160;

const readTableEntry = cachedReader(Infinity, (bytes) => decodeColumns(TABLE, bytes));
const readCellEntry = cachedReader(CELL_CACHE_BYTES, decodeRows, () => CELL_BYTES);

export function readCellTable(pack: Pack): Job<CellTable> {
  return readTableEntry(pack, TABLE_KEY);
}

export function readCell(pack: Pack, cell: number): Job<LandmarkCell> {
  return readCellEntry(pack, cellKey(cell));
}

/**
 * Starts loading cells that are about to be read, and makes room for all of them: a cache a little
 * too small for a set that is read in turn would keep none of it from one reading to the next.
 */
export function expectCells(pack: Pack, cells: readonly number[]): void {
  const cache = readCellEntry.cacheOf(pack);
  cache.setLimit(Math.max(CELL_CACHE_BYTES, cells.length * CELL_BYTES));
  pack.prefetch(cells.map(cellKey).filter((key) => !cache.get(key)));
}
