import { RAD_PER_DEG } from '@core/geo/angles';
import { LANDMARK_KINDS } from '@core/models/landmark';
import type { Sighting } from '@core/models/sighting';

export const RING_COUNT = 4;
const MAX_DOTS = 120;
/** Dots may touch, but none covers another's icon. */
export const DOT_SPACING_PX = 16;
/** Half of a touch target, and as much again for a thumb's aim. */
const TAP_REACH_PX = 44;
const CELL_PX = 2;

/** From the disc's centre, with north up: x to the right and y down. */
export interface Point {
  xPx: number;
  yPx: number;
}

export interface Dot extends Point {
  sighting: Sighting;
}

export function pointAt(bearingDeg: number, radiusPx: number): Point {
  const bearingRad = bearingDeg * RAD_PER_DEG;
  return { xPx: radiusPx * Math.sin(bearingRad), yPx: -radiusPx * Math.cos(bearingRad) };
}

/** A raster of the spots that are too near a dot, so a test costs the same however many there are. */
function spaceOf(radiusPx: number): (point: Point) => boolean {
  const reach = DOT_SPACING_PX / CELL_PX;
  const centre = Math.ceil(radiusPx / CELL_PX) + reach + 1;
  const side = 2 * centre + 1;
  const taken = new Uint8Array(side * side);
  return function claim({ xPx, yPx }) {
    const at = (centre + Math.round(yPx / CELL_PX)) * side + centre + Math.round(xPx / CELL_PX);
    if (taken[at]) return false;
    for (let down = -reach; down <= reach; down++) {
      const across = Math.floor(Math.sqrt(reach * reach - down * down));
      taken.fill(1, at + down * side - across, at + down * side + across + 1);
    }
    return true;
  };
}

/**
 * The dots that fit, from sightings given best rank first. The kinds take turns, so that a thousand
 * peaks leave room for the airport.
 */
export function plotDots(sightings: readonly Sighting[], radiusM: number, radiusPx: number): Dot[] {
  const claim = spaceOf(radiusPx);
  const dots: Dot[] = [];
  let queues = LANDMARK_KINDS.map((kind) => ({
    waiting: sightings.filter(({ landmark }) => landmark.kind === kind),
    next: 0,
  }));

  function placeNext(queue: (typeof queues)[number]): boolean {
    while (queue.next < queue.waiting.length && dots.length < MAX_DOTS) {
      const sighting = queue.waiting[queue.next++]!;
      // Just after the radius shrinks, the sightings are still those of the old one.
      if (sighting.distanceM > radiusM) continue;
      const point = pointAt(sighting.bearingDeg, (radiusPx * sighting.distanceM) / radiusM);
      if (!claim(point)) continue;
      dots.push({ ...point, sighting });
      return true;
    }
    return false;
  }

  const nextRank = ({ waiting, next }: (typeof queues)[number]): number => waiting[next]?.rank ?? 0;
  while (queues.length > 0) {
    // Within a turn the better rank goes first, so a pond doesn't take its city's spot.
    queues = queues.sort((a, b) => nextRank(b) - nextRank(a)).filter(placeNext);
  }
  return dots;
}

function gapPx(a: Point, b: Point): number {
  return Math.hypot(a.xPx - b.xPx, a.yPx - b.yPx);
}

/** The dot that a tap means, on a disc turned so that `upDeg` is at the top. */
export function dotNearest(dots: readonly Dot[], tap: Point, upDeg: number): Dot | undefined {
  const tapBearingDeg = Math.atan2(tap.xPx, -tap.yPx) / RAD_PER_DEG + upDeg;
  const point = pointAt(tapBearingDeg, Math.hypot(tap.xPx, tap.yPx));
  return dots
    .filter((dot) => gapPx(dot, point) <= TAP_REACH_PX)
    .sort((a, b) => gapPx(a, point) - gapPx(b, point))[0];
}

const LABEL_BEARINGS_DEG = [150, 210, 30, 330, 180, 135, 225, 45, 315];
const LABEL_REACH_PX = 32;

/** The bearing along which the rings' labels meet the fewest dots. */
export function clearestBearingDeg(dots: readonly Dot[], ringsPx: readonly number[]): number {
  const crowds = LABEL_BEARINGS_DEG.map((bearingDeg) =>
    ringsPx.flatMap((ringPx) => {
      const label = pointAt(bearingDeg, ringPx);
      return dots.filter((dot) => gapPx(dot, label) < LABEL_REACH_PX);
    }),
  ).map((near) => near.length);
  return LABEL_BEARINGS_DEG[crowds.indexOf(Math.min(...crowds))]!;
}
