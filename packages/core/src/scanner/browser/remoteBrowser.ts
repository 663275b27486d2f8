import type { CoreContext } from '../../context';
import { getErrorCode, LinnetError, type ErrorCode } from '../../errors';
import { buildSubtreeCondition, FILES_WITH_TRACKS, selectTracksByPath } from '../../library';
import { groupByKey } from '../../scheduling';
import {
  isArtworkDirectoryName,
  isDiscDirectory,
  listDirectoryContents,
  type DirectoryContents,
  type LibrarySource,
  type RequestOptions,
  type SourceEntry,
  type SourceLocation,
  type TrackFiles,
} from '../../sources';
import { createSortKey } from '../../text';
import type { FileSelection } from '../jobs/scanSelectedFiles';
import type { ScannerService } from '../scannerService';

export interface RemoteListing extends DirectoryContents {
  /** The subdirectories of an album that has only discs, such as "CD1" and "CD2"; otherwise empty. */
  discs: SourceEntry[];
}

/** Works on a server's files without a scan of the server. */
export interface RemoteBrowser {
  /** Directories and files are each in natural name order. */
  listDirectory: (serverId: string, directory: SourceLocation) => Promise<RemoteListing>;
  listDiscFiles: (serverId: string, discs: readonly SourceLocation[]) => Promise<TrackFiles[]>;
  /** Resolves with whether the directory or a descendant has a track of the library. */
  hasLibraryTracks: (serverId: string, path: string) => Promise<boolean>;
  /**
   * Reads the tags of new and changed files, and resolves with the track ids in the order of
   * `selection`, whose files can also be in subdirectories. It omits an unreadable file, and rejects
   * when that leaves none.
   */
  resolveTrackIds: (
    serverId: string,
    selection: FileSelection,
    options?: RequestOptions,
  ) => Promise<string[]>;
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

function selectDiscs({ directories, trackFiles }: DirectoryContents): SourceEntry[] {
  const candidates = directories.filter(({ name }) => !isArtworkDirectoryName(name));
  const hasOnlyDiscs =
    trackFiles.length === 0 && candidates.every(({ path }) => isDiscDirectory(path));
  return hasOnlyDiscs ? sortByName(candidates, ({ name }) => name) : [];
}

export function createRemoteBrowser(
  { database, scanner }: CoreContext & { scanner: ScannerService },
  getSource: (serverId: string, options?: RequestOptions) => LibrarySource,
): RemoteBrowser {
  async function listDirectory(
    serverId: string,
    directory: SourceLocation,
  ): Promise<RemoteListing> {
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
      discs: selectDiscs(contents),
    };
  }

  /** A file that gives 404 while its directory still lists it is of a type that the server blocks. */
  async function getFailureCode(
    source: LibrarySource,
    file: SourceEntry,
    code: ErrorCode,
  ): Promise<ErrorCode> {
    if (code !== 'file_not_found') return code;
    const siblings = await source.listDirectory(source.getParentLocation(file));
    return siblings.some(({ path }) => path === file.path) ? 'file_type_blocked' : code;
  }

  return {
    listDirectory,

    async listDiscFiles(serverId, discs) {
      const listings = await Promise.all(discs.map((disc) => listDirectory(serverId, disc)));
      return listings.flatMap(({ trackFiles }) => trackFiles);
    },

    async hasLibraryTracks(serverId, path) {
      const { sql, parameters } = buildSubtreeCondition(serverId, path);
      const rows = await database.query(
        `SELECT 1 FROM ${FILES_WITH_TRACKS} WHERE ${sql} AND files.isInLibrary AND NOT isAbsent LIMIT 1`,
        parameters,
      );
      return rows.length > 0;
    },

    async resolveTrackIds(serverId, selection, options) {
      const source = getSource(serverId, options);
      const trackIds: string[] = [];
      let failureCode: ErrorCode | undefined;
      const filesByDirectory = groupByKey(selection.trackFiles, (files) => files.directoryPath);
      for (const [directoryPath, trackFiles] of filesByDirectory) {
        const { interruption, failures } = await scanner.scanSelectedFiles(source, {
          ...selection,
          directoryPath,
          trackFiles,
        });
        if (interruption) throw new LinnetError(interruption, `reading "${directoryPath}" failed`);
        failureCode ??= failures[0]?.code;
        const tracksByPath = await selectTracksByPath(database, serverId, directoryPath);
        const tracks = trackFiles.flatMap(({ audio }) => tracksByPath.get(audio.path) ?? []);
        trackIds.push(...tracks.map(({ id }) => id));
      }
      const [firstFiles] = selection.trackFiles;
      if (trackIds.length > 0 || !failureCode || !firstFiles) return trackIds;
      throw new LinnetError(
        await getFailureCode(source, firstFiles.audio, failureCode),
        `no selected file of "${selection.directoryPath}" is readable`,
      );
    },
  };
}
