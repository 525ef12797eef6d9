import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Landmark } from '@core/models/landmark';
import type { Sighting } from '@core/models/sighting';
import { spokenSighting } from '@lib/format';
import { t } from '@lib/i18n';
import { useSettings } from '@state/settings';

import type { PoseFeed } from './poseFeed';
import { useRestingName } from './useRestingName';

interface Props {
  sighting: Sighting;
  feed: PoseFeed;
  onPick: (landmark: Landmark) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const TAP_SLOP_PX = 10;

/** A button named in the spoken form. */
export function SightingButton({ sighting, feed, onPick, style, children }: Props): ReactElement {
  const units = useSettings((settings) => settings.units);
  const button = useRestingName(
    feed,
    (facingDeg) => spokenSighting(sighting, units, facingDeg),
    sighting.visible ? '' : t('landmark.hidden'),
  );
  const pressedAt = useRef({ pageX: NaN, pageY: NaN });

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
