import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

const useChangedTo = create<boolean | null>(() => null);
AccessibilityInfo.addEventListener('reduceMotionChanged', useChangedTo.setState);

/** Reanimated has the setting at once, but only as it stood at start-up. */
export function useIsMotionReduced(): boolean {
  const atStart = useReducedMotion();
  return useChangedTo() ?? atStart;
}
