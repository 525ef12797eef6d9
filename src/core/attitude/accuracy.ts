const WARN_ABOVE_DEG = 30;
const CLEAR_BELOW_DEG = 24;
/** The estimate must stay across its limit for this long before the warning comes or goes. */
const WARN_AFTER_S = 1;
const CLEAR_AFTER_S = 3;
const SMOOTHING_S = 1;
/** Capped, so that one wild reading cannot outweigh seconds of good ones. */
const WORST_DEG = 60;

/** One estimate of the compass's error, and the warning that it drives. */
export class Accuracy {
  /** Null when the device gives nothing to judge by. */
  errorDeg: number | null = null;
  isPoor = false;
  private acrossS = 0;

  update(errorDeg: number | null, dtS: number): void {
    if (errorDeg === null) {
      this.errorDeg = null;
      this.isPoor = false;
      return;
    }
    const nowDeg = Math.min(WORST_DEG, errorDeg);
    const beforeDeg = this.errorDeg ?? nowDeg;
    this.errorDeg = nowDeg + (beforeDeg - nowDeg) * Math.exp(-dtS / SMOOTHING_S);
    const isAcross = this.isPoor ? this.errorDeg < CLEAR_BELOW_DEG : this.errorDeg > WARN_ABOVE_DEG;
    this.acrossS = isAcross ? this.acrossS + dtS : 0;
    if (this.acrossS >= (this.isPoor ? CLEAR_AFTER_S : WARN_AFTER_S)) {
      this.isPoor = !this.isPoor;
      this.acrossS = 0;
    }
  }
}
