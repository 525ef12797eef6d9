import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Glyph } from '@ui/Glyph';
import { TOUCH_TARGET } from '@ui/theme';

const CREDITS = [
  ['mapbox', 'https://www.mapbox.com/about/maps/'],
  ['openStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['improve', 'https://www.mapbox.com/map-feedback/'],
] as const;

interface Props {
  showsGrid: boolean;
  showsTiles: boolean;
}

/** The key to the grey grid, and the credits that Mapbox asks for with its tiles. */
export function TileNotes({ showsGrid, showsTiles }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const plate = [
    styles.plate,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  ];
  return (
    <>
      {showsGrid && (
        <View style={[plate, styles.key]}>
          <Glyph name="grid" size={16} color={colors.onSurfaceVariant} />
          <Text variant="bodyMedium" style={styles.keyText}>
            {t('map.notDownloaded')}
          </Text>
        </View>
      )}
      {showsTiles && (
        <View style={[plate, styles.credits]}>
          {CREDITS.map(([name, href]) => (
            <Link key={name} href={href} target="_blank" rel="noreferrer" style={styles.link}>
              <Text variant="bodySmall">{t(`map.credits.${name}`)}</Text>
            </Link>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 10,
    borderRadius: 10,
    borderWidth: 1,
  },
  key: { paddingVertical: 4, pointerEvents: 'none' },
  keyText: { flexShrink: 1 },
  credits: { flexWrap: 'wrap' },
  link: { minHeight: TOUCH_TARGET, paddingVertical: 13 },
});
