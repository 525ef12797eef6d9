import { hasShared, sharedPath } from '../../test/shared';

/** A rendered view from Estes Park. Without it the camera shows Chromium's own test pattern. */
export const CAMERA_PICTURE = hasShared ? sharedPath('truth', 'camera-estes-park.mjpeg') : null;
