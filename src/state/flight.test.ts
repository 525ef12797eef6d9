import { greatCircleM, travel } from '@core/geo/sphere';
import { loadPack } from '@data/pack';
import { testLandmark, testPack } from '@test/pack';

import { setFlightAltitude, startFlight, steerFlight, useFlight } from './flight';
import { useFlightCamera } from './flightCamera';
import { retryLandscape, useLandscape } from './landscape';
import { startScene } from './scene';
import { changeSettings } from './settings';
import { setManualViewpoint, useViewpoint } from './viewpoint';

jest.mock('@data/pack', () => ({ loadPack: jest.fn(), forgetPack: jest.fn() }));

const HOME = { lat: 39.5, lon: -104.7, altitudeM: 0, altitudeRef: 'agl' };
const RIDGE = travel(HOME, 270, 12_000);
const heightAtM = (lat, lon) => 1000 + Math.max(0, 2000 - greatCircleM(RIDGE, { lat, lon }) / 3);
const camera = () => useFlightCamera.getState().camera;
let pack, stops, frames;

async function until(isSo) {
  for (let waitedMs = 0; !isSo(); waitedMs += 10) {
    if (waitedMs > 30_000) throw new Error(`Never so: ${isSo}`);
    await new Promise((resume) => setTimeout(resume, 10));
  }
}

function restingAt(place) {
  return until(() => {
    const { station } = useFlightCamera.getState();
    return station && greatCircleM(station, place) < 1;
  });
}

async function open(reduceMotion = false) {
  stops.push(startScene(), startFlight({ widthPx: 390, heightPx: 700 }, reduceMotion));
  await restingAt(useViewpoint.getState().active);
  frames = [];
  stops.push(useFlightCamera.subscribe((now) => now.camera && frames.push(now.camera)));
}

beforeAll(async () => {
  const landmarks = [testLandmark({ ...RIDGE, elevationM: 3000 })];
  pack = await testPack({ landmarks, heightAtM, box: [-106, 39, -104, 40] });
});

beforeEach(() => {
  stops = [];
  loadPack.mockResolvedValue(pack);
  changeSettings({ radiusKm: 50 });
  setManualViewpoint(HOME);
});

afterEach(() => stops.forEach((stop) => stop()));

test('opening, turning and zooming leave a GPS viewpoint alone; moving takes it over', async () => {
  const active = { ...HOME, mode: 'gps', altitudeM: 0, altitudeRef: 'msl' };
  useViewpoint.setState({ active, wantsGps: true });
  await open();
  expect(camera().headingDeg).toBeCloseTo(270, 1);
  steerFlight({ turnDeg: 90, zoomFactor: 2, tiltDeg: -5 });
  await restingAt(HOME);
  stops.splice(0).forEach((stop) => stop());
  expect(useViewpoint.getState().active).toBe(active);

  await open();
  steerFlight({ forwardStrides: 1 });
  expect(useViewpoint.getState().active).toMatchObject({
    mode: 'manual',
    altitudeM: 0,
    altitudeRef: 'agl',
  });
  expect(useViewpoint.getState().active.lat).toBeCloseTo(travel(HOME, 0, 1000).lat, 5);
});

test('a glide through a mountain passes over it', async () => {
  await open();
  const beyond = travel(HOME, 270, 24_000);
  setManualViewpoint({ ...HOME, ...beyond });
  await restingAt(beyond);
  const groundM = ({ lat, lon }) => useLandscape.getState().landscape.relief.heightAtM(lat, lon);
  const overRidge = frames.filter((frame) => groundM(frame) > 1300);
  expect(overRidge.length).toBeGreaterThan(2);
  expect(overRidge.filter((frame) => frame.eyeMslM < groundM(frame))).toEqual([]);
});

test('with reduced motion there are no frames between two places', async () => {
  await open(true);
  const beyond = travel(HOME, 270, 24_000);
  setManualViewpoint({ ...HOME, ...beyond });
  await restingAt(beyond);
  expect(new Set(frames.map(({ lon }) => lon).filter((lon) => lon !== HOME.lon)).size).toBe(1);
});

test('the slider sets the altitude of the viewpoint, also when the tab is left at once', async () => {
  await open();
  const { jumps } = useViewpoint.getState();
  setFlightAltitude(15_000);
  expect(useFlight.getState().aboveGroundM).toBe(15_000);
  stops.splice(0).forEach((stop) => stop());
  expect(useViewpoint.getState()).toMatchObject({ jumps, active: { ...HOME, altitudeM: 15_000 } });
});

test('tilting past the limit is not stored up', async () => {
  await open(true);
  steerFlight({ tiltDeg: -500 });
  steerFlight({ tiltDeg: 5 });
  await until(() => frames.length > 0);
  expect(camera().pitchDeg).toBeCloseTo(-84, 6);
});

test('terrain that fails to load says why, and a retry brings it', async () => {
  await open();
  loadPack.mockRejectedValue(new Error('n36w108.bin is damaged.'));
  changeSettings({ radiusKm: 25 });
  await until(() => useLandscape.getState().failure === 'n36w108.bin is damaged.');
  loadPack.mockResolvedValue(pack);
  retryLandscape();
  await until(() => useLandscape.getState().landscape.radiusM === 25_000);
  expect(useLandscape.getState().failure).toBeNull();
});
