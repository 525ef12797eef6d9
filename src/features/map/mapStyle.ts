import type { StyleSpecification } from 'maplibre-gl';
import { feature } from 'topojson-client';
import atlas from 'us-atlas/states-10m.json';

import type { MapArea } from '@core/map/area';
import { TILE_PX } from '@core/map/mercator';
import { STORED_TILES_URL } from '@core/map/tiles';
import { MAP_COLORS } from '@ui/theme';

export const GRID_IMAGE = { name: 'grid', source: require('../../../assets/map/grid.png') };

const topology = atlas as unknown as Parameters<typeof feature>[0];
const STATES = feature(topology, 'states');

/** The one style of phones and browsers: the states under a grid, and the stored tiles above. */
export function mapStyle(isDark: boolean, areas: readonly MapArea[]): StyleSpecification {
  const colors = MAP_COLORS[isDark ? 'dark' : 'light'];
  const style: StyleSpecification = {
    version: 8,
    sources: { states: { type: 'geojson', data: STATES, maxzoom: 10 } },
    layers: [
      { id: 'outside', type: 'background', paint: { 'background-color': colors.outside } },
      { id: 'land', type: 'fill', source: 'states', paint: { 'fill-color': colors.land } },
      { id: 'grid', type: 'background', paint: { 'background-pattern': GRID_IMAGE.name } },
      {
        id: 'borders',
        type: 'line',
        source: 'states',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors.border,
          'line-width': ['interpolate', ['linear'], ['zoom'], 2, 0.5, 8, 1.5],
        },
      },
    ],
  };
  // Where areas overlap, the more detailed one lies on top.
  for (const { id, bbox, minZoom, maxZoom } of [...areas].sort((a, b) => a.maxZoom - b.maxZoom)) {
    style.sources[id] = {
      type: 'raster',
      tiles: [`${STORED_TILES_URL}{z}/{x}/{y}`],
      tileSize: TILE_PX,
      bounds: bbox,
      minzoom: minZoom,
      maxzoom: maxZoom,
    };
    const paint = { 'raster-brightness-max': isDark ? 0.7 : 1, 'raster-fade-duration': 0 };
    style.layers.push({ id, type: 'raster', source: id, paint });
  }
  return style;
}
