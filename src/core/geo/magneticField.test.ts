import { readFileSync } from 'node:fs';

import { describeShared, sharedPath } from '@test/shared';

import { modelFieldAt } from './magneticField';

const NEW_YEAR = new Date('2027-01-01T00:00:00Z');

describeShared('NOAA’s test values for WMM2025', () => {
  test('all 100 rows agree to their last printed digit of angle, and to 1 nT', () => {
    const rows = readFileSync(sharedPath('truth/WMM2025_TEST_VALUES.txt'), 'utf8')
      .split('\n')
      .filter((line) => /^\s*\d/.test(line))
      .map((line) => line.trim().split(/\s+/).map(Number));
    expect(rows).toHaveLength(100);
    for (const [year, altitudeKm, lat, lon, declinationDeg, dipDeg, , , , , nanoT] of rows) {
      const [startMs, endMs] = [0, 1].map((more) => Date.UTC(Math.floor(year) + more, 0));
      const date = new Date(startMs + (year % 1) * (endMs - startMs));
      const field = modelFieldAt({ lat, lon }, altitudeKm * 1000, date);
      expect(Math.abs(field.declinationDeg - declinationDeg)).toBeLessThan(0.0101);
      expect(Math.abs(field.dipDeg - dipDeg)).toBeLessThan(0.0101);
      expect(Math.abs(field.strengthMicroT * 1000 - nanoT)).toBeLessThan(1);
    }
  });
});

test('declination is east in Denver and west in Maine', () => {
  expect(modelFieldAt({ lat: 39.7392, lon: -104.9903 }, 0, NEW_YEAR).declinationDeg).toBeCloseTo(
    7.5,
    0,
  );
  expect(modelFieldAt({ lat: 44.3, lon: -69.8 }, 0, NEW_YEAR).declinationDeg).toBeLessThan(-13);
});

test('both sides of the antimeridian agree', () => {
  const [east, west] = [180, -180].map((lon) => modelFieldAt({ lat: 52, lon }, 0, NEW_YEAR));
  expect(east.declinationDeg).toBeCloseTo(west.declinationDeg, 6);
});

test.each([90, -90])('latitude %d has a steep field of the Earth’s strength', (lat) => {
  const field = modelFieldAt({ lat, lon: 0 }, 0, NEW_YEAR);
  expect(Number.isFinite(field.declinationDeg)).toBe(true);
  expect(field.dipDeg * Math.sign(lat)).toBeGreaterThan(70);
  expect(field.strengthMicroT).toBeCloseTo(55, -1);
});

test('after the model’s five years it carries on from where it ended', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const at = (date) => modelFieldAt({ lat: 40, lon: -105 }, 0, new Date(date)).declinationDeg;
  expect(Math.abs(at('2031-06-01') - at('2029-12-01'))).toBeLessThan(0.3);
  warn.mockRestore();
});
