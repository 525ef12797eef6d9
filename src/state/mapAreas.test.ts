import { readFileSync } from 'node:fs';

import mockStorage from '@react-native-async-storage/async-storage';

import { STORED_TILES_URL } from '@core/map/tiles';
import { createStandIn, installStandIn } from '@test/mapLibreStandIn';

const EXTENT = { bbox: [-105.1, 39.6, -104.9, 39.8], minZoom: 8, maxZoom: 9 };
const TOKEN = 'pk.secret';
const TILE = `${STORED_TILES_URL}8/53/97`;
const mockPaths = { cache: 'file:///cache/', availableDiskSpace: 0 };

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app/a.db' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: mockPaths,
  File: function (...parts) {
    return { uri: parts.join(''), bytes: async () => new Uint8Array(1), write() {} };
  },
}));
jest.mock('../../assets/map/pack-style.db', () => 1);

let phone;
let app;

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const areas = () => app.useMapAreas.getState().areas;
const states = () => areas().map(({ state, fault }) => fault ?? state);

async function start() {
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => mockStorage);
  installStandIn(phone);
  app = require('./mapAreas');
  await app.refreshAreas();
}

async function step(times = 1) {
  for (let i = 0; i < times; i++) {
    await settle();
    phone.step();
  }
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_MAPBOX_URL = 'http://mapbox.localhost/';
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = TOKEN;
  mockPaths.availableDiskSpace = 5e9;
  phone = createStandIn();
  await mockStorage.clear();
  await start();
});

test('areas download one at a time, and are still ready after a restart', async () => {
  await app.addArea('Camp', EXTENT);
  await app.addArea(' Camp ', EXTENT);
  await step(2);
  expect(areas().map(({ name }) => name)).toEqual(['Camp', 'Camp (2)']);
  expect(states()).toEqual(['downloading', 'queued']);
  expect(app.useMapAreas.getState().progress.fraction).toBe(0.6);
  expect([...phone.packs.values()]).toMatchObject([
    { bounds: EXTENT.bbox, minZoom: 8, maxZoom: 9 },
  ]);

  await step(6);
  await start();
  expect(states()).toEqual(['ready', 'ready']);
  expect(areas()[0].bytes).toBe(200_131);
});

test('requests reach Mapbox only during a download', async () => {
  await app.addArea('Camp', EXTENT);
  await step();
  expect(phone.send(TILE)).toBe(
    `http://mapbox.localhost/styles/v1/mapbox/outdoors-v12/tiles/512/8/53/97?access_token=${TOKEN}`,
  );
  await step(3);
  expect(phone.send(TILE)).toBe(TILE);
});

test.each([
  ['HTTP status code 401', 0, 'tokenRefused'],
  ['Error Domain=MLNErrorDomain Code=-1 "HTTP status code 429" UserInfo={}', 0, 'rateLimited'],
  ['HTTP status code 503', 20_000, 'serverError'],
  [`Failed to connect to /8/53/97?access_token=${TOKEN}`, 20_000, 'unreachable'],
])('"%s" fails the area, and a retry carries on', async (message, waitMs, fault) => {
  await app.addArea('Camp', EXTENT);
  await step(2);
  phone.failure = message;
  await step();
  await settle(waitMs);
  expect(states()).toEqual([fault]);
  expect([...phone.packs.values()]).toMatchObject([{ isActive: false, tiles: 2 }]);
  expect(JSON.stringify([mockStorage.__INTERNAL_MOCK_STORAGE__, [...phone.packs]])).not.toContain(
    TOKEN,
  );

  phone.failure = null;
  await app.retryArea(areas()[0].id);
  await step(2);
  expect(states()).toEqual(['ready']);
});

test('a dropped request that MapLibre recovers from fails nothing', async () => {
  await app.addArea('Camp', EXTENT);
  phone.failure = 'timeout';
  await step();
  phone.failure = null;
  await step();
  await settle(60_000);
  expect(states()).toEqual(['downloading']);
});

test.each([
  ['stalled', 5e9],
  ['diskFull', 1e6],
])('silence ends as %s', async (fault, freeBytes) => {
  await app.addArea('Camp', EXTENT);
  await step();
  mockPaths.availableDiskSpace = freeBytes;
  await settle(120_000);
  expect(states()).toEqual([fault]);
});

test('a server with no tiles does not make a ready area', async () => {
  phone.tileBytes = 0;
  await app.addArea('Camp', EXTENT);
  await step(4);
  expect(states()).toEqual(['serverError']);
  expect(phone.packs.size).toBe(0);
});

test('a restart marks unfinished areas as interrupted, and resumes none by itself', async () => {
  await app.addArea('A', EXTENT);
  await app.addArea('B', EXTENT);
  await step(3);
  await start();
  await step();
  expect(states()).toEqual(['interrupted', 'interrupted']);
  expect([...phone.packs.values()]).toMatchObject([{ tiles: 3 }]);

  await app.retryArea(areas()[0].id);
  await step();
  expect(states()).toEqual(['ready', 'interrupted']);
});

test('a ready area whose pack is gone says so', async () => {
  await app.addArea('Camp', EXTENT);
  await step(4);
  phone.packs.clear();
  await start();
  expect(states()).toEqual(['tilesMissing']);
});

test('cancelling leaves nothing behind, and the queue moves on', async () => {
  for (const name of ['A', 'B', 'C']) await app.addArea(name, EXTENT);
  await step();
  const [running, queued] = areas();
  await app.removeArea(queued);
  await app.removeArea(running);
  await step(4);
  await start();
  expect(areas()).toMatchObject([{ name: 'C', state: 'ready' }]);
  expect(phone.packs.size).toBe(1);
});

test('the side-loaded style names the tiles that the map draws', () => {
  const database = readFileSync('assets/map/pack-style.db', 'latin1');
  expect(database).toContain(`"tiles":["${STORED_TILES_URL}{z}/{x}/{y}"]`);
  expect(database).toContain('https://map-areas.invalid/style.json');
});
