import { SIDEWAYS, UPRIGHT, poseOf, projectByMatrix, scatterSightings, seeded } from '@test/view';

import { crowdControl } from './crowding';
import { insetPx } from './projection';

const CAP = 20;

describe.each([
  ['upright', UPRIGHT],
  ['sideways', SIDEWAYS],
])('%s', (_, lens) => {
  test.each([
    ['ground', false],
    ['ground', true],
    ['air', false],
    ['air', true],
  ])('the fullest view nears the cap and never passes it: %s, rolling %s', (height, canRoll) => {
    const admit = crowdControl(lens, canRoll);
    const admitted = scatterSightings(3000, height).filter(({ bearingDeg, elevationAngleDeg }) =>
      admit(bearingDeg, elevationAngleDeg, CAP),
    );
    const random = seeded(11);
    const counts = Array.from({ length: 1500 }, () => {
      const pose = poseOf(360 * random(), 20 - 110 * random(), canRoll ? 360 * random() : 0);
      return admitted
        .map((s) => projectByMatrix(s.bearingDeg, s.elevationAngleDeg, pose, lens))
        .filter((point) => point && insetPx(point, lens) > 0).length;
    });
    expect(Math.max(...counts)).toBeLessThanOrEqual(CAP);
    expect(Math.max(...counts)).toBeGreaterThanOrEqual(0.75 * CAP);
  });
});
