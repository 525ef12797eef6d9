import { RAD_PER_DEG } from '@core/geo/angles';
import type { Landmark } from '@core/models/landmark';
import type { Observer } from '@core/models/position';

import { rayCasterFrom } from './rays';
import type { Relief } from './relief';

export interface SightLines {
  isVisible(bearingDeg: number, distanceM: number, elevationAngleDeg: number): boolean;
}

const STEP_M = 250;
const MAX_SAMPLES = 400;
const SECTORS = 360;

/** A target is never below the ground, and a structure is aimed at its top. */
export function aimHeightM(
  relief: Relief,
  { lat, lon, elevationM, heightM }: Pick<Landmark, 'lat' | 'lon' | 'elevationM' | 'heightM'>,
): number {
  const groundM = relief.heightAtM(lat, lon);
  return (elevationM !== null && elevationM > groundM ? elevationM : groundM) + (heightM ?? 0);
}

/**
 * A target is hidden when a sample of terrain rises above its elevation angle. Samples lie every
 * 250 m, or beyond 100 km at 400 even steps. The last step is the target's own slope, and is left out.
 */
export function sightLinesFrom(relief: Relief, observer: Observer): SightLines {
  const { aim, angleAtRad, firstAbove } = rayCasterFrom(relief, observer);
  // The ridge that hid one target mostly hides its neighbours, so it is tried first.
  const blockerM = new Float32Array(SECTORS + 1);

  function isVisible(bearingDeg: number, distanceM: number, angleDeg: number): boolean {
    const isFar = distanceM > STEP_M * MAX_SAMPLES;
    const stepM = isFar ? distanceM / MAX_SAMPLES : STEP_M;
    const last = (isFar ? MAX_SAMPLES : (distanceM / STEP_M) | 0) - 1;
    const angleRad = angleDeg * RAD_PER_DEG;
    const sector = (bearingDeg * (SECTORS / 360)) | 0;
    aim(bearingDeg);

    const suspect = (blockerM[sector]! / stepM + 0.5) | 0;
    const isInTheWay = suspect > 0 && suspect <= last;
    if (isInTheWay && angleAtRad(suspect * stepM) > angleRad) return false;
    const blocker = firstAbove(angleRad, stepM, 1, last);
    if (blocker > suspect || (blocker > 0 && isInTheWay)) blockerM[sector] = blocker * stepM;
    return blocker === 0;
  }

  return { isVisible };
}
