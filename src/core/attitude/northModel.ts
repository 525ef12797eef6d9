import { wrap180 } from '@core/geo/angles';

/** Standard deviations of what a phone's gyroscope gets wrong, if it drifts at all. */
const DRIFT_DEG_PER_S = 0.3;
const SCALE_ERROR = 0.02;
/** Variance added each second to the offset and to the drift. */
const OFFSET_WANDER = 0.02;
const DRIFT_WANDER = 1e-5;

const OFFSET = 0;
const DRIFT = 1;
const SCALE = 2;
const DEVIATION = 3;
const BIAS = 4;
const SIZE = 5;

const withReading = new Float64Array(SIZE);

/**
 * A Kalman filter. The offset, added to a heading in the gyroscope's frame, makes it magnetic, and
 * the gyroscope's drift and scale error move it. The compass reads the offset, plus a deviation
 * that comes and goes, plus a lasting bias that only an alignment can reveal.
 */
export class NorthModel {
  private readonly state = new Float64Array(SIZE);
  private readonly covariance = new Float64Array(SIZE * SIZE);
  /** The chance that there is no drift: even at first, as many systems have taken it out. */
  private driftDoubt = 0.5;

  constructor() {
    this.addVariance(DRIFT, DRIFT_DEG_PER_S ** 2);
    this.addVariance(SCALE, SCALE_ERROR ** 2);
  }

  /** Less what it owes to a drift that may not be real. */
  get offsetDeg(): number {
    const { state, covariance } = this;
    const degPerDrift = covariance[OFFSET * SIZE + DRIFT]! / covariance[DRIFT * SIZE + DRIFT]!;
    return state[OFFSET]! - this.driftDoubt * state[DRIFT]! * degPerDrift;
  }

  /** What the compass should read. */
  get readingDeg(): number {
    return sumRead(this.state, 0);
  }

  get readingVariance(): number {
    for (let i = 0; i < SIZE; i++) withReading[i] = sumRead(this.covariance, i * SIZE);
    return sumRead(withReading, 0);
  }

  /** What the gyroscope is expected to miss of a turn. */
  missedDeg(turnDeg: number, dtS: number): number {
    return (1 - this.driftDoubt) * this.state[DRIFT]! * dtS + this.state[SCALE]! * turnDeg;
  }

  /** Starts again from the compass's word. What was learned about the gyroscope is kept. */
  lock(offsetDeg: number, readingVariance: number, deviationVariance: number): void {
    this.forget(BIAS);
    this.forget(DEVIATION);
    this.addVariance(DEVIATION, deviationVariance);
    this.solveFor(OFFSET, offsetDeg, readingVariance);
  }

  /** Takes this offset as exact, and puts the rest of the reading down to the compass. */
  pin(
    offsetDeg: number,
    compassDeg: number,
    readingVariance: number,
    deviationVariance: number,
  ): void {
    this.forget(OFFSET);
    this.state[OFFSET] = offsetDeg;
    this.rebias(compassDeg, readingVariance, deviationVariance);
  }

  /** Learns the compass's error afresh, and leaves the offset alone. */
  rebias(compassDeg: number, readingVariance: number, deviationVariance: number): void {
    this.forget(DEVIATION);
    this.addVariance(DEVIATION, deviationVariance);
    this.solveFor(BIAS, compassDeg, readingVariance);
  }

  /** Moves on by a turn. The share `kept` of the deviation lasts, and a fresh one fills the rest. */
  predict(turnDeg: number, dtS: number, kept: number, deviationVariance: number): void {
    const { state, covariance } = this;
    advance(state, 0, 1, turnDeg, dtS, kept);
    for (let i = 0; i < SIZE; i++) advance(covariance, i * SIZE, 1, turnDeg, dtS, kept);
    for (let i = 0; i < SIZE; i++) advance(covariance, i, SIZE, turnDeg, dtS, kept);
    this.addVariance(OFFSET, OFFSET_WANDER * dtS);
    this.addVariance(DRIFT, DRIFT_WANDER * dtS);
    this.addVariance(DEVIATION, (1 - kept * kept) * deviationVariance);
  }

  correct(surpriseDeg: number, noiseVariance: number): void {
    const { state, covariance } = this;
    const variance = this.readingVariance + noiseVariance;
    for (let i = 0; i < SIZE; i++) {
      const gain = withReading[i]! / variance;
      state[i]! += gain * surpriseDeg;
      for (let j = 0; j < SIZE; j++) covariance[i * SIZE + j]! -= gain * withReading[j]!;
    }
    // How much likelier the readings are with drift than without (the Savage–Dickey ratio).
    const spread = Math.sqrt(covariance[DRIFT * SIZE + DRIFT]!);
    const evidence = (spread / DRIFT_DEG_PER_S) * Math.exp((state[DRIFT]! / spread) ** 2 / 2);
    this.driftDoubt = 1 / (1 + evidence);
  }

  /** Sets one term to whatever explains a reading, so that it shares the other terms' errors. */
  private solveFor(term: number, compassDeg: number, noiseVariance: number): void {
    const { state, covariance } = this;
    this.forget(term);
    state[term] = wrap180(compassDeg - this.readingDeg);
    const variance = this.readingVariance + noiseVariance;
    for (let i = 0; i < SIZE; i++) {
      covariance[term * SIZE + i] = covariance[i * SIZE + term] = -withReading[i]!;
    }
    this.addVariance(term, variance);
  }

  private forget(term: number): void {
    const { state, covariance } = this;
    state[term] = 0;
    for (let i = 0; i < SIZE; i++) covariance[term * SIZE + i] = covariance[i * SIZE + term] = 0;
  }

  private addVariance(term: number, variance: number): void {
    this.covariance[term * SIZE + term]! += variance;
  }
}

/** The sum of the terms that the compass reads. */
function sumRead(values: Float64Array, at: number): number {
  return values[at + OFFSET]! + values[at + DEVIATION]! + values[at + BIAS]!;
}

/** One step of the model, applied to the state or to a row or column of its covariance. */
function advance(
  values: Float64Array,
  at: number,
  stride: number,
  turnDeg: number,
  dtS: number,
  kept: number,
): void {
  values[at + OFFSET * stride]! +=
    values[at + DRIFT * stride]! * dtS + values[at + SCALE * stride]! * turnDeg;
  values[at + DEVIATION * stride]! *= kept;
}
