import { fixFrom, type LocationListener } from './fix';

// expo-location's web watcher goes silent once the camera is on, so this uses the browser's own.

async function permission(): Promise<PermissionStatus | null> {
  try {
    return await navigator.permissions.query({ name: 'geolocation' });
  } catch {
    // Safari before 16, and pages served without HTTPS, can't be asked.
    return null;
  }
}

export async function isLocationDenied(): Promise<boolean> {
  return (await permission())?.state === 'denied';
}

export function onLocationPermissionChange(listener: () => void): () => void {
  const status = permission();
  void status.then((found) => found?.addEventListener('change', listener));
  return () => void status.then((found) => found?.removeEventListener('change', listener));
}

export function watchLocation(listener: LocationListener, _mayAskAgain: boolean): () => void {
  const altitudeDatum = navigator.userAgent.includes('Android') ? 'ellipsoid' : 'sea';
  const watchId = navigator.geolocation.watchPosition(
    // Browsers report only changes, so at rest silence is no sign of a lost signal.
    ({ coords }) => listener.onFix(fixFrom(coords, { altitudeDatum, lifeAtRestS: Infinity })),
    (error) => listener.onLoss(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
