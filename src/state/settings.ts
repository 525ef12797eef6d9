import { create } from 'zustand';

import { LANDMARK_KINDS } from '@core/models/landmark';
import { CAMERA_FOV_DEG, type Settings } from '@core/models/settings';

export const useSettings = create<Settings>(() => ({
  units: 'metric',
  radiusKm: 200,
  radarOrientation: 'north',
  maxLabels: 40,
  theme: 'system',
  kinds: [...LANDMARK_KINDS],
  cameraFovDeg: CAMERA_FOV_DEG.usual,
}));

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}
