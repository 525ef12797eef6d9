import { Asset } from 'expo-asset';
import { Map, addProtocol, type MapOptions } from 'maplibre-gl';

import { STORED_TILES_URL } from '@core/map/tiles';
import type { LatLon } from '@core/models/position';
import { t } from '@lib/i18n';

import { MAP_ZOOMS } from './canvasProps';
import { GRID_IMAGE } from './mapStyle';

const LONG_PRESS_MS = 550;

addProtocol('stored', async ({ url }) => {
  const tile = await caches.match(url.replace('stored:', 'https:'));
  // On a 404 MapLibre quietly falls back to a wider tile.
  if (!tile) throw Object.assign(new Error('Tile not stored'), { status: 404 });
  return { data: await tile.arrayBuffer() };
});

/** A flat, north-up map that reads tiles only from the browser's cache. Throws without WebGL. */
export function createWebMap(options: Pick<MapOptions, 'container' | 'style'>): Map {
  const map = new Map({
    ...options,
    minZoom: MAP_ZOOMS.min,
    maxZoom: MAP_ZOOMS.max,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    locale: { 'Map.Title': t('map.canvas') },
    transformRequest: (url) =>
      url.startsWith(STORED_TILES_URL) ? { url: url.replace('https:', 'stored:') } : undefined,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // All that is needed of MapLibre's style sheet, which every screen would have to wait for.
  Object.assign(map.getCanvasContainer().style, { touchAction: 'none', userSelect: 'none' });
  Object.assign(map.getCanvas().style, { display: 'block', cursor: 'grab', outlineOffset: '-3px' });

  const grid = new Image();
  grid.src = Asset.fromModule(GRID_IMAGE.source).uri;
  map.on('style.load', () => {
    const add = (): unknown =>
      map.style && !map.hasImage(GRID_IMAGE.name) && map.addImage(GRID_IMAGE.name, grid);
    if (grid.complete) add();
    else grid.onload = add;
  });
  return map;
}

/** A right click, or a finger or the mouse held still. Returns a function that stops listening. */
export function watchLongPress(map: Map, listener: (place: LatLon) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);
  const subscriptions = [
    ...(['mousedown', 'touchstart'] as const).map((type) =>
      map.on(type, ({ lngLat, originalEvent: event }) => {
        cancel();
        const isSingle = 'touches' in event ? event.touches.length === 1 : event.button === 0;
        if (!isSingle || event.target !== map.getCanvas()) return;
        timer = setTimeout(listener, LONG_PRESS_MS, { lat: lngLat.lat, lon: lngLat.wrap().lng });
      }),
    ),
    ...(['mouseup', 'mouseout', 'touchend', 'touchcancel', 'movestart'] as const).map((type) =>
      map.on(type, cancel),
    ),
    map.on('contextmenu', ({ lngLat }) => {
      cancel();
      listener({ lat: lngLat.lat, lon: lngLat.wrap().lng });
    }),
  ];
  return () => {
    cancel();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}
