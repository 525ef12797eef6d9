import { useSyncExternalStore } from 'react';

const USUAL_REM_PX = 16;

// No event tells of a change to the browser's font size, but a box measured in rem is resized.
const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position:fixed;width:1rem';
let remPx = gauge.offsetWidth;
const listeners = new Set<() => void>();
new ResizeObserver(() => {
  remPx = gauge.offsetWidth;
  listeners.forEach((listener) => listener());
}).observe(gauge);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The browser's font size against the usual one. react-native-web's `fontScale` is always 1. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => remPx / USUAL_REM_PX);
}

/** In rem, since sizes in pixels ignore the browser's font size. Only for use in a style. */
export function scaledText(px: number): number {
  return `${px / USUAL_REM_PX}rem` as unknown as number;
}
