import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { LANDMARK_KINDS } from '@core/models/landmark';
import { toggleKind, useSettings } from '@state/settings';
import { Glyph } from '@ui/Glyph';
import { KindIcon } from '@ui/KindIcon';
import { onSpaceBar } from '@ui/onSpaceBar';
import { TOUCH_TARGET } from '@ui/theme';

/** The same filter as the chips, with every kind in sight at once. */
export function KindSwitches(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const kinds = useSettings((settings) => settings.kinds);
  return (
    <View>
      <Text variant="labelLarge" aria-hidden>
        {t('settings.kinds')}
      </Text>
      <View role="group" aria-label={t('settings.kinds')} style={styles.grid}>
        {LANDMARK_KINDS.map((kind) => (
          <Pressable
            key={kind}
            role="checkbox"
            aria-label={t(`kinds.${kind}.plural`)}
            aria-checked={kinds.includes(kind)}
            onPress={() => toggleKind(kind)}
            {...onSpaceBar(() => toggleKind(kind))}
            style={({ pressed }) => [styles.kind, pressed && styles.pressed]}
          >
            <Glyph
              name={kinds.includes(kind) ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={24}
              color={colors.primary}
            />
            <KindIcon kind={kind} size={20} />
            <Text variant="bodyLarge">{t(`kinds.${kind}.plural`)}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  kind: {
    minWidth: '50%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  pressed: { opacity: 0.7 },
});
