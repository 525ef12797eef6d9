import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { RAD_PER_DEG } from '@core/geo/angles';
import type { Pose } from '@core/models/pose';
import type { Lens } from '@core/view/projection';
import { bearingText, compassPointText, degreesText, wholeBearingDeg } from '@lib/format';
import { t } from '@lib/i18n';
import { CLIPPED } from '@ui/clipped';
import { LiveText } from '@ui/LiveText';
import { FONT, OVERLAY } from '@ui/theme';

import type { PoseFeed } from './poseFeed';
import { usePoseText } from './usePoseText';
import { useRestingName } from './useRestingName';

interface Props {
  feed: PoseFeed;
  lens: Lens;
  fontScale: number;
}

const TICK_PX = 9;
const MAJOR_DEG = 15;
const MINOR_DEG = 3;
const BADGE_PX = 52;
const NAME_PX = 30;

export function stripHeightPx(fontScale: number): number {
  return TICK_PX + 26 * fontScale;
}

function headingText({ facingDeg }: Pose): string {
  return degreesText(wholeBearingDeg(facingDeg));
}

function spokenHeading(facingDeg: number | null): string {
  if (facingDeg === null) return t('horizon.compass');
  return t('horizon.heading', { bearing: bearingText(facingDeg) });
}

function multiples(stepDeg: number, fromDeg: number, toDeg: number): number[] {
  const first = Math.floor(fromDeg / stepDeg);
  return Array.from(
    { length: Math.ceil(toDeg / stepDeg) - first + 1 },
    (_, i) => (first + i) * stepDeg,
  );
}

interface NameProps {
  deg: number;
  /** The bearings whose names the heading's badge would cover, wholly or partly. */
  coveredFromDeg: SharedValue<number>;
  coveredToDeg: SharedValue<number>;
  style: TextStyle;
}

function BearingName({ deg, coveredFromDeg, coveredToDeg, style }: NameProps): ReactElement {
  const presence = useAnimatedStyle(() => ({
    opacity: deg >= coveredFromDeg.get() && deg <= coveredToDeg.get() ? 0 : 1,
  }));
  const isPoint = deg % 45 === 0;
  return (
    <Animated.Text
      allowFontScaling={false}
      style={[styles.name, isPoint && styles.point, style, presence]}
    >
      {isPoint ? compassPointText(deg) : wholeBearingDeg(deg)}
    </Animated.Text>
  );
}

/** True bearings, at the scale of the middle of the view. */
export const CompassStrip = memo(function CompassStrip(props: Props): ReactElement {
  const { feed, lens, fontScale } = props;
  const { shared } = feed;
  const pxPerDeg = lens.focalPx * RAD_PER_DEG;
  const middlePx = lens.widthPx / 2;
  const reachDeg = middlePx / pxPerDeg + MAJOR_DEG;
  const heading = usePoseText(feed, headingText);
  const strip = useRestingName(feed, spokenHeading);

  // In whole steps, so that the names are restyled only as one reaches the badge or leaves it.
  const coveredDeg = (((BADGE_PX + NAME_PX) / 2) * fontScale) / pxPerDeg;
  const coveredFromDeg = useDerivedValue(
    () => Math.ceil(((shared.get()?.facingDeg ?? 0) - coveredDeg) / MAJOR_DEG) * MAJOR_DEG,
  );
  const coveredToDeg = useDerivedValue(
    () => Math.floor(((shared.get()?.facingDeg ?? 0) + coveredDeg) / MAJOR_DEG) * MAJOR_DEG,
  );

  // The ticks repeat, so one screen's width of them is enough; a bitmap of all would not fit.
  const ticksPlace = useAnimatedStyle(() => ({
    transform: [{ translateX: -((shared.get()?.facingDeg ?? 0) % MAJOR_DEG) * pxPerDeg }],
  }));
  const namesPlace = useAnimatedStyle(() => ({
    opacity: shared.get() ? 1 : 0,
    transform: [{ translateX: -(shared.get()?.facingDeg ?? 0) * pxPerDeg }],
  }));

  const ticks = multiples(MINOR_DEG, -reachDeg, reachDeg)
    .map((deg) => `M${middlePx + deg * pxPerDeg} 0v${deg % MAJOR_DEG ? TICK_PX / 2 : TICK_PX}`)
    .join('');
  const nameWidthPx = NAME_PX * fontScale;
  const line = { fontSize: 13 * fontScale, lineHeight: 22 * fontScale, height: 22 * fontScale };
  return (
    <View
      ref={strip}
      accessible
      role="img"
      aria-label={t('horizon.compass')}
      style={[styles.strip, CLIPPED, { height: stripHeightPx(fontScale) }]}
    >
      <Animated.View style={[styles.track, ticksPlace]}>
        <Svg width={lens.widthPx + MAJOR_DEG * pxPerDeg} height={TICK_PX}>
          <Path d={ticks} stroke={OVERLAY.quietText} />
        </Svg>
      </Animated.View>
      <Animated.View aria-hidden style={[styles.track, namesPlace]}>
        {multiples(MAJOR_DEG, -reachDeg, 360 + reachDeg).map((deg) => (
          <BearingName
            key={deg}
            deg={deg}
            coveredFromDeg={coveredFromDeg}
            coveredToDeg={coveredToDeg}
            style={{
              ...line,
              width: nameWidthPx,
              left: middlePx + deg * pxPerDeg - nameWidthPx / 2,
            }}
          />
        ))}
      </Animated.View>
      <View style={styles.pointer} />
      <LiveText
        text={heading}
        style={[styles.badge, line, { width: BADGE_PX * fontScale, fontSize: 14 * fontScale }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { alignItems: 'center', backgroundColor: OVERLAY.scrim },
  track: { position: 'absolute', left: 0, top: 0, right: 0, bottom: 0 },
  name: {
    position: 'absolute',
    top: TICK_PX,
    textAlign: 'center',
    fontFamily: FONT.regular,
    color: OVERLAY.text,
    userSelect: 'none',
  },
  point: { fontFamily: FONT.bold },
  pointer: {
    marginTop: 1,
    marginBottom: -1,
    borderBottomWidth: TICK_PX,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderBottomColor: OVERLAY.accent,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  badge: {
    borderRadius: 99,
    textAlign: 'center',
    fontFamily: FONT.bold,
    color: OVERLAY.onAccent,
    backgroundColor: OVERLAY.accent,
  },
});
