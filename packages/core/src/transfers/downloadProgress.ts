import { createStore } from 'zustand/vanilla';
import { LinnetError } from '../errors';
import type { FileStorage, ReadonlyStore } from '../platform';

/** A download must leave this much storage free. */
const FREE_SPACE_MARGIN_BYTES = 100_000_000;

export type ProgressByDownloadId = ReadonlyMap<string, { bytesDone: number; bytesTotal: number }>;

/** Tracks the bytes of the running transfers, and reserves free space for their remaining bytes. */
export interface DownloadProgress {
  store: ReadonlyStore<ProgressByDownloadId>;
  reserveSpace: (downloadId: string, bytesDone: number, bytesTotal: number) => Promise<void>;
  setBytesDone: (downloadId: string, bytesDone: number) => void;
  releaseSpace: (downloadId: string) => void;
}

export function createDownloadProgress(fileStorage: FileStorage): DownloadProgress {
  const store = createStore<ProgressByDownloadId>(() => new Map());

  function setProgress(downloadId: string, bytesDone: number, bytesTotal: number): void {
    store.setState(new Map(store.getState()).set(downloadId, { bytesDone, bytesTotal }), true);
  }

  return {
    store,
    async reserveSpace(downloadId, bytesDone, bytesTotal) {
      const freeBytes = await fileStorage.getFreeBytes();
      const requiredBytes = [...store.getState().values(), { bytesDone, bytesTotal }].reduce(
        (sum, progress) => sum + progress.bytesTotal - progress.bytesDone,
        FREE_SPACE_MARGIN_BYTES,
      );
      if (freeBytes < requiredBytes)
        throw new LinnetError(
          'storage_full',
          `freeBytes ${freeBytes} is less than ${requiredBytes}`,
        );
      setProgress(downloadId, bytesDone, bytesTotal);
    },
    setBytesDone(downloadId, bytesDone) {
      const progress = store.getState().get(downloadId);
      if (progress) setProgress(downloadId, bytesDone, progress.bytesTotal);
    },
    releaseSpace(downloadId) {
      store.setState(new Map([...store.getState()].filter(([id]) => id !== downloadId)), true);
    },
  };
}
