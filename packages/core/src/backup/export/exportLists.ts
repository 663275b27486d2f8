import type { ItemReference } from '../../context';
import type { SqlRow } from '../../database';
import type { SqlDatabase } from '../../platform';
import { selectPlayEvents } from '../../playback';
import {
  getItemReference,
  getListEntry,
  selectAllItems,
  selectAllPages,
  selectSmartRules,
} from '../../playlists';
import { removePassword } from '../../radio';
import { forEachInChunks, mapInChunks } from '../../scheduling';
import type {
  Backup,
  BackupItem,
  BackupPlaylist,
  BackupPlaylistFile,
  BackupStation,
} from '../format/Backup';
import { IS_EXPORTED_PLAYLIST } from './exportTracks';

/** Returns the index that the backup gives to the source, track, station, album or playlist `id`. */
export type GetIndex = (id: string) => number;

type StationRowWithId = SqlRow<BackupStation> & { rowId: number; id: string };
type ExportedPlaylistRow = Omit<BackupPlaylist, 'smartRules' | 'entries'>;

export async function selectExportedStations(
  database: SqlDatabase,
): Promise<Map<string, BackupStation>> {
  const rows = await selectAllPages<StationRowWithId>(({ limit }, lastRow) =>
    database.query(
      `SELECT rowid AS rowId, id, name, url, kind, isPlaylist, isFavorite FROM stations
       WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastRow?.rowId ?? 0, limit],
    ),
  );
  const stationsById = new Map<string, BackupStation>();
  await forEachInChunks(rows, ({ id, name, url, kind, isPlaylist, isFavorite }) =>
    stationsById.set(id, {
      ...removePassword({ name, url }),
      kind,
      isPlaylist: isPlaylist === 1,
      isFavorite: isFavorite === 1,
    }),
  );
  return stationsById;
}

export function selectExportedPlaylists(database: SqlDatabase): Promise<ExportedPlaylistRow[]> {
  return database.query(
    `SELECT id, name, createdAt, updatedAt FROM playlists WHERE ${IS_EXPORTED_PLAYLIST} ORDER BY rowid`,
  );
}

function createBackupItem({ itemType, itemId }: ItemReference, getIndex: GetIndex): BackupItem {
  return itemType === 'track' ? { track: getIndex(itemId) } : { station: getIndex(itemId) };
}

export async function exportPlaylists(
  database: SqlDatabase,
  rows: readonly ExportedPlaylistRow[],
  getIndex: GetIndex,
): Promise<BackupPlaylist[]> {
  const playlists: BackupPlaylist[] = [];
  for (const row of rows) {
    const entries = await mapInChunks(await selectAllItems(database, row.id), (item) => {
      const reference = getItemReference(item);
      return reference ? createBackupItem(reference, getIndex) : getListEntry(item);
    });
    playlists.push({ ...row, smartRules: await selectSmartRules(database, row.id), entries });
  }
  return playlists;
}

/** Orders the result from the oldest play to the newest. */
export async function exportHistory(
  database: SqlDatabase,
  getIndex: GetIndex,
): Promise<Backup['history']> {
  const events = await selectPlayEvents(database);
  return events
    .reverse()
    .map((event) => ({ item: createBackupItem(event, getIndex), playedAt: event.playedAt }));
}

export function exportUnfollowedFiles(database: SqlDatabase): Promise<BackupPlaylistFile[]> {
  return database.query(
    'SELECT path, checksum FROM playlistFiles WHERE NOT isFollowed AND checksum IS NOT NULL ORDER BY rowid',
  );
}
