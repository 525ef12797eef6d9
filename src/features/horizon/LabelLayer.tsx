import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { startMapper, stopMapper, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { wrap180 } from '@core/geo/angles';
import type { Landmark } from '@core/models/landmark';
import type { Pose } from '@core/models/pose';
import { frameLabels, labelNear, type LabelFrame, type RectPx } from '@core/view/labelFrame';
import type { PlacedLabel } from '@core/view/labelShapes';
import { labelsAround } from '@core/view/offScreen';
import { angleBetweenDeg, type Lens } from '@core/view/projection';
import { useSettings } from '@state/settings';
import { openLandmarkSheet, useSheets } from '@state/sheets';
import { CLIPPED } from '@ui/clipped';
import { TOUCH_TARGET } from '@ui/theme';

import { Label, LabelAnchor } from './Label';
import type { PoseFeed } from './poseFeed';

interface Props {
  /** From `useLabels`. */
  labels: readonly PlacedLabel[];
  feed: PoseFeed;
  lens: Lens;
  /** The controls over the view, from `useKeepOut`. */
  keepOut: readonly RectPx[];
  /** The height of a band across the top, which labels slide under. */
  topPx?: number;
  onPick?: (landmark: Landmark) => void;
  /** Receives each frame, for others that share the cap on labels. */
  frame?: SharedValue<LabelFrame>;
}

/** Labels are mounted well before they show, in one step for this much of a turn. */
const REMOUNT_AFTER_DEG = 15;
const MOUNT_MARGIN_DEG = 24;

function useMountPose(feed: PoseFeed): Pose | null {
  const [mountPose, setMountPose] = useState<Pose | null>(null);
  useEffect(() => {
    let mountedAt: Pose | null = null;
    const check = ({ pose }: { pose: Pose | null }): void => {
      if (!pose || (mountedAt && angleBetweenDeg(pose, mountedAt) < REMOUNT_AFTER_DEG)) return;
      mountedAt = pose;
      setMountPose(pose);
    };
    check(feed.store.getState());
    return feed.store.subscribe(check);
  }, [feed]);
  return mountPose;
}

/** Draws laid-out labels over a view, and moves them with its pose on the UI thread. */
export function LabelLayer(props: Props): ReactElement {
  const { labels, feed, lens, keepOut, topPx = 0, onPick = openLandmarkSheet } = props;
  const maxLabels = useSettings((settings) => settings.maxLabels);
  const selectedId = useSheets((sheets) => sheets.selected?.id);
  const mountPose = useMountPose(feed);
  const ownFrame = useSharedValue<LabelFrame>({});
  const frame = props.frame ?? ownFrame;

  const mounted = useMemo(
    () => (mountPose ? labelsAround(labels, mountPose, lens, MOUNT_MARGIN_DEG) : []),
    [labels, mountPose, lens],
  );
  const input = useMemo(
    () => ({ labels: mounted.map((label) => label.geometry), lens, keepOut, topPx, maxLabels }),
    [mounted, lens, keepOut, topPx, maxLabels],
  );
  const { shared } = feed;
  // A reaction names no output, so labels could be placed before it ran, and trail by a frame.
  useEffect(() => {
    const project = (): void => {
      'worklet';
      const pose = shared.get();
      frame.set(pose ? frameLabels(input, pose, frame.get()) : {});
    };
    const mapper = startMapper(project, [shared], [frame as SharedValue<unknown>]);
    return () => stopMapper(mapper);
  }, [input, shared, frame]);

  // Slanted labels stand closer than a thumb is wide, so a near miss counts.
  const nearMiss = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const id = labelNear({ xPx: x, yPx: y + topPx }, TOUCH_TARGET / 2, input.labels, frame.get());
      const label = mounted.find(({ geometry }) => geometry.id === id);
      if (label) onPick(label.sighting.landmark);
    });

  // Screen readers and the Tab key go from left to right.
  const offsetDeg = (label: PlacedLabel): number =>
    wrap180(label.geometry.bearingDeg - (mountPose?.facingDeg ?? 0));
  const inOrder = [...mounted].sort((a, b) => offsetDeg(a) - offsetDeg(b));

  return (
    <View style={[StyleSheet.absoluteFill, CLIPPED, { top: topPx }]}>
      <GestureDetector gesture={nearMiss}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View testID="labels" style={[StyleSheet.absoluteFill, styles.labels, { top: -topPx }]}>
        {inOrder.map((label) => (
          <LabelAnchor key={label.geometry.id} label={label} frame={frame} />
        ))}
        {inOrder.map((label) => (
          <Label
            key={label.geometry.id}
            label={label}
            isSelected={label.geometry.id === selectedId}
            frame={frame}
            feed={feed}
            onPick={onPick}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { pointerEvents: 'box-none' } });
