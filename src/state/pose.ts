import { create } from 'zustand';

import type { Pose } from '@core/models/pose';

/**
 * Where the user looks, from the sensors or from dragging; null without either. It changes 60 times
 * a second, so select only what rarely changes (a rounded angle, a finished text), or subscribe.
 */
export const usePose = create<{ pose: Pose | null }>(() => ({ pose: null }));

export function publishPose(pose: Pose | null): void {
  usePose.setState({ pose });
}
