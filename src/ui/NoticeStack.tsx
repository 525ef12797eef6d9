import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Notices over a view. They scroll when large text leaves too little room between the controls. */
export function NoticeStack({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView style={styles.stack} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stack: { flexGrow: 0, borderRadius: 16 }, content: { gap: 8 } });
