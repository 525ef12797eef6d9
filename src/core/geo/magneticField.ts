import { calculateMagneticField } from 'magvar';

import type { LatLon } from '@core/models/position';

export interface MagneticField {
  /** East positive: true heading = magnetic heading + declination. */
  declinationDeg: number;
  /** Down positive. */
  dipDeg: number;
  strengthMicroT: number;
}

function decimalYear(date: Date): number {
  const year = date.getUTCFullYear();
  const startMs = Date.UTC(year, 0);
  return year + (date.getTime() - startMs) / (Date.UTC(year + 1, 0) - startMs);
}

/** The World Magnetic Model 2025, computed on the device. */
export function modelFieldAt(place: LatLon, altitudeM: number, date: Date): MagneticField {
  const field = calculateMagneticField(decimalYear(date), place.lat, place.lon, altitudeM / 1000);
  return {
    declinationDeg: field.declination,
    dipDeg: field.inclination,
    strengthMicroT: field.f / 1000,
  };
}
