import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Glyph, type GlyphName } from './Glyph';
import { TOUCH_TARGET } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  mode?: 'contained' | 'outlined' | 'text';
  icon?: GlyphName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button is 40 points high and cuts its label to one line; this one is 44 and wraps. */
export function ActionButton(props: Props): ReactElement {
  const { label, onPress, mode = 'text', icon, disabled, style } = props;
  const { colors } = useTheme();
  const color = mode === 'contained' ? colors.onPrimary : colors.primary;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        mode === 'contained' && { backgroundColor: colors.primary },
        mode === 'outlined' && { borderColor: colors.outline },
        { opacity: disabled ? 0.45 : pressed ? 0.7 : 1 },
        style,
      ]}
    >
      {icon && <Glyph name={icon} size={18} color={color} />}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
