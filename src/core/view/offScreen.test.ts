import * as fc from 'fast-check';

import {
  RAD,
  UPRIGHT,
  anyPose,
  between,
  idsOf,
  layoutOf,
  poseOf,
  projectByMatrix,
  scatterSightings,
  sightingAt,
} from '@test/view';

import { guideAngleRad, isOnScreen, labelsAround, sideBeyond, waitingBeyond } from './offScreen';
import { worldVector } from './projection';

test('a direction is on screen only inside the margin, and never from behind', () => {
  expect(isOnScreen(worldVector(15, 0), poseOf(0), UPRIGHT, 10)).toBe(true);
  expect(isOnScreen(worldVector(15, 0), poseOf(0), UPRIGHT, 20)).toBe(false);
  expect(isOnScreen(worldVector(180, 0), poseOf(0), UPRIGHT, 0)).toBe(false);
});

test.each([
  [0, 0, null],
  [20, 0, 'right'],
  [330, 0, 'left'],
  [50, 0, null],
  [180, 0, null],
  [20, 50, null],
  [20, -50, null],
])('facing north, bearing %d° at %d° up is beyond side %s', (bearingDeg, upDeg, side) => {
  expect(sideBeyond(worldVector(bearingDeg, upDeg), bearingDeg, poseOf(0), UPRIGHT)).toBe(side);
});

test('the best labels beyond a side wait there, unless they are behind terrain', () => {
  const { labels } = layoutOf([
    ...[40, 0, 330, 20, 30].map((deg) => sightingAt(`at${deg}`, deg)),
    sightingAt('hidden', 320, 0, { visible: false }),
  ]);
  expect(idsOf(waitingBeyond('right', labels, poseOf(0), UPRIGHT, 2))).toEqual(['at40', 'at20']);
  expect(idsOf(waitingBeyond('left', labels, poseOf(0), UPRIGHT, 2))).toEqual(['at330']);
});

test('the labels around a pose include all that a move within the margin can show', () => {
  const { labels } = layoutOf(scatterSightings(400, 'air'));
  fc.assert(
    fc.property(anyPose, between(-12, 12), between(-12, 12), (pose, turnDeg, tiltDeg) => {
      const around = labelsAround(labels, pose, UPRIGHT, 24);
      const moved = poseOf(pose.headingDeg + turnDeg, pose.pitchDeg + tiltDeg, pose.rollDeg + 70);
      const shown = labels.filter(({ geometry }) => isOnScreen(geometry.anchor, moved, UPRIGHT, 0));
      expect(idsOf(shown.filter((label) => !around.includes(label)))).toEqual([]);
      expect(around.length).toBeLessThan(labels.length);
    }),
    { seed: 6 },
  );
});

test('the guide points where the landmark is drawn, at any roll', () => {
  fc.assert(
    fc.property(between(0, 360), between(-180, 180), (wayDeg, rollDeg) => {
      const [bearingDeg, upDeg] = [355 + 10 * Math.cos(wayDeg * RAD), 10 * Math.sin(wayDeg * RAD)];
      const pose = poseOf(355, 0, rollDeg);
      const { xPx, yPx } = projectByMatrix(bearingDeg, upDeg, pose, UPRIGHT);
      const offRad =
        guideAngleRad(bearingDeg % 360, upDeg, pose) - Math.atan2(yPx - 422, xPx - 195);
      expect(Math.cos(offRad)).toBeGreaterThan(0.999);
    }),
    { seed: 8 },
  );
});

test('the guide leads sideways to what is behind, not overhead', () => {
  expect(Math.cos(guideAngleRad(175, 10, poseOf(0)))).toBeGreaterThan(0.99);
});
