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
  /** How far the device is turned anticlockwise from its natural way up when the interface is upright. */
  screenTurnDeg: number;
}
