import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import type { GlyphName } from './Glyph';
import { TOUCH_TARGET } from './theme';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
}

/** An icon-only button on one of the theme's surfaces, at full touch size. */
export function BarButton({ icon, label, onPress }: Props): ReactElement {
  return (
    <IconButton icon={icon} accessibilityLabel={label} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
