import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { travel } from '@core/geo/sphere';
import type { Observer } from '@core/models/position';
import type { Relief } from '@core/terrain/relief';

/** The visibility rule as a plain loop: what the app's sight lines must agree with, and beat. */
export function isPlainlyVisible(
  relief: Relief,
  observer: Observer,
  bearingDeg: number,
  distanceM: number,
  angleDeg: number,
): boolean {
  const stepM = Math.max(250, distanceM / 400);
  const samples = Math.min(400, Math.floor(distanceM / 250));
  for (let sample = 1; sample < samples; sample++) {
    const { lat, lon } = travel(observer, bearingDeg, sample * stepM);
    const groundM = relief.heightAtM(lat, lon);
    if (elevationAngleDeg(observer.eyeMslM, groundM, sample * stepM) > angleDeg) return false;
  }
  return true;
}
