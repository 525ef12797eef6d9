import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { wrap180 } from '@core/geo/angles';
import { holdCompass, useCompassState } from '@state/compass';
import { usePose } from '@state/pose';

const REST_CHECK_MS = 400;
const REST_WITHIN_DEG = 2;

interface Facing {
  /** Follows every pose, with no render. */
  liveDeg: SharedValue<number>;
  /** Where the user last stopped turning; null with no heading. */
  restingDeg: number | null;
}

function isNear(aDeg: number | null, bDeg: number | null): boolean {
  if (aDeg === null || bDeg === null) return aDeg === bDeg;
  return Math.abs(wrap180(aDeg - bDeg)) < REST_WITHIN_DEG;
}

/** Holds the compass for as long as the caller is mounted and `isShown`. */
export function useFacing(isShown = true): Facing {
  const isWanted = useCompassState(({ status }) => status === 'present') && isShown;
  const liveDeg = useSharedValue(0);
  const [restingDeg, setRestingDeg] = useState<number | null>(null);

  useEffect(() => {
    if (!isWanted) return;
    const release = holdCompass();
    const unsubscribe = usePose.subscribe(({ pose }) => pose && liveDeg.set(pose.facingDeg));
    let earlierDeg: number | null = null;
    let restedDeg: number | null = null;
    const timer = setInterval(() => {
      const nowDeg = usePose.getState().pose?.facingDeg ?? null;
      if (isNear(nowDeg, earlierDeg) && !isNear(nowDeg, restedDeg)) {
        restedDeg = nowDeg;
        setRestingDeg(nowDeg);
      }
      earlierDeg = nowDeg;
    }, REST_CHECK_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
      release();
    };
  }, [isWanted, liveDeg]);

  return { liveDeg, restingDeg: isWanted ? restingDeg : null };
}
