import { useWindowDimensions } from 'react-native';

import { useFontScale } from './textScale';

/** True when the text is so large for the window that worded controls would bury a view. */
export function useIsCramped(): boolean {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  return Math.min(width, height) / fontScale < 260;
}
