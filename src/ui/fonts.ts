import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';

import { FONT } from './theme';

export const FONT_ASSETS = {
  [FONT.regular]: AtkinsonHyperlegibleNext_400Regular,
  [FONT.bold]: AtkinsonHyperlegibleNext_700Bold,
  ...MaterialCommunityIcons.font,
};
