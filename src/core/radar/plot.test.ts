import { testLandmark } from '@test/pack';

import { sortedBy } from './order';
import { clearestBearingDeg, dotNearest, plotDots } from './plot';

function seen(bearingDeg, distanceM, kind = 'peak') {
  const landmark = testLandmark({ name: `${kind} ${bearingDeg} ${distanceM}`, kind });
  return { landmark, bearingDeg, distanceM, elevationAngleDeg: 0, visible: true, rank: 0 };
}

const crowd = Array.from({ length: 5000 }, (_, at) => seen((at * 137.5) % 360, (at * 7919) % 1e5));

test('east is to the right, the outer ring is the radius, and nothing lies beyond it', () => {
  const dots = plotDots([seen(90, 1e5), seen(0, 5e4), seen(180, 100_001)], 1e5, 160);
  expect(dots).toMatchObject([
    { xPx: expect.closeTo(160), yPx: expect.closeTo(0) },
    { xPx: expect.closeTo(0), yPx: expect.closeTo(-80) },
  ]);
});

test('thousands are thinned to dots that stay apart, with the best of each kind', () => {
  const airport = seen(45, 6e4, 'airport');
  const dots = plotDots([...crowd, airport], 1e5, 160);
  expect(dots).toHaveLength(120);
  expect(dots.slice(0, 2).map((dot) => dot.sighting)).toEqual([crowd[0], airport]);
  const gapsPx = dots.flatMap((a, at) =>
    dots.slice(0, at).map((b) => Math.hypot(a.xPx - b.xPx, a.yPx - b.yPx)),
  );
  expect(Math.min(...gapsPx)).toBeGreaterThan(13);
});

test('of two kinds on one spot, the better rank is drawn', () => {
  const city = { ...seen(0, 500, 'city'), rank: 200 };
  expect(plotDots([city, seen(0, 600, 'lake')], 1e5, 160)).toMatchObject([{ sighting: city }]);
});

test('a tap picks the nearest dot, also on a turned disc, and none from afar', () => {
  const dots = plotDots([seen(90, 1e5), seen(90, 7e4)], 1e5, 100);
  expect(dotNearest(dots, { xPx: 80, yPx: 10 }, 0)).toBe(dots[1]);
  expect(dotNearest(dots, { xPx: 10, yPx: -92 }, 90)).toBe(dots[0]);
  expect(dotNearest(dots, { xPx: -80, yPx: 0 }, 0)).toBeUndefined();
});

test('ring labels move away from dots', () => {
  const usualDeg = clearestBearingDeg([], [160]);
  expect(clearestBearingDeg(plotDots([seen(usualDeg, 1e5)], 1e5, 160), [160])).not.toBe(usualDeg);
});

test.each(['distanceM', 'bearingDeg'])('the order by %s is that of a plain sort', (measure) => {
  const ids = (all) => all.map(({ landmark }) => landmark.id);
  const plain = [...crowd].sort((a, b) => a[measure] - b[measure]);
  expect(ids(sortedBy(crowd, measure))).toEqual(ids(plain));
});
