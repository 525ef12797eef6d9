import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { Units } from '@core/models/settings';
import { DOT_SPACING_PX, type Dot } from '@core/radar/plot';
import { spokenListed } from '@features/nearby/spokenListed';
import { openLandmarkSheet, useSheets } from '@state/sheets';
import { Glyph } from '@ui/Glyph';
import { KIND_GLYPHS } from '@ui/KindIcon';
import { KIND_COLORS } from '@ui/theme';

const SIZE_PX = DOT_SPACING_PX + 2;

interface Props {
  dot: Dot;
  centrePx: number;
  /** Turns the icon back upright on a turned disc. */
  uprightDeg: number;
  headingDeg: number | null;
  units: Units;
}

/** A kind's icon on its colour, or in outline when terrain hides the landmark. */
export function RadarDot({ dot, centrePx, uprightDeg, headingDeg, units }: Props): ReactElement {
  const { landmark, visible } = dot.sighting;
  const { colors, dark } = useTheme();
  const isSelected = useSheets((sheets) => sheets.selected?.id === landmark.id);
  const color = KIND_COLORS[dark ? 'onDark' : 'onLight'][landmark.kind];
  return (
    <Pressable
      role="button"
      aria-label={spokenListed(dot.sighting, units, headingDeg)}
      onPress={() => openLandmarkSheet(landmark)}
      style={({ pressed }) => [
        styles.dot,
        {
          left: centrePx + dot.xPx - SIZE_PX / 2,
          top: centrePx + dot.yPx - SIZE_PX / 2,
          transform: [{ rotate: `${uprightDeg}deg` }],
          backgroundColor: visible ? color : colors.surface,
          borderColor: visible ? colors.surface : color,
          outlineColor: colors.onSurface,
        },
        (isSelected || pressed) && { zIndex: 1, boxShadow: `0 0 0 3px ${colors.onSurface}` },
      ]}
    >
      <Glyph name={KIND_GLYPHS[landmark.kind]} size={12} color={visible ? colors.surface : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: SIZE_PX,
    height: SIZE_PX,
    borderRadius: SIZE_PX / 2,
    borderWidth: 1,
    outlineOffset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
