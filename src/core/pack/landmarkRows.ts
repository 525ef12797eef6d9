import {
  LANDMARK_KINDS,
  plainLandmark,
  type Landmark,
  type LandmarkKind,
} from '@core/models/landmark';

import { decodeColumns, decodeText, encodeColumns, encodeText, type Columns } from './columns';

/** GNIS gives seven decimals, and they survive packing. */
export const UNITS_PER_DEG = 1e7;
const UNITS_PER_M = 10;
const NO_ELEVATION = -0x8000_0000;

const ROWS = {
  lat: 'i32',
  lon: 'i32',
  elevation: 'i32',
  /** 0 for none. */
  height: 'u16',
  kind: 'u8',
  prominence: 'u8',
  names: 'u8',
  ids: 'u8',
  states: 'u8',
} as const;

/** One cell's landmarks, most prominent first. */
export interface LandmarkCell {
  columns: Columns<typeof ROWS>;
  /** Made on first use, and then the same objects for as long as the cell is cached. */
  landmarks(): readonly Landmark[];
}

export function encodeRows(landmarks: readonly Landmark[]): Uint8Array {
  return encodeColumns(ROWS, {
    lat: landmarks.map(({ lat }) => Math.round(lat * UNITS_PER_DEG)),
    lon: landmarks.map(({ lon }) => Math.round(lon * UNITS_PER_DEG)),
    elevation: landmarks.map(({ elevationM }) =>
      elevationM === null ? NO_ELEVATION : Math.round(elevationM * UNITS_PER_M),
    ),
    height: landmarks.map(({ heightM }) => Math.round((heightM ?? 0) * UNITS_PER_M)),
    kind: landmarks.map(({ kind }) => LANDMARK_KINDS.indexOf(kind)),
    prominence: landmarks.map(({ prominence }) => prominence),
    names: encodeText(landmarks.map(({ name }) => name)),
    ids: encodeText(landmarks.map(({ id }) => id)),
    states: encodeText(landmarks.map(({ state }) => state)),
  });
}

export function decodeRows(bytes: Uint8Array): LandmarkCell {
  const columns = decodeColumns(ROWS, bytes);
  let landmarks: Landmark[] | undefined;
  return { columns, landmarks: () => (landmarks ??= toLandmarks(columns)) };
}

interface Rows extends Columns<typeof ROWS> {
  /** Most cells never show a name, so their text stays as bytes. */
  text?: { names: string[]; states: string[] };
}

function toLandmarks(rows: Rows): Landmark[] {
  return decodeText(rows.ids).map(
    (id, row) => new PackedLandmark(id, LANDMARK_KINDS[rows.kind[row]!]!, rows, row),
  );
}

function textOf(rows: Rows): NonNullable<Rows['text']> {
  return (rows.text ??= { names: decodeText(rows.names), states: decodeText(rows.states) });
}

/** A view of one row, at half a plain object's memory. */
class PackedLandmark implements Landmark {
  constructor(
    readonly id: string,
    readonly kind: LandmarkKind,
    private readonly rows: Rows,
    private readonly row: number,
  ) {}

  get name(): string {
    return textOf(this.rows).names[this.row]!;
  }
  get state(): string {
    return textOf(this.rows).states[this.row]!;
  }
  get sourceId(): string {
    return this.id.slice(this.id.indexOf(':') + 1);
  }
  get lat(): number {
    return this.rows.lat[this.row]! / UNITS_PER_DEG;
  }
  get lon(): number {
    return this.rows.lon[this.row]! / UNITS_PER_DEG;
  }
  get elevationM(): number | null {
    const units = this.rows.elevation[this.row]!;
    return units === NO_ELEVATION ? null : units / UNITS_PER_M;
  }
  get heightM(): number | null {
    return this.rows.height[this.row]! / UNITS_PER_M || null;
  }
  get prominence(): number {
    return this.rows.prominence[this.row]!;
  }

  toJSON(): Landmark {
    return plainLandmark(this);
  }
}
