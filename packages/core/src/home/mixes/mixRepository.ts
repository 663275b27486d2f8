import type { ItemReference } from '../../context';
import { buildPlaceholders, queryInChunks, type SqlCondition } from '../../database';
import {
  ALBUM_COLUMNS,
  defineAlbumTrackList,
  IS_AUDIOBOOK,
  selectListTrackReferences,
  type Album,
  type WorkTags,
} from '../../library';
import type { SqlDatabase } from '../../platform';
import { buildMusicAlbumCondition, type PlayableTracks } from '../playableTracks';

const MIX_TRACK_COLUMNS = 'tracks.id, tracks.title, tracks.artistKey, albumId, work, movement';

export interface MixTrack extends WorkTags {
  id: string;
  artistKey: string;
  albumId: string | null;
}

/** Returns up to `limit` playable music tracks that meet `condition`, in random order. */
export function selectRandomTracks(
  database: SqlDatabase,
  { isPlayable }: PlayableTracks,
  condition: SqlCondition,
  limit: number,
): Promise<MixTrack[]> {
  // Shuffling the row ids first limits the costlier tests to the tracks that are drawn.
  return database.query<MixTrack>(
    `SELECT ${MIX_TRACK_COLUMNS} FROM (
       SELECT rowid AS trackRowId FROM tracks WHERE ${condition.sql} ORDER BY random() LIMIT -1
     ) CROSS JOIN tracks ON tracks.rowid = trackRowId
     WHERE ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK} LIMIT ${limit}`,
    [...condition.parameters, ...isPlayable.parameters],
  );
}

/** Returns the albums' playable tracks that meet `condition` and may be movements, in album order. */
export function selectPossibleMovements(
  database: SqlDatabase,
  { isPlayable }: PlayableTracks,
  condition: SqlCondition,
  albumIds: readonly string[],
): Promise<MixTrack[]> {
  return queryInChunks<MixTrack>(database, albumIds, (ids) => ({
    sql: `SELECT ${MIX_TRACK_COLUMNS} FROM tracks INDEXED BY tracksOfAlbum
      WHERE albumId IN (${buildPlaceholders(ids)}) AND (work IS NOT NULL OR title GLOB '*[:：]*')
        AND ${condition.sql} AND ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK}
      ORDER BY albumId, albumOrderKey`,
    parameters: [...ids, ...condition.parameters, ...isPlayable.parameters],
  }));
}

export async function selectRandomAlbum(
  database: SqlDatabase,
  playable: PlayableTracks,
): Promise<Album | undefined> {
  const { sql, parameters } = buildMusicAlbumCondition(playable);
  const [album] = await database.query<Album>(
    `SELECT ${ALBUM_COLUMNS} FROM (SELECT rowid AS albumRowId FROM albums ORDER BY random() LIMIT -1)
     CROSS JOIN albums ON albums.rowid = albumRowId WHERE ${sql} LIMIT 1`,
    parameters,
  );
  return album;
}

export function selectPlayableAlbumTracks(
  database: SqlDatabase,
  { isPlayable }: PlayableTracks,
  albumId: string,
): Promise<ItemReference[]> {
  const list = defineAlbumTrackList(albumId);
  const condition = {
    sql: `${list.condition.sql} AND ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK}`,
    parameters: [...list.condition.parameters, ...isPlayable.parameters],
  };
  return selectListTrackReferences(database, { ...list, condition }, { offset: 0, limit: -1 });
}
