import { getErrorCode, LinnetError } from '../../errors';
import { TEMPORARY_DIRECTORY, type FileStorage, type PickedFile } from '../../platform';
import {
  createImportedEntry,
  createStorageName,
  getStoragePath,
  type SourceEntry,
} from '../../sources';
import { recordEntryFailure, type ScanResult } from '../jobs/ScanResult';

/** Copies of picked files in the temporary directory, where an interrupted copy does no harm. */
export interface PickedCopies {
  /** Copies each file once. Resolves with null, and records the failure, when it cannot be copied. */
  getCopy: (file: PickedFile | null | undefined) => Promise<SourceEntry | null>;
  deleteCopies: () => Promise<void>;
}

export function createPickedCopies(fileStorage: FileStorage, result: ScanResult): PickedCopies {
  const copiesByFile = new Map<PickedFile, SourceEntry | null>();

  async function copyFile(file: PickedFile): Promise<SourceEntry> {
    // The picker reports a full disk as a generic copy failure, so the free space is checked first.
    if ((file.size ?? 0) > (await fileStorage.getFreeBytes()))
      throw new LinnetError('storage_full', `${file.name} is larger than the free space`);

    const path = `${TEMPORARY_DIRECTORY}/${createStorageName(file.name)}`;
    try {
      await fileStorage.importFile(file, path);
    } catch (cause) {
      await fileStorage.deleteFile(path);
      if (getErrorCode(cause) === 'storage_full') throw cause;
      throw new LinnetError('file_copy_failed', `copying ${file.name} failed`, { cause });
    }
    return createImportedEntry(file.name, path, (await fileStorage.getFileSize(path)) ?? 0);
  }

  return {
    async getCopy(file) {
      if (!file) return null;
      if (!copiesByFile.has(file)) {
        const copy = await copyFile(file).catch((error: unknown) =>
          recordEntryFailure(result, file.name, error),
        );
        copiesByFile.set(file, copy ?? null);
      }
      return copiesByFile.get(file) ?? null;
    },
    async deleteCopies() {
      for (const copy of copiesByFile.values()) {
        if (copy) await fileStorage.deleteFile(getStoragePath(copy));
      }
    },
  };
}
