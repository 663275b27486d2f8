import { LinnetError } from '../../errors';
import { forEachInChunks, mapInChunks } from '../../scheduling';
import type { BackupDependencies } from '../BackupDependencies';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../format/Backup';
import { pickPortableSettings } from '../format/settingsSchema';
import { exportDownloadRules } from './exportDownloadRules';
import {
  exportHistory,
  exportPlaylists,
  exportUnfollowedFiles,
  selectExportedPlaylists,
  selectExportedStations,
  type GetIndex,
} from './exportLists';
import { selectExportedSources } from './exportSources';
import { createBackupTrack, IS_EXPORTED_ALBUM, selectExportedTracks } from './exportTracks';

/** Ids are unique across tables, so one map serves every list. */
async function createIndexLookup(idLists: readonly string[][]): Promise<GetIndex> {
  const indexesById = new Map<string, number>();
  for (const ids of idLists)
    await forEachInChunks(ids.entries(), ([index, id]) => indexesById.set(id, index));
  return (id) => {
    const index = indexesById.get(id);
    if (index === undefined) throw new LinnetError('unexpected', `id ${id} is not in the backup`);
    return index;
  };
}

async function readUserData(dependencies: BackupDependencies): Promise<Backup> {
  const { database, settings } = dependencies;
  const sources = await selectExportedSources(dependencies);
  const stations = await selectExportedStations(database);
  const tracks = await selectExportedTracks(database);
  const playlists = await selectExportedPlaylists(database);
  const albums = await database.query<{ id: string; isFavorite: number }>(
    `SELECT id, isFavorite FROM albums WHERE ${IS_EXPORTED_ALBUM} ORDER BY rowid`,
  );
  const artists = await database.query<{ name: string }>(
    'SELECT name FROM artists WHERE isFavorite ORDER BY artistKey',
  );
  const getIndex = await createIndexLookup([
    [...sources.keys()],
    [...stations.keys()],
    ...[tracks, playlists, albums].map((rows) => rows.map(({ id }) => id)),
  ]);
  const albumsById = new Map<string | null, Backup['albums'][number]>(
    albums.map(({ id, isFavorite }) => [id, { tracks: [], isFavorite: isFavorite === 1 }]),
  );
  await forEachInChunks(tracks.entries(), ([index, { albumId }]) =>
    albumsById.get(albumId)?.tracks.push(index),
  );

  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    settings: pickPortableSettings(settings.store.getState()),
    sources: [...sources.values()],
    tracks: await mapInChunks(tracks, (row) => createBackupTrack(row, getIndex(row.sourceId))),
    stations: [...stations.values()],
    albums: [...albumsById.values()],
    favoriteArtists: artists.map(({ name }) => name),
    playlists: await exportPlaylists(database, playlists, getIndex),
    unfollowedPlaylistFiles: await exportUnfollowedFiles(database),
    history: await exportHistory(database, getIndex),
    downloadRules: await exportDownloadRules(database, getIndex),
  };
}

/** Holds the write queue, so that a running scan cannot change the tracks between two queries. */
export function exportBackup(dependencies: BackupDependencies): Promise<Backup> {
  return dependencies.database.runExclusively(() => readUserData(dependencies));
}
