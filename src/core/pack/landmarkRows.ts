import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';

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

function toLandmarks(columns: Columns<typeof ROWS>): Landmark[] {
  const { lat, lon, elevation, height, kind, prominence } = columns;
  const names = decodeText(columns.names);
  const states = decodeText(columns.states);
  return decodeText(columns.ids).map((id, row) => ({
    id,
    name: names[row]!,
    kind: LANDMARK_KINDS[kind[row]!]!,
    lat: lat[row]! / UNITS_PER_DEG,
    lon: lon[row]! / UNITS_PER_DEG,
    elevationM: elevation[row] === NO_ELEVATION ? null : elevation[row]! / UNITS_PER_M,
    heightM: height[row] === 0 ? null : height[row]! / UNITS_PER_M,
    state: states[row]!,
    sourceId: id.slice(id.indexOf(':') + 1),
    prominence: prominence[row]!,
  }));
}
