import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { LANDMARK_KINDS } from '@core/models/landmark';
import { toggleKind, useSettings } from '@state/settings';
import { Glyph } from '@ui/Glyph';
import { KIND_GLYPHS } from '@ui/KindIcon';
import { GUTTER, KIND_COLORS, OVERLAY, TOUCH_TARGET } from '@ui/theme';

/** The kind filter that every screen shares. */
export function KindChips({ wrap }: { wrap?: boolean }): ReactElement {
  const { t } = useTranslation();
  const kinds = useSettings((settings) => settings.kinds);
  return (
    <ScrollView
      horizontal={!wrap}
      role="group"
      aria-label={t('shell.kindFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.chips, wrap && styles.wrapped]}
    >
      {LANDMARK_KINDS.map((kind) => {
        const isOn = kinds.includes(kind);
        return (
          <Pressable
            key={kind}
            role="button"
            aria-label={t(`kinds.${kind}.plural`)}
            aria-pressed={isOn}
            accessibilityState={{ selected: isOn }}
            onPress={() => toggleKind(kind)}
            style={({ pressed }) => [styles.chip, !isOn && styles.off, pressed && styles.pressed]}
          >
            <Glyph
              name={isOn ? KIND_GLYPHS[kind] : 'eye-off-outline'}
              size={18}
              color={isOn ? KIND_COLORS.onDark[kind] : OVERLAY.quietText}
            />
            <Text variant="labelLarge" style={[styles.text, !isOn && styles.offText]}>
              {t(`kinds.${kind}.plural`)}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: OVERLAY.edge,
    backgroundColor: OVERLAY.fill,
  },
  off: { backgroundColor: OVERLAY.dimFill },
  pressed: { opacity: 0.7 },
  text: { color: OVERLAY.text },
  offText: { textDecorationLine: 'line-through' },
});
