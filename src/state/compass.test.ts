import { phoneSensors } from '@test/phoneSensors';

const RAD = Math.PI / 180;
const DENVER = { mode: 'gps', lat: 39.7392, lon: -104.9903, altitudeM: 1600, altitudeRef: 'msl' };
const near = (deg) => expect.closeTo(deg, 1);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** The whole path from native events to the published pose. A null declination is the real one. */
function start(os, declinationDeg: number | null = 0) {
  jest.resetModules();
  const phone = phoneSensors();
  jest.doMock('react-native', () => ({ Platform: { OS: os } }));
  jest.doMock('expo-sensors', () => phone.sensors);
  jest.doMock('expo-location', () => phone.location);
  jest.doMock('expo-screen-orientation', () => phone.screenOrientation);
  const useViewpoint = jest
    .requireActual('zustand')
    .create(() => ({ active: DENVER, trackDeg: null }));
  jest.doMock('./viewpoint', () => ({ useViewpoint }));
  const { modelFieldAt } = jest.requireActual('@core/geo/magneticField');
  jest.doMock('@core/geo/magneticField', () => ({
    modelFieldAt: (...at) => ({
      ...modelFieldAt(...at),
      ...(declinationDeg !== null && { declinationDeg }),
    }),
  }));
  const compass = jest.requireActual('./compass');
  const { usePose } = jest.requireActual('./pose');

  const timestamp = () => (Date.now() % 1e9) / 1000;
  /** Sends DeviceMotion events for a while. Angles are in degrees here, and radians in the event. */
  function hold(angles, more = {}, seconds = 1) {
    const [alpha, beta, gamma] = angles.map((deg) => (deg === null ? null : deg * RAD));
    for (let frame = 0; frame < seconds * 50; frame++) {
      jest.advanceTimersByTime(20);
      const at = (event) => event && { timestamp: timestamp(), ...event };
      if (more.field) phone.sensors.Magnetometer.emit(at(more.field));
      if (more.gravity) phone.sensors.Accelerometer.emit(at(more.gravity));
      phone.sensors.DeviceMotion.emit({
        rotation: angles.length > 0 ? at({ alpha, beta, gamma }) : undefined,
        rotationRate: at(more.rate),
        orientation: more.orientation ?? 0,
        interval: os === 'ios' ? 0.02 : 20,
      });
    }
    return usePose.getState().pose;
  }
  const state = compass.useCompassState.getState;
  return {
    ...phone,
    ...compass,
    release: compass.holdCompass(),
    hold,
    state,
    usePose,
    useViewpoint,
  };
}

const STILL = { rate: { alpha: 0, beta: 0, gamma: 0 } };

describe('frames', () => {
  test.each([
    ['one spelling', [-90, 90, 0], 0],
    ['another spelling', [-60, 90, -30], 0],
    ['below the horizon', [-90, 80, 0], -10],
    ['above the horizon', [90, 80, 180], 10],
  ])('facing east, %s', (_, angles, pitchDeg) => {
    const { hold } = start('android');
    hold([-90, 80, 0]);
    expect(hold(angles)).toMatchObject({
      headingDeg: near(90),
      pitchDeg: near(pitchDeg),
      rollDeg: near(0),
    });
  });

  test.each([
    [[0, 0, -90], 90, -90],
    [[180, 0, 90], -90, 90],
  ])(
    'Android: landscape %j is level, or rolled when rotation is locked',
    (angles, orientation, rollDeg) => {
      const { hold } = start('android');
      expect(hold(angles, { orientation })).toMatchObject({
        headingDeg: near(90),
        rollDeg: near(0),
      });
      expect(hold(angles)).toMatchObject({ headingDeg: near(90), rollDeg: near(rollDeg) });
    },
  );

  test('Android: a tablet whose natural way up is landscape is level at 0, and upright at 90', () => {
    const { hold } = start('android');
    expect(hold([-90, 90, 0])).toMatchObject({ headingDeg: near(90), rollDeg: near(0) });
    expect(hold([0, 0, -90], { orientation: 90 })).toMatchObject({
      headingDeg: near(90),
      rollDeg: near(0),
    });
  });

  test.each([
    [[-90, 0, -90], -90, 'LANDSCAPE_RIGHT', -90],
    [[90, 0, 90], 90, 'LANDSCAPE_LEFT', 90],
  ])(
    'iOS: landscape %j follows the interface, not the device',
    (angles, orientation, name, rollDeg) => {
      const { hold, interfaceTurn, screenOrientation } = start('ios');
      expect(hold(angles, { orientation })).toMatchObject({
        headingDeg: near(90),
        rollDeg: near(rollDeg),
      });
      interfaceTurn.emit({ orientationInfo: { orientation: screenOrientation.Orientation[name] } });
      interfaceTurn.emit({
        orientationInfo: { orientation: screenOrientation.Orientation.UNKNOWN },
      });
      expect(hold(angles, { orientation })).toMatchObject({
        headingDeg: near(90),
        rollDeg: near(0),
      });
    },
  );

  test.each([
    ['android', 0],
    ['ios', 270],
  ])('(0, 90, 0) on %s faces %d°', (os, headingDeg) => {
    expect(start(os).hold([0, 90, 0]).headingDeg).toBeCloseTo(headingDeg);
  });

  test.each([
    ['android', { alpha: 10, beta: 0, gamma: 0 }],
    ['ios', { alpha: 0, beta: 0, gamma: 10 }],
  ])('10° a second about x on %s raises the camera with no lag', (os, rate) => {
    const { hold } = start(os);
    hold([-45, 90, 0], STILL);
    const poses = Array.from({ length: 50 }, (_, i) =>
      hold([-45, 90 + (i + 1) / 5, 0], { rate }, 0.02),
    );
    expect(poses.at(-1)).toMatchObject({ pitchDeg: near(10), rollDeg: near(0) });
  });
});

describe('missing values', () => {
  // Upright and facing east: north is to the device's left.
  const field = { x: -21, y: -47, z: 0 };

  test.each([
    ['android', [null, null, null], 1],
    ['android', [], 1],
    ['ios', [NaN, NaN, NaN], -1],
  ])('%s with rotation %j makes up no north, then falls back and says so', (os, angles, y) => {
    const { hold, state, sensors } = start(os);
    const gravity = { x: 0, y, z: 0 };
    expect(hold(angles, { gravity })).toBeNull();
    expect(hold(angles, { gravity, field })).toMatchObject({
      headingDeg: near(90),
      pitchDeg: near(0),
    });
    expect(state().isFallback).toBe(true);
    hold([-90, 90, 0], { gravity, field });
    expect([state().isFallback, sensors.Accelerometer.listeners.size]).toEqual([false, 0]);
  });

  test('a gyroscope and a magnetometer that repeat old values are left out', () => {
    const { hold, state } = start('android');
    const stale = {
      rate: { alpha: 90, beta: 0, gamma: 0, timestamp: 1 },
      field: { x: 500, y: 0, z: 0, timestamp: 1 },
    };
    expect(hold([-90, 90, 0], stale, 3)).toMatchObject({ headingDeg: near(90), pitchDeg: near(0) });
    expect(state().needsCalibration).toBe(false);
  });

  test('a manual viewpoint on another continent does not blame the phone’s field', () => {
    const { hold, state, useViewpoint } = start('android');
    const sydney = { ...STILL, field: { x: -25, y: 51, z: 0 } };
    hold([-90, 90, 0], sydney, 3);
    expect(state().needsCalibration).toBe(true);
    useViewpoint.setState({ active: { ...DENVER, mode: 'manual', lat: 64, lon: -150 } });
    hold([-90, 90, 0], sydney, 6);
    expect(state().needsCalibration).toBe(false);
  });
});

describe('declination', () => {
  test('magnetic 100 in Denver is 107.5, once, and follows the viewpoint', () => {
    const { hold, usePose, useViewpoint } = start('android', null);
    expect(hold([-100, 90, 0], STILL, 30).headingDeg).toBeCloseTo(107.5, 1);
    useViewpoint.setState({ active: { ...DENVER, lat: 44.3, lon: -69.8 } });
    expect(usePose.getState().pose.headingDeg).toBeCloseTo(85.5, 0);
  });

  test('magnetic 5 with −14.2 is 350.8, whatever `trueHeading` says', async () => {
    const { hold, heading } = start('ios', -14.2);
    await jest.advanceTimersByTimeAsync(0);
    heading.emit({ magHeading: 5, trueHeading: -1, accuracy: 3 });
    expect(hold([-95, 90, 0]).headingDeg).toBeCloseTo(350.8);
  });
});

test.each([
  ['ios', 0, true],
  ['ios', 1, true],
  ['ios', 2, false],
  ['ios', 3, false],
  ['android', 0, false],
])('%s accuracy level %d asks for calibration: %s', async (os, accuracy, isAsked) => {
  const { hold, heading, state } = start(os);
  await jest.advanceTimersByTimeAsync(0);
  heading.emit({ magHeading: 5, trueHeading: 12, accuracy });
  hold([0, 90, 0], STILL, 3);
  expect(state().needsCalibration).toBe(isAsked);
});

test.each([
  ['android', 'DeviceMotion', 'present'],
  ['android', 'Magnetometer', 'absent'],
  ['ios', 'MagnetometerUncalibrated', 'absent'],
])('%s without %s is %s', async (os, missing, status) => {
  const { sensors, probeCompass, state } = start(os);
  sensors[missing].isAvailable = false;
  await probeCompass();
  expect(state().status).toBe(status);
});

test.each(['ios', 'android'])(
  '%s: holders share the sensors, and the last one stops them',
  async (os) => {
    const { hold, holdCompass, release, listening, sensors, usePose } = start(os);
    const releaseOther = holdCompass();
    expect(sensors.DeviceMotion.listeners.size).toBe(1);
    release();
    release();
    expect(hold([0, 90, 0])).not.toBeNull();
    hold([90, 90, 0], {}, 0.02);
    releaseOther();
    await jest.advanceTimersByTimeAsync(0);
    expect([listening(), jest.getTimerCount(), usePose.getState().pose]).toEqual([0, 0, null]);
  },
);

describe('alignment', () => {
  test('outlasts a trip to the background, and is reset', () => {
    const app = start('android');
    app.hold([-120, 90, 0], STILL);
    app.alignCentreTo(100, 2);
    app.nudgeAlignment(1, 0);
    app.release();
    jest.advanceTimersByTime(60_000);
    app.holdCompass();
    expect(app.hold([-210, 90, 0], STILL, 5)).toMatchObject({
      headingDeg: near(191),
      pitchDeg: near(2),
    });
    expect(app.state().alignment).toEqual({ source: 'manual' });
    app.resetAlignment();
    expect(app.hold([-210, 90, 0], STILL)).toMatchObject({
      headingDeg: near(210),
      pitchDeg: near(0),
    });
    expect(app.state().alignment).toBeNull();
  });

  test('a window needs a track, and follows it even after fine-tuning', () => {
    const app = start('android');
    app.hold([-33, 90, 0]);
    app.alignToWindow('left');
    expect(app.state().alignment).toBeNull();
    app.useViewpoint.setState({ trackDeg: 270 });
    app.alignToWindow('left');
    app.nudgeAlignment(2, 0);
    app.useViewpoint.setState({ trackDeg: null });
    app.useViewpoint.setState({ trackDeg: 300 });
    expect(app.usePose.getState().pose.headingDeg).toBeCloseTo(212);
    expect(app.state().alignment).toEqual({ source: 'left' });
  });
});
