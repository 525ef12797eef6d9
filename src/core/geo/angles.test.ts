import * as fc from 'fast-check';

import { clamp, wrap180, wrap360 } from './angles';

test.each([
  [0, 0, 0],
  [-0, 0, 0],
  [360, 0, 0],
  [-360, 0, 0],
  [180, 180, -180],
  [-180, 180, -180],
  [-1, 359, -1],
  [725.5, 5.5, 5.5],
  [-1e-15, 0, 0],
])('%d wraps to %d and %d', (deg, full, signed) => {
  expect([wrap360(deg), wrap180(deg)]).toEqual([full, signed]);
});

test('wrapping keeps the direction and stays in range', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e5, max: 1e5, noNaN: true }), (deg) => {
      expect(wrap360(deg) >= 0 && wrap360(deg) < 360).toBe(true);
      expect(wrap180(deg) >= -180 && wrap180(deg) < 180).toBe(true);
      for (const wrapped of [wrap360(deg), wrap180(deg)]) {
        expect(Math.sin(((wrapped - deg) * Math.PI) / 360)).toBeCloseTo(0, 9);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('clamp keeps what is inside and limits the rest', () => {
  expect([-2, -1, 0.5, 3, 4].map((value) => clamp(value, -1, 3))).toEqual([-1, -1, 0.5, 3, 3]);
});
