import { LANDMARK_KINDS } from '@core/models/landmark';
import { STATE_NAMES } from '@core/models/states';

import { tidyAgencyName, tidyName } from '../names';
import { type Place, sourceOf } from '../place';
import type { SourceText } from './sourceText';
import { type Row, readTable } from './table';

const COLUMNS = ['id', 'name', 'kind', 'lat', 'lon', 'elevationM', 'heightM', 'state'];

const AGENCY_SOURCES = ['nid', 'nps'];

/** From below Death Valley to above Denali. */
export const ELEVATION_RANGE_M = [-100, 6300] as const;

function toPlace(row: Row): Place {
  const id = row.required('id');
  if (!/^[a-z][a-z\d]*:\S+$/.test(id)) row.fail(`id "${id}" is not like gnis:204770`);
  const kind =
    LANDMARK_KINDS.find((known) => known === row.text('kind').toLowerCase()) ??
    row.fail(`kind "${row.text('kind')}" is not one of ${LANDMARK_KINDS.join(', ')}`);
  const state = row.required('state').toUpperCase();
  if (!STATE_NAMES[state]) row.fail(`state "${row.text('state')}" is not a postal code`);
  const standing: Place['standing'] = sourceOf(id) === 'nps' ? { parkService: 1 } : {};
  if (row.text('fame')) standing.fame = Math.round(row.number('fame', 1, 3));
  const tidy = AGENCY_SOURCES.includes(sourceOf(id)) ? tidyAgencyName : tidyName;
  return {
    id,
    name: tidy(row.required('name')),
    kind,
    lat: row.number('lat', -90, 90),
    lon: row.number('lon', -180, 180),
    elevationM: row.metres('elevationM', ...ELEVATION_RANGE_M),
    heightM: row.metres('heightM', 0, 1000),
    state,
    standing,
  };
}

/** The layout of `extra/` and of the short list, which adds `fame`. */
export function readPlaceTable(source: SourceText): Place[] {
  return Array.from(readTable(source, COLUMNS, ['fame']), toPlace);
}
