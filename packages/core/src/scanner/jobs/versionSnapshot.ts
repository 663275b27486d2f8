// A rescan's time goes into calls to SQLite and the values that they pass. The versions of a whole
// tree are therefore read up front, joined into one value per directory.
import type { SqlDatabase } from '../../platform';
import { forEachInChunks } from '../../scheduling';
import type { TrackFiles } from '../../sources';
import { PARSER_VERSION } from '../reading/ScannedFile';
import { getSidecarSignature } from '../reading/sidecarSignature';

/** Keeps a row far below the 2 MB of Android's cursor window. */
const FILES_PER_QUERY = 1000;

/** Equals `formatVersion`, or is "-" for a file that must be read again. */
const VERSION = `ifnull(CASE WHEN isInLibrary AND parserVersion = ${PARSER_VERSION}
  THEN substr(path, length(directoryPath) + 1)
    || printf(' %s %d %s ', documentId, fileSize, modifiedAt) || sidecarSignature END, '-')`;

interface VersionRow {
  directoryPath: string;
  lastPath: string;
  joinedVersions: string;
}

/** Maps the path of each directory to the versions of its present files, one per line. */
export type VersionSnapshot = ReadonlyMap<string, string>;

function formatVersion(files: TrackFiles): string {
  const { path, documentId, size, modifiedAt } = files.audio;
  const name = path.slice(files.directoryPath.length);
  return `${name} ${documentId ?? ''} ${size} ${modifiedAt} ${getSidecarSignature(files)}`;
}

/** Covers the source's files within `rootPath`. */
export async function selectVersionSnapshot(
  database: SqlDatabase,
  sourceId: string,
  rootPath: string,
): Promise<VersionSnapshot> {
  // "0" is the character after "/".
  const upperBounds = rootPath === '' ? [] : [`${rootPath}0`];
  const selectRowsAfter = (directoryPath: string, path: string): Promise<VersionRow[]> =>
    database.query(
      `SELECT directoryPath, MAX(path) AS lastPath, group_concat(version, char(10)) AS joinedVersions
      FROM (SELECT directoryPath, path, ${VERSION} AS version FROM files
        WHERE sourceId = ? AND NOT isAbsent AND (directoryPath, path) > (?, ?)
          ${rootPath === '' ? '' : 'AND directoryPath < ?'}
        ORDER BY directoryPath, path LIMIT ${FILES_PER_QUERY})
      GROUP BY directoryPath ORDER BY directoryPath`,
      [sourceId, directoryPath, path, ...upperBounds],
    );

  const snapshot = new Map<string, string>();
  let lastRow: Omit<VersionRow, 'joinedVersions'> | undefined = {
    directoryPath: rootPath,
    lastPath: '',
  };
  while (lastRow) {
    const rows: VersionRow[] = await selectRowsAfter(lastRow.directoryPath, lastRow.lastPath);
    for (const { directoryPath, joinedVersions } of rows) {
      const earlier = snapshot.get(directoryPath);
      snapshot.set(directoryPath, earlier ? `${earlier}\n${joinedVersions}` : joinedVersions);
    }
    lastRow = rows.at(-1);
  }
  return snapshot;
}

/** Resolves with whether `trackFiles` are exactly the directory's library files, as last read. */
export async function isDirectoryUnchanged(
  snapshot: VersionSnapshot,
  directoryPath: string,
  trackFiles: readonly TrackFiles[],
): Promise<boolean> {
  const storedVersions = snapshot.get(directoryPath)?.split('\n') ?? [];
  if (storedVersions.length !== trackFiles.length) return false;
  const unlistedVersions = new Set(storedVersions);
  await forEachInChunks(trackFiles, (files) => unlistedVersions.delete(formatVersion(files)));
  return unlistedVersions.size === 0;
}
