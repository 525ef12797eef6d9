import * as fc from 'fast-check';
import { quat, vec3 } from 'gl-matrix';

import { gapDeg, headingGapDeg, rotationOfPose } from '@test/simulatedPhone';

import { vectorOf } from './reading';
import { addHeading, poseOf, rotationOfVectors, twistDeg } from './rotation';

const SEEDED = { seed: 3, numRuns: 500 };
const angle = (min, max) => fc.double({ min, max, noNaN: true });
const poses = (pitchDeg) =>
  fc.record({ headingDeg: angle(0, 360), pitchDeg, rollDeg: angle(-180, 180) });
const anyPose = poses(fc.oneof(angle(-90, 90), fc.constantFrom(-90, 90, -89.9999999, 89.9999999)));

test('the angles recompose to the rotation, straight down and up too', () => {
  fc.assert(
    fc.property(anyPose, fc.constantFrom(1, -1), (pose, sign) => {
      const rotation = quat.scale([], rotationOfPose(pose), sign);
      const found = poseOf(rotation);
      expect(gapDeg(rotationOfPose(found), rotation)).toBeLessThan(1e-6);
      expect(found.headingDeg >= 0 && found.headingDeg < 360).toBe(true);
    }),
    SEEDED,
  );
});

test('heading and pitch are those of the camera axis, and facing is the heading', () => {
  fc.assert(
    fc.property(poses(angle(-59.9, 59.9)), (pose) => {
      const [east, north, up] = vec3.transformQuat([], [0, 0, -1], rotationOfPose(pose));
      const { headingDeg, pitchDeg, facingDeg } = poseOf(rotationOfPose(pose));
      expect(headingGapDeg(headingDeg, (Math.atan2(east, north) * 180) / Math.PI)).toBeCloseTo(
        0,
        6,
      );
      expect(Math.sin((pitchDeg * Math.PI) / 180)).toBeCloseTo(up, 9);
      expect(facingDeg).toBe(headingDeg);
    }),
    SEEDED,
  );
});

test('a flat phone faces along its top edge, however it wobbles', () => {
  const flat = rotationOfPose({ headingDeg: 140, pitchDeg: -90 });
  fc.assert(
    fc.property(angle(-0.15, 0.15), angle(-0.15, 0.15), (x, y) => {
      const wobbled = quat.rotateY([], quat.rotateX([], flat, x), y);
      expect(headingGapDeg(poseOf(wobbled).facingDeg, 140)).toBeLessThan(1);
    }),
    SEEDED,
  );
});

test.each([-1, 1])('facing never jumps as a rolled phone tips towards pitch %d × 90°', (way) => {
  let lastDeg = 30;
  for (let pitchDeg = 0; pitchDeg <= 90; pitchDeg += 0.1) {
    const pose = { headingDeg: 30, pitchDeg: way * pitchDeg, rollDeg: 40 };
    const { facingDeg } = poseOf(rotationOfPose(pose));
    expect(headingGapDeg(facingDeg, lastDeg)).toBeLessThan(0.5);
    lastDeg = facingDeg;
  }
  expect(headingGapDeg(lastDeg, 30 - way * 40)).toBeCloseTo(0);
});

test('adding to the heading leaves pitch and roll', () => {
  const turned = addHeading([], rotationOfPose({ headingDeg: 350, pitchDeg: 20, rollDeg: 5 }), 25);
  const expected = rotationOfPose({ headingDeg: 15, pitchDeg: 20, rollDeg: 5 });
  expect(gapDeg(turned, expected)).toBeCloseTo(0, 9);
});

test.each([-90, -40, 0, 25])(
  'the twist of a portrait phone at pitch %d is its heading',
  (pitchDeg) => {
    expect(twistDeg(rotationOfPose({ headingDeg: 250, pitchDeg }))).toBeCloseTo(-110, 9);
  },
);

test('gravity and the field give back the rotation', () => {
  fc.assert(
    fc.property(anyPose, (pose) => {
      const toDevice = quat.conjugate([], rotationOfPose(pose));
      const [up, field] = [
        [0, 0, 9.8],
        [0, 21, -47],
      ].map((v) => vec3.transformQuat([], v, toDevice));
      expect(gapDeg(rotationOfVectors(up, field), rotationOfPose(pose))).toBeLessThan(1e-6);
    }),
    SEEDED,
  );
});

test('no north is made up from a vertical field, no field or free fall', () => {
  expect(rotationOfVectors([0, 0, 1], [0, 0, -50])).toBeNull();
  expect(rotationOfVectors([0, 0, 1], [0, 0, 0])).toBeNull();
  expect(rotationOfVectors([0, 0, 0], [0, 20, -40])).toBeNull();
});

test.each([null, undefined, NaN, Infinity])(
  'a vector with a part that is %s is no vector',
  (part) => {
    expect(vectorOf(1, part, 3)).toBeUndefined();
  },
);
