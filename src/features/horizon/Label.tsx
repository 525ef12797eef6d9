import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Landmark } from '@core/models/landmark';
import type { LabelFrame } from '@core/view/labelFrame';
import type { PlacedLabel } from '@core/view/labelShapes';
import { distanceText } from '@lib/format';
import { useSettings } from '@state/settings';
import { Glyph } from '@ui/Glyph';
import { KIND_GLYPHS } from '@ui/KindIcon';
import { FONT, KIND_COLORS, OVERLAY, TOUCH_TARGET } from '@ui/theme';

import { LABEL_PX, fitText } from './labelMetrics';
import type { PoseFeed } from './poseFeed';
import { SightingButton } from './SightingButton';

interface Props {
  label: PlacedLabel;
  isSelected: boolean;
  frame: SharedValue<LabelFrame>;
  feed: PoseFeed;
  onPick: (landmark: Landmark) => void;
}

const DOT_PX = 9;
const DIMMED_OPACITY = 0.7;

/** The dot on a landmark, and the stem from it to the label. */
export const LabelAnchor = memo(function LabelAnchor(
  props: Pick<Props, 'label' | 'frame'>,
): ReactElement {
  const { frame } = props;
  const { id, stemPx } = props.label.geometry;
  const { visible, landmark } = props.label.sighting;
  const place = useAnimatedStyle(() => {
    const drawn = frame.get()[id];
    if (!drawn) return { display: 'none' };
    return {
      display: 'flex',
      opacity: visible ? 1 : DIMMED_OPACITY,
      transform: [
        { translateX: drawn.anchor.xPx },
        { translateY: drawn.anchor.yPx },
        { rotate: `${drawn.stemRad}rad` },
        { scale: drawn.stemScale },
      ],
    };
  });
  const color = KIND_COLORS.onDark[landmark.kind];
  return (
    <Animated.View style={[styles.anchor, place]}>
      <View style={[styles.stem, !visible && styles.hiddenStem, { height: stemPx }]} />
      <View
        testID={`anchor:${id}`}
        style={[styles.dot, visible ? { backgroundColor: color } : styles.hiddenDot]}
      />
    </Animated.View>
  );
});

export const Label = memo(function Label(props: Props): ReactElement {
  const { label, isSelected, frame, feed, onPick } = props;
  const { id, lengthPx, thicknessPx, isLevel } = label.geometry;
  const { landmark, distanceM, visible } = label.sighting;
  const units = useSettings((settings) => settings.units);
  const scale = thicknessPx / LABEL_PX.thickness;
  const boxPx = isLevel ? Math.max(TOUCH_TARGET, thicknessPx) : thicknessPx;
  const { hasDistance, namePx } = fitText(label, units);
  const isDimmed = !visible && !isSelected;

  const place = useAnimatedStyle(() => {
    const drawn = frame.get()[id];
    if (!drawn) return { display: 'none' };
    return {
      display: 'flex',
      opacity: isDimmed ? DIMMED_OPACITY : 1,
      transform: [
        { translateX: drawn.centre.xPx - lengthPx / 2 },
        { translateY: drawn.centre.yPx - boxPx / 2 },
        { rotate: `${drawn.bodyRad + (drawn.isFlipped ? Math.PI : 0)}rad` },
      ],
    };
  });

  const ink = isSelected ? OVERLAY.onSelected : undefined;
  return (
    <Animated.View style={[styles.label, { width: lengthPx, height: boxPx }, place]}>
      <SightingButton sighting={label.sighting} feed={feed} onPick={onPick} style={styles.button}>
        <View
          style={[
            styles.pill,
            { height: thicknessPx, gap: LABEL_PX.gap * scale },
            isSelected && styles.selected,
          ]}
        >
          <Glyph
            name={KIND_GLYPHS[landmark.kind]}
            size={LABEL_PX.icon * scale}
            color={ink ?? KIND_COLORS.onDark[landmark.kind]}
          />
          {/* Scaled here, not by the system, so that the text matches the room laid out for it. */}
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            style={[
              styles.name,
              { fontSize: namePx, color: ink ?? OVERLAY.text },
              !visible && styles.regular,
            ]}
          >
            {landmark.name}
          </Text>
          {hasDistance && (
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              style={[
                styles.distance,
                { fontSize: LABEL_PX.distance * scale, color: ink ?? OVERLAY.quietText },
              ]}
            >
              {distanceText(distanceM, units)}
            </Text>
          )}
        </View>
      </SightingButton>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -DOT_PX / 2,
    top: -DOT_PX / 2,
    width: DOT_PX,
    height: DOT_PX,
    pointerEvents: 'none',
  },
  stem: {
    position: 'absolute',
    bottom: DOT_PX / 2,
    left: DOT_PX / 2 - 1.5,
    width: 3,
    backgroundColor: OVERLAY.line,
    borderColor: OVERLAY.halo,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  hiddenStem: { opacity: 0.45 },
  dot: { flex: 1, borderRadius: DOT_PX / 2, borderWidth: 1.5, borderColor: OVERLAY.fill },
  hiddenDot: { borderColor: OVERLAY.quietText, backgroundColor: OVERLAY.fill },
  label: { position: 'absolute', left: 0, top: 0 },
  button: { flex: 1, justifyContent: 'center', borderRadius: 99 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: LABEL_PX.end - 2,
    borderRadius: 99,
    borderWidth: 1,
    borderColor: OVERLAY.edge,
    backgroundColor: OVERLAY.fill,
  },
  selected: { backgroundColor: OVERLAY.selected, borderColor: OVERLAY.onSelected },
  name: { flexShrink: 1, fontFamily: FONT.bold, userSelect: 'none' },
  regular: { fontFamily: FONT.regular },
  distance: { flexShrink: 0, fontFamily: FONT.regular, userSelect: 'none' },
});
