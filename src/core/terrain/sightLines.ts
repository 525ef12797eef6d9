import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { travel } from '@core/geo/sphere';
import type { Landmark } from '@core/models/landmark';
import type { Observer } from '@core/models/position';
import type { Job } from '@core/work/job';

import type { Relief } from './relief';

export interface SightLines {
  isVisible(bearingDeg: number, distanceM: number, elevationAngleDeg: number): boolean;
}

const STEP_M = 250;
const MAX_SAMPLES = 400;

/** A target is never below the ground, and a structure is aimed at its top. */
export function aimHeightM(
  relief: Relief,
  { lat, lon, elevationM, heightM }: Pick<Landmark, 'lat' | 'lon' | 'elevationM' | 'heightM'>,
): number {
  const groundM = relief.heightAtM(lat, lon);
  return (elevationM !== null && elevationM > groundM ? elevationM : groundM) + (heightM ?? 0);
}

export function* sightLinesFrom(
  relief: Relief,
  observer: Observer,
  _radiusM: number,
): Job<SightLines> {
  return {
    isVisible(bearingDeg, distanceM, angleDeg) {
      const stepM = Math.max(STEP_M, distanceM / MAX_SAMPLES);
      for (let alongM = stepM; alongM < distanceM - stepM / 2; alongM += stepM) {
        const { lat, lon } = travel(observer, bearingDeg, alongM);
        const groundM = relief.heightAtM(lat, lon);
        if (elevationAngleDeg(observer.eyeMslM, groundM, alongM) > angleDeg) return false;
      }
      return true;
    },
  };
}
