import { DEG_PER_RAD, RAD_PER_DEG } from './angles';
import { EARTH_RADIUS_M } from './sphere';

const REFRACTION = 0.13;

/** How far the Earth's curve, less refraction, sinks a target for each metre of distance. */
export const CURVE_RAD_PER_M = (1 - REFRACTION) / (2 * EARTH_RADIUS_M);

/** atan((hT − hO) / d) − d·(1 − k) / 2R. From 1,000 m, 2,500 m at 20 km stands 4.2° up. */
export function elevationAngleDeg(eyeMslM: number, targetMslM: number, distanceM: number): number {
  return (Math.atan2(targetMslM - eyeMslM, distanceM) - distanceM * CURVE_RAD_PER_M) * DEG_PER_RAD;
}

/** `elevationAngleDeg`, undone. */
export function seenHeightMslM(eyeMslM: number, angleDeg: number, distanceM: number): number {
  return eyeMslM + Math.tan(angleDeg * RAD_PER_DEG + distanceM * CURVE_RAD_PER_M) * distanceM;
}
