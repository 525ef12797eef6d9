import { wrap360 } from '@core/geo/angles';
import { turnTowards } from '@core/geo/turn';
import { M_PER_FOOT, M_PER_MILE } from '@core/geo/units';
import type { LatLon } from '@core/models/position';
import type { Units } from '@core/models/settings';
import type { Sighting } from '@core/models/sighting';

import { t } from './i18n';

/** Grouped digits and a true minus sign. `Intl` costs milliseconds a call on Hermes. */
export function numberText(value: number, decimals = 0): string {
  const [whole = '', fraction] = Math.abs(value).toFixed(decimals).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
}

/** An elevation, altitude or height, in metres or feet. */
export function heightText(heightM: number, units: Units): string {
  return units === 'metric'
    ? t('measures.m', { value: numberText(heightM) })
    : t('measures.ft', { value: numberText(heightM / M_PER_FOOT) });
}

/** `brief` suits labels and speech; `exact` stays within 0.5% down to 100 m. */
export function distanceText(
  distanceM: number,
  units: Units,
  detail: 'brief' | 'exact' = 'brief',
): string {
  const value = distanceM / (units === 'metric' ? 1000 : M_PER_MILE);
  const shortBelow = units === 'imperial' && detail === 'brief' ? 0.1 : 0.9995;
  if (value < shortBelow) return heightText(distanceM, units);
  const decimals = detail === 'brief' ? (value < 9.95 ? 1 : 0) : value < 9.995 ? 2 : 1;
  return t(units === 'metric' ? 'measures.km' : 'measures.mi', {
    value: numberText(value, decimals),
  });
}

/** Whole degrees from 0 to 359: 359.6° reads 0°. */
export function wholeBearingDeg(bearingDeg: number): number {
  return Math.round(wrap360(bearingDeg)) % 360;
}

export function degreesText(angleDeg: number): string {
  return t('measures.degrees', { value: Math.round(angleDeg) });
}

/** Clockwise from north. */
export function compassPoints(): string[] {
  return t('measures.points').split(' ');
}

export function compassPointText(bearingDeg: number): string {
  return compassPoints()[Math.round(wrap360(bearingDeg) / 22.5) % 16] ?? '';
}

/** "209° SSW" */
export function bearingText(bearingDeg: number): string {
  return t('measures.bearing', {
    value: wholeBearingDeg(bearingDeg),
    point: compassPointText(bearingDeg),
  });
}

/** "Turn right 34°" or "Ahead" */
export function turnText(bearingDeg: number, headingDeg: number): string {
  const { side, angleDeg } = turnTowards(bearingDeg, headingDeg);
  return t(`measures.turn.${side}`, { value: Math.round(angleDeg) });
}

/** "39.7392, −104.9903" */
export function latLonText({ lat, lon }: LatLon): string {
  return `${numberText(lat, 4)}, ${numberText(lon, 4)}`;
}

interface Spoken extends Pick<Sighting, 'distanceM' | 'bearingDeg'> {
  landmark: Pick<Sighting['landmark'], 'name' | 'kind'>;
}

/** "Mount X, peak, 42 km, bearing 275 degrees, turn left 20"; no turn without a heading. */
export function spokenSighting(
  { landmark, distanceM, bearingDeg }: Spoken,
  units: Units,
  headingDeg: number | null,
): string {
  const place = t('measures.spoken.sighting', {
    name: landmark.name,
    kind: t(`kinds.${landmark.kind}.spoken`),
    distance: distanceText(distanceM, units),
    bearing: wholeBearingDeg(bearingDeg),
  });
  if (headingDeg === null) return place;
  const { side, angleDeg } = turnTowards(bearingDeg, headingDeg);
  return `${place}, ${t(`measures.spoken.${side}`, { value: Math.round(angleDeg) })}`;
}
