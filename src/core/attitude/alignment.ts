import { clamp, wrap180, wrap360 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

import { poseOfAngles } from './rotation';

/** No tilt sensor is further off. The correction fades over as many degrees before straight down. */
const MAX_PITCH_DEG = 15;
/** Smaller changes of the GPS track are its noise. */
const TRACK_STEP_DEG = 2;
/** The GPS track trails a turn that the compass has already shown by less than this. */
const TRACK_LAG_S = 4;

/** The user's correction to the sensors' pose. */
export class Alignment {
  private headingDeg = 0;
  private pitchDeg = 0;

  apply(sensed: Pose): Pose {
    return poseOfAngles(
      wrap360(sensed.headingDeg + this.headingDeg),
      sensed.pitchDeg + this.pitchDeg * pitchShare(sensed.pitchDeg),
      sensed.rollDeg,
    );
  }

  /** Adds to the pose that is shown for a sensed pitch. */
  nudge(headingDeg: number, pitchDeg: number, sensedPitchDeg: number): void {
    this.headingDeg = wrap180(this.headingDeg + headingDeg);
    const raiseDeg = pitchDeg / Math.max(0.5, pitchShare(sensedPitchDeg));
    this.pitchDeg = clamp(this.pitchDeg + raiseDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG);
  }
}

function pitchShare(pitchDeg: number): number {
  return Math.min(1, (90 - Math.abs(pitchDeg)) / MAX_PITCH_DEG);
}

/**
 * Finds how much of a vehicle's turn the sensors have missed. A gyroscope misses none, but a
 * compass in a cabin may see all of a turn or nothing, and what it saw must not count twice.
 */
export class VehicleTurns {
  /** The sensed turn that no change of track has accounted for: this period's and the last one's. */
  private newDeg = 0;
  private oldDeg = 0;
  private periodStartS = -Infinity;
  private trackDeg: number;
  private headingDeg: number;

  constructor(trackDeg: number, headingDeg: number) {
    this.trackDeg = trackDeg;
    this.headingDeg = headingDeg;
  }

  sense(headingDeg: number, timeS: number): void {
    const ageS = timeS - this.periodStartS;
    if (ageS > TRACK_LAG_S) {
      this.oldDeg = ageS > 2 * TRACK_LAG_S ? 0 : this.newDeg;
      this.newDeg = 0;
      this.periodStartS = timeS;
    }
    this.newDeg += wrap180(headingDeg - this.headingDeg);
    this.headingDeg = headingDeg;
  }

  /** What to add to the heading, now that the track has this value. */
  missedDeg(trackDeg: number): number {
    const turnDeg = wrap180(trackDeg - this.trackDeg);
    if (Math.abs(turnDeg) < TRACK_STEP_DEG) return 0;
    this.trackDeg = trackDeg;
    const sensedDeg = this.oldDeg + this.newDeg;
    const seenDeg = clamp(sensedDeg, Math.min(0, turnDeg), Math.max(0, turnDeg));
    const fromOldDeg = clamp(this.oldDeg, Math.min(0, seenDeg), Math.max(0, seenDeg));
    this.oldDeg -= fromOldDeg;
    this.newDeg -= seenDeg - fromOldDeg;
    return turnDeg - seenDeg;
  }
}
