import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { modelFieldAt } from '@core/geo/magneticField';
import { travel } from '@core/geo/sphere';
import { loadPack } from '@data/pack';
import { testLandmark, testPack } from '@test/pack';
import { onUiThread, workletsRun } from '@test/uiRuntime';
import { phone } from '@test/wholePhone';

// The router's test helpers put this module in Reanimated's place.
jest.mock('react-native-reanimated/mock', () => require('@test/uiRuntime').reanimatedAsOnPhones());
jest.mock('@data/pack');
jest.mock('expo-sensors', () => require('@test/wholePhone').modules.sensors);
jest.mock('expo-location', () => require('@test/wholePhone').modules.location);
jest.mock('expo-screen-orientation', () => require('@test/wholePhone').modules.screenOrientation);
jest.mock('expo-camera', () => require('@test/wholePhone').modules.camera);
jest.mock('expo-gl', () => require('@test/wholePhone').modules.gl);
jest.mock('@maplibre/maplibre-react-native', () => {
  require('@test/wholePhone').phone.evaluated.push('MapLibre');
  return require('@test/wholePhone').modules.mapLibre;
});
jest.mock('three', () => {
  require('@test/wholePhone').phone.evaluated.push('three');
  return jest.requireActual('three');
});

const HERE = { lat: 39.5, lon: -105.5 };
const peakAt = (name, bearingDeg) =>
  testLandmark({ name, ...travel(HERE, bearingDeg, 12_000), elevationM: 2600, prominence: 250 });
const WEST = peakAt('West Peak', 270);
const PEAKS = [WEST, peakAt('Edge Peak', 300), peakAt('East Peak', 90)];
const HIDDEN = { includeHiddenElements: true };
const ROW_PX = 56;
let size = { width: 390, height: 700 };

/** Lets time pass, and lays out whatever waits for it. */
async function settle(turns = 4) {
  for (let turn = 0; turn < turns; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
    const waiting = (view) => view.type === 'View' && view.props.onLayout && view.size !== size;
    act(() => {
      for (const view of screen.UNSAFE_root.findAll(waiting)) {
        view.size = size;
        const { flex, top, bottom } = StyleSheet.flatten(view.props.style) ?? {};
        const height = flex === 1 || (top === 0 && bottom === 0) ? size.height : ROW_PX;
        const layout = { x: 0, y: 0, width: size.width, height };
        view.props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }
}

async function face(trueHeadingDeg) {
  const { declinationDeg } = modelFieldAt(HERE, 0, new Date());
  act(() => {
    for (let frame = 0; frame < 3; frame++) phone.face(trueHeadingDeg - declinationDeg);
  });
  await settle();
}

async function leaveAndReturn(meanwhile = () => {}) {
  act(() => phone.setAppState('background'));
  await settle(1);
  meanwhile();
  act(() => phone.setAppState('active'));
  await settle();
}

async function launch() {
  renderRouter('./app');
  await settle();
  act(() => phone.fix(HERE));
  await settle();
  await face(270);
}

function anchorStyle({ id }) {
  let view = screen.getByTestId(`anchor:${id}`, HIDDEN);
  while (!view.props.jestAnimatedStyle) view = view.parent;
  return getAnimatedStyle(view);
}

async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await settle();
}

beforeAll(async () => {
  const heightAtM = (lat, lon) => 2000 + 80 * Math.sin(lat * 40) * Math.sin(lon * 40);
  loadPack.mockResolvedValue(await testPack({ landmarks: PEAKS, heightAtM }));
});

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...words) => {
    throw new Error(words.join(' '));
  });
});

test('a first launch with the camera refused shows labels, and the picture once it is allowed', async () => {
  phone.camera.answer = 'denied';
  await launch();
  expect([phone.camera.prompts, phone.location.prompts]).toEqual([1, 1]);
  expect(screen.getByText('The camera is off.')).toBeTruthy();
  // Android reads the notice's live region by itself.
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;
  const times = spoken.filter(([text]) => text === 'The camera is off.').length;
  expect(times).toBe(Platform.OS === 'ios' ? 1 : 0);
  const { display, transform } = anchorStyle(WEST);
  expect(display).toBe('flex');
  expect(transform[0].translateX).toBeCloseTo(size.width / 2, 0);

  await leaveAndReturn(() => {
    expect([phone.sensorListeners(), phone.locationWatchers()]).toEqual([0, 0]);
    phone.camera.status = 'granted';
  });
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await face(270);
  expect(screen.queryByText('The camera is off.')).toBeNull();
  expect(anchorStyle(WEST).display).toBe('flex');
  expect(phone.camera.prompts).toBe(1);
  expect(phone.evaluated).toEqual([]);
});

test('a tap opens the sheet, and every frame of Horizon runs on the UI thread', async () => {
  await launch();
  fireEvent.press(screen.getByLabelText(/^West Peak, peak/, HIDDEN), { nativeEvent: {} });
  await settle();
  expect(screen.getByRole('heading', { name: 'West Peak' })).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await leaveAndReturn();
  await face(90);
  expect(screen.getByTestId('guide')).toBeTruthy();
  for (const name of ['frameLabels', 'frameSkyline', 'guideAngleRad', 'sideBeyond']) {
    expect(workletsRun).toContain(name);
  }
});

test('the UI thread of these tests refuses what a phone would', () => {
  const plain = () => 1;
  const date = new Date();
  const callsPlain = () => {
    'worklet';
    return plain();
  };
  const capturesInstance = () => {
    'worklet';
    return date;
  };
  expect(onUiThread(callsPlain)).toThrow('plain is called on the UI thread');
  expect(onUiThread(capturesInstance)).toThrow('cannot be copied');
});

test('approximate location is named, until a precise fix comes', async () => {
  await launch();
  act(() => phone.fix(HERE, 2000));
  expect(screen.getByText('Approximate')).toBeTruthy();
  expect(screen.getByText(/Allow precise location/)).toBeTruthy();
  act(() => phone.fix(HERE));
  expect(screen.queryByText(/pproximate/)).toBeNull();
});

test('each tab mounts, and brings its own heavy package', async () => {
  await launch();
  await openTab('Radar');
  expect(screen.getByLabelText(/^East Peak, peak/)).toBeTruthy();
  expect(screen.queryByTestId('camera', HIDDEN)).toBeNull();
  await openTab('Saved');
  expect(phone.sensorListeners()).toBe(0);
  expect(phone.evaluated).toEqual([]);

  await openTab('Map');
  expect(screen.getByTestId('map')).toBeTruthy();
  expect(phone.evaluated).toEqual(['MapLibre']);

  await openTab('Terrain');
  await settle();
  expect(phone.evaluated).toEqual(['MapLibre', 'three']);
  expect(screen.getByTestId('labels')).toBeTruthy();

  const upright = screen.getByTestId('gl');
  size = { width: 700, height: 390 };
  await settle();
  expect(screen.getByTestId('gl') === upright).toBe(false);

  // A context that three cannot use must not bring the app down.
  console.error.mockImplementation(() => {});
  fireEvent(screen.getByTestId('gl'), 'contextCreate', {});
  await settle();
  expect(screen.getByRole('button', { name: 'Look around' })).toBeTruthy();
});
