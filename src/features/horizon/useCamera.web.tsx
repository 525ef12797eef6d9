import { useEffect, useRef, useState, type CSSProperties, type SyntheticEvent } from 'react';

import type { SizePx } from '@core/view/projection';

import type { Camera } from './cameraState';

/** 4:3 is the whole sensor; wider shapes are crops of it. */
const BACK_CAMERA = { facingMode: 'environment', width: 1280, height: 960, resizeMode: 'none' };
const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function stop(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Calls back when the user changes the site's camera permission. */
function onPermissionChange(listener: () => void, signal: AbortSignal): void {
  navigator.permissions.query({ name: 'camera' }).then(
    (permission) => permission.addEventListener('change', listener, { signal }),
    // Firefox before 132 doesn't know the name.
    () => {},
  );
}

export function useCamera(isHeld: boolean): Camera {
  const [attempt, setAttempt] = useState(0);
  const [stream, setStream] = useState<MediaStream | 'denied' | 'failed' | null>(null);
  const [picture, setPicture] = useState<SizePx>();
  const video = useRef<HTMLVideoElement>(null);
  const isOpen = stream instanceof MediaStream;

  useEffect(() => {
    const ended = new AbortController();
    const { signal } = ended;
    const again = (): void => setAttempt(attempt + 1);
    const open = async (): Promise<void> => {
      const opened = await navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
      if (signal.aborted) return stop(opened);
      signal.addEventListener('abort', () => stop(opened));
      opened.getVideoTracks()[0]?.addEventListener('ended', again, { signal });
      setStream(opened);
    };
    open().catch((error: Error) => {
      if (signal.aborted) return;
      setStream(error.name === 'NotAllowedError' ? 'denied' : 'failed');
      onPermissionChange(again, signal);
    });
    return () => ended.abort();
  }, [attempt]);

  useEffect(() => {
    const element = video.current;
    if (!element || !isOpen) return;
    if (element.srcObject !== stream) element.srcObject = stream;
    if (isHeld) element.pause();
    // A pause or a new stream interrupts this, which is no failure.
    else element.play().catch(() => {});
  }, [stream, isOpen, isHeld]);

  const measure = ({ currentTarget }: SyntheticEvent<HTMLVideoElement>): void => {
    const { videoWidth: widthPx, videoHeight: heightPx } = currentTarget;
    if (widthPx > 0) setPicture({ widthPx, heightPx });
  };

  return {
    status: typeof stream === 'string' ? stream : isOpen && picture ? 'live' : 'starting',
    preview: isOpen && (
      <video ref={video} aria-hidden muted playsInline onResize={measure} style={FILL} />
    ),
    picture: isOpen ? picture : undefined,
    retry: () => setAttempt(attempt + 1),
  };
}
