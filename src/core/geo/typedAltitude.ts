import { MAX_ALTITUDE_M } from '../models/position';
import { plainSpelling, type Reading } from './typedText';
import { M_PER_FOOT } from './units';

export type AltitudeUnit = 'm' | 'ft';
export type AltitudeFault = 'unreadable' | 'ambiguous' | 'negative' | 'tooHigh';

export const M_PER_ALTITUDE_UNIT = { m: 1, ft: M_PER_FOOT } as const;

const ALTITUDE = /^([+-]?) ?([\d., ]*\d\.?) ?(?:(M|METERS?|METRES?)|(FT\.?|FEET|FOOT|')|(KM))?$/;
const GROUPED = /^[1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d*)?$/;
/** Thirty-five thousand in much of Europe, and thirty-five elsewhere. */
const POINT_OR_GROUP = /^[1-9]\d?\.\d{3}$/;

/** Metres from `35,000`, `1 609.5` or `2,5`. A unit in the text wins over `unit`; blank is 0. */
export function readAltitude(text: string, unit: AltitudeUnit): Reading<number, AltitudeFault> {
  const match = ALTITUDE.exec(plainSpelling(text) || '0');
  if (!match) return { fault: 'unreadable' };
  const [, sign, digits = '', metres, feet, kilometres] = match;

  const amount = Number(
    GROUPED.test(digits) ? digits.replace(/[, ]/g, '') : digits.replace(',', '.'),
  );
  if (Number.isNaN(amount)) return { fault: 'unreadable' };
  if (sign === '-' && amount > 0) return { fault: 'negative' };
  if (POINT_OR_GROUP.test(digits) && !kilometres) return { fault: 'ambiguous' };

  const mPerUnit = kilometres ? 1000 : M_PER_ALTITUDE_UNIT[metres ? 'm' : feet ? 'ft' : unit];
  // The limit is shown in whole feet, and what is shown must be accepted.
  if (amount > Math.round(MAX_ALTITUDE_M / mPerUnit)) return { fault: 'tooHigh' };
  return { value: Math.min(amount * mPerUnit, MAX_ALTITUDE_M) };
}
