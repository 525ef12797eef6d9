import type { Landmark } from './landmark';

/** A landmark as seen from one observer. */
export interface Sighting {
  landmark: Landmark;
  distanceM: number;
  /** From true north. */
  bearingDeg: number;
  elevationAngleDeg: number;
  /** False when terrain stands in the way. */
  visible: boolean;
  /** Higher wins a label. */
  rank: number;
}

/** Nearer than this, a bearing is only the error of the two positions. */
export const HERE_WITHIN_M = 5;
