import { useEffect, useMemo, useState } from 'react';

import type { Landmark } from '@core/models/landmark';
import type { Sighting } from '@core/models/sighting';
import { sightLandmark, useScene } from '@state/scene';

/** A landmark from the current viewpoint, even beyond the radius or filtered out. */
export function useSighting(landmark: Landmark | null): Sighting | null {
  const sightings = useScene((scene) => scene.sightings);
  const observer = useScene((scene) => scene.observer);
  const [apart, setApart] = useState<Sighting | null>(null);
  const listed = useMemo(
    () => (landmark && sightings.find((s) => s.landmark.id === landmark.id)) ?? null,
    [landmark, sightings],
  );
  const isListed = listed !== null;

  useEffect(() => {
    if (!landmark || isListed || !observer) return;
    let isCurrent = true;
    sightLandmark(landmark).then(
      (sighting) => isCurrent && setApart(sighting),
      // The sheet still gives distance and bearing, which need no data.
      () => isCurrent && setApart(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [landmark, isListed, observer]);

  // While the viewer travels, the last answer stands until the next; a jump clears the observer.
  if (!observer && apart) setApart(null);
  return listed ?? (apart?.landmark.id === landmark?.id ? apart : null);
}
