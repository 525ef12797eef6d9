import * as fc from 'fast-check';

import {
  RAD,
  SIDEWAYS,
  UPRIGHT,
  between,
  finish,
  poseOf,
  projectByMatrix,
  skylineOf,
} from '@test/view';

import { insetPx } from './projection';
import { PATH_UNITS_PER_PX, frameSkyline } from './skylineFrame';
import { skylineTraces } from './skylineTraces';

const farDeg = (deg) => 3 + Math.sin(17 * deg * RAD) + 0.3 * Math.abs(Math.sin(40 * deg * RAD));
const ridgeDeg = (deg) => 0.5 + 0.5 * Math.sin(9 * deg * RAD);
const cliffDeg = (deg) => (deg >= 150 && deg <= 210 ? 10 : -40);
const skyline = skylineOf([500, cliffDeg], [10_000, ridgeDeg], [60_000, farDeg]);
const traces = finish(skylineTraces(skyline));

/** The path's lines, as pairs of points in px. */
function linesOf(path) {
  const lines = [];
  let [at, start] = [null, null];
  for (const [, verb, x, y] of path.matchAll(/([MLmlZ])(?:(-?\d+) (-?\d+))?/g)) {
    const step = [x / PATH_UNITS_PER_PX, y / PATH_UNITS_PER_PX];
    const to =
      verb === 'Z' ? start : 'ml'.includes(verb) ? [at[0] + step[0], at[1] + step[1]] : step;
    if ('Mm'.includes(verb)) start = to;
    else lines.push([at, to]);
    at = to;
  }
  return lines;
}

function distancePx({ xPx, yPx }, lines) {
  return Math.min(
    ...lines.map(([[ax, ay], [bx, by]]) => {
      const [dx, dy] = [bx - ax, by - ay];
      const share = Math.min(
        1,
        Math.max(0, ((xPx - ax) * dx + (yPx - ay) * dy) / (dx * dx + dy * dy) || 0),
      );
      return Math.hypot(ax + share * dx - xPx, ay + share * dy - yPx);
    }),
  );
}

function isInside({ xPx, yPx }, lines) {
  let winding = 0;
  for (const [[ax, ay], [bx, by]] of lines) {
    const crosses = ay > yPx !== by > yPx && xPx < ax + ((yPx - ay) / (by - ay)) * (bx - ax);
    if (crosses) winding += Math.sign(by - ay);
  }
  return winding !== 0;
}

/** The points of a line of the scene that fall on the screen, within 60° of north. */
function pointsOn(angleAt, pose, lens) {
  return Array.from({ length: 240 }, (_, i) => (300 + i / 2) % 360)
    .map((deg) => projectByMatrix(deg, angleAt(deg), pose, lens))
    .filter((point) => point && insetPx(point, lens) > 0);
}

function forPosesAcrossNorth(check) {
  const lenses = fc.constantFrom(UPRIGHT, SIDEWAYS);
  const property = fc.property(
    between(-45, 45),
    between(-12, 15),
    between(-180, 180),
    lenses,
    (headingDeg, pitchDeg, rollDeg, lens) =>
      check(poseOf((headingDeg + 360) % 360, pitchDeg, rollDeg), lens),
  );
  fc.assert(property, { seed: 4, numRuns: 60 });
}

test('the outline and ridges lie within a point of the direct projection, across north', () => {
  forPosesAcrossNorth((pose, lens) => {
    const { outline, ridges } = frameSkyline(traces, pose, lens, false);
    for (const [path, angleAt] of [
      [outline, farDeg],
      [ridges, ridgeDeg],
    ]) {
      const lines = linesOf(path);
      const missesPx = pointsOn(angleAt, pose, lens).map((point) => distancePx(point, lines));
      expect(missesPx.length).toBeGreaterThan(10);
      expect(Math.max(...missesPx)).toBeLessThan(1);
    }
  });
});

test('a panorama fills what is below a band and nothing above it, at any roll', () => {
  forPosesAcrossNorth((pose, lens) => {
    const { fills, ridges } = frameSkyline(traces, pose, lens, true);
    expect([fills.length, ridges]).toEqual([3, '']);
    const lines = linesOf(fills[2]);
    for (const offDeg of [-25, -10, -0.5, 0.5, 10, 25]) {
      const points = pointsOn((deg) => farDeg(deg) + offDeg, pose, lens);
      expect(points.filter((point) => isInside(point, lines) !== offDeg < 0)).toEqual([]);
    }
  });
});

test('ground too near to trust is drawn as doubtful, and hides the ridges behind it', () => {
  const nearestPx = (path, pose) =>
    distancePx(projectByMatrix(180, 10, pose, UPRIGHT), linesOf(path));
  const south = poseOf(180);
  const { outline, doubtful, ridges } = frameSkyline(traces, south, UPRIGHT, false);
  expect(nearestPx(doubtful, south)).toBeLessThan(1);
  expect([linesOf(outline), linesOf(ridges)]).toEqual([[], []]);
  expect(linesOf(frameSkyline(traces, poseOf(0), UPRIGHT, false).doubtful)).toEqual([]);
});

test('a flat horizon is thinned to a few points, with nothing doubtful', () => {
  const flat = finish(skylineTraces(skylineOf([30_000, () => 0])));
  expect(flat.outline.bearingsDeg.length).toBeLessThan(130);
  expect(frameSkyline(flat, poseOf(0), UPRIGHT, false)).toMatchObject({ doubtful: '', ridges: '' });
});
