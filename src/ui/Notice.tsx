import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { BarButton } from './BarButton';
import { GUTTER } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  action?: { label: string; onPress: () => void };
  dismiss?: { label: string; onPress: () => void };
}

/** A standing message that doesn't block the screen. */
export function Notice({ text, action, dismiss }: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.card,
        { backgroundColor: colors.elevation.level3, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={styles.body}>
        <Text variant="bodyMedium" style={styles.text}>
          {text}
        </Text>
        {action && <ActionButton {...action} style={styles.action} />}
      </View>
      {dismiss && <BarButton icon="close" {...dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', maxWidth: 520, borderRadius: 16, borderWidth: 1 },
  body: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexShrink: 1, paddingHorizontal: GUTTER, paddingVertical: 10 },
  action: { paddingHorizontal: GUTTER - 1 },
});
