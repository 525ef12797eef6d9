import type { Check } from './records';

/** Lifts the data stored under `key` by one format. */
type Migration = (data: unknown, key: string) => unknown;

/** The first lifts format 1 to 2, and so on. Adding one raises the format that is written. */
const MIGRATIONS: readonly Migration[] = [];

export type RecordFault = 'damaged' | 'newer';
export type Unwrapped<T> = { data: T } | { fault: RecordFault };

export function wrapRecord(data: unknown): string {
  return JSON.stringify({ format: MIGRATIONS.length + 1, data });
}

export function unwrapRecord<T>(
  key: string,
  json: string,
  check: Check<T>,
  migrations = MIGRATIONS,
): Unwrapped<T> {
  try {
    const { format, data } = JSON.parse(json) as { format: number; data: unknown };
    if (!Number.isInteger(format) || format < 1) return { fault: 'damaged' };
    if (format > migrations.length + 1) return { fault: 'newer' };
    const current = migrations.slice(format - 1).reduce((old, lift) => lift(old, key), data);
    return check(current) ? { data: current } : { fault: 'damaged' };
  } catch {
    return { fault: 'damaged' };
  }
}
