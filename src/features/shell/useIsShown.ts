import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True while this screen is in front and the app is not in the background. */
export function useIsShown(): boolean {
  const isFocused = useIsFocused();
  const isAwake = useSyncExternalStore(
    onAppStateChange,
    // iOS is "inactive" under its own permission prompts, which must not stop what asked.
    () => AppState.currentState !== 'background',
  );
  return isFocused && isAwake;
}
