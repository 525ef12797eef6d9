import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import type { Pose } from '@core/models/pose';
import { angleBetweenDeg } from '@core/view/projection';

/** The pose that a view shows, handed to whatever follows it without a React render. */
export interface PoseFeed {
  /** For worklets. */
  shared: SharedValue<Pose | null>;
  /** `rested` is the pose when the view last came to rest: steady enough to speak or to list by. */
  store: StoreApi<{ pose: Pose | null; rested: Pose | null }>;
  show(pose: Pose | null): void;
}

const REST_CHECK_MS = 200;
/** A hand at rest moves less than this between checks, and must stray further than twice it. */
const SHAKE_DEG = 0.6;
const STILL_DEG = 0.02;

export function createPoseFeed(first: Pose | null = null): PoseFeed {
  const shared = makeMutable(first);
  const store: PoseFeed['store'] = createStore(() => ({ pose: first, rested: first }));
  let isWatching = false;

  const watchForRest = (earlier: Pose): void => {
    isWatching = true;
    const check = (): void => {
      isWatching = false;
      const { pose, rested } = store.getState();
      if (!pose || !rested) return;
      const movedDeg = angleBetweenDeg(earlier, pose);
      const hasStrayed = angleBetweenDeg(rested, pose) > 2 * SHAKE_DEG;
      if (movedDeg < STILL_DEG || (movedDeg < SHAKE_DEG && hasStrayed)) {
        store.setState({ rested: pose });
      }
      if (movedDeg >= STILL_DEG) watchForRest(pose);
    };
    // After a frame too, or a stall of the whole app would look like a rest.
    setTimeout(() => requestAnimationFrame(check), REST_CHECK_MS);
  };

  return {
    shared,
    store,
    show(pose) {
      shared.set(pose);
      store.setState(({ rested }) => ({ pose, rested: pose && (rested ?? pose) }));
      if (pose && !isWatching) watchForRest(pose);
    },
  };
}
