import * as fc from 'fast-check';

import { travel } from '@core/geo/sphere';

import { boxAround, boxInWindow } from './area';
import { isMapArea } from './areaRecord';
import { closestZoomWithin, countTiles, tilesFill, tilePaths } from './tiles';

const DENVER = { lat: 39.7392, lon: -104.9903 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const places = fc.record({ lat: between(-60, 71), lon: between(-170, 170) });
const windowAt = (centre, zoom) => ({ centre, zoom, widthPx: 390, heightPx: 700 });

/** The usual slippy-map formula, in another form than the app's. */
function tileOf({ lat, lon }, zoom) {
  const y = 0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
  return [zoom, Math.floor((lon / 360 + 0.5) * 2 ** zoom), Math.floor(y * 2 ** zoom)].join('/');
}

test('the whole world has 4 to the power of the zoom tiles', () => {
  expect(countTiles({ bbox: [-180, -90, 180, 90], minZoom: 2, maxZoom: 4 })).toBe(16 + 64 + 256);
});

test('an area lists each tile once, and has one for every place within its radius', () => {
  fc.assert(
    fc.property(places, between(1e3, 2e5), between(0, 360), (centre, radiusM, bearingDeg) => {
      const extent = { bbox: boxAround(centre, radiusM), minZoom: 3, maxZoom: 9 };
      const paths = tilePaths(extent);
      expect(new Set(paths).size).toBe(countTiles(extent));
      const edge = travel(centre, bearingDeg, radiusM * 0.999);
      const nudged = { lat: edge.lat + 1e-7, lon: edge.lon + 1e-7 };
      for (const zoom of [3, 6, 9]) expect(paths).toContain(tileOf(nudged, zoom));
    }),
    { seed: 2 },
  );
});

test('boxes stop at the antimeridian and the poles', () => {
  expect(boxAround({ lat: 51.9, lon: 179.9 }, 50_000)[2]).toBe(180);
  const bbox = boxAround({ lat: 90, lon: 0 }, 200_000);
  const area = { id: 'a', name: 'Pole', bbox, minZoom: 2, maxZoom: 4, bytes: 0, fault: null };
  expect(isMapArea({ ...area, state: 'ready' })).toBe(true);
  expect(isMapArea({ ...area, state: 'ready', bbox: [0, 0, NaN, 0] })).toBe(false);
});

test('the suggested zoom is the closest that fits', () => {
  const bbox = boxAround(DENVER, 25_000);
  const maxZoom = closestZoomWithin(bbox, 600);
  expect(countTiles({ bbox, minZoom: 2, maxZoom })).toBeLessThanOrEqual(600);
  expect(countTiles({ bbox, minZoom: 2, maxZoom: maxZoom + 1 })).toBeGreaterThan(600);
});

describe('coverage', () => {
  const area = { bbox: boxAround(DENVER, 10_000), minZoom: 8, maxZoom: 12 };

  test.each([
    ['inside', DENVER, 12, true],
    ['closer than its closest zoom', DENVER, 16, true],
    ['with its edge in view', DENVER, 9, false],
    ['wider than its widest zoom', DENVER, 7, false],
    ['elsewhere', { lat: 47.6, lon: -122.3 }, 12, false],
  ])('%s', (_, centre, zoom, expected) => {
    expect(tilesFill([area], windowAt(centre, zoom))).toBe(expected);
  });

  test('an area made from a window fills that window', () => {
    const view = windowAt(DENVER, 9.3);
    expect(tilesFill([{ bbox: boxInWindow(view), minZoom: 2, maxZoom: 11 }], view)).toBe(true);
  });
});
