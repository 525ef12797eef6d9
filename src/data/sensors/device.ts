import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Reading } from '@core/attitude/reading';
import { rotationOfAngles } from '@core/attitude/rotation';

import type { SensorAccess } from './types';

export function watchSensors(onReading: (reading: Reading) => void): () => void {
  DeviceMotion.setUpdateInterval(15);
  const subscription = DeviceMotion.addListener(({ rotation, orientation }) => {
    if (!rotation) return;
    const isIos = Platform.OS === 'ios';
    const alphaRad = rotation.alpha + (isIos ? Math.PI / 2 : 0);
    onReading({
      timeS: rotation.timestamp,
      deviceToWorld: rotationOfAngles(alphaRad, rotation.beta, rotation.gamma),
      screenTurnDeg: isIos ? -orientation : orientation,
    });
  });
  return () => subscription.remove();
}

export function probeSensors(report: (access: SensorAccess) => void): void {
  void askForSensors().then(report);
}

export async function askForSensors(): Promise<SensorAccess> {
  return (await DeviceMotion.isAvailableAsync()) ? 'present' : 'absent';
}
