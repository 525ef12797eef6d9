import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap180, wrap360 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

import { viewAxes, type Lens, type ViewAxes } from './projection';
import type { SkylineTraces, Trace } from './skylineTraces';

/** Paths are in whole quarter points: Hermes prints integers far faster than fractions. */
export const PATH_UNITS_PER_PX = 4;

/** SVG path data. */
export interface SkylineFrame {
  outline: string;
  doubtful: string;
  /** Empty in a panorama, where the fills show them. */
  ridges: string;
  /** Nearest first; only in a panorama. */
  fills: string[];
}

interface ViewWindow {
  axes: ViewAxes;
  lens: Lens;
  fromDeg: number;
  spanDeg: number;
}

/** Points beside or behind the lens are pushed far off screen, on their own side. */
const LEAST_DEPTH = 0.15;

/** The bearings that can be on screen. Their extremes lie at the corners. */
function viewWindow(pose: Pose, lens: Lens): ViewWindow {
  'worklet';
  const axes = viewAxes(pose);
  let [leftDeg, rightDeg] = [0, 0];
  for (let corner = 0; corner < 4; corner++) {
    const across = ((corner & 1 ? 0.5 : -0.5) * lens.widthPx) / lens.focalPx;
    const upward = ((corner & 2 ? 0.5 : -0.5) * lens.heightPx) / lens.focalPx;
    const east = axes.forward.x + across * axes.right.x + upward * axes.up.x;
    const north = axes.forward.y + across * axes.right.y + upward * axes.up.y;
    const offDeg = clamp(wrap180(Math.atan2(east, north) * DEG_PER_RAD - pose.headingDeg), -88, 88);
    leftDeg = Math.min(leftDeg, offDeg);
    rightDeg = Math.max(rightDeg, offDeg);
  }
  return { axes, lens, fromDeg: wrap360(pose.headingDeg + leftDeg), spanDeg: rightDeg - leftDeg };
}

function lastAtOrBefore(bearingsDeg: Float32Array, bearingDeg: number): number {
  'worklet';
  let [low, high] = [-1, bearingsDeg.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (bearingsDeg[middle]! <= bearingDeg) low = middle;
    else high = middle;
  }
  return low;
}

function pathOf({ bearingsDeg, directions, joined }: Trace, view: ViewWindow): string {
  'worklet';
  const count = bearingsDeg.length;
  if (count === 0) return '';
  const toDeg = view.fromDeg + view.spanDeg;
  const first = lastAtOrBefore(bearingsDeg, view.fromDeg);
  const last = lastAtOrBefore(bearingsDeg, toDeg % 360) + (toDeg >= 360 ? count : 0) + 1;
  const { x: rx, y: ry, z: rz } = view.axes.right;
  const { x: ux, y: uy, z: uz } = view.axes.up;
  const { x: fx, y: fy, z: fz } = view.axes.forward;
  const focal = view.lens.focalPx * PATH_UNITS_PER_PX;
  const middleX = (view.lens.widthPx * PATH_UNITS_PER_PX) / 2 + 0.5;
  const middleY = (view.lens.heightPx * PATH_UNITS_PER_PX) / 2 + 0.5;
  let path = '';
  for (let n = first; n <= last; n++) {
    const i = (n + count) % count;
    const x = directions[3 * i]!;
    const y = directions[3 * i + 1]!;
    const z = directions[3 * i + 2]!;
    const depth = x * fx + y * fy + z * fz;
    const scale = focal / (depth > LEAST_DEPTH ? depth : LEAST_DEPTH);
    path +=
      (n > first && joined[i] ? 'L' : 'M') +
      ((middleX + (x * rx + y * ry + z * rz) * scale) | 0) +
      ' ' +
      ((middleY - (x * ux + y * uy + z * uz) * scale) | 0);
  }
  return path;
}

/** Closes a line that crosses the screen: out to each side, and round everything below. */
function filled(path: string, rollDeg: number, lens: Lens): string {
  'worklet';
  const far = (2 * lens.focalPx * PATH_UNITS_PER_PX) / LEAST_DEPTH;
  const cos = Math.round(far * Math.cos(rollDeg * RAD_PER_DEG));
  const sin = Math.round(far * Math.sin(rollDeg * RAD_PER_DEG));
  const start = path.slice(0, path.indexOf('L'));
  const lead = `${start}m${sin - cos} ${cos + sin}l${-sin} ${-cos}L`;
  return `${lead}${path.slice(1)}l${cos} ${-sin}l${sin} ${cos}Z`;
}

/** One frame's work for the skyline. */
export function frameSkyline(
  traces: SkylineTraces,
  pose: Pose,
  lens: Lens,
  isPanorama: boolean,
): SkylineFrame {
  'worklet';
  const view = viewWindow(pose, lens);
  return {
    outline: pathOf(traces.outline, view),
    doubtful: pathOf(traces.doubtful, view),
    ridges: isPanorama ? '' : traces.ridges.map((ridge) => pathOf(ridge, view)).join(''),
    fills: isPanorama
      ? traces.fills.map((fill) => filled(pathOf(fill, view), pose.rollDeg, lens))
      : [],
  };
}
