import { wrap180 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

import type { LabelGeometry } from './labelShapes';
import { insetPx, toScreen, viewAxes, type Lens, type ScreenPoint } from './projection';

export interface RectPx {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where one label is drawn in one frame. Angles are clockwise on the screen. */
export interface LabelOnScreen {
  anchor: ScreenPoint;
  /** From straight up. */
  stemRad: number;
  stemScale: number;
  centre: ScreenPoint;
  /** From rightward. */
  bodyRad: number;
  isFlipped: boolean;
}

/** By landmark id; labels that are not drawn are absent. */
export type LabelFrame = Record<string, LabelOnScreen | undefined>;

export interface FrameInput {
  /** Best first. */
  labels: readonly LabelGeometry[];
  lens: Lens;
  /** The controls, which a label leaves before it touches. */
  keepOut: readonly RectPx[];
  /** Labels slide out of sight above this line. */
  topPx: number;
  maxLabels: number;
}

/** A label needs this much room to appear, and none to stay, so that a shake cannot blink it. */
const ENTER_PX = 8;
const PROBES = 8;
/** Past the nadir text would be upside down. The margin stops a shake from flipping it back. */
const FLIP_MARGIN_DEG = 12;

/** The distance from a label's axis to the nearest control, where that is under `reachPx`. */
function clearancePx(
  centre: ScreenPoint,
  halfXPx: number,
  halfYPx: number,
  reachPx: number,
  keepOut: readonly RectPx[],
): number {
  'worklet';
  let nearestPx = reachPx;
  for (let r = 0; r < keepOut.length; r++) {
    const { x, y, width, height } = keepOut[r]!;
    const dxPx = centre.xPx - x - width / 2;
    const dyPx = centre.yPx - y - height / 2;
    if (Math.abs(dyPx) - height / 2 - Math.abs(halfYPx) > reachPx) continue;
    if (Math.abs(dxPx) - width / 2 - Math.abs(halfXPx) > reachPx) continue;
    for (let share = -1; share <= 1; share += 2 / PROBES) {
      const outXPx = Math.max(0, Math.abs(dxPx + share * halfXPx) - width / 2);
      const outYPx = Math.max(0, Math.abs(dyPx + share * halfYPx) - height / 2);
      nearestPx = Math.min(nearestPx, Math.sqrt(outXPx * outXPx + outYPx * outYPx));
    }
  }
  return nearestPx;
}

/** One frame's work for the labels: a projection of what is already laid out. */
export function frameLabels(input: FrameInput, pose: Pose, previous: LabelFrame): LabelFrame {
  'worklet';
  const { labels, lens, keepOut, topPx, maxLabels } = input;
  const axes = viewAxes(pose);
  const frame: LabelFrame = {};
  let shown = 0;
  for (let i = 0; i < labels.length && shown < maxLabels; i++) {
    const label = labels[i]!;
    const anchor = toScreen(label.anchor, axes, lens);
    if (!anchor) continue;
    const insidePx = insetPx(anchor, lens);
    if (insidePx <= 0) continue;
    const foot = toScreen(label.foot, axes, lens);
    const ahead = toScreen(label.ahead, axes, lens);
    if (!foot || !ahead) continue;

    const bodyRad = Math.atan2(ahead.yPx - foot.yPx, ahead.xPx - foot.xPx);
    const halfAxisPx = (label.lengthPx - label.thicknessPx) / 2;
    const halfXPx = Math.cos(bodyRad) * halfAxisPx;
    const halfYPx = Math.sin(bodyRad) * halfAxisPx;
    const centre = label.isLevel ? foot : { xPx: foot.xPx + halfXPx, yPx: foot.yPx + halfYPx };
    // Enough for a corner that lies between two probes.
    const touchPx = Math.hypot(label.thicknessPx / 2, halfAxisPx / PROBES);
    const clearPx =
      clearancePx(centre, halfXPx, halfYPx, touchPx + 2 * ENTER_PX, keepOut) - touchPx;
    const roomPx = Math.min(insidePx, clearPx, foot.yPx - topPx);
    if (roomPx <= (previous[label.id] ? 0 : ENTER_PX)) continue;

    const stemXPx = foot.xPx - anchor.xPx;
    const stemYPx = foot.yPx - anchor.yPx;
    const flipFromDeg = previous[label.id]?.isFlipped ? 90 : 90 + FLIP_MARGIN_DEG;
    frame[label.id] = {
      anchor,
      stemRad: Math.atan2(stemXPx, -stemYPx),
      stemScale: Math.hypot(stemXPx, stemYPx) / label.stemPx,
      centre,
      bodyRad,
      isFlipped: Math.abs(wrap180(label.bearingDeg - pose.facingDeg)) > flipFromDeg,
    };
    shown++;
  }
  return frame;
}

/** The label whose body or anchor is nearest to a tap, within `reachPx`. */
export function labelNear(
  tap: ScreenPoint,
  reachPx: number,
  labels: readonly LabelGeometry[],
  frame: LabelFrame,
): string | null {
  let nearest: string | null = null;
  let nearestPx = reachPx;
  for (const { id, lengthPx, thicknessPx } of labels) {
    const drawn = frame[id];
    if (!drawn) continue;
    const [dxPx, dyPx] = [tap.xPx - drawn.centre.xPx, tap.yPx - drawn.centre.yPx];
    const [cos, sin] = [Math.cos(drawn.bodyRad), Math.sin(drawn.bodyRad)];
    const pastEndPx = Math.max(0, Math.abs(dxPx * cos + dyPx * sin) - (lengthPx - thicknessPx) / 2);
    const distancePx = Math.min(
      Math.hypot(pastEndPx, dyPx * cos - dxPx * sin),
      Math.hypot(tap.xPx - drawn.anchor.xPx, tap.yPx - drawn.anchor.yPx),
    );
    if (distancePx < nearestPx) [nearest, nearestPx] = [id, distancePx];
  }
  return nearest;
}
