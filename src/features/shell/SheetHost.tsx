import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { LandmarkSheet } from '@features/landmark/LandmarkSheet';
import { ViewpointSheet } from '@features/viewpoint/ViewpointSheet';
import { useSheets } from '@state/sheets';

import { Toast } from './Toast';

/** The open sheet and the toast, over whichever screen is in front. */
export function SheetHost(): ReactElement | null {
  const { open, selected } = useSheets();
  if (!useIsFocused()) return null;
  return (
    <>
      {open === 'landmark' && selected && <LandmarkSheet key={selected.id} landmark={selected} />}
      {open === 'viewpoint' && <ViewpointSheet />}
      <Toast isAtTop={open !== null} />
    </>
  );
}
