import { useEffect, useState } from 'react';

/**
 * As the caller unmounts, gives the focus back to what had it before, unless the user has since
 * put it elsewhere. If that control is gone, as after deleting its row, its screen takes the focus.
 */
export function useFocusReturn(): void {
  // An effect would look too late, when a field with `autoFocus` already has the focus.
  const [[opener, screen]] = useState(() => {
    const focused = document.activeElement as HTMLElement;
    return [focused, focused.closest('main')] as const;
  });
  useEffect(
    () => () => {
      for (const heir of [opener, screen]) {
        if (document.activeElement === document.body) heir?.focus({ preventScroll: true });
      }
    },
    [opener, screen],
  );
}
