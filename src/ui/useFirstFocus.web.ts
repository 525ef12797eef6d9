import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the focus to a page's heading as it opens, unless one of its fields has taken it. */
export function useFirstFocus(heading: RefObject<View | null>): void {
  useEffect(() => {
    if (!(document.activeElement instanceof HTMLInputElement)) heading.current?.focus();
  }, [heading]);
}
