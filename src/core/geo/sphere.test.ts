import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { describeShared, sharedPath } from '@test/shared';
import { headingGapDeg } from '@test/simulatedPhone';

import { greatCircleM, travel, trueBearingDeg } from './sphere';

const SEEDED = { seed: 4, numRuns: 1000 };
const SPHERE = new Geodesic.Geodesic(6_371_000, 0);
const HALF_WAY_ROUND_M = Math.PI * 6_371_000;

// Whole steps spread evenly, where `fc.double` crowds around zero.
const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const places = (maxLat) => fc.record({ lat: between(-maxLat, maxLat), lon: between(-180, 180) });

describeShared('published examples', () => {
  test('distances and bearings are within each source’s tolerance', () => {
    const rows = parse(readFileSync(sharedPath('truth/distance-bearing.csv')), {
      columns: true,
      cast: true,
    });
    expect(rows).toHaveLength(8);
    for (const row of rows) {
      const [from, to] = [
        { lat: row.lat1, lon: row.lon1 },
        { lat: row.lat2, lon: row.lon2 },
      ];
      expect(Math.abs(greatCircleM(from, to) - row.distance_m)).toBeLessThanOrEqual(
        row.haversine_tolerance_m,
      );
      if (row.initial_bearing_deg === '') continue;
      expect(headingGapDeg(trueBearingDeg(from, to), row.initial_bearing_deg)).toBeLessThanOrEqual(
        row.bearing_tolerance_deg,
      );
    }
  });
});

test('any two places agree with GeographicLib on the same sphere', () => {
  fc.assert(
    fc.property(places(90), places(90), (from, to) => {
      const { s12, azi1 } = SPHERE.Inverse(from.lat, from.lon, to.lat, to.lon);
      // Near the antipode the haversine keeps only half its digits.
      expect(Math.abs(greatCircleM(from, to) - s12)).toBeLessThan(s12 < 1.9e7 ? 1e-6 : 0.5);
      const bearingDeg = trueBearingDeg(from, to);
      expect(bearingDeg >= 0 && bearingDeg < 360).toBe(true);
      if (s12 > 1 && s12 < HALF_WAY_ROUND_M - 1)
        expect(headingGapDeg(bearingDeg, azi1)).toBeLessThan(1e-5);
    }),
    SEEDED,
  );
});

test('from 17° to 72° north and up to 400 km, the ellipsoid is within 0.5% and 0.2°', () => {
  const from = fc.record({ lat: between(17, 72), lon: between(-180, 180) });
  fc.assert(
    fc.property(from, between(0, 360), between(0.01, 400), (start, bearingDeg, km) => {
      const { lat2, lon2 } = Geodesic.WGS84.Direct(start.lat, start.lon, bearingDeg, km * 1000);
      const end = { lat: lat2, lon: lon2 };
      expect(Math.abs(greatCircleM(start, end) / (km * 1000) - 1)).toBeLessThan(0.005);
      expect(headingGapDeg(trueBearingDeg(start, end), bearingDeg)).toBeLessThan(0.2);
    }),
    SEEDED,
  );
});

test('travel ends where GeographicLib does, over the poles and the antimeridian too', () => {
  fc.assert(
    fc.property(places(90), between(0, 360), between(0, 20_000), (from, bearingDeg, km) => {
      const { lat2, lon2 } = SPHERE.Direct(from.lat, from.lon, bearingDeg, km * 1000);
      const end = travel(from, bearingDeg, km * 1000);
      expect(SPHERE.Inverse(end.lat, end.lon, lat2, lon2).s12).toBeLessThan(0.2);
      expect(end.lon >= -180 && end.lon < 180).toBe(true);
    }),
    SEEDED,
  );
});

test('across the antimeridian is a short way east', () => {
  const [from, to] = [
    { lat: 51.9, lon: 179.9 },
    { lat: 51.9, lon: -179.9 },
  ];
  expect(greatCircleM(from, to) / 1000).toBeCloseTo(13.72, 2);
  expect(trueBearingDeg(from, to)).toBeCloseTo(89.9, 1);
  expect(trueBearingDeg(to, from)).toBeCloseTo(270.1, 1);
});

test('the poles are due north and south, whatever their longitude', () => {
  const denver = { lat: 39.7392, lon: -104.9903 };
  expect(headingGapDeg(trueBearingDeg(denver, { lat: 90, lon: 12 }), 0)).toBeCloseTo(0, 9);
  expect(trueBearingDeg(denver, { lat: -90, lon: 12 })).toBeCloseTo(180, 9);
  expect(greatCircleM({ lat: 90, lon: 0 }, { lat: 90, lon: 120 })).toBeCloseTo(0, 6);
});

test('a place is no distance from itself, and half way round from its antipode', () => {
  fc.assert(
    fc.property(places(90), (place) => {
      expect([greatCircleM(place, place), trueBearingDeg(place, place)]).toEqual([0, 0]);
      const antipode = { lat: -place.lat, lon: place.lon + 180 };
      expect(greatCircleM(place, antipode)).toBeCloseTo(HALF_WAY_ROUND_M, 0);
      expect(Number.isFinite(trueBearingDeg(place, antipode))).toBe(true);
    }),
    SEEDED,
  );
});
