import type { SqlDatabase } from '../../platform';
import { processInChunks } from '../../scheduling';
import { createSearchKey, createSortKey, getDisplayHost } from '../../text';
import { buildUpdate } from '../sqlBuilders';
import { COPY_QUEUE } from './copyVersion1Queue';
import { VERSION_2_DERIVATIONS, VERSION_2_TABLES } from './schema';

/** Each table precedes the tables that it refers to. */
const VERSION_1_TABLES = [
  'downloads',
  'trackLyrics',
  'playlistItems',
  'playEvents',
  'queueEntries',
  'queueCursor',
  'scanRoots',
  'tracks',
  'albums',
  'artists',
  'playlists',
  'stations',
  'folders',
  'servers',
];

const SOURCE_ID = "COALESCE(sourceId, 'imported')";
/** Version 1 did not record imports, so the files of each imported album count as one. */
const DIRECTORY_PATH =
  'CASE WHEN sourceId IS NULL THEN COALESCE(albumId, id) ELSE directoryPath END';
const ITEM_COLUMNS = {
  trackId: "CASE itemType WHEN 'track' THEN itemId END",
  stationId: "CASE itemType WHEN 'station' THEN itemId END",
};
const ITEM_EXISTS = 'itemId IN (SELECT id FROM tracks) OR itemId IN (SELECT id FROM stations)';

/** Copies `sameColumns` by name, and fills each key of `expressions` from its SQL expression. */
function copyRows(
  table: string,
  from: string,
  sameColumns: string,
  expressions: Record<string, string> = {},
): string {
  return `INSERT INTO ${table} (${[sameColumns, ...Object.keys(expressions)].join(', ')})
    SELECT ${[sameColumns, ...Object.values(expressions)].join(', ')} FROM ${from}`;
}

const COPY_SOURCES = [
  copyRows('sources', 'v1_folders', 'id', { type: "'folder'", name: 'displayName' }),
  copyRows('sources', 'v1_servers', 'id, name', { type: "'webdav'" }),
  `INSERT INTO sources (id, type, name, isRemoved)
    SELECT DISTINCT sourceId, sourceType, '', 1 FROM v1_tracks
    WHERE sourceId NOT IN (SELECT id FROM sources)`,
  copyRows('folders', 'v1_folders', 'id, bookmark, location'),
  copyRows('servers', 'v1_servers', 'rowid, id, username, passwordRef, status, lastCheckedAt'),
  copyRows('serverEndpoints', 'v1_servers', 'baseUrl, pinnedFingerprint, realm', {
    serverId: 'id',
    position: '0',
  }),
  copyRows('libraryRoots', 'v1_folders', 'id, lastScanAt', { sourceId: 'id', path: "''" }),
  copyRows('libraryRoots', 'v1_scanRoots ORDER BY rowid', 'id, path, documentId, lastScanAt', {
    sourceId: 'serverId',
  }),
];

/** The rowid of a version 1 track becomes the id of its file. */
const COPY_LIBRARY = [
  // The inner `rtrim` removes the characters after the last slash.
  `INSERT INTO directories (sourceId, path)
    WITH RECURSIVE paths (sourceId, path) AS (
      SELECT ${SOURCE_ID}, ${DIRECTORY_PATH} FROM v1_tracks
      UNION SELECT sourceId, rtrim(rtrim(path, replace(path, '/', '')), '/') FROM paths
    ) SELECT * FROM paths`,
  copyRows(
    'files',
    'v1_tracks',
    `path, documentId, isInLibrary, fileSize, modifiedAt, contentHash, format, codec, sampleRate,
      bitDepth`,
    {
      id: 'rowid',
      sourceId: SOURCE_ID,
      directoryPath: DIRECTORY_PATH,
      isAbsent: 'isAbsentFromSource',
    },
  ),
  copyRows(
    'albums',
    'v1_albums',
    `id, albumKey, title, albumArtist, artistKey, year, artworkPath, addedAt, titleSortKey,
      artistSortKey, searchKey`,
  ),
  copyRows(
    'tracks',
    'v1_tracks',
    `rowid, id, isFavorite, isInLibrary, missing, sourceType, sourceId, localCopyPath, format,
      fileSize, durationMs, title, artist, artistKey, albumId, albumTitle, trackNo, discNo,
      artworkPath, albumKey, albumArtist, isCompilation, year, genre, composer, addedAt, searchKey,
      titleSortKey, artistSortKey`,
    // A signature with every bit set excludes the track from no search.
    { fileId: 'rowid', albumOrderKey: "''", searchSignature: '-1' },
  ),
  copyRows(
    'trackFiles',
    'v1_tracks',
    `durationMs, tagKey, albumDirectory, discNo, trackNo, trackGainDb, trackPeak, albumGainDb,
      albumPeak`,
    { trackId: 'id', fileId: 'rowid' },
  ),
  copyRows('trackLyrics', 'v1_trackLyrics', 'trackId, lyricsText, lyricsTimed'),
  copyRows(
    'localCopies',
    'v1_downloads JOIN v1_tracks ON v1_tracks.id = trackId',
    'bytesDone, bytesTotal, error, validator, isCellularAllowed',
    {
      rowid: 'v1_downloads.rowid',
      id: 'v1_downloads.id',
      contentHash: 'v1_downloads.contentHash',
      fileId: 'v1_tracks.rowid',
      path: 'localCopyPath',
      state: "CASE state WHEN 'running' THEN 'queued' ELSE state END",
      isRequested: "state != 'cancelled'",
    },
  ),
  // Credits, genres and the new keys are then derived from the stored tags.
  "INSERT INTO staleKeys SELECT 'track', printf('%010d', rowid) FROM tracks",
];

const COPY_LISTS = [
  copyRows(
    'stations',
    'v1_stations',
    'rowid, id, name, url, urlKey, kind, isPlaylist, isFavorite, addedAt, sortKey, searchKey',
  ),
  copyRows(
    'playlists',
    'v1_playlists',
    'rowid, id, name, createdAt, updatedAt, sortKey, searchKey',
  ),
  copyRows(
    'playlistItems',
    `v1_playlistItems WHERE ${ITEM_EXISTS}`,
    'entryId, playlistId, position',
    ITEM_COLUMNS,
  ),
  copyRows('playEvents', `v1_playEvents WHERE ${ITEM_EXISTS}`, 'id, playedAt', ITEM_COLUMNS),
  copyRows('trackStats', 'playEvents WHERE trackId IS NOT NULL GROUP BY trackId', 'trackId', {
    playCount: 'COUNT(*)',
    lastPlayedAt: 'MAX(playedAt)',
  }),
];

/** Recomputes the keys from the names, so repeating it after an interruption changes nothing. */
async function rebuildNameKeys(database: SqlDatabase): Promise<void> {
  const rows = await database.query<{ tableName: string; id: string; name: string; url: string }>(
    `SELECT 'stations' AS tableName, id, name, url FROM stations
    UNION ALL SELECT 'playlists', id, name, '' FROM playlists`,
  );
  await processInChunks(rows, (chunk) =>
    database.executeBatch(
      chunk.map(({ tableName, id, name, url }) =>
        buildUpdate(tableName, id, {
          sortKey: createSortKey(name),
          searchKey: createSearchKey([name, getDisplayHost(url)]),
        }),
      ),
    ),
  );
}

/** Replaces the tables in one transaction, so an interruption leaves version 1 whole. */
export async function migrateFromVersion1(database: SqlDatabase): Promise<void> {
  await rebuildNameKeys(database);
  const indexes = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL",
  );
  const statements = [
    ...indexes.map(({ name }) => `DROP INDEX ${name}`),
    ...VERSION_1_TABLES.map((table) => `ALTER TABLE ${table} RENAME TO v1_${table}`),
    ...VERSION_2_TABLES,
    ...COPY_SOURCES,
    ...COPY_LIBRARY,
    ...COPY_LISTS,
    ...COPY_QUEUE,
    ...VERSION_1_TABLES.map((table) => `DROP TABLE v1_${table}`),
    ...VERSION_2_DERIVATIONS,
    'PRAGMA user_version = 2',
  ];
  await database.executeBatch(statements.map((sql) => ({ sql })));
}
