import { v4 as createUuid } from 'uuid';
import { getErrorCode, LinnetError, throwIfAborted } from '../../errors';
import { IMPORTS_DIRECTORY, type FileStorage, type PickedFile } from '../../platform';
import {
  createImportedEntry,
  getStoragePath,
  isSystemName,
  pairSidecars,
  type SourceEntry,
  type TrackFiles,
} from '../../sources';
import { getExtension } from '../../text';
import type { ScanJob } from '../jobs/ScanJob';
import { recordEntryFailure } from '../jobs/ScanResult';
import type { ScannedTrack } from '../reading/ScannedTrack';
import { selectImportedTracksByHash } from '../saving/scanRepository';
import { saveRereadImport } from './rescanImports';

/** Copies `pickedFiles` into app storage and saves a track for each new audio file. */
export async function importFiles(
  job: ScanJob,
  fileStorage: FileStorage,
  pickedFiles: readonly PickedFile[],
): Promise<void> {
  const { database, result, trackWriter } = job;
  const sidecarCopies = new Map<PickedFile, SourceEntry | null>();

  async function copyFile(file: PickedFile): Promise<SourceEntry> {
    // The picker reports a full disk as a generic copy failure, so the free space is checked first.
    if ((file.size ?? 0) > (await fileStorage.getFreeBytes())) {
      throw new LinnetError('storage_full', `${file.name} is larger than the free space`);
    }
    const storagePath = `${IMPORTS_DIRECTORY}/${createUuid()}.${getExtension(file.name)}`;
    try {
      await fileStorage.importFile(file, storagePath);
    } catch (cause) {
      await fileStorage.deleteFile(storagePath);
      if (getErrorCode(cause) === 'storage_full') throw cause;
      throw new LinnetError('file_copy_failed', `copying ${file.name} failed`, { cause });
    }
    return createImportedEntry(
      file.name,
      storagePath,
      (await fileStorage.getFileSize(storagePath)) ?? 0,
    );
  }

  async function copySidecar(file: PickedFile | null): Promise<SourceEntry | null> {
    if (!file) return null;
    if (!sidecarCopies.has(file)) {
      sidecarCopies.set(file, null);
      try {
        sidecarCopies.set(file, await copyFile(file));
      } catch (error) {
        recordEntryFailure(result, file.name, error);
      }
    }
    return sidecarCopies.get(file) ?? null;
  }

  /** Two different files can share a `contentHash`, so only a whole-file hash proves a duplicate. */
  async function findDuplicateId(track: ScannedTrack): Promise<string | null> {
    let fileHash: string | undefined;
    for (const candidate of await selectImportedTracksByHash(database, track.contentHash)) {
      if ((await fileStorage.getFileSize(getStoragePath(candidate))) === null) continue;
      fileHash ??= await fileStorage.hashFile(getStoragePath(track));
      if (fileHash === (await fileStorage.hashFile(getStoragePath(candidate)))) return candidate.id;
    }
    return null;
  }

  /** Resolves with null for a duplicate, after giving the existing track any picked sidecars. */
  async function readNewTrack(
    audio: SourceEntry,
    files: TrackFiles<PickedFile>,
  ): Promise<ScannedTrack | null> {
    const track = await job.readTrack({
      audio,
      lyrics: await copySidecar(files.lyrics),
      cover: await copySidecar(files.cover),
    });
    const duplicateId = await findDuplicateId(track);
    if (duplicateId === null) return track;
    if (files.lyrics ?? files.cover) await saveRereadImport(job, duplicateId, track);
    result.duplicatePaths.push(audio.name);
    return null;
  }

  async function importTrack(files: TrackFiles<PickedFile>): Promise<void> {
    const audio = await copyFile(files.audio);
    let track: ScannedTrack | null = null;
    try {
      track = await readNewTrack(audio, files);
    } finally {
      if (!track) await fileStorage.deleteFile(getStoragePath(audio));
    }
    if (!track) return;
    await trackWriter.saveTracks([{ trackId: null, track }]);
    result.addedCount++;
  }

  const trackFiles = pairSidecars(pickedFiles.filter((file) => !isSystemName(file.name)));
  const usedFiles = new Set(
    trackFiles.flatMap(({ audio, lyrics, cover }) => [audio, lyrics, cover]),
  );
  result.unsupportedPaths = pickedFiles
    .filter((file) => !usedFiles.has(file))
    .map((file) => file.name);
  job.progress.totalCount = trackFiles.length;

  try {
    for (const files of trackFiles) {
      throwIfAborted(job.signal);
      await importTrack(files).catch((error: unknown) =>
        recordEntryFailure(result, files.audio.name, error),
      );
      job.reportProcessedFile(files.audio.name);
    }
    await trackWriter.mergeMissingTracks();
  } finally {
    for (const copy of sidecarCopies.values()) {
      if (copy) await fileStorage.deleteFile(getStoragePath(copy));
    }
  }
}
