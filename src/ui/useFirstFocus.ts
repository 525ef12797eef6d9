import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Phones' screen readers move to a new page by themselves. */
export function useFirstFocus(_heading: RefObject<View | null>): void {}
