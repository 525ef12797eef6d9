import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { nameView } from './nameView';
import type { PoseFeed } from './poseFeed';

/**
 * A ref for a view whose spoken name depends on the heading. It is renewed only when the view
 * rests, so a turn floods no screen reader.
 */
export function useRestingName(
  feed: PoseFeed,
  nameAt: (facingDeg: number | null) => string,
  hint = '',
): RefObject<View | null> {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    let said: string | undefined;
    const rename = (): void => {
      const name = nameAt(feed.store.getState().rested?.facingDeg ?? null);
      if (view.current && name !== said) nameView(view.current, (said = name), hint);
    };
    rename();
    return feed.store.subscribe((now, before) => now.rested !== before.rested && rename());
  }, [feed, nameAt, hint]);
  return view;
}
