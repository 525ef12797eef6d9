import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { turnTowards } from '@core/geo/turn';
import type { Landmark } from '@core/models/landmark';
import type { Pose } from '@core/models/pose';
import type { Sighting } from '@core/models/sighting';
import { guideAngleRad, isOnScreen } from '@core/view/offScreen';
import { worldVector, type Lens } from '@core/view/projection';
import { turnText } from '@lib/format';
import { clearSelection } from '@state/sheets';
import { Glyph } from '@ui/Glyph';
import { LiveText } from '@ui/LiveText';
import { scaledText } from '@ui/textScale';
import { FONT, OVERLAY, TOUCH_TARGET } from '@ui/theme';

import { KeepOut, type KeepOutZones } from './keepOut';
import type { PoseFeed } from './poseFeed';
import { SightingButton } from './SightingButton';
import { usePoseText } from './usePoseText';

interface Props {
  sighting: Sighting;
  feed: PoseFeed;
  lens: Lens;
  fontScale: number;
  zones: KeepOutZones;
  onPick: (landmark: Landmark) => void;
}

/** It must be this far in before the guide leaves, so that a shake at the edge can't blink it. */
const FOUND_INSET_PX = 24;

function useIsOffScreen({ sighting, feed, lens }: Props): boolean {
  const [isOff, setIsOff] = useState(false);
  useEffect(() => {
    const direction = worldVector(sighting.bearingDeg, sighting.elevationAngleDeg);
    let wasOff: boolean | undefined;
    const check = ({ pose }: { pose: Pose | null }): void => {
      const off = pose !== null && !isOnScreen(direction, pose, lens, wasOff ? FOUND_INSET_PX : 0);
      if (off !== wasOff) setIsOff((wasOff = off));
    };
    check(feed.store.getState());
    return feed.store.subscribe(check);
  }, [sighting, feed, lens]);
  return isOff;
}

function Pointer({ sighting, feed, fontScale, zones, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { bearingDeg, elevationAngleDeg, landmark } = sighting;
  const { shared } = feed;
  const advice = useCallback(
    ({ facingDeg, pitchDeg }: Pose): string => {
      if (turnTowards(bearingDeg, facingDeg).side !== 'ahead')
        return turnText(bearingDeg, facingDeg);
      return t(elevationAngleDeg > pitchDeg ? 'horizon.look.up' : 'horizon.look.down');
    },
    [bearingDeg, elevationAngleDeg, t],
  );
  const text = usePoseText(feed, advice);
  const aim = useAnimatedStyle(() => {
    const pose = shared.get();
    const angleRad = pose ? guideAngleRad(bearingDeg, elevationAngleDeg, pose) : 0;
    return { transform: [{ rotate: `${angleRad}rad` }] };
  });
  return (
    <KeepOut zones={zones} testID="guide" style={styles.card}>
      <SightingButton sighting={sighting} feed={feed} onPick={onPick} style={styles.button}>
        <Animated.View style={aim}>
          <Glyph name="arrow-right-bold" size={28} color={OVERLAY.onSelected} />
        </Animated.View>
        <View style={styles.texts}>
          <Text style={styles.name}>{landmark.name}</Text>
          <LiveText
            text={text}
            style={[styles.turn, { fontSize: 16 * fontScale, width: 120 * fontScale }]}
          />
        </View>
      </SightingButton>
      <Pressable
        role="button"
        aria-label={t('horizon.stopFinding', { name: landmark.name })}
        onPress={clearSelection}
        style={({ pressed }) => [styles.close, pressed && styles.pressed]}
      >
        <Glyph name="close" size={20} color={OVERLAY.onSelected} />
      </Pressable>
    </KeepOut>
  );
}

/** Leads to the selected landmark while it is off screen. */
export function Guide(props: Props): ReactElement | null {
  return useIsOffScreen(props) ? <Pointer {...props} /> : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '96%',
    borderRadius: 26,
    backgroundColor: OVERLAY.selected,
  },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    paddingVertical: 4,
    borderRadius: 26,
  },
  texts: { flexShrink: 1 },
  name: { fontFamily: FONT.regular, fontSize: scaledText(13), color: OVERLAY.onSelected },
  turn: { fontFamily: FONT.bold, color: OVERLAY.onSelected },
  close: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
