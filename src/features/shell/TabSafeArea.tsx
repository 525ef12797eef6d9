import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsWide } from '@ui/useIsWide';

/** Fills a tab, less the notch and the home bar on the sides where no bar keeps them off. */
export function TabSafeArea({ style, ...props }: ViewProps): ReactElement {
  return (
    <SafeAreaView
      edges={useIsWide() ? ['right', 'bottom'] : ['left', 'right']}
      style={[StyleSheet.absoluteFill, style]}
      {...props}
    />
  );
}
