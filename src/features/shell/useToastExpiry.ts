import { useEffect } from 'react';

import { showToast, useToast } from '@state/toast';

const LEAST_MS = 5000;
/** A slow reader's pace. */
const MS_PER_LETTER = 90;

/** One timer for the app: each screen's own would start afresh at every change of tab. */
export function useToastExpiry(isOnScreen: boolean): void {
  useEffect(() => {
    if (!isOnScreen) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restart = ({ text }: { text: string | null }): void => {
      clearTimeout(timer);
      if (text === null) return;
      timer = setTimeout(showToast, Math.max(LEAST_MS, text.length * MS_PER_LETTER), null);
    };
    restart(useToast.getState());
    const unsubscribe = useToast.subscribe(restart);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isOnScreen]);
}
