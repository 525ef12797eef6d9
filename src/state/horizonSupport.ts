import { create } from 'zustand';

import { hasCamera } from '@data/camera/hasCamera';

import { probeCompass, useCompassState } from './compass';

const useHasCamera = create<boolean | null>(() => null);

export function probeHorizonSupport(): void {
  void probeCompass();
  void hasCamera().then((isPresent) => useHasCamera.setState(isPresent, true));
}

/** Whether the device has both a camera and a compass; null until that is known. */
export function useHorizonSupport(): boolean | null {
  const camera = useHasCamera();
  const compass = useCompassState(({ status }) => status);
  if (camera === false || compass === 'absent') return false;
  return camera === null || compass === 'checking' ? null : true;
}
