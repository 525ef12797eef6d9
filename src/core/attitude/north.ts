import { wrap180 } from '@core/geo/angles';

import { NorthModel } from './northModel';
import { NorthVote } from './northVote';

/** The variance of one second of clean compass readings. */
const COMPASS_NOISE = 30;
/** A clean compass is this far off, and is off anew after this much time or this much turning. */
const DEVIATION_DEG = 7;
const DEVIATION_LASTS_S = 15;
const DEVIATION_LASTS_DEG = 90;
const FIRST_READING_DEG = 30;
/** A reading this many deviations away counts half, and further ones fade out (Student's t). */
const OUTLIER_AT = 2;
/** The shown north follows the estimate at once after a lock, then ever more gently, up to this. */
const PULL_S = 10;
const FIRST_PULL_S = 0.1;
const PULL_S_PER_S = 0.07;

/** Held by an alignment, the compass counts only once the phone has rested within so many degrees. */
const REST_WITHIN_DEG = 4;
const REST_AFTER_S = 5;
/** A jump of the compass by this much is metal that has moved, never the gyroscope's drift. */
const JUMP_DEG = 10;
const DEVIATION_SMOOTHING_S = 0.5;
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
  private readonly model = new NorthModel();
  private readonly vote = new NorthVote();
  private isLocked = false;
  private ageS = 0;
  private mode: 'free' | 'waking' | 'held' = 'free';
  private restS = 0;
  private restTurnDeg = 0;
  /** The gyroscope's turn, and the time, since the last compass reading. */
  private turnDeg = 0;
  private elapsedS = 0;

  /** The gyroscope's frame is new, so the next compass reading sets north. */
  restart(): void {
    this.isLocked = false;
    this.vote.restart();
    if (this.mode === 'held') this.mode = 'waking';
  }

  /** Takes the shown north as right. From now on the compass only measures the gyroscope's drift. */
  hold(): void {
    if (!this.isLocked) {
      this.mode = 'waking';
      return;
    }
    const { model } = this;
    const deviationDeg = model.offsetDeg + model.deviationDeg - this.shownDeg;
    if (this.mode !== 'held') this.compassErrorDeg += deviationDeg;
    model.setOffset(this.shownDeg, 0);
    model.setDeviation(this.compassErrorDeg, COMPASS_NOISE);
    this.mode = 'held';
    this.restS = this.restTurnDeg = 0;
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
    this.shownDeg += this.model.missedDeg(turnDeg, dtS);
    const estimateDeg = this.model.offsetDeg + this.model.missedDeg(this.turnDeg, this.elapsedS);
    const pullS = Math.min(PULL_S, FIRST_PULL_S + PULL_S_PER_S * this.ageS);
    this.shownDeg += wrap180(estimateDeg - this.shownDeg) * (1 - Math.exp(-dtS / pullS));
  }

  /** `compassDeg` is the offset by the compass alone, over `dtS`; `anomaly` is `FieldCheck`'s. */
  measure(compassDeg: number, anomaly: number, dtS: number): void {
    if (this.mode === 'held') this.measureDrift(compassDeg, anomaly, dtS);
    else this.measureNorth(compassDeg - this.compassErrorDeg, anomaly, dtS);
    if (this.mode === 'waking' && this.ageS > WAKING_S) this.hold();
    this.disagreementDeg = Math.abs(wrap180(compassDeg - this.model.offsetDeg));
    this.turnDeg = this.elapsedS = 0;
  }

  private measureNorth(compassDeg: number, anomaly: number, dtS: number): void {
    const { model, vote, turnDeg, elapsedS } = this;
    const doubt = 1 + anomaly;
    if (this.isLocked) {
      const change = elapsedS / DEVIATION_LASTS_S + Math.abs(turnDeg) / DEVIATION_LASTS_DEG;
      vote.rivalDeg += model.missedDeg(turnDeg, elapsedS);
      model.predict(turnDeg, elapsedS, Math.exp(-change), DEVIATION_DEG ** 2 * doubt);
      const surpriseDeg = model.surpriseDeg(compassDeg);
      const usual = OUTLIER_AT ** 2 * (model.readingVariance + DEVIATION_DEG ** 2);
      model.correct(surpriseDeg, (COMPASS_NOISE / dtS) * doubt * (1 + surpriseDeg ** 2 / usual));
    } else {
      this.lock(compassDeg, doubt);
      this.shownDeg = compassDeg;
    }
    if (vote.isOverturned(model.offsetDeg, compassDeg, dtS / Math.sqrt(doubt), dtS)) {
      this.lock(vote.rivalDeg, doubt);
    }
  }

  private lock(offsetDeg: number, doubt: number): void {
    this.model.setOffset(offsetDeg, DEVIATION_DEG ** 2);
    this.model.setDeviation(0, 0);
    this.model.doubtOffset(FIRST_READING_DEG ** 2 * doubt);
    this.isLocked = true;
    this.ageS = 0;
  }

  /** A compass that is wrong is at least steadily wrong, for as long as the phone points one way. */
  private measureDrift(compassDeg: number, anomaly: number, dtS: number): void {
    const { model, turnDeg, elapsedS } = this;
    model.predict(turnDeg, elapsedS, 1, 0);
    const surpriseDeg = model.surpriseDeg(compassDeg);
    this.restS += elapsedS;
    this.restTurnDeg += turnDeg + model.missedDeg(turnDeg, elapsedS);
    if (Math.abs(this.restTurnDeg) > REST_WITHIN_DEG || Math.abs(surpriseDeg) > JUMP_DEG) {
      this.restS = this.restTurnDeg = 0;
    }
    if (this.restS > REST_AFTER_S) {
      model.correct(surpriseDeg, (COMPASS_NOISE / dtS) * Math.sqrt(1 + anomaly));
    } else {
      const share = Math.min(1, dtS / DEVIATION_SMOOTHING_S);
      model.setDeviation(model.deviationDeg + surpriseDeg * share, COMPASS_NOISE);
    }
    this.compassErrorDeg = model.deviationDeg + wrap180(model.offsetDeg - this.shownDeg);
  }
}
