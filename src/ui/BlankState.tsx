import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Glyph, type GlyphName } from './Glyph';
import { useFontScale } from './textScale';

interface Props {
  icon: GlyphName;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function BlankState({ icon, title, hint, children }: Props): ReactElement {
  const { colors } = useTheme();
  const text = { textAlign: 'center', maxWidth: 420 * useFontScale() } as const;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Glyph name={icon} size={48} color={colors.primary} />
      <Text variant="titleLarge" role="heading" style={text}>
        {title}
      </Text>
      <Text variant="bodyLarge" style={[text, { color: colors.onSurfaceVariant }]}>
        {hint}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
