import { plainLandmark, type Landmark } from '@core/models/landmark';

import type { Place } from './place';

export function toLandmark(place: Place, prominence: number): Landmark {
  const sourceId = place.id.slice(place.id.indexOf(':') + 1);
  return plainLandmark({ ...place, sourceId, prominence });
}
