import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Covers its parent, less whatever the keyboard hides, and lets touches through. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView assumes that its parent starts at the top of the window.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      style={[StyleSheet.absoluteFill, styles.fill]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
