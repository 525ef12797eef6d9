import { poseOf, sightingAt } from '@test/view';

import { openingPose } from './opening';

const sightings = [sightingAt('hidden', 40, 0, { visible: false }), sightingAt('seen', 250)];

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
