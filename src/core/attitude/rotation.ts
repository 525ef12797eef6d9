import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap180, wrap360 } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';

/** Between these pitches, up or down, `facingDeg` passes from the camera's axis to the screen's. */
const UPRIGHT_WITHIN_DEG = 60;
const FLAT_BEYOND_DEG = 75;

/** A plain array, because gl-matrix's own are 32-bit and would round every step of a turn. */
export function noRotation(): quat {
  return [0, 0, 0, 1];
}

/** Rz(alpha) · Rx(beta) · Ry(gamma), as every platform spells a device's attitude. */
export function rotationOfAngles(alphaRad: number, betaRad: number, gammaRad: number): quat {
  const out = noRotation();
  return quat.rotateY(out, quat.rotateX(out, quat.rotateZ(out, out, alphaRad), betaRad), gammaRad);
}

/** From the ways that up and the magnetic field point in the device. Null if they fix no north. */
export function rotationOfVectors(up: ReadonlyVec3, field: ReadonlyVec3): quat | null {
  const east = vec3.cross([0, 0, 0], field, up);
  if (!(vec3.length(east) > 0.01 * vec3.length(field) * vec3.length(up))) return null;
  vec3.normalize(east, east);
  const top = vec3.normalize([0, 0, 0], up);
  const north = vec3.cross([0, 0, 0], top, east);
  const worldToDevice = quat.fromMat3(noRotation(), [...east, ...north, ...top]);
  return quat.conjugate(worldToDevice, worldToDevice);
}

/**
 * The clockwise turn about the vertical that is left when the tilt is taken out: the top edge's
 * bearing for a flat phone, and the camera's for an upright one. Face down it is undefined.
 */
export function twistDeg(toWorld: ReadonlyQuat): number {
  return wrap180(-2 * Math.atan2(toWorld[2], toWorld[3]) * DEG_PER_RAD);
}

const aboutUp = noRotation();

/** Turns about the world's vertical, so that every heading grows by `deg`. */
export function addHeading(out: quat, toWorld: ReadonlyQuat, deg: number): quat {
  const halfRad = (-deg * RAD_PER_DEG) / 2;
  return quat.multiply(out, quat.set(aboutUp, 0, 0, Math.sin(halfRad), Math.cos(halfRad)), toWorld);
}

/** The angles of a rotation from the screen to east, north, up. Straight down, the roll is 0. */
export function poseOf(screenToWorld: ReadonlyQuat): Pose {
  const x = screenToWorld[0];
  const y = screenToWorld[1];
  const z = screenToWorld[2];
  const w = screenToWorld[3];
  // Half-angle sums lose no precision at the poles (Bernardes and Viollet, 2022).
  const fromDown = Math.hypot(x, y);
  const fromUp = Math.hypot(z, w);
  const halfSumDeg = -(fromUp < 1e-9 ? Math.atan2(y, x) : Math.atan2(z, w)) * DEG_PER_RAD;
  const halfGapDeg = fromDown < 1e-9 ? halfSumDeg : -Math.atan2(y, x) * DEG_PER_RAD;
  const headingDeg = wrap360(halfSumDeg + halfGapDeg);
  const pitchDeg = 2 * Math.atan2(fromDown, fromUp) * DEG_PER_RAD - 90;
  return poseOfAngles(headingDeg, pitchDeg, wrap180(halfSumDeg - halfGapDeg));
}

export function poseOfAngles(headingDeg: number, pitchDeg: number, rollDeg: number): Pose {
  return { headingDeg, pitchDeg, rollDeg, facingDeg: facingOf(headingDeg, pitchDeg, rollDeg) };
}

function facingOf(headingDeg: number, pitchDeg: number, rollDeg: number): number {
  const steepDeg = Math.abs(pitchDeg) - UPRIGHT_WITHIN_DEG;
  if (steepDeg <= 0) return headingDeg;
  const flatness = clamp(steepDeg / (FLAT_BEYOND_DEG - UPRIGHT_WITHIN_DEG), 0, 1);
  const edgeRad = -Math.sign(pitchDeg) * rollDeg * RAD_PER_DEG;
  const mixRad = Math.atan2(
    flatness * Math.sin(edgeRad),
    1 - flatness + flatness * Math.cos(edgeRad),
  );
  return wrap360(headingDeg + mixRad * DEG_PER_RAD);
}
