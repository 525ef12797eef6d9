import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { ViewpointBar } from '@features/viewpoint/ViewpointBar';

import { SheetHost } from './SheetHost';

/** In a browser, a tab that was left lies under the others, where the Tab key would still find it. */
const LEFT = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

/** A tab's content under the viewpoint bar, with the sheets over it. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.fill, !isFocused && LEFT]}>
      <ViewpointBar />
      <View role="main" tabIndex={-1} style={styles.fill}>
        {children}
        <SheetHost />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
