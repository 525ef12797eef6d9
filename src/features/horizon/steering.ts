import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { dragToTurn, zoomedFovDeg, type Lens } from '@core/view/projection';
import type { ViewKeys } from '@ui/useViewKeys';

import type { PoseFeed } from './poseFeed';

/** What drags, pinches, keys and buttons act on: the view itself, or its alignment. */
export interface Steering {
  turnBy(headingDeg: number, pitchDeg: number): void;
  fovDeg(): number;
  setFovDeg(fovDeg: number): void;
  /** For one press. Negative where the arrows move the scene rather than the view. */
  stepDeg: number;
  zoomStep: number;
}

/** Right, up and zoom, in steps. */
const STEPS = {
  left: [-1, 0, 0],
  right: [1, 0, 0],
  up: [0, 1, 0],
  down: [0, -1, 0],
  wider: [0, 0, -1],
  narrower: [0, 0, 1],
} as const;

export type SteeringStep = keyof typeof STEPS;

const KEYS: Record<string, SteeringStep> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
  '-': 'wider',
  '+': 'narrower',
  '=': 'narrower',
};

function zoomBy(steering: Steering, factor: number): void {
  steering.setFovDeg(zoomedFovDeg(steering.fovDeg(), factor));
}

export function takeStep(steering: Steering, step: SteeringStep): void {
  const [right, up, zoom] = STEPS[step];
  if (zoom) zoomBy(steering, steering.zoomStep ** zoom);
  else steering.turnBy(right * steering.stepDeg, up * steering.stepDeg);
}

export function steeringKeys(steering: Steering): ViewKeys {
  return {
    onKey(key) {
      const step = KEYS[key];
      if (step) takeStep(steering, step);
      return step !== undefined;
    },
    onZoom: (factor) => zoomBy(steering, factor),
  };
}

export function steeringGestures(
  steering: Steering | null,
  feed: PoseFeed,
  lens: Lens,
): ComposedGesture {
  const drag = Gesture.Pan()
    .enabled(steering !== null)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => {
      const turn = dragToTurn(changeX, changeY, feed.store.getState().pose?.rollDeg ?? 0, lens);
      steering?.turnBy(turn.headingDeg, turn.pitchDeg);
    });
  const pinch = Gesture.Pinch()
    .enabled(steering !== null)
    .runOnJS(true)
    .onChange(({ scaleChange }) => steering && zoomBy(steering, scaleChange));
  return Gesture.Simultaneous(drag, pinch);
}
