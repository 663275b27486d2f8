import { LinnetError } from '../../errors';
import { isNote, parseListFile, type ListEntry, type ListErrorCodes } from '../../listFiles';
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
/** A drive letter has one character, so "D://a@b" is not a URL. */
const URL_CREDENTIALS = /([a-z]{2}:\/\/)[^/]*@/gi;

export interface PlaylistFile {
  fileName: string;
  bytes: Uint8Array;
  directory: ListDirectory;
}

export interface PlaylistContent {
  name: string;
  entries: MatchedEntry[];
}

function truncateEntry({ location, title, durationMs }: ListEntry): ListEntry {
  return {
    location: location.slice(0, MAX_VALUE_LENGTH),
    title: title.slice(0, MAX_VALUE_LENGTH),
    durationMs,
  };
}

/**
 * A password must not reach the database, the screen or an export. Some players repeat the URL as
 * the title. This follows resolution, because a station's identity includes its username.
 */
function removeCredentials(entry: MatchedEntry): MatchedEntry {
  return {
    ...entry,
    location: entry.location.replace(URL_CREDENTIALS, '$1'),
    title: entry.title.replace(URL_CREDENTIALS, '$1'),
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
    if (!isNote(entry)) listedEntries.push(truncateEntry(entry));
  });
  if (listedEntries.length === 0)
    throw new LinnetError('playlist_file_empty', `${fileName} has no entry`);
  const entries: MatchedEntry[] = [];
  await forEachInChunks(await resolver.resolveEntries(listedEntries, directory), (entry) =>
    entries.push(...expandImageEntry(removeCredentials(entry))),
  );
  if (entries.every(isUnknownStream))
    throw new LinnetError('playlist_file_is_streams', `each entry of ${fileName} is a stream`);
  const name = list.name || getBaseName(fileName).normalize('NFC').trim() || fileName;
  return { name: truncatePlaylistName(name), entries };
}
