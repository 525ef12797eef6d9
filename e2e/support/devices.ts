import { quat } from 'gl-matrix';

import { RAD_PER_DEG } from '../../src/core/geo/angles';
import { modelFieldAt } from '../../src/core/geo/magneticField';
import { DENVER } from './places';

const SENSOR = 'absolute-orientation';

/** Chromium's own sensor override, so the app receives real `deviceorientationabsolute` events. */
export function fakeCompass(devtools) {
  let declinationDeg = 0;

  /** Points the back camera along a true heading. Roll is clockwise, as the user sees it. */
  async function face(headingDeg, pitchDeg = 0, rollDeg = 0) {
    const turn = quat.identity([0, 0, 0, 0]);
    quat.rotateZ(turn, turn, (declinationDeg - headingDeg) * RAD_PER_DEG);
    quat.rotateX(turn, turn, (90 + pitchDeg) * RAD_PER_DEG);
    quat.rotateZ(turn, turn, -rollDeg * RAD_PER_DEG);
    const [x, y, z, w] = turn;
    await devtools.send('Emulation.setSensorOverrideReadings', {
      type: SENSOR,
      reading: { quaternion: { x, y, z, w } },
    });
  }

  /** Gives the device a compass, with the declination of `place`. Call it before `page.goto`. */
  async function install(place = DENVER, headingDeg = 0, pitchDeg = 0) {
    ({ declinationDeg } = modelFieldAt(place, 0, new Date()));
    await devtools.send('Emulation.setSensorOverrideEnabled', { type: SENSOR, enabled: true });
    await face(headingDeg, pitchDeg);
  }

  return { install, face };
}

/** One permission at a time; Playwright's own call replaces them all. */
export function permissionSwitch(context) {
  // Chrome allows the motion sensors by default, and without them reports no compass.
  const granted = new Set(['accelerometer', 'gyroscope', 'magnetometer']);
  return async (name, isGranted) => {
    if (isGranted) granted.add(name);
    else granted.delete(name);
    if (!isGranted) await context.clearPermissions();
    await context.grantPermissions([...granted]);
  };
}

export function fakeCamera(setPermission) {
  return {
    allow: () => setPermission('camera', true),
    deny: () => setPermission('camera', false),
  };
}

export function fakeGps(devtools, setPermission) {
  return {
    /** Allows location and reports a fix. `more` takes altitude, altitudeAccuracy, heading, speed. */
    async fix({ lat, lon }, more = {}) {
      await setPermission('geolocation', true);
      await devtools.send('Emulation.setGeolocationOverride', {
        latitude: lat,
        longitude: lon,
        accuracy: 5,
        ...more,
      });
    },
    deny: () => setPermission('geolocation', false),
  };
}
