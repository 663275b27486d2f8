import type { SqlDatabase } from '../../platform';

const GENRE_KEYS = "('audiobook', 'audiobooks', 'audio book', 'podcast', 'podcasts')";
const IS_AUDIOBOOK_FILE = "files.path LIKE '%.m4b'";

/** Matches a row of `tracks` that is an `.m4b` file, or has the genre Audiobook or Podcast. */
export const IS_AUDIOBOOK = `(
  EXISTS (SELECT 1 FROM trackGenres
    WHERE trackGenres.trackId = tracks.id AND +genreKey IN ${GENRE_KEYS})
  OR EXISTS (SELECT 1 FROM files WHERE files.id = tracks.fileId AND ${IS_AUDIOBOOK_FILE})
)`;

/** Resolves with the ids of the tracks that match `IS_AUDIOBOOK`, without reading the others. */
export async function selectAudiobookIds(database: SqlDatabase): Promise<Set<string>> {
  const rows = await database.query<{ trackId: string }>(
    `SELECT trackId FROM trackGenres WHERE genreKey IN ${GENRE_KEYS}
     UNION ALL
     SELECT trackId FROM files CROSS JOIN trackFiles ON trackFiles.fileId = files.id
       CROSS JOIN tracks ON tracks.id = trackId AND tracks.fileId = files.id
     WHERE ${IS_AUDIOBOOK_FILE}`,
  );
  return new Set(rows.map(({ trackId }) => trackId));
}
