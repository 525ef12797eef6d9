import { greatCircleM, travel } from '@core/geo/sphere';
import { openPackFiles, scatterLandmarks, testPackFiles } from '@test/pack';

const DENVER = { mode: 'manual', lat: 39.7, lon: -105, altitudeM: 0, altitudeRef: 'agl' };
const CRUISING = { ...DENVER, mode: 'gps', altitudeM: 11_000, altitudeRef: 'msl' };
const RADIUS_M = 200_000;
const STEP_MS = 2;
const FILES = testPackFiles({ landmarks: scatterLandmarks(6000, DENVER, 190_000) });

// Each step of a survey is made to take a set time on a fake clock, as if on a slow phone.
jest.doMock('@core/work/job', () => {
  const real = jest.requireActual('@core/work/job');
  function* slowed(job) {
    let step = job.next();
    while (!step.done) {
      const pause = step.value ?? new Promise((resume) => setTimeout(resume, STEP_MS));
      try {
        step = job.next(yield pause);
      } catch (error) {
        step = job.throw(error);
      }
    }
    return step.value;
  }
  return { ...real, runJob: (job, options) => real.runJob(slowed(job), options) };
});
const { createSurveyor } = jest.requireActual('./surveyor');

const eastOf = (viewpoint, distanceM) => ({ ...viewpoint, ...travel(viewpoint, 90, distanceM) });
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

function start(viewpoint, files = FILES) {
  const events = [];
  const pack = openPackFiles(files);
  const surveyor = createSurveyor({
    loadPack: () => pack,
    onOutdated: (isFarOff) => events.push({ type: isFarOff ? 'cleared' : 'outdated' }),
    onSurvey: (survey) => events.push({ type: survey.isComplete ? 'whole' : 'part', ...survey }),
    onFailure: ({ message }) => events.push({ type: 'failed', message }),
  });
  surveyor.aim(viewpoint, RADIUS_M, true);
  return { surveyor, events, types: () => events.map(({ type }) => type) };
}

async function settled(viewpoint, files) {
  const watch = start(viewpoint, files);
  await jest.runAllTimersAsync();
  watch.events.length = 0;
  return watch;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('GPS jitter restarts nothing, and a walk does', async () => {
  const { surveyor, types } = await settled(CRUISING);
  for (let fix = 0; fix < 20; fix++) {
    const altitudeM = CRUISING.altitudeM + 25 * Math.sin(fix);
    surveyor.aim({ ...CRUISING, ...travel(CRUISING, fix * 77, 15), altitudeM }, RADIUS_M, false);
    await wait(1000);
  }
  expect(types()).toEqual([]);
  for (const stepM of [10, 19, 28]) surveyor.aim(eastOf(CRUISING, stepM), RADIUS_M, false);
  await jest.runAllTimersAsync();
  expect(types()).toEqual(['part', 'whole']);
});

test('at 250 m/s surveys that outlast a fix still finish, and nothing blinks', async () => {
  const { surveyor, events, types } = await settled(CRUISING);
  let viewpoint;
  for (let second = 1; second <= 12; second++) {
    viewpoint = eastOf(CRUISING, 250 * second);
    surveyor.aim(viewpoint, RADIUS_M, false);
    await wait(1000);
    expect(greatCircleM(events.at(-1).observer, viewpoint)).toBeLessThan(1000);
  }
  const finished = types().filter((type) => type === 'whole').length;
  expect(finished).toBeGreaterThan(3);
  expect(finished).toBeLessThan(12);
  expect(events.filter(({ sightings, skyline }) => sightings?.length !== 6000 || !skyline)).toEqual(
    [],
  );
  await jest.runAllTimersAsync();
  expect(events.at(-1)).toMatchObject({ type: 'whole', observer: { lon: viewpoint.lon } });
});

test('a steady drag gets fresh labels at a measured pace, and is finished where it ends', async () => {
  const { surveyor, events, types } = await settled(DENVER);
  for (let frame = 1; frame <= 120; frame++) {
    surveyor.aim(eastOf(DENVER, 200 * frame), RADIUS_M, false);
    await wait(16);
  }
  const parts = events.filter(({ type }) => type === 'part');
  expect(new Set(types())).toEqual(new Set(['outdated', 'part']));
  expect(new Set(parts.map(({ observer }) => observer.lon)).size).toBeGreaterThan(4);
  expect(parts.length).toBeLessThan(12);
  for (const { observer, sightings } of parts) {
    const errorsM = sightings.map((one) => one.distanceM - greatCircleM(observer, one.landmark));
    expect(Math.max(...errorsM.map(Math.abs))).toBeLessThanOrEqual(4000);
  }
  await jest.runAllTimersAsync();
  const { lon } = eastOf(DENVER, 24_000);
  expect(events.at(-1)).toMatchObject({ type: 'whole', observer: { lon } });
});

test.each([
  ['a "go there"', eastOf(DENVER, 2_000), true],
  ['a first fix far away', eastOf(CRUISING, 80_000), false],
])('%s clears the scene, and the old survey is never heard from', async (_, there, isJump) => {
  const { surveyor, events } = start(DENVER);
  await wait(400);
  events.length = 0;
  surveyor.aim(there, RADIUS_M, isJump);
  await jest.runAllTimersAsync();
  const [cleared, ...surveys] = events;
  expect(cleared.type).toBe('cleared');
  expect(new Set(surveys.map(({ observer }) => observer.lon))).toEqual(new Set([there.lon]));
  expect(surveys[0].skyline).toBeNull();
});

test('a new altitude or radius keeps the scene until it is redone', async () => {
  const { surveyor, events, types } = await settled(DENVER);
  surveyor.aim({ ...DENVER, altitudeM: 1 }, RADIUS_M, true);
  surveyor.aim({ ...DENVER, altitudeM: 10 }, 50_000, true);
  await jest.runAllTimersAsync();
  expect(types()).not.toContain('cleared');
  expect(types().filter((type) => type === 'whole')).toHaveLength(1);
  const { observer, sightings } = events.at(-1);
  expect(observer.altitudeMslM).toBe(10);
  expect(Math.max(...sightings.map(({ distanceM }) => distanceM))).toBeLessThanOrEqual(50_000);
});

test('a missing file is reported once, and a retry succeeds when it is back', async () => {
  const files = new Map(FILES);
  files.delete('overview.bin');
  const { surveyor, events, types } = start(DENVER, files);
  await jest.runAllTimersAsync();
  expect(events.slice(1)).toEqual([
    { type: 'failed', message: 'The file overview.bin is missing.' },
  ]);
  files.set('overview.bin', FILES.get('overview.bin'));
  surveyor.retry();
  await jest.runAllTimersAsync();
  expect(types().at(-1)).toBe('whole');
});

test('a drag into unreadable data leaves no scene from somewhere else', async () => {
  const files = testPackFiles({ heightAtM: () => 5, box: [-100, 39, -99, 40] });
  files.delete('n36w100.bin');
  const { surveyor, types } = await settled({ ...DENVER, lon: -102.5 }, files);
  surveyor.aim({ ...DENVER, lon: -102.25 }, RADIUS_M, false);
  await jest.runAllTimersAsync();
  expect(types()).toEqual(['outdated', 'cleared', 'failed']);
});

test('once stopped, it reports nothing', async () => {
  const { surveyor, types } = start(DENVER);
  await wait(20);
  surveyor.stop();
  await jest.runAllTimersAsync();
  expect(types()).toEqual(['cleared']);
});
