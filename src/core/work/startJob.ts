import { runJob, type Job } from './job';

/**
 * Runs a job until the returned function drops it, after which neither callback is called: the
 * shape of a React effect. With no `onFailure`, a failure is an unhandled rejection.
 */
export function startJob<T>(
  job: Job<T> | Promise<Job<T>>,
  onDone: (result: T) => void,
  onFailure?: (error: Error) => void,
): () => void {
  let isDropped = false;
  void Promise.resolve(job)
    .then((ready) => (isDropped ? undefined : runJob(ready, { isDropped: () => isDropped })))
    .then(
      (result) => isDropped || onDone(result as T),
      onFailure && ((error: Error) => isDropped || onFailure(error)),
    );
  return () => {
    isDropped = true;
  };
}
