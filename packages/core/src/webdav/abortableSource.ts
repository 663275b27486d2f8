import { throwIfAborted } from '../errors/cancellation';
import { LinnetError } from '../errors/LinnetError';
import type { ScannableSource } from '../scanner/LibrarySource';

/**
 * Returns a source whose requests reject as soon as `signal` is aborted. Cancel would otherwise
 * wait up to 15 s for a server that has stopped answering.
 */
export function createAbortableSource(
  source: ScannableSource,
  signal: AbortSignal,
): ScannableSource {
  const pendingRejections = new Set<(error: LinnetError) => void>();
  signal.addEventListener('abort', () => {
    for (const reject of pendingRejections)
      reject(new LinnetError('cancelled', 'signal was aborted'));
  });

  function runUntilAborted<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      throwIfAborted(signal);
      pendingRejections.add(reject);
      sendRequest()
        .finally(() => pendingRejections.delete(reject))
        .then(resolve, reject);
    });
  }

  return {
    ...source,
    listDirectory: (directory) => runUntilAborted(() => source.listDirectory(directory)),
    readRange: (file, start, end) => runUntilAborted(() => source.readRange(file, start, end)),
  };
}
