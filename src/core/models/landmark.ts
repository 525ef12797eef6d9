import type { LatLon } from './position';

export const LANDMARK_KINDS = ['peak', 'lake', 'city', 'airport', 'park', 'structure'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export interface Landmark extends LatLon {
  /** Source and key, as in `gnis:204770`. Stable across packs. */
  id: string;
  name: string;
  kind: LandmarkKind;
  /** Above sea level; for a structure, at its foot. */
  elevationM: number | null;
  /** A structure's own height. */
  heightM: number | null;
  /** Two-letter postal code. */
  state: string;
  /** The key within the source: `id` after the colon. */
  sourceId: string;
  /** How much the place matters wherever it is seen from: 0 to 255, one scale for all kinds. */
  prominence: number;
}
