import { mat4 } from 'gl-matrix';

import { wrap180 } from '@core/geo/angles';

/** Standard deviations of what a phone's gyroscope gets wrong. */
const DRIFT_DEG_PER_S = 0.25;
const SCALE_ERROR = 0.01;
/** Variance added each second to the offset and to the drift. */
const OFFSET_WANDER = 0.02;
const DRIFT_WANDER = 1e-5;

const step = new Float64Array(16);
const gain = new Float64Array(4);

/**
 * A Kalman filter of four numbers. The offset, added to a heading in the gyroscope's frame, makes
 * it magnetic; drift and scale error move it. The compass reads the offset plus its own deviation.
 */
export class NorthModel {
  offsetDeg = 0;
  deviationDeg = 0;
  private driftDegPerS = 0;
  private scaleError = 0;
  /** In the order offset, drift, scale error, deviation. */
  private readonly covariance = new Float64Array(16);

  constructor() {
    this.covariance[5] = DRIFT_DEG_PER_S ** 2;
    this.covariance[10] = SCALE_ERROR ** 2;
  }

  /** The variance of what the compass should read. */
  get readingVariance(): number {
    const p = this.covariance;
    return p[0]! + 2 * p[3]! + p[15]!;
  }

  /** What the gyroscope is expected to miss of a turn. */
  missedDeg(turnDeg: number, dtS: number): number {
    return this.driftDegPerS * dtS + this.scaleError * turnDeg;
  }

  /** How far a compass reading is from what it should read. */
  surpriseDeg(compassDeg: number): number {
    return wrap180(compassDeg - this.offsetDeg - this.deviationDeg);
  }

  /** Starts again from a new offset. What was learned about the gyroscope is kept. */
  setOffset(offsetDeg: number, variance: number): void {
    const p = this.covariance;
    for (let i = 0; i < 4; i++) p[i] = p[4 * i] = p[12 + i] = p[4 * i + 3] = 0;
    p[0] = variance;
    this.offsetDeg = offsetDeg;
  }

  /** Takes the deviation as just measured against the offset, so that it shares the offset's error. */
  setDeviation(deviationDeg: number, variance: number): void {
    const p = this.covariance;
    for (let i = 0; i < 3; i++) p[12 + i] = p[4 * i + 3] = -p[i]!;
    p[15] = p[0]! + variance;
    this.deviationDeg = deviationDeg;
  }

  doubtOffset(variance: number): void {
    this.covariance[0]! += variance;
  }

  /** Moves on by a turn. The share `kept` of the deviation lasts, and a fresh one fills the rest. */
  predict(turnDeg: number, dtS: number, kept: number, deviationVariance: number): void {
    const p = this.covariance;
    this.offsetDeg += this.missedDeg(turnDeg, dtS);
    this.deviationDeg *= kept;
    mat4.identity(step);
    step[4] = dtS;
    step[8] = turnDeg;
    step[15] = kept;
    mat4.multiply(p, step, p);
    mat4.multiply(p, p, mat4.transpose(step, step));
    p[0]! += OFFSET_WANDER * dtS;
    p[5]! += DRIFT_WANDER * dtS;
    p[15]! += (1 - kept * kept) * deviationVariance;
  }

  correct(surpriseDeg: number, noiseVariance: number): void {
    const p = this.covariance;
    const variance = this.readingVariance + noiseVariance;
    for (let i = 0; i < 4; i++) gain[i] = (p[i]! + p[12 + i]!) / variance;
    for (let i = 0; i < 16; i++) p[i]! -= gain[i >> 2]! * gain[i & 3]! * variance;
    this.offsetDeg += gain[0]! * surpriseDeg;
    this.driftDegPerS += gain[1]! * surpriseDeg;
    this.scaleError += gain[2]! * surpriseDeg;
    this.deviationDeg += gain[3]! * surpriseDeg;
  }
}
