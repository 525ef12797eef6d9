import type { ExpectedField } from '@core/attitude/fieldCheck';
import type { Reading } from '@core/attitude/reading';
import { Viewfinder } from '@core/attitude/viewfinder';
import { DEG_PER_RAD, clamp } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

/** The World Magnetic Model's dipole, at its equator. */
const EQUATOR_MICRO_T = 29.7;

/** The dip where a northern dipole field has this strength: B = B₀√(1 + 3 sin²λ), tan I = 2 tan λ. */
export function dipoleDipDeg(strengthMicroT: number): number {
  const sinLat = Math.sqrt(clamp(((strengthMicroT / EQUATOR_MICRO_T) ** 2 - 1) / 3, 0, 1));
  return Math.atan2(2 * sinLat, Math.sqrt(1 - sinLat * sinLat)) * DEG_PER_RAD;
}

/** The pose that the app would show after each reading, from magnetic north. */
export function playTrace(
  readings: Reading[],
  field: ExpectedField | null,
): (Pose & { needsCalibration: boolean })[] {
  const viewfinder = new Viewfinder();
  if (field) viewfinder.tracker.expectField(field);
  return readings.map((reading) => {
    viewfinder.push(reading);
    return { ...viewfinder.pose()!, needsCalibration: viewfinder.needsCalibration };
  });
}
