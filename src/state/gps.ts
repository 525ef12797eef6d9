import { AppState } from 'react-native';

import type { Fix } from '@data/location/fix';
import {
  isLocationDenied,
  onLocationPermissionChange,
  watchLocation,
} from '@data/location/receiver';

import { useViewpoint } from './viewpoint';

const FIRST_FIX_WAIT_S = 45;

function lose(reason: 'denied' | 'unavailable'): void {
  const { active, manual, jumps } = useViewpoint.getState();
  useViewpoint.setState({
    location: reason,
    trackDeg: null,
    ...(reason === 'denied' &&
      active.mode === 'gps' && { active: { ...manual, mode: 'manual' }, jumps: jumps + 1 }),
  });
}

/** The app's one location subscription: on while GPS is wanted and the app is in front. */
export function startGps(): () => void {
  let stopWatch: (() => void) | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let attempt = 0;
  let isAwake = AppState.currentState !== 'background';

  function expectFixWithin(seconds: number): void {
    clearTimeout(silenceTimer);
    if (seconds < Infinity) silenceTimer = setTimeout(() => lose('unavailable'), seconds * 1000);
  }

  function onFix({ position, trackDeg, isRough, lifeS }: Fix): void {
    const { active, jumps } = useViewpoint.getState();
    expectFixWithin(lifeS);
    useViewpoint.setState({
      active: { mode: 'gps', ...position },
      location: 'fixed',
      trackDeg,
      isRough,
      jumps: active.mode === 'gps' ? jumps : jumps + 1,
    });
  }

  function onLoss(reason: 'denied' | 'unavailable'): void {
    clearTimeout(silenceTimer);
    lose(reason);
  }

  function stop(): void {
    attempt++;
    clearTimeout(silenceTimer);
    stopWatch?.();
    stopWatch = undefined;
  }

  function seek(mayAskAgain: boolean): void {
    useViewpoint.setState({ location: 'waiting', trackDeg: null });
    if (!isAwake) return;
    expectFixWithin(FIRST_FIX_WAIT_S);
    stopWatch = watchLocation({ onFix, onLoss }, mayAskAgain);
  }

  async function restart(mayAskAgain = false): Promise<void> {
    stop();
    const { wantsGps, location } = useViewpoint.getState();
    if (wantsGps && (mayAskAgain || location !== 'denied')) return seek(mayAskAgain);

    const thisAttempt = attempt;
    const isDenied = await isLocationDenied();
    if (attempt !== thisAttempt) return;
    if (wantsGps && !isDenied) seek(false);
    else useViewpoint.setState({ location: isDenied ? 'denied' : 'unasked' });
  }

  const stopFollowingChoice = useViewpoint.subscribe((now, before) => {
    if (now.gpsRequests !== before.gpsRequests) void restart(true);
    else if (now.wantsGps !== before.wantsGps) void restart();
  });
  const stopFollowingPermission = onLocationPermissionChange(() => void restart());
  const appState = AppState.addEventListener('change', (status) => {
    // iOS is "inactive" under its own permission prompt, which must not stop what asked.
    if (isAwake === (status !== 'background')) return;
    isAwake = !isAwake;
    void restart();
  });
  void restart();

  return () => {
    stopFollowingChoice();
    stopFollowingPermission();
    appState.remove();
    stop();
  };
}
