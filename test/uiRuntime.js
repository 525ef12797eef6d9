const vm = require('node:vm');

/**
 * A phone runs worklets in a second JavaScript runtime, from their source text and a copy of what
 * they capture. Browsers and Reanimated's own Jest mode call them in place, which hides a missing
 * directive, a value captured before it is defined, and a value that cannot be copied. This follows
 * `createSerializable` in react-native-worklets.
 */
const runtime = vm.createContext({});
const compiled = new Map();
const copies = new WeakMap();

/** The names of the worklets that have run there. */
const workletsRun = new Set();

function rebuild(worklet) {
  const { code } = worklet.__initData;
  if (!compiled.has(code)) compiled.set(code, vm.runInContext(`(${code})`, runtime));
  const run = compiled.get(code);
  const self = { __closure: copy(worklet.__closure), _recur: rebuilt };
  function rebuilt(...values) {
    workletsRun.add(run.name.split('_')[0]);
    return run.apply(self, values);
  }
  return rebuilt;
}

function copyAfresh(value) {
  if (typeof value === 'function') {
    if (value.__workletHash) return rebuild(value);
    return () => {
      throw new Error(`${value.name} is called on the UI thread, but is not a worklet`);
    };
  }
  if (ArrayBuffer.isView(value)) return value.slice();
  if (value instanceof Map) return new Map(copy([...value]));
  if (value instanceof Set) return new Set(copy([...value]));
  const isPlain = Object.getPrototypeOf(value)?.constructor.name === 'Object';
  if (!isPlain && !Array.isArray(value)) {
    throw new Error(`A ${value.constructor?.name} cannot be copied to the UI thread`);
  }
  // As a debug build does. A release build goes on using the first copy.
  Object.freeze(value);
  if (Array.isArray(value)) return value.map(copy);
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, copy(part)]));
}

function copy(value) {
  if (Object(value) !== value || value._isReanimatedSharedValue) return value;
  if (!copies.has(value)) copies.set(value, copyAfresh(value));
  return copies.get(value);
}

/** The worklet as the UI thread would run it. */
function onUiThread(worklet) {
  if (!worklet.__workletHash) throw new Error(`${worklet.name} is not a worklet`);
  return Object.assign((...values) => copy(worklet)(...values), worklet);
}

/** The real Reanimated, with every worklet that is given to a hook run as above. */
function reanimatedAsOnPhones() {
  const real = jest.requireActual('react-native-reanimated');
  const isolated =
    (hook) =>
    (...values) =>
      real[hook](...values.map((one) => (typeof one === 'function' ? onUiThread(one) : one)));
  const hooks = [
    'startMapper',
    'useAnimatedStyle',
    'useAnimatedProps',
    'useAnimatedReaction',
    'useDerivedValue',
  ];
  return {
    ...real,
    ...Object.fromEntries(hooks.map((hook) => [hook, isolated(hook)])),
    __esModule: true,
  };
}

module.exports = { onUiThread, reanimatedAsOnPhones, workletsRun };
