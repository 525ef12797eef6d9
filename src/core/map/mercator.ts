import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap180 } from '@core/geo/angles';
import type { LatLon } from '@core/models/position';

/** West, south, east, north, in degrees. */
export type Box = [number, number, number, number];

/** What the map shows. It is always flat, with north up. */
export interface MapWindow {
  centre: LatLon;
  zoom: number;
  widthPx: number;
  heightPx: number;
}

/** From the window's top left corner. */
export interface WindowPoint {
  xPx: number;
  yPx: number;
}

export const TILE_PX = 512;
/** Where Web Mercator's square ends. */
export const MAX_MAP_LAT = 85.0511;

/** The fraction of the world's width east of 180° W. */
export function worldX(lon: number): number {
  return (lon + 180) / 360;
}

/** The fraction of the world's height below its top edge. */
export function worldY(lat: number): number {
  const latRad = clamp(lat, -MAX_MAP_LAT, MAX_MAP_LAT) * RAD_PER_DEG;
  return (1 - Math.asinh(Math.tan(latRad)) / Math.PI) / 2;
}

/** Of a place's copies either side of the antimeridian, the one nearest the centre. */
export function pointInWindow(view: MapWindow, place: LatLon): WindowPoint {
  const worldPx = TILE_PX * 2 ** view.zoom;
  return {
    xPx: view.widthPx / 2 + (wrap180(place.lon - view.centre.lon) / 360) * worldPx,
    yPx: view.heightPx / 2 + (worldY(place.lat) - worldY(view.centre.lat)) * worldPx,
  };
}

export function placeInWindow(view: MapWindow, { xPx, yPx }: WindowPoint): LatLon {
  const worldPx = TILE_PX * 2 ** view.zoom;
  const y = worldY(view.centre.lat) + (yPx - view.heightPx / 2) / worldPx;
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * DEG_PER_RAD,
    lon: wrap180(view.centre.lon + ((xPx - view.widthPx / 2) / worldPx) * 360),
  };
}

export function windowShows(view: MapWindow, place: LatLon): boolean {
  const { xPx, yPx } = pointInWindow(view, place);
  return xPx >= 0 && xPx <= view.widthPx && yPx >= 0 && yPx <= view.heightPx;
}

/** The window cut into `parts` × `parts` boxes. West exceeds east across the antimeridian. */
export function windowBoxes(view: MapWindow, parts: number): Box[] {
  const corner = (column: number, row: number): LatLon =>
    placeInWindow(view, {
      xPx: (view.widthPx * column) / parts,
      yPx: (view.heightPx * row) / parts,
    });
  return Array.from({ length: parts * parts }, (_, i) => {
    const [column, row] = [i % parts, Math.floor(i / parts)];
    const [northWest, southEast] = [corner(column, row), corner(column + 1, row + 1)];
    return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
  });
}
