import { create } from 'zustand';

import { cameraBetween, isSameStation, type FlightCamera } from '@core/flight/camera';
import { clearOfMesh } from '@core/flight/clearance';

import { useLandscape } from './landscape';

interface FlightCameraState {
  /** What is drawn. It changes on every frame of a move, so subscribe rather than select. */
  camera: FlightCamera | null;
  /** The camera as it came to rest, kept through turns; null while it travels or zooms. */
  station: FlightCamera | null;
}

export const useFlightCamera = create<FlightCameraState>(() => ({ camera: null, station: null }));

const MOVES = {
  cut: { durationMs: 0, ease: () => 1 },
  follow: { durationMs: 220, ease: (t: number) => t * (2 - t) },
  glide: { durationMs: 1200, ease: (t: number) => t * t * (3 - 2 * t) },
};
export type CameraMove = keyof typeof MOVES;

/** A slow frame delays a move instead of skipping most of it. */
const LONGEST_FRAME_MS = 100;

let underway: { from: FlightCamera; to: FlightCamera; move: CameraMove; spentMs: number } | null =
  null;
let frameRequest: number | null = null;
let lastFrameMs = 0;

function showFrame(): void {
  frameRequest = null;
  if (!underway) return;
  const { from, to, move } = underway;
  const { durationMs, ease } = MOVES[move];
  underway.spentMs += Math.min(Date.now() - lastFrameMs, LONGEST_FRAME_MS);
  const isDone = underway.spentMs >= durationMs;
  const camera = clearOfMesh(
    cameraBetween(from, to, isDone ? 1 : ease(underway.spentMs / durationMs)),
    useLandscape.getState().landscape?.mesh,
  );
  if (isDone) underway = null;
  else requestFrame();
  const { station } = useFlightCamera.getState();
  const isStill = station !== null && isSameStation(station, camera);
  useFlightCamera.setState({ camera, station: isStill ? station : isDone ? camera : null });
}

function requestFrame(): void {
  if (frameRequest !== null) return;
  lastFrameMs = Date.now();
  frameRequest = requestAnimationFrame(showFrame);
}

/** Sets off from wherever the camera is. With no `move`, a move that is under way takes the new goal. */
export function moveCamera(to: FlightCamera, move?: CameraMove): void {
  const from = useFlightCamera.getState().camera;
  if (underway && !move) underway.to = to;
  else underway = { from: from ?? to, to, move: (from && move) ?? 'cut', spentMs: 0 };
  requestFrame();
}

export function stowCamera(): void {
  underway = null;
  useFlightCamera.setState({ camera: null, station: null });
}
