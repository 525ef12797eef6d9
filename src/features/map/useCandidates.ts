import { useEffect, useState } from 'react';

import { labelCandidates } from '@core/map/candidates';
import type { MapWindow } from '@core/map/mercator';
import type { Landmark } from '@core/models/landmark';
import { startJob } from '@core/work/startJob';
import { loadPack } from '@data/pack';
import { failureReason } from '@lib/failureReason';
import { retryScene, useScene } from '@state/scene';
import { useSettings } from '@state/settings';

interface Candidates {
  landmarks: readonly Landmark[];
  /** Why the data could not be read, unless the scene already says so. */
  failure: string | null;
  retry: () => void;
}

/** The landmarks worth labelling in a window. The last ones stay until the next are found. */
export function useCandidates(view: MapWindow | null): Candidates {
  const kinds = useSettings((settings) => settings.kinds);
  const [found, setFound] = useState<Omit<Candidates, 'retry'>>({ landmarks: [], failure: null });
  const [attempt, setAttempt] = useState(0);
  // The scene's own retry should bring the labels back too.
  const hasSceneFailed = useScene((scene) => scene.status === 'failed');

  useEffect(() => {
    if (!view) return;
    return startJob(
      loadPack().then((pack) => labelCandidates(pack, view, kinds)),
      (landmarks) => setFound({ landmarks, failure: null }),
      (error) => setFound({ landmarks: [], failure: failureReason(error) }),
    );
  }, [view, kinds, attempt, hasSceneFailed]);

  const retry = (): void => {
    retryScene();
    setAttempt(attempt + 1);
  };
  return { ...found, failure: hasSceneFailed ? null : found.failure, retry };
}
