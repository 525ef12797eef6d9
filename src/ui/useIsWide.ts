import { useWindowDimensions } from 'react-native';

/** Material's "expanded" window class. A phone on its side qualifies, and gains the height. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 840;
}
