import { useWindowDimensions } from 'react-native';

/** Material's "expanded" window class, and any phone on its side, which gains the height. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 840 || (width >= 640 && height < 480);
}
