import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { clamp } from '@core/geo/angles';
import { CAMERA_FOV_DEG } from '@core/models/settings';
import { openingPose } from '@core/view/opening';
import { levelPose } from '@core/view/projection';
import { useIsShown } from '@features/shell/useIsShown';
import { usePose } from '@state/pose';
import { useScene } from '@state/scene';

import { createPoseFeed, type PoseFeed } from './poseFeed';
import { Scene } from './Scene';
import type { Steering } from './steering';
import { SteeringPad } from './SteeringPad';

interface Props {
  firstHeadingDeg?: number | null;
  notice?: ReactNode;
}

const FOV_DEG = { min: 12, max: 100 };

function createLook(): { feed: PoseFeed; zoom: StoreApi<number>; steering: Steering } {
  const feed = createPoseFeed();
  const zoom = createStore<number>(() => CAMERA_FOV_DEG.usual);
  const steering: Steering = {
    turnBy(rightDeg, upDeg) {
      const { pose } = feed.store.getState();
      if (!pose) return;
      feed.show(levelPose(pose.headingDeg + rightDeg, clamp(pose.pitchDeg + upDeg, -90, 60)));
    },
    fovDeg: zoom.getState,
    setFovDeg: (fovDeg) => zoom.setState(clamp(fovDeg, FOV_DEG.min, FOV_DEG.max), true),
    stepDeg: 5,
    zoomStep: 1.3,
  };
  return { feed, zoom, steering };
}

/** The scene as a panorama, turned by drag, keys and buttons. */
export function LookView({ firstHeadingDeg = null, notice }: Props): ReactElement | null {
  const [{ feed, zoom, steering }] = useState(createLook);
  const fovDeg = useStore(zoom);
  const isShown = useIsShown();
  const hasSurvey = useScene(({ status }) => status !== 'loading');

  useEffect(() => {
    const { sightings, observer } = useScene.getState();
    if (hasSurvey && !feed.store.getState().pose) {
      feed.show(openingPose(sightings, observer, firstHeadingDeg));
    }
  }, [feed, hasSurvey, firstHeadingDeg]);

  useEffect(() => {
    if (!isShown) return;
    const share = (): void => usePose.setState({ dragged: feed.store.getState().pose });
    share();
    const stop = feed.store.subscribe(share);
    return () => {
      stop();
      usePose.setState({ dragged: null });
    };
  }, [feed, isShown]);

  if (!isShown) return null;
  return (
    <Scene
      feed={feed}
      fovDeg={fovDeg}
      steering={steering}
      notices={notice}
      rail={<SteeringPad steering={steering} mode="look" />}
    />
  );
}
