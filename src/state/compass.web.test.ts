const near = (deg) => expect.closeTo(deg, 1);
const ABSOLUTE = 'deviceorientationabsolute';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The path from a browser's events to the published pose, with no declination. */
function open(browser, requestPermission?) {
  jest.resetModules();
  const listeners = new Set();
  delete window.ondeviceorientationabsolute;
  Object.assign(window, browser === 'chrome' && { ondeviceorientationabsolute: null }, {
    DeviceOrientationEvent: { requestPermission },
    screen: { orientation: { angle: 0, addEventListener() {}, removeEventListener() {} } },
    addEventListener: (type, listener) => listeners.add({ type, listener }),
    removeEventListener: (type, listener) =>
      listeners.forEach(
        (it) => it.type === type && it.listener === listener && listeners.delete(it),
      ),
  });
  jest.doMock('@data/sensors/device', () => jest.requireActual('@data/sensors/device.web'));
  const useViewpoint = jest.requireActual('zustand').create(() => ({
    active: { mode: 'manual', lat: 0, lon: 0 },
    trackDeg: null,
  }));
  jest.doMock('./viewpoint', () => ({ useViewpoint }));
  jest.doMock('@core/geo/magneticField', () => ({ modelFieldAt: () => ({ declinationDeg: 0 }) }));
  const compass = jest.requireActual('./compass');
  const { usePose } = jest.requireActual('./pose');
  const fire = (type, fields) =>
    [...listeners].forEach(
      (it) => it.type === type && it.listener({ type, timeStamp: performance.now(), ...fields }),
    );
  const pose = () => usePose.getState().pose;
  return { ...compass, fire, listeners, usePose, pose, state: compass.useCompassState.getState };
}

const upright = (alpha) => ({ alpha, beta: 90, gamma: 0 });

describe('Chrome', () => {
  test('nulls mean no compass, at once, and no north', async () => {
    const page = open('chrome');
    page.holdCompass();
    const probe = page.probeCompass();
    page.fire(ABSOLUTE, { alpha: null, beta: null, gamma: null });
    await probe;
    expect([page.state().status, page.pose()]).toEqual(['absent', null]);
  });

  test('silence means none within 0.3 s, until a late reading comes', () => {
    const page = open('chrome', async () => 'granted');
    page.probeCompass();
    jest.advanceTimersByTime(300);
    expect(page.state().status).toBe('absent');
    page.fire(ABSOLUTE, upright(0));
    expect([page.state().status, page.listeners.size]).toEqual(['present', 0]);
  });

  test.each([0.1, 2, 90, 179.9])(
    'a lone step of %d° settles within a second, and publishing stops',
    (stepDeg) => {
      const page = open('chrome');
      page.holdCompass();
      page.fire(ABSOLUTE, upright(-100));
      expect(page.pose().headingDeg).toBeCloseTo(100, 6);
      jest.advanceTimersByTime(5);
      page.fire(ABSOLUTE, upright(-100 - stepDeg));
      page.fire('devicemotion', { rotationRate: { alpha: null, beta: null, gamma: null } });
      expect(page.pose().headingDeg).toBeLessThan(100 + stepDeg / 2);
      jest.advanceTimersByTime(950);
      expect(page.pose().headingDeg).toBeCloseTo(100 + stepDeg, 6);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  test('the gyroscope carries a turn with no lag, and its end is survived', () => {
    const page = open('chrome');
    const release = page.holdCompass();
    for (let frame = 0; frame <= 50; frame++) {
      jest.advanceTimersByTime(20);
      page.fire(ABSOLUTE, upright(-frame));
      page.fire('devicemotion', { rotationRate: { alpha: 0, beta: -50, gamma: 0 } });
    }
    expect(page.pose().headingDeg).toBeCloseTo(50, 1);
    jest.advanceTimersByTime(500);
    page.fire(ABSOLUTE, upright(-80));
    jest.advanceTimersByTime(900);
    expect(page.pose().headingDeg).toBeCloseTo(80, 1);
    release();
    expect(page.listeners.size).toBe(0);
  });

  test('a turn during a stall is kept, though the rate comes before the attitude', () => {
    const page = open('chrome');
    page.holdCompass();
    page.fire(ABSOLUTE, upright(0));
    const rest = (ms) => {
      jest.advanceTimersByTime(ms);
      page.fire('devicemotion', { rotationRate: { alpha: 0, beta: 0, gamma: 0 } });
    };
    for (let frame = 0; frame < 500; frame++) rest(20);
    rest(200);
    page.fire(ABSOLUTE, upright(-20));
    rest(20);
    expect(page.pose().headingDeg).toBeCloseTo(20, 1);
  });

  test('the screen’s turn levels the pose without a new reading', () => {
    const page = open('chrome');
    page.holdCompass();
    page.fire(ABSOLUTE, { alpha: 0, beta: 0, gamma: -90 });
    expect(page.pose()).toMatchObject({ headingDeg: near(90), rollDeg: near(-90) });
    window.screen.orientation.angle = 90;
    page.fire('orientationchange', {});
    expect(page.pose()).toMatchObject({ headingDeg: near(90), rollDeg: near(0) });
  });
});

describe('Safari', () => {
  const north = (webkitCompassHeading, webkitCompassAccuracy = 10) => ({
    webkitCompassHeading,
    webkitCompassAccuracy,
  });

  test.each([
    [async () => 'granted', 'present'],
    [async () => 'denied', 'denied'],
    [() => Promise.reject(new Error('NotAllowedError')), 'needsTap'],
  ])('asks only on a tap (%#)', async (answer, status) => {
    const request = jest.fn(answer);
    const page = open('safari', request);
    page.probeCompass();
    jest.advanceTimersByTime(300);
    expect([page.state().status, request.mock.calls.length]).toEqual(['needsTap', 0]);
    await page.allowCompass();
    expect(page.state().status).toBe(status);
  });

  test.each([
    ['flat', { alpha: 17, beta: 0, gamma: 0 }, 200],
    ['upright', upright(17), 200],
    ['in landscape, with its top edge to the left', { alpha: 17, beta: 0, gamma: -90 }, 290],
  ])('takes north from its compass, %s', (_, angles, facingDeg) => {
    const page = open('safari');
    page.holdCompass();
    page.fire('deviceorientation', { ...angles, ...north(200) });
    expect(page.pose().facingDeg).toBeCloseTo(facingDeg);
  });

  test('keeps its north while the camera points up, where the compass flips', () => {
    const page = open('safari');
    page.holdCompass();
    page.fire('deviceorientation', { ...upright(17), ...north(200) });
    page.fire('deviceorientation', { alpha: 17, beta: 140, gamma: 0, ...north(20) });
    jest.advanceTimersByTime(1000);
    expect(page.pose()).toMatchObject({ headingDeg: near(200), pitchDeg: near(50) });
  });

  test('angles with no valid heading give no pose, and a poor one gives a warning', () => {
    const page = open('safari');
    page.holdCompass();
    page.fire('deviceorientation', upright(17));
    page.fire('deviceorientation', { ...upright(17), ...north(0, -1) });
    expect(page.pose()).toBeNull();
    for (let frame = 0; frame < 100; frame++) {
      jest.advanceTimersByTime(20);
      page.fire('deviceorientation', { ...upright(17), ...north(200, 45) });
    }
    expect(page.state()).toMatchObject({ accuracyDeg: 45, needsCalibration: true });
  });
});
