import type { Sighting } from '@core/models/sighting';

export type Measure = 'distanceM' | 'bearingDeg';

/** Leaves room below each value for an index, within the 53 bits that a number holds. */
const SLOTS = 2 ** 20;
const STEPS_PER_UNIT = 10_000;

/**
 * Least first; equals keep their order. A typed array sorts with no call for each comparison, which
 * matters on Hermes with tens of thousands in range.
 */
export function sortedBy(sightings: readonly Sighting[], measure: Measure): Sighting[] {
  const keys = new Float64Array(sightings.length);
  for (let at = 0; at < keys.length; at++) {
    keys[at] = Math.round(sightings[at]![measure] * STEPS_PER_UNIT) * SLOTS + at;
  }
  keys.sort();
  return sightings.map((_, at) => sightings[keys[at]! % SLOTS]!);
}
