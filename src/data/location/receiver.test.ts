jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

const LAPSED = { status: 'denied', canAskAgain: true };

function launch(permission, answer) {
  jest.resetModules();
  const Location = require('expo-location');
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: answer });
  const { isLocationDenied, watchLocation } = require('./receiver');
  const onLoss = jest.fn();
  async function watch() {
    watchLocation({ onFix() {}, onLoss }, false);
    await new Promise((settled) => setTimeout(settled));
  }
  return { Location, isLocationDenied, onLoss, watch };
}

it('asks again when Android’s "Only this time" has lapsed', async () => {
  const { Location, isLocationDenied, onLoss, watch } = launch(LAPSED, 'granted');
  expect(await isLocationDenied()).toBe(false);
  await watch();
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  expect(onLoss).not.toHaveBeenCalled();
});

it.each([
  [LAPSED, 1],
  [{ status: 'denied', canAskAgain: false }, 0],
])('takes a refusal after %j as final, with %i prompts', async (permission, prompts) => {
  const { Location, isLocationDenied, onLoss, watch } = launch(permission, 'denied');
  await watch();
  await watch();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(prompts);
  expect(onLoss).toHaveBeenLastCalledWith('denied');
  expect(await isLocationDenied()).toBe(true);
});
