/** Runs one task at a time: starting a task aborts the signal of the previous one. */
interface LatestTaskRunner {
  runTask: (task: (signal: AbortSignal) => Promise<void>) => void;
  abortTask: () => void;
}

/** `onError` is not called for a task that was aborted. */
export function createLatestTaskRunner(onError: (error: unknown) => void): LatestTaskRunner {
  let abortController = new AbortController();
  return {
    runTask(task) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      task(signal).catch((error: unknown) => {
        if (!signal.aborted) onError(error);
      });
    },
    abortTask: () => abortController.abort(),
  };
}
