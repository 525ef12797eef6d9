import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { GUTTER } from '@ui/theme';

export function Section({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {title && (
        <Text variant="titleMedium" role="heading" aria-level={2} style={{ color: colors.primary }}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GUTTER, padding: 16, borderRadius: 16, borderWidth: 1 },
});
