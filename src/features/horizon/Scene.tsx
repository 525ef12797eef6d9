import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Landmark } from '@core/models/landmark';
import type { LabelFrame } from '@core/view/labelFrame';
import { lensFilling, type SizePx } from '@core/view/projection';
import { useScene } from '@state/scene';
import { openLandmarkSheet, useSheets } from '@state/sheets';
import { CLIPPED } from '@ui/clipped';
import { useFontScale } from '@ui/textScale';
import { OVERLAY } from '@ui/theme';
import { useViewKeys } from '@ui/useViewKeys';

import type { Camera } from './cameraState';
import { CompassStrip, stripHeightPx } from './CompassStrip';
import { EdgeLabels } from './EdgeLabels';
import { Guide } from './Guide';
import { useKeepOut } from './keepOut';
import { LabelLayer } from './LabelLayer';
import { NightSky } from './NightSky';
import type { PoseFeed } from './poseFeed';
import { SceneControls } from './SceneControls';
import { SkylineLayer } from './SkylineLayer';
import { StatusTag } from './StatusTag';
import { steeringGestures, steeringKeys, type Steering } from './steering';
import { useLabels } from './useLabels';
import { useShownScene } from './useShownScene';

interface Props {
  feed: PoseFeed;
  fovDeg: number;
  /** Without a live one, the scene is a panorama under a night sky. */
  camera?: Camera;
  isHeld?: boolean;
  status?: string;
  /** Null leaves gestures and keys alone. */
  steering: Steering | null;
  onPick?: (landmark: Landmark) => void;
  notices: ReactNode;
  rail: ReactNode;
  /** Takes the place of the controls. */
  panel?: ReactNode;
}

const SIDES = ['left', 'right'] as const;

function Overlay(props: Props & { size: SizePx; view: RefObject<View | null> }): ReactElement {
  const { feed, fovDeg, camera, steering, size, view, panel, onPick = openLandmarkSheet } = props;
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const picture = camera?.picture;
  const lens = useMemo(() => lensFilling(size, fovDeg, picture), [size, fovDeg, picture]);
  const { sightings, skyline, selected } = useShownScene(props.isHeld ?? false);
  const labels = useLabels(sightings, skyline, lens, selected, camera !== undefined);
  const frame = useSharedValue<LabelFrame>({});
  const [keepOut, zones] = useKeepOut(view);
  const hasPanel = Boolean(panel);
  useEffect(() => zones.remeasure(), [zones, size, hasPanel]);
  const isLoading = useScene(({ status }) => status === 'loading');
  const isTyping = useSheets(({ open }) => open === 'viewpoint');

  const surface = useRef<View>(null);
  const keys = useMemo(() => steering && steeringKeys(steering), [steering]);
  useViewKeys(surface, isTyping ? null : keys);

  const status = isLoading ? t('shell.loading') : props.status;
  const shared = { feed, lens, zones, onPick };
  return (
    <>
      <GestureDetector gesture={steeringGestures(steering, feed, lens)}>
        <View ref={surface} collapsable={false} style={StyleSheet.absoluteFill}>
          {skyline && (
            <SkylineLayer
              skyline={skyline}
              feed={feed}
              lens={lens}
              isPanorama={camera?.status !== 'live'}
            />
          )}
          <LabelLayer
            {...shared}
            labels={labels}
            keepOut={keepOut}
            frame={frame}
            topPx={stripHeightPx(fontScale)}
          />
        </View>
      </GestureDetector>
      <CompassStrip feed={feed} lens={lens} fontScale={fontScale} />
      <View style={styles.top}>
        {status ? <StatusTag text={status} zones={zones} /> : null}
        {selected && <Guide {...shared} sighting={selected} fontScale={fontScale} />}
      </View>
      <SceneControls
        isHidden={hasPanel}
        notices={props.notices}
        rail={props.rail}
        edges={(rows) =>
          SIDES.map((side) => (
            <EdgeLabels
              key={side}
              {...shared}
              side={side}
              labels={labels}
              frame={frame}
              most={rows}
            />
          ))
        }
        zones={zones}
        size={size}
      />
      {panel}
    </>
  );
}

/** Skyline, labels and compass strip over a picture, whatever turns them. */
export function Scene(props: Props): ReactElement {
  const view = useRef<View>(null);
  const [size, setSize] = useState<SizePx | null>(null);
  return (
    <View
      ref={view}
      testID="horizon-view"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ widthPx: layout.width, heightPx: layout.height });
      }}
      style={[styles.view, CLIPPED]}
    >
      {props.camera?.preview}
      {props.camera?.status !== 'live' && <NightSky />}
      {size && <Overlay {...props} size={size} view={view} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: OVERLAY.nightSky[0] },
  top: { alignItems: 'center', gap: 4, paddingTop: 4, pointerEvents: 'box-none' },
});
