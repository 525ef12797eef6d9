import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
  type LocationSubscription,
} from 'expo-location';
import { Platform } from 'react-native';

import { fixFrom, type LocationListener } from './fix';

const OLDEST_FIX_MS = 30_000;
/** Phones report even at rest, so this much silence is a lost signal. */
const LIFE_AT_REST_S = 120;

let hasAsked = false;

/** Android reports a lapsed "Only this time" as it does a first refusal, so each gets one prompt a launch. */
function isUnsettled({ status, canAskAgain }: LocationPermissionResponse): boolean {
  return status === 'undetermined' || (status === 'denied' && canAskAgain && !hasAsked);
}

/** Never prompts. */
export async function isLocationDenied(): Promise<boolean> {
  const permission = await getForegroundPermissionsAsync();
  return permission.status === 'denied' && !isUnsettled(permission);
}

/** Phones change permissions in Settings, and the return to the app is the signal. */
export function onLocationPermissionChange(_listener: () => void): () => void {
  return () => {};
}

/** `mayAskAgain` lets the system prompt a user who has refused before. */
export function watchLocation(listener: LocationListener, mayAskAgain: boolean): () => void {
  let isStopped = false;
  let subscription: LocationSubscription | undefined;
  let previousMs = -Infinity;

  function onLocation({ coords, timestamp }: LocationObject): void {
    // A watch may open with a cached fix. A run of fixes is live even if the phone's clock is off.
    const isInRun = timestamp > previousMs && timestamp - previousMs < OLDEST_FIX_MS;
    previousMs = timestamp;
    if (isStopped || (Date.now() - timestamp > OLDEST_FIX_MS && !isInRun)) return;
    const altitudeDatum = Platform.OS === 'android' ? 'ellipsoid' : 'sea';
    listener.onFix(fixFrom(coords, { altitudeDatum, lifeAtRestS: LIFE_AT_REST_S }));
  }

  function onError(): void {
    if (!isStopped) listener.onLoss('unavailable');
  }

  async function start(): Promise<void> {
    let permission = await getForegroundPermissionsAsync();
    if (isUnsettled(permission) || (permission.status === 'denied' && mayAskAgain)) {
      hasAsked = true;
      permission = await requestForegroundPermissionsAsync();
    }
    if (isStopped) return;
    if (permission.status !== 'granted') return listener.onLoss('denied');
    subscription = await watchPositionAsync(
      // The settings dialog asks for network location, which GPS doesn't need.
      {
        accuracy: Accuracy.High,
        timeInterval: 1000,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      onLocation,
      onError,
    );
    if (isStopped) subscription.remove();
  }

  start().catch(onError);
  return () => {
    isStopped = true;
    subscription?.remove();
  };
}
