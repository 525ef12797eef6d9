import { LIMIT_DEG } from '../geo/typedCoordinates';
import { LANDMARK_KINDS, type Landmark } from '../models/landmark';
import { MAX_ALTITUDE_M, type Position } from '../models/position';
import { CAMERA_FOV_DEG, LABEL_CAPS, RADII_KM, type Settings } from '../models/settings';
import { lengthOf, MAX_NOTE_LENGTH, nameFault } from './names';

export type ViewpointSource = 'gps' | 'manual' | 'search';

interface Entry {
  id: string;
  name: string;
  /** ISO 8601. */
  createdAt: string;
}

export interface SavedViewpoint extends Entry, Position {
  source: ViewpointSource;
  updatedAt: string;
}

export interface SavedLandmark extends Entry {
  landmarkId: string;
  note: string;
  /** A copy, so that the entry opens with a pack that lacks the landmark. */
  landmark: Landmark;
}

export type SavedEntry = SavedViewpoint | SavedLandmark;

/** What a restart brings back. GPS fixes are never stored. */
export interface ViewpointChoice {
  wantsGps: boolean;
  manual: Position;
}

export type Check<T> = (value: unknown) => value is T;
type Checks<T> = { [Field in keyof T]-?: Check<T[Field]> };

export function shape<T>(checks: Checks<T>): Check<T> {
  const fields = Object.keys(checks) as (keyof T)[];
  return (value): value is T =>
    typeof value === 'object' &&
    value !== null &&
    fields.every((field) => checks[field]((value as T)[field]));
}

export function oneOf<const T>(...choices: T[]): Check<T> {
  return (value): value is T => choices.includes(value as T);
}

export function between(min: number, max: number): Check<number> {
  return (value): value is number => typeof value === 'number' && value >= min && value <= max;
}

export function text(holds: (value: string) => boolean = () => true): Check<string> {
  return (value): value is string => typeof value === 'string' && holds(value);
}

const isKind = oneOf(...LANDMARK_KINDS);
const isDate = text((value) => !Number.isNaN(Date.parse(value)));
const isHeight = (value: unknown): value is number | null =>
  value === null || typeof value === 'number';

const ENTRY = { id: text(), name: text((name) => !nameFault(name)), createdAt: isDate };
const PLACE = {
  lat: between(-LIMIT_DEG.lat, LIMIT_DEG.lat),
  lon: between(-LIMIT_DEG.lon, LIMIT_DEG.lon),
};
const POSITION: Checks<Position> = {
  ...PLACE,
  altitudeM: between(0, MAX_ALTITUDE_M),
  altitudeRef: oneOf('agl', 'msl'),
};

export const isSavedViewpoint = shape<SavedViewpoint>({
  ...ENTRY,
  ...POSITION,
  source: oneOf('gps', 'manual', 'search'),
  updatedAt: isDate,
});

export const isSavedLandmark = shape<SavedLandmark>({
  ...ENTRY,
  landmarkId: text(),
  note: text((note) => lengthOf(note) <= MAX_NOTE_LENGTH),
  landmark: shape<Landmark>({
    ...PLACE,
    id: text(),
    name: text(),
    kind: isKind,
    elevationM: isHeight,
    heightM: isHeight,
    state: text(),
    sourceId: text(),
    prominence: between(0, 255),
  }),
});

export const isViewpointChoice = shape<ViewpointChoice>({
  wantsGps: oneOf(true, false),
  manual: shape(POSITION),
});

export const SETTING_CHECKS: Checks<Settings> = {
  units: oneOf('metric', 'imperial'),
  radiusKm: oneOf(...RADII_KM),
  radarOrientation: oneOf('north', 'heading'),
  maxLabels: oneOf(...LABEL_CAPS),
  theme: oneOf('system', 'light', 'dark'),
  kinds: (value): value is Settings['kinds'] => Array.isArray(value) && value.every(isKind),
  cameraFovDeg: between(CAMERA_FOV_DEG.min, CAMERA_FOV_DEG.max),
};
