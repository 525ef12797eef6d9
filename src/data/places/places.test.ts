import { getNetworkStateAsync } from 'expo-network';
import { HttpResponse, delay, http } from 'msw';
import { setupServer } from 'msw/node';

import { searchPlaces } from '.';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const ENDPOINT = 'http://places.localhost/search';
const server = setupServer();
const answer = (reply) => server.use(http.get(ENDPOINT, reply));
const point = (coordinates, properties) => ({
  geometry: { type: 'Point', coordinates },
  properties,
});

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());
beforeEach(() => {
  server.resetHandlers();
  process.env.EXPO_PUBLIC_PLACES_URL = ENDPOINT;
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
});

test('sends the query as text and nothing else, and reads the named points', async () => {
  let sent;
  answer(({ request }) => {
    sent = request;
    const features = [
      point([-77.0365, 38.8977], { label: 'Café', category: 'address' }),
      point([38, -177], { label: 'Swapped' }),
      null,
      point([1, 2, 3], { display_name: 'Shop' }),
    ];
    return HttpResponse.json({ features });
  });
  expect(await searchPlaces(' A&W #1 ?x=é ')).toEqual([
    { label: 'Café', lat: 38.8977, lon: -77.0365, category: 'address' },
    { label: 'Shop', lat: 2, lon: 1, category: '' },
  ]);
  expect([...new URL(sent.url).searchParams]).toEqual([['q', 'A&W #1 ?x=é']]);
  expect(sent.credentials).toBe('omit');
});

test.each([
  ['refused', () => new HttpResponse(null, { status: 429 })],
  ['unreachable', () => HttpResponse.error()],
  ['malformed', () => HttpResponse.html('<h1>Sign in to the Wi-Fi</h1>')],
  ['malformed', () => HttpResponse.json(null)],
  ['malformed', () => HttpResponse.json({ features: [point(['1', '2'], { label: 'A' })] })],
  ['oversized', () => HttpResponse.json({ features: [], pad: 'x'.repeat(600_000) })],
])('a bad reply is %s', async (fault, reply) => {
  answer(reply);
  await expect(searchPlaces('main street')).rejects.toMatchObject({ fault });
});

test('gives up after ten seconds', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  answer(() => {
    timers.mock.calls.find(([, ms]) => ms === 10_000)[0]();
    return delay(50);
  });
  await expect(searchPlaces('main street')).rejects.toMatchObject({ fault: 'timeout' });
  timers.mockRestore();
});

test('makes no request offline, or with no address', async () => {
  const reply = jest.fn();
  answer(reply);
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true, isInternetReachable: false });
  await expect(searchPlaces('main')).rejects.toMatchObject({ fault: 'offline' });
  delete process.env.EXPO_PUBLIC_PLACES_URL;
  await expect(searchPlaces('main')).rejects.toMatchObject({ fault: 'unset' });
  expect(reply).not.toHaveBeenCalled();
});
