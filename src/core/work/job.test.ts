import { runJob, waitFor } from './job';

let nowMs;
beforeEach(() => {
  nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});
afterEach(() => jest.restoreAllMocks());

function* work(steps, log = [], pause = () => undefined) {
  for (let step = 0; step < steps; step++) {
    nowMs += 3;
    log.push(step);
    yield pause();
  }
  return 'done';
}

test('short work runs at once, in one stretch', async () => {
  const log = [];
  const result = runJob(work(2, log));
  expect(log).toEqual([0, 1]);
  expect(await result).toBe('done');
});

test('long work is cut at the first pause past each slice', async () => {
  const slices = [];
  await runJob(work(10), { sliceMs: 8, onSlice: (ms) => slices.push(ms) });
  expect(slices).toEqual([9, 9, 9, 3]);
});

test.each([
  ['bare pauses', () => undefined],
  ['waits for values that are already there', () => Promise.resolve()],
])('other tasks get a turn during work with %s', async (_, pause) => {
  const log = [];
  setImmediate(() => log.push('other'));
  await runJob(work(10, log, pause), { sliceMs: 8 });
  expect(log.indexOf('other')).toBe(3);
});

test('waitFor gives the value, or throws inside the job', async () => {
  function* job() {
    const value = yield* waitFor(Promise.resolve(20));
    try {
      return yield* waitFor(Promise.reject(new Error('gone')));
    } catch (error) {
      return `${value} ${error.message}`;
    }
  }
  expect(await runJob(job())).toBe('20 gone');
});

test('an error that the job does not catch rejects, before or after a pause', async () => {
  function* failing(steps) {
    yield* work(steps);
    throw new Error('broken');
  }
  await expect(runJob(failing(0))).rejects.toThrow('broken');
  await expect(runJob(failing(9))).rejects.toThrow('broken');
});

test('a dropped job stops at the next pause, cleans up and gives undefined', async () => {
  const log = [];
  function* job() {
    try {
      return yield* work(100, log);
    } finally {
      log.push('cleaned');
    }
  }
  expect(await runJob(job(), { sliceMs: 8, isDropped: () => true })).toBeUndefined();
  expect(log).toEqual([0, 1, 2, 'cleaned']);
});

test('a failure that comes after the job was dropped is nobody’s error', async () => {
  const job = waitFor(Promise.reject(new Error('late')));
  expect(await runJob(job, { isDropped: () => true })).toBeUndefined();
});
