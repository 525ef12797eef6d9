import type { Sighting } from '@core/models/sighting';
import type { Job } from '@core/work/job';

const STEP_ITEMS = 4096;

export function byFallingRank(a: Sighting, b: Sighting): number {
  return b.rank - a.rank;
}

/** Merges lists that are each in falling rank. One sort of the whole would outlast many slices. */
export function* mergeRanked(lists: readonly (readonly Sighting[])[]): Job<readonly Sighting[]> {
  if (lists.length <= 1) return lists[0] ?? [];
  const half = lists.length >> 1;
  const first = yield* mergeRanked(lists.slice(0, half));
  const second = yield* mergeRanked(lists.slice(half));
  const merged: Sighting[] = [];
  for (let taken = 0; merged.length < first.length + second.length;) {
    taken = mergeStep(first, second, taken, merged);
    yield;
  }
  return merged;
}

/** Returns how many of `first` have been taken. */
function mergeStep(
  first: readonly Sighting[],
  second: readonly Sighting[],
  taken: number,
  merged: Sighting[],
): number {
  const end = Math.min(merged.length + STEP_ITEMS, first.length + second.length);
  for (let at = merged.length; at < end; at++) {
    const a = first[taken];
    const b = second[at - taken];
    const takesFirst = b === undefined || (a !== undefined && a.rank >= b.rank);
    merged[at] = takesFirst ? a! : b;
    if (takesFirst) taken++;
  }
  return taken;
}
