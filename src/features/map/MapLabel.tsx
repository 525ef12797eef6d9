import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Landmark } from '@core/models/landmark';
import { openLandmarkSheet } from '@state/sheets';
import { Glyph } from '@ui/Glyph';
import { KIND_GLYPHS } from '@ui/KindIcon';
import { scaledText } from '@ui/textScale';
import { FONT, KIND_COLORS, MAP_COLORS, OVERLAY, TOUCH_TARGET } from '@ui/theme';

const TEXT_PX = 13;
const LINE_PX = 18;
const ICON_PX = 15;
const DOT_PX = 10;
const MAX_WIDTH_PX = 260;

export const LABEL_FOOT_PX = DOT_PX / 2;

/** Reckoned a little wide, since labels are placed before they are drawn. */
export function labelSize(name: string, fontScale: number): { width: number; height: number } {
  const count = (letters: RegExp): number => name.match(letters)?.length ?? 0;
  const ems =
    name.length * 0.59 +
    count(/[A-Z]/g) * 0.12 +
    count(/[mwMW]/g) * 0.27 -
    count(/[ .'fijlrt]/g) * 0.22;
  const textPx = ems * TEXT_PX * fontScale;
  return {
    width: Math.min(MAX_WIDTH_PX * fontScale, Math.ceil(textPx) + ICON_PX + 22),
    height: TOUCH_TARGET + Math.max(0, Math.ceil(LINE_PX * (fontScale - 1))),
  };
}

interface Props {
  landmark: Landmark;
  spoken: string;
  isSelected: boolean;
  fontScale: number;
}

export const MapLabel = memo(function MapLabel(props: Props): ReactElement {
  const { landmark, spoken, isSelected, fontScale } = props;
  const kindColor = KIND_COLORS.onDark[landmark.kind];
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={() => openLandmarkSheet(landmark)}
      style={({ pressed }) => [
        styles.label,
        labelSize(landmark.name, fontScale),
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.plate, isSelected && styles.selected]}>
        <Glyph
          name={KIND_GLYPHS[landmark.kind]}
          size={ICON_PX}
          color={isSelected ? OVERLAY.onSelected : kindColor}
        />
        <Text numberOfLines={1} style={[styles.name, isSelected && styles.selectedName]}>
          {landmark.name}
        </Text>
      </View>
      <View style={styles.stem} />
      <View testID={`anchor:${landmark.id}`} style={[styles.dot, { backgroundColor: kindColor }]} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'flex-end' },
  pressed: { opacity: 0.7 },
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: OVERLAY.edge,
    backgroundColor: OVERLAY.fill,
  },
  selected: { backgroundColor: OVERLAY.selected, borderColor: OVERLAY.onSelected },
  name: {
    flexShrink: 1,
    fontFamily: FONT.bold,
    fontSize: scaledText(TEXT_PX),
    lineHeight: scaledText(LINE_PX),
    color: OVERLAY.text,
  },
  selectedName: { color: OVERLAY.onSelected },
  stem: { width: 2, height: 4, backgroundColor: MAP_COLORS.stem },
  dot: {
    width: DOT_PX,
    height: DOT_PX,
    borderRadius: DOT_PX / 2,
    borderWidth: 2,
    borderColor: OVERLAY.fill,
  },
});
