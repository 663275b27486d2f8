import { mapInChunks } from '../../scheduling';
import { isAudioFileName } from '../../tags';
import { joinPath } from '../../text';
import type { LibrarySource, SourceEntry, SourceLocation } from '../LibrarySource';
import {
  isCollection,
  selectDirectoryMembers,
  type DirectoryMember,
} from './protocol/directoryMembers';
import { decodeSegment } from './protocol/hrefs';
import { getEncodedPath, getParentLocation } from './protocol/remoteLocations';
import type { ServerConnection } from './servers/serverConnection';

const UNKNOWN_MODIFICATION_TIME = new Date(0).toISOString();

/** Returns no entry for a name that would resolve outside `directory`. */
function describeMember(directory: SourceLocation, member: DirectoryMember): SourceEntry[] {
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
      size: properties?.contentLength ?? 0,
      modifiedAt: properties?.modifiedAt ?? UNKNOWN_MODIFICATION_TIME,
    },
  ];
}

export function createWebDavSource(serverId: string, connection: ServerConnection): LibrarySource {
  const getUrl = (location: SourceLocation): string =>
    connection.getServer().baseUrl + getEncodedPath(location);

  return {
    sourceType: 'webdav',
    sourceId: serverId,
    getParentLocation,
    async listDirectory(directory) {
      // Apache redirects a directory URL that lacks its trailing slash.
      const url = directory.path === '' ? getUrl(directory) : `${getUrl(directory)}/`;
      const listing = await connection.runRequest((client) => client.propfind(url, 1));
      const entries = await mapInChunks(selectDirectoryMembers(listing), (member) =>
        describeMember(directory, member),
      );
      // A server that fronts cloud storage can list one name twice.
      return [...new Map(entries.flat().map((entry) => [entry.name, entry])).values()];
    },
    readRange: (file, start, end) =>
      connection.runRequest((client) => client.getRange(getUrl(file), start, end)),
    async getPlaybackUri(file) {
      await connection.ensureAuthorized();
      return getUrl(file);
    },
  };
}
