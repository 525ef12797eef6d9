import { geoidHeightM } from '@core/geo/geoid';
import type { Position } from '@core/models/position';

export interface Fix {
  position: Position;
  /** From true north; null at rest, where a receiver's course is noise. */
  trackDeg: number | null;
  isRough: boolean;
  /** How long the fix stands for "here" if no other follows. */
  lifeS: number;
}

export interface LocationListener {
  onFix(fix: Fix): void;
  onLoss(reason: 'denied' | 'unavailable'): void;
}

/** The fields that expo-location and browsers share. */
interface Coords {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  altitude: number | null;
  altitudeAccuracy: number | null;
  heading: number | null;
  speed: number | null;
}

interface Receiver {
  altitudeDatum: 'ellipsoid' | 'sea';
  lifeAtRestS: number;
}

const MOVING_M_PER_S = 2;
const LIFE_MOVING_S = 30;
/** Approximate location is good to 2 km on Android, and to a few on iOS. */
const ROUGH_M = 1000;

export function fixFrom(coords: Coords, receiver: Receiver): Fix {
  const { altitude, altitudeAccuracy, heading, speed } = coords;
  const place = { lat: coords.latitude, lon: coords.longitude };
  // "No altitude" is null in browsers, exactly 0 on Android and a negative accuracy on iOS.
  const hasAltitude = !!altitude && (altitudeAccuracy ?? 0) >= 0;
  const geoidM = receiver.altitudeDatum === 'ellipsoid' ? geoidHeightM(place) : 0;
  const isMoving = (speed ?? 0) >= MOVING_M_PER_S;
  return {
    position: hasAltitude
      ? { ...place, altitudeM: altitude - geoidM, altitudeRef: 'msl' }
      : { ...place, altitudeM: 0, altitudeRef: 'agl' },
    trackDeg: isMoving && heading !== null && heading >= 0 ? heading : null,
    isRough: (coords.accuracy ?? 0) >= ROUGH_M,
    lifeS: isMoving ? LIFE_MOVING_S : receiver.lifeAtRestS,
  };
}
