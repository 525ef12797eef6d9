import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { GUTTER } from './theme';

interface Props {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A standing message that doesn't block the screen. */
export function Notice({ text, action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      style={[
        styles.card,
        { backgroundColor: colors.elevation.level3, borderColor: colors.outlineVariant },
      ]}
    >
      <Text variant="bodyMedium" style={styles.text}>
        {text}
      </Text>
      {action && <ActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: 520,
    borderRadius: 16,
    borderWidth: 1,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, padding: GUTTER },
});
