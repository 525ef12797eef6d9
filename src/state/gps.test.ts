import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { startGps } from './gps';
import { followGps, setManualViewpoint, standOnLandmark, useViewpoint } from './viewpoint';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const ESTES = { latitude: 40.4028, longitude: -105.5105 };
const SEATTLE = { lat: 47.6, lon: -122.3, altitudeM: 0, altitudeRef: 'agl' };
const state = useViewpoint.getState;
const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);

let permission, answer, watchers, onAppState, stop;

function report(coords = {}, ageS = 0) {
  const still = { altitude: 2541, accuracy: 5, altitudeAccuracy: 4, heading: -1, speed: -1 };
  const timestamp = Date.now() - ageS * 1000;
  watchers.forEach((watcher) => watcher({ coords: { ...ESTES, ...still, ...coords }, timestamp }));
}

async function start() {
  stop = startGps();
  await pass();
}

async function goTo(appState) {
  onAppState(appState);
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useViewpoint.setState(useViewpoint.getInitialState());
  [permission, answer, watchers, Platform.OS] = ['undetermined', 'granted', new Set(), 'ios'];
  Location.getForegroundPermissionsAsync.mockImplementation(async () => ({ status: permission }));
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => ({
    status: (permission = answer),
  }));
  Location.watchPositionAsync.mockImplementation(async (_options, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    onAppState = listener;
    return { remove() {} };
  });
});

afterEach(() => stop?.());

it('shows Denver as a manual viewpoint until the first fix, which is the only jump', async () => {
  await start();
  expect(state()).toMatchObject({ location: 'waiting', active: { mode: 'manual', lat: 39.7392 } });
  report();
  report({ latitude: 40.41 });
  expect(state()).toMatchObject({
    location: 'fixed',
    jumps: 1,
    active: { mode: 'gps', lat: 40.41, altitudeM: 2541, altitudeRef: 'msl' },
  });
});

it("lifts Android's ellipsoid height to sea level", async () => {
  Platform.OS = 'android';
  await start();
  // EGM96 puts the sea about 17 m under the ellipsoid in Denver.
  report({ latitude: 39.7392, longitude: -104.9903, altitude: 1592 });
  expect(Math.abs(state().active.altitudeM - 1609)).toBeLessThan(3);
});

it.each([
  ['android', { altitude: 0, altitudeAccuracy: 0 }],
  ['ios', { altitude: 12, altitudeAccuracy: -1 }],
  ['ios', { altitude: null, altitudeAccuracy: null }],
])('stands on the ground when %s reports %j', async (os, coords) => {
  Platform.OS = os;
  await start();
  report(coords);
  expect(state().active).toMatchObject({ mode: 'gps', altitudeM: 0, altitudeRef: 'agl' });
});

it.each([
  [{ speed: 250, heading: 0 }, 0],
  [{ speed: 250, heading: -1 }, null],
  [{ speed: 0.3, heading: 140 }, null],
])('takes %j as the track %s', async (coords, trackDeg) => {
  await start();
  report(coords);
  expect(state().trackDeg).toBe(trackDeg);
});

it('ignores a cached fix, but follows live ones on a phone whose clock is an hour off', async () => {
  await start();
  report({}, 3600);
  expect(state()).toMatchObject({ location: 'waiting', active: { mode: 'manual' } });
  await pass(1);
  report({}, 3600);
  expect(state().location).toBe('fixed');
});

it('stops calling a fix current when the signal goes in flight, and recovers', async () => {
  await start();
  report({ speed: 250, heading: 90 });
  await pass(29);
  expect(state().location).toBe('fixed');
  await pass(2);
  expect(state()).toMatchObject({ location: 'unavailable', trackDeg: null });
  report();
  expect(state().location).toBe('fixed');
});

it('says so when no first fix comes, or when location is switched off', async () => {
  await start();
  await pass(46);
  expect(state().location).toBe('unavailable');
  Location.watchPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  followGps();
  expect(state().location).toBe('waiting');
  await pass();
  expect(state().location).toBe('unavailable');
});

it('holds one subscription, none in the background, and wants a new fix on return', async () => {
  await start();
  followGps();
  followGps();
  await goTo('inactive');
  report();
  expect([watchers.size, state().location]).toEqual([1, 'fixed']);
  await goTo('background');
  expect(watchers.size).toBe(0);
  await goTo('active');
  expect([watchers.size, state().location]).toEqual([1, 'waiting']);
});

it('forces manual when refused, does not nag, and picks up a later permission', async () => {
  answer = 'denied';
  await start();
  expect(state()).toMatchObject({ location: 'denied', active: { mode: 'manual' } });
  await goTo('background');
  await goTo('active');
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);

  await goTo('background');
  permission = 'granted';
  await goTo('active');
  expect(state().location).toBe('waiting');
  report();
  expect(state()).toMatchObject({ location: 'fixed', active: { mode: 'gps' } });
});

it('returns to the manual viewpoint when permission is withdrawn', async () => {
  await start();
  report();
  await goTo('background');
  permission = 'denied';
  await goTo('active');
  expect(state()).toMatchObject({ location: 'denied', active: { mode: 'manual', lat: 39.7392 } });
});

it('neither prompts nor listens while the viewpoint is manual', async () => {
  setManualViewpoint(SEATTLE);
  await start();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  followGps();
  await pass();
  report();
  setManualViewpoint(SEATTLE, { jump: false });
  expect(watchers.size).toBe(0);
  expect(state()).toMatchObject({ jumps: 2, active: { mode: 'manual', ...SEATTLE } });
});

it('comes down from a flight to stand on a landmark', () => {
  setManualViewpoint({ ...SEATTLE, altitudeM: 10000 });
  standOnLandmark({ kind: 'peak', lat: 38.84, lon: -105.04, elevationM: 4300 });
  expect(state().active).toMatchObject({ lat: 38.84, altitudeM: 0, altitudeRef: 'agl' });
});
