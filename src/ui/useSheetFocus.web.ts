import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

const TAB_STOP = ':is(button, input, textarea, [tabindex="0"]):not(:disabled)';

/** Tab goes round within the sheet. A click may still take the focus out, as the view is live. */
function keepTabWithin(title: HTMLElement, event: KeyboardEvent): void {
  const stops = [...title.closest('[role=dialog]')!.querySelectorAll<HTMLElement>(TAB_STOP)];
  const ends = event.shiftKey ? [title, stops[0]] : [stops.at(-1)];
  if (!ends.includes(event.target as HTMLElement)) return;
  event.preventDefault();
  stops.at(event.shiftKey ? -1 : 0)?.focus();
}

/** Moves focus into a sheet as it opens and keeps it there, and closes the sheet on Escape. */
export function useSheetFocus(title: RefObject<View | null>, onClose: () => void): void {
  useEffect(() => (title.current as HTMLElement | null)?.focus({ preventScroll: true }), [title]);

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onClose();
      if (event.key === 'Tab') keepTabWithin(title.current as unknown as HTMLElement, event);
    };
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [title, onClose]);
}
