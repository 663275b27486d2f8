import { v4 as createUuid } from 'uuid';
import { recoverWith } from '../../errors';
import { isListFileName, parseListFile, type ListEntry } from '../../listFiles';
import { TEMPORARY_DIRECTORY, type FileStorage, type PickedFile } from '../../platform';
import { decodeText, getExtension, parseHttpUrl } from '../../text';

const BACKUP_EXTENSION = 'json';
const SAMPLE_BYTES = 16 * 1024;
const ERROR_CODES = {
  isHls: 'file_io_failed',
  unsupported: 'file_io_failed',
  tooLong: 'file_io_failed',
} as const;

/** `music` is songs, their lyrics and covers, and playlists. */
export type OpenedFiles =
  { kind: 'backup' | 'stationList'; file: PickedFile } | { kind: 'music'; files: PickedFile[] };

/** A playlist can name a server's songs by URL, but then gives their durations. */
function isStream({ location, durationMs }: ListEntry): boolean {
  return durationMs === null && parseHttpUrl(location) !== null;
}

async function isStationList(sample: Uint8Array): Promise<boolean> {
  // The playlist import reads an invalid list again, and reports the cause.
  const list = await parseListFile(decodeText(sample), ERROR_CODES).catch(recoverWith(null));
  return list !== null && list.entries.filter(isStream).length > list.entries.length / 2;
}

/** Decides what another app has opened in Linnet. Use the returned files in place of `files`. */
export async function classifyOpenedFiles(
  fileStorage: FileStorage,
  files: PickedFile[],
): Promise<OpenedFiles> {
  const [file] = files;
  if (!file || files.length > 1) return { kind: 'music', files };
  if (getExtension(file.name) === BACKUP_EXTENSION) return { kind: 'backup', file };
  if (!isListFileName(file.name)) return { kind: 'music', files };

  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await fileStorage.importFile(file, path);
  const copy = { ...file, uri: fileStorage.getUri(path) };
  return (await isStationList(await fileStorage.readRange(path, 0, SAMPLE_BYTES)))
    ? { kind: 'stationList', file: copy }
    : { kind: 'music', files: [copy] };
}
