import { greatCircleM } from '@core/geo/sphere';
import { landmarksWithin } from '@core/landmarks/nearby';
import type { Landmark } from '@core/models/landmark';
import type { Pack } from '@core/pack/reader';
import type { Job } from '@core/work/job';

import { LISTING_ERROR_M, type Listing } from './blocks';

/** The whole record behind a result. The index keeps no ids, which would add a fifth to its size. */
export function* landmarkOf(pack: Pack, listing: Listing): Job<Landmark> {
  const [landmark] = (yield* landmarksWithin(pack, listing, LISTING_ERROR_M))
    .filter(({ name, kind }) => name === listing.name && kind === listing.kind)
    .sort((a, b) => greatCircleM(listing, a) - greatCircleM(listing, b));
  if (!landmark) throw new Error(`The pack lists ${listing.name} but has no record of it.`);
  return landmark;
}
