import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SIDE_SHEET_WIDTH } from './theme';

/** A wide window's layout. A sheet opens over the `side`, which leaves the content clear. */
export function TwoPanes(props: { side: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.side}>
        {props.side}
      </ScrollView>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, flexShrink: 0, width: SIDE_SHEET_WIDTH + 2 * GUTTER, maxWidth: '55%' },
});
