import { mergePresets } from '../../playback';
import type { ImportOptions } from '../../radio';
import { changeTagEncoding, refreshPlaylistEntries } from '../../scanner';
import { createAwaitedSource, type AwaitedSource } from '../awaitedSources';
import type { BackupDependencies } from '../BackupDependencies';
import type { Backup, BackupSource } from '../format/Backup';
import { getElement } from './getElement';
import { restoreCollections } from './restoreCollections';
import { restoreHistory } from './restoreHistory';
import { restorePlaylist, type GetItemId, type GetItemIds } from './restorePlaylist';
import { restoreUnfollowedFiles } from './restorePlaylistFiles';
import { restoreStations } from './restoreStations';
import { restoreTracks } from './restoreTracks';

export interface RestoreOptions extends Pick<ImportOptions, 'onProgress'> {
  /** Settings cannot be merged, so this replaces those of the phone. */
  includesSettings: boolean;
}

async function restoreSource(
  { servers, roots }: BackupDependencies,
  source: BackupSource,
): Promise<AwaitedSource> {
  const { name, server } = source;
  if (!server) return createAwaitedSource(source, null);
  const serverId = await servers.restoreServer({ ...server, name });
  for (const root of server.roots) await roots.restoreServerRoot(serverId, root);
  return createAwaitedSource(source, serverId);
}

async function restoreSettings(
  dependencies: BackupDependencies,
  { legacyTagEncoding, ...otherSettings }: Backup['settings'],
): Promise<void> {
  const { settings } = dependencies;
  await settings.updateSettings(otherSettings);
  if (legacyTagEncoding && legacyTagEncoding !== settings.store.getState().legacyTagEncoding)
    await changeTagEncoding(dependencies, legacyTagEncoding);
}

/** `getCurrentId` follows a track through the merges that a concurrent scan makes. */
async function restoreLibrary(
  { database, events, scanner }: BackupDependencies,
  backup: Backup,
  sources: readonly AwaitedSource[],
  {
    getCurrentId,
    onProgress,
  }: Pick<RestoreOptions, 'onProgress'> & { getCurrentId: (trackId: string) => string },
): Promise<void> {
  const totalCount = backup.tracks.length + backup.stations.length + backup.playlists.length;
  let doneCount = 0;
  function reportSaved(savedCount: number): void {
    doneCount += savedCount;
    onProgress?.({ doneCount, totalCount });
  }

  const trackIds = await restoreTracks(database, backup.tracks, sources, reportSaved);
  const stationIds = await restoreStations(database, backup.stations, reportSaved);
  const getItemIds: GetItemIds = (item) =>
    'track' in item
      ? getElement(trackIds, item.track).map(getCurrentId)
      : [getElement(stationIds, item.station)];
  const getItemId: GetItemId = (item) => getElement(getItemIds(item), 0);

  const playlistIds = new Set(backup.playlists.map(({ id }) => id));
  for (const playlist of backup.playlists) {
    await database.runExclusively((connection) =>
      restorePlaylist(connection, playlist, getItemIds, playlistIds),
    );
    reportSaved(1);
  }
  await scanner.refreshLibrary();
  await database.runExclusively(async (connection) => {
    await restoreUnfollowedFiles(connection, backup.unfollowedPlaylistFiles);
    await restoreHistory(connection, backup.history, getItemId);
    await restoreCollections(connection, backup, sources, getItemId);
  });
  await refreshPlaylistEntries(database);
  // Makes the restored download rules take effect.
  events.emit('dataChanged', 'membership');
}

/**
 * Merges `backup` into the phone's data. Each step can be repeated,
 * so restoring again completes a restore that a termination or a full disk has interrupted.
 */
export async function restoreBackup(
  dependencies: BackupDependencies,
  backup: Backup,
  { includesSettings, onProgress }: RestoreOptions,
): Promise<AwaitedSource[]> {
  const sources: AwaitedSource[] = [];
  for (const source of backup.sources) sources.push(await restoreSource(dependencies, source));

  const keptIds = new Map<string, string>();
  function getCurrentId(trackId: string): string {
    const keptId = keptIds.get(trackId);
    return keptId === undefined ? trackId : getCurrentId(keptId);
  }
  const unsubscribe = dependencies.events.on('tracksMerged', (droppedId, keptId) =>
    keptIds.set(droppedId, keptId),
  );
  await restoreLibrary(dependencies, backup, sources, { getCurrentId, onProgress }).finally(
    unsubscribe,
  );

  // Presets are the user's own work, so they are merged like playlists.
  const equalizerPresets = mergePresets(
    dependencies.settings.store.getState().equalizerPresets,
    backup.settings.equalizerPresets ?? [],
  );
  await restoreSettings(dependencies, {
    ...(includesSettings && backup.settings),
    equalizerPresets,
  });
  // Whether the tracks of a folder were found shows better than its name whether it is connected.
  const usedIndexes = new Set(backup.tracks.map(({ file }) => file.source));
  return sources.filter(({ serverId }, index) => serverId !== null || !usedIndexes.has(index));
}
