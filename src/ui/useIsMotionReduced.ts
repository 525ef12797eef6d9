import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated has the setting at once, but only as it stood at start-up. */
export function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const listening = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => listening.remove();
  }, []);
  return isReduced;
}
