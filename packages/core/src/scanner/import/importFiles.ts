import { v4 as createUuid } from 'uuid';
import { throwIfAborted } from '../../errors';
import { IMPORTS_DIRECTORY, type PickedFile } from '../../platform';
import { getStoragePath, isSystemName, NO_IMAGES, type SourceEntry } from '../../sources';
import { getFileName, isAudioFileName } from '../../text';
import { refreshDerivedRowsDuringScan } from '../grouping/refreshDerivedRows';
import type { ScanJob } from '../jobs/ScanJob';
import { recordEntryFailure, type ScanOptions } from '../jobs/ScanResult';
import { importPlaylistFiles, isPickedPlaylist } from '../playlistFiles/importPlaylistFiles';
import type { ScannedFile } from '../reading/ScannedFile';
import { findDuplicate, type ImportDependencies } from './findDuplicate';
import { createPickedCopies } from './pickedCopies';
import { assignPickedCovers, type ImportedTrack } from './pickedCovers';
import { createPickedSidecars, isPickedSidecar } from './pickedSidecars';
import { selectImportedTrackIds } from './selectImportedTrackIds';
import { getStoredSheetPath } from './storedSheets';

export interface FileImportOptions extends ScanOptions {
  /** Receives the tracks of the picked audio files in order, also those that were already stored. */
  onTracksImported?: (trackIds: string[]) => void;
}

function isPickedAudio({ name }: PickedFile): boolean {
  return !isSystemName(name) && isAudioFileName(name);
}

/** Copies the new audio files of `pickedFiles` into app storage, and attaches their sidecars. */
export async function importFiles(
  job: ScanJob,
  dependencies: ImportDependencies,
  pickedFiles: readonly PickedFile[],
  { onTracksImported }: FileImportOptions,
): Promise<void> {
  const { database, result } = job;
  const { fileStorage } = dependencies;
  const importId = createUuid();
  const copies = createPickedCopies(fileStorage, result);
  const audioFiles = pickedFiles.filter(isPickedAudio);
  const sidecarFiles = pickedFiles.filter(isPickedSidecar);
  const sidecars = createPickedSidecars(job, fileStorage, copies, { audioFiles, sidecarFiles });

  /** Moves the temporary copy that holds `tracks` into the imports, and resolves with its path. */
  async function storeFile(copy: SourceEntry, tracks: readonly ScannedFile[]): Promise<string> {
    const documentId = `${IMPORTS_DIRECTORY}/${getFileName(getStoragePath(copy))}`;
    await fileStorage.moveFile(getStoragePath(copy), documentId);
    try {
      await sidecars.saveTracks(tracks.map((track) => ({ ...track, documentId })));
    } catch (error) {
      await fileStorage.deleteFile(documentId);
      await fileStorage.deleteFile(getStoredSheetPath({ ...copy, documentId }));
      throw error;
    }
    await refreshDerivedRowsDuringScan(database);
    return documentId;
  }

  async function importAudioFile(pickedFile: PickedFile): Promise<ImportedTrack | undefined> {
    const audio = await copies.getCopy(pickedFile);
    if (!audio) return undefined;
    const textSidecars = await sidecars.copyTextSidecars(audio.name);
    const tracks = await job.readFile({
      directoryPath: importId,
      audio,
      ...textSidecars,
      images: NO_IMAGES,
    });
    const [file] = tracks;
    if (!file) return undefined;
    const { albumTitle } = file.track.columns;
    const duplicate = await findDuplicate(database, dependencies, file);
    if (!duplicate)
      return { albumTitle, file: { ...file, documentId: await storeFile(audio, tracks) } };

    result.duplicatePaths.push(audio.name);
    await fileStorage.deleteFile(getStoragePath(audio));
    if (duplicate.sourceType === 'imported' && file.usedSidecars.length > 0)
      await sidecars.attachSidecars(duplicate, textSidecars);
    return { albumTitle, file: duplicate };
  }

  async function importAudioFiles(): Promise<ImportedTrack[]> {
    const tracks: ImportedTrack[] = [];
    job.reportTotalCount(audioFiles.length);
    for (const file of audioFiles) {
      throwIfAborted(job.signal);
      const track = await importAudioFile(file).catch((error: unknown) =>
        recordEntryFailure(result, file.name, error),
      );
      if (track) tracks.push(track);
      job.reportProcessedFile(file.name);
    }
    return tracks;
  }

  result.unsupportedPaths = pickedFiles
    .filter((file) => !isPickedAudio(file) && !isPickedSidecar(file) && !isPickedPlaylist(file))
    .map(({ name }) => name);
  try {
    const tracks = await importAudioFiles();
    for (const { file, cover } of await assignPickedCovers(database, sidecarFiles, tracks))
      await sidecars.attachCover(file, cover);
    await sidecars.attachToEarlierImports();
    await importPlaylistFiles(job, fileStorage, pickedFiles, importId);
    onTracksImported?.(await selectImportedTrackIds(database, tracks));

    const failedNames = new Set(result.failures.map(({ path }) => path));
    result.unusedPaths = sidecarFiles
      .map(({ name }) => name)
      .filter((name) => !sidecars.usedNames.has(name) && !failedNames.has(name));
  } finally {
    result.attachedPaths = [...sidecars.usedNames];
    await copies.deleteCopies();
  }
}
