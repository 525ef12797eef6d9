import { strFromU8, strToU8 } from 'fflate';

interface ColumnTypes {
  u8: Uint8Array;
  i16: Int16Array;
  u16: Uint16Array;
  i32: Int32Array;
  u32: Uint32Array;
  f32: Float32Array;
  f64: Float64Array;
}

const ARRAYS = {
  u8: Uint8Array,
  i16: Int16Array,
  u16: Uint16Array,
  i32: Int32Array,
  u32: Uint32Array,
  f32: Float32Array,
  f64: Float64Array,
};

/** Names and types, in stored order: `{ lat: 'i32', names: 'u8' } as const`. Lengths may differ. */
export type Layout = Readonly<Record<string, keyof ColumnTypes>>;
export type Columns<L extends Layout> = { [Name in keyof L]: ColumnTypes[L[Name]] };

export function alignTo8(byteCount: number): number {
  return Math.ceil(byteCount / 8) * 8;
}

/** Each column's length as a u32, then each column from a multiple of 8 bytes. */
export function encodeColumns<L extends Layout>(
  layout: L,
  values: Record<keyof L, ArrayLike<number>>,
): Uint8Array {
  const columns = Object.entries(layout).map(([name, type]) => new ARRAYS[type](values[name]!));
  const lengths = Uint32Array.from(columns, (column) => column.length);
  return joinAligned([lengths, ...columns]);
}

/** Views into `bytes`, which must start on a multiple of 8. Nothing is copied. */
export function decodeColumns<L extends Layout>(layout: L, bytes: Uint8Array): Columns<L> {
  const buffer = bytes.buffer as ArrayBuffer;
  const types = Object.entries(layout);
  const lengths = new Uint32Array(buffer, bytes.byteOffset, types.length);
  const columns: Record<string, ArrayBufferView> = {};
  let offset = bytes.byteOffset + alignTo8(lengths.byteLength);
  types.forEach(([name, type], index) => {
    const column = new ARRAYS[type](buffer, offset, lengths[index]);
    columns[name] = column;
    offset += alignTo8(column.byteLength);
  });
  return columns as Columns<L>;
}

/** The parts end to end, each padded to a multiple of 8 bytes. */
export function joinAligned(parts: readonly ArrayBufferView[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + alignTo8(part.byteLength), 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += alignTo8(part.byteLength);
  }
  return bytes;
}

/** Lines of text as one `u8` column: UTF-8, with a line feed after each. */
export function encodeText(lines: readonly string[]): Uint8Array {
  const broken = lines.find((line) => line.includes('\n'));
  if (broken) throw new Error(`A line break cannot be packed: ${JSON.stringify(broken)}.`);
  return strToU8(lines.map((line) => `${line}\n`).join(''));
}

export function decodeText(column: Uint8Array): string[] {
  const lines = strFromU8(column).split('\n');
  lines.pop();
  return lines;
}
