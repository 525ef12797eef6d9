import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import type { Landmark } from '@core/models/landmark';
import type { Sighting } from '@core/models/sighting';
import { spokenSighting } from '@lib/format';
import { t } from '@lib/i18n';
import { useSettings } from '@state/settings';

import { nameView } from './nameView';
import type { PoseFeed } from './poseFeed';

interface Props {
  sighting: Sighting;
  feed: PoseFeed;
  onPick: (landmark: Landmark) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const TAP_SLOP_PX = 10;

/** A button in the spoken form. Its turn is renewed when the view rests, not during a turn. */
export function SightingButton({ sighting, feed, onPick, style, children }: Props): ReactElement {
  const units = useSettings((settings) => settings.units);
  const button = useRef<View>(null);
  const pressedAt = useRef({ pageX: NaN, pageY: NaN });

  useLayoutEffect(() => {
    const hint = sighting.visible ? '' : t('landmark.hidden');
    const rename = (): void => {
      const facingDeg = feed.store.getState().rested?.facingDeg ?? null;
      if (button.current)
        nameView(button.current, spokenSighting(sighting, units, facingDeg), hint);
    };
    rename();
    return feed.store.subscribe((now, before) => now.rested !== before.rested && rename());
  }, [feed, sighting, units]);

  // A label follows a drag, so a browser sees a click on it when the drag ends.
  const onPress = ({ nativeEvent }: GestureResponderEvent): void => {
    const { pageX, pageY } = pressedAt.current;
    pressedAt.current = { pageX: NaN, pageY: NaN };
    const wasDrag = Math.hypot(nativeEvent.pageX - pageX, nativeEvent.pageY - pageY) > TAP_SLOP_PX;
    if (!wasDrag) onPick(sighting.landmark);
  };

  return (
    <Pressable
      ref={button}
      role="button"
      aria-label={spokenSighting(sighting, units, null)}
      onPressIn={({ nativeEvent: { pageX, pageY } }) => (pressedAt.current = { pageX, pageY })}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
