import { wrap180 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

import { Alignment, VehicleTurns } from './alignment';
import type { Reading } from './reading';
import { AttitudeTracker } from './tracker';

/** The tracker's attitude as the user sees it: from true north, and with their alignment. */
export class Viewfinder {
  readonly tracker = new AttitudeTracker();
  declinationDeg = 0;
  private alignment: Alignment | null = null;
  private vehicle: VehicleTurns | null = null;

  /** Null while the sensors are off. */
  pose(): Pose | null {
    const sensed = this.tracker.pose(this.declinationDeg);
    return sensed && this.alignment ? this.alignment.apply(sensed) : sensed;
  }

  /** An aligned heading that the gyroscope carries does not depend on the compass. */
  get needsCalibration(): boolean {
    return this.tracker.accuracy.isPoor && !(this.alignment && this.tracker.hasGyroscope);
  }

  push(reading: Reading): void {
    this.tracker.push(reading);
    this.vehicle?.sense(this.tracker.estimatedFacingDeg(), reading.timeS);
  }

  nudge(headingDeg: number, pitchDeg: number): void {
    this.alignment ??= new Alignment();
    this.alignment.nudge(headingDeg, pitchDeg, this.tracker.pose(0)?.pitchDeg ?? 0);
    this.tracker.holdNorth(true);
  }

  /** Says where the camera really points. False, with nothing changed, while there is no pose. */
  alignTo(headingDeg: number, pitchDeg?: number): boolean {
    const pose = this.pose();
    if (!pose) return false;
    this.nudge(wrap180(headingDeg - pose.headingDeg), (pitchDeg ?? pose.pitchDeg) - pose.pitchDeg);
    return true;
  }

  /** Says that the user faces straight out of a side window, of a vehicle on this track. */
  alignToWindow(side: 'left' | 'right', trackDeg: number): boolean {
    const pose = this.pose();
    if (!pose) return false;
    this.nudge(wrap180(trackDeg + (side === 'left' ? -90 : 90) - pose.facingDeg), 0);
    this.vehicle = new VehicleTurns(trackDeg, this.tracker.estimatedFacingDeg());
    return true;
  }

  /** Takes the GPS track, null at rest, and keeps a window's alignment through its turns. */
  followTrack(trackDeg: number | null): void {
    // GPS comes and goes in a cabin, so a window's alignment counts as travelling too.
    this.tracker.setInVehicle(trackDeg !== null || this.vehicle !== null);
    if (trackDeg === null || !this.vehicle || !this.tracker.pose(0)) return;
    const missedDeg = this.vehicle.missedDeg(trackDeg);
    if (!this.tracker.hasGyroscope) this.alignment?.nudge(missedDeg, 0, 0);
  }

  resetAlignment(): void {
    if (this.alignment) this.tracker.holdNorth(false);
    this.alignment = this.vehicle = null;
  }
}
