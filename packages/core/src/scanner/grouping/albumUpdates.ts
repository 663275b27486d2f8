import { v7 as createUuid } from 'uuid';
import {
  buildForEachChunk,
  buildInsert,
  buildPlaceholders,
  buildUpserts,
  queryByValues,
  splitIntoChunks,
  type ColumnValues,
} from '../../database';
import { UNKNOWN_ALBUM, VARIOUS_ARTISTS } from '../../library';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { groupByKey } from '../../scheduling';
import { createSearchKey, createSortKey } from '../../text';
import { getAlbumName, isUnknownAlbumKey } from '../reading/interpretTags';
import { selectAlbumParts, type StoredAlbumPart } from './albumPartRepository';
import { getAlbumArtistKey, groupAlbums } from './groupAlbums';
import { createNameColumns, VARIOUS_ARTISTS_KEY } from './nameUpdates';

type AlbumParts = StoredAlbumPart[];

interface ArtistRow {
  artistKey: string;
  name: string;
  sortKey: string;
}

function countPartTracks(parts: readonly StoredAlbumPart[]): number {
  return parts.reduce((sum, part) => sum + part.trackRowIds.length, 0);
}

/** Returns the value that most tracks have; of equally common ones, that of the first track. */
function findCommonValue(
  parts: AlbumParts,
  field: 'title' | 'albumSort' | 'albumArtist' | 'artworkPath' | 'artistImagePath',
): string | null {
  const partsInOrder = parts
    .filter((part) => part[field] !== null)
    .sort((first, second) => (first.albumOrderKey < second.albumOrderKey ? -1 : 1));
  const groups = [...groupByKey(partsInOrder, (part) => part[field]).values()];
  const maxCount = Math.max(...groups.map(countPartTracks));
  return groups.find((group) => countPartTracks(group) === maxCount)?.[0]?.[field] ?? null;
}

/** A stored id goes to the album that has most of its tracks. */
function assignStoredIds(albums: readonly AlbumParts[]): Map<AlbumParts, string> {
  const claims = albums.flatMap((album) =>
    [...groupByKey(album, (part) => part.albumId)].flatMap(([albumId, parts]) => {
      const priority = parts[0]?.idPriority ?? 0;
      return albumId !== null && priority > 0
        ? { album, albumId, priority, trackCount: countPartTracks(parts) }
        : [];
    }),
  );
  claims.sort(
    (first, second) => second.priority - first.priority || second.trackCount - first.trackCount,
  );

  const idsByAlbum = new Map<AlbumParts, string>();
  const assignedIds = new Set<string>();
  for (const { album, albumId } of claims) {
    if (idsByAlbum.has(album) || assignedIds.has(albumId)) continue;
    idsByAlbum.set(album, albumId);
    assignedIds.add(albumId);
  }
  return idsByAlbum;
}

function createAlbumRow(
  id: string,
  parts: AlbumParts,
  artistsByKey: ReadonlyMap<string, ArtistRow>,
): ColumnValues {
  const artistKey = getAlbumArtistKey(parts);
  const artist = artistsByKey.get(artistKey) ?? createNameColumns(VARIOUS_ARTISTS);
  const title = getAlbumName(findCommonValue(parts, 'title') ?? UNKNOWN_ALBUM);
  const albumSort = findCommonValue(parts, 'albumSort');
  const albumArtist = findCommonValue(parts, 'albumArtist') ?? artist.name;
  return {
    id,
    albumKey: parts[0]?.albumKey ?? '',
    title,
    albumArtist,
    artistKey,
    year: Math.max(...parts.map(({ year }) => year ?? 0)) || null,
    artworkPath: findCommonValue(parts, 'artworkPath'),
    artistImagePath:
      artistKey === VARIOUS_ARTISTS_KEY ? null : findCommonValue(parts, 'artistImagePath'),
    addedAt: parts.map(({ addedAt }) => addedAt).sort()[0] ?? '',
    titleSortKey: createSortKey(albumSort ?? title),
    artistSortKey: artist.sortKey,
    searchKey: createSearchKey([title, albumArtist, albumSort]),
  };
}

function buildTrackAssignments(albumId: string, parts: AlbumParts): SqlStatement[] {
  const rowIds = parts
    .filter((part) => part.albumId !== albumId)
    .flatMap((part) => part.trackRowIds);
  return splitIntoChunks(rowIds).map((chunk) => ({
    sql: `UPDATE tracks SET albumId = ? WHERE rowid IN (${buildPlaceholders(chunk)})`,
    parameters: [albumId, ...chunk],
  }));
}

/** Various Artists has no credits, so it exists while an album has it as its artist. */
function buildVariousArtistsUpdate(hasAlbum: boolean): SqlStatement {
  if (hasAlbum)
    return buildInsert(
      'artists',
      { artistKey: VARIOUS_ARTISTS_KEY, ...createNameColumns(VARIOUS_ARTISTS) },
      'ON CONFLICT DO NOTHING',
    );
  return {
    sql: `DELETE FROM artists WHERE artistKey = ? AND NOT isFavorite
      AND NOT EXISTS (SELECT 1 FROM albums WHERE albums.artistKey = artists.artistKey)
      AND NOT EXISTS (SELECT 1 FROM trackCredits WHERE trackCredits.artistKey = artists.artistKey)`,
    parameters: [VARIOUS_ARTISTS_KEY],
  };
}

/** Regroups the tracks of `albumKeys`. The artists must be up to date. */
export async function buildAlbumUpdates(
  database: SqlDatabase,
  albumKeys: string[],
): Promise<SqlStatement[]> {
  const allParts = await selectAlbumParts(database, albumKeys);
  const groups = [...groupByKey(allParts, (part) => part.albumKey)].flatMap(([albumKey, parts]) =>
    isUnknownAlbumKey(albumKey) ? [parts] : groupAlbums(parts),
  );
  const storedIds = assignStoredIds(groups);
  const albums = groups.map((parts) => ({ id: storedIds.get(parts) ?? createUuid(), parts }));
  const artistKeys = [...new Set(groups.map(getAlbumArtistKey))];
  const artists = await queryByValues<ArtistRow>(
    database,
    artistKeys,
    (keys) => `SELECT artistKey, name, sortKey FROM artists WHERE artistKey IN (${keys})`,
  );
  const artistsByKey = new Map(artists.map((artist) => [artist.artistKey, artist]));
  const previousIds = [...new Set(allParts.flatMap(({ albumId }) => albumId ?? []))];
  const isEmpty = 'NOT EXISTS (SELECT 1 FROM tracks WHERE albumId = albums.id)';

  return [
    ...buildUpserts(
      'albums',
      albums.map(({ id, parts }) => createAlbumRow(id, parts, artistsByKey)),
      ['id'],
    ),
    ...albums.flatMap(({ id, parts }) => buildTrackAssignments(id, parts)),
    ...buildForEachChunk(
      albumKeys,
      (keys) => `DELETE FROM albums WHERE albumKey IN (${keys}) AND ${isEmpty}`,
    ),
    ...buildForEachChunk(
      previousIds,
      (ids) => `DELETE FROM albums WHERE id IN (${ids}) AND ${isEmpty}`,
    ),
    buildVariousArtistsUpdate(artistKeys.includes(VARIOUS_ARTISTS_KEY)),
  ];
}
