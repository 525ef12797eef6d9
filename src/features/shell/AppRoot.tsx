import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useStoredState } from '@features/saved/useStoredState';
import { ViewpointLinks } from '@features/viewpoint/ViewpointLinks';
import { storeAppAfterFirstScene } from '@state/offline';
import { probeHorizonSupport } from '@state/horizonSupport';
import { startScene } from '@state/scene';
import { FONT_ASSETS } from '@ui/fonts';
import { useIsMotionReduced } from '@ui/useIsMotionReduced';

import { AppProviders } from './AppProviders';
import { useToastExpiry } from './useToastExpiry';

/** From iOS 26 a swipe anywhere goes back, which would take the drag from "Look around". */
const PAGES = { headerShown: false, fullScreenGestureEnabled: false };

export function AppRoot(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const animation = useIsMotionReduced() ? 'none' : 'default';
  const isRestored = useStoredState();
  useEffect(() => (isRestored ? startScene() : undefined), [isRestored]);
  useEffect(() => storeAppAfterFirstScene(), []);
  useEffect(probeHorizonSupport, []);
  const isReady = isRestored && (fontsLoaded || fontError !== null);
  useToastExpiry(isReady);
  return (
    <>
      {isRestored && (
        <AppProviders>{isReady && <Stack screenOptions={{ ...PAGES, animation }} />}</AppProviders>
      )}
      <ViewpointLinks canNavigate={isReady} />
    </>
  );
}
