import { throwIfAborted } from '../../errors';
import { isListFileName, MAX_LIST_BYTES } from '../../listFiles';
import type { FileStorage, PickedFile } from '../../platform';
import { createEntryResolver, importPlaylistFile } from '../../playlists';
import { isSystemName, readPickedFile } from '../../sources';
import type { ScanJob } from '../jobs/ScanJob';
import { recordEntryFailure } from '../jobs/ScanResult';

const SIZE_LIMIT = { maxBytes: MAX_LIST_BYTES, limitCode: 'playlist_file_too_large' } as const;

export function isPickedPlaylist({ name }: PickedFile): boolean {
  return isListFileName(name) && !isSystemName(name);
}

/** Saves the playlists among `pickedFiles`. Their entries prefer the songs of import `importId`. */
export async function importPlaylistFiles(
  { database, legacyTagEncoding, result, signal }: ScanJob,
  fileStorage: FileStorage,
  pickedFiles: readonly PickedFile[],
  importId: string,
): Promise<void> {
  const files = pickedFiles.filter(isPickedPlaylist);
  if (files.length === 0) return;
  const resolver = await createEntryResolver(database, signal);

  async function importFile(pickedFile: PickedFile): Promise<void> {
    const file = {
      fileName: pickedFile.name,
      bytes: await readPickedFile(fileStorage, pickedFile, SIZE_LIMIT),
      directory: { scopeId: importId, path: '' },
    };
    const playlist = await importPlaylistFile(database, file, legacyTagEncoding, resolver);
    if (playlist) result.playlists.push(playlist);
    else result.duplicatePaths.push(pickedFile.name);
  }

  for (const file of files) {
    throwIfAborted(signal);
    await importFile(file).catch((error: unknown) => recordEntryFailure(result, file.name, error));
  }
}
