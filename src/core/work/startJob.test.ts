import { waitFor } from './job';
import { startJob } from './startJob';

const settled = () => new Promise((resolve) => setTimeout(resolve));

function start(job) {
  const heard = [];
  const hear = (outcome) => heard.push(outcome);
  return { heard, drop: startJob(job, hear, ({ message }) => hear(message)) };
}

test('a job reports its result, or why it or its making failed', async () => {
  const jobs = [
    waitFor(Promise.resolve(7)),
    Promise.resolve(waitFor(Promise.resolve(8))),
    waitFor(Promise.reject(new Error('no cell'))),
    Promise.reject(new Error('no pack')),
  ].map(start);
  await settled();
  expect(jobs.map(({ heard }) => heard)).toEqual([[7], [8], ['no cell'], ['no pack']]);
});

test('a job dropped before it starts does no work', async () => {
  const job = { next: jest.fn() };
  const { heard, drop } = start(job);
  drop();
  await settled();
  expect(job.next).not.toHaveBeenCalled();
  expect(heard).toEqual([]);
});

test.each(['resolve', 'reject'])('a job dropped before its wait can %s is silent', async (end) => {
  let ends;
  const wait = new Promise((resolve, reject) => (ends = { resolve, reject }));
  const jobs = [start(waitFor(wait)), start(wait.then(() => waitFor(wait)))];
  await settled();
  jobs.forEach(({ drop }) => drop());
  ends[end](new Error('late'));
  await settled();
  expect(jobs.flatMap(({ heard }) => heard)).toEqual([]);
});
