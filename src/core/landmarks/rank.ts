import type { LandmarkKind } from '@core/models/landmark';

/** Up to about this distance a place of each kind is seen as well as it ever is. */
const NEAR_M: Readonly<Record<LandmarkKind, number>> = {
  peak: 20_000,
  city: 10_000,
  lake: 8_000,
  park: 8_000,
  airport: 8_000,
  structure: 5_000,
};
/** Rank lost each time the distance doubles beyond that. */
const FADE_PER_DOUBLING = 20;
/** Rank won by a peak for standing high in the view: this much at 1°, twice as much at 4°. */
const LIFT_AT_ONE_DEG = 10;
/** Higher than this, a peak is only very close. */
const MAX_LIFTED_DEG = 9;

/** Who wins a label: a place's prominence, faded with distance and lifted if it is on the skyline. */
export function rankOf(
  kind: LandmarkKind,
  prominence: number,
  distanceM: number,
  elevationAngleDeg: number,
): number {
  const rank = prominence - FADE_PER_DOUBLING * Math.log2(1 + distanceM / NEAR_M[kind]);
  if (kind !== 'peak' || elevationAngleDeg <= 0) return rank;
  return rank + LIFT_AT_ONE_DEG * Math.sqrt(Math.min(elevationAngleDeg, MAX_LIFTED_DEG));
}
