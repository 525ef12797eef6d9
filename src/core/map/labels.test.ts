import * as fc from 'fast-check';

import { thinLabels } from './labels';
import { placeInWindow } from './mercator';

const VIEW = { centre: { lat: 40, lon: -105 }, zoom: 9, widthPx: 400, heightPx: 600 };
const RAIL = { x: 340, y: 300, width: 48, height: 200 };
const RULES = {
  sizeOf: () => ({ width: 80, height: 44 }),
  footPx: 5,
  obstacles: [RAIL],
  viewpoint: { lat: 0, lon: 0 },
  maxLabels: 80,
  selected: null,
};

const at = (id, xPx, yPx, prominence) => ({
  id,
  prominence,
  ...placeInWindow(VIEW, { xPx, yPx }),
  rect: { x: xPx - 40, y: yPx - 39, width: 80, height: 44 },
});
const ids = (landmarks) => landmarks.map(({ id }) => id);
const gapPx = (a, b) =>
  Math.max(a.x - b.x - b.width, b.x - a.x - a.width, a.y - b.y - b.height, b.y - a.y - a.height);

test('labels never overlap, and one is dropped only for a control or a better label', () => {
  const spot = fc.tuple(
    fc.integer({ min: 41, max: 359 }),
    fc.integer({ min: 40, max: 599 }),
    fc.nat(255),
  );
  fc.assert(
    fc.property(fc.array(spot, { maxLength: 60, size: 'max' }), (spots) => {
      const all = spots.map((values, i) => at(`n${i}`, ...values));
      const kept = thinLabels(all, VIEW, RULES);
      for (const one of all) {
        const rivals = kept.filter((other) => other !== one && other.prominence >= one.prominence);
        const nearestPx = Math.min(
          gapPx(one.rect, RAIL),
          ...rivals.map(({ rect }) => gapPx(one.rect, rect)),
        );
        if (kept.includes(one)) expect(nearestPx).toBeGreaterThanOrEqual(4);
        else expect(nearestPx).toBeLessThanOrEqual(4);
      }
    }),
    { seed: 3 },
  );
});

test('the cap keeps the most prominent, and a label cut by the edge is left out', () => {
  const all = [at('low', 100, 100, 1), at('high', 100, 200, 9), at('cut', 10, 300, 99)];
  expect(ids(thinLabels(all, VIEW, { ...RULES, maxLabels: 1 }))).toEqual(['high']);
});

test('a label may stand on the viewpoint, but not cover it', () => {
  const [here, below] = [at('here', 200, 300, 1), at('below', 200, 325, 99)];
  expect(ids(thinLabels([here, below], VIEW, { ...RULES, viewpoint: here }))).toEqual(['here']);
});

test('the selected landmark beats a better one, is listed once, and only while in view', () => {
  const [pond, peak] = [at('pond', 100, 100, 1), at('peak', 110, 100, 200)];
  expect(ids(thinLabels([peak, pond], VIEW, { ...RULES, selected: pond }))).toEqual(['pond']);
  const away = at('away', 900, 100, 1);
  expect(ids(thinLabels([peak], VIEW, { ...RULES, selected: away }))).toEqual(['peak']);
});
