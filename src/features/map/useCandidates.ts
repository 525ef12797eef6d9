import { useEffect, useState } from 'react';

import { labelCandidates } from '@core/map/candidates';
import type { MapWindow } from '@core/map/mercator';
import type { Landmark } from '@core/models/landmark';
import { runJob } from '@core/work/job';
import { loadPack } from '@data/pack';
import { useSettings } from '@state/settings';

interface Candidates {
  landmarks: readonly Landmark[];
  /** Why the data could not be read. */
  failure: string | null;
  retry: () => void;
}

/** The landmarks worth labelling in a window. The last ones stay until the next are found. */
export function useCandidates(view: MapWindow | null): Candidates {
  const kinds = useSettings((settings) => settings.kinds);
  const [found, setFound] = useState<Omit<Candidates, 'retry'>>({ landmarks: [], failure: null });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!view) return;
    let isDropped = false;
    loadPack()
      .then((pack) => runJob(labelCandidates(pack, view, kinds), { isDropped: () => isDropped }))
      .then(
        (landmarks) => !isDropped && landmarks && setFound({ landmarks, failure: null }),
        (error: Error) => !isDropped && setFound({ landmarks: [], failure: error.message }),
      );
    return () => {
      isDropped = true;
    };
  }, [view, kinds, attempt]);

  return { ...found, retry: () => setAttempt(attempt + 1) };
}
