import {
  SIDEWAYS,
  UPRIGHT,
  idsOf,
  layoutOf,
  scatterSightings,
  sightingAt,
  skylineOf,
} from '@test/view';

import { labelsClash } from './labelShapes';

const chosen = (sightings, options) => idsOf(layoutOf(sightings, options).labels);

test('nothing in sight gives no labels', () => {
  expect(chosen([])).toEqual([]);
});

test('of two landmarks with room for one label, the better rank wins, across north too', () => {
  const [west, east] = [sightingAt('west', 359.8), sightingAt('east', 0.2)];
  expect(chosen([west, east])).toEqual(['west']);
  expect(chosen([east, west])).toEqual(['east']);
});

test('the cap drops the lowest ranks, and only in the view that is full', () => {
  const row = [20, 8, 14, 26, 2].map((bearingDeg, i) => sightingAt(`s${i}`, bearingDeg));
  const sightings = [...row, sightingAt('behind', 200)];
  expect(chosen(sightings)).toHaveLength(6);
  expect(chosen(sightings, { maxLabels: 3 })).toEqual(['s0', 's1', 's2', 'behind']);
});

describe.each(['ground', 'air'])('from the %s', (height) => {
  const sightings = scatterSightings(600, height);
  const visible = sightings.filter((sighting) => sighting.visible);

  test('lower ranks never push out higher ones', () => {
    const few = chosen(visible.slice(0, 60));
    const all = chosen(visible);
    expect(all.length).toBeGreaterThan(few.length);
    expect(all.slice(0, few.length)).toEqual(few);
  });

  test('hidden landmarks never push out visible ones, whatever their rank', () => {
    const hidden = sightings.filter((sighting) => !sighting.visible);
    const { labels } = layoutOf([...hidden, ...visible]);
    expect(idsOf(labels.filter(({ sighting }) => sighting.visible))).toEqual(chosen(visible));
  });

  test('a pinned landmark comes first, once, and displaces only what it touches', () => {
    const { labels, withPinned } = layoutOf(sightings);
    for (const sighting of [...sightings.slice(0, 20), ...sightings.slice(-20)]) {
      const [pinned, ...rest] = withPinned(sighting);
      expect(pinned.sighting).toBe(sighting);
      const clear = labels.filter(
        (label) => label.sighting !== sighting && !labelsClash(label, pinned),
      );
      expect(idsOf(rest)).toEqual(idsOf(clear));
      if (labels.includes(pinned)) expect(rest).toHaveLength(labels.length - 1);
    }
  });
});

test('a hidden landmark is labelled where there is room', () => {
  const hidden = sightingAt('hidden', 90, 0, { visible: false });
  expect(chosen([hidden, sightingAt('seen', 10)])).toEqual(['seen', 'hidden']);
});

test('an incumbent holds its place against a similar rank, and not against a far better one', () => {
  const winnerWithRivalAt = (place, incumbents) => {
    const sightings = Array.from({ length: 21 }, (_, i) => sightingAt(`s${i}`, 90 + 8 * i));
    sightings[place] = sightingAt('rival', 10);
    sightings[20] = sightingAt('held', 10.3);
    return chosen(sightings, { incumbents }).filter((id) => id === 'rival' || id === 'held');
  };
  expect(winnerWithRivalAt(17, undefined)).toEqual(['rival']);
  expect(winnerWithRivalAt(17, new Set(['held']))).toEqual(['held']);
  expect(winnerWithRivalAt(3, new Set(['held']))).toEqual(['rival']);
});

test('on the move, a label needs more room to come than to stay', () => {
  const tight = [sightingAt('best', 10), sightingAt('next', 13)];
  expect(chosen(tight, { incumbents: new Set(['best', 'next']) })).toEqual(['best', 'next']);
  expect(chosen(tight, { incumbents: new Set(['best']) })).toEqual(['best']);
});

test('labels stand above the skyline', () => {
  const ridgeDeg = (bearingDeg) => 3 + 2 * Math.sin(bearingDeg / 5);
  const sightings = Array.from({ length: 36 }, (_, i) => sightingAt(`s${i}`, 10 * i, 1));
  const { labels } = layoutOf(sightings, { skyline: skylineOf([30_000, ridgeDeg]) });
  expect(labels).toHaveLength(36);
  for (const { geometry } of labels) {
    const footDeg = (Math.asin(geometry.foot.z) * 180) / Math.PI;
    const clearPx = (((footDeg - ridgeDeg(geometry.bearingDeg)) * Math.PI) / 180) * UPRIGHT.focalPx;
    expect(clearPx).toBeGreaterThan(geometry.thicknessPx / 2);
  }
});

test('labels lie flatter in a short view, and level where large text leaves no room to slant', () => {
  const slantDeg = (options) => {
    const { foot, ahead, isLevel } = layoutOf([sightingAt('peak', 0)], options).labels[0].geometry;
    return isLevel ? 0 : (Math.atan2(ahead.z - foot.z, ahead.x - foot.x) * 180) / Math.PI;
  };
  expect(slantDeg({ lens: UPRIGHT })).toBeCloseTo(60, 0);
  expect(slantDeg({ lens: SIDEWAYS })).toBeCloseTo(30, 0);
  expect(slantDeg({ lens: UPRIGHT, scale: 2 })).toBe(0);
});
