import { clamp, wrap180 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';
import type { Observer } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';

import { levelPose } from './projection';

const DIP_DEG_PER_M = 15 / 10_000;
/** Nearer than this, a landmark is where the viewer stands, and no view. */
const UNDERFOOT_M = 200;
/** Half the width of a phone's view. */
const AHEAD_WITHIN_DEG = 15;
/** Further above the middle than this, a summit's label runs off the top of a wide view. */
const HEADROOM_DEG = 3;
const STEEPEST_DEG = 30;

/**
 * Faces the best landmark in sight, unless told where. Looks up to one that towers, and otherwise
 * down the more, the higher up.
 */
export function openingPose(
  sightings: readonly Sighting[],
  observer: Observer | null,
  headingDeg: number | null,
): Pose {
  const subject = sightings.find(
    ({ visible, distanceM, bearingDeg }) =>
      visible &&
      distanceM > UNDERFOOT_M &&
      (headingDeg === null || Math.abs(wrap180(bearingDeg - headingDeg)) < AHEAD_WITHIN_DEG),
  );
  const aboveGroundM = observer ? observer.altitudeMslM - observer.groundElevationM : 0;
  const dipDeg = clamp(-aboveGroundM * DIP_DEG_PER_M, -15, 0);
  const liftDeg = (subject?.elevationAngleDeg ?? -90) - HEADROOM_DEG;
  return levelPose(headingDeg ?? subject?.bearingDeg ?? 0, clamp(liftDeg, dipDeg, STEEPEST_DEG));
}
