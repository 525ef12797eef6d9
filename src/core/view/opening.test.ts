import { poseOf, sightingAt } from '@test/view';

import { openingPose } from './opening';

const sightings = [sightingAt('hidden', 40, 0, { visible: false }), sightingAt('seen', 250, -20)];

test('opens on the heading asked for, else the best visible landmark, else north', () => {
  expect(openingPose(sightings, null, 0).headingDeg).toBe(0);
  expect(openingPose(sightings, null, null).headingDeg).toBe(250);
  expect(openingPose([], null, null).headingDeg).toBe(0);
});

test.each([
  [2, 0],
  [5_000, -7.5],
  [10_000, -15],
  [20_000, -15],
])('from %d m above the ground it looks %d° up', (aboveM, pitchDeg) => {
  const observer = { altitudeMslM: 3_000 + aboveM, groundElevationM: 3_000 };
  expect(openingPose(sightings, observer, null)).toEqual(poseOf(250, expect.closeTo(pitchDeg, 1)));
});

test('looks up to a peak that towers ahead, and not to one behind or underfoot', () => {
  const underfoot = { ...sightingAt('underfoot', 10, 80), distanceM: 30 };
  const towering = [underfoot, sightingAt('Grand Teton', 325, 11)];
  expect(openingPose(towering, null, null)).toEqual(poseOf(325, 8));
  expect(openingPose(towering, null, 335)).toEqual(poseOf(335, 8));
  expect(openingPose(towering, null, 10).pitchDeg).toBeCloseTo(0);
  expect(openingPose([sightingAt('cliff', 0, 60)], null, null).pitchDeg).toBe(30);
});
