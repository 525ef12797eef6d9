import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { heightText, latLonText } from '@lib/format';
import { useScene } from '@state/scene';
import { useSettings } from '@state/settings';
import { closeSheet, openViewpointSheet } from '@state/sheets';
import { useViewpoint } from '@state/viewpoint';
import { BarButton } from '@ui/BarButton';
import { CappedText } from '@ui/CappedText';
import { Glyph } from '@ui/Glyph';
import { useFontScale } from '@ui/textScale';
import { GUTTER } from '@ui/theme';
import { useIsWide } from '@ui/useIsWide';

const GLYPHS = {
  gps: 'crosshairs-gps',
  rough: 'crosshairs-question',
  lastFix: 'crosshairs-question',
  seeking: 'crosshairs-question',
  noSignal: 'crosshairs-off',
  manual: 'map-marker',
} as const;

/** Widths at the usual text size. Short of one line, the coordinates get the second to themselves. */
const ICONS_PX = 134;
const COORDINATES_PX = 132;
const ONE_LINE_PX = 240;

function useMode(): keyof typeof GLYPHS {
  return useViewpoint(({ active, location, isRough }) => {
    if (active.mode === 'gps' && isRough) return 'rough';
    if (active.mode === 'gps') return location === 'fixed' ? 'gps' : 'lastFix';
    return location === 'waiting' ? 'seeking' : location === 'unavailable' ? 'noSignal' : 'manual';
  });
}

function openPage(path: '/search' | '/settings'): void {
  closeSheet();
  router.navigate(path);
}

export function ViewpointBar(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mode = useMode();
  const isBesideRail = useIsWide();
  const units = useSettings((settings) => settings.units);
  const coordinates = useViewpoint(({ active }) => latLonText(active));
  const altitude = useScene(({ observer }) => observer && heightText(observer.altitudeMslM, units));
  const modeText = t(`viewpoint.bar.${mode}`);
  const place = altitude ? `${coordinates} · ${altitude}` : coordinates;
  const roomPx = useWindowDimensions().width - ICONS_PX;
  const isWrapped = roomPx < useFontScale() * ONE_LINE_PX;
  const lines = [
    ['labelLarge', modeText],
    ['labelLarge', isWrapped && altitude],
    ['bodyMedium', coordinates],
    ['labelLarge', !isWrapped && altitude],
  ] as const;
  return (
    <SafeAreaView
      role="banner"
      edges={isBesideRail ? ['top', 'right'] : ['top', 'left', 'right']}
      style={[styles.bar, { backgroundColor: colors.elevation.level2 }]}
    >
      <Pressable
        role="button"
        testID="viewpoint-bar"
        aria-label={t('viewpoint.bar.spoken', { mode: modeText, place })}
        onPress={openViewpointSheet}
        style={({ pressed }) => [styles.viewpoint, pressed && styles.pressed]}
      >
        <Glyph name={GLYPHS[mode]} size={22} color={colors.primary} />
        <View style={styles.texts}>
          {lines.map(
            ([variant, text], index) =>
              text && (
                <CappedText key={index} variant={variant} maxScale={roomPx / COORDINATES_PX}>
                  {text}
                </CappedText>
              ),
          )}
        </View>
      </Pressable>
      <BarButton icon="magnify" label={t('screens.search')} onPress={() => openPage('/search')} />
      <BarButton
        icon="cog-outline"
        label={t('screens.settings')}
        onPress={() => openPage('/settings')}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  viewpoint: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GUTTER,
    outlineOffset: -2,
  },
  pressed: { opacity: 0.7 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
