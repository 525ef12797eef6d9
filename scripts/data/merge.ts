import { greatCircleM } from '@core/geo/sphere';
import type { LandmarkKind } from '@core/models/landmark';
import { M_PER_DEG } from '@core/terrain/cell';

import { isGone, isLandmarkStructure, isSlur, nameKey } from './names';
import { type Nearest, nearestAmong } from './nearest';
import { type Feature, type Place, type Standing, sourceOf } from './place';

export interface PlaceSources {
  /** Every feature in the current GNIS files, of any class. */
  current: Feature[];
  /** The states that have a current file. */
  covered: ReadonlySet<string>;
  /** GNIS archives and `extra/`, newest first. */
  older: Place[];
  shortList: Place[];
  towns: Place[];
  airports: Place[];
}

/** How far apart two sources may put one place. */
const SAME_NAME_WITHIN_M: Readonly<Record<LandmarkKind, number>> = {
  peak: 2_000,
  lake: 10_000,
  city: 12_000,
  airport: 0,
  park: 3_000,
  structure: 3_000,
};
/** National parks and large cities have no obvious middle, and no namesakes next door. */
const NATIONAL_PARK_WITHIN_M = 150_000;
const LARGE_CITY = { population: 50_000, withinM: 30_000 };
const ALIAS_WITHIN_M = 8_000;
/** GNIS lists a few hundred features twice, under two ids. */
const LISTED_TWICE_WITHIN_M = 500;
/** Sources that copied GNIS still have its position after it changed the name. */
const SAME_SPOT_M = 100;
/** GNIS read its heights off a grid, and can miss a sharp summit: Diamond Head by 125 m. */
const MISSED_SUMMIT_M = 50;
/** GNIS has no parks or structures any more, so their absence from a current file says nothing. */
const CURRENT_KINDS: readonly LandmarkKind[] = ['peak', 'lake', 'city'];
/** Ids from GNIS itself, best first.  */
const GNIS_SOURCES = ['gnis', 'gnis2021'];

function idPrecedence(id: string): number {
  const index = GNIS_SOURCES.indexOf(sourceOf(id));
  return index < 0 ? GNIS_SOURCES.length : index;
}

function sameNameWithinM({ kind, name, standing }: Place): number {
  if (kind === 'park' && /\bNational\b/.test(name)) return NATIONAL_PARK_WITHIN_M;
  if ((standing.population ?? 0) > LARGE_CITY.population) return LARGE_CITY.withinM;
  return SAME_NAME_WITHIN_M[kind];
}

/** The places so far. The first account of a place gives its name and position. */
class Register {
  readonly places: Place[] = [];
  private readonly byId = new Map<string, Place>();
  private readonly byName = new Map<string, Place[]>();

  add(account: Place): void {
    const place = { ...account, standing: { ...account.standing } };
    this.places.push(place);
    this.byId.set(place.id, place);
    const key = `${place.kind} ${nameKey(place.name)}`;
    const namesakes = this.byName.get(key);
    if (namesakes) namesakes.push(place);
    else this.byName.set(key, [place]);
  }

  absorb(place: Place, account: Place): void {
    place.elevationM ??= account.elevationM;
    place.heightM ??= account.heightM;
    for (const [key, value] of Object.entries(account.standing) as [keyof Standing, number][]) {
      place.standing[key] = Math.max(place.standing[key] ?? 0, value);
    }
    if (idPrecedence(account.id) < idPrecedence(place.id)) place.id = account.id;
    this.byId.set(account.id, place);
  }

  withId(id: string): Place | undefined {
    return this.byId.get(id);
  }

  /** The nearest place of this kind and name that could be the same feature. */
  namesake(account: Place, name: string, withinM: number): Place | undefined {
    const source = sourceOf(account.id);
    let nearest: Place | undefined;
    for (const place of this.byName.get(`${account.kind} ${nameKey(name)}`) ?? []) {
      if (Math.abs(place.lat - account.lat) * M_PER_DEG > withinM) continue;
      // Kansas City and Texarkana are each two towns.
      if (account.kind === 'city' && place.state !== account.state) continue;
      const distanceM = greatCircleM(place, account);
      // Two ids from one edition of GNIS are two features, unless they all but coincide.
      const sameEdition = GNIS_SOURCES.includes(source) && sourceOf(place.id) === source;
      if (sameEdition && distanceM > LISTED_TWICE_WITHIN_M) continue;
      if (distanceM <= withinM) [nearest, withinM] = [place, distanceM];
    }
    return nearest;
  }
}

function findSame(register: Register, onSpot: Nearest<Place>, account: Place): Place | undefined {
  const same =
    register.withId(account.id) ??
    register.namesake(account, account.name, sameNameWithinM(account));
  if (same || sourceOf(account.id) === 'gnis') return same;
  for (const alias of account.aliases ?? []) {
    const known = register.namesake(account, alias, ALIAS_WITHIN_M);
    if (known && sourceOf(known.id) === 'gnis') return known;
  }
  if (!CURRENT_KINDS.includes(account.kind)) return undefined;
  return onSpot(account, SAME_SPOT_M, ({ kind }) => kind === account.kind);
}

function isWorthKeeping({ name, kind, heightM, standing }: Place): boolean {
  if (isGone(name)) return false;
  return kind !== 'structure' || !!standing.fame || isLandmarkStructure(name, heightM);
}

/** Each place once, in order of id. docs/DATA.md gives the rules. */
export function mergePlaces(sources: PlaceSources): Place[] {
  const register = new Register();
  const features = new Map(sources.current.map((feature) => [feature.id, feature]));
  for (const feature of features.values()) {
    if (!feature.kind) continue;
    const place = feature as Place;
    const twin = register.namesake(place, place.name, LISTED_TWICE_WITHIN_M);
    if (twin) register.absorb(twin, place);
    else register.add(place);
  }
  const onSpot = nearestAmong([...register.places]);

  const enter = (account: Place, mayBeNew: boolean): void => {
    const same = findSame(register, onSpot, account);
    // A summit that GNIS now calls a pillar or a ridge is still there, under its current name.
    const reclassed = features.get(account.id);
    if (same) register.absorb(same, account);
    else if (reclassed) {
      const { name, lat, lon, state } = reclassed;
      register.add({ ...account, name, lat, lon, state });
    } else if (mayBeNew && !isSlur(account.name)) register.add(account);
  };

  // The list's names are newer than any archive's. Its heights come after the federal ones.
  for (const entry of sources.shortList) enter({ ...entry, elevationM: null }, true);
  for (const account of sources.older) {
    const withdrawn =
      GNIS_SOURCES.includes(sourceOf(account.id)) &&
      CURRENT_KINDS.includes(account.kind) &&
      sources.covered.has(account.state);
    enter(account, !withdrawn);
  }
  for (const { id, elevationM } of sources.shortList) {
    const place = register.withId(id);
    if (!place || elevationM === null) continue;
    if (elevationM > (place.elevationM ?? -Infinity) + MISSED_SUMMIT_M)
      place.elevationM = elevationM;
  }
  for (const town of sources.towns) enter(town, true);
  // The FAA's ids are unique, and nothing else lists airports.
  for (const airport of sources.airports) register.add(airport);

  return register.places.filter(isWorthKeeping).sort((a, b) => (a.id < b.id ? -1 : 1));
}
