import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { scaledText } from '@ui/textScale';

/** A measurement over its caption, read out as one. */
export function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
        {caption}
      </Text>
      <Text variant="titleMedium" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    maxWidth: '100%',
    padding: 8,
    borderRadius: 12,
  },
  value: { fontSize: scaledText(18) },
});
