export const LANDMARK_KINDS = ['peak', 'lake', 'city', 'airport', 'park', 'structure'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

/**
 * A pack's landmarks read their fields through accessors. Declaring them so makes the compiler refuse
 * a spread, which would lose them.
 */
export declare class Landmark {
  get lat(): number;
  get lon(): number;
  /** Source and key, as in `gnis:204770`. Stable across packs. */
  get id(): string;
  get name(): string;
  get kind(): LandmarkKind;
  /** Above sea level; for a structure, at its foot. */
  get elevationM(): number | null;
  /** A structure's own height. */
  get heightM(): number | null;
  /** Two-letter postal code. */
  get state(): string;
  /** The key within the source: `id` after the colon. */
  get sourceId(): string;
  /** How much the place matters wherever it is seen from: 0 to 255, one scale for all kinds. */
  get prominence(): number;
}

/** A copy that can be spread, compared and stored. */
export function plainLandmark(landmark: Landmark): { [Field in keyof Landmark]: Landmark[Field] } {
  const { id, name, kind, lat, lon, elevationM, heightM, state, sourceId, prominence } = landmark;
  return { id, name, kind, lat, lon, elevationM, heightM, state, sourceId, prominence };
}
