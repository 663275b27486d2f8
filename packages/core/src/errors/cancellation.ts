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
