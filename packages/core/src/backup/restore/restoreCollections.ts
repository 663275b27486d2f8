import {
  buildForEachChunk,
  buildInserts,
  buildPlaceholders,
  type ColumnValues,
} from '../../database';
import type { SqlDatabase } from '../../platform';
import { createNameColumns } from '../../scanner';
import { createNameKey } from '../../text';
import type { AwaitedSource } from '../awaitedSources';
import type { Backup, BackupDownloadRule } from '../format/Backup';
import { getElement } from './getElement';
import type { GetItemId } from './restorePlaylist';
import { reserveFilePlaylist } from './restorePlaylistFiles';

/** Enough for a majority despite a misgrouped track, and within a statement's parameter limit. */
const MAX_COMPARED_TRACKS = 500;

interface RestoredIds {
  /** Both have one element per element of the backup's list. */
  albumIds: (string | null)[];
  sources: readonly AwaitedSource[];
}

/** Album ids differ between phones, so the album is the one that has most of `trackIds`. */
async function selectMajorityAlbumId(
  database: SqlDatabase,
  trackIds: string[],
): Promise<string | null> {
  const [row] = await database.query<{ albumId: string | null }>(
    `SELECT albumId FROM tracks WHERE id IN (${buildPlaceholders(trackIds)})
     GROUP BY +albumId ORDER BY COUNT(*) DESC, MIN(rowid) LIMIT 1`,
    trackIds,
  );
  return row?.albumId ?? null;
}

/** Resolves with null when the rule's collection no longer exists. */
async function getCollectionId(
  connection: SqlDatabase,
  backup: Backup,
  rule: BackupDownloadRule,
  { albumIds, sources }: RestoredIds,
): Promise<string | null> {
  switch (rule.type) {
    case 'favorites':
      return '';
    case 'artist':
    case 'composer':
    case 'genre':
      return createNameKey(rule.name);
    case 'album':
      return getElement(albumIds, rule.album);
    case 'playlist':
      return getElement(backup.playlists, rule.playlist).id;
    case 'playlistFile':
      return reserveFilePlaylist(connection, rule);
    case 'directory':
      return getElement(sources, rule.source).serverId;
  }
}

/** Restores favorite albums and artists, and download rules. The albums must be up to date. */
export async function restoreCollections(
  connection: SqlDatabase,
  backup: Backup,
  sources: readonly AwaitedSource[],
  getItemId: GetItemId,
): Promise<void> {
  const albumIds: RestoredIds['albumIds'] = [];
  for (const { tracks } of backup.albums) {
    const trackIds = tracks.slice(0, MAX_COMPARED_TRACKS).map((track) => getItemId({ track }));
    albumIds.push(await selectMajorityAlbumId(connection, trackIds));
  }
  const ruleRows: ColumnValues[] = [];
  for (const rule of backup.downloadRules) {
    const collectionId = await getCollectionId(connection, backup, rule, { albumIds, sources });
    const type = rule.type === 'playlistFile' ? 'playlist' : rule.type;
    const path = rule.type === 'directory' ? rule.path : '';
    if (collectionId !== null) ruleRows.push({ type, collectionId, path });
  }
  const artistRows = backup.favoriteArtists.map((name) => ({
    artistKey: createNameKey(name),
    ...createNameColumns(name),
    isFavorite: true,
  }));
  await connection.executeBatch([
    ...buildForEachChunk(
      albumIds.filter((_, index) => getElement(backup.albums, index).isFavorite),
      (ids) => `UPDATE albums SET isFavorite = 1 WHERE id IN (${ids})`,
    ),
    ...buildInserts('artists', artistRows, 'ON CONFLICT (artistKey) DO UPDATE SET isFavorite = 1'),
    ...buildInserts('keepRules', ruleRows, 'ON CONFLICT DO NOTHING'),
  ]);
}
