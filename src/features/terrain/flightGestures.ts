import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { dragToTurn } from '@core/view/projection';
import { reportFlight, steerFlight } from '@state/flight';
import { useFlightCamera } from '@state/flightCamera';

const PX_PER_STRIDE = 70;

function move(dxPx: number, dyPx: number): void {
  steerFlight({ forwardStrides: dyPx / PX_PER_STRIDE, rightStrides: -dxPx / PX_PER_STRIDE });
}

function look(dxPx: number, dyPx: number): void {
  const { camera } = useFlightCamera.getState();
  if (!camera) return;
  const { headingDeg, pitchDeg } = dragToTurn(dxPx, dyPx, 0, camera);
  steerFlight({ turnDeg: headingDeg, tiltDeg: pitchDeg });
}

/** A drag carries the ground along. With two fingers or Shift it tilts and turns instead. */
export function flightGestures(isShiftHeld: () => boolean): ComposedGesture {
  // An object, because the worklets plugin gives each callback its own copy of a variable.
  const touch = { fingers: 0 };
  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onBegin(() => (touch.fingers = 0))
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        // The last finger to leave a pinch must not move the viewpoint.
        touch.fingers = Math.max(touch.fingers, numberOfPointers);
        (touch.fingers > 1 || isShiftHeld() ? look : move)(changeX, changeY);
      })
      .onEnd(reportFlight),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => steerFlight({ zoomFactor: scaleChange })),
  );
}
