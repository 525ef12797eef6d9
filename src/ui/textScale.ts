import { useWindowDimensions } from 'react-native';

/** How much the system enlarges text: 2 at 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A font size or line height that follows the system's text size. Phones see to that themselves. */
export function scaledText(px: number): number {
  return px;
}
