import { useEffect, useState } from 'react';

/**
 * Takes Escape before a sheet under the dialog can. Modal's own handler is left unset: it acts on
 * the key's release, so the Escape that opens a question would also close it.
 */
export function useDialogDismiss(onDismiss: () => void): (() => void) | undefined {
  // Modal looks for the opener too late, when a field with `autoFocus` already has the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      onDismiss();
    };
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [onDismiss]);
  return undefined;
}
