import * as fc from 'fast-check';

import { wrap180 } from '@core/geo/angles';

import { placeInWindow, pointInWindow, windowBoxes, windowShows, worldX, worldY } from './mercator';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const windowAt = (lat, lon, zoom) => ({ centre: { lat, lon }, zoom, widthPx: 400, heightPx: 800 });

test('agrees with EPSG Guidance Note 7-2’s example for Pseudo-Mercator', () => {
  const worldM = 2 * Math.PI * 6378137;
  expect((worldX(-(100 + 20 / 60)) - 0.5) * worldM).toBeCloseTo(-11169055.58, 1);
  expect((0.5 - worldY(24 + 22 / 60 + 54.433 / 3600)) * worldM).toBeCloseTo(2800000, 1);
});

test('a pixel maps to a place and back', () => {
  const view = fc.tuple(between(-60, 70), between(-180, 180), between(2, 17));
  fc.assert(
    fc.property(view, between(0, 400), between(0, 800), (camera, xPx, yPx) => {
      const at = windowAt(...camera);
      const back = pointInWindow(at, placeInWindow(at, { xPx, yPx }));
      expect(back.xPx).toBeCloseTo(xPx, 3);
      expect(back.yPx).toBeCloseTo(yPx, 3);
    }),
    { seed: 1 },
  );
});

test('a window over the antimeridian shows both sides, and its boxes span it once', () => {
  const view = windowAt(51.9, 179.9, 8);
  expect(windowShows(view, { lat: 51.9, lon: -179.9 })).toBe(true);
  expect(windowShows(view, { lat: 51.9, lon: -179 })).toBe(false);
  const widthsDeg = windowBoxes(view, 2).map(([west, , east]) => wrap180(east - west));
  expect(widthsDeg).toEqual(Array(4).fill(expect.closeTo((200 * 360) / 512 / 2 ** 8, 6)));
});
