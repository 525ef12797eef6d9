import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import type { LandmarkKind } from '@core/models/landmark';

import { Glyph, type GlyphName } from './Glyph';
import { KIND_COLORS } from './theme';

export const KIND_GLYPHS: Record<LandmarkKind, GlyphName> = {
  peak: 'image-filter-hdr',
  lake: 'waves',
  city: 'city-variant',
  airport: 'airplane',
  park: 'pine-tree',
  structure: 'tower-fire',
};

interface Props {
  kind: LandmarkKind;
  size?: number;
}

/** A kind's icon in its colour, for the theme's own surfaces. */
export function KindIcon({ kind, size = 24 }: Props): ReactElement {
  const colors = KIND_COLORS[useTheme().dark ? 'onDark' : 'onLight'];
  return <Glyph name={KIND_GLYPHS[kind]} size={size} color={colors[kind]} />;
}
