import type { Steering } from '@core/flight/course';

/** What one press of a button or key does. Each name is also its label's key. */
export const STEPS = {
  forward: { forwardStrides: 1 },
  back: { forwardStrides: -1 },
  left: { rightStrides: -1 },
  right: { rightStrides: 1 },
  turnLeft: { turnDeg: -10 },
  turnRight: { turnDeg: 10 },
  tiltUp: { tiltDeg: 5 },
  tiltDown: { tiltDeg: -5 },
  zoomIn: { zoomFactor: 1.4 },
  zoomOut: { zoomFactor: 1 / 1.4 },
} satisfies Record<string, Steering>;

export type Step = keyof typeof STEPS;
