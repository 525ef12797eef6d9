import { clamp } from '@core/geo/angles';
import { greatCircleM, travel } from '@core/geo/sphere';
import type { LandmarkKind } from '@core/models/landmark';

import { isHousingEstate, isStockPond } from './names';
import { nearestAmong } from './nearest';
import type { Place } from './place';

export type HeightAtM = (lat: number, lon: number) => number;

/** Subdivisions, stock ponds and private strips. */
const BOTTOM = 10;
/** By fame on the short list: what a peak gains, and the least that any place is worth. */
const PEAK_FAME = [0, 18, 30, 45];
const LEAST_BY_FAME = [0, 130, 165, 200];
const AIRPORT_BY_CLASS = [BOTTOM, 50, 95, 145];
/** The surroundings of a peak: rings of eight points at these distances. */
const RINGS_M = [2_000, 6_000, 18_000];
const BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const MAX_ISOLATION_M = 60_000;
/** A famous mountain outranks the named bumps on its top, as Mount Baker does Grant Peak. */
const FAMOUS_OUTTOPS_M = 60;

/** 0 at nothing, 1 at `unit`, and about one more with each doubling. */
function doublings(value: number, unit: number): number {
  return Math.log2(1 + Math.max(0, value) / unit);
}

/** For each place that has a size, how far it is to the nearest larger one. */
function isolationsM(sizes: ReadonlyMap<Place, number>): Map<Place, number> {
  const points = Array.from(sizes, ([place, size]) => ({ ...place, place, size }));
  const nearest = nearestAmong(points);
  return new Map(
    points.map((point) => {
      const larger = nearest(point, MAX_ISOLATION_M, ({ size }) => size > point.size);
      return [point.place, larger ? greatCircleM(point, larger) : MAX_ISOLATION_M];
    }),
  );
}

function riseM(peak: Place, summitM: number, heightAtM: HeightAtM): number {
  let totalM = 0;
  for (const ringM of RINGS_M) {
    for (const bearingDeg of BEARINGS_DEG) {
      const { lat, lon } = travel(peak, bearingDeg, ringM);
      totalM += heightAtM(lat, lon);
    }
  }
  return Math.max(0, summitM - totalM / (RINGS_M.length * BEARINGS_DEG.length));
}

function peakScore(peak: Place, summitM: number, aboveM: number, isolationM: number): number {
  // A mound on the plains is the highest thing for miles, and still a mound.
  const mountainous = Math.sqrt(Math.min(1, aboveM / 400));
  return (
    40 +
    16 * doublings(aboveM, 50) +
    10 * doublings(isolationM, 1_000) * mountainous +
    summitM / 200 +
    8 * (peak.standing.namesMapSheet ?? 0) +
    PEAK_FAME[peak.standing.fame ?? 0]!
  );
}

function cityScore({ name, standing }: Place, isolationM: number): number {
  const { population = 0, recognised = 0, namesMapSheet = 0 } = standing;
  const uncounted = isHousingEstate(name) && !recognised ? BOTTOM : 30 + 25 * recognised;
  // A suburb gives way to its city, and the only town for miles stands out.
  const counted = population
    ? 33 * Math.log10(population) - 18 + 13 * doublings(isolationM, 12_000)
    : 0;
  return Math.max(counted, uncounted + 10 * namesMapSheet);
}

function lakeScore({ name, standing }: Place): number {
  if (standing.namesMapSheet) return 85;
  if (isStockPond(name)) return BOTTOM;
  return /pond|slough|hole\b/i.test(name) ? 25 : 40;
}

function parkScore({ name, standing }: Place): number {
  if (standing.parkService && /National Park\b(?! for)/.test(name)) return 175;
  // These stretch for hundreds of kilometres, so one point on the horizon says little.
  if (/\b(Trail|Parkway|Heritage|Corridor|Route)\b/.test(name)) return 40;
  if (/National (Park|Monument|Seashore|Lakeshore|Recreation Area|Preserve)/.test(name)) return 115;
  return /\b(National|State)\b/.test(name) ? 75 : 30;
}

/** How much each place matters wherever it is seen from, from 0 to 255, in the order given. */
export function prominences(places: readonly Place[], heightAtM: HeightAtM): number[] {
  const summitsM = new Map<Place, number>();
  const staturesM = new Map<Place, number>();
  const populations = new Map<Place, number>();
  for (const place of places) {
    if (place.kind === 'peak') {
      const summitM = place.elevationM ?? heightAtM(place.lat, place.lon);
      summitsM.set(place, summitM);
      staturesM.set(place, summitM + (place.standing.fame ? FAMOUS_OUTTOPS_M : 0));
    } else if (place.standing.population) populations.set(place, place.standing.population);
  }
  const isolationM = new Map([...isolationsM(staturesM), ...isolationsM(populations)]);

  const score: Record<LandmarkKind, (place: Place) => number> = {
    peak: (peak) => {
      const summitM = summitsM.get(peak)!;
      return peakScore(peak, summitM, riseM(peak, summitM, heightAtM), isolationM.get(peak)!);
    },
    city: (city) => cityScore(city, isolationM.get(city) ?? 0),
    lake: lakeScore,
    park: parkScore,
    airport: ({ standing: { airportClass = 0, runwayM = 0 } }) =>
      AIRPORT_BY_CLASS[airportClass]! + runwayM / 150,
    structure: ({ heightM }) => 40 + 25 * doublings(heightM ?? 0, 40),
  };
  return places.map((place) => {
    const fame = place.standing.fame ?? 0;
    // Among equally famous structures, the taller leads.
    const least = fame && LEAST_BY_FAME[fame]! + (place.heightM ?? 0) / 25;
    return Math.round(clamp(Math.max(least, score[place.kind](place)), 0, 255));
  });
}
