import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { showToast, useToast } from '@state/toast';
import { useAnnouncement } from '@ui/useAnnouncement';

/** Lets taps through to the controls under it. `isAtTop` keeps it off a sheet's buttons. */
export function Toast({ isAtTop }: { isAtTop: boolean }): ReactElement {
  const text = useToast((toast) => toast.text);
  useAnnouncement(text);
  return (
    // Always there, since a live region that arrives with its text is often not read out.
    <View aria-live="polite" style={[styles.layer, isAtTop && styles.atTop]}>
      {text !== null && (
        <Snackbar
          key={text}
          visible
          duration={Infinity}
          onDismiss={() => showToast(null)}
          wrapperStyle={styles.wrapper}
          style={styles.bar}
        >
          {text}
        </Snackbar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  atTop: { justifyContent: 'flex-start' },
  wrapper: { position: 'relative', maxWidth: 560 },
  bar: { borderRadius: 12 },
});
