import { LANDMARK_KINDS } from '@core/models/landmark';
import { PackError } from '@core/pack/packError';
import { forgetPack, loadPack } from '@data/pack';
import { scatterLandmarks, testLandmark, testPack } from '@test/pack';

import { retryScene, sightLandmark, startScene, useScene } from './scene';
import { changeSettings } from './settings';
import { setManualViewpoint, useViewpoint } from './viewpoint';

jest.mock('@data/pack', () => ({ loadPack: jest.fn(), forgetPack: jest.fn() }));

const DENVER = { lat: 39.7392, lon: -104.9903, altitudeM: 0, altitudeRef: 'agl' };
const pack = testPack({ landmarks: scatterLandmarks(600, DENVER, 150_000) });
const scene = useScene.getState;
const settle = () => jest.runAllTimersAsync();
let stop;

beforeEach(async () => {
  jest.useFakeTimers();
  loadPack.mockReturnValue(pack);
  changeSettings({ kinds: [...LANDMARK_KINDS], radiusKm: 200 });
  setManualViewpoint(DENVER);
  stop = startScene();
  await settle();
  loadPack.mockClear();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a kind filter applies at once, both ways, with no new survey', async () => {
  const all = scene().sightings;
  expect([scene().status, all.length]).toEqual(['complete', 600]);
  changeSettings({ kinds: ['airport'] });
  expect(scene().sightings).toEqual(all.filter(({ landmark }) => landmark.kind === 'airport'));
  changeSettings({ kinds: [...LANDMARK_KINDS], theme: 'dark' });
  expect(scene().sightings).toBe(all);
  await settle();
  expect(loadPack).not.toHaveBeenCalled();
});

test('a smaller radius is unfinished until it has been surveyed', async () => {
  changeSettings({ radiusKm: 50 });
  expect(scene().status).toBe('partial');
  await settle();
  expect(scene().status).toBe('complete');
  expect(Math.max(...scene().sightings.map((one) => one.distanceM))).toBeCloseTo(50_000, -4);
});

test('a jump empties the scene at once, and a filter does not bring the old one back', async () => {
  setManualViewpoint({ ...DENVER, lat: 48.8566, lon: 2.3522 });
  changeSettings({ kinds: ['peak'] });
  expect(scene()).toMatchObject({ status: 'loading', observer: null, sightings: [] });
  await settle();
  expect(scene()).toMatchObject({ status: 'complete', outsideCoverage: true });
});

test('a scene that GPS moves along stays complete', async () => {
  const fix = (lat) => useViewpoint.setState({ active: { ...DENVER, mode: 'gps', lat } });
  fix(39.74);
  await settle();
  const statuses = new Set();
  const unsubscribe = useScene.subscribe(({ status }) => statuses.add(status));
  fix(39.742);
  await settle();
  unsubscribe();
  expect([[...statuses], scene().observer.lat]).toEqual([['complete'], 39.742]);
});

test('a failure gives its reason, and a retry reads the pack afresh', async () => {
  loadPack.mockRejectedValueOnce(new PackError('damaged', 'manifest.bin'));
  setManualViewpoint({ ...DENVER, lat: 40 });
  await settle();
  expect(scene()).toMatchObject({ status: 'failed', failure: 'The file manifest.bin is damaged.' });
  retryScene();
  expect(scene()).toMatchObject({ status: 'loading', failure: null });
  await settle();
  expect([scene().status, forgetPack.mock.calls.length]).toEqual(['complete', 1]);
});

test('a landmark far outside the radius can still be sighted', async () => {
  jest.useRealTimers();
  const sighting = await sightLandmark(testLandmark({ lat: 46.8529, lon: -121.7604 }));
  expect(sighting).toMatchObject({ distanceM: expect.closeTo(1_565_000, -4), visible: false });
});
