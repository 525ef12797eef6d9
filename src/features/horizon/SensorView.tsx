import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompassState } from '@state/compass';
import { useSettings } from '@state/settings';
import { closeSheet, openLandmarkSheet, selectLandmark, useSheets } from '@state/sheets';
import { RoundButton } from '@ui/RoundButton';

import { AlignPanel } from './AlignPanel';
import { SensorNotices } from './HorizonNotices';
import { Scene } from './Scene';
import { useCamera } from './useCamera';
import { useSensorFeed } from './useSensorFeed';

function useScreenAwake(): void {
  useEffect(() => {
    // Battery savers and some browsers refuse, and the view works without it.
    const tag = `horizon-${Date.now()}`;
    const lock = activateKeepAwakeAsync(tag);
    lock.catch(() => {});
    return () => void lock.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, []);
}

/** The scene over the camera's picture, turned by the sensors. */
export function SensorView(): ReactElement {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const [isAligning, setIsAligning] = useState(false);
  const isAligned = useCompassState(({ alignment }) => alignment !== null);
  const isSheetOpen = useSheets(({ open }) => open !== null);
  const fovDeg = useSettings((settings) => settings.cameraFovDeg);
  const camera = useCamera(isHeld);
  const { feed, alignment } = useSensorFeed(isHeld);
  useScreenAwake();
  if (isAligning && isSheetOpen) setIsAligning(false);

  const startAligning = (): void => {
    closeSheet();
    setIsAligning(true);
  };
  const modes = [isHeld && t('horizon.held'), isAligned && t('horizon.aligned')];
  return (
    <Scene
      feed={feed}
      fovDeg={fovDeg}
      camera={camera}
      isHeld={isHeld}
      status={modes.filter(Boolean).join(' · ')}
      steering={isAligning ? alignment : null}
      onPick={isAligning ? selectLandmark : openLandmarkSheet}
      notices={<SensorNotices camera={camera} />}
      rail={
        <>
          <RoundButton
            icon="crosshairs"
            label={t(isAligned ? 'horizon.align.active' : 'horizon.align.title')}
            active={isAligned}
            onPress={startAligning}
          />
          <RoundButton
            icon={isHeld ? 'play' : 'pause'}
            label={t(isHeld ? 'horizon.resume' : 'horizon.hold')}
            active={isHeld}
            onPress={() => setIsHeld(!isHeld)}
          />
        </>
      }
      panel={
        isAligning && (
          <AlignPanel
            feed={feed}
            steering={alignment}
            onResume={() => setIsHeld(false)}
            onClose={() => setIsAligning(false)}
          />
        )
      }
    />
  );
}
