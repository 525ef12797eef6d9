import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';

import { ViewpointSheet } from '@features/viewpoint/ViewpointSheet';
import { useSheets } from '@state/sheets';
import { showToast, useToast } from '@state/toast';

/** The open sheet and the toast, over whichever screen is in front. */
export function SheetHost(): ReactElement | null {
  const toast = useToast((state) => state.text);
  const open = useSheets((state) => state.open);
  if (!useIsFocused()) return null;
  return (
    <>
      {open === 'viewpoint' && <ViewpointSheet />}
      <Snackbar visible={toast !== null} duration={5000} onDismiss={() => showToast(null)}>
        {toast}
      </Snackbar>
    </>
  );
}
