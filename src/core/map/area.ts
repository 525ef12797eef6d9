import { DEG_PER_RAD, RAD_PER_DEG, clamp } from '@core/geo/angles';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';

import { MAX_MAP_LAT, TILE_PX, placeInWindow, type Box, type MapWindow } from './mercator';

/** The tiles of an area. Its box never crosses the antimeridian. */
export interface AreaExtent {
  bbox: Box;
  minZoom: number;
  maxZoom: number;
}

export const AREA_STATES = ['queued', 'downloading', 'ready', 'failed'] as const;

export const AREA_FAULTS = [
  'unreachable',
  'stalled',
  'tokenRefused',
  'rateLimited',
  'serverError',
  'diskFull',
  'storage',
  'interrupted',
  'tilesMissing',
] as const;
export type AreaFault = (typeof AREA_FAULTS)[number];

export interface MapArea extends AreaExtent {
  id: string;
  name: string;
  state: (typeof AREA_STATES)[number];
  bytes: number;
  /** A code, never the provider's own words: those can quote a URL with the token in it. */
  fault: AreaFault | null;
}

export const AREA_ZOOMS = { min: 2, max: 16 } as const;

function clippedBox({ lon }: LatLon, halfWidthDeg: number, south: number, north: number): Box {
  return [
    Math.max(-180, lon - halfWidthDeg),
    clamp(south, -MAX_MAP_LAT, MAX_MAP_LAT),
    Math.min(180, lon + halfWidthDeg),
    clamp(north, -MAX_MAP_LAT, MAX_MAP_LAT),
  ];
}

/** The box that holds a circle, cut off at the antimeridian. */
export function boxAround(centre: LatLon, radiusM: number): Box {
  const arcRad = radiusM / EARTH_RADIUS_M;
  const halfWidthRad = Math.asin(
    Math.min(1, Math.sin(arcRad) / Math.cos(centre.lat * RAD_PER_DEG)),
  );
  const arcDeg = arcRad * DEG_PER_RAD;
  return clippedBox(centre, halfWidthRad * DEG_PER_RAD, centre.lat - arcDeg, centre.lat + arcDeg);
}

/** What a window shows, cut off at the antimeridian. */
export function boxInWindow(view: MapWindow): Box {
  const latAt = (yPx: number): number => placeInWindow(view, { xPx: 0, yPx }).lat;
  const halfWidthDeg = (180 * view.widthPx) / (TILE_PX * 2 ** view.zoom);
  return clippedBox(view.centre, halfWidthDeg, latAt(view.heightPx), latAt(0));
}
