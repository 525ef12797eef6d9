import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { LANDMARK_KINDS, type LandmarkKind } from '@core/models/landmark';
import { CAMERA_FOV_DEG, type Settings, type Units } from '@core/models/settings';
import { SETTING_CHECKS } from '@core/saved/records';
import { openShelf } from '@data/storage/shelf';

import { reportUnread, reportUnwritten } from './storageTrouble';

function localUnits(): Units {
  const { measurementSystem, regionCode } = getLocales()[0];
  // Browsers name no system, only a region.
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isImperial ? 'imperial' : 'metric';
}

export const useSettings = create<Settings>(() => ({
  units: localUnits(),
  radiusKm: 200,
  radarOrientation: 'north',
  maxLabels: 40,
  theme: 'system',
  kinds: [...LANDMARK_KINDS],
  cameraFovDeg: CAMERA_FOV_DEG.usual,
}));

const shelf = openShelf<unknown>('settings', (name) =>
  Object.hasOwn(SETTING_CHECKS, name) ? SETTING_CHECKS[name as keyof Settings] : null,
);

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  for (const [name, value] of Object.entries(change)) {
    shelf.write(name, value).catch(reportUnwritten);
  }
}

export function toggleKind(kind: LandmarkKind): void {
  const { kinds } = useSettings.getState();
  changeSettings({ kinds: LANDMARK_KINDS.filter((k) => kinds.includes(k) !== (k === kind)) });
}

export async function restoreSettings(): Promise<void> {
  const before = useSettings.getState();
  try {
    for (const [name, record] of await shelf.readAll()) {
      const field = name as keyof Settings;
      const current = useSettings.getState()[field];
      if ('fault' in record) reportUnread('settings', record.fault);
      // A change made during the read is the later word. An equal list would restart the survey.
      else if (current === before[field] && String(current) !== String(record.data)) {
        useSettings.setState({ [field]: record.data });
      }
    }
  } catch {
    reportUnread('settings', 'failed');
  }
}

export function followSettingsOfOtherTabs(): () => void {
  return shelf.watch(() => void restoreSettings());
}
