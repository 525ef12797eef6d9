import { CsvError, parse } from 'csv-parse/sync';

import { SourceError } from '../place';
import type { SourceText } from './sourceText';

const DELIMITERS = ['|', ',', ';', '\t'];
/** Spreadsheets put titles and `sep=;` above the header. */
const HEADER_WITHIN_LINES = 20;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** 4,302 is a height in America and a stone's throw in Europe. */
const GROUPED_OR_DECIMAL = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

interface Header {
  line: number;
  delimiter: string;
  names: string[];
}

/** One line of a table. Each reading fails with the file, the line and the value. */
export class Row {
  constructor(
    private readonly label: string,
    private readonly columns: ReadonlyMap<string, number>,
    private readonly line: number,
    private readonly cells: string[],
  ) {}

  fail(problem: string): never {
    throw new SourceError(`${this.label}, line ${this.line}: ${problem}.`);
  }

  has(column: string): boolean {
    return this.columns.has(column);
  }

  /** Empty if the cell is, or if the table has no such column. */
  text(column: string): string {
    return this.cells[this.columns.get(column) ?? -1]?.trim() ?? '';
  }

  required(column: string): string {
    return this.text(column) || this.fail(`${column} is empty`);
  }

  number(column: string, min: number, max: number): number {
    const written = this.required(column);
    const plain = written.replace(',', '.').replace('−', '-');
    if (!DECIMAL.test(plain)) this.fail(`${column} "${written}" is not a number`);
    const value = Number(plain);
    if (value < min || value > max) this.fail(`${column} ${written} is not from ${min} to ${max}`);
    return value;
  }

  metres(column: string, min: number, max: number): number | null {
    const written = this.text(column);
    if (GROUPED_OR_DECIMAL.test(written)) {
      this.fail(`${column} "${written}" is ambiguous: write whole metres with no separator`);
    }
    return written ? Math.round(this.number(column, min, max)) : null;
  }
}

function findHeader({ label, text }: SourceText, required: string[]): Header {
  const lines = text.split(/\r\n|\r|\n/, HEADER_WITHIN_LINES);
  let closest = { line: 1, missing: required };
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map((name) => name.replace(/"/g, '').trim());
      const lowered = names.map((name) => name.toLowerCase());
      const missing = required.filter((name) => !lowered.includes(name.toLowerCase()));
      if (missing.length === 0) return { line: index + 1, delimiter, names: lowered };
      if (missing.length < closest.missing.length) closest = { line: index + 1, missing };
    }
  }
  throw new SourceError(
    `${label}, line ${closest.line}: the header lacks ${closest.missing.join(', ')}.`,
  );
}

/** GNIS files never quote, and splitting them is several times faster than parsing. */
function* splitLines(text: string, header: Header): Generator<[number, string[]]> {
  let line = 0;
  for (const [, content] of text.matchAll(/([^\r\n]*)(?:\r\n|\r|\n|$)/g)) {
    if (++line > header.line) yield [line, content!.split(header.delimiter)];
  }
}

function parseLines({ label, text }: SourceText, header: Header): [number, string[]][] {
  const lines: [number, string[]][] = [];
  try {
    parse(text, {
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: header.line + 1,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: header.delimiter !== '\t',
      on_record: (cells: string[], at) => void lines.push([at.lines, cells]),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const line = (lines.at(-1)?.[0] ?? header.line) + 1;
    throw new SourceError(`${label}, line ${line}: a quotation mark is not closed.`);
  }
  return lines;
}

/** The rows of a table that has the `required` columns, in any order and letter case. */
export function* readTable(
  source: SourceText,
  required: string[],
  optional: string[] = [],
): Generator<Row> {
  const header = findHeader(source, required);
  const columns = new Map<string, number>();
  for (const name of [...required, ...optional]) {
    const index = header.names.indexOf(name.toLowerCase());
    if (index >= 0) columns.set(name, index);
  }
  const width = header.names.findLastIndex(Boolean) + 1;
  const lines =
    header.delimiter === '|' && !source.text.startsWith('"')
      ? splitLines(source.text, header)
      : parseLines(source, header);
  let rows = 0;
  for (const [line, cells] of lines) {
    const filled = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (filled === 0) continue;
    const row = new Row(source.label, columns, line, cells);
    if (cells.length < width || filled > width) {
      row.fail(`it has ${cells.length} fields where the header has ${width}`);
    }
    rows++;
    yield row;
  }
  if (rows === 0) throw new SourceError(`${source.label} has a header but no rows.`);
}
