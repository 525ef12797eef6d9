import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Glyph, type GlyphName } from '@ui/Glyph';
import { ROUND_BUTTON_SIZE } from '@ui/RoundButton';
import { OVERLAY } from '@ui/theme';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
}

/** A button with words, over the map. */
export function MapButton({ icon, label, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Glyph name={icon} size={22} color={OVERLAY.accent} />
      <Text variant="labelLarge" style={styles.text}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: ROUND_BUTTON_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: ROUND_BUTTON_SIZE / 2,
    borderWidth: 1,
    borderColor: OVERLAY.edge,
    backgroundColor: OVERLAY.fill,
  },
  pressed: { opacity: 0.7 },
  text: { flexShrink: 1, color: OVERLAY.text },
});
