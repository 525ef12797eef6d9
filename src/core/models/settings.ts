import type { LandmarkKind } from './landmark';

export const RADII_KM = [10, 25, 50, 100, 200] as const;
export const LABEL_CAPS = [20, 40, 80] as const;

export type Units = 'metric' | 'imperial';

export interface Settings {
  units: Units;
  radiusKm: (typeof RADII_KM)[number];
  radarOrientation: 'north' | 'heading';
  maxLabels: (typeof LABEL_CAPS)[number];
  theme: 'system' | 'light' | 'dark';
  kinds: LandmarkKind[];
  /** The camera's field of view along the picture's long side. No platform reports it. */
  cameraFovDeg: number;
}

export const CAMERA_FOV_DEG = { min: 35, usual: 65, max: 100 } as const;
