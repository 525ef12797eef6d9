import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** A message that is also spoken as it appears. */
export function ErrorText({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  // Phones don't speak an alert by themselves; on the web this call does nothing.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Text variant="bodyMedium" role="alert" style={{ color: colors.error }}>
      {text}
    </Text>
  );
}
