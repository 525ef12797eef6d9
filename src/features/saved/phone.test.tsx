import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppRoot } from '@features/shell/AppRoot';
import { useViewpoint } from '@state/viewpoint';

import { SavedScreen } from './SavedScreen';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('@data/pack', () => ({ loadPack: () => new Promise(() => {}) }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it("a phone's build follows a link once, and saves and deletes that viewpoint", async () => {
  const app = renderRouter(
    { _layout: AppRoot, saved: SavedScreen },
    { initialUrl: '/saved?lat=47.6&lon=-122.3&alt=3000&ref=msl' },
  );
  await screen.findByText('Nothing saved yet');
  await waitFor(() => expect(app.getSearchParams()).toEqual({}));
  expect(screen.queryByText(/link was ignored/)).toBeNull();
  expect(useViewpoint.getState().jumps).toBe(1);

  await press(/Change viewpoint/);
  await press('Save viewpoint');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Window seat');
  await press('Save');
  await screen.findByText(/^47.6000, −122.3000 · (3,000 m|9,843 ft) above sea level/);

  await press('Actions for Window seat');
  await press('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('Nothing saved yet');
});
