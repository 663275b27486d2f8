import { queryByValues, type SqlRow } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { CreditedName, Track, TrackCredits, TrackFile, TrackSummary } from './Track';

export const TRACK_SUMMARY_COLUMNS = `
  tracks.id, tracks.sourceType, tracks.sourceId, tracks.alternateSourceIds, tracks.title,
  tracks.artist, tracks.artistKey, tracks.albumId, tracks.albumTitle, tracks.trackNo,
  tracks.trackSide, tracks.discNo, tracks.durationMs, tracks.format, tracks.fileSize,
  tracks.artworkPath, tracks.localCopyPath, tracks.cachedCopyPath, tracks.missing,
  tracks.isFavorite, tracks.isInLibrary`;

const FILE_COLUMNS = `path, documentId, modifiedAt, contentHash, codec, sampleRate, bitDepth,
  startSample, endSample`;

/** One array for all tracks with one file, so that two reads of a track are shallowly equal. */
const NO_SOURCE_IDS: readonly string[] = [];

export type TrackRow<Entity> = Omit<SqlRow<Entity>, 'alternateSourceIds'> & {
  alternateSourceIds: string | null;
};

export function parseSourceIds(joinedIds: string | null): readonly string[] {
  return joinedIds?.split(',') ?? NO_SOURCE_IDS;
}

export function parseTrackSummary(row: TrackRow<TrackSummary>): TrackSummary {
  return {
    ...row,
    alternateSourceIds: parseSourceIds(row.alternateSourceIds),
    missing: row.missing === 1,
    isFavorite: row.isFavorite === 1,
    isInLibrary: row.isInLibrary === 1,
  };
}

export async function selectTrack(database: SqlDatabase, trackId: string): Promise<Track | null> {
  const [row] = await database.query<TrackRow<Track>>(
    `SELECT ${TRACK_SUMMARY_COLUMNS}, ${FILE_COLUMNS}, albumArtist, year, genre, composer, addedAt,
      lyricsText, lyricsTimed, COALESCE(playCount, 0) AS playCount, lastPlayedAt
    FROM tracks CROSS JOIN files ON files.id = tracks.fileId
    LEFT JOIN trackFiles ON trackFiles.trackId = tracks.id AND trackFiles.fileId = files.id
    LEFT JOIN trackLyrics ON trackLyrics.trackId = tracks.id
    LEFT JOIN trackStats ON trackStats.trackId = tracks.id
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
  const rows = await queryByValues<TrackRow<TrackSummary>>(
    database,
    trackIds,
    (ids) => `SELECT ${TRACK_SUMMARY_COLUMNS} FROM tracks WHERE id IN (${ids})`,
  );
  return rows.map(parseTrackSummary);
}

/** Returns the preferred file first. */
export async function selectTrackFiles(
  database: SqlDatabase,
  trackId: string,
): Promise<TrackFile[]> {
  const rows = await database.query<SqlRow<TrackFile>>(
    `SELECT fileId, sourceType, trackLocations.sourceId, sources.name AS sourceName,
      isRemoved AS isSourceRemoved, localCopyPath, cachedCopyPath, missing, durationMs,
      (SELECT awaitedType FROM awaitedSources WHERE awaitedSources.id = sources.id) AS awaitedType,
      files.format, files.fileSize, ${FILE_COLUMNS},
      (SELECT COUNT(*) FROM trackFiles WHERE trackFiles.fileId = files.id) AS trackCount
    FROM trackLocations CROSS JOIN files ON files.id = fileId
    CROSS JOIN sources ON sources.id = files.sourceId
    WHERE trackId = ? ORDER BY preference, fileId`,
    [trackId],
  );
  return rows.map((row) => ({
    ...row,
    missing: row.missing === 1,
    isSourceRemoved: row.isSourceRemoved === 1,
  }));
}

export async function selectTrackCredits(
  database: SqlDatabase,
  trackId: string,
): Promise<TrackCredits> {
  const rows = await database.query<CreditedName & { role: string }>(
    `SELECT role, position, artistKey AS key, artists.name
      FROM trackCredits JOIN artists USING (artistKey) WHERE trackId = ?
    UNION ALL
    SELECT 'genre', position, genreKey, genres.name
      FROM trackGenres JOIN genres USING (genreKey) WHERE trackId = ?
    ORDER BY position`,
    [trackId, trackId],
  );
  const getNames = (role: string): CreditedName[] =>
    rows.filter((row) => row.role === role).map(({ key, name }) => ({ key, name }));
  return {
    artists: getNames('artist'),
    composers: getNames('composer'),
    genres: getNames('genre'),
  };
}
