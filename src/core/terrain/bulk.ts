import { LANDMARK_KINDS, type LandmarkKind } from '@core/models/landmark';

/** How far a place stands above its listed point, and spreads around it. */
export interface Bulk {
  heightM: number;
  radiusM: number;
}

/** The least bulk of a kind, and how many times that its most prominent places have. */
const SIZES: Readonly<Record<LandmarkKind, Bulk & { maxGrowth: number }>> = {
  peak: { heightM: 0, radiusM: 0, maxGrowth: 1 },
  structure: { heightM: 0, radiusM: 0, maxGrowth: 1 },
  city: { heightM: 8, radiusM: 250, maxGrowth: 16 },
  airport: { heightM: 8, radiusM: 400, maxGrowth: 4 },
  lake: { heightM: 0, radiusM: 250, maxGrowth: 8 },
  park: { heightM: 8, radiusM: 250, maxGrowth: 2 },
};
/** A town of about 2,000 people. The pack holds no sizes, so prominence stands in for them. */
const GROWS_FROM = 100;
const PROMINENCE_PER_DOUBLING = 27;

/** By kind and prominence. Looked up for every sighting, so worked out once. */
export const BULKS = Object.fromEntries(
  LANDMARK_KINDS.map((kind) => {
    const { heightM, radiusM, maxGrowth } = SIZES[kind];
    const bulks = Array.from({ length: 256 }, (_, prominence) => {
      const doublings = Math.max(0, prominence - GROWS_FROM) / PROMINENCE_PER_DOUBLING;
      const growth = Math.min(maxGrowth, 2 ** doublings);
      return { heightM: heightM * growth, radiusM: radiusM * growth };
    });
    return [kind, bulks];
  }),
) as Readonly<Record<LandmarkKind, Bulk[]>>;
