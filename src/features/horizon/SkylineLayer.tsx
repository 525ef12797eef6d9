import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { Skyline } from '@core/models/skyline';
import type { Lens } from '@core/view/projection';
import { PATH_UNITS_PER_PX, frameSkyline, type SkylineFrame } from '@core/view/skylineFrame';
import { skylineTraces, type SkylineTraces } from '@core/view/skylineTraces';
import { startJob } from '@core/work/startJob';
import { OVERLAY } from '@ui/theme';

import type { PoseFeed } from './poseFeed';

interface Props {
  skyline: Skyline;
  feed: PoseFeed;
  lens: Lens;
  /** Filled, for when there is no camera picture. */
  isPanorama: boolean;
}

interface LineProps extends PathProps {
  frame: SharedValue<SkylineFrame | null>;
  /** A line, or the index of a fill. */
  part: 'outline' | 'doubtful' | 'ridges' | number;
  widthPx?: number;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const NOTHING = 'M0 0';
const DASHES = [3 * PATH_UNITS_PER_PX, 6 * PATH_UNITS_PER_PX];

function Line({ frame, part, widthPx = 0, ...look }: LineProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const paths = frame.get();
    return { d: (typeof part === 'number' ? paths?.fills[part] : paths?.[part]) || NOTHING };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeWidth={widthPx * PATH_UNITS_PER_PX}
      strokeLinejoin="round"
      {...look}
    />
  );
}

/** The terrain's outline and nearer ridges, moved with the pose on the UI thread. */
export function SkylineLayer({ skyline, feed, lens, isPanorama }: Props): ReactElement {
  const [traces, setTraces] = useState<SkylineTraces | null>(null);
  useEffect(() => startJob(skylineTraces(skyline), setTraces), [skyline]);
  const { shared } = feed;
  const frame = useDerivedValue(() => {
    const pose = shared.get();
    return traces && pose && frameSkyline(traces, pose, lens, isPanorama);
  }, [traces, lens, isPanorama]);

  const [width, height] = [lens.widthPx, lens.heightPx].map((px) => px * PATH_UNITS_PER_PX);
  const farToNear = isPanorama ? skyline.layers.map((_, band) => band).reverse() : [];
  return (
    <View aria-hidden testID="skyline" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {farToNear.map((band) => (
          <Line key={band} frame={frame} part={band} fill={OVERLAY.nightRidges[band]} />
        ))}
        {!isPanorama && (
          <>
            <Line frame={frame} part="ridges" stroke={OVERLAY.line} opacity={0.5} widthPx={1} />
            <Line frame={frame} part="outline" stroke={OVERLAY.halo} widthPx={3.25} />
          </>
        )}
        <Line frame={frame} part="outline" stroke={OVERLAY.line} widthPx={1.5} />
        <Line
          frame={frame}
          part="doubtful"
          stroke={OVERLAY.line}
          strokeOpacity={0.3}
          strokeDasharray={DASHES}
          widthPx={1}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
