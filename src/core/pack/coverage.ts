import { RAD_PER_DEG, clamp, wrap180 } from '@core/geo/angles';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';
import type { Job } from '@core/work/job';

import { cachedReader } from './cache';
import { decodeColumns, encodeColumns, type Columns } from './columns';
import { OVERVIEW_FILE } from './landmarkCells';
import type { Pack } from './reader';
import type { PackEntry } from './writer';

const KEY = 'coverage';
const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;
const REACH_UNIT_M = 400;
export const MAX_REACH_M = 100_000;

const OUTLINE = { lat: 'f32', lon: 'f32', reach: 'u8', ringEnd: 'u32' } as const;

export interface OutlinePoint extends LatLon {
  /** How far beyond the outline here still counts: far out to sea, but not over a border. */
  reachM: number;
}

/** Each ring repeats its first point, and stays on one side of the antimeridian. */
export function coverageEntry(rings: readonly OutlinePoint[][]): PackEntry {
  const points = rings.flat();
  let end = 0;
  const bytes = encodeColumns(OUTLINE, {
    lat: points.map(({ lat }) => lat),
    lon: points.map(({ lon }) => lon),
    // At least one unit, since the outline is itself simplified.
    reach: points.map(({ reachM }) => clamp(reachM, REACH_UNIT_M, MAX_REACH_M) / REACH_UNIT_M),
    ringEnd: rings.map((ring) => (end += ring.length)),
  });
  return { key: KEY, file: OVERVIEW_FILE, bytes };
}

const readOutline = cachedReader(Infinity, (bytes) => decodeColumns(OUTLINE, bytes));

/** Whether a place is in the United States, or on the waters beside it. */
export function* isCovered(pack: Pack, place: LatLon): Job<boolean> {
  const outline = yield* readOutline(pack, KEY);
  if (isInside(outline, place)) return true;
  yield;
  return isWithinReach(outline, place);
}

/** Counts the edges due north. */
function isInside({ lat, lon, ringEnd }: Columns<typeof OUTLINE>, place: LatLon): boolean {
  const placeLon = place.lon;
  let inside = false;
  for (let ring = 0, at = 1; ring < ringEnd.length; ring++, at++) {
    for (const end = ringEnd[ring]!; at < end; at++) {
      const fromLon = lon[at - 1]!;
      const toLon = lon[at]!;
      if (fromLon > placeLon === toLon > placeLon) continue;
      const along = (placeLon - fromLon) / (toLon - fromLon);
      if (lat[at - 1]! + along * (lat[at]! - lat[at - 1]!) > place.lat) inside = !inside;
    }
  }
  return inside;
}

function isWithinReach(outline: Columns<typeof OUTLINE>, place: LatLon): boolean {
  const { lat, lon, reach, ringEnd } = outline;
  const eastScale = Math.cos(place.lat * RAD_PER_DEG);
  const bandDeg = MAX_REACH_M / M_PER_DEG;
  for (let ring = 0, at = 1; ring < ringEnd.length; ring++, at++) {
    for (const end = ringEnd[ring]!; at < end; at++) {
      const fromY = lat[at - 1]! - place.lat;
      const toY = lat[at]! - place.lat;
      if ((fromY > bandDeg && toY > bandDeg) || (fromY < -bandDeg && toY < -bandDeg)) continue;
      const fromX = wrap180(lon[at - 1]! - place.lon) * eastScale;
      const stepX = (lon[at]! - lon[at - 1]!) * eastScale;
      const stepY = toY - fromY;
      const along = clamp(-(fromX * stepX + fromY * stepY) / (stepX ** 2 + stepY ** 2) || 0, 0, 1);
      const distanceM = Math.hypot(fromX + along * stepX, fromY + along * stepY) * M_PER_DEG;
      if (distanceM <= Math.min(reach[at - 1]!, reach[at]!) * REACH_UNIT_M) return true;
    }
  }
  return false;
}
