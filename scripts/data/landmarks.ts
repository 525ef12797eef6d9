import type { Landmark } from '@core/models/landmark';

import type { Place } from './place';

export function toLandmark(place: Place, prominence: number): Landmark {
  const { id, name, kind, lat, lon, elevationM, heightM, state } = place;
  const sourceId = id.slice(id.indexOf(':') + 1);
  return { id, name, kind, lat, lon, elevationM, heightM, state, sourceId, prominence };
}
