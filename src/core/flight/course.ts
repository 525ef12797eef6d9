import { DEG_PER_RAD, clamp, wrap180, wrap360 } from '@core/geo/angles';
import { seenHeightMslM } from '@core/geo/elevationAngle';
import { travel, trueBearingDeg } from '@core/geo/sphere';
import { MAX_ALTITUDE_M, type Observer, type Position } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';

/** Where the user has asked the camera to be. */
export interface Course {
  position: Position;
  headingDeg: number;
  /** What the view is framed on, then the peaks behind it. Each rises from the viewer's ground. */
  subjects: { riseM: number; distanceM: number }[];
  /** The user's own change to the pitch that suits the altitude. */
  tiltDeg: number;
  zoom: number;
}

/** One input. A stride is longer the higher the eye is. */
export interface Steering {
  forwardStrides?: number;
  rightStrides?: number;
  turnDeg?: number;
  tiltDeg?: number;
  zoomFactor?: number;
}

const UNDERFOOT_M = 2000;
/** The peaks that come into a phone's view behind its subject as the camera climbs. */
const BACKDROP = { withinDeg: 15, count: 20 };
const ZOOM = { min: 0.6, max: 6 };

export function courseFrom(position: Position, headingDeg: number): Course {
  return { position, headingDeg, subjects: [], tiltDeg: 0, zoom: 1 };
}

/** The best-ranked visible peak, leaving out the one that the viewer stands on. */
export function bestPeak(sightings: readonly Sighting[]): Sighting | undefined {
  return sightings.find(
    ({ visible, landmark, distanceM }) =>
      visible && landmark.kind === 'peak' && distanceM > UNDERFOOT_M,
  );
}

/** Faces the best peak, or failing that the best landmark. Give the best rank first. */
export function facingTheView(
  course: Course,
  sightings: readonly Sighting[],
  observer: Observer | null,
): Course {
  const best =
    bestPeak(sightings) ??
    sightings.find(({ visible, distanceM }) => visible && distanceM > UNDERFOOT_M);
  if (!best || !observer) return courseFrom(course.position, course.headingDeg);
  const backdrop = sightings.filter(
    ({ bearingDeg, distanceM, landmark }) =>
      distanceM > best.distanceM &&
      Math.abs(wrap180(bearingDeg - best.bearingDeg)) < BACKDROP.withinDeg &&
      landmark.kind === 'peak',
  );
  const subjects = [best, ...backdrop.slice(0, BACKDROP.count)].map(
    ({ distanceM, elevationAngleDeg }) => {
      const topMslM = seenHeightMslM(observer.eyeMslM, elevationAngleDeg, distanceM);
      return { riseM: topMslM - observer.groundElevationM, distanceM };
    },
  );
  return { ...courseFrom(course.position, best.bearingDeg), subjects };
}

export function heightAboveM({ altitudeM, altitudeRef }: Position, groundM: number): number {
  return clamp(altitudeRef === 'agl' ? altitudeM : altitudeM - groundM, 0, MAX_ALTITUDE_M);
}

/** Level flight climbs over ground that rises into its way. */
export function clearOfGround(position: Position, groundM: number): Position {
  const isBuried = position.altitudeRef === 'msl' && position.altitudeM < groundM;
  return isBuried ? { ...position, altitudeM: Math.ceil(groundM) } : position;
}

export function steered(course: Course, steering: Steering, aboveGroundM: number): Course {
  const {
    forwardStrides = 0,
    rightStrides = 0,
    turnDeg = 0,
    tiltDeg = 0,
    zoomFactor = 1,
  } = steering;
  let { position, headingDeg } = course;
  const distanceM = Math.hypot(forwardStrides, rightStrides) * (1000 + 0.6 * aboveGroundM);
  if (distanceM > 0) {
    const bearingDeg = headingDeg + Math.atan2(rightStrides, forwardStrides) * DEG_PER_RAD;
    const reached = travel(position, bearingDeg, distanceM);
    // North shifts along a great circle. Without this, flying on over a pole would turn back.
    headingDeg += wrap180(trueBearingDeg(reached, position) + 180 - bearingDeg);
    position = { ...position, ...reached };
  }
  return {
    ...course,
    position,
    headingDeg: wrap360(headingDeg + turnDeg),
    tiltDeg: course.tiltDeg + tiltDeg,
    zoom: clamp(course.zoom * zoomFactor, ZOOM.min, ZOOM.max),
  };
}
