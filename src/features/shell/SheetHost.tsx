import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';

import { LandmarkSheet } from '@features/landmark/LandmarkSheet';
import { ViewpointSheet } from '@features/viewpoint/ViewpointSheet';
import { useSheets } from '@state/sheets';
import { showToast, useToast } from '@state/toast';

/** The open sheet and the toast, over whichever screen is in front. */
export function SheetHost(): ReactElement | null {
  const toast = useToast((state) => state.text);
  const { open, selected } = useSheets();
  if (!useIsFocused()) return null;
  return (
    <>
      {open === 'landmark' && selected && <LandmarkSheet key={selected.id} landmark={selected} />}
      {open === 'viewpoint' && <ViewpointSheet />}
      <Snackbar visible={toast !== null} duration={5000} onDismiss={() => showToast(null)}>
        {toast}
      </Snackbar>
    </>
  );
}
