import type { Track, TrackSummary } from '../model/Track';
import type { SqlDatabase } from '../platform/SqlDatabase';
import { buildPlaceholders, splitIntoChunks, type SqlRow } from './sqlBuilders';

export const TRACK_SUMMARY_COLUMNS = `
  tracks.id, tracks.sourceType, tracks.sourceId, tracks.title, tracks.artist, tracks.artistKey,
  tracks.albumId, tracks.albumTitle, tracks.trackNo, tracks.discNo, tracks.durationMs,
  tracks.format, tracks.fileSize, tracks.artworkPath, tracks.localCopyPath, tracks.missing,
  tracks.isFavorite, tracks.isInLibrary`;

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
  const chunks = await Promise.all(
    splitIntoChunks(trackIds).map((ids) =>
      database.query<SqlRow<TrackSummary>>(
        `SELECT ${TRACK_SUMMARY_COLUMNS} FROM tracks WHERE id IN (${buildPlaceholders(ids)})`,
        ids,
      ),
    ),
  );
  return chunks.flat().map(parseTrackSummary);
}
