import { RAD_PER_DEG } from '@core/geo/angles';
import type { LandmarkKind } from '@core/models/landmark';

interface Looks {
  /** Up to about this distance, a place is seen as well as it ever is. */
  nearM: number;
  /** Lies along the ground, so it is a sliver from the side and plain from above. */
  isFlat: boolean;
}

const LOOKS: Readonly<Record<LandmarkKind, Looks>> = {
  peak: { nearM: 20_000, isFlat: false },
  structure: { nearM: 5_000, isFlat: false },
  city: { nearM: 10_000, isFlat: true },
  lake: { nearM: 8_000, isFlat: true },
  park: { nearM: 8_000, isFlat: true },
  airport: { nearM: 8_000, isFlat: true },
};
const FADE_PER_DOUBLING = 20;
/** The lifts are for 1°, twice as much at 4°, and stop growing here, where a place is only close. */
const MAX_LIFTED_DEG = 9;
const SKYLINE_LIFT = 10;
const FROM_ABOVE_LIFT = 15;
const EDGE_ON_LOSS = 20;
/** The next street may be steeply below, but only from this high is a town seen from above. */
const ALOFT_M = 300;

/**
 * Who wins a label: a place's prominence, faded with distance. Peaks and structures gain by standing
 * high in the view and lose by lying below it; towns and lakes gain by being looked down on.
 */
export function rankOf(
  kind: LandmarkKind,
  prominence: number,
  distanceM: number,
  elevationAngleDeg: number,
): number {
  const { nearM, isFlat } = LOOKS[kind];
  const faded = prominence - FADE_PER_DOUBLING * Math.log2(1 + distanceM / nearM);
  const isBelow = elevationAngleDeg < 0;
  const offLevelDeg = isBelow ? -elevationAngleDeg : elevationAngleDeg;
  const tilt = Math.sqrt(offLevelDeg < MAX_LIFTED_DEG ? offLevelDeg : MAX_LIFTED_DEG);
  if (!isFlat) return faded + SKYLINE_LIFT * (isBelow ? -tilt : tilt);
  const dropM = isBelow ? distanceM * offLevelDeg * RAD_PER_DEG : 0;
  const aloft = dropM < ALOFT_M ? dropM / ALOFT_M : 1;
  return faded - EDGE_ON_LOSS + FROM_ABOVE_LIFT * tilt * aloft;
}
