import type { CoreContext } from '../../context';
import { getErrorCode, LinnetError } from '../../errors';
import { selectTracksByPath } from '../../library';
import {
  listDirectoryContents,
  type DirectoryContents,
  type LibrarySource,
  type SourceLocation,
} from '../../sources';
import { createSortKey } from '../../text';
import type { FileSelection } from '../jobs/scanSelectedFiles';
import type { ScannerService } from '../scannerService';

/** Works on a server's files without a scan of the server. */
export interface RemoteBrowser {
  /** Directories and files are each in natural name order. */
  listDirectory: (serverId: string, directory: SourceLocation) => Promise<DirectoryContents>;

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
  getSource: (serverId: string) => LibrarySource,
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

    async resolveTrackIds(serverId, selection) {
      const { interruption, failures } = await scanner.scanSelectedFiles(
        getSource(serverId),
        selection,
      );
      const tracksByPath = await selectTracksByPath(database, serverId, selection.directoryPath);
      const trackIds = selection.trackFiles.flatMap(
        ({ audio }) => tracksByPath.get(audio.path)?.id ?? [],
      );
      const errorCode = interruption ?? (trackIds.length === 0 ? failures[0]?.code : undefined);
      if (errorCode)
        throw new LinnetError(errorCode, `reading files of "${selection.directoryPath}" failed`);
      return trackIds;
    },
  };
}
