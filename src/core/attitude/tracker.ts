import { quat, vec3 } from 'gl-matrix';

import { DEG_PER_RAD, RAD_PER_DEG } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

import { Accuracy } from './accuracy';
import { FieldCheck, type ExpectedField } from './fieldCheck';
import { GyroFrame } from './gyroFrame';
import { North } from './north';
import { UNCALIBRATED_DEG, type Reading } from './reading';
import { addHeading, noRotation, poseOf, twistDeg } from './rotation';

/** The last stage: the share of the way to the estimate that the shown pose goes in 1/60 s. */
const ALPHA = 0.15;
const ALPHA_STEP_S = 1 / 60;
/** Closer than this to the estimate, the shown pose takes it exactly and rests. */
const SETTLED_COS = Math.cos((0.04 * RAD_PER_DEG) / 2);
/** After a longer silence, nothing is known of how the phone has moved. */
const MAX_GAP_S = 1;
/** The compass changes slowly, so it is consulted about ten times a second. */
const COMPASS_EVERY_S = 0.095;

const spare = noRotation();
const levelField: vec3 = [0, 0, 0];

/** Turns sensor readings into a steady attitude, from magnetic north. */
export class AttitudeTracker {
  readonly accuracy = new Accuracy();
  /** False while the pose is the system's attitude, smoothed and no more. */
  hasGyroscope = false;
  /** False while `ease` has further to go. */
  isSettled = true;
  private readonly frame = new GyroFrame();
  private readonly field = new FieldCheck();
  private readonly north = new North();
  private readonly estimate = noRotation();
  private readonly shown = noRotation();
  private lastTimeS: number | null = null;
  private screenTurnDeg = 0;
  private easedS = 0;
  private sinceCompassS = 0;

  /** The model's field at the viewpoint, which need not be where the phone is. */
  expectField(model: ExpectedField, isPhoneThere = true): void {
    this.field.expect(model, isPhoneThere);
  }

  /** Whether the user has vouched for the heading, so that the compass must not move it. */
  holdNorth(isHeld: boolean): void {
    if (isHeld) this.north.hold();
    else this.north.release();
  }

  /** Inside a vehicle, a held north trusts the compass only while the heading stays the same. */
  setInVehicle(isInVehicle: boolean): void {
    this.north.isInVehicle = isInVehicle;
  }

  /** The sensors have stopped. What was learned about them is kept for the next start. */
  suspend(): void {
    this.lastTimeS = null;
    this.isSettled = true;
  }

  push(reading: Reading): void {
    const { timeS, deviceToWorld, rateRadPerS } = reading;
    const { frame, north, shown } = this;
    this.screenTurnDeg = reading.screenTurnDeg;
    const isFirst = this.lastTimeS === null;
    const dtS = timeS - (this.lastTimeS ?? -Infinity);
    const isUnbroken = Math.abs(dtS) <= MAX_GAP_S;
    // Android repeats its last values until the sensors give new ones.
    if (rateRadPerS && this.hasGyroscope && isUnbroken && dtS <= 0) return;
    this.lastTimeS = timeS;

    if (rateRadPerS && this.hasGyroscope && isUnbroken) {
      frame.advance(deviceToWorld, rateRadPerS, dtS);
      north.carry(frame.turnDeg, dtS);
      quat.multiply(shown, shown, frame.step);
      this.sinceCompassS += dtS;
    } else {
      frame.restart(deviceToWorld);
      north.restart();
      const isNew = !isUnbroken || rateRadPerS !== undefined;
      this.sinceCompassS = isNew ? COMPASS_EVERY_S : this.sinceCompassS + Math.max(0, dtS);
    }
    this.hasGyroscope = rateRadPerS !== undefined;
    if (this.sinceCompassS >= COMPASS_EVERY_S) this.consultCompass(reading);

    const offsetDeg = this.hasGyroscope ? north.shownDeg : -north.compassErrorDeg;
    addHeading(this.estimate, frame.deviceToLevel, offsetDeg);
    if (isFirst) quat.copy(shown, this.estimate);
    this.ease(Math.max(0, dtS - this.easedS));
    this.easedS = 0;
  }

  /** Lets time pass without a reading: browsers send none while the phone is still. */
  ease(dtS: number): void {
    const { shown, estimate } = this;
    this.easedS += dtS;
    quat.slerp(shown, shown, estimate, 1 - (1 - ALPHA) ** (dtS / ALPHA_STEP_S));
    quat.normalize(shown, shown);
    this.isSettled = Math.abs(quat.dot(shown, estimate)) > SETTLED_COS;
    if (this.isSettled && !this.hasGyroscope) quat.copy(shown, estimate);
  }

  /** Where the screen looks, or null before a reading. `northDeg` is added to the heading. */
  pose(northDeg: number): Pose | null {
    if (this.lastTimeS === null) return null;
    quat.rotateZ(spare, this.shown, -this.screenTurnDeg * RAD_PER_DEG);
    return poseOf(addHeading(spare, spare, northDeg));
  }

  /** The way that the device faces before the last stage, and whichever way the interface is up. */
  estimatedFacingDeg(): number {
    return poseOf(this.estimate).facingDeg;
  }

  private consultCompass(reading: Reading): void {
    const { deviceToWorld } = reading;
    // iOS reads zero until its compass is calibrated.
    const isBlank = reading.fieldMicroT && vec3.length(reading.fieldMicroT) === 0;
    const fieldMicroT = isBlank ? undefined : reading.fieldMicroT;
    const systemErrorDeg = isBlank ? UNCALIBRATED_DEG : reading.systemErrorDeg;
    const { field, north, sinceCompassS: dtS } = this;
    const { deviceToLevel } = this.frame;
    this.sinceCompassS = 0;
    let compassDeg: number;
    // The system's heading trails a disturbance by seconds, so the field itself is the better guide.
    if (fieldMicroT) {
      vec3.transformQuat(levelField, fieldMicroT, deviceToLevel);
      field.judge(levelField, dtS);
      compassDeg = -Math.atan2(levelField[0], levelField[1]) * DEG_PER_RAD;
    } else {
      quat.multiply(spare, deviceToWorld, quat.conjugate(spare, deviceToLevel));
      compassDeg = twistDeg(spare);
    }
    if (this.hasGyroscope) north.measure(compassDeg, fieldMicroT ? field.anomaly : 0, dtS);

    const errorDeg = Math.max(
      systemErrorDeg ?? -1,
      fieldMicroT ? field.swingDeg : -1,
      this.hasGyroscope ? north.disagreementDeg : -1,
    );
    this.accuracy.update(errorDeg < 0 ? null : errorDeg, dtS);
  }
}
