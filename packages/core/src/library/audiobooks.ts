/** Matches a row of `tracks` that is an `.m4b` file, or has the genre Audiobook or Podcast. */
export const IS_AUDIOBOOK = `(
  EXISTS (SELECT 1 FROM trackGenres
    WHERE trackGenres.trackId = tracks.id AND +genreKey IN ('audiobook', 'podcast'))
  OR EXISTS (SELECT 1 FROM files WHERE files.id = tracks.fileId AND files.path LIKE '%.m4b')
)`;
