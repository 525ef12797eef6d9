import { Platform, type ViewStyle } from 'react-native';

/** Cuts off what overflows. Browsers scroll a merely hidden overflow to show what takes focus. */
export const CLIPPED = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;
