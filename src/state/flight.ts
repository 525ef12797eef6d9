import { create } from 'zustand';

import { cameraOnCourse, heldPitchDeg } from '@core/flight/camera';
import {
  bestPeak,
  clearOfGround,
  courseFrom,
  facingTheView,
  heightAboveM,
  steered,
  type Steering,
} from '@core/flight/course';
import { SAME_VIEW_M } from '@core/flight/drawnScene';
import { greatCircleM } from '@core/geo/sphere';
import { groundInM } from '@core/mesh/landscape';
import type { Position } from '@core/models/position';
import type { SizePx } from '@core/view/projection';

import { moveCamera, stowCamera, useFlightCamera, type CameraMove } from './flightCamera';
import { retryLandscape, useLandscape, wishLandscape } from './landscape';
import { useScene } from './scene';
import { useSettings } from './settings';
import { setManualViewpoint, useViewpoint } from './viewpoint';

/** `isWaiting` while the camera has been sent somewhere whose terrain or landmarks are not in yet. */
export const useFlight = create(() => ({ aboveGroundM: 0, isWaiting: true }));

/** How often a flight moves the shared viewpoint, each time starting a new survey. */
const REPORT_MS = 400;
/** A smaller change of GPS fix is noise. */
const JITTER_M = 30;
const FIRST_HEADING_DEG = 270;

let course = courseFrom(useViewpoint.getState().active, FIRST_HEADING_DEG);
let view: SizePx | null = null;
let isMotionReduced = false;
let seeksView = true;
/** The move that waits for terrain or landmarks. */
let nextMove: CameraMove | undefined;
let reportTimer: ReturnType<typeof setTimeout> | undefined;
let isReporting = false;

function groundUnderCourseM(): number | null {
  const { landscape } = useLandscape.getState();
  return landscape && groundInM(landscape, course.position);
}

function seekView(): void {
  const { observer, sightings, status } = useScene.getState();
  const isHere = observer !== null && greatCircleM(observer, course.position) < SAME_VIEW_M;
  // A survey reports its best landmarks first, so its first peak will do.
  const isKnown = isHere && (status === 'complete' || bestPeak(sightings) !== undefined);
  if (!isKnown && status !== 'failed') return;
  course = facingTheView(course, sightings, isHere ? observer : null);
  seeksView = false;
}

/** Sends the camera after the course, once there is terrain to go to. */
function fly(move?: CameraMove): void {
  if (!view) return;
  nextMove = move ?? nextMove;
  if (seeksView) seekView();
  const radiusM = useSettings.getState().radiusKm * 1000;
  const groundM = groundUnderCourseM();
  const aboveGroundM = heightAboveM(course.position, groundM ?? 0);
  wishLandscape({ place: course.position, aboveGroundM, radiusM });
  useFlight.setState({ aboveGroundM, isWaiting: seeksView || groundM === null });
  if (seeksView || groundM === null) return;

  const goal = cameraOnCourse(course, groundM, radiusM, view);
  const pitchDeg = heldPitchDeg(goal.pitchDeg);
  // Tilt past the limit is not stored up, so tilting back answers at once.
  course = { ...course, tiltDeg: course.tiltDeg + pitchDeg - goal.pitchDeg };
  const { camera } = useFlightCamera.getState();
  const isCut = isMotionReduced || (camera !== null && greatCircleM(camera, goal) > radiusM);
  moveCamera({ ...goal, pitchDeg }, isCut ? 'cut' : nextMove);
  nextMove = undefined;
}

function cancelReport(): void {
  clearTimeout(reportTimer);
  reportTimer = undefined;
}

/** Brings the shared viewpoint up to date with the flight. */
export function reportFlight(): void {
  if (reportTimer === undefined) return;
  cancelReport();
  course = { ...course, position: clearOfGround(course.position, groundUnderCourseM() ?? 0) };
  isReporting = true;
  setManualViewpoint(course.position, { jump: false });
  isReporting = false;
}

function followViewpoint(isJump: boolean): void {
  const { active } = useViewpoint.getState();
  const stepM = greatCircleM(active, course.position);
  const climbM = Math.abs(active.altitudeM - course.position.altitudeM);
  const isLikeFix = active.mode === 'gps' && active.altitudeRef === course.position.altitudeRef;
  if (isLikeFix && Math.max(stepM, climbM) < JITTER_M) return;
  cancelReport();
  course = { ...course, position: active };
  seeksView ||= stepM > SAME_VIEW_M;
  // Labels hide during a glide, and in an aircraft fixes come too often to glide between.
  fly(isJump ? 'glide' : 'cut');
}

/** The Terrain camera follows the viewpoint from now until the returned function is called. */
export function startFlight(size: SizePx, reduceMotion: boolean): () => void {
  view = size;
  isMotionReduced = reduceMotion;
  followViewpoint(false);
  fly('cut');
  const stops = [
    useViewpoint.subscribe((now, before) => {
      if (!isReporting && now.active !== before.active) followViewpoint(now.jumps !== before.jumps);
    }),
    useLandscape.subscribe((now, before) => now.landscape !== before.landscape && fly()),
    useScene.subscribe((now, before) => {
      if (before.status === 'failed' && now.status !== 'failed') {
        seeksView ||= useLandscape.getState().landscape === null;
        retryLandscape();
      }
      if (seeksView) fly();
    }),
    useSettings.subscribe((now, before) => now.radiusKm !== before.radiusKm && fly()),
  ];
  return () => {
    stops.forEach((stop) => stop());
    reportFlight();
    view = null;
    wishLandscape(null);
    stowCamera();
  };
}

function flyTo(position: Position): void {
  course = { ...course, position };
  reportTimer ??= setTimeout(reportFlight, REPORT_MS);
  // At once, or the next fix would pull the camera back.
  if (useViewpoint.getState().wantsGps) reportFlight();
}

/** Turning, tilting and zooming leave the viewpoint alone; moving makes it a manual one. */
export function steerFlight(steering: Steering): void {
  const { aboveGroundM } = useFlight.getState();
  const before = course.position;
  course = steered(course, steering, aboveGroundM);
  if (course.position !== before) {
    // A GPS altitude is only good for where it was measured.
    const leavesGps = useViewpoint.getState().active.mode === 'gps';
    const height = leavesGps && {
      altitudeM: Math.round(aboveGroundM),
      altitudeRef: 'agl' as const,
    };
    flyTo({ ...course.position, ...height });
  }
  seeksView = false;
  fly('follow');
}

export function setFlightAltitude(aboveGroundM: number): void {
  flyTo({ ...course.position, altitudeM: aboveGroundM, altitudeRef: 'agl' });
  fly('follow');
}
