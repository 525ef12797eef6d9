import { useId, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ErrorText } from './ErrorText';
import { scaledText } from './textScale';
import { FONT, GUTTER, TOUCH_TARGET } from './theme';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Paper's field cuts its floating label at large text sizes; this label stands above and wraps. */
export function TextField({ label, error, hint, onBlur, style, ...input }: Props): ReactElement {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const message = error ?? hint;
  const borderColor = error ? colors.error : isFocused ? colors.primary : colors.outline;
  return (
    <View style={[styles.field, style]}>
      <Text variant="labelLarge" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={message ? messageId : undefined}
        accessibilityHint={message}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        // A refused form leaves the user in the field.
        blurOnSubmit={input.onSubmitEditing ? false : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { borderColor, color: colors.onSurface, backgroundColor: colors.background },
          isFocused && [styles.focused, { outlineColor: borderColor }],
        ]}
        {...input}
      />
      <View id={messageId}>
        {error && <ErrorText text={error} />}
        {!error && hint && (
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 8,
    fontFamily: FONT.regular,
    // Under 16, Safari zooms the page to the field.
    fontSize: scaledText(16),
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1 },
});
