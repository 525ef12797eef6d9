import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { DEG_PER_RAD, RAD_PER_DEG } from '@core/geo/angles';

import { noRotation } from './rotation';

/** The system's tilt is shaken by every step and turn, so it is followed this slowly. */
const LEVELLING_S = 2.5;
/** A gyroscope cannot lose this much tilt in that time, so larger gaps close much faster. */
const TILT_GAP_RAD = 6 * RAD_PER_DEG;
/** Across a longer gap one sample of the rate says little, and the system's own turn is used. */
const MAX_INTEGRATION_S = 0.07;
/** After a stall a browser may send the rate before the attitude, so the system leads a little longer. */
const BRIDGE_S = 0.06;
const UP: ReadonlyVec3 = [0, 0, 1];

const spare = noRotation();
const up: vec3 = [0, 0, 0];

/** The attitude as the gyroscope carries it: kept level, but with a north of its own that drifts. */
export class GyroFrame {
  readonly deviceToLevel = noRotation();
  /** The last step's rotation, in the device's axes. */
  readonly step = noRotation();
  /** The last step's clockwise turn about the vertical. */
  turnDeg = 0;
  private readonly lastSystem = noRotation();
  private ageS = 0;
  private bridgeS = 0;

  restart(deviceToWorld: ReadonlyQuat): void {
    quat.copy(this.deviceToLevel, deviceToWorld);
    quat.copy(this.lastSystem, deviceToWorld);
    quat.identity(this.step);
    this.turnDeg = this.ageS = this.bridgeS = 0;
  }

  advance(deviceToWorld: ReadonlyQuat, rateRadPerS: ReadonlyVec3, dtS: number): void {
    const { deviceToLevel, step, lastSystem } = this;
    this.bridgeS = dtS > MAX_INTEGRATION_S ? BRIDGE_S : this.bridgeS - dtS;
    if (this.bridgeS > 0) {
      quat.multiply(step, quat.conjugate(spare, lastSystem), deviceToWorld);
    } else {
      setTurn(step, rateRadPerS[0], rateRadPerS[1], rateRadPerS[2], vec3.length(rateRadPerS) * dtS);
    }
    quat.copy(lastSystem, deviceToWorld);
    quat.multiply(deviceToLevel, deviceToLevel, step);

    vec3.transformQuat(up, UP, quat.conjugate(spare, deviceToWorld));
    const aboutUp = step[0] * up[0] + step[1] * up[1] + step[2] * up[2];
    this.turnDeg = -2 * Math.atan(aboutUp / step[3]) * DEG_PER_RAD;
    this.ageS += dtS;
    this.level(vec3.transformQuat(up, up, deviceToLevel), dtS);
  }

  /** Tips the frame about a horizontal axis, which leaves its north alone. */
  private level(systemUp: ReadonlyVec3, dtS: number): void {
    const gapRad = Math.atan2(Math.hypot(systemUp[0], systemUp[1]), systemUp[2]);
    const haste = 1 + (gapRad / TILT_GAP_RAD) ** 2;
    const share = Math.min(1, (haste * dtS) / Math.min(LEVELLING_S, this.ageS / 4));
    setTurn(spare, systemUp[1], -systemUp[0], 0, gapRad * share);
    quat.multiply(this.deviceToLevel, spare, this.deviceToLevel);
    quat.normalize(this.deviceToLevel, this.deviceToLevel);
  }
}

function setTurn(out: quat, x: number, y: number, z: number, angleRad: number): void {
  const scale = Math.sin(angleRad / 2) / (Math.hypot(x, y, z) || 1);
  quat.set(out, x * scale, y * scale, z * scale, Math.cos(angleRad / 2));
}
