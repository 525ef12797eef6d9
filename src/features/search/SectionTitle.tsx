import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** Announced when it changes, since results arrive while the focus is elsewhere. */
export function SectionTitle({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.title}>
      <Text variant="titleSmall" role="heading" aria-level={2} style={{ color: colors.primary }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4 },
});
