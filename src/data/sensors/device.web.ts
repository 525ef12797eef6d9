import type { Reading } from '@core/attitude/reading';
import { rotationOfAngles } from '@core/attitude/rotation';
import { RAD_PER_DEG } from '@core/geo/angles';

import type { SensorAccess } from './types';

export function watchSensors(onReading: (reading: Reading) => void): () => void {
  const listener = ({ alpha, beta, gamma, timeStamp }: DeviceOrientationEvent): void => {
    if (alpha === null || beta === null || gamma === null) return;
    onReading({
      timeS: timeStamp / 1000,
      deviceToWorld: rotationOfAngles(alpha * RAD_PER_DEG, beta * RAD_PER_DEG, gamma * RAD_PER_DEG),
      screenTurnDeg: screen.orientation.angle,
    });
  };
  window.addEventListener('deviceorientationabsolute', listener);
  return () => window.removeEventListener('deviceorientationabsolute', listener);
}

export function probeSensors(report: (access: SensorAccess) => void): void {
  const timer = setTimeout(() => report('absent'), 400);
  const stop = watchSensors(() => {
    clearTimeout(timer);
    stop();
    report('present');
  });
}

export function askForSensors(): Promise<SensorAccess> {
  return new Promise(probeSensors);
}
