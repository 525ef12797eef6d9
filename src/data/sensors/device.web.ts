import type { ReadonlyQuat, ReadonlyVec3 } from 'gl-matrix';

import { UNCALIBRATED_DEG, vectorOf } from '@core/attitude/reading';
import { addHeading, poseOf, rotationOfAngles, twistDeg } from '@core/attitude/rotation';
import { RAD_PER_DEG } from '@core/geo/angles';

import type { ReadingListener, SensorAccess } from './types';

interface OrientationEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  /** In degrees; negative when the heading is not valid. */
  webkitCompassAccuracy?: number;
}

/** A browser with a sensor answers sooner, and one without may never answer. */
const PROBE_MS = 300;
const GYROSCOPE_SILENT_MS = 250;
/** Safari's heading has no settled meaning with the camera further up than this. */
const SAFARI_MAX_PITCH_DEG = 30;

/** What the user answered to Safari's prompt. */
let answered: SensorAccess | undefined;

function eventName(): string {
  return 'ondeviceorientationabsolute' in window
    ? 'deviceorientationabsolute'
    : 'deviceorientation';
}

function permissionRequest(): (() => Promise<string>) | undefined {
  const events = window.DeviceOrientationEvent as { requestPermission?(): Promise<string> };
  return events?.requestPermission?.bind(events);
}

function screenTurnDeg(): number {
  // On iPads `screen.orientation` counts from landscape, but the sensors' axes do not.
  return window.orientation ?? window.screen.orientation?.angle ?? 0;
}

/** Reports each attitude that has a north, and null for an event that has none. */
function watchAttitude(
  onAttitude: (deviceToWorld: ReadonlyQuat | null, event: OrientationEvent) => void,
): () => void {
  let safariNorthDeg: number | undefined;
  function listener(domEvent: Event): void {
    const event = domEvent as OrientationEvent;
    const { alpha, beta, gamma, absolute, webkitCompassHeading, webkitCompassAccuracy = 0 } = event;
    const angles = vectorOf(alpha, beta, gamma, RAD_PER_DEG);
    if (!angles) return onAttitude(null, event);
    const rotation = rotationOfAngles(angles[0], angles[1], angles[2]);
    if (absolute || event.type === 'deviceorientationabsolute') return onAttitude(rotation, event);
    // Safari's angles start from wherever the phone pointed, and its compass comes beside them.
    const hasHeading = typeof webkitCompassHeading === 'number' && webkitCompassAccuracy >= 0;
    const isClear =
      safariNorthDeg === undefined || poseOf(rotation).pitchDeg < SAFARI_MAX_PITCH_DEG;
    if (hasHeading && isClear) safariNorthDeg = webkitCompassHeading - twistDeg(rotation);
    if (safariNorthDeg === undefined) return onAttitude(null, event);
    onAttitude(addHeading(rotation, rotation, safariNorthDeg), event);
  }
  const name = eventName();
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

/** Reports again if a first reading comes after all. */
export function probeSensors(report: (access: SensorAccess) => void): void {
  const needsTap = eventName() === 'deviceorientation' && permissionRequest();
  const giveUp = (): void => report(answered ?? (needsTap ? 'needsTap' : 'absent'));
  const timer = setTimeout(giveUp, PROBE_MS);
  const stop = watchAttitude((deviceToWorld, { alpha }) => {
    if (!deviceToWorld && alpha !== null) return;
    clearTimeout(timer);
    if (!deviceToWorld) return giveUp();
    stop();
    report('present');
  });
}

export async function askForSensors(): Promise<SensorAccess> {
  const request = permissionRequest();
  if (!request) return new Promise(probeSensors);
  // It is refused outright when no tap is in progress, and the user has then not been asked.
  const answer = await request().catch(() => null);
  if (answer === null) return 'needsTap';
  answered = answer === 'granted' ? 'present' : 'denied';
  return answered;
}

export function watchSensors(onReading: ReadingListener): () => void {
  let attitude: ReadonlyQuat | undefined;
  let systemErrorDeg: number | undefined;
  let gyroscopeAtMs = -Infinity;

  function send(timeMs: number, rateRadPerS?: ReadonlyVec3): void {
    if (!attitude) return;
    onReading({
      timeS: timeMs / 1000,
      deviceToWorld: attitude,
      rateRadPerS,
      systemErrorDeg,
      screenTurnDeg: screenTurnDeg(),
    });
  }

  /** While the gyroscope runs it sets the pace, and takes each change along. */
  function onChange({ timeStamp }: Event): void {
    if (timeStamp - gyroscopeAtMs > GYROSCOPE_SILENT_MS) send(timeStamp);
  }

  function onMotion({ rotationRate: rate, timeStamp }: DeviceMotionEvent): void {
    const rateRadPerS = vectorOf(rate?.alpha, rate?.beta, rate?.gamma, RAD_PER_DEG);
    if (!rateRadPerS) return;
    gyroscopeAtMs = timeStamp;
    send(timeStamp, rateRadPerS);
  }

  const stopAttitude = watchAttitude((deviceToWorld, event) => {
    if (!deviceToWorld) return;
    attitude = deviceToWorld;
    const errorDeg = event.webkitCompassAccuracy;
    systemErrorDeg = errorDeg !== undefined && errorDeg < 0 ? UNCALIBRATED_DEG : errorDeg;
    onChange(event);
  });
  window.addEventListener('devicemotion', onMotion);
  window.addEventListener('orientationchange', onChange);
  window.screen.orientation?.addEventListener('change', onChange);
  return () => {
    stopAttitude();
    window.removeEventListener('devicemotion', onMotion);
    window.removeEventListener('orientationchange', onChange);
    window.screen.orientation?.removeEventListener('change', onChange);
  };
}
