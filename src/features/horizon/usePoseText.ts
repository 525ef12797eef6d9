import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Pose } from '@core/models/pose';

import type { PoseFeed } from './poseFeed';

/** A text for `LiveText` that follows the pose. `textOf` must keep its identity. */
export function usePoseText(feed: PoseFeed, textOf: (pose: Pose) => string): SharedValue<string> {
  const text = useSharedValue('');
  useEffect(() => {
    let shown: string | undefined;
    const update = ({ pose }: { pose: Pose | null }): void => {
      const next = pose ? textOf(pose) : '';
      if (next !== shown) text.set((shown = next));
    };
    update(feed.store.getState());
    return feed.store.subscribe(update);
  }, [feed, text, textOf]);
  return text;
}
