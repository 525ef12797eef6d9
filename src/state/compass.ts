import { quat } from 'gl-matrix';
import { create } from 'zustand';

import { addHeading, noRotation, poseOf } from '@core/attitude/rotation';
import { RAD_PER_DEG, wrap180 } from '@core/geo/angles';
import { modelFieldAt } from '@core/geo/magneticField';
import { askForSensors, probeSensors, watchSensors } from '@data/sensors/device';
import type { SensorAccess } from '@data/sensors/types';

import { publishPose, usePose } from './pose';
import { useViewpoint } from './viewpoint';

interface CompassState {
  status: 'checking' | SensorAccess;
  needsCalibration: boolean;
  accuracyDeg: number | null;
  alignment: null | { source: 'manual' | 'left' | 'right' };
}

export const useCompass = create<CompassState>(() => ({
  status: 'checking',
  needsCalibration: false,
  accuracyDeg: null,
  alignment: null,
}));

let holders = 0;
let stopSensors: (() => void) | undefined;
let screenToMagnetic: quat | null = null;
let offset = { headingDeg: 0, pitchDeg: 0 };

function publish(): void {
  if (!screenToMagnetic) return publishPose(null);
  const { declinationDeg } = modelFieldAt(useViewpoint.getState().active, 0, new Date());
  const turnDeg = declinationDeg + offset.headingDeg;
  const pose = poseOf(addHeading(noRotation(), screenToMagnetic, turnDeg));
  publishPose({ ...pose, pitchDeg: pose.pitchDeg + offset.pitchDeg });
}

/** Settles `status` without a prompt. */
export function probeCompass(): Promise<void> {
  return new Promise((settle) =>
    probeSensors((status) => {
      useCompass.setState({ status });
      settle();
    }),
  );
}

/** Call from a tap: Safari asks the user. */
export async function allowCompass(): Promise<void> {
  useCompass.setState({ status: await askForSensors() });
}

/** Publishes poses until the returned function is called. */
export function holdCompass(): () => void {
  if (holders++ === 0) {
    stopSensors = watchSensors(({ deviceToWorld, screenTurnDeg }) => {
      screenToMagnetic = quat.rotateZ(noRotation(), deviceToWorld, -screenTurnDeg * RAD_PER_DEG);
      publish();
    });
  }
  return () => {
    if (--holders > 0) return;
    stopSensors?.();
    screenToMagnetic = null;
    publish();
  };
}

/** Adds to the shown heading and pitch. */
export function nudgeAlignment(headingDeg: number, pitchDeg: number): void {
  offset = { headingDeg: offset.headingDeg + headingDeg, pitchDeg: offset.pitchDeg + pitchDeg };
  useCompass.setState({ alignment: { source: 'manual' } });
  publish();
}

/** Says what the camera really points at now. */
export function alignCentreTo(headingDeg: number, pitchDeg?: number): void {
  const { pose } = usePose.getState();
  if (!pose) return;
  const raiseDeg = (pitchDeg ?? pose.pitchDeg) - pose.pitchDeg;
  nudgeAlignment(wrap180(headingDeg - pose.headingDeg), raiseDeg);
}

/** Says that the camera points straight out of a side window. Needs a GPS track. */
export function alignToWindow(side: 'left' | 'right'): void {
  const { trackDeg } = useViewpoint.getState();
  if (trackDeg === null) return;
  alignCentreTo(trackDeg + (side === 'left' ? -90 : 90));
  useCompass.setState({ alignment: { source: side } });
}

export function resetAlignment(): void {
  offset = { headingDeg: 0, pitchDeg: 0 };
  useCompass.setState({ alignment: null });
  publish();
}
