import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import {
  Orientation,
  addOrientationChangeListener,
  getOrientationAsync,
} from 'expo-screen-orientation';

import { UNCALIBRATED_DEG } from '@core/attitude/reading';

/** UIKit names a landscape after the side that the device's bottom edge is on. */
const SCREEN_TURN_DEG: Partial<Record<Orientation, number>> = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

/** The middle of each of expo-location's levels: over 50°, up to 50°, up to 35°, up to 20°. */
const LEVEL_ERROR_DEG = [UNCALIBRATED_DEG, 42, 27, 10];

/**
 * How the interface is turned. DeviceMotion's `orientation` cannot say on iOS: it is the way that
 * the device is held, whatever the rotation lock, and 0 whenever it lies flat.
 */
export function watchScreenTurn(onTurn: (screenTurnDeg: number) => void): () => void {
  function report(orientation: Orientation): void {
    const screenTurnDeg = SCREEN_TURN_DEG[orientation];
    if (screenTurnDeg !== undefined) onTurn(screenTurnDeg);
  }
  const subscription = addOrientationChangeListener(({ orientationInfo }) =>
    report(orientationInfo.orientation),
  );
  void getOrientationAsync().then(report);
  return () => subscription.remove();
}

/** Core Location's own estimate of the compass's error. Silent without location permission. */
export function watchSystemError(onError: (errorDeg: number | undefined) => void): () => void {
  const started = getForegroundPermissionsAsync()
    .then(({ granted }) =>
      granted ? watchHeadingAsync(({ accuracy }) => onError(LEVEL_ERROR_DEG[accuracy])) : null,
    )
    // The field and the gyroscope still give an estimate.
    .catch(() => null);
  return () => void started.then((subscription) => subscription?.remove());
}
