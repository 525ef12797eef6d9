import { clamp, wrap180 } from '@core/geo/angles';

import { NorthModel } from './northModel';
import { NorthVote } from './northVote';

/** The variance of one second of clean compass readings. */
const COMPASS_NOISE = 30;
/** A clean compass is this far off, and is off anew after this much time or this much turning. */
const DEVIATION_DEG = 7;
const DEVIATION_LASTS_S = 15;
const DEVIATION_LASTS_DEG = 90;
const FIRST_READING_DEG = 30;
/** Sensors often start with stale or unsettled values, so at first each reading replaces the last. */
const STARTING_S = 0.25;
/** A reading this many deviations away counts half, and further ones fade out (Student's t). */
const OUTLIER_AT = 1.5;
/** The shown north follows the estimate at once after a lock, then ever more gently, up to this. */
const PULL_S = 10;
const FIRST_PULL_S = 0.1;
const PULL_S_PER_S = 0.07;

/** Under an alignment: a hand's shake within this angle is no turn, and leaves the deviation be. */
const SHAKE_DEG = 3;
/** A reading this many deviations away then means that metal has moved, or the phone among it. */
const JUMP_AT = 3;
const SAMPLE_NOISE = 9;
/** How much a compass's error changes with the heading inside a vehicle. */
const CABIN_DEVIATION_DEG = 45;
/** After a break in the readings, the compass gets this long to wake before the hold resumes. */
const WAKING_S = 2;

/** Finds magnetic north in the gyroscope's frame. */
export class North {
  /** Add it to a heading in the gyroscope's frame. */
  shownDeg = 0;
  /** While held: how much the compass read too high when the gyroscope last could tell. */
  compassErrorDeg = 0;
  /** How far the last compass reading was from the estimate. */
  disagreementDeg = 0;
  isInVehicle = false;
  private readonly model = new NorthModel();
  private readonly vote = new NorthVote();
  private isLocked = false;
  private startingS = STARTING_S;
  private ageS = 0;
  private mode: 'free' | 'waking' | 'held' = 'free';
  private shakeDeg = 0;
  private compassDeg = 0;
  private doubt = 1;
  /** The gyroscope's turn, and the time, since the last compass reading. */
  private turnDeg = 0;
  private elapsedS = 0;

  /** The gyroscope's frame is new, so the next compass reading sets north. */
  restart(): void {
    this.isLocked = false;
    this.startingS = STARTING_S;
    if (this.mode === 'held') this.mode = 'waking';
  }

  /** Takes the shown north as right. From now on the compass only measures the gyroscope's errors. */
  hold(): void {
    this.mode = this.isLocked ? 'held' : 'waking';
    if (!this.isLocked) return;
    this.compassErrorDeg = wrap180(this.compassDeg - this.shownDeg);
    this.model.pin(this.shownDeg, this.compassDeg, SAMPLE_NOISE, this.heldDeviationVariance());
    // The shown north has already been carried through this much.
    this.turnDeg = this.elapsedS = this.shakeDeg = 0;
  }

  release(): void {
    this.mode = 'free';
    this.compassErrorDeg = 0;
    this.restart();
  }

  /** For every step of the gyroscope. */
  carry(turnDeg: number, dtS: number): void {
    this.turnDeg += turnDeg;
    this.elapsedS += dtS;
    this.ageS += dtS;
    this.startingS -= dtS;
    this.shownDeg += this.model.missedDeg(turnDeg, dtS);
    const estimateDeg = this.model.offsetDeg + this.model.missedDeg(this.turnDeg, this.elapsedS);
    const pullS = Math.min(PULL_S, FIRST_PULL_S + PULL_S_PER_S * this.ageS);
    this.shownDeg += wrap180(estimateDeg - this.shownDeg) * (1 - Math.exp(-dtS / pullS));
  }

  /** `compassDeg` is the offset by the compass alone, over `dtS`; `anomaly` is `FieldCheck`'s. */
  measure(compassDeg: number, anomaly: number, dtS: number): void {
    this.compassDeg = compassDeg;
    this.doubt = 1 + anomaly;
    if (this.mode === 'held') this.measureGyroscope(dtS);
    else this.measureNorth(compassDeg - this.compassErrorDeg, dtS);
    if (this.mode === 'waking' && this.ageS > WAKING_S) this.hold();
    this.disagreementDeg = Math.abs(wrap180(compassDeg - this.model.offsetDeg));
    this.turnDeg = this.elapsedS = 0;
  }

  private measureNorth(compassDeg: number, dtS: number): void {
    const { model, vote, turnDeg, elapsedS, doubt } = this;
    if (this.isLocked && this.startingS <= 0) {
      const change = elapsedS / DEVIATION_LASTS_S + Math.abs(turnDeg) / DEVIATION_LASTS_DEG;
      vote.rivalDeg += model.missedDeg(turnDeg, elapsedS);
      model.predict(turnDeg, elapsedS, Math.exp(-change), DEVIATION_DEG ** 2 * doubt);
      const surpriseDeg = wrap180(compassDeg - model.readingDeg);
      const usual = OUTLIER_AT ** 2 * (model.readingVariance + DEVIATION_DEG ** 2);
      model.correct(surpriseDeg, (COMPASS_NOISE / dtS) * doubt * (1 + surpriseDeg ** 2 / usual));
    } else {
      this.lock(compassDeg);
      vote.restart();
    }
    if (vote.isOverturned(model.offsetDeg, compassDeg, dtS / doubt, dtS)) {
      this.lock(vote.rivalDeg);
    }
  }

  private lock(offsetDeg: number): void {
    this.model.lock(offsetDeg, FIRST_READING_DEG ** 2 * this.doubt, DEVIATION_DEG ** 2);
    this.shownDeg = offsetDeg;
    this.isLocked = true;
    this.ageS = 0;
  }

  /** A compass that is wrong is at least steadily wrong, for as long as the phone points one way. */
  private measureGyroscope(dtS: number): void {
    const { model, turnDeg, elapsedS, compassDeg } = this;
    const movedDeg = this.shakeDeg + turnDeg + model.missedDeg(turnDeg, elapsedS);
    this.shakeDeg = clamp(movedDeg, -SHAKE_DEG, SHAKE_DEG);
    const kept = Math.exp(-Math.abs(movedDeg - this.shakeDeg) / DEVIATION_LASTS_DEG);
    model.predict(turnDeg, elapsedS, kept, this.heldDeviationVariance());
    const surpriseDeg = wrap180(compassDeg - model.readingDeg);
    if (surpriseDeg ** 2 > JUMP_AT ** 2 * (model.readingVariance + SAMPLE_NOISE)) {
      model.rebias(compassDeg, SAMPLE_NOISE, this.heldDeviationVariance());
    } else {
      model.correct(surpriseDeg, (COMPASS_NOISE / dtS) * Math.sqrt(this.doubt));
    }
    this.compassErrorDeg = wrap180(model.readingDeg - this.shownDeg);
  }

  /** A compass found far off is off by as much again on other headings. */
  private heldDeviationVariance(): number {
    const deviationDeg = this.isInVehicle ? CABIN_DEVIATION_DEG : DEVIATION_DEG;
    return deviationDeg ** 2 * this.doubt + this.compassErrorDeg ** 2;
  }
}
