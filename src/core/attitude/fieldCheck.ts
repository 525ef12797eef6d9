import type { ReadonlyVec3 } from 'gl-matrix';

import { DEG_PER_RAD, RAD_PER_DEG, clamp } from '@core/geo/angles';
import type { MagneticField } from '@core/geo/magneticField';

export type ExpectedField = Pick<MagneticField, 'strengthMicroT' | 'dipDeg'>;

/** How far a clean reading strays: a share of the strength, and degrees of dip. */
const STRENGTH_SPREAD = 0.12;
const DIP_SPREAD_DEG = 7;
/** A reading within this many spreads of the model shows that the phone is under its field. */
const MATCHES_WITHIN = 2;
/** A magnetometer's gain, and the building around it, can be this far from the model. */
const MAX_GAIN = 1.25;
/** The first guess counts as this many seconds of clean readings, and all of them as the second. */
const FIRST_GUESS_S = 1;
const MEMORY_S = 60;
/** The Earth's field lies within these limits everywhere. */
const WEAKEST_MICRO_T = 22;
const STRONGEST_MICRO_T = 67;

/** Judges readings against the Earth's field, and learns the strength that this phone reads. */
export class FieldCheck {
  /** The last reading's squared distance from a clean one, in spreads. */
  anomaly = 0;
  /** How far the last reading's stray field would swing the compass if it lay across north. */
  swingDeg = 0;
  private model: ExpectedField | null = null;
  private unconfirmed: ExpectedField | null = null;
  private clean: ExpectedField | null = null;
  private learnedS = FIRST_GUESS_S;

  /**
   * The model's field at the viewpoint. If the phone may be somewhere else, the model counts only
   * once a reading has matched it; until then strength and dip both come from the readings.
   */
  expect(model: ExpectedField, isPhoneThere: boolean): void {
    const isKnown = isPhoneThere || (this.model !== null && anomalyOf(model, this.model) < 1);
    this.unconfirmed = isKnown ? null : model;
    if (isKnown !== (this.model !== null)) this.clean = null;
    this.model = isKnown ? model : null;
  }

  /** `field` is in a level frame with z up. */
  judge(field: ReadonlyVec3, dtS: number): void {
    const levelMicroT = Math.hypot(field[0], field[1]);
    const strengthMicroT = Math.hypot(levelMicroT, field[2]);
    const dipDeg = Math.atan2(-field[2], levelMicroT) * DEG_PER_RAD;
    const read = { strengthMicroT, dipDeg };
    if (this.unconfirmed && anomalyOf(read, this.unconfirmed) < MATCHES_WITHIN ** 2) {
      this.expect(this.unconfirmed, true);
    }
    if (!this.clean) {
      this.clean = { ...(this.model ?? read) };
      this.learnedS = FIRST_GUESS_S;
    }
    const { clean, model } = this;
    clean.dipDeg = model?.dipDeg ?? clean.dipDeg;
    clean.strengthMicroT = clamp(
      clean.strengthMicroT,
      model ? model.strengthMicroT / MAX_GAIN : WEAKEST_MICRO_T,
      model ? model.strengthMicroT * MAX_GAIN : STRONGEST_MICRO_T,
    );
    this.anomaly = anomalyOf(read, clean);

    const cleanLevelMicroT = clean.strengthMicroT * Math.cos(clean.dipDeg * RAD_PER_DEG);
    const cleanDownMicroT = clean.strengthMicroT * Math.sin(clean.dipDeg * RAD_PER_DEG);
    // Two of the stray field's three parts can be seen; the third is taken to be of their size.
    const strayMicroT =
      Math.hypot(levelMicroT - cleanLevelMicroT, field[2] + cleanDownMicroT) * Math.SQRT1_2;
    this.swingDeg = Math.atan2(strayMicroT, cleanLevelMicroT) * DEG_PER_RAD;

    const weightS = dtS / (1 + this.anomaly);
    this.learnedS = Math.min(MEMORY_S, this.learnedS + weightS);
    clean.strengthMicroT += ((strengthMicroT - clean.strengthMicroT) * weightS) / this.learnedS;
    clean.dipDeg += ((dipDeg - clean.dipDeg) * weightS) / this.learnedS;
  }
}

function anomalyOf(read: ExpectedField, clean: ExpectedField): number {
  return (
    (Math.log(read.strengthMicroT / clean.strengthMicroT) / STRENGTH_SPREAD) ** 2 +
    ((read.dipDeg - clean.dipDeg) / DIP_SPREAD_DEG) ** 2
  );
}
