/** Stand-ins for the three Expo modules, which send events in the shapes of their native code. */

function emitter() {
  const listeners = new Set();
  return {
    listeners,
    isAvailable: true,
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
    setUpdateInterval() {},
    async isAvailableAsync() {
      return this.isAvailable;
    },
  };
}

/** `jest.mock` the modules with these, and `emit` on the emitters. */
export function phoneSensors() {
  const sensors = {
    Accelerometer: emitter(),
    DeviceMotion: emitter(),
    Magnetometer: emitter(),
    MagnetometerUncalibrated: emitter(),
  };
  const heading = emitter();
  const interfaceTurn = emitter();
  const location = {
    granted: true,
    getForegroundPermissionsAsync: async () => ({ granted: location.granted }),
    watchHeadingAsync: async (listener) => heading.addListener(listener),
  };
  const screenOrientation = {
    Orientation: jest.requireActual('expo-screen-orientation/src/ScreenOrientation.types')
      .Orientation,
    getOrientationAsync: async () => 1,
    addOrientationChangeListener: interfaceTurn.addListener,
  };
  const listening = () =>
    [...Object.values(sensors), heading, interfaceTurn].reduce(
      (sum, { listeners }) => sum + listeners.size,
      0,
    );
  return { sensors, location, screenOrientation, heading, interfaceTurn, listening };
}
