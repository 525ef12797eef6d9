import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FONT_ASSETS } from '@ui/fonts';

import { AppProviders } from './AppProviders';

export function AppRoot(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <AppProviders>
      {(fontsLoaded || fontError) && <Stack screenOptions={{ headerShown: false, animation }} />}
    </AppProviders>
  );
}
