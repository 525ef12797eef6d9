import { useEffect, useState } from 'react';

import type { LatLon } from '@core/models/position';
import { loadRelief } from '@core/terrain/relief';
import { startJob } from '@core/work/startJob';
import { loadPack } from '@data/pack';

/** The terrain's height at a place, in metres; null until it is read, or if it cannot be. */
export function useGroundHeight(place: LatLon | null): number | null {
  const [found, setFound] = useState<{ place: LatLon; heightM: number } | null>(null);
  useEffect(() => {
    if (!place) return;
    return startJob(
      loadPack().then((pack) => loadRelief(pack, place, 0)),
      (relief) => setFound({ place, heightM: relief.heightAtM(place.lat, place.lon) }),
      () => setFound(null),
    );
  }, [place]);
  return found && found.place === place ? found.heightM : null;
}
