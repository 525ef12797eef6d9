import { useEffect, useState } from 'react';

import { startGps } from '@state/gps';
import { followSavedOfOtherTabs, restoreSaved } from '@state/saved';
import { followSettingsOfOtherTabs, restoreSettings } from '@state/settings';
import { restoreViewpoint } from '@state/viewpoint';

/** Reads what the last run stored, then starts GPS. True once theme and viewpoint are known. */
export function useStoredState(): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([restoreSettings(), restoreViewpoint()]).then(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (!isRestored) return;
    // Saved entries may number thousands, and the first screen doesn't wait for them.
    void restoreSaved();
    const stops = [startGps(), followSettingsOfOtherTabs(), followSavedOfOtherTabs()];
    return () => stops.forEach((stop) => stop());
  }, [isRestored]);

  return isRestored;
}
