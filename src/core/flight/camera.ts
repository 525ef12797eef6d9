import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap180, wrap360 } from '@core/geo/angles';
import { CURVE_RAD_PER_M, elevationAngleDeg } from '@core/geo/elevationAngle';
import { greatCircleM, travel, trueBearingDeg } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';
import type { Lens, SizePx } from '@core/view/projection';

import { heightAboveM, type Course } from './course';

/** At true scale a 1 km grid looks far flatter than the land does. Stretching hides nothing new. */
export const HEIGHT_STRETCH = 2;
/** From eye level the nearest grid cell would fill half of the view, so the camera hovers. */
const HOVER_M = 120;
const PITCH_DEG = { min: -89, max: 50 };

export interface FlightCamera extends LatLon, Lens {
  eyeMslM: number;
  headingDeg: number;
  pitchDeg: number;
}

const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** The elevation angle at which a point is drawn. The terrain shader does the same sum. */
export function drawnAngleDeg(riseM: number, distanceM: number): number {
  const dropM = distanceM * distanceM * CURVE_RAD_PER_M;
  return Math.atan2((riseM - dropM) * HEIGHT_STRETCH, distanceM) * DEG_PER_RAD;
}

/** Where level ground ends on screen: at the Earth's curve or at the radius, whichever is nearer. */
export function landEdgeDeg(aboveGroundM: number, radiusM: number): number {
  const heightM = Math.max(1, aboveGroundM);
  return drawnAngleDeg(-heightM, Math.min(radiusM, Math.sqrt(heightM / CURVE_RAD_PER_M)));
}

/**
 * Near the ground the view is narrow, with its subject in the middle and sky for the labels.
 * With height it widens and looks down, until the land fills two thirds of it. `pitchDeg` is
 * not yet held to its limits.
 */
export function cameraOnCourse(
  course: Course,
  groundM: number,
  radiusM: number,
  view: SizePx,
): FlightCamera {
  const { position, headingDeg, subjects, tiltDeg, zoom } = course;
  const aboveGroundM = heightAboveM(position, groundM);
  const hoverM = Math.hypot(aboveGroundM, HOVER_M);
  const climb = 1 - Math.exp(-aboveGroundM / 1500);
  const [subject] = subjects;
  // A low, far range is brought closer.
  const subjectDeg = subject ? elevationAngleDeg(0, subject.riseM, subject.distanceM) : 0;
  const lowFovDeg = clamp(26 + 4 * subjectDeg, 34, 56);
  const halfFovRad = (mix(lowFovDeg, 62, climb) / 2) * RAD_PER_DEG;
  const focalPx = Math.max(view.widthPx, view.heightPx) / 2 / Math.tan(halfFovRad);
  const rowDeg = (share: number): number =>
    Math.atan2(view.heightPx * share, focalPx) * DEG_PER_RAD;
  const topDeg = Math.max(
    landEdgeDeg(hoverM, radiusM),
    ...subjects.map(({ riseM, distanceM }) => drawnAngleDeg(riseM - hoverM, distanceM)),
  );
  return {
    ...view,
    lat: position.lat,
    lon: position.lon,
    eyeMslM: groundM + hoverM,
    headingDeg,
    pitchDeg: topDeg - rowDeg(mix(0.02, 0.14, climb)) + tiltDeg,
    focalPx: focalPx * zoom,
  };
}

export function heldPitchDeg(pitchDeg: number): number {
  return clamp(pitchDeg, PITCH_DEG.min, PITCH_DEG.max);
}

/** Part of the way from one camera to another, along the great circle and the shorter turn. */
export function cameraBetween(from: FlightCamera, to: FlightCamera, share: number): FlightCamera {
  if (share >= 1) return to;
  const distanceM = greatCircleM(from, to);
  return {
    ...to,
    ...(distanceM > 0 && travel(from, trueBearingDeg(from, to), distanceM * share)),
    eyeMslM: mix(from.eyeMslM, to.eyeMslM, share),
    headingDeg: wrap360(from.headingDeg + wrap180(to.headingDeg - from.headingDeg) * share),
    pitchDeg: mix(from.pitchDeg, to.pitchDeg, share),
    focalPx: mix(from.focalPx, to.focalPx, share),
  };
}

/** True when two cameras differ by a turn at most, so that one set of labels serves both. */
export function isSameStation(a: FlightCamera, b: FlightCamera): boolean {
  const fields = ['lat', 'lon', 'eyeMslM', 'focalPx', 'widthPx', 'heightPx'] as const;
  return fields.every((field) => a[field] === b[field]);
}
