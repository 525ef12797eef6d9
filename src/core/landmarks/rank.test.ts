import * as fc from 'fast-check';

import { LANDMARK_KINDS } from '@core/models/landmark';

import { rankOf } from './rank';

describe('rankOf', () => {
  it('prefers the more prominent and, of far places, the nearer, whatever the kind and angle', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LANDMARK_KINDS),
        fc.integer({ min: 0, max: 254 }),
        fc.integer({ min: 20_000, max: 20_000_000 }),
        fc.double({ min: -90, max: 90, noNaN: true }),
        (kind, prominence, distanceM, angleDeg) => {
          const rank = rankOf(kind, prominence, distanceM, angleDeg);
          expect(rankOf(kind, prominence + 1, distanceM, angleDeg)).toBeGreaterThan(rank);
          expect(rankOf(kind, prominence, distanceM + 100, angleDeg)).toBeLessThan(rank);
        },
      ),
      { seed: 1 },
    );
  });

  it('keeps a near, dominant summit ahead of a somewhat greater one far behind it', () => {
    expect(rankOf('peak', 150, 8_000, 6)).toBeGreaterThan(rankOf('peak', 190, 120_000, 1));
  });

  it('does not let a knoll win by being overhead', () => {
    expect(rankOf('peak', 80, 300, 40)).toBeLessThan(rankOf('peak', 150, 40_000, 2));
  });

  it('does not take a slope for a view from the air', () => {
    expect(rankOf('city', 200, 100, -8) - rankOf('city', 200, 100, 0)).toBeLessThan(3);
  });

  it('puts a peak before a town from the ground, and the town first from the air', () => {
    expect(rankOf('peak', 170, 60_000, 2)).toBeGreaterThan(rankOf('city', 170, 10_000, 0));
    expect(rankOf('peak', 170, 60_000, -7)).toBeLessThan(rankOf('city', 170, 60_000, -8));
  });
});
