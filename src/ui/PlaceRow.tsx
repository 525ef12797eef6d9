import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useFontScale } from './textScale';
import { GUTTER } from './theme';

interface Props {
  icon: ReactNode;
  name: string;
  details: string;
  distance: string;
  /** The accessible name. It should start with `name`. */
  spoken: string;
  onPress: () => void;
  /** Drawn after the distance. */
  children?: ReactNode;
}

/** One place in a list. */
export function PlaceRow(props: Props): ReactElement {
  const { icon, name, details, distance, spoken, onPress, children } = props;
  const { colors } = useTheme();
  const fontScale = useFontScale();
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { borderColor: colors.outlineVariant },
        pressed && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {icon}
      <View style={styles.texts}>
        <View style={[styles.names, { flexBasis: 140 * fontScale }]}>
          <Text variant="titleMedium">{name}</Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {details}
          </Text>
        </View>
        <Text variant="bodyLarge">{distance}</Text>
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    outlineOffset: -3,
  },
  // With large text the distance drops below the name.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  names: { flexGrow: 1, flexShrink: 1 },
});
