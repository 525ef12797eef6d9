import {
  Accelerometer,
  DeviceMotion,
  Magnetometer,
  MagnetometerUncalibrated,
  type AccelerometerMeasurement,
  type DeviceMotionMeasurement,
  type MagnetometerMeasurement,
} from 'expo-sensors';
import type { ReadonlyVec3 } from 'gl-matrix';
import { Platform } from 'react-native';

import { vectorOf } from '@core/attitude/reading';
import { rotationOfAngles, rotationOfVectors } from '@core/attitude/rotation';
import { RAD_PER_DEG } from '@core/geo/angles';

import { watchScreenTurn, watchSystemError } from './iosStatus';
import type { ReadingListener, SensorAccess } from './types';

/** Android sends on the first frame after this many ms, so a whole 1/60 s would skip frames. */
const INTERVAL_MS = { ios: 1000 / 60, android: 12 };
/** A value older than this belongs to a sensor that has stopped. */
const STALE_S = 0.25;
const FALLBACK_AFTER_MS = 500;

export async function askForSensors(): Promise<SensorAccess> {
  // iOS answers for DeviceMotion when asked about `Magnetometer`, and without one makes up a north.
  const compass = Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer;
  const found = await Promise.all([Accelerometer.isAvailableAsync(), compass.isAvailableAsync()]);
  return found.every(Boolean) ? 'present' : 'absent';
}

/** Phones need no permission to read these sensors. */
export function probeSensors(report: (access: SensorAccess) => void): void {
  askForSensors().then(report, () => report('absent'));
}

export function watchSensors(onReading: ReadingListener): () => void {
  const isIos = Platform.OS === 'ios';
  let field: MagnetometerMeasurement | undefined;
  let systemErrorDeg: number | undefined;
  let screenTurnDeg = 0;
  let fallback: { remove: () => void } | undefined;

  function fieldAt(timeS: number): ReadonlyVec3 | undefined {
    if (!field || Math.abs(timeS - field.timestamp) > STALE_S) return undefined;
    return vectorOf(field.x, field.y, field.z);
  }

  function onMotion({ rotation, rotationRate, orientation }: DeviceMotionMeasurement): void {
    // Android's is the display's own rotation, so it is right for locked screens and for tablets.
    if (!isIos) screenTurnDeg = orientation;
    if (!rotation || !vectorOf(rotation.alpha, rotation.beta, rotation.gamma)) return;
    stopFallback();
    const rate = rotationRate ?? undefined;
    const isRateFresh = rate && Math.abs(rate.timestamp - rotation.timestamp) < STALE_S;
    const timeS = isRateFresh ? rate.timestamp : rotation.timestamp;
    // Core Motion's world has x to the north, and it lists the rates from z to x.
    const alphaRad = rotation.alpha + (isIos ? Math.PI / 2 : 0);
    onReading({
      timeS,
      deviceToWorld: rotationOfAngles(alphaRad, rotation.beta, rotation.gamma),
      rateRadPerS: isRateFresh
        ? vectorOf(
            isIos ? rate.gamma : rate.alpha,
            rate.beta,
            isIos ? rate.alpha : rate.gamma,
            RAD_PER_DEG,
          )
        : undefined,
      fieldMicroT: fieldAt(timeS),
      systemErrorDeg,
      screenTurnDeg,
    });
  }

  function onGravity({ x, y, z, timestamp: timeS }: AccelerometerMeasurement): void {
    const up = vectorOf(x, y, z, isIos ? -1 : 1);
    const fieldMicroT = fieldAt(timeS);
    const deviceToWorld = up && fieldMicroT && rotationOfVectors(up, fieldMicroT);
    if (!deviceToWorld) return;
    onReading({ timeS, deviceToWorld, fieldMicroT, systemErrorDeg, screenTurnDeg }, true);
  }

  function stopFallback(): void {
    clearTimeout(fallbackTimer);
    fallback?.remove();
    fallback = undefined;
  }

  for (const sensor of [DeviceMotion, Magnetometer, Accelerometer]) {
    sensor.setUpdateInterval(isIos ? INTERVAL_MS.ios : INTERVAL_MS.android);
  }
  const fallbackTimer = setTimeout(() => {
    fallback = Accelerometer.addListener(onGravity);
  }, FALLBACK_AFTER_MS);
  const magnetometer = Magnetometer.addListener((measurement) => (field = measurement));
  const motion = DeviceMotion.addListener(onMotion);
  const stopTurn = isIos ? watchScreenTurn((deg) => (screenTurnDeg = deg)) : null;
  const stopError = isIos ? watchSystemError((deg) => (systemErrorDeg = deg)) : null;

  return () => {
    stopFallback();
    motion.remove();
    magnetometer.remove();
    stopTurn?.();
    stopError?.();
  };
}
