import type { LatLon } from '@core/models/position';

import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap180, wrap360 } from './angles';

export const EARTH_RADIUS_M = 6_371_000;

/** Haversine distance (Sinnott, 1984). Cambridge to Paris is 404,279 m. */
export function greatCircleM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const cosLats = Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG);
  const haversine = sinHalfLat * sinHalfLat + cosLats * sinHalfLon * sinHalfLon;
  // Rounding can push antipodes just past 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing from true north, in [0, 360). Cambridge to Paris is 156.2°. */
export function trueBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = from.lat * RAD_PER_DEG;
  const toLatRad = to.lat * RAD_PER_DEG;
  const lonRad = (to.lon - from.lon) * RAD_PER_DEG;
  const east = Math.sin(lonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonRad);
  return wrap360(Math.atan2(east, north) * DEG_PER_RAD);
}

/** The point reached by following a great circle. */
export function travel(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const arcRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = bearingDeg * RAD_PER_DEG;
  const sinLat = Math.sin(from.lat * RAD_PER_DEG);
  const cosLat = Math.cos(from.lat * RAD_PER_DEG);
  const north = Math.sin(arcRad) * Math.cos(bearingRad);
  const east = Math.sin(arcRad) * Math.sin(bearingRad);
  const outward = cosLat * Math.cos(arcRad) - sinLat * north;
  return {
    lat: Math.asin(clamp(sinLat * Math.cos(arcRad) + cosLat * north, -1, 1)) * DEG_PER_RAD,
    lon: wrap180(from.lon + Math.atan2(east, outward) * DEG_PER_RAD),
  };
}
