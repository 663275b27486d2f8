import {
  buildPlaceholders,
  buildUpdate,
  countRows,
  type Database,
  type SqlRow,
} from '../../database';
import { UNKNOWN_ALBUM, UNKNOWN_ARTIST, type Track } from '../../library';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { EMPTY_TAGS, type AudioTags } from '../../tags';
import type { FileIdentity } from '../matching/FileIdentity';
import { interpretTags } from '../reading/interpretTags';
import { buildCreditStatements } from '../saving/writeStatements';
import { ARTIST_REFRESH, refreshDerivedRows } from './refreshDerivedRows';
import {
  buildStaleKeyDeletion,
  markKeyStale,
  refreshStaleBatch,
  refreshStaleKeys,
  selectStaleKinds,
} from './staleKeyRepository';

export interface ReindexProgress {
  doneCount: number;
  totalCount: number;
}

type StoredTags = SqlRow<
  Pick<
    Track,
    'id' | 'title' | 'artist' | 'albumTitle' | 'albumArtist' | 'genre' | 'composer' | 'path'
  > &
    Pick<AudioTags, 'isCompilation' | 'trackNo' | 'discNo' | 'year'> &
    Pick<FileIdentity, 'sourceId' | 'directoryPath'>
>;

function restoreTags(row: StoredTags): AudioTags {
  const artist = row.artist === UNKNOWN_ARTIST ? null : row.artist;
  const createList = (value: string | null): string[] => (value === null ? [] : [value]);
  return {
    ...EMPTY_TAGS,
    ...row,
    artist,
    albumTitle: row.albumTitle === UNKNOWN_ALBUM ? null : row.albumTitle,
    isCompilation: row.isCompilation === 1,
    artists: createList(artist),
    albumArtists: createList(row.albumArtist),
    genres: createList(row.genre),
    composers: createList(row.composer),
  };
}

async function buildTrackUpdates(database: SqlDatabase, rowIds: string[]): Promise<SqlStatement[]> {
  const rows = await database.query<StoredTags>(
    `SELECT tracks.id, title, artist, albumTitle, albumArtist, genre, composer, isCompilation, year,
      trackNo, discNo, files.sourceId, directoryPath, path
    FROM tracks CROSS JOIN files ON files.id = fileId
    WHERE tracks.rowid IN (${buildPlaceholders(rowIds)})`,
    rowIds.map(Number),
  );
  const tracks = rows.map((row) => ({ trackId: row.id, ...interpretTags(row, restoreTags(row)) }));
  return [
    ...tracks.flatMap(({ trackId, track, albumTitleKey, albumDirectory }) => [
      buildUpdate('tracks', trackId, track.columns),
      {
        sql: 'UPDATE trackFiles SET albumTitleKey = ?, albumDirectory = ? WHERE trackId = ?',
        parameters: [albumTitleKey, albumDirectory, trackId],
      },
    ]),
    ...buildCreditStatements(tracks),
  ];
}

/**
 * Derives the credits, genres and keys of migrated tracks from their stored tags, because their
 * files can be missing or out of reach. After an interruption it continues where it stopped.
 */
export async function reindexTracks(
  database: Database,
  onProgress?: (progress: ReindexProgress) => void,
): Promise<void> {
  const staleKinds = await selectStaleKinds(database);
  // Other stale keys wait for the launch scans, so that the library also opens on a full disk.
  if (!staleKinds.has('track') && !staleKinds.has('reindex')) return;
  await markKeyStale(database, 'reindex', '');

  const totalCount = await countRows(database, 'staleKeys', {
    sql: "kind = 'track'",
    parameters: [],
  });

  for (let doneCount = 0; doneCount < totalCount;) {
    doneCount += await refreshStaleBatch(database, {
      kind: 'track',
      keysPerBatch: 200,
      buildUpdates: buildTrackUpdates,
    });
    // Artists are sorted by date added in the order of their insertion.
    await refreshStaleKeys(database, ARTIST_REFRESH);
    onProgress?.({ doneCount, totalCount });
  }
  await refreshDerivedRows(database);
  await database.executeBatch([buildStaleKeyDeletion('reindex', [''])]);
}
