import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { LinnetError } from '../../errors';
import type { FileStorage, ReadonlyStore } from '../../platform';

/** A transfer must leave this much storage free. */
export const FREE_SPACE_MARGIN_BYTES = 100_000_000;

interface ByteProgress {
  bytesDone: number;
  bytesTotal: number;
}

/** Has an entry for each copy that is receiving bytes now. */
export type ProgressByCopyId = ReadonlyMap<string, ByteProgress>;

/** Tracks the bytes of the running transfers, and reserves free space for their remaining bytes. */
export interface TransferProgress {
  store: ReadonlyStore<ProgressByCopyId>;
  /** Rejects with `storage_full` when the remaining bytes do not fit. */
  reserveSpace: (copyId: string, progress: ByteProgress) => Promise<void>;
  setBytesDone: (copyId: string, bytesDone: number) => void;
  releaseSpace: (copyId: string) => void;
}

/** `reclaimSpace` resolves with whether it has freed `byteCount` bytes. */
export function createTransferProgress(
  fileStorage: FileStorage,
  reclaimSpace: (byteCount: number) => Promise<boolean>,
): TransferProgress {
  const store = createStore<ProgressByCopyId>(() => new Map());
  const runSerially = pLimit(1);

  function setProgress(copyId: string, progress: ByteProgress): void {
    store.setState(new Map(store.getState()).set(copyId, progress), true);
  }

  async function reserveSpace(copyId: string, progress: ByteProgress): Promise<void> {
    const freeBytes = await fileStorage.getFreeBytes();
    const requiredBytes = [...store.getState().values(), progress].reduce(
      (sum, { bytesDone, bytesTotal }) => sum + bytesTotal - bytesDone,
      FREE_SPACE_MARGIN_BYTES,
    );
    if (freeBytes < requiredBytes && !(await reclaimSpace(requiredBytes - freeBytes)))
      throw new LinnetError('storage_full', `freeBytes ${freeBytes} is less than ${requiredBytes}`);
    setProgress(copyId, progress);
  }

  return {
    store,
    reserveSpace: (copyId, progress) => runSerially(reserveSpace, copyId, progress),
    setBytesDone(copyId, bytesDone) {
      const progress = store.getState().get(copyId);
      if (progress) setProgress(copyId, { ...progress, bytesDone });
    },
    releaseSpace(copyId) {
      store.setState(new Map([...store.getState()].filter(([id]) => id !== copyId)), true);
    },
  };
}
