import { clamp } from '@core/geo/angles';

import { AREA_ZOOMS, type AreaExtent } from './area';
import { placeInWindow, worldX, worldY, type Box, type MapWindow } from './mercator';

export const AREA_TILE_LIMIT = 3000;
/** An assumed mean for a 512-pixel outdoor map tile. */
export const TYPICAL_TILE_BYTES = 80_000;

/**
 * Tiles are stored and drawn under a host that cannot exist (RFC 2606), followed by `z/x/y`. So the
 * map cannot reach a server by itself, and nothing stored holds the provider's address or token.
 */
export const STORED_TILES_URL = 'https://map-areas.invalid/tiles/';

/** First and last column, first and last row. */
function tileRange([west, south, east, north]: Box, zoom: number): Box {
  const index = (fraction: number): number =>
    clamp(Math.floor(fraction * 2 ** zoom), 0, 2 ** zoom - 1);
  return [index(worldX(west)), index(worldX(east)), index(worldY(north)), index(worldY(south))];
}

export function countTiles({ bbox, minZoom, maxZoom }: AreaExtent): number {
  let count = 0;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const [left, right, top, bottom] = tileRange(bbox, zoom);
    count += (right - left + 1) * (bottom - top + 1);
  }
  return count;
}

/** Every tile of an area as `z/x/y`, widest first. */
export function tilePaths({ bbox, minZoom, maxZoom }: AreaExtent): string[] {
  const paths: string[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const [left, right, top, bottom] = tileRange(bbox, zoom);
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) paths.push(`${zoom}/${x}/${y}`);
    }
  }
  return paths;
}

/** The closest zoom at which a box needs no more than `tileBudget` tiles in all. */
export function closestZoomWithin(bbox: Box, tileBudget: number): number {
  const minZoom = AREA_ZOOMS.min;
  let maxZoom: number = AREA_ZOOMS.max;
  while (maxZoom > minZoom && countTiles({ bbox, minZoom, maxZoom }) > tileBudget) maxZoom--;
  return maxZoom;
}

const SAMPLES_A_SIDE = 9;

/** Whether the areas' tiles fill a window. */
export function tilesFill(areas: readonly AreaExtent[], view: MapWindow): boolean {
  // MapLibre draws raster tiles of the nearest zoom, and enlarges an area's closest ones.
  const viewZoom = Math.round(view.zoom);
  const drawn = areas.filter((area) => area.minZoom <= viewZoom);
  for (let i = 0; i < SAMPLES_A_SIDE ** 2; i++) {
    const { lat, lon } = placeInWindow(view, {
      xPx: (view.widthPx * (i % SAMPLES_A_SIDE)) / (SAMPLES_A_SIDE - 1),
      yPx: (view.heightPx * Math.floor(i / SAMPLES_A_SIDE)) / (SAMPLES_A_SIDE - 1),
    });
    const hasTile = ({ bbox, maxZoom }: AreaExtent): boolean => {
      const zoom = Math.min(viewZoom, maxZoom);
      const [left, right, top, bottom] = tileRange(bbox, zoom);
      const [x, , y] = tileRange([lon, lat, lon, lat], zoom);
      return x >= left && x <= right && y >= top && y <= bottom;
    };
    if (!drawn.some(hasTile)) return false;
  }
  return true;
}
