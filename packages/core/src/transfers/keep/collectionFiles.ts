import type { SqlCondition } from '../../database';
import {
  buildArtistTrackSelect,
  buildComposerCondition,
  buildGenreCondition,
  buildSubtreeCondition,
} from '../../library';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { buildKeptTrackQuery } from '../../playlists';
import type { KeepableCollection } from './KeepRule';

const FAVORITE_TRACK_IDS = `SELECT id FROM tracks WHERE isFavorite = 1 UNION ALL
  SELECT tracks.id FROM albums CROSS JOIN tracks ON albumId = albums.id WHERE albums.isFavorite = 1`;

function restrictToLibrary({ sql, parameters }: SqlCondition): SqlCondition {
  return { sql: `${sql} AND +tracks.isInLibrary = 1`, parameters };
}

function matchTrackIds({ sql, parameters = [] }: SqlStatement): SqlCondition {
  return { sql: `tracks.id IN (${sql})`, parameters: [...parameters] };
}

/** Includes absent files, so that a share which lists as empty for a while releases nothing. */
function matchDirectory(sourceId: string, path: string): SqlCondition {
  const { sql, parameters } = buildSubtreeCondition(sourceId, path);
  return matchTrackIds({
    sql: `SELECT trackId FROM files CROSS JOIN trackFiles ON trackFiles.fileId = files.id WHERE ${sql}`,
    parameters,
  });
}

async function buildTrackCondition(
  database: SqlDatabase,
  collection: KeepableCollection,
): Promise<SqlCondition> {
  switch (collection.type) {
    case 'album':
      return restrictToLibrary({ sql: 'albumId = ?', parameters: [collection.id] });
    case 'artist':
      return matchTrackIds({
        sql: buildArtistTrackSelect('tracks.id', '?'),
        parameters: [collection.id, collection.id, collection.id],
      });
    case 'composer':
      return restrictToLibrary(buildComposerCondition(collection.id));
    case 'genre':
      return restrictToLibrary(buildGenreCondition(collection.id));
    case 'directory':
      return restrictToLibrary(matchDirectory(collection.sourceId, collection.path));
    case 'playlist':
      return matchTrackIds(await buildKeptTrackQuery(database, collection.id));
    case 'favorites':
      return matchTrackIds({ sql: FAVORITE_TRACK_IDS });
    case 'trip':
      return restrictToLibrary({
        sql: 'albumId IN (SELECT albumId FROM tripAlbums)',
        parameters: [],
      });
  }
}

export async function hasTracks(
  database: SqlDatabase,
  collection: KeepableCollection,
): Promise<boolean> {
  const { sql, parameters } = await buildTrackCondition(database, collection);
  return (await database.query(`SELECT 1 FROM tracks WHERE ${sql} LIMIT 1`, parameters)).length > 0;
}

/**
 * Returns the FROM and WHERE clauses for the collection's tracks that a download puts on the phone.
 * A track with an imported or folder file has that as its preferred file, so it is not among them.
 */
export async function buildServerTrackSource(
  database: SqlDatabase,
  collection: KeepableCollection,
): Promise<SqlCondition> {
  const { sql, parameters } = await buildTrackCondition(database, collection);
  return { sql: `FROM tracks WHERE ${sql} AND sourceType = 'webdav' AND NOT missing`, parameters };
}

/** Resolves in album order, so that whole albums arrive first. `condition` is SQL on `fileId`. */
export async function selectCollectionFileIds(
  database: SqlDatabase,
  collection: KeepableCollection,
  condition = '1',
): Promise<number[]> {
  const { sql, parameters } = await buildServerTrackSource(database, collection);
  const rows = await database.query<{ fileId: number }>(
    `SELECT fileId ${sql} AND ${condition} ORDER BY albumId, COALESCE(discNo, 1), albumOrderKey`,
    parameters,
  );
  return [...new Set(rows.map(({ fileId }) => fileId))];
}
