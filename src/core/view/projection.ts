import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap360 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

export interface SizePx {
  widthPx: number;
  heightPx: number;
}

/** A pinhole whose axis passes through the middle of the view. */
export interface Lens extends SizePx {
  focalPx: number;
}

/** A direction in the world: x east, y true north, z up. */
export interface WorldVector {
  x: number;
  y: number;
  z: number;
}

/** The screen's axes, in the world. */
export interface ViewAxes {
  right: WorldVector;
  up: WorldVector;
  forward: WorldVector;
}

/** From the view's top left corner, y down. */
export interface ScreenPoint {
  xPx: number;
  yPx: number;
}

/**
 * The lens of a camera picture that fills the view and is cropped about its centre. `picture` gives
 * only a shape, the way up that the screen shows it; the default is 4:3, long side with the view's.
 */
export function lensFilling(view: SizePx, longSideFovDeg: number, picture?: SizePx): Lens {
  const isUpright = view.heightPx > view.widthPx;
  const { widthPx, heightPx } = picture ?? {
    widthPx: isUpright ? 3 : 4,
    heightPx: isUpright ? 4 : 3,
  };
  const scale = Math.max(view.widthPx / widthPx, view.heightPx / heightPx);
  const halfLongSidePx = (scale * Math.max(widthPx, heightPx)) / 2;
  return { ...view, focalPx: halfLongSidePx / Math.tan((longSideFovDeg / 2) * RAD_PER_DEG) };
}

/** The field of view after the picture is magnified by `factor`. */
export function zoomedFovDeg(fovDeg: number, factor: number): number {
  return 2 * Math.atan(Math.tan((fovDeg / 2) * RAD_PER_DEG) / factor) * DEG_PER_RAD;
}

/** The angle from the lens axis to a point that far from the middle of the view. */
export function offAxisDeg(lens: Lens, offsetPx: number): number {
  'worklet';
  return Math.atan2(offsetPx, lens.focalPx) * DEG_PER_RAD;
}

export function levelPose(headingDeg: number, pitchDeg: number): Pose {
  const wrappedDeg = wrap360(headingDeg);
  return { headingDeg: wrappedDeg, pitchDeg, rollDeg: 0, facingDeg: wrappedDeg };
}

export function worldVector(bearingDeg: number, elevationDeg: number): WorldVector {
  'worklet';
  const level = Math.cos(elevationDeg * RAD_PER_DEG);
  return {
    x: Math.sin(bearingDeg * RAD_PER_DEG) * level,
    y: Math.cos(bearingDeg * RAD_PER_DEG) * level,
    z: Math.sin(elevationDeg * RAD_PER_DEG),
  };
}

export function dot(a: WorldVector, b: WorldVector): number {
  'worklet';
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Turns `from` towards `towards`, which is at right angles to it. */
export function swing(from: WorldVector, towards: WorldVector, angleRad: number): WorldVector {
  'worklet';
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return {
    x: from.x * cos + towards.x * sin,
    y: from.y * cos + towards.y * sin,
    z: from.z * cos + towards.z * sin,
  };
}

export function viewAxes({ headingDeg, pitchDeg, rollDeg }: Pose): ViewAxes {
  'worklet';
  const levelRight = worldVector(headingDeg + 90, 0);
  const levelUp = worldVector(headingDeg, pitchDeg + 90);
  return {
    right: swing(levelRight, levelUp, -rollDeg * RAD_PER_DEG),
    up: swing(levelUp, levelRight, rollDeg * RAD_PER_DEG),
    forward: worldVector(headingDeg, pitchDeg),
  };
}

/** How far the screen has to turn to get from one pose to another, roll included. */
export function angleBetweenDeg(from: Pose, to: Pose): number {
  const [a, b] = [viewAxes(from), viewAxes(to)];
  const trace = dot(a.right, b.right) + dot(a.up, b.up) + dot(a.forward, b.forward);
  return Math.acos(clamp((trace - 1) / 2, -1, 1)) * DEG_PER_RAD;
}

/** Where a direction falls on the screen's plane, or null when it is beside or behind the lens. */
export function toScreen(direction: WorldVector, axes: ViewAxes, lens: Lens): ScreenPoint | null {
  'worklet';
  const depth = dot(direction, axes.forward);
  if (depth < 0.05) return null;
  const scalePx = lens.focalPx / depth;
  return {
    xPx: lens.widthPx / 2 + dot(direction, axes.right) * scalePx,
    yPx: lens.heightPx / 2 - dot(direction, axes.up) * scalePx,
  };
}

/** How far inside the view a point lies; negative outside it. */
export function insetPx({ xPx, yPx }: ScreenPoint, view: SizePx): number {
  'worklet';
  return Math.min(xPx, view.widthPx - xPx, yPx, view.heightPx - yPx);
}

/** The change of pose that carries the scene along with a dragging finger. */
export function dragToTurn(
  dxPx: number,
  dyPx: number,
  rollDeg: number,
  lens: Lens,
): { headingDeg: number; pitchDeg: number } {
  const cos = Math.cos(rollDeg * RAD_PER_DEG);
  const sin = Math.sin(rollDeg * RAD_PER_DEG);
  return {
    headingDeg: -offAxisDeg(lens, dxPx * cos - dyPx * sin),
    pitchDeg: offAxisDeg(lens, dxPx * sin + dyPx * cos),
  };
}
