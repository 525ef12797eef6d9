import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { ViewpointBar } from '@features/viewpoint/ViewpointBar';
import { useIsWide } from '@ui/useIsWide';

import { SheetHost } from './SheetHost';

/** In a browser, a tab that was left lies under the others, where the Tab key would still find it. */
const LEFT = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

/** A tab's content under the viewpoint bar, with the sheets over it. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  // The tab bar takes the left inset as a rail, and the bottom one as a bar. A SafeAreaView among
  // the children would add the window's insets a second time.
  const edges: Edge[] = useIsWide() ? ['right', 'bottom'] : ['left', 'right'];
  return (
    <View style={[styles.fill, !isFocused && LEFT]}>
      <ViewpointBar />
      <SafeAreaView edges={edges} style={styles.fill}>
        <View role="main" tabIndex={-1} style={styles.fill}>
          {children}
          <SheetHost />
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
