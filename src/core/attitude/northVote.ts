import { wrap180 } from '@core/geo/angles';

/** Compass readings this close to a north speak for it. */
const AGREES_WITHIN_DEG = 30;
const MEMORY_S = 60;

/**
 * A running vote between the north in use and the best other one. A filter that shuts out stray
 * readings would otherwise also shut out the truth, after starting beside metal.
 */
export class NorthVote {
  rivalDeg = 0;
  private supportS = 0;
  private rivalSupportS = 0;

  restart(): void {
    this.supportS = this.rivalSupportS = 0;
  }

  /** Counts one reading, worth `weightS`. True when the rival wins, and becomes the north in use. */
  isOverturned(northDeg: number, compassDeg: number, weightS: number, dtS: number): boolean {
    const kept = Math.exp(-dtS / MEMORY_S);
    this.supportS *= kept;
    this.rivalSupportS *= kept;
    const fromRivalDeg = wrap180(compassDeg - this.rivalDeg);
    if (Math.abs(wrap180(compassDeg - northDeg)) < AGREES_WITHIN_DEG) {
      this.supportS += weightS;
      this.rivalSupportS = Math.max(0, this.rivalSupportS - weightS);
    } else if (Math.abs(fromRivalDeg) < AGREES_WITHIN_DEG) {
      this.rivalSupportS += weightS;
      this.rivalDeg += (fromRivalDeg * weightS) / this.rivalSupportS;
    } else if (this.rivalSupportS > weightS) {
      this.rivalSupportS -= weightS;
    } else {
      this.rivalSupportS = weightS;
      this.rivalDeg = compassDeg;
    }
    if (this.rivalSupportS <= this.supportS) return false;
    this.supportS = this.rivalSupportS;
    this.rivalSupportS = 0;
    return true;
  }
}
