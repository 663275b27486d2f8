import { LinnetError } from './LinnetError';

// React Native's AbortSignal has neither `throwIfAborted` nor `AbortSignal.any`.

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new LinnetError('cancelled', 'signal was aborted');
}

/** Returns a controller that is also aborted when `parentSignal` is. */
export function createLinkedAbortController(
  parentSignal: AbortSignal | undefined,
): AbortController {
  const abortController = new AbortController();
  if (parentSignal?.aborted) abortController.abort();
  parentSignal?.addEventListener('abort', () => abortController.abort());
  return abortController;
}

/** Rejects as soon as `signal` is aborted. `task` itself continues, and its outcome is dropped. */
export function waitUnlessAborted<Result>(
  task: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void =>
      reject(new LinnetError('cancelled', 'signal was aborted'));
    signal.addEventListener('abort', rejectAsCancelled);
    task
      .finally(() => signal.removeEventListener('abort', rejectAsCancelled))
      .then(resolve, reject);
    throwIfAborted(signal);
  });
}

/** Rejects, and clears its timer, as soon as `signal` is aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const delay = new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs)));
  return waitUnlessAborted(delay, signal).finally(() => clearTimeout(timer));
}
