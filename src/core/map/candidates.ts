import { landmarksInBox } from '@core/landmarks/nearby';
import type { Landmark, LandmarkKind } from '@core/models/landmark';
import type { Pack } from '@core/pack/reader';
import type { Job } from '@core/work/job';

import { windowBoxes, type MapWindow } from './mercator';

const PARTS_A_SIDE = 3;
const LANDMARKS_A_PART = 40;

/** The best landmarks of each part of a window, so that one mountain range cannot take them all. */
export function* labelCandidates(
  pack: Pack,
  view: MapWindow,
  kinds: LandmarkKind[],
): Job<Landmark[]> {
  const found: Landmark[] = [];
  for (const box of windowBoxes(view, PARTS_A_SIDE)) {
    found.push(...(yield* landmarksInBox(pack, box, kinds, LANDMARKS_A_PART)));
  }
  return found;
}
