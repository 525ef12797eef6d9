import type { ScreenPoint } from './projection';

/** From a point to the nearest point of a line segment. */
export function pointGapPx(point: ScreenPoint, from: ScreenPoint, to: ScreenPoint): number {
  'worklet';
  const runXPx = to.xPx - from.xPx;
  const runYPx = to.yPx - from.yPx;
  const offXPx = point.xPx - from.xPx;
  const offYPx = point.yPx - from.yPx;
  const along = (offXPx * runXPx + offYPx * runYPx) / (runXPx * runXPx + runYPx * runYPx || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(offXPx - share * runXPx, offYPx - share * runYPx);
}

function sideOf(point: ScreenPoint, from: ScreenPoint, to: ScreenPoint): number {
  'worklet';
  return (
    (to.xPx - from.xPx) * (point.yPx - from.yPx) - (to.yPx - from.yPx) * (point.xPx - from.xPx)
  );
}

/** Between the segments from `a` to `b` and from `c` to `d`. */
export function segmentGapPx(
  a: ScreenPoint,
  b: ScreenPoint,
  c: ScreenPoint,
  d: ScreenPoint,
): number {
  'worklet';
  if (sideOf(a, c, d) * sideOf(b, c, d) < 0 && sideOf(c, a, b) * sideOf(d, a, b) < 0) return 0;
  return Math.min(
    pointGapPx(a, c, d),
    pointGapPx(b, c, d),
    pointGapPx(c, a, b),
    pointGapPx(d, a, b),
  );
}
