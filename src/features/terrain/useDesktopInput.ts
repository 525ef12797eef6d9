import type { RefObject } from 'react';
import type { View } from 'react-native';

import { steerFlight } from '@state/flight';
import { useSheets } from '@state/sheets';
import { useViewKeys, type ViewKeys } from '@ui/useViewKeys';

import { STEPS, type Step } from './steps';
import { useShiftAtPress } from './useShiftAtPress';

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

const KEYS: ViewKeys = {
  onKey(key, isShiftHeld) {
    const step = KEY_STEPS[key]?.[Number(isShiftHeld)];
    if (!step || useSheets.getState().open) return false;
    steerFlight(STEPS[step]);
    return true;
  },
  onZoom: (zoomFactor) => steerFlight({ zoomFactor }),
};

/** Keys and the wheel. Returns a way to ask whether the drag holds Shift. */
export function useDesktopInput(surface: RefObject<View | null>): () => boolean {
  useViewKeys(surface, KEYS);
  return useShiftAtPress();
}
