import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera } from './cameraState';

// Android's prompt sends the app to the background and back, which would ask again for ever.
let hasAsked = false;

async function isAllowed(): Promise<boolean> {
  // Android may pause the app even for a request that needs no prompt, which restarts the view.
  const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await ExpoCamera.requestCameraPermissionsAsync()).granted;
}

/** The back camera. Horizon mounts anew on return from Settings, which picks up a new answer. */
export function useCamera(isHeld: boolean): Camera {
  const [stage, setStage] = useState<Camera['status'] | 'allowed'>('starting');
  const view = useRef<CameraView>(null);

  useEffect(() => {
    if (stage !== 'starting') return;
    isAllowed().then(
      (granted) => setStage(granted ? 'allowed' : 'denied'),
      () => setStage('failed'),
    );
  }, [stage]);

  useEffect(() => {
    if (!isHeld || stage !== 'live') return;
    const camera = view.current;
    const fail = (): void => setStage('failed');
    camera?.pausePreview().catch(fail);
    return () => void camera?.resumePreview().catch(fail);
  }, [isHeld, stage]);

  return {
    status: stage === 'allowed' ? 'starting' : stage,
    preview: (stage === 'allowed' || stage === 'live') && (
      <CameraView
        ref={view}
        facing="back"
        mute
        onCameraReady={() => setStage('live')}
        onMountError={() => setStage('failed')}
        style={StyleSheet.absoluteFill}
      />
    ),
    retry: () => setStage('starting'),
  };
}
