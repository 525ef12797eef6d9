import { parse, type Info } from 'csv-parse/sync';
import { quat, type ReadonlyVec3 } from 'gl-matrix';

import type { Reading } from '@core/attitude/reading';
import { noRotation } from '@core/attitude/rotation';

const REQUIRED = ['t', 'qw', 'qx', 'qy', 'qz'];
const RATE = ['gx', 'gy', 'gz'];
const FIELD = ['mx', 'my', 'mz'];
/** Phones' gyroscopes stop at 2,000° a second. */
const MAX_RATE_RAD_PER_S = 40;
const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

/** Reads a CSV of sensor samples. The gyroscope's and magnetometer's columns may be absent or empty. */
export function readTrace(text: string): Reading[] {
  if (!/\bqw\b/i.test(text)) checkHeader([]);
  const rows = parse(text, {
    bom: true,
    trim: true,
    info: true,
    delimiter: /^.*\bqw\b["' ]*([;\t|])/im.exec(text)?.[1] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  const headerAt = rows.findIndex(({ record }) => record.some((cell) => /^qw$/i.test(cell)));
  const names = rows[headerAt]?.record.map((cell) => cell.trim().toLowerCase()) ?? [];
  checkHeader(names);

  let lastTimeS = -Infinity;
  const readings = rows.slice(headerAt + 1).map(({ record, info }) => {
    try {
      const reading = readRow(record, names);
      if (reading.timeS < lastTimeS)
        throw new Error(`t goes back from ${lastTimeS} to ${reading.timeS}`);
      lastTimeS = reading.timeS;
      return reading;
    } catch (error) {
      throw new Error(`Line ${info.lines}: ${(error as Error).message}.`);
    }
  });
  if (readings.length === 0) throw new Error('The trace has a header but no samples.');
  const gapsS = readings.slice(1).map(({ timeS }, index) => timeS - readings[index]!.timeS);
  if (gapsS.length > 0 && gapsS.every((gapS) => gapS >= 1)) {
    throw new Error('No two samples are less than 1 apart. Give t in seconds.');
  }
  return readings;
}

function checkHeader(names: string[]): void {
  const begun = [RATE, FIELD].filter((group) => group.some((name) => names.includes(name)));
  const wanted = [REQUIRED, ...begun].flat();
  const missing = wanted.filter((name) => !names.includes(name));
  if (missing.length > 0) {
    throw new Error(
      `The header lacks ${missing.join(', ')}. A trace is UTF-8 CSV with the columns ` +
        `${[...REQUIRED, ...RATE, ...FIELD].join(',')}.`,
    );
  }
  const doubled = wanted.find((name) => names.indexOf(name) !== names.lastIndexOf(name));
  if (doubled) throw new Error(`The header has two columns named ${doubled}.`);
}

function readRow(cells: string[], names: string[]): Reading {
  if (cells.slice(names.length).some(Boolean) || cells.length < names.findLastIndex(Boolean) + 1) {
    throw new Error(`${cells.length} values stand under ${names.length} column names`);
  }
  const cellOf = (name: string): string => cells[names.indexOf(name)]?.trim() ?? '';
  function numberOf(name: string): number {
    const text = cellOf(name).replace('−', '-').replace(',', '.');
    if (DECIMAL.test(text) && Number.isFinite(+text)) return +text;
    throw new Error(`${name} must be a number, not "${cellOf(name)}"`);
  }
  function optionalVector(group: string[]): ReadonlyVec3 | undefined {
    return group.some(cellOf) ? group.map(numberOf) : undefined;
  }

  const rotation = ['qx', 'qy', 'qz', 'qw'].map(numberOf);
  if (Math.abs(quat.length(rotation) - 1) > 0.1) {
    throw new Error(`qw to qz must have length 1, not ${quat.length(rotation).toFixed(2)}`);
  }
  const rateRadPerS = optionalVector(RATE);
  if (rateRadPerS && Math.max(...Array.from(rateRadPerS, Math.abs)) > MAX_RATE_RAD_PER_S) {
    throw new Error('gx to gz are too large to be radians a second');
  }
  const fieldMicroT = optionalVector(FIELD);
  return {
    timeS: numberOf('t'),
    deviceToWorld: quat.normalize(noRotation(), rotation),
    rateRadPerS,
    fieldMicroT,
    screenTurnDeg: 0,
  };
}
