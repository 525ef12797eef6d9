import { useEffect, useState } from 'react';

import { clamp, wrap360 } from '@core/geo/angles';
import { CAMERA_FOV_DEG } from '@core/models/settings';
import { holdCompass, nudgeAlignment } from '@state/compass';
import { usePose } from '@state/pose';
import { changeSettings, useSettings } from '@state/settings';

import { createPoseFeed, type PoseFeed } from './poseFeed';
import type { Steering } from './steering';

/** Steers the alignment. It moves the shown pose too, so that a held picture can be aligned. */
function alignmentSteering(feed: PoseFeed): Steering {
  return {
    turnBy(headingDeg, pitchDeg) {
      const { pose } = feed.store.getState();
      if (!pose) return;
      feed.show({
        ...pose,
        headingDeg: wrap360(pose.headingDeg + headingDeg),
        facingDeg: wrap360(pose.facingDeg + headingDeg),
        pitchDeg: pose.pitchDeg + pitchDeg,
      });
      nudgeAlignment(headingDeg, pitchDeg);
    },
    fovDeg: () => useSettings.getState().cameraFovDeg,
    setFovDeg: (fovDeg) =>
      changeSettings({ cameraFovDeg: clamp(fovDeg, CAMERA_FOV_DEG.min, CAMERA_FOV_DEG.max) }),
    stepDeg: -0.25,
    zoomStep: 1.02,
  };
}

/** Runs the sensors, and shows their pose unless the view is held. */
export function useSensorFeed(isHeld: boolean): { feed: PoseFeed; alignment: Steering } {
  const [feed] = useState(() => createPoseFeed());
  const [alignment] = useState(() => alignmentSteering(feed));
  useEffect(() => holdCompass(), []);
  useEffect(() => {
    if (isHeld) return;
    feed.show(usePose.getState().pose);
    return usePose.subscribe(({ pose }) => feed.show(pose));
  }, [feed, isHeld]);
  return { feed, alignment };
}
