import pLimit from 'p-limit';
import { splitIntoChunks } from '../../database';
import type { TrackFiles } from '../../sources';
import { isPathWithin } from '../../text';
import { SAVE_BATCH_SIZE, type ScanJob } from './ScanJob';

/** Songs appear from the start, while most of the link is left to the listings. */
const BATCH_CONCURRENCY_WHILE_LISTING = 1;
const BATCH_CONCURRENCY = 10;

interface Batch {
  directoryPath: string;
  trackFiles: TrackFiles[];
}

/** The listed files of a tree whose tags are still to be read. */
export interface ReadQueue {
  addFiles: (directoryPath: string, trackFiles: readonly TrackFiles[]) => void;
  /** Call it when every directory has been listed. It resolves when every file has been read. */
  drainQueue: () => Promise<void>;
}

/** Prefers the files of `priorityPath`, then those of its descendants, then the oldest batch. */
function findNextIndex(batches: readonly Batch[], priorityPath: string | null): number {
  if (priorityPath === null) return 0;
  const ownIndex = batches.findIndex(({ directoryPath }) => directoryPath === priorityPath);
  if (ownIndex !== -1) return ownIndex;
  return Math.max(
    0,
    batches.findIndex(({ directoryPath }) => isPathWithin(directoryPath, priorityPath)),
  );
}

export function createReadQueue(
  { getPriorityPath, stopWithError }: Pick<ScanJob, 'getPriorityPath' | 'stopWithError'>,
  readFiles: (trackFiles: readonly TrackFiles[]) => Promise<void>,
): ReadQueue {
  const limitBatches = pLimit(BATCH_CONCURRENCY_WHILE_LISTING);
  const waitingBatches: Batch[] = [];
  const reads: Promise<void>[] = [];

  async function readNextBatch(): Promise<void> {
    const [batch] = waitingBatches.splice(findNextIndex(waitingBatches, getPriorityPath()), 1);
    if (batch) await readFiles(batch.trackFiles);
  }

  return {
    addFiles(directoryPath, allFiles) {
      for (const trackFiles of splitIntoChunks(allFiles, SAVE_BATCH_SIZE)) {
        waitingBatches.push({ directoryPath, trackFiles });
        reads.push(limitBatches(readNextBatch).catch(stopWithError));
      }
    },
    async drainQueue() {
      limitBatches.concurrency = BATCH_CONCURRENCY;
      await Promise.all(reads);
    },
  };
}
