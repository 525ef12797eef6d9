import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewKeys {
  /** Returns true when it used the key. */
  onKey(key: string, isShiftHeld: boolean): boolean;
  /** Above 1 magnifies. */
  onZoom(factor: number): void;
}

/** Keys and the wheel over a full-bleed view. Phones have neither. */
export function useViewKeys(_surface: RefObject<View | null>, _keys: ViewKeys | null): void {}
