import * as fc from 'fast-check';

import {
  bearingText,
  distanceText,
  heightText,
  latLonText,
  numberText,
  spokenSighting,
  turnText,
} from './format';

const SEEDED = { seed: 6, numRuns: 500 };
const METRES_IN = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

test('numbers read as Intl writes them, with a true minus and never −0', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.nat(4), (whole, decimals) => {
      const value = whole / 97;
      const intl = value.toLocaleString('en-US', {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      });
      expect(numberText(value, decimals)).toBe(intl.replace(/^-(?=[0.]*$)/, '').replace('-', '−'));
    }),
    SEEDED,
  );
});

test.each([
  [4302, '4,302 m', '14,114 ft'],
  [-86, '−86 m', '−282 ft'],
  [-0.1, '0 m', '0 ft'],
])('a height of %d m reads %s or %s', (heightM, metric, imperial) => {
  expect([heightText(heightM, 'metric'), heightText(heightM, 'imperial')]).toEqual([
    metric,
    imperial,
  ]);
});

test.each([
  [0, '0 m', '0 ft'],
  [150, '150 m', '492 ft'],
  [999.4, '999 m', '0.6 mi'],
  [999.6, '1.0 km', '0.6 mi'],
  [9949, '9.9 km', '6.2 mi'],
  [9960, '10 km', '6.2 mi'],
  [42_000, '42 km', '26 mi'],
  [3_973_365, '3,973 km', '2,469 mi'],
])('%d m reads briefly as %s or %s', (distanceM, metric, imperial) => {
  expect([distanceText(distanceM, 'metric'), distanceText(distanceM, 'imperial')]).toEqual([
    metric,
    imperial,
  ]);
});

test.each(['metric', 'imperial'])('an exact %s distance is within 0.5%% from 100 m up', (units) => {
  fc.assert(
    fc.property(fc.integer({ min: 2000, max: 7300 }), (exponent) => {
      const distanceM = 10 ** (exponent / 1000);
      const [value, unit] = distanceText(distanceM, units, 'exact').replaceAll(',', '').split(' ');
      expect(Math.abs((value * METRES_IN[unit]) / distanceM - 1)).toBeLessThanOrEqual(0.005);
    }),
    SEEDED,
  );
});

test.each([
  [0, '0° N'],
  [359.4, '359° N'],
  [359.6, '0° N'],
  [360, '0° N'],
  [-0.2, '0° N'],
  [11.2, '11° N'],
  [11.3, '11° NNE'],
  [90, '90° E'],
  [208.6, '209° SSW'],
  [348.7, '349° NNW'],
])('bearing %d reads %s', (bearingDeg, text) => {
  expect(bearingText(bearingDeg)).toBe(text);
});

test.each([
  [234, 200, 'Turn right 34°'],
  [350, 10, 'Turn left 20°'],
  [203, 200, 'Ahead'],
  [203.2, 200, 'Turn right 3°'],
  [20, 200, 'Turn left 180°'],
])('bearing %d from heading %d reads %s', (bearingDeg, headingDeg, text) => {
  expect(turnText(bearingDeg, headingDeg)).toBe(text);
});

test('a position has four decimals', () => {
  expect(latLonText({ lat: 39.7392, lon: -104.99034 })).toBe('39.7392, −104.9903');
  expect(latLonText({ lat: -0.00001, lon: 180 })).toBe('0.0000, 180.0000');
});

describe('the spoken form', () => {
  const sighting = (name, bearingDeg = 275) => ({
    landmark: { name, kind: 'peak' },
    distanceM: 42_000,
    bearingDeg,
  });

  test.each([
    ['metric', 295, 'Mount X, peak, 42 km, bearing 275 degrees, turn left 20'],
    ['imperial', 255, 'Mount X, peak, 26 mi, bearing 275 degrees, turn right 20'],
    ['metric', 274, 'Mount X, peak, 42 km, bearing 275 degrees, ahead'],
    ['metric', 0, 'Mount X, peak, 42 km, bearing 275 degrees, turn left 85'],
    ['metric', null, 'Mount X, peak, 42 km, bearing 275 degrees'],
  ])('in %s units at heading %s', (units, headingDeg, text) => {
    expect(spokenSighting(sighting('Mount X'), units, headingDeg)).toBe(text);
  });

  test('never says 360', () => {
    expect(spokenSighting(sighting('X', 359.6), 'metric', null)).toMatch(/bearing 0 degrees$/);
  });

  test.each(["O'Malley & <Sons>", 'Peak {{kind}}', '$t(common.save)', 'Cost $& more'])(
    'keeps the name %s as it is',
    (name) => {
      expect(spokenSighting(sighting(name), 'metric', null)).toBe(
        `${name}, peak, 42 km, bearing 275 degrees`,
      );
    },
  );
});
