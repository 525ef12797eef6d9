import type { RefObject } from 'react';
import type { View } from 'react-native';

const neverHeld = (): boolean => false;

/** Keys and the wheel, which phones lack. Returns a way to ask whether the drag holds Shift. */
export function useDesktopInput(_surface: RefObject<View | null>): () => boolean {
  return neverHeld;
}
