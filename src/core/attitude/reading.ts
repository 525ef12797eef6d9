import type { ReadonlyQuat, ReadonlyVec3 } from 'gl-matrix';

/** One moment of the sensors. Device axes are right, top and out of the screen, held naturally. */
export interface Reading {
  /** On any steady clock. */
  timeS: number;
  /** The system's own attitude: device to east, magnetic north, up. */
  deviceToWorld: ReadonlyQuat;
  /** The gyroscope, about the device's axes. */
  rateRadPerS?: ReadonlyVec3;
  /** The magnetometer, along the device's axes. */
  fieldMicroT?: ReadonlyVec3;
  /** The system's own doubt about north, where it gives one in degrees. */
  systemErrorDeg?: number;
  /** How far the device is turned anticlockwise from natural when its interface reads upright. */
  screenTurnDeg: number;
}

/** The error to report for a compass that the system calls uncalibrated. */
export const UNCALIBRATED_DEG = 60;

type Part = number | null | undefined;

/** Undefined unless all three are numbers: sensors send nulls, which arithmetic would read as 0. */
export function vectorOf(x: Part, y: Part, z: Part, scale = 1): ReadonlyVec3 | undefined {
  if (!Number.isFinite(x) || !Number.isFinite(y) || !Number.isFinite(z)) return undefined;
  return [x! * scale, y! * scale, z! * scale];
}
