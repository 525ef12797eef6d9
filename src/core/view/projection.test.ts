import * as fc from 'fast-check';

import { SIDEWAYS, UPRIGHT, anyPose, between, poseOf, projectByMatrix } from '@test/view';

import {
  angleBetweenDeg,
  dragToTurn,
  insetPx,
  lensFilling,
  levelPose,
  toScreen,
  viewAxes,
  worldVector,
  zoomedFovDeg,
} from './projection';

const project = (bearingDeg, elevationDeg, pose, lens = UPRIGHT) =>
  toScreen(worldVector(bearingDeg, elevationDeg), viewAxes(pose), lens);

test('a landmark 15° right is 177 px from the centre of a cropped 65° camera picture', () => {
  const { xPx, yPx } = project(5, 0, levelPose(-10, 0));
  expect(Math.abs(xPx - 195 - 177)).toBeLessThan(1);
  expect(yPx).toBeCloseTo(422);
});

test('the lens follows the side of the picture that is not cropped', () => {
  expect(SIDEWAYS.focalPx).toBeCloseTo(UPRIGHT.focalPx);
  const square = lensFilling({ widthPx: 900, heightPx: 900 }, 90, { widthPx: 16, heightPx: 9 });
  expect(square.focalPx).toBeCloseTo(800);
});

test('agrees with a matrix pipeline for any heading, pitch and roll', () => {
  let onScreen = 0;
  const lenses = fc.constantFrom(UPRIGHT, SIDEWAYS);
  fc.assert(
    fc.property(
      anyPose,
      between(0, 360),
      between(-90, 90),
      lenses,
      (pose, bearingDeg, upDeg, lens) => {
        const ours = project(bearingDeg, upDeg, pose, lens);
        const theirs = projectByMatrix(bearingDeg, upDeg, pose, lens);
        if (!theirs) return expect(ours).toBeNull();
        if (!ours) return expect(insetPx(theirs, lens)).toBeLessThan(-1000);
        expect(Math.hypot(ours.xPx - theirs.xPx, ours.yPx - theirs.yPx)).toBeLessThan(0.001);
        if (insetPx(ours, lens) > 0) onScreen++;
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
  expect(onScreen).toBeGreaterThan(50);
});

test('a drag carries the scene along with the finger, at any roll', () => {
  fc.assert(
    fc.property(between(-40, 40), between(-40, 40), between(-180, 180), (dxPx, dyPx, rollDeg) => {
      const turn = dragToTurn(dxPx, dyPx, rollDeg, UPRIGHT);
      const { xPx, yPx } = project(90, 0, poseOf(90 + turn.headingDeg, turn.pitchDeg, rollDeg));
      expect(Math.hypot(xPx - 195 - dxPx, yPx - 422 - dyPx)).toBeLessThan(0.2);
    }),
    { seed: 2 },
  );
});

test.each([0.5, 1, 3])('a zoom of %d scales the picture by as much', (factor) => {
  const zoomed = lensFilling({ widthPx: 390, heightPx: 844 }, zoomedFovDeg(65, factor));
  expect(zoomed.focalPx / UPRIGHT.focalPx).toBeCloseTo(factor, 6);
});

test.each([
  [poseOf(350), poseOf(10), 20],
  [poseOf(40, -10), poseOf(40, 25), 35],
  [poseOf(40, 30, 170), poseOf(40, 30, -170), 20],
  [poseOf(0), poseOf(180), 180],
  [poseOf(0, -90, 30), poseOf(30, -90, 0), 0],
])('from %j to %j is a turn of %d°', (from, to, turnDeg) => {
  expect(angleBetweenDeg(from, to)).toBeCloseTo(turnDeg, 3);
});
