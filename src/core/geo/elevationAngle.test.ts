import * as fc from 'fast-check';

import { elevationAngleDeg } from './elevationAngle';

/** Straight lines over an Earth enlarged by 1 / (1 − k), which is how surveyors treat refraction. */
function exactDeg(eyeM, targetM, distanceM) {
  const radiusM = 6_371_000 / (1 - 0.13);
  const arcRad = distanceM / radiusM;
  const upM = (radiusM + targetM) * Math.cos(arcRad) - (radiusM + eyeM);
  return (Math.atan2(upM, (radiusM + targetM) * Math.sin(arcRad)) * 180) / Math.PI;
}

test('a 2,500 m peak at 20 km stands 4.2° up from 1,000 m', () => {
  expect(elevationAngleDeg(1000, 2500, 20_000)).toBeCloseTo(4.21, 2);
});

test('is within 0.05° of exact geometry, from the ground to 15,000 m and out to 400 km', () => {
  const metres = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(metres(-86, 15_000), metres(-86, 6200), metres(1, 400_000), (...sight) => {
      expect(Math.abs(elevationAngleDeg(...sight) - exactDeg(...sight))).toBeLessThan(0.05);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('the sea horizon dips by the navigators’ 1.76′ × √height, within 3%', () => {
  const angles = Array.from({ length: 1000 }, (_, i) => elevationAngleDeg(100, 0, (i + 1) * 100));
  expect(Math.abs((-Math.max(...angles) * 60) / 17.6 - 1)).toBeLessThan(0.03);
});

test('at no distance a target is straight up, straight down or level', () => {
  expect([200, 0, 100].map((targetM) => elevationAngleDeg(100, targetM, 0))).toEqual([90, -90, 0]);
});
