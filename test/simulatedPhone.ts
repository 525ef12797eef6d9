import { quat, vec3 } from 'gl-matrix';

const RAD = Math.PI / 180;

export const EARTH = { strengthMicroT: 51, dipDeg: 66 };

/** Screen to world, by the definition of a pose. */
export function rotationOfPose({ headingDeg = 0, pitchDeg = 0, rollDeg = 0 }) {
  const q = quat.rotateZ([], [0, 0, 0, 1], -headingDeg * RAD);
  return quat.rotateZ(q, quat.rotateX(q, q, (90 + pitchDeg) * RAD), -rollDeg * RAD);
}

/** The angle of the rotation from one to the other. */
export function gapDeg(a, b) {
  const [x, y, z, w] = quat.multiply([], quat.conjugate([], a), b);
  return (2 * Math.atan2(Math.hypot(x, y, z), Math.abs(w))) / RAD;
}

export function headingGapDeg(a, b) {
  return Math.abs(((((a - b) % 360) + 540) % 360) - 180);
}

/**
 * A phone whose true pose and faults are set by the test. `run` changes them each step with
 * `script(secondsIntoThisRun)`, and returns what `observe` saw after each reading.
 */
export function simulatedPhone(onReading, settings = {}) {
  const phone = {
    headingDeg: 0,
    pitchDeg: 0,
    rollDeg: 0,
    compassErrorDeg: 0,
    tiltErrorDeg: 0,
    driftDegPerS: 0,
    field: EARTH,
    hasGyroscope: true,
    hasMagnetometer: true,
    systemErrorDeg: undefined,
    rateHz: 60,
    timeS: 1000,
    ...settings,
  };
  let last = rotationOfPose(phone);

  function sample() {
    const truth = rotationOfPose(phone);
    const sensed = rotationOfPose({
      headingDeg: phone.headingDeg + phone.compassErrorDeg,
      pitchDeg: phone.pitchDeg + phone.tiltErrorDeg,
      rollDeg: phone.rollDeg,
    });
    const step = quat.multiply([], quat.conjugate([], last), truth);
    if (step[3] < 0) quat.scale(step, step, -1);
    const axis = vec3.normalize([], step);
    const rate = vec3.scale([], axis, gapDeg(last, truth) * RAD * phone.rateHz);
    const toDevice = quat.conjugate([], sensed);
    const drift = vec3.transformQuat([], [0, 0, -phone.driftDegPerS * RAD], toDevice);
    const { strengthMicroT, dipDeg } = phone.field;
    const field = vec3.scale(
      [],
      [0, Math.cos(dipDeg * RAD), -Math.sin(dipDeg * RAD)],
      strengthMicroT,
    );
    last = truth;
    return {
      timeS: phone.timeS,
      deviceToWorld: sensed,
      rateRadPerS: phone.hasGyroscope ? vec3.add([], rate, drift) : undefined,
      fieldMicroT: phone.hasMagnetometer ? vec3.transformQuat([], field, toDevice) : undefined,
      systemErrorDeg: phone.systemErrorDeg,
      screenTurnDeg: 0,
    };
  }

  function run(seconds, script = (_t) => ({}), observe = () => null) {
    return Array.from({ length: Math.round(seconds * phone.rateHz) }, (_, i) => {
      phone.timeS += 1 / phone.rateHz;
      Object.assign(phone, script((i + 1) / phone.rateHz));
      onReading(sample());
      return observe();
    });
  }

  /** Moves the phone while no readings are sent. */
  function pause(seconds, changes) {
    Object.assign(phone, changes).timeS += seconds;
    last = rotationOfPose(phone);
  }

  return Object.assign(phone, { run, pause });
}
