import { wrap180 } from '@core/geo/angles';
import type { Landmark } from '@core/models/landmark';
import { M_PER_DEG, pinReachDeg, type Pin } from '@core/terrain/cell';
import { postSpacingM, type Relief } from '@core/terrain/relief';

const SUMMIT_REACH_POSTS = 1.5;

/** Null unless the landmark's height is believable and tells more than the grid does. */
export function pinOf(grid: Relief, landmark: Landmark): Pin | null {
  const { lat, lon, elevationM: heightM } = landmark;
  if (heightM === null || landmark.kind !== 'peak') return null;
  const spacingM = postSpacingM(grid, landmark);
  const liftM = heightM - grid.heightAtM(lat, lon);
  if (spacingM === 0 || liftM < 1) return null;
  const reachM = Math.min(M_PER_DEG / 8, Math.max(SUMMIT_REACH_POSTS * spacingM, 2 * liftM));
  return { lat, lon, heightM, reachM, isSummit: true };
}

/** The cells that a pin reaches into, each with the pin on its side of the antimeridian. */
export function cellsReached(pin: Pin): { south: number; west: number; pin: Pin }[] {
  const [lonDeg, latDeg] = pinReachDeg(pin);
  const cells = [];
  for (let south = Math.floor(pin.lat - latDeg); south < pin.lat + latDeg; south++) {
    for (let lon = Math.floor(pin.lon - lonDeg); lon < pin.lon + lonDeg; lon++) {
      const west = wrap180(lon);
      cells.push({ south, west, pin: { ...pin, lon: pin.lon + (west - lon) } });
    }
  }
  return cells;
}
