import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';

import { showToast, useToast } from '@state/toast';

/** The open sheet and the toast, over whichever screen is in front. */
export function SheetHost(): ReactElement | null {
  const toast = useToast((state) => state.text);
  if (!useIsFocused()) return null;
  return (
    <>
      <Snackbar visible={toast !== null} duration={5000} onDismiss={() => showToast(null)}>
        {toast}
      </Snackbar>
    </>
  );
}
