import { useEffect } from 'react';

/**
 * Takes Escape before a sheet under the dialog can. Modal's own handler is left unset: it acts on
 * the key's release, so the Escape that opens a question would also close it.
 */
export function useDialogDismiss(onDismiss: () => void): (() => void) | undefined {
  // When a question takes a form's place, the control that had the focus is gone.
  useEffect(() => {
    if (document.activeElement !== document.body) return;
    document.querySelector<HTMLElement>('[aria-modal] button')?.focus({ preventScroll: true });
  });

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
