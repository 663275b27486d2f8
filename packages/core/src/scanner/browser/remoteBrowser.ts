import type { CoreContext } from '../../context';
import { getErrorCode, LinnetError } from '../../errors';
import type { TrackSummary } from '../../library';
import {
  listDirectoryContents,
  selectDirectoryArtwork,
  selectRemoteTrackTotals,
  selectTracksByPath,
  type DirectoryContents,
  type ScannableSource,
  type SourceLocation,
} from '../../sources';
import { createSortKey } from '../../text';
import type { FileSelection } from '../jobs/scanSelectedFiles';
import type { RemoteTrackTotals } from '../roots/ScanRoot';
import { selectTrackIdsByPath } from '../saving/scanRepository';
import type { ScannerService } from '../scannerService';

/** Works on a server's files without a scan of the server. */
export interface RemoteBrowser {
  /** Directories and files are each in natural name order. */
  listDirectory: (serverId: string, directory: SourceLocation) => Promise<DirectoryContents>;
  /** Maps the path of each file in the directory whose tags have been read to its track. */
  getTracksByPath: (serverId: string, directoryPath: string) => Promise<Map<string, TrackSummary>>;
  getDirectoryArtwork: (serverId: string, directoryPath: string) => Promise<string | null>;
  getTrackTotals: (serverId: string, directoryPath: string) => Promise<RemoteTrackTotals>;
  /**
   * Reads the tags of new and changed files, and resolves with the track ids in the order of
   * `selection`. It omits an unreadable file, and rejects when that leaves none.
   */
  resolveTrackIds: (serverId: string, selection: FileSelection) => Promise<string[]>;
}

function sortByName<Entry>(entries: readonly Entry[], getName: (entry: Entry) => string): Entry[] {
  return entries
    .map((entry) => ({ entry, sortKey: createSortKey(getName(entry)) }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ entry }) => entry);
}

export function createRemoteBrowser(
  { database, scanner }: CoreContext & { scanner: ScannerService },
  getSource: (serverId: string) => ScannableSource,
): RemoteBrowser {
  return {
    async listDirectory(serverId, directory) {
      const contents = await listDirectoryContents(getSource(serverId), directory).catch(
        (cause: unknown) => {
          if (getErrorCode(cause) !== 'file_not_found') throw cause;
          throw new LinnetError('server_path_not_found', `"${directory.path}" does not exist`, {
            cause,
          });
        },
      );
      return {
        ...contents,
        directories: sortByName(contents.directories, ({ name }) => name),
        trackFiles: sortByName(contents.trackFiles, ({ audio }) => audio.name),
      };
    },
    getTracksByPath: (serverId, directoryPath) =>
      selectTracksByPath(database, serverId, directoryPath),
    getDirectoryArtwork: (serverId, directoryPath) =>
      selectDirectoryArtwork(database, serverId, directoryPath),
    getTrackTotals: (serverId, directoryPath) =>
      selectRemoteTrackTotals(database, serverId, directoryPath),
    async resolveTrackIds(serverId, selection) {
      const { interruption, failures } = await scanner.scanSelectedFiles(
        getSource(serverId),
        selection,
      );
      const paths = selection.trackFiles.map(({ audio }) => audio.path);
      const idsByPath = await selectTrackIdsByPath(database, serverId, paths);
      const errorCode = interruption ?? (idsByPath.size === 0 ? failures[0]?.code : undefined);
      if (errorCode)
        throw new LinnetError(errorCode, `reading files of "${selection.directoryPath}" failed`);
      return paths.flatMap((path) => idsByPath.get(path) ?? []);
    },
  };
}
