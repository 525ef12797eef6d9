import * as fc from 'fast-check';
import { mat4, vec4 } from 'gl-matrix';

import { layOutLabels } from '@core/view/layout';
import { lensFilling } from '@core/view/projection';

import { testLandmark } from './pack';

export const RAD = Math.PI / 180;
export const UPRIGHT = lensFilling({ widthPx: 390, heightPx: 844 }, 65);
export const SIDEWAYS = lensFilling({ widthPx: 844, heightPx: 390 }, 65);

export function poseOf(headingDeg, pitchDeg = 0, rollDeg = 0) {
  return { headingDeg, pitchDeg, rollDeg, facingDeg: headingDeg };
}

export function between(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

export const anyPose = fc
  .tuple(between(0, 359), between(-90, 90), between(-180, 180))
  .map(([headingDeg, pitchDeg, rollDeg]) => poseOf(headingDeg, pitchDeg, rollDeg));

export function seeded(seed) {
  return () => (seed = (seed * 48_271) % 0x7fff_ffff) / 0x7fff_ffff;
}

export function finish(job) {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** A graphics pipeline's answer, which shares no code with the app's. Null behind the lens. */
export function projectByMatrix(bearingDeg, elevationDeg, pose, lens) {
  const camera = mat4.fromZRotation([], -pose.headingDeg * RAD);
  mat4.rotateX(camera, camera, (90 + pose.pitchDeg) * RAD);
  mat4.rotateZ(camera, camera, -pose.rollDeg * RAD);
  const fovRad = 2 * Math.atan(lens.heightPx / 2 / lens.focalPx);
  const toClip = mat4.perspective([], fovRad, lens.widthPx / lens.heightPx, 0.1, 10);
  mat4.multiply(toClip, toClip, mat4.invert([], camera));
  const world = mat4.fromZRotation([], -bearingDeg * RAD);
  mat4.rotateX(world, world, elevationDeg * RAD);
  const [x, y, , w] = vec4.transformMat4([], [0, 1, 0, 1], mat4.multiply([], toClip, world));
  if (w <= 0) return null;
  return { xPx: ((1 + x / w) * lens.widthPx) / 2, yPx: ((1 - y / w) * lens.heightPx) / 2 };
}

export function sightingAt(id, bearingDeg, elevationAngleDeg = 0, fields = {}) {
  const { kind = 'peak', name = 'Table Mountain', visible = true } = fields;
  const landmark = testLandmark({ id, kind, name });
  return { landmark, bearingDeg, elevationAngleDeg, distanceM: 20_000, visible, rank: 0 };
}

/** Best first. From the air, landmarks lie anywhere between the horizon and straight down. */
export function scatterSightings(count, height, seed = 7) {
  const random = seeded(seed);
  return Array.from({ length: count }, (_, i) =>
    sightingAt(
      `s${i}`,
      random() * 360,
      height === 'ground' ? random() * 7 - 2 : -3 - 87 * random() ** 2,
      {
        kind: random() < 0.5 ? 'peak' : 'lake',
        name: 'x'.repeat(3 + random() * 24),
        visible: random() < 0.8,
      },
    ),
  );
}

export function layoutOf(sightings, { lens = UPRIGHT, scale = 1, maxLabels = 40, ...rest } = {}) {
  const metrics = {
    thicknessPx: 26 * scale,
    targetPx: 44,
    lengthPx: ({ landmark }) => (70 + 7 * landmark.name.length) * scale,
  };
  return finish(layOutLabels({ sightings, skyline: null, lens, metrics, maxLabels, ...rest }));
}

export function idsOf(labels) {
  return labels.map(({ geometry }) => geometry.id);
}

/** Each band gives its distance, and its angle at a bearing. */
export function skylineOf(...bands) {
  const stepDeg = 0.25;
  const sample = (at) => Float32Array.from({ length: 360 / stepDeg }, (_, i) => at(i * stepDeg));
  const layers = bands.map(([distanceM, angleAt]) => ({
    angleDeg: sample(angleAt),
    distanceM: sample(() => distanceM),
    isCrest: new Uint8Array(360 / stepDeg).fill(1),
  }));
  return { stepDeg, layers, trustedFromM: 2_000 };
}
