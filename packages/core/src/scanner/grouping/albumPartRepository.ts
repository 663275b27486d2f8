import { buildPlaceholders, type SqlRow } from '../../database';
import { UNKNOWN_ALBUM } from '../../library';
import type { SqlDatabase } from '../../platform';
import { isUnknownAlbumKey } from '../reading/interpretTags';
import type { AlbumPart } from './groupAlbums';

export interface StoredAlbumPart extends AlbumPart {
  albumKey: string;
  /** The album that the tracks were in before. */
  albumId: string | null;
  /** 2 when that album has this `albumKey`; 1 when all its tracks were retitled; otherwise 0. */
  idPriority: number;
  trackRowIds: number[];
  title: string;
  albumSort: string | null;
  albumArtist: string | null;
  artworkPath: string | null;
  artistImagePath: string | null;
  addedAt: string;
  albumOrderKey: string;
}

type ListField = 'albumDirectories' | 'trackNumbers' | 'unnumberedTitles' | 'trackRowIds';
type PartRow = SqlRow<Omit<StoredAlbumPart, ListField>> & Record<ListField, string | null>;

/** Aggregates in SQLite, so that an album of 20,000 tracks is still a few rows. */
export async function selectAlbumParts(
  database: SqlDatabase,
  albumKeys: readonly string[],
): Promise<StoredAlbumPart[]> {
  const rows = await database.query<PartRow>(
    `SELECT albumKey, albumId, albumArtistKey, artistKey, year, isCompilation, artworkPath,
      albumTitle AS title, albumArtist, MAX(albumSort) AS albumSort, MIN(addedAt) AS addedAt,
      MAX(artistImagePath) AS artistImagePath, MIN(albumOrderKey) AS albumOrderKey,
      (SELECT group_concat(albumDirectory, char(31)) FROM trackFiles WHERE trackId = tracks.id)
        AS albumDirectories,
      group_concat(rowid) AS trackRowIds,
      group_concat(COALESCE(discNo, 1) || COALESCE(trackSide, '.') || trackNo) AS trackNumbers,
      group_concat(CASE WHEN trackNo IS NULL AND albumTitle != ?
        THEN COALESCE(discNo, 1) || titleSortKey END, char(31)) AS unnumberedTitles,
      COALESCE((
        SELECT CASE WHEN albums.albumKey = tracks.albumKey THEN 2 ELSE NOT EXISTS (
          SELECT 1 FROM tracks AS others INDEXED BY tracksByAlbumKey
          WHERE others.albumKey = albums.albumKey AND others.albumId = albums.id
        ) END FROM albums WHERE albums.id = tracks.albumId
      ), 0) AS idPriority
    FROM tracks INDEXED BY tracksByAlbumKey WHERE albumKey IN (${buildPlaceholders(albumKeys)})
    GROUP BY albumKey, albumId, albumDirectories, albumTitle, albumArtist, albumArtistKey, artistKey,
      year, isCompilation, artworkPath
    ORDER BY MIN(rowid)`,
    [UNKNOWN_ALBUM, ...albumKeys],
  );
  return rows.map((row) => ({
    ...row,
    // The spec's Unknown Album belongs to the track's artist, whatever its flag says.
    isCompilation: row.isCompilation === 1 && !isUnknownAlbumKey(row.albumKey),
    albumDirectories: row.albumDirectories?.split('\x1f') ?? [],
    trackNumbers: row.trackNumbers?.split(',') ?? [],
    unnumberedTitles: row.unnumberedTitles?.split('\x1f') ?? [],
    trackRowIds: row.trackRowIds?.split(',').map(Number) ?? [],
  }));
}
