import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import '@lib/i18n';
import { useSettings } from '@state/settings';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { creamTheme, mossTheme } from '@ui/theme';
import { useIsMotionReduced } from '@ui/useIsMotionReduced';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Glyph name={name as GlyphName} size={size} color={color} />
  ),
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const choice = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const base = isDark ? mossTheme : creamTheme;
  const theme = useIsMotionReduced() ? { ...base, animation: { scale: 0 } } : base;
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
