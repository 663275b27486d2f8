import { v4 as createUuid } from 'uuid';
import { buildInsert, type SqlRow } from '../../database';
import { UNKNOWN_ALBUM, type AlbumEdition, type AlbumPart } from '../../library';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { createSearchKey, createSortKey, normalizeText } from '../../text';

type AlbumPartRow = SqlRow<Omit<AlbumPart, 'trackPositions'>> & { trackPositions: string | null };

const ALBUM_KEYS_PER_QUERY = 50;
const EDITION_ID = '(SELECT id FROM albums WHERE albumKey = ? AND editionIndex = ?)';

/** Returns all parts of some album keys that have a track without an album. */
export async function selectUngroupedAlbumParts(database: SqlDatabase): Promise<AlbumPart[]> {
  const rows = await database.query<AlbumPartRow>(
    `SELECT albumKey, albumDirectory, MIN(albumTitle) AS title, MIN(albumArtist) AS albumArtistTag,
       MIN(artist) AS artist, MAX(year) AS year, MIN(addedAt) AS addedAt,
       COUNT(DISTINCT artistKey) > 1 AS hasVariousArtists,
       group_concat(DISTINCT CASE WHEN missing = 0 THEN
         COALESCE(discNo, 1) || '.' || COALESCE(trackNo, replace(titleSortKey, ',', ''))
       END) AS trackPositions
     FROM tracks
     WHERE albumKey IN (
       SELECT DISTINCT albumKey FROM tracks INDEXED BY tracksByAlbum
       WHERE albumId IS NULL LIMIT ${ALBUM_KEYS_PER_QUERY}
     )
     GROUP BY albumKey, albumDirectory
     ORDER BY albumKey, albumDirectory`,
  );
  return rows.map((row) => ({
    ...row,
    hasVariousArtists: row.hasVariousArtists === 1,
    trackPositions: row.trackPositions?.split(',') ?? [],
  }));
}

export function buildArtistInsert(name: string): SqlStatement {
  return buildInsert(
    'artists',
    { artistKey: normalizeText(name), name, sortKey: createSortKey(name) },
    'ON CONFLICT (artistKey) DO UPDATE SET name = excluded.name',
  );
}

/**
 * Adds the tracks inserted at `addedAt` to their artist's Unknown Album, unless they change its year
 * or give it a cover. It can hold a whole library, so regrouping it per batch takes quadratic time.
 */
export function buildUnknownAlbumAssignment(addedAt: string): SqlStatement {
  return {
    sql: `UPDATE tracks INDEXED BY tracksByAlbum SET albumId = (
            SELECT id FROM albums WHERE albumKey = tracks.albumKey
              AND (tracks.year IS NULL OR tracks.year <= albums.year)
              AND (tracks.artworkPath IS NULL OR albums.artworkPath IS NOT NULL)
          )
          WHERE albumId IS NULL AND addedAt = ? AND albumTitle = ? AND albumDirectory = ''`,
    parameters: [addedAt, UNKNOWN_ALBUM],
  };
}

function buildEditionStatements(edition: AlbumEdition): SqlStatement[] {
  const { albumKey, editionIndex, title, albumArtist, year, addedAt } = edition;
  const columns = {
    title,
    albumArtist,
    year,
    addedAt,
    artistKey: normalizeText(albumArtist),
    titleSortKey: createSortKey(title),
    artistSortKey: createSortKey(albumArtist),
    searchKey: createSearchKey([title, albumArtist]),
  };
  const assignments = Object.keys(columns).map((column) => `${column} = excluded.${column}`);
  return [
    buildArtistInsert(albumArtist),
    buildInsert(
      'albums',
      { ...columns, id: createUuid(), albumKey, editionIndex },
      `ON CONFLICT (albumKey, editionIndex) DO UPDATE SET ${assignments.join(', ')}`,
    ),
    ...edition.albumDirectories.map((albumDirectory) => ({
      sql: `UPDATE tracks SET albumId = ${EDITION_ID}
            WHERE albumKey = ? AND albumDirectory = ? AND albumId IS NOT ${EDITION_ID}`,
      parameters: [albumKey, editionIndex, albumKey, albumDirectory, albumKey, editionIndex],
    })),
  ];
}

export async function writeAlbumEditions(
  database: SqlDatabase,
  editions: readonly AlbumEdition[],
): Promise<void> {
  const albumKeys = new Set(editions.map((edition) => edition.albumKey));
  await database.executeBatch([
    ...editions.flatMap(buildEditionStatements),
    ...[...albumKeys].map((albumKey) => ({
      sql: `UPDATE albums SET artworkPath = (
              SELECT artworkPath FROM tracks WHERE albumId = albums.id AND artworkPath IS NOT NULL
              ORDER BY discNo, trackNo LIMIT 1
            ) WHERE albumKey = ?`,
      parameters: [albumKey],
    })),
  ]);
}

export async function deleteEmptyAlbumsAndArtists(database: SqlDatabase): Promise<void> {
  await database.executeBatch([
    { sql: 'DELETE FROM albums WHERE NOT EXISTS (SELECT 1 FROM tracks WHERE albumId = albums.id)' },
    {
      sql: `DELETE FROM artists
            WHERE NOT EXISTS (SELECT 1 FROM tracks WHERE tracks.artistKey = artists.artistKey)
              AND NOT EXISTS (SELECT 1 FROM albums WHERE albums.artistKey = artists.artistKey)`,
    },
  ]);
}
