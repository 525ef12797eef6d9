import { create } from 'zustand';

import type { Pose } from '@core/models/pose';

interface PoseState {
  /** From the sensors, while someone holds them. */
  pose: Pose | null;
  /** From dragging, while "Look around" is in front. */
  dragged: Pose | null;
}

/**
 * Where the user looks. It changes 60 times a second, so select only what rarely changes (a rounded
 * angle, a finished text), or subscribe.
 */
export const usePose = create<PoseState>(() => ({ pose: null, dragged: null }));

export function publishPose(pose: Pose | null): void {
  usePose.setState({ pose });
}
