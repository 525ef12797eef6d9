import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { Landmark } from '@core/models/landmark';
import type { Pose } from '@core/models/pose';
import type { LabelFrame } from '@core/view/labelFrame';
import type { PlacedLabel } from '@core/view/labelShapes';
import { sideBeyond, waitingBeyond, type Side } from '@core/view/offScreen';
import type { Lens } from '@core/view/projection';
import { useSettings } from '@state/settings';
import { Glyph } from '@ui/Glyph';
import { scaledText } from '@ui/textScale';
import { FONT, KIND_COLORS, OVERLAY, TOUCH_TARGET } from '@ui/theme';

import { KeepOut, type KeepOutZones } from './keepOut';
import type { PoseFeed } from './poseFeed';
import { SightingButton } from './SightingButton';

interface Props {
  side: Side;
  labels: readonly PlacedLabel[];
  most: number;
  feed: PoseFeed;
  lens: Lens;
  frame: SharedValue<LabelFrame>;
  zones: KeepOutZones;
  onPick: (landmark: Landmark) => void;
}

function EdgeLabel(props: Props & { label: PlacedLabel; place: number }): ReactElement {
  const { side, label, place, feed, lens, frame, onPick } = props;
  const { anchor, bearingDeg } = label.geometry;
  const { landmark } = label.sighting;
  const { shared } = feed;
  // The two sides take turns at the room that is left under the cap.
  const roomNeeded = 2 * place + (side === 'left' ? 1 : 2);
  const mostOthers = useSettings((settings) => settings.maxLabels) - roomNeeded;
  const presence = useAnimatedStyle(() => {
    const pose = shared.get();
    const isWaiting = pose !== null && sideBeyond(anchor, bearingDeg, pose, lens) === side;
    return {
      display: isWaiting && Object.keys(frame.get()).length <= mostOthers ? 'flex' : 'none',
    };
  });
  return (
    <View style={styles.slot}>
      <Animated.View style={presence}>
        <SightingButton sighting={label.sighting} feed={feed} onPick={onPick} style={styles.button}>
          <View style={[styles.tab, styles[side]]}>
            <Glyph name={`chevron-${side}`} size={18} color={KIND_COLORS.onDark[landmark.kind]} />
            <Text style={styles.name}>{landmark.name}</Text>
          </View>
        </SightingButton>
      </Animated.View>
    </View>
  );
}

/** The best landmarks just outside one side of the view. They are chosen when the view rests. */
export function EdgeLabels(props: Props): ReactElement {
  const { side, labels, most, feed, lens, zones } = props;
  const [waiting, setWaiting] = useState<PlacedLabel[]>([]);
  useEffect(() => {
    let chosen: PlacedLabel[] | undefined;
    const choose = (pose: Pose | null): void => {
      const next = pose ? waitingBeyond(side, labels, pose, lens, most) : [];
      if (!shallow(next, chosen)) setWaiting((chosen = next));
    };
    choose(feed.store.getState().pose);
    return feed.store.subscribe(({ rested }, before) => rested !== before.rested && choose(rested));
  }, [feed, side, labels, lens, most]);
  return (
    <KeepOut zones={zones} style={[styles.column, side === 'right' && styles.rightColumn]}>
      {waiting.map((label, place) => (
        <EdgeLabel key={label.geometry.id} {...props} label={label} place={place} />
      ))}
    </KeepOut>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '48%', alignItems: 'flex-start', pointerEvents: 'box-none' },
  rightColumn: { alignItems: 'flex-end' },
  slot: { minHeight: TOUCH_TARGET, maxWidth: '100%', pointerEvents: 'box-none' },
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center', outlineOffset: -4 },
  tab: {
    alignItems: 'center',
    minHeight: 28,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: OVERLAY.edge,
    backgroundColor: OVERLAY.fill,
  },
  left: {
    flexDirection: 'row',
    paddingRight: 10,
    borderLeftWidth: 0,
    borderTopRightRadius: 16,
    borderBottomRightRadius: 16,
  },
  right: {
    flexDirection: 'row-reverse',
    paddingLeft: 10,
    borderRightWidth: 0,
    borderTopLeftRadius: 16,
    borderBottomLeftRadius: 16,
  },
  name: {
    flexShrink: 1,
    fontFamily: FONT.regular,
    fontSize: scaledText(13),
    color: OVERLAY.text,
    userSelect: 'none',
  },
});
