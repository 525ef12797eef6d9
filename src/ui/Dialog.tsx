import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './AboveKeyboard';
import { useFontScale } from './textScale';
import { GUTTER } from './theme';
import { useDialogDismiss } from './useDialogDismiss';
import { useFocusReturn } from './useFocusReturn';

interface Props {
  title: string;
  /** Escape, Back, or a tap outside. */
  onDismiss: () => void;
  /** `ActionButton`s, the main one last. */
  actions: ReactNode;
  children: ReactNode;
}

/** Mount it to open it. Unlike Paper's, it holds the focus, scrolls, and clears the keyboard. */
export function Dialog({ title, onDismiss, actions, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const maxWidth = 440 * Math.max(1, useFontScale());
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={useDialogDismiss(onDismiss)}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <AboveKeyboard>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { maxWidth, backgroundColor: colors.elevation.level3 }]}
            contentContainerStyle={styles.content}
          >
            <Text variant="titleLarge" role="heading">
              {title}
            </Text>
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  card: { flexGrow: 0, width: '100%', borderRadius: 24 },
  content: { padding: 20, gap: GUTTER },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
