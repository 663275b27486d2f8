import CRC32 from 'crc-32';
import { splitIntoChunks } from '../../database';
import { getErrorCode, throwIfAborted } from '../../errors';
import { MAX_LIST_BYTES } from '../../listFiles';
import { createEntryResolver, readPlaylistFile, type EntryResolver } from '../../playlists';
import type { SourceEntry } from '../../sources';
import { getParentPath } from '../../text';
import { refreshDerivedRows } from '../grouping/refreshDerivedRows';
import { SCAN_CONCURRENCY, type ScanJob } from '../jobs/ScanJob';
import { recordEntryFailure } from '../jobs/ScanResult';
import { buildAbsenceUpdate, selectPlaylistFiles } from './playlistFileRepository';
import { savePlaylistFile, type ScannedPlaylistFile } from './savePlaylistFile';

/** The phone decodes each read from base64 on the JavaScript thread. */
const READ_SIZE_BYTES = 128 * 1024;

/** Includes the language, so that choosing another one reads the file again. */
function getSignature({ legacyTagEncoding }: ScanJob, { size, modifiedAt }: SourceEntry): string {
  return `${size} ${modifiedAt} ${legacyTagEncoding}`;
}

async function readBytes(
  job: ScanJob,
  file: SourceEntry,
): Promise<{ bytes: Uint8Array; checksum: number }> {
  const bytes = new Uint8Array(file.size);
  let checksum = 0;
  for (let start = 0; start < file.size; start += READ_SIZE_BYTES) {
    throwIfAborted(job.signal);
    const end = Math.min(file.size, start + READ_SIZE_BYTES);
    const chunk = await job.source.readRange(file, start, end);
    bytes.set(chunk, start);
    checksum = CRC32.buf(chunk, checksum);
  }
  return { bytes, checksum };
}

async function readFile(
  job: ScanJob,
  file: SourceEntry,
  resolver: EntryResolver,
): Promise<ScannedPlaylistFile> {
  const { sourceId } = job.source;
  const { path, name: fileName } = file;
  const version = { sourceId, path, signature: getSignature(job, file) };
  if (file.size > MAX_LIST_BYTES) {
    job.result.failures.push({ path, code: 'playlist_file_too_large' });
    return { ...version, checksum: null, content: 'damaged' };
  }
  const { bytes, checksum } = await readBytes(job, file);
  const directory = { scopeId: sourceId, path: getParentPath(path) };
  try {
    const content = await readPlaylistFile(
      { fileName, bytes, directory },
      job.legacyTagEncoding,
      resolver,
    );
    return { ...version, checksum, content };
  } catch (error) {
    const code = getErrorCode(error);
    // Music folders often hold lists of streams, so a scan does not report them.
    if (code !== 'playlist_file_is_streams') recordEntryFailure(job.result, path, error);
    const hasNoTracks = code === 'playlist_file_is_streams' || code === 'playlist_file_empty';
    // A server lists a file that it cannot open with size 0, which must not delete the playlist.
    return { ...version, checksum, content: hasNoTracks && file.size > 0 ? 'noSongs' : 'damaged' };
  }
}

/** Records which stored files left or returned, and resolves with the listed files to read. */
async function compareWithStoredFiles(
  job: ScanJob,
  listedFiles: readonly SourceEntry[],
  isCoveredByScan: (path: string) => boolean,
): Promise<SourceEntry[]> {
  const filesToRead = new Map(listedFiles.map((file) => [file.path, file]));
  const storedFiles = await selectPlaylistFiles(job.database, job.source.sourceId);
  const statements = storedFiles.flatMap(({ id, path, signature, isAbsent }) => {
    const file = filesToRead.get(path);
    if (!file) return !isAbsent && isCoveredByScan(path) ? buildAbsenceUpdate(id, true) : [];
    if (!file.isPlaceholder && signature !== getSignature(job, file)) return [];
    filesToRead.delete(path);
    return isAbsent ? buildAbsenceUpdate(id, false) : [];
  });
  await job.database.executeBatch(statements);
  // Reading an iCloud placeholder would download it.
  return [...filesToRead.values()].filter(({ isPlaceholder }) => !isPlaceholder);
}

/**
 * Brings the playlists of a scanned tree up to date with `listedFiles`, after its tracks are saved.
 * `isCoveredByScan` tells whether the scan would have listed a file at `path`.
 */
export async function scanPlaylistFiles(
  job: ScanJob,
  listedFiles: readonly SourceEntry[],
  isCoveredByScan: (path: string) => boolean,
): Promise<void> {
  const { database, result } = job;
  const filesToRead = await compareWithStoredFiles(job, listedFiles, isCoveredByScan);
  if (filesToRead.length === 0) return;
  await refreshDerivedRows(database);
  const resolver = await createEntryResolver(database, job.signal);

  for (const chunk of splitIntoChunks(filesToRead, SCAN_CONCURRENCY)) {
    const scannedFiles = await Promise.all(
      chunk.map((file) =>
        readFile(job, file, resolver).catch((error: unknown) =>
          recordEntryFailure(result, file.path, error),
        ),
      ),
    );
    for (const file of scannedFiles) {
      const report =
        file &&
        (await database.runExclusively((connection) =>
          savePlaylistFile(connection, file, resolver),
        ));
      if (report) result.playlists.push(report);
    }
  }
}
