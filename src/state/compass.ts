import { create } from 'zustand';

import { Viewfinder } from '@core/attitude/viewfinder';
import { modelFieldAt } from '@core/geo/magneticField';
import { greatCircleM } from '@core/geo/sphere';
import type { ActiveViewpoint } from '@core/models/position';
import { askForSensors, probeSensors, watchSensors } from '@data/sensors/device';
import type { ReadingListener, SensorAccess } from '@data/sensors/types';

import { publishPose } from './pose';
import { useViewpoint } from './viewpoint';

type AlignmentSource = 'manual' | 'left' | 'right';

interface CompassState {
  status: 'checking' | SensorAccess;
  needsCalibration: boolean;
  /** The compass's likely error in whole degrees; null when there is nothing to judge it by. */
  accuracyDeg: number | null;
  /** The system gives no attitude, so the pose comes from raw sensors and is less steady. */
  isFallback: boolean;
  alignment: null | { source: AlignmentSource };
}

const FRAME_MS = 16;
/** Readings that come every frame move the pose themselves, so the first wait is longer. */
const SILENCE_MS = 34;
/** Declination changes by about 0.01° over this distance. */
const SAME_FIELD_M = 1000;
const NO_VERDICT = { needsCalibration: false, accuracyDeg: null, isFallback: false };

export const useCompassState = create<CompassState>(() => ({
  status: 'checking',
  ...NO_VERDICT,
  alignment: null,
}));

const viewfinder = new Viewfinder();
const holders = new Set<object>();
let stopListening: (() => void) | undefined;
let easeTimer: ReturnType<typeof setTimeout> | undefined;
let fieldPlace: ActiveViewpoint | undefined;

function publish(isFallback = useCompassState.getState().isFallback): void {
  const pose = viewfinder.pose();
  if (!pose) return;
  publishPose(pose);
  const { needsCalibration } = viewfinder;
  const { errorDeg } = viewfinder.tracker.accuracy;
  const accuracyDeg = errorDeg === null ? null : Math.round(errorDeg);
  const before = useCompassState.getState();
  if (
    before.status !== 'present' ||
    before.needsCalibration !== needsCalibration ||
    before.accuracyDeg !== accuracyDeg ||
    before.isFallback !== isFallback
  ) {
    useCompassState.setState({ status: 'present', needsCalibration, accuracyDeg, isFallback });
  }
}

function easeLater(waitMs: number): void {
  clearTimeout(easeTimer);
  if (viewfinder.tracker.isSettled) return;
  const fromMs = Date.now();
  easeTimer = setTimeout(() => {
    viewfinder.tracker.ease(Math.max(waitMs, Date.now() - fromMs) / 1000);
    easeLater(FRAME_MS);
    publish();
  }, waitMs);
}

const onReading: ReadingListener = (reading, isFallback = false) => {
  viewfinder.push(reading);
  easeLater(SILENCE_MS);
  publish(isFallback);
};

function followViewpoint(): void {
  const { active, trackDeg } = useViewpoint.getState();
  if (fieldPlace?.mode !== active.mode || greatCircleM(fieldPlace, active) > SAME_FIELD_M) {
    fieldPlace = active;
    const field = modelFieldAt(active, active.altitudeM, new Date());
    viewfinder.declinationDeg = field.declinationDeg;
    // A manual viewpoint may be a continent away from the phone, whose field is then no fault.
    viewfinder.tracker.expectField(field, active.mode === 'gps');
  }
  viewfinder.followTrack(trackDeg);
  publish();
}

function listen(): void {
  stopListening?.();
  followViewpoint();
  const stopViewpoint = useViewpoint.subscribe(followViewpoint);
  const stopSensors = watchSensors(onReading);
  stopListening = () => {
    stopSensors();
    stopViewpoint();
    stopListening = undefined;
  };
}

/** Settles `status` without a prompt. A late first reading still makes it 'present'. */
export function probeCompass(): Promise<void> {
  if (useCompassState.getState().status !== 'checking') return Promise.resolve();
  return new Promise((settle) =>
    probeSensors((status) => {
      if (useCompassState.getState().status !== 'present') useCompassState.setState({ status });
      settle();
    }),
  );
}

/** Call from a tap: Safari asks the user. */
export async function allowCompass(): Promise<void> {
  const status = await askForSensors();
  useCompassState.setState({ status });
  // Safari sends nothing to listeners that were added before it had permission.
  if (status === 'present' && holders.size > 0) listen();
}

/** Runs the sensors and publishes poses, until every holder has called the returned function. */
export function holdCompass(): () => void {
  const holder = {};
  holders.add(holder);
  if (holders.size === 1) listen();
  return () => {
    if (!holders.delete(holder) || holders.size > 0) return;
    stopListening?.();
    clearTimeout(easeTimer);
    viewfinder.tracker.suspend();
    useCompassState.setState(NO_VERDICT);
    publishPose(null);
  };
}

function showAlignment(source: AlignmentSource | null): void {
  if ((useCompassState.getState().alignment?.source ?? null) !== source) {
    useCompassState.setState({ alignment: source && { source } });
  }
  publish();
}

/** Fine-tuning a window's alignment leaves it following the vehicle. */
function showCorrection(): void {
  showAlignment(useCompassState.getState().alignment?.source ?? 'manual');
}

/** Adds to the shown heading and pitch. */
export function nudgeAlignment(headingDeg: number, pitchDeg: number): void {
  viewfinder.nudge(headingDeg, pitchDeg);
  showCorrection();
}

/** Says what the camera really points at now. Does nothing while there is no pose. */
export function alignCentreTo(headingDeg: number, pitchDeg?: number): void {
  if (viewfinder.alignTo(headingDeg, pitchDeg)) showCorrection();
}

/** Says that the camera points straight out of a side window. Does nothing without a GPS track. */
export function alignToWindow(side: 'left' | 'right'): void {
  const { trackDeg } = useViewpoint.getState();
  if (trackDeg !== null && viewfinder.alignToWindow(side, trackDeg)) showAlignment(side);
}

export function resetAlignment(): void {
  viewfinder.resetAlignment();
  showAlignment(null);
}
