import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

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
  const scale = useIsMotionReduced() ? 0 : 1;
  const theme = useMemo(() => ({ ...base, animation: { scale } }), [base, scale]);
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {/* PaperProvider resets the animation scale of any theme that it is given. */}
        <ThemeProvider theme={theme}>{children}</ThemeProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
