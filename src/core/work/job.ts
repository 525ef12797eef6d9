import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/**
 * Long work that can pause. A bare `yield` offers a pause, and should come at least every few
 * milliseconds on Hermes. Keep hot loops in plain functions: a generator's locals are slow there.
 */
export type Job<T> = Generator<Promise<unknown> | undefined, T, unknown>;

/** `await`, inside a job: `const bytes = yield* waitFor(promise)`. */
export function* waitFor<T>(promise: Promise<T>): Job<T> {
  return (yield promise) as T;
}

export interface JobOptions {
  /** Checked at every pause. A dropped job's promise resolves to undefined. */
  isDropped?: () => boolean;
  /** How long to work before the screen and sensors get a turn. */
  sliceMs?: number;
  /** Told the length of each unbroken stretch of work. */
  onSlice?: (ms: number) => void;
}

const SLICE_MS = 8;

/** A timer would idle for 4 ms in a browser, and on a phone until the next frame. */
function giveWay(): Promise<void> {
  return new Promise((resume) => unstable_scheduleCallback(unstable_LowPriority, () => resume()));
}

export function runJob<T>(job: Job<T>, options?: Omit<JobOptions, 'isDropped'>): Promise<T>;
export function runJob<T>(job: Job<T>, options: JobOptions): Promise<T | undefined>;
export async function runJob<T>(job: Job<T>, options: JobOptions = {}): Promise<T | undefined> {
  const { isDropped, sliceMs = SLICE_MS, onSlice } = options;
  let sliceStartMs = Date.now();
  let step = job.next();
  while (!step.done) {
    const spentMs = Date.now() - sliceStartMs;
    if (!step.value && spentMs < sliceMs) {
      step = job.next();
      continue;
    }
    onSlice?.(spentMs);
    const pause = step.value ?? Promise.resolve();
    const resume = await pause.then(
      (value) => () => job.next(value),
      (error: unknown) => () => job.throw(error),
    );
    // A promise that is already settled gives the screen no turn, so waiting does not end a slice.
    const isSliceOver = spentMs >= sliceMs;
    if (isSliceOver) await giveWay();
    if (isDropped?.()) {
      job.return(undefined as T);
      return undefined;
    }
    sliceStartMs = Date.now() - (isSliceOver ? 0 : spentMs);
    step = resume();
  }
  onSlice?.(Date.now() - sliceStartMs);
  return step.value;
}
