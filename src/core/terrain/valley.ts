import { travel } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';

import { postSpacingM, type Relief } from './relief';

/** A valley's known floor lets the ground down over this many post spacings. */
export const VALLEY_REACH_POSTS = 2;

const RINGS = 4;
const SPOKES = 16;

/** The lowest and highest ground on a circle. */
export function ringRangeM(
  relief: Relief,
  centre: LatLon,
  radiusM: number,
): { lowM: number; highM: number } {
  let lowM = Infinity;
  let highM = -Infinity;
  for (let spoke = 0; spoke < SPOKES; spoke++) {
    const { lat, lon } = travel(centre, (spoke * 360) / SPOKES, radiusM);
    const heightM = relief.heightAtM(lat, lon);
    lowM = Math.min(lowM, heightM);
    highM = Math.max(highM, heightM);
  }
  return { lowM, highM };
}

/** How far the ground falls and rises within a valley's reach of a place. */
export function surroundingsM(relief: Relief, place: LatLon): { fallM: number; riseM: number } {
  const groundM = relief.heightAtM(place.lat, place.lon);
  const reachM = VALLEY_REACH_POSTS * postSpacingM(relief, place);
  let fallM = 0;
  let riseM = 0;
  for (let ring = 1; ring <= RINGS; ring++) {
    const { lowM, highM } = ringRangeM(relief, place, (reachM * ring) / RINGS);
    fallM = Math.max(fallM, groundM - lowM);
    riseM = Math.max(riseM, highM - groundM);
  }
  return { fallM, riseM };
}

/**
 * How far below the grid the real ground can lie. A valley has walls, and drains to ground not much
 * higher than its floor; so a plain or a summit has no room at all.
 */
export function valleyRoomM(relief: Relief, place: LatLon): number {
  const { fallM, riseM } = surroundingsM(relief, place);
  return Math.min(riseM, fallM + riseM / 10);
}
