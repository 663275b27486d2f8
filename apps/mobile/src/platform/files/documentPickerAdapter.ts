import { LinnetError } from '@linnet/core/errors';
import type { DocumentPicker, FileStorage, PickedFile } from '@linnet/core/platform';
import { getFileName, joinPath } from '@linnet/core/text';
import {
  errorCodes,
  pick,
  pickDirectory,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { getErrorField } from '../nativeErrors';
import { createTemporaryPath } from './createTemporaryPath';
import { writeTextFile } from './fileStorageAdapter';
import { createOpenedFilesSubscriber } from './openedFiles';
import { sanitizeFileName } from './sanitizeFileName';

/** `IN_PROGRESS` rejects the second call of a double tap, while the first picker stays open. */
const DISMISSAL_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** Android appends its own extension to a name that does not match any other type. */
const GENERIC_MIME_TYPE = 'application/octet-stream';

function ignoreDismissal(cause: unknown): null {
  if (DISMISSAL_CODES.includes(getErrorField(cause, 'code'))) return null;
  throw new LinnetError('file_io_failed', getErrorField(cause, 'message'), { cause });
}

export function createDocumentPickerAdapter(fileStorage: FileStorage): DocumentPicker {
  /** iOS deletes its copies of the picked files after about a minute, even during an import. */
  async function moveToTemporaryDirectory(file: PickedFile): Promise<PickedFile> {
    const path = createTemporaryPath('picked');
    await fileStorage.importFile(file, path);
    return { ...file, uri: fileStorage.getUri(path) };
  }

  async function retainFiles(files: PickedFile[]): Promise<PickedFile[]> {
    if (Platform.OS !== 'ios') return files;
    // A file that cannot be moved stays in the list, so that the import reports it by name.
    return Promise.all(files.map((file) => moveToTemporaryDirectory(file).catch(() => file)));
  }

  return {
    subscribeToOpenedFiles: createOpenedFilesSubscriber(retainFiles),

    async pickFiles({ allowMultiple }) {
      // Neither OS has a type for formats such as APE or LRC, so core filters by extension.
      const documents = await pick({
        mode: 'import',
        type: types.allFiles,
        allowMultiSelection: allowMultiple,
      }).catch(ignoreDismissal);
      const files = (documents ?? []).map(({ name, uri, size }) => ({
        name: name ?? getFileName(decodeURIComponent(uri)),
        uri,
        size,
      }));
      return retainFiles(files);
    },

    async pickDirectory() {
      const directory = await pickDirectory({ requestLongTermAccess: true }).catch(ignoreDismissal);
      if (directory === null) return null;
      if (directory.bookmarkStatus !== 'success') {
        throw new LinnetError('folder_access_revoked', directory.bookmarkError);
      }
      return { bookmark: directory.bookmark };
    },

    async saveTextFile({ name, text }) {
      // iOS suggests the name of the source file, so each file gets its own directory.
      const directoryPath = createTemporaryPath('saved');
      const fileName = sanitizeFileName(name);
      const path = joinPath(directoryPath, fileName);
      try {
        await writeTextFile(path, text);
        const documents = await saveDocuments({
          sourceUris: [fileStorage.getUri(path)],
          fileName,
          mimeType: GENERIC_MIME_TYPE,
          copy: true,
        }).catch(ignoreDismissal);
        // Android resolves after a failed copy, and reports it in `error`.
        if (documents?.[0].error) throw new LinnetError('file_io_failed', documents[0].error);
        return documents !== null;
      } finally {
        await fileStorage.deleteFile(directoryPath);
      }
    },
  };
}
