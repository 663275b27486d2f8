import { throwIfAborted, waitUnlessAborted } from '../errors';
import type { LibrarySource } from './LibrarySource';

/**
 * Returns a source whose requests reject as soon as `signal` is aborted. Cancel would otherwise
 * wait up to 15 s for a server that has stopped answering.
 */
export function createAbortableSource(source: LibrarySource, signal: AbortSignal): LibrarySource {
  async function runUntilAborted<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    throwIfAborted(signal);
    return waitUnlessAborted(sendRequest(), signal);
  }

  return {
    ...source,
    listDirectory: (directory) => runUntilAborted(() => source.listDirectory(directory)),
    readRange: (file, start, end) => runUntilAborted(() => source.readRange(file, start, end)),
  };
}
