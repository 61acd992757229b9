import { yieldToEventLoop } from './yield-to-event-loop';

// Hermes has no worker threads, so a long computation must pause to let the screen respond.

/** A computation that yields wherever it may be paused. Run it with `runSync` or `runInSlices`. */
export type Pausable<Result> = Generator<void, Result, void>;

const SLICE_MS = 25;

/** Yields between items, so one item never pauses. */
export function* mapPausably<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item) => Result,
): Pausable<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length > 0) yield;
    results.push(transform(item));
  }
  return results;
}

export function runSync<Result>(computation: Pausable<Result>): Result {
  for (;;) {
    const { done, value } = computation.next();
    if (done) return value;
  }
}

export async function runInSlices<Result>(computation: Pausable<Result>): Promise<Result> {
  for (;;) {
    const deadline = performance.now() + SLICE_MS;
    do {
      const { done, value } = computation.next();
      if (done) return value;
    } while (performance.now() < deadline);
    await yieldToEventLoop();
  }
}
