import { clamp } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';
import type { Observer } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';

import { levelPose } from './projection';

const DIP_DEG_PER_M = 15 / 10_000;

/** Faces the best landmark in sight, unless told where; and looks down the more, the higher up. */
export function openingPose(
  sightings: readonly Sighting[],
  observer: Observer | null,
  headingDeg: number | null,
): Pose {
  const aboveGroundM = observer ? observer.altitudeMslM - observer.groundElevationM : 0;
  return levelPose(
    headingDeg ?? sightings.find(({ visible }) => visible)?.bearingDeg ?? 0,
    clamp(-aboveGroundM * DIP_DEG_PER_M, -15, 0),
  );
}
