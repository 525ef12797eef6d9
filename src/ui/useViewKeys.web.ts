import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import type { ViewKeys } from './useViewKeys';

const WHEEL_PX_PER_DOUBLING = 400;

/** Keys and the wheel over a full-bleed view. Null leaves them to the browser. */
export function useViewKeys(surface: RefObject<View | null>, keys: ViewKeys | null): void {
  useEffect(() => {
    if (!keys) return;
    const onKey = (event: KeyboardEvent): void => {
      const isForOthers = event.ctrlKey || event.metaKey || event.altKey || event.defaultPrevented;
      if (isForOthers || event.target instanceof HTMLInputElement) return;
      if (keys.onKey(event.key, event.shiftKey)) event.preventDefault();
    };
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      keys.onZoom(2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING));
    };
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    document.addEventListener('keydown', onKey, options);
    (surface.current as HTMLElement | null)?.addEventListener('wheel', onWheel, options);
    return () => listening.abort();
  }, [surface, keys]);
}
