import { render, screen } from '@testing-library/react-native';

import '@lib/i18n';

import { AreaManager } from './AreaManager';

test('without a token it says what is needed, and offers no download', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = ' ';
  render(<AreaManager />);
  expect(await screen.findByText(/set EXPO_PUBLIC_MAPBOX_TOKEN/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'New area' })).toBeNull();
});
