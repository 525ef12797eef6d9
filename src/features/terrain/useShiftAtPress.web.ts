import { useCallback, useEffect, useRef } from 'react';

/** A way to ask whether Shift was down at the last press. */
export function useShiftAtPress(): () => boolean {
  const wasHeld = useRef(false);
  useEffect(() => {
    const note = (event: PointerEvent): void => void (wasHeld.current = event.shiftKey);
    document.addEventListener('pointerdown', note, true);
    return () => document.removeEventListener('pointerdown', note, true);
  }, []);
  return useCallback(() => wasHeld.current, []);
}
