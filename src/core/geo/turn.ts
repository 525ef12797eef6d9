import { wrap180 } from './angles';

const AHEAD_WITHIN_DEG = 3;

export interface Turn {
  side: 'left' | 'right' | 'ahead';
  /** Unsigned and unrounded. */
  angleDeg: number;
}

/** The shorter way round from a heading to a bearing. Straight behind is a left turn. */
export function turnTowards(bearingDeg: number, headingDeg: number): Turn {
  const deltaDeg = wrap180(bearingDeg - headingDeg);
  const angleDeg = Math.abs(deltaDeg);
  if (angleDeg <= AHEAD_WITHIN_DEG) return { side: 'ahead', angleDeg };
  return { side: deltaDeg > 0 ? 'right' : 'left', angleDeg };
}
