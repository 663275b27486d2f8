import { LinnetError } from '@linnet/core/errors';
import type { DocumentPicker, FileStorage, PickedFile } from '@linnet/core/platform';
import { getFileName } from '@linnet/core/text';
import { errorCodes, pick, pickDirectory, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { getErrorField } from '../nativeErrors';
import { createTemporaryPath } from './createTemporaryPath';

/** `IN_PROGRESS` rejects the second call of a double tap, while the first picker stays open. */
const DISMISSAL_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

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

  return {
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
      if (Platform.OS !== 'ios') return files;
      // A file that cannot be moved stays in the list, so that the import reports it by name.
      return Promise.all(files.map((file) => moveToTemporaryDirectory(file).catch(() => file)));
    },

    async pickDirectory() {
      const directory = await pickDirectory({ requestLongTermAccess: true }).catch(ignoreDismissal);
      if (directory === null) return null;
      if (directory.bookmarkStatus !== 'success') {
        throw new LinnetError('folder_access_revoked', directory.bookmarkError);
      }
      return { bookmark: directory.bookmark };
    },
  };
}
