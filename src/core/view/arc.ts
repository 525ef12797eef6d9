import { dot, swing, type WorldVector } from './projection';

/** A stretch of a great circle, with a thickness: the room that a label or its stem takes up. */
export interface Arc {
  start: WorldVector;
  end: WorldVector;
  middle: WorldVector;
  pole: WorldVector;
  cosHalfLength: number;
  halfLengthRad: number;
  radiusRad: number;
}

/** Starts at `start` and runs along `tangent`, which is at right angles to it. */
export function arcFrom(
  start: WorldVector,
  tangent: WorldVector,
  lengthRad: number,
  radiusRad: number,
): Arc {
  return {
    start,
    end: swing(start, tangent, lengthRad),
    middle: swing(start, tangent, lengthRad / 2),
    pole: {
      x: start.y * tangent.z - start.z * tangent.y,
      y: start.z * tangent.x - start.x * tangent.z,
      z: start.x * tangent.y - start.y * tangent.x,
    },
    cosHalfLength: Math.cos(lengthRad / 2),
    halfLengthRad: lengthRad / 2,
    radiusRad,
  };
}

function isWithin(point: WorldVector, arc: Arc, reachRad: number): boolean {
  const sinOff = dot(point, arc.pole);
  if (Math.abs(sinOff) >= reachRad) return false;
  const isAlongside = dot(point, arc.middle) >= arc.cosHalfLength * Math.sqrt(1 - sinOff * sinOff);
  return isAlongside || Math.max(dot(point, arc.start), dot(point, arc.end)) > Math.cos(reachRad);
}

function straddles(a: Arc, b: Arc): boolean {
  return dot(a.start, b.pole) * dot(a.end, b.pole) < 0;
}

export function arcsTouch(a: Arc, b: Arc): boolean {
  const reachRad = a.radiusRad + b.radiusRad;
  if (dot(a.middle, b.middle) < Math.cos(a.halfLengthRad + b.halfLengthRad + reachRad))
    return false;
  return (
    isWithin(a.start, b, reachRad) ||
    isWithin(a.end, b, reachRad) ||
    isWithin(b.start, a, reachRad) ||
    isWithin(b.end, a, reachRad) ||
    (straddles(a, b) && straddles(b, a))
  );
}
