import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ViewpointBar } from '@features/viewpoint/ViewpointBar';

import { SheetHost } from './SheetHost';

/** A tab's content under the viewpoint bar, with the sheets over it. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.fill}>
      <ViewpointBar />
      <View role="main" tabIndex={-1} style={styles.fill}>
        {children}
        <SheetHost />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
