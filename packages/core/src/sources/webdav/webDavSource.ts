import pLimit from 'p-limit';
import { getErrorCode, getFailureKind } from '../../errors';
import type { WebDavClient } from '../../platform';
import { mapInChunks } from '../../scheduling';
import { isAudioFileName, joinPath } from '../../text';
import type { LibrarySource, SourceEntry, SourceLocation } from '../LibrarySource';
import {
  isCollection,
  selectDirectoryMembers,
  type DirectoryMember,
} from './protocol/directoryMembers';
import { decodeSegment } from './protocol/hrefs';
import { getEncodedPath, getParentLocation } from './protocol/remoteLocations';
import type { WebDavServer } from './servers/WebDavServer';

const UNKNOWN_MODIFICATION_TIME = new Date(0).toISOString();
const SIZE_REQUEST_CONCURRENCY = 3;

export interface SourceConnection {
  getServer: () => Pick<WebDavServer, 'baseUrl'>;
  ensureAuthorized: () => Promise<void>;
  /** `sendRequest` can be repeated after `baseUrl` has changed, so it must build its URL itself. */
  runRequest: <Result>(sendRequest: (client: WebDavClient) => Promise<Result>) => Promise<Result>;
}

/** `size` is null for a file whose properties omit it. */
type ListedEntry = Omit<SourceEntry, 'size'> & { size: number | null };

/** Returns no entry for a name that would resolve outside `directory`. */
function describeMember(directory: SourceLocation, member: DirectoryMember): ListedEntry[] {
  const { lastSegment, properties } = member;
  const { name, isReversible } = decodeSegment(lastSegment);
  if (name === '.' || name === '..' || name.includes('/')) return [];
  const needsDocumentId = !isReversible || directory.documentId !== null;
  const encodedName = isReversible ? encodeURIComponent(name) : lastSegment;
  // A member of unknown type may be a directory, whose tracks must not count as deleted.
  const isDirectory = isCollection(member) || (properties === null && !isAudioFileName(name));
  return [
    {
      name,
      path: joinPath(directory.path, name),
      documentId: needsDocumentId ? joinPath(getEncodedPath(directory), encodedName) : null,
      isDirectory,
      isPlaceholder: false,
      size: isDirectory || properties === null ? 0 : properties.contentLength,
      modifiedAt: properties?.modifiedAt ?? UNKNOWN_MODIFICATION_TIME,
    },
  ];
}

function hasSize(entry: ListedEntry): entry is SourceEntry {
  return entry.size !== null;
}

export function createWebDavSource(serverId: string, connection: SourceConnection): LibrarySource {
  const { runRequest } = connection;
  const getUrl = (location: SourceLocation): string =>
    connection.getServer().baseUrl + getEncodedPath(location);
  // Apache redirects a directory URL that lacks its trailing slash.
  const getDirectoryUrl = (directory: SourceLocation): string =>
    directory.path === '' ? getUrl(directory) : `${getUrl(directory)}/`;

  /** A file that cannot be opened gets size 0, which a scan reports as unreadable. */
  async function addSize(entry: ListedEntry): Promise<SourceEntry> {
    if (hasSize(entry)) return entry;
    const probe = await runRequest((client) => client.probeFile(getUrl(entry))).catch(
      (error: unknown) => {
        if (getFailureKind(getErrorCode(error)) !== 'permanent') throw error;
        return null;
      },
    );
    return { ...entry, size: probe?.size ?? 0 };
  }

  return {
    sourceType: 'webdav',
    sourceId: serverId,
    getParentLocation,

    async listDirectory(directory) {
      const listing = await runRequest((client) => client.propfind(getDirectoryUrl(directory), 1));
      const members = await mapInChunks(selectDirectoryMembers(listing), (member) =>
        describeMember(directory, member),
      );
      // A server that fronts cloud storage can list one name twice.
      const entries = [...new Map(members.flat().map((entry) => [entry.name, entry])).values()];
      return entries.every(hasSize)
        ? entries
        : pLimit(SIZE_REQUEST_CONCURRENCY).map(entries, addSize);
    },

    readRange: (file, start, end) =>
      runRequest((client) => client.getRange(getUrl(file), start, end)),

    async getPlaybackUri(file) {
      await connection.ensureAuthorized();
      return getUrl(file);
    },
  };
}
