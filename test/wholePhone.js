const { createElement, useImperativeHandle } = require('react');
const { AppState, Platform, View } = require('react-native');

const { phoneSensors } = require('./phoneSensors');

function permission() {
  const own = {
    status: 'undetermined',
    /** What the user will answer. */
    answer: 'granted',
    prompts: 0,
    get: async () => ({ status: own.status, granted: own.status === 'granted', canAskAgain: true }),
    async request() {
      own.prompts++;
      // Android's prompt is another activity. Under iOS's the app is merely inactive.
      phone.setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
      await new Promise((answered) => setTimeout(answered, 50));
      own.status = own.answer;
      phone.setAppState('active');
      return own.get();
    },
  };
  return own;
}

const { sensors, location, screenOrientation, listening } = phoneSensors();
const appStateListeners = new Set();
const watchers = new Set();
let timestamp = 0;

/** One phone's native side, for tests of the whole app. `modules` are for `jest.mock`. */
const phone = {
  camera: permission(),
  location: permission(),
  sensorListeners: listening,
  locationWatchers: () => watchers.size,
  /** Packages that take long to evaluate, as each is first required. */
  evaluated: [],

  setAppState(state) {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  },

  /** Upright and level, with the camera towards a magnetic heading. */
  face(headingDeg) {
    timestamp += 1 / 60;
    const alpha = ((-headingDeg - (Platform.OS === 'ios' ? 90 : 0)) * Math.PI) / 180;
    sensors.DeviceMotion.emit({
      rotation: { alpha, beta: Math.PI / 2, gamma: 0, timestamp },
      rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp },
      orientation: 0,
    });
  },

  fix({ lat, lon }, accuracy = 5) {
    const none = Platform.OS === 'ios' ? -1 : 0;
    const unknown = { altitude: 0, altitudeAccuracy: none, heading: none, speed: none };
    const coords = { latitude: lat, longitude: lon, accuracy, ...unknown };
    watchers.forEach((watcher) => watcher({ coords, timestamp: Date.now() }));
  },
};

AppState.currentState = 'active';
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

const nativeView = (testID, methods = {}) =>
  function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => methods);
    return createElement(View, { testID, ...props });
  };

const modules = {
  sensors,
  screenOrientation,
  location: {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: phone.location.get,
    requestForegroundPermissionsAsync: phone.location.request,
    watchHeadingAsync: location.watchHeadingAsync,
    async watchPositionAsync(_, watcher) {
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    },
  },
  camera: {
    Camera: {
      getCameraPermissionsAsync: phone.camera.get,
      requestCameraPermissionsAsync: phone.camera.request,
    },
    CameraView: nativeView('camera', { async pausePreview() {}, async resumePreview() {} }),
  },
  gl: { GLView: nativeView('gl') },
  mapLibre: {
    Map: nativeView('map'),
    Marker: nativeView('marker'),
    Images: nativeView('images'),
    Camera: nativeView('map-camera', { jumpTo: jest.fn() }),
    LogManager: { onLog() {} },
  },
};

module.exports = { phone, modules };
