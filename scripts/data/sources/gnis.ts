import { greatCircleM } from '@core/geo/sphere';
import type { LandmarkKind } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';
import { STATE_NAMES } from '@core/models/states';

import { nameKey, tidyName } from '../names';
import type { Feature, Place } from '../place';
import { ELEVATION_RANGE_M } from './placeTable';
import type { SourceText } from './sourceText';
import { type Row, readTable } from './table';

const COLUMNS = ['feature_id', 'feature_name', 'feature_class', 'prim_lat_dec', 'prim_long_dec'];
const kindOfClass = lookUpByName<LandmarkKind>({
  Summit: 'peak',
  Lake: 'lake',
  Reservoir: 'lake',
  'Populated Place': 'city',
  Park: 'park',
  Tower: 'structure',
  Bridge: 'structure',
  Dam: 'structure',
  Building: 'structure',
});
const codeOfState = lookUpByName<string>({
  ...Object.fromEntries(
    Object.entries(STATE_NAMES).flatMap(([code, name]) => [
      [name, code],
      [code, code],
    ]),
  ),
  'Commonwealth of the Northern Mariana Islands': 'MP',
  'United States Virgin Islands': 'VI',
});
/** How GNIS names the governed or counted area that goes with a town. */
const TOWN_AREA = /^(?:City|Town|Village|Borough) of (.+)|(.+) Census Designated Place$/;
/** A sheet is 14 km high; a town's area or a long lake reaches about as far from its point. */
const NAMESAKE_WITHIN_M = 20_000;

export type GnisFile = {
  /** Rows with no position, or in no state that the app knows. */
  leftOut: number;
} & (
  | { edition: 'current'; features: Feature[]; states: string[] }
  | { edition: 'archive'; places: Place[] }
);

/** Finds a name however it is written, and remembers each spelling: a file has few. */
function lookUpByName<T>(table: Record<string, T>): (written: string) => T | undefined {
  const byKey = new Map(Object.entries(table).map(([name, value]) => [nameKey(name), value]));
  const seen = new Map<string, T | undefined>();
  return (written) => {
    if (!seen.has(written)) seen.set(written, byKey.get(nameKey(written)));
    return seen.get(written);
  };
}

function toFeature(row: Row, state: string | undefined): Feature | null {
  const id = row.required('feature_id');
  if (!/^\d+(\.0+)?$/.test(id)) row.fail(`feature_id "${id}" is not a whole number`);
  // GNIS leaves an unknown position empty or at zero, and lists some features abroad.
  if (!row.text('prim_lat_dec') && !row.text('prim_long_dec')) return null;
  const lat = row.number('prim_lat_dec', -90, 90);
  const lon = row.number('prim_long_dec', -180, 180);
  if ((lat === 0 && lon === 0) || !state) return null;
  return {
    id: `gnis:${Number(id)}`,
    name: tidyName(row.required('feature_name')),
    kind: kindOfClass(row.required('feature_class')) ?? null,
    lat,
    lon,
    elevationM: null,
    heightM: null,
    state,
    standing: {},
  };
}

/** Points filed by name, to ask whether a place has a namesake nearby. */
class Namesakes {
  private readonly points = new Map<string, LatLon[]>();

  add(name: string, point: LatLon): void {
    const points = this.points.get(name);
    if (!points) this.points.set(name, [point]);
    else if (greatCircleM(points.at(-1)!, point) > NAMESAKE_WITHIN_M / 2) points.push(point);
  }

  near(name: string, place: LatLon): boolean {
    return !!this.points.get(name)?.some((at) => greatCircleM(at, place) < NAMESAKE_WITHIN_M);
  }
}

function readCurrent(source: SourceText): GnisFile {
  const features: Feature[] = [];
  let leftOut = 0;
  const mapSheets = new Namesakes();
  const townAreas = new Namesakes();
  for (const row of readTable(source, [...COLUMNS, 'state_name'], ['map_name'])) {
    const feature = toFeature(row, codeOfState(row.text('state_name')));
    if (!feature) {
      leftOut++;
      continue;
    }
    features.push(feature);
    mapSheets.add(row.text('map_name'), feature);
    const area = feature.kind ? null : TOWN_AREA.exec(feature.name);
    if (area) townAreas.add(nameKey(area[1] ?? area[2]!), feature);
  }
  for (const feature of features) {
    if (!feature.kind) continue;
    if (mapSheets.near(feature.name, feature)) feature.standing.namesMapSheet = 1;
    if (feature.kind === 'city' && townAreas.near(nameKey(feature.name), feature)) {
      feature.standing.recognised = 1;
    }
  }
  // A state's file also holds its neighbours' border features, which don't make them covered.
  const ownState = /DomesticNames_([A-Z]{2})[._][^/\\]*$/.exec(source.label)?.[1];
  const states = ownState ? [ownState] : [...new Set(features.map(({ state }) => state))];
  return { edition: 'current', features, states, leftOut };
}

function readArchive(source: SourceText): GnisFile {
  const places: Place[] = [];
  let leftOut = 0;
  const [lowestM, highestM] = ELEVATION_RANGE_M;
  for (const row of readTable(source, [...COLUMNS, 'state_alpha', 'elev_in_m'])) {
    const kind = kindOfClass(row.text('feature_class'));
    if (!kind) continue;
    const feature = toFeature(row, codeOfState(row.text('state_alpha')));
    if (!feature) {
      leftOut++;
      continue;
    }
    // Nobody can mend the archive, so a height from the sea bed is only left out.
    const elevationM = row.metres('elev_in_m', -Infinity, Infinity);
    const onLand = elevationM !== null && elevationM >= lowestM && elevationM <= highestM;
    places.push({ ...feature, kind, elevationM: onLand ? elevationM : null });
  }
  return { edition: 'archive', places, leftOut };
}

/** Either GNIS layout: the current one, or the 2021 archive's with heights and retired classes. */
export function readGnis(source: SourceText): GnisFile {
  const isArchive = /state_alpha|elev_in_m/i.test(source.text.slice(0, 4000));
  return isArchive ? readArchive(source) : readCurrent(source);
}
