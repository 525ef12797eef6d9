import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { CappedText } from '@ui/CappedText';
import { Glyph } from '@ui/Glyph';
import { GUTTER, TOUCH_TARGET } from '@ui/theme';

const CREDITS = [
  ['mapbox', 'https://www.mapbox.com/about/maps/'],
  ['openStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['improve', 'https://www.mapbox.com/map-feedback/'],
] as const;
/** Their one row, at the usual text size. */
const CREDITS_PX = 320;

/** Says what the grey grid means. */
export function GridKey(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.key, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <Glyph name="grid" size={16} color={colors.onSurfaceVariant} />
      <Text variant="bodyMedium" style={styles.keyText}>
        {t('map.notDownloaded')}
      </Text>
    </View>
  );
}

/** The credits that Mapbox asks for with its tiles. */
export function TileCredits(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxScale = useWindowDimensions().width / CREDITS_PX;
  return (
    <View style={styles.credits}>
      {CREDITS.map(([name, href]) => (
        <Link key={name} href={href} target="_blank" rel="noreferrer" asChild>
          <Pressable style={styles.link}>
            <CappedText
              variant="bodySmall"
              maxScale={maxScale}
              style={[styles.credit, { backgroundColor: colors.surface }]}
            >
              {t(`map.credits.${name}`)}
            </CappedText>
          </Pressable>
        </Link>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 10,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  keyText: { flexShrink: 1 },
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 1,
    marginTop: -8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  credit: { paddingHorizontal: 3, borderRadius: 4 },
});
