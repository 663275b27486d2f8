import { buildPlaceholders, queryInChunks, type SqlCondition, type SqlRow } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { Track, TrackSummary } from './Track';

export const TRACK_SUMMARY_COLUMNS = `
  tracks.id, tracks.sourceType, tracks.sourceId, tracks.title, tracks.artist, tracks.artistKey,
  tracks.albumId, tracks.albumTitle, tracks.trackNo, tracks.discNo, tracks.durationMs,
  tracks.format, tracks.fileSize, tracks.artworkPath, tracks.localCopyPath, tracks.missing,
  tracks.isFavorite, tracks.isInLibrary`;

/** Matches the source's tracks in `directoryPath` and its descendants. */
export function buildSubtreeCondition(sourceId: string, directoryPath: string): SqlCondition {
  const pathPrefix = directoryPath === '' ? '' : `${directoryPath}/`;
  return {
    sql: 'sourceId = ? AND substr(path, 1, length(?)) = ?',
    parameters: [sourceId, pathPrefix, pathPrefix],
  };
}

export function parseTrackSummary(row: SqlRow<TrackSummary>): TrackSummary {
  return {
    ...row,
    missing: row.missing === 1,
    isFavorite: row.isFavorite === 1,
    isInLibrary: row.isInLibrary === 1,
  };
}

export async function selectTrack(database: SqlDatabase, trackId: string): Promise<Track | null> {
  const [row] = await database.query<SqlRow<Track>>(
    `SELECT ${TRACK_SUMMARY_COLUMNS}, path, documentId, modifiedAt, contentHash, codec, sampleRate,
       bitDepth, albumArtist, year, genre, composer, addedAt, lyricsText, lyricsTimed
     FROM tracks LEFT JOIN trackLyrics ON trackId = tracks.id
     WHERE tracks.id = ?`,
    [trackId],
  );
  return row ? { ...row, ...parseTrackSummary(row), lyricsTimed: row.lyricsTimed === 1 } : null;
}

/** Omits unknown ids. The order of the result is undefined. */
export async function selectTrackSummaries(
  database: SqlDatabase,
  trackIds: readonly string[],
): Promise<TrackSummary[]> {
  const rows = await queryInChunks<SqlRow<TrackSummary>>(database, trackIds, (ids) => ({
    sql: `SELECT ${TRACK_SUMMARY_COLUMNS} FROM tracks WHERE id IN (${buildPlaceholders(ids)})`,
    parameters: ids,
  }));
  return rows.map(parseTrackSummary);
}
