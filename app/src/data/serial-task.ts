/** Returns the function that requests a run. Runs never overlap, and waiting requests share one. */
export function createSerialTask(task: () => Promise<unknown>): () => void {
  let lastRun: Promise<unknown> = Promise.resolve();
  let isWaiting = false;
  return () => {
    if (isWaiting) return;
    isWaiting = true;
    lastRun = lastRun.then(() => {
      isWaiting = false;
      // Polling and reconnection both emit a signal, which runs it again.
      return task().catch(() => undefined);
    });
  };
}
