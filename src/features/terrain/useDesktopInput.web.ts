import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { steerFlight } from '@state/flight';
import { useSheets } from '@state/sheets';

import { STEPS, type Step } from './steps';

/** Alone, and with Shift. */
const KEY_STEPS: Record<string, [Step, Step]> = {
  ArrowUp: ['forward', 'tiltUp'],
  ArrowDown: ['back', 'tiltDown'],
  ArrowLeft: ['left', 'turnLeft'],
  ArrowRight: ['right', 'turnRight'],
  '+': ['zoomIn', 'zoomIn'],
  '=': ['zoomIn', 'zoomIn'],
  '-': ['zoomOut', 'zoomOut'],
};
const WHEEL_PX_PER_DOUBLING = 400;

function onKey(event: KeyboardEvent): void {
  const isForOthers = event.ctrlKey || event.metaKey || event.altKey || event.defaultPrevented;
  if (isForOthers || useSheets.getState().open || event.target instanceof HTMLInputElement) return;
  const step = KEY_STEPS[event.key]?.[Number(event.shiftKey)];
  if (!step) return;
  steerFlight(STEPS[step]);
  event.preventDefault();
}

function onWheel(event: WheelEvent): void {
  event.preventDefault();
  steerFlight({ zoomFactor: 2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING) });
}

/** Keys and the wheel. Returns a way to ask whether the drag holds Shift. */
export function useDesktopInput(surface: RefObject<View | null>): () => boolean {
  const isShiftHeld = useRef(false);
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    document.addEventListener('keydown', onKey, options);
    element.addEventListener('wheel', onWheel, options);
    element.addEventListener(
      'pointerdown',
      (event) => (isShiftHeld.current = event.shiftKey),
      options,
    );
    return () => listening.abort();
  }, [surface]);
  return useCallback(() => isShiftHeld.current, []);
}
