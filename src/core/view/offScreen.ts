import { wrap180 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

import type { PlacedLabel } from './labelShapes';
import {
  dot,
  insetPx,
  offAxisDeg,
  toScreen,
  viewAxes,
  worldVector,
  type Lens,
  type WorldVector,
} from './projection';

export type Side = 'left' | 'right';

const EDGE_REACH_DEG = 45;

/** Whether a direction is more than `marginPx` inside the view. */
export function isOnScreen(
  direction: WorldVector,
  pose: Pose,
  lens: Lens,
  marginPx: number,
): boolean {
  const point = toScreen(direction, viewAxes(pose), lens);
  return point !== null && insetPx(point, lens) > marginPx;
}

/** The side of the view that a direction lies beyond, if it is within 45° of the heading. */
export function sideBeyond(
  direction: WorldVector,
  bearingDeg: number,
  pose: Pose,
  lens: Lens,
): Side | null {
  'worklet';
  if (Math.abs(wrap180(bearingDeg - pose.facingDeg)) > EDGE_REACH_DEG) return null;
  const point = toScreen(direction, viewAxes(pose), lens);
  if (!point || point.yPx < 0 || point.yPx > lens.heightPx) return null;
  return point.xPx <= 0 ? 'left' : point.xPx >= lens.widthPx ? 'right' : null;
}

/** The best landmarks in sight that wait just outside one side of the view. */
export function waitingBeyond(
  side: Side,
  labels: readonly PlacedLabel[],
  pose: Pose,
  lens: Lens,
  most: number,
): PlacedLabel[] {
  return labels
    .filter(({ sighting }) => sighting.visible)
    .filter(({ geometry }) => sideBeyond(geometry.anchor, geometry.bearingDeg, pose, lens) === side)
    .slice(0, most);
}

/** The labels that can come on screen before the view has moved `marginDeg` from this pose. */
export function labelsAround(
  labels: readonly PlacedLabel[],
  pose: Pose,
  lens: Lens,
  marginDeg: number,
): PlacedLabel[] {
  const halfDiagonalDeg = offAxisDeg(lens, Math.hypot(lens.widthPx, lens.heightPx) / 2);
  const leastDot = worldVector(halfDiagonalDeg + marginDeg, 0).y;
  const { forward } = viewAxes(pose);
  return labels.filter(({ geometry }) => dot(geometry.anchor, forward) >= leastDot);
}

/** Clockwise from the screen's right: the way to move the view to reach a landmark. */
export function guideAngleRad(bearingDeg: number, elevationDeg: number, pose: Pose): number {
  'worklet';
  // In heading and pitch, not along the great circle, which leads overhead to what is behind.
  const turnDeg = wrap180(bearingDeg - pose.headingDeg);
  return Math.atan2(pose.pitchDeg - elevationDeg, turnDeg) - (pose.rollDeg * Math.PI) / 180;
}
