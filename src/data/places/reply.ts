import type { LatLon } from '@core/models/position';

import { PlacesError } from './placesError';

export interface OnlinePlace extends LatLon {
  label: string;
  category: string;
}

const MAX_PLACES = 10;
const MAX_TEXT_LENGTH = 200;

/** What a feature should hold. Any part may be missing, or of another type. */
type Feature = {
  geometry?: { type?: unknown; coordinates?: Record<number, unknown> };
  properties?: Record<string, unknown>;
} | null;

function isWithin(value: unknown, limit: number): value is number {
  return typeof value === 'number' && Math.abs(value) <= limit;
}

/** GeoJSON leaves property names open, so each geocoder has its own. */
function firstText(feature: Feature, names: string[]): string {
  const texts = names
    .map((name) => feature?.properties?.[name])
    .map((value) => (typeof value === 'string' ? value.trim() : ''));
  return (texts.find(Boolean) ?? '').slice(0, MAX_TEXT_LENGTH);
}

function placeOf(feature: Feature): OnlinePlace[] {
  const coordinates = feature?.geometry?.type === 'Point' ? feature.geometry.coordinates : null;
  const lon = coordinates?.[0];
  const lat = coordinates?.[1];
  const label = firstText(feature, ['label', 'display_name', 'name']);
  if (!label || !isWithin(lat, 90) || !isWithin(lon, 180)) return [];
  return [{ label, lat, lon, category: firstText(feature, ['category', 'type']) }];
}

/** The named points of a GeoJSON feature collection. */
export function placesIn(json: string): OnlinePlace[] {
  let features: Feature[] | undefined;
  try {
    ({ features } = JSON.parse(json));
  } catch {
    throw new PlacesError('malformed');
  }
  if (!Array.isArray(features)) throw new PlacesError('malformed');
  const places = features.flatMap(placeOf);
  // "Nothing found" would be untrue.
  if (features.length > 0 && places.length === 0) throw new PlacesError('malformed');
  return places.slice(0, MAX_PLACES);
}
