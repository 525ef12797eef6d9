import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: GlyphName;
  size: number;
  color?: ColorValue;
}

/** A decorative icon. Hidden from screen readers, which would read its private-use character. */
export function Glyph({ name, size, color }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
