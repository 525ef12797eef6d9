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
const SECTOR_DEG = 3;
const SECTORS = 360 / SECTOR_DEG;
/** Where each sector's ground is probed for a floor under its horizon. */
const PROBES_M = [5_000, 15_000];
const PAST_PROBES_M = 16_000;
/** Beyond this, samples lie too far apart to be sure of passing a probe. */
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
  const { aim, angleAtRad, firstAbove } = caster;
  const floorDeg = horizonFloorsDeg(caster);
  // The ridge that hid one target mostly hides its neighbours, so it is tried first. Each sector
  // remembers one, and a second for targets that lie short of the first.
  const ridgeM = new Float32Array(2 * SECTORS);

  function isClear(sector: number, distanceM: number, angleRad: number): boolean {
    const isFar = distanceM > STEP_M * MAX_SAMPLES;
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
    if (blocker > 0) ridgeM[slot] = blocker * stepM;
    return blocker === 0;
  }

  function isVisible(bearingDeg: number, distanceM: number, angleDeg: number): boolean {
    const sector = (bearingDeg / SECTOR_DEG) | 0;
    if (angleDeg < floorDeg[sector]! && distanceM > PAST_PROBES_M && distanceM <= FLOORED_M) {
      return false;
    }
    aim(bearingDeg);
    return isClear(sector, distanceM, angleDeg * RAD_PER_DEG);
  }

  return { isVisible };
}

/** For each sector, an angle below which some sample is sure to hide a target past the probes. */
function horizonFloorsDeg({ aim, leastAngleRad }: RayCaster): Float64Array {
  const floorDeg = new Float64Array(SECTORS).fill(-Infinity);
  for (const probeM of PROBES_M) {
    // Every sight line in the sector has a sample this close to the probe.
    const spreadM = Math.hypot(
      FLOORED_M / MAX_SAMPLES / 2,
      ((probeM + STEP_M) * SECTOR_DEG * RAD_PER_DEG) / 2,
    );
    for (let sector = 0; sector < SECTORS; sector++) {
      aim((sector + 0.5) * SECTOR_DEG);
      const leastDeg = leastAngleRad(probeM, spreadM) / RAD_PER_DEG;
      if (leastDeg > floorDeg[sector]!) floorDeg[sector] = leastDeg;
    }
  }
  return floorDeg;
}
