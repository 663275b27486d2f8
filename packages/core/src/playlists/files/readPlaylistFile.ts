import { LinnetError } from '../../errors';
import { parseListFile, type ListEntry, type ListErrorCodes } from '../../listFiles';
import { forEachInChunks } from '../../scheduling';
import { decodeText, getBaseName, type LegacyTagEncoding } from '../../text';
import { truncatePlaylistName } from '../playlistNames';
import { isNetworkUrl } from '../resolution/entryPaths';
import {
  expandImageEntry,
  isResolved,
  type EntryResolver,
  type MatchedEntry,
} from '../resolution/entryResolver';
import type { ListDirectory } from '../resolution/matchByPath';

const ERROR_CODES: ListErrorCodes = {
  isHls: 'playlist_file_is_streams',
  unsupported: 'playlist_file_unsupported',
  tooLong: 'playlist_file_too_long',
};
/** No file system has a longer path. A line can have 20 MB, which Android cannot read from a row. */
const MAX_VALUE_LENGTH = 4096;
const SEPARATOR_OR_EXTENSION = /[/\\]|\.[a-z][a-z\d]{1,4}$/i;
const URL_CREDENTIALS = /^([a-z]{2,}:\/\/)[^/]*@/i;

export interface PlaylistFile {
  fileName: string;
  bytes: Uint8Array;
  directory: ListDirectory;
}

export interface PlaylistContent {
  name: string;
  entries: MatchedEntry[];
}

/** A heading or a note in a list that was typed by hand is not an entry. */
function isNote({ location, title }: ListEntry): boolean {
  return title === '' && !SEPARATOR_OR_EXTENSION.test(location);
}

/** A password in a URL must not reach the database, the screen or an export. */
function sanitizeEntry({ location, title, durationMs }: ListEntry): ListEntry {
  return {
    location: location.replace(URL_CREDENTIALS, '$1').slice(0, MAX_VALUE_LENGTH),
    title: title.slice(0, MAX_VALUE_LENGTH),
    durationMs,
  };
}

function isUnknownStream(entry: MatchedEntry): boolean {
  return !isResolved(entry) && entry.durationMs === null && isNetworkUrl(entry.location);
}

/** Decodes and parses `file`, and finds its songs. Rejects with a `playlist_file_` code. */
export async function readPlaylistFile(
  { fileName, bytes, directory }: PlaylistFile,
  encoding: LegacyTagEncoding,
  resolver: EntryResolver,
): Promise<PlaylistContent> {
  const list = await parseListFile(decodeText(bytes, encoding), ERROR_CODES);
  const listedEntries: ListEntry[] = [];
  await forEachInChunks(list.entries, (entry) => {
    if (!isNote(entry)) listedEntries.push(sanitizeEntry(entry));
  });
  if (listedEntries.length === 0)
    throw new LinnetError('playlist_file_empty', `${fileName} has no entry`);
  const entries: MatchedEntry[] = [];
  await forEachInChunks(await resolver.resolveEntries(listedEntries, directory), (entry) =>
    entries.push(...expandImageEntry(entry)),
  );
  if (entries.every(isUnknownStream))
    throw new LinnetError('playlist_file_is_streams', `each entry of ${fileName} is a stream`);
  const name = list.name || getBaseName(fileName).normalize('NFC').trim() || fileName;
  return { name: truncatePlaylistName(name), entries };
}
