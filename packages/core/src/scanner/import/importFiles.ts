import { v4 as createUuid } from 'uuid';
import { throwIfAborted } from '../../errors';
import { IMPORTS_DIRECTORY, type PickedFile } from '../../platform';
import { groupByKey } from '../../scheduling';
import {
  createLyricsLookup,
  getStoragePath,
  IMPORTED_SOURCE_ID,
  isImageFileName,
  isLyricsFileName,
  isSystemName,
  NO_IMAGES,
} from '../../sources';
import { isAudioFileName } from '../../tags';
import { getFileName } from '../../text';
import { refreshDerivedRowsDuringScan } from '../grouping/refreshDerivedRows';
import { selectFileVersions } from '../jobs/fileRepository';
import type { ScanJob } from '../jobs/ScanJob';
import { recordEntryFailure } from '../jobs/ScanResult';
import { importPlaylistFiles, isPickedPlaylist } from '../playlistFiles/importPlaylistFiles';
import type { ScannedFile } from '../reading/ScannedFile';
import { findDuplicate, type ImportDependencies } from './findDuplicate';
import { createPickedCopies } from './pickedCopies';
import { assignPickedCovers, type ImportedTrack } from './pickedCovers';
import { createImportedFiles, type ImportedLocation } from './rescanImports';

/** Copies the new audio files of `pickedFiles` into app storage, and attaches lyrics and covers. */
export async function importFiles(
  job: ScanJob,
  dependencies: ImportDependencies,
  pickedFiles: readonly PickedFile[],
): Promise<void> {
  const { database, result } = job;
  const { fileStorage } = dependencies;
  const importId = createUuid();
  const copies = createPickedCopies(fileStorage, result);
  const usedNames = new Set<string>();

  const isSidecar = ({ name }: PickedFile): boolean =>
    !isSystemName(name) && (isLyricsFileName(name) || isImageFileName(name));
  const isAudio = ({ name }: PickedFile): boolean => !isSystemName(name) && isAudioFileName(name);
  const sidecars = pickedFiles.filter(isSidecar);
  const findLyrics = createLyricsLookup(sidecars);

  async function saveFile(file: ScannedFile): Promise<void> {
    await job.saveFiles([file]);
    for (const { name } of file.usedSidecars) usedNames.add(name);
  }

  async function attachSidecar(
    location: ImportedLocation,
    pickedFile: PickedFile | null | undefined,
  ): Promise<void> {
    const sidecar = await copies.getCopy(pickedFile);
    if (!sidecar) return;
    const addition = isLyricsFileName(sidecar.name)
      ? { lyrics: sidecar }
      : { images: { ...NO_IMAGES, coverGroups: [[sidecar]] } };
    const file = await job.readFile({ ...createImportedFiles(location), ...addition });
    if (file.usedSidecars.length > 0) await saveFile(file);
  }

  async function storeFile(copy: ScannedFile): Promise<ScannedFile> {
    const file = {
      ...copy,
      documentId: `${IMPORTS_DIRECTORY}/${getFileName(getStoragePath(copy))}`,
    };
    await fileStorage.moveFile(getStoragePath(copy), file.documentId);
    try {
      await saveFile(file);
    } catch (error) {
      await fileStorage.deleteFile(file.documentId);
      throw error;
    }
    await refreshDerivedRowsDuringScan(database);
    return file;
  }

  async function importAudioFile(pickedFile: PickedFile): Promise<ImportedTrack | undefined> {
    const audio = await copies.getCopy(pickedFile);
    if (!audio) return undefined;
    const lyrics = await copies.getCopy(findLyrics(audio.name));
    const file = await job.readFile({ directoryPath: importId, audio, lyrics, images: NO_IMAGES });
    const { albumTitle } = file.track.columns;
    const duplicate = await findDuplicate(database, dependencies, file);
    if (!duplicate) return { albumTitle, file: await storeFile(file) };

    result.duplicatePaths.push(audio.name);
    await fileStorage.deleteFile(getStoragePath(audio));
    if (duplicate.sourceType === 'imported') await attachSidecar(duplicate, findLyrics(audio.name));
    return { albumTitle, file: duplicate };
  }

  async function importAudioFiles(audioFiles: readonly PickedFile[]): Promise<ImportedTrack[]> {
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

  /** Lyrics that were picked without their audio file go to the only earlier import of that name. */
  async function attachRemainingLyrics(audioFiles: readonly PickedFile[]): Promise<void> {
    const pairedLyrics = new Set(audioFiles.map(({ name }) => findLyrics(name)));
    const storedFiles = await selectFileVersions(database, IMPORTED_SOURCE_ID);
    const presentFiles = storedFiles.filter(({ isAbsent }) => !isAbsent);
    for (const [lyrics, [file, otherFile]] of groupByKey(presentFiles, ({ path }) =>
      findLyrics(path),
    )) {
      if (file && !otherFile && !pairedLyrics.has(lyrics)) await attachSidecar(file, lyrics);
    }
  }

  result.unsupportedPaths = pickedFiles
    .filter((file) => !isAudio(file) && !isSidecar(file) && !isPickedPlaylist(file))
    .map(({ name }) => name);
  try {
    const audioFiles = pickedFiles.filter(isAudio);
    const tracks = await importAudioFiles(audioFiles);
    for (const { file, cover } of await assignPickedCovers(database, sidecars, tracks))
      await attachSidecar(file, cover);
    if (sidecars.length > 0) await attachRemainingLyrics(audioFiles);
    await importPlaylistFiles(job, fileStorage, pickedFiles, importId);

    const failedNames = new Set(result.failures.map(({ path }) => path));
    result.unusedPaths = sidecars
      .map(({ name }) => name)
      .filter((name) => !usedNames.has(name) && !failedNames.has(name));
  } finally {
    result.attachedPaths = [...usedNames];
    await copies.deleteCopies();
  }
}
