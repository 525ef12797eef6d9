import { wrap180 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

import type { LabelGeometry } from './labelShapes';
import { insetPx, toScreen, viewAxes, type Lens, type ScreenPoint } from './projection';
import { pointGapPx, segmentGapPx } from './screenGaps';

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
  foot: ScreenPoint;
  centre: ScreenPoint;
  /** The middles of its two round ends. */
  start: ScreenPoint;
  end: ScreenPoint;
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
const EDGE_GAP_PX = 3;
const DOT_RADIUS_PX = 5;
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

/** The slide along one of the screen's axes that brings `halfPx` either side of `atPx` into view. */
function slideInPx(atPx: number, halfPx: number, fromPx: number, toPx: number): number {
  'worklet';
  return Math.max(0, fromPx + halfPx - atPx) - Math.max(0, atPx + halfPx - toPx);
}

/** How far along its own axis a level label slides, to stay whole at the view's edge. */
function slidePx(
  label: LabelGeometry,
  foot: ScreenPoint,
  bodyRad: number,
  input: FrameInput,
): number {
  'worklet';
  const halfAxisPx = (label.lengthPx - label.thicknessPx) / 2;
  const endPx = label.thicknessPx / 2 + EDGE_GAP_PX;
  const cos = Math.cos(bodyRad);
  const sin = Math.sin(bodyRad);
  const { lens, topPx } = input;
  const wantedPx =
    Math.abs(cos) >= Math.abs(sin)
      ? slideInPx(foot.xPx, Math.abs(cos) * halfAxisPx + endPx, 0, lens.widthPx) / cos
      : slideInPx(foot.yPx, Math.abs(sin) * halfAxisPx + endPx, topPx, lens.heightPx) / sin;
  // No further than keeps it on its stem.
  return Math.max(-halfAxisPx, Math.min(halfAxisPx, wantedPx));
}

/** Whether a label comes within `gapPx` of another's body, stem or dot. */
function isCrowded(
  label: LabelGeometry,
  gapPx: number,
  labels: readonly LabelGeometry[],
  frame: LabelFrame,
): boolean {
  'worklet';
  const { start, end, centre } = frame[label.id]!;
  const radiusPx = label.thicknessPx / 2;
  for (let i = 0; i < labels.length; i++) {
    const { id, lengthPx, stemPx } = labels[i]!;
    const other = frame[id];
    if (!other || id === label.id) continue;
    const reachPx = label.lengthPx / 2 + lengthPx + stemPx * other.stemScale + gapPx;
    if (Math.abs(other.foot.xPx - centre.xPx) > reachPx) continue;
    if (Math.abs(other.foot.yPx - centre.yPx) > reachPx) continue;
    if (segmentGapPx(start, end, other.start, other.end) < 2 * radiusPx + gapPx) return true;
    if (segmentGapPx(start, end, other.anchor, other.foot) < radiusPx + DOT_RADIUS_PX + gapPx)
      return true;
  }
  return false;
}

/** One frame's work for the labels: a projection of what is already laid out. */
export function frameLabels(input: FrameInput, pose: Pose, previous: LabelFrame): LabelFrame {
  'worklet';
  const { labels, lens, keepOut, topPx, maxLabels } = input;
  const axes = viewAxes(pose);
  const frame: LabelFrame = {};
  const slid: LabelGeometry[] = [];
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
    const cos = Math.cos(bodyRad);
    const sin = Math.sin(bodyRad);
    const halfXPx = cos * halfAxisPx;
    const halfYPx = sin * halfAxisPx;
    const alongPx = label.isLevel ? slidePx(label, foot, bodyRad, input) : halfAxisPx;
    const centre = { xPx: foot.xPx + cos * alongPx, yPx: foot.yPx + sin * alongPx };
    // Enough for a corner that lies between two probes.
    const touchPx = Math.hypot(label.thicknessPx / 2, halfAxisPx / PROBES);
    const clearPx =
      clearancePx(centre, halfXPx, halfYPx, touchPx + 2 * ENTER_PX, keepOut) - touchPx;
    // A slanted label stays while the start of its name can be read.
    const readYPx = label.isLevel
      ? centre.yPx - label.thicknessPx / 2
      : Math.max(centre.yPx, foot.yPx - 2 * label.thicknessPx);
    const roomPx = Math.min(insidePx, clearPx, readYPx - topPx);
    if (roomPx <= (previous[label.id] ? 0 : ENTER_PX)) continue;

    const stemXPx = foot.xPx - anchor.xPx;
    const stemYPx = foot.yPx - anchor.yPx;
    const flipFromDeg = previous[label.id]?.isFlipped ? 90 : 90 + FLIP_MARGIN_DEG;
    frame[label.id] = {
      anchor,
      stemRad: Math.atan2(stemXPx, -stemYPx),
      stemScale: Math.hypot(stemXPx, stemYPx) / label.stemPx,
      foot,
      centre,
      start: { xPx: centre.xPx - halfXPx, yPx: centre.yPx - halfYPx },
      end: { xPx: centre.xPx + halfXPx, yPx: centre.yPx + halfYPx },
      bodyRad,
      isFlipped: Math.abs(wrap180(label.bearingDeg - pose.facingDeg)) > flipFromDeg,
    };
    if (label.isLevel && alongPx !== 0) slid.push(label);
    shown++;
  }
  // The layout kept no room for a slide, so a label that slid gives way, the lowest rank first.
  for (let i = slid.length - 1; i >= 0; i--) {
    const label = slid[i]!;
    if (isCrowded(label, previous[label.id] ? 0 : ENTER_PX / 2, labels, frame))
      delete frame[label.id];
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
  for (const { id } of labels) {
    const drawn = frame[id];
    if (!drawn) continue;
    const distancePx = Math.min(
      pointGapPx(tap, drawn.start, drawn.end),
      Math.hypot(tap.xPx - drawn.anchor.xPx, tap.yPx - drawn.anchor.yPx),
    );
    if (distancePx < nearestPx) [nearest, nearestPx] = [id, distancePx];
  }
  return nearest;
}
