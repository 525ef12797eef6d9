import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { OVERLAY } from './theme';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  /** Fills the button while its mode is on. Say so in `label` too. */
  active?: boolean;
}

export const ROUND_BUTTON_SIZE = 48;

/** A control on the rail over a full-bleed view. */
export function RoundButton({ icon, label, onPress, active }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, active && styles.active, pressed && styles.pressed]}
    >
      <Glyph name={icon} size={24} color={active ? OVERLAY.onAccent : OVERLAY.accent} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ROUND_BUTTON_SIZE,
    height: ROUND_BUTTON_SIZE,
    borderRadius: ROUND_BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: OVERLAY.fill,
    borderWidth: 1,
    borderColor: OVERLAY.edge,
  },
  active: { backgroundColor: OVERLAY.accent },
  pressed: { opacity: 0.7 },
});
