import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useHorizonSupport } from '@state/horizonSupport';
import { CappedText } from '@ui/CappedText';
import { Glyph } from '@ui/Glyph';
import { onSpaceBar } from '@ui/onSpaceBar';
import { FONT, TOUCH_TARGET } from '@ui/theme';
import { useIsWide } from '@ui/useIsWide';

const TABS = [
  { name: 'horizon', icon: 'camera' },
  { name: 'terrain', icon: 'terrain' },
  { name: 'radar', icon: 'radar' },
  { name: 'map', icon: 'map-outline' },
  { name: 'saved', icon: 'bookmark-outline' },
] as const;

/** At the usual text size, with the gaps around them. */
const LONGEST_NAME_PX = 50;
const LINE_PX = 16;
const RAIL_ICON_PX = 36;

/** Along the bottom, or a rail in a wide window. Unlike the stock bar it grows with its text. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const hasHorizon = useHorizonSupport();
  const current = state.routes[state.index]?.name;
  const tabs = TABS.filter(({ name }) => name !== 'horizon' || hasHorizon);
  const { width, height } = useWindowDimensions();
  const maxScale = isWide
    ? (height / tabs.length - RAIL_ICON_PX) / LINE_PX
    : width / tabs.length / LONGEST_NAME_PX;
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('shell.tabs')}
      edges={isWide ? ['top', 'bottom', 'left'] : ['bottom', 'left', 'right']}
      style={{ backgroundColor: colors.elevation.level2 }}
    >
      <View role="tablist" style={isWide ? styles.rail : styles.bar}>
        {tabs.map(({ name, icon }) => {
          const isCurrent = name === current;
          const color = isCurrent ? colors.onPrimaryContainer : colors.onSurfaceVariant;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={t(`screens.${name}`)}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              {...onSpaceBar(() => navigation.navigate(name))}
              style={({ pressed }) => [
                styles.tab,
                isWide ? styles.railTab : styles.barTab,
                pressed && styles.pressed,
              ]}
            >
              <View
                style={[styles.icon, isCurrent && { backgroundColor: colors.primaryContainer }]}
              >
                <Glyph name={icon} size={22} color={color} />
              </View>
              <CappedText
                variant="bodySmall"
                maxScale={maxScale}
                style={[{ color }, isCurrent && styles.current]}
              >
                {t(`screens.${name}`)}
              </CappedText>
            </Pressable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  rail: { flex: 1, minWidth: 76, paddingVertical: 4 },
  tab: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -3,
  },
  barTab: { flex: 1, paddingTop: 6, paddingBottom: 4, gap: 2 },
  railTab: { flexBasis: 68, flexShrink: 1, paddingHorizontal: 6, gap: 2 },
  icon: { width: 54, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  current: { fontFamily: FONT.bold },
  pressed: { opacity: 0.7 },
});
