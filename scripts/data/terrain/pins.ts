import { wrap180 } from '@core/geo/angles';
import type { Landmark } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';
import { pinReachDeg, type Pin } from '@core/terrain/cell';
import { postSpacingM, type Relief } from '@core/terrain/relief';
import { VALLEY_REACH_POSTS, surroundingsM, valleyRoomM } from '@core/terrain/valley';

/** A summit's reach: a share of the post spacing, and a run that keeps its own slope under 34°. */
const SUMMIT_REACH_POSTS = 0.4;
const SUMMIT_REACH_PER_LIFT = 3;
/** A lone butte can stand this far above a grid that shows nothing of it. */
const LONE_SUMMIT_M = 150;
/** Ship Rock stands four times as high above the 30″ grid as the grid around it varies. */
const LIFT_PER_RANGE = 4;
/** Of the fall around it, most summits of known height stand more than this share above the grid. */
const LIFT_PER_FALL = 0.2;
/** Less than this is within the error of the sources. */
const SOURCE_ERROR_M = 15;

/** Null unless the landmark's height is believable, and tells more than the grid does. */
export function pinOf(grid: Relief, landmark: Landmark): Pin | null {
  const { kind, lat, lon } = landmark;
  // A park's point may be anywhere in it, and a dam's height may be its crest's.
  if (kind === 'park' || kind === 'structure') return null;
  const heightM = landmark.elevationM ?? (kind === 'peak' ? likelySummitM(grid, landmark) : null);
  if (heightM === null) return null;
  const spacingM = postSpacingM(grid, landmark);
  const liftM = heightM - grid.heightAtM(lat, lon);
  if (spacingM === 0) return null;

  if (kind === 'peak') {
    if (liftM < 1 || !canStandSoHigh(grid, landmark, liftM)) return null;
    const reachM = SUMMIT_REACH_POSTS * spacingM + SUMMIT_REACH_PER_LIFT * liftM;
    return { lat, lon, heightM, reachM, isSummit: true };
  }
  if (-liftM < SOURCE_ERROR_M || -liftM > valleyRoomM(grid, landmark)) return null;
  return { lat, lon, heightM, reachM: VALLEY_REACH_POSTS * spacingM, isSummit: false };
}

/** A summit with no listed height is still a top, which the grid rounds off as it does the others. */
function likelySummitM(grid: Relief, place: LatLon): number | null {
  const liftM = LIFT_PER_FALL * surroundingsM(grid, place).fallM;
  return liftM < SOURCE_ERROR_M ? null : grid.heightAtM(place.lat, place.lon) + liftM;
}

/** Guards against feet given as metres, and summits listed in the wrong place. */
function canStandSoHigh(grid: Relief, place: LatLon, liftM: number): boolean {
  if (liftM <= LONE_SUMMIT_M) return true;
  // The most that real summits stand above their grid: 640 m at 30″, and 2,900 m at 300″.
  if (liftM > 400 + 0.6 * postSpacingM(grid, place)) return false;
  const { fallM, riseM } = surroundingsM(grid, place);
  return liftM <= LONE_SUMMIT_M + LIFT_PER_RANGE * (fallM + riseM);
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
