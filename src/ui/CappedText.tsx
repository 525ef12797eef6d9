import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MD3LightTheme, useTheme } from 'react-native-paper';

import { useFontScale } from './textScale';

interface Props extends TextProps {
  variant: 'labelLarge' | 'labelMedium' | 'bodyMedium' | 'bodySmall';
  /** The largest text scale that there is room for. */
  maxScale: number;
}

/** Follows the system's text size as far as it fits. Browsers ignore `maxFontSizeMultiplier`. */
export function CappedText({ variant, maxScale, style, ...text }: Props): ReactElement {
  const { colors, fonts } = useTheme();
  const scale = Math.min(useFontScale(), Math.max(1, maxScale));
  const { fontSize, lineHeight } = MD3LightTheme.fonts[variant];
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      allowFontScaling={false}
      style={[fonts[variant], size, { color: colors.onSurface }, style]}
      {...text}
    />
  );
}
