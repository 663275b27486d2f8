/**
 * While a queue is read, the store holds only its current entry. The lock defers everything that
 * needs the other entries until they are there.
 */
export interface QueueLock {
  /** Aborts the signal of the previous `replaceQueue`, and discards the actions deferred for it. */
  runExclusively: (replaceQueue: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  /** Runs `action` synchronously unless the lock is held. */
  runWhenUnlocked: (action: () => void) => void;
  waitUntilUnlocked: () => Promise<void>;
  /** Aborts the latest `replaceQueue` and releases the lock. */
  reset: () => void;
  /** Returns a signal that is aborted when the present queue is replaced or cleared. */
  getQueueSignal: () => AbortSignal;
  isLocked: () => boolean;
}

export function createQueueLock(): QueueLock {
  let abortController = new AbortController();
  let deferredActions: (() => void)[] | null = null;

  function reset(): void {
    abortController.abort();
    abortController = new AbortController();
    deferredActions = null;
  }

  async function runExclusively(
    replaceQueue: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    reset();
    const { signal } = abortController;
    const actions: (() => void)[] = [];
    deferredActions = actions;
    try {
      await replaceQueue(signal);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) {
        deferredActions = null;
        for (const action of actions) action();
      }
    }
  }

  function runWhenUnlocked(action: () => void): void {
    if (deferredActions) deferredActions.push(action);
    else action();
  }

  return {
    runExclusively,
    runWhenUnlocked,
    reset,
    waitUntilUnlocked: () => new Promise(runWhenUnlocked),
    getQueueSignal: () => abortController.signal,
    isLocked: () => deferredActions !== null,
  };
}
