import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Units } from '@core/models/settings';
import {
  RING_COUNT,
  clearestBearingDeg,
  dotNearest,
  pointAt,
  type Dot,
  type Point,
} from '@core/radar/plot';
import { distanceText, numberText } from '@lib/format';
import { t } from '@lib/i18n';
import { useSettings } from '@state/settings';
import { openLandmarkSheet } from '@state/sheets';
import { CappedText } from '@ui/CappedText';

import { RadarDot } from './RadarDot';
import { RadarRings } from './RadarRings';
import { useFacing } from './useFacing';

/** Room outside the outer ring for the north marker. */
export const RIM_PX = 26;
const MARK_BOX_PX = 120;
/** The gap between rings that their labels need, at the usual text size. */
const RING_TEXT_PX = 22;
const RING_SHARES = Array.from({ length: RING_COUNT }, (_, ring) => (ring + 1) / RING_COUNT);

interface Props {
  dots: readonly Dot[];
  radiusPx: number;
  isHeadingUp: boolean;
}

/** A quarter of 25 km is 6.25 km, which the usual rounding would misstate. */
function ringText(distanceM: number, units: Units): string {
  if (units === 'imperial') return distanceText(distanceM, units);
  const decimals = distanceM % 1000 === 0 ? 0 : distanceM % 100 === 0 ? 1 : 2;
  return t('measures.km', { value: numberText(distanceM / 1000, decimals) });
}

export function RadarDisc({ dots, radiusPx, isHeadingUp }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useSettings((settings) => settings.units);
  const radiusM = useSettings((settings) => settings.radiusKm) * 1000;
  const { liveDeg, restingDeg } = useFacing();
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${isHeadingUp ? -liveDeg.get() : 0}deg` }],
  }));
  const uprightDeg = isHeadingUp ? (restingDeg ?? 0) : 0;
  const centrePx = radiusPx + RIM_PX;
  const ringsPx = useMemo(() => RING_SHARES.map((share) => share * radiusPx), [radiusPx]);
  const labelBearingDeg = useMemo(() => clearestBearingDeg(dots, ringsPx), [dots, ringsPx]);

  function pickNearest({ nativeEvent }: GestureResponderEvent): void {
    // On the web a press is a click, which has other names for the same thing.
    const { offsetX, offsetY } = nativeEvent as unknown as MouseEvent;
    const { locationX = offsetX, locationY = offsetY } = nativeEvent;
    const tap = { xPx: locationX - centrePx, yPx: locationY - centrePx };
    const dot = dotNearest(dots, tap, isHeadingUp ? liveDeg.get() : 0);
    if (dot) openLandmarkSheet(dot.sighting.landmark);
  }

  function mark(key: string, { xPx, yPx }: Point, content: ReactNode): ReactElement {
    const left = centrePx + xPx - MARK_BOX_PX / 2;
    const top = centrePx + yPx - MARK_BOX_PX / 2;
    const transform = [{ rotate: `${uprightDeg}deg` }];
    return (
      <View key={key} style={[styles.mark, { left, top, transform }]}>
        {content}
      </View>
    );
  }

  return (
    <View
      role="group"
      aria-label={t('radar.disc', { radius: distanceText(radiusM, units) })}
      style={[styles.disc, { width: centrePx * 2, height: centrePx * 2 }]}
    >
      <RadarRings centrePx={centrePx} ringsPx={ringsPx} radiusPx={radiusPx} />
      <Pressable aria-hidden tabIndex={-1} onPress={pickNearest} style={StyleSheet.absoluteFill} />
      <Animated.View style={[StyleSheet.absoluteFill, turned]} pointerEvents="box-none">
        {mark(
          'north',
          pointAt(0, radiusPx + RIM_PX / 2),
          <View
            accessible
            role="img"
            aria-label={t('radar.northMarker')}
            style={[styles.north, { backgroundColor: colors.primary }]}
          >
            <CappedText variant="labelLarge" maxScale={1} style={{ color: colors.onPrimary }}>
              {t('radar.northMark')}
            </CappedText>
          </View>,
        )}
        {RING_SHARES.map((share) =>
          mark(
            String(share),
            pointAt(labelBearingDeg, share * radiusPx),
            <CappedText
              variant="labelMedium"
              maxScale={radiusPx / RING_COUNT / RING_TEXT_PX}
              style={[styles.ringText, { backgroundColor: colors.surface }]}
            >
              {ringText(share * radiusM, units)}
            </CappedText>,
          ),
        )}
        {dots.map((dot) => (
          <RadarDot
            key={dot.sighting.landmark.id}
            dot={dot}
            centrePx={centrePx}
            uprightDeg={uprightDeg}
            headingDeg={restingDeg}
            units={units}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turning layer must not make the page scroll.
  disc: { position: 'absolute', overflow: 'hidden' },
  mark: {
    position: 'absolute',
    width: MARK_BOX_PX,
    height: MARK_BOX_PX,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    zIndex: 2,
  },
  north: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ringText: { paddingHorizontal: 3, borderRadius: 4 },
});
