const neverHeld = (): boolean => false;

/** A way to ask whether Shift was down at the last press. Phones have no such key. */
export function useShiftAtPress(): () => boolean {
  return neverHeld;
}
