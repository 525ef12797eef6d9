import type { Skyline } from '@core/models/skyline';
import type { Job } from '@core/work/job';

import { worldVector } from './projection';

/** A line around the circle, in order of bearing, thinned to the points that show. */
export interface Trace {
  bearingsDeg: Float32Array;
  /** x, y, z of each point. */
  directions: Float32Array;
  /** 1 where a point is joined to the one before it. */
  joined: Uint8Array;
}

export interface SkylineTraces {
  outline: Trace;
  /** Stretches of the outline too near for the grid to place: nobody should align on them. */
  doubtful: Trace;
  /** Crests in front of the outline. */
  ridges: Trace[];
  /** The top of each band of distance, nearest first, for a filled panorama. */
  fills: Trace[];
}

const OUTLINE_TOLERANCE_DEG = 0.025;
const RIDGE_TOLERANCE_DEG = 0.05;
/** A level line is a curve on a tilted screen, so even a flat one keeps some points. */
const LONGEST_GAP_DEG = 3;
const SHORTEST_RIDGE_DEG = 3;
/** A ridge this close under the one behind it would only thicken that line. */
const RIDGE_CLEARANCE_DEG = 0.12;
/** From the air the nearest bands lie straight below, where a fill has no top or bottom. */
const LOWEST_FILL_DEG = -25;

/** Keeps a point only where no straight line from the last kept one can pass near all between. */
function thin(
  anglesDeg: Float32Array,
  drawn: Uint8Array,
  stepDeg: number,
  slackDeg: number,
): Trace {
  const count = anglesDeg.length;
  const kept: number[] = [];
  let [from, lowSlope, highSlope] = [0, -Infinity, Infinity];
  for (let i = 0; i < count; i++) {
    if (!drawn[i]) continue;
    const steps = i - from;
    lowSlope = Math.max(lowSlope, (anglesDeg[i]! - anglesDeg[from]! - slackDeg) / steps);
    highSlope = Math.min(highSlope, (anglesDeg[i]! - anglesDeg[from]! + slackDeg) / steps);
    const nextSlope = (anglesDeg[i + 1]! - anglesDeg[from]!) / (steps + 1);
    const isPassable = nextSlope >= lowSlope && nextSlope <= highSlope;
    if (drawn[i - 1] && drawn[i + 1] && isPassable && steps * stepDeg < LONGEST_GAP_DEG) continue;
    kept.push(i);
    [from, lowSlope, highSlope] = [i, -Infinity, Infinity];
  }
  const directions = new Float32Array(kept.length * 3);
  kept.forEach((i, at) => {
    const { x, y, z } = worldVector(i * stepDeg, anglesDeg[i]!);
    directions[3 * at] = x;
    directions[3 * at + 1] = y;
    directions[3 * at + 2] = z;
  });
  return {
    bearingsDeg: Float32Array.from(kept, (i) => i * stepDeg),
    directions,
    joined: Uint8Array.from(kept, (i) => drawn[(i + count - 1) % count]!),
  };
}

/** Widens each run by a sample, so that it meets its neighbours. */
function widened(flags: Uint8Array): Uint8Array {
  const count = flags.length;
  return flags.map((flag, i) => flag | flags[(i + 1) % count]! | flags[(i + count - 1) % count]!);
}

function withoutShortRuns(flags: Uint8Array, shortest: number): Uint8Array {
  const kept = flags.slice();
  let start = 0;
  for (let i = 0; i <= flags.length; i++) {
    if (flags[i]) continue;
    if (i - start < shortest) kept.fill(0, start, i);
    start = i + 1;
  }
  return kept;
}

/** Turns the skyline's samples into the few lines that are drawn. */
export function* skylineTraces({ stepDeg, layers, trustedFromM }: Skyline): Job<SkylineTraces> {
  const count = Math.round(360 / stepDeg);
  const topDeg = new Float32Array(count).fill(-Infinity);
  const isNear = new Uint8Array(count);
  const everywhere = new Uint8Array(count).fill(1);
  const inSight: Uint8Array[] = [];
  const fills: Trace[] = [];

  for (const { angleDeg, distanceM } of layers) {
    const rises = everywhere.map((_, i) => Number(angleDeg[i]! > topDeg[i]!));
    rises.forEach((isRising, i) => {
      if (!isRising) return;
      topDeg[i] = angleDeg[i]!;
      isNear[i] = Number(distanceM[i]! < trustedFromM);
    });
    inSight.push(rises);
    yield;
    // Where nearer land covers a band, a flat line will do.
    const shows = widened(rises);
    const fillDeg = angleDeg.map((deg, i) => Math.max(LOWEST_FILL_DEG, shows[i] ? deg : -90));
    fills.push(thin(fillDeg, everywhere, stepDeg, RIDGE_TOLERANCE_DEG));
    yield;
  }

  const ridges: Trace[] = [];
  for (const [band, { angleDeg, distanceM, isCrest }] of layers.entries()) {
    const isRidge = inSight[band]!.map((isSeen, i) =>
      Number(
        isSeen === 1 &&
          isCrest[i] === 1 &&
          distanceM[i]! >= trustedFromM &&
          angleDeg[i]! < topDeg[i]! - RIDGE_CLEARANCE_DEG,
      ),
    );
    const drawn = withoutShortRuns(isRidge, SHORTEST_RIDGE_DEG / stepDeg);
    ridges.push(thin(angleDeg, drawn, stepDeg, RIDGE_TOLERANCE_DEG));
    yield;
  }

  const isFar = isNear.map((near) => 1 - near);
  return {
    outline: thin(topDeg, isFar, stepDeg, OUTLINE_TOLERANCE_DEG),
    doubtful: thin(topDeg, widened(isNear), stepDeg, RIDGE_TOLERANCE_DEG),
    ridges,
    fills,
  };
}
