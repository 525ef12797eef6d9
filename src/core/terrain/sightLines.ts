import { RAD_PER_DEG } from '@core/geo/angles';
import type { Landmark } from '@core/models/landmark';
import type { Observer } from '@core/models/position';

import { rayCasterFrom, type RayCaster } from './rays';
import type { Relief } from './relief';

export interface SightLines {
  isVisible(bearingDeg: number, distanceM: number, elevationAngleDeg: number): boolean;
}

const STEP_M = 250;
const MAX_SAMPLES = 400;
/** Sight lines up to this long all have their samples at the same distances. */
const EVEN_STEPS_M = STEP_M * MAX_SAMPLES;
const SECTOR_DEG = 3;
const SECTORS = 360 / SECTOR_DEG;
const HALF_SECTOR_RAD = (SECTOR_DEG * RAD_PER_DEG) / 2;
/** Where each sector's ground is probed for a floor under its horizon. */
const PROBE_M = 10_000;
const PAST_PROBE_M = 11_000;
/** Beyond this, samples lie too far apart to be sure of passing the probe. */
const FLOORED_M = 200_000;
/** A search starts this many samples short of the ridge that hid a neighbour. */
const LOOK_BACK = 2;

/** A target is never below the ground, and a structure is aimed at its top. */
export function aimHeightM(
  relief: Relief,
  { lat, lon, elevationM, heightM }: Pick<Landmark, 'lat' | 'lon' | 'elevationM' | 'heightM'>,
): number {
  const groundM = relief.heightAtM(lat, lon);
  return (elevationM !== null && elevationM > groundM ? elevationM : groundM) + (heightM ?? 0);
}

/**
 * A target is hidden when a sample of terrain rises above its elevation angle. Samples lie every
 * 250 m, or beyond 100 km at 400 even steps. The last step is the target's own slope, and is left out.
 */
export function sightLinesFrom(relief: Relief, observer: Observer): SightLines {
  const caster = rayCasterFrom(relief, observer);
  const { aim, angleAtRad, leastAngleRad, firstAbove } = caster;
  const floorDeg = horizonFloorsDeg(caster);
  // The ridge that hid one target mostly hides its neighbours, so it is tried first. Each sector
  // remembers one, and a second for targets that lie short of the first.
  const ridgeM = new Float32Array(2 * SECTORS);

  // All across its sector a ridge stands above some angle, which settles most targets behind it.
  const ridgeFloorDeg = new Float64Array(SECTORS).fill(-Infinity);
  const pastRidgeM = new Float64Array(SECTORS);

  function raiseRidgeFloor(sector: number, alongM: number): void {
    aim((sector + 0.5) * SECTOR_DEG);
    const leastDeg = leastAngleRad(alongM, alongM * HALF_SECTOR_RAD) / RAD_PER_DEG;
    if (leastDeg <= ridgeFloorDeg[sector]!) return;
    ridgeFloorDeg[sector] = leastDeg;
    pastRidgeM[sector] = alongM + STEP_M;
  }

  function isClear(sector: number, distanceM: number, angleRad: number): boolean {
    const isFar = distanceM > EVEN_STEPS_M;
    const stepM = isFar ? distanceM / MAX_SAMPLES : STEP_M;
    const last = (isFar ? MAX_SAMPLES : (distanceM / STEP_M) | 0) - 1;

    let slot = 2 * sector;
    let suspect = (ridgeM[slot]! / stepM + 0.5) | 0;
    if (suspect > last) suspect = (ridgeM[++slot]! / stepM + 0.5) | 0;
    if (suspect > last) suspect = 0;
    if (suspect > 0 && angleAtRad(suspect * stepM) > angleRad) return false;

    const split = suspect > LOOK_BACK ? suspect - LOOK_BACK : 1;
    const blocker =
      firstAbove(angleRad, stepM, split, last) || firstAbove(angleRad, stepM, 1, split - 1);
    if (blocker === 0) return true;
    ridgeM[slot] = blocker * stepM;
    raiseRidgeFloor(sector, blocker * STEP_M);
    return false;
  }

  function isVisible(bearingDeg: number, distanceM: number, angleDeg: number): boolean {
    const sector = (bearingDeg / SECTOR_DEG) | 0;
    if (angleDeg < floorDeg[sector]! && distanceM > PAST_PROBE_M && distanceM <= FLOORED_M) {
      return false;
    }
    const isPastRidge = distanceM >= pastRidgeM[sector]! && distanceM <= EVEN_STEPS_M;
    if (isPastRidge && angleDeg < ridgeFloorDeg[sector]!) return false;
    aim(bearingDeg);
    return isClear(sector, distanceM, angleDeg * RAD_PER_DEG);
  }

  return { isVisible };
}

/** For each sector, an angle below which some sample is sure to hide a target past the probe. */
function horizonFloorsDeg({ aim, leastAngleRad }: RayCaster): Float64Array {
  // Every sight line in the sector has a sample this close to the probe.
  const spreadM = Math.hypot(FLOORED_M / MAX_SAMPLES / 2, (PROBE_M + STEP_M) * HALF_SECTOR_RAD);
  const floorDeg = new Float64Array(SECTORS);
  for (let sector = 0; sector < SECTORS; sector++) {
    aim((sector + 0.5) * SECTOR_DEG);
    floorDeg[sector] = leastAngleRad(PROBE_M, spreadM) / RAD_PER_DEG;
  }
  return floorDeg;
}
