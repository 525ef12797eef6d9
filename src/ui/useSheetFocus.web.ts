import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves focus into a sheet as it opens and back as it closes, and closes it on Escape. */
export function useSheetFocus(title: RefObject<View | null>, onClose: () => void): void {
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    (title.current as HTMLElement | null)?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [title]);

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onClose();
    };
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onClose]);
}
