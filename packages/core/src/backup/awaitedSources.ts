import { buildInsert, IS_WAITING } from '../database';
import type { SqlDatabase, SqlStatement } from '../platform';
import { deleteMissingTracks } from '../scanner';
import { processInChunks } from '../scheduling';
import type { BackupDependencies } from './BackupDependencies';
import type { BackupSource } from './format/Backup';

/** A source of a restored backup. While tracks wait for it, a removed source stands in for it. */
export interface AwaitedSource extends Pick<BackupSource, 'type' | 'name'> {
  id: string;
  /** The server that the backup has restored for it. */
  serverId: string | null;
}

export interface AwaitedSourceSummary extends AwaitedSource {
  waitingTrackCount: number;
}

/** The id depends on no phone, so each backup of one library uses the same stand-in. */
export function createAwaitedSource(
  { type, name }: BackupSource,
  serverId: string | null,
): AwaitedSource {
  return { id: `awaited:${type}:${serverId ?? name}`, type, name, serverId };
}

export function buildAwaitedSourceUpsert({
  id,
  type,
  name,
  serverId,
}: AwaitedSource): SqlStatement[] {
  return [
    buildInsert('sources', { id, type: 'folder', name, isRemoved: true }, 'ON CONFLICT DO NOTHING'),
    buildInsert('awaitedSources', { id, awaitedType: type, serverId }, 'ON CONFLICT DO NOTHING'),
  ];
}

function selectAwaitedSources(database: SqlDatabase): Promise<AwaitedSourceSummary[]> {
  return database.query(
    `SELECT sources.id, awaitedType AS type, name, serverId, COUNT(*) AS waitingTrackCount
     FROM tracks CROSS JOIN awaitedSources ON awaitedSources.id = tracks.sourceId
       CROSS JOIN sources ON sources.id = awaitedSources.id
     WHERE missing = 1 GROUP BY sources.id ORDER BY waitingTrackCount DESC, name`,
  );
}

function needsConnecting(
  { folders, servers }: BackupDependencies,
  { type, name, serverId }: AwaitedSource,
): boolean {
  if (type === 'folder')
    return !folders.store.getState().folders.some(({ displayName }) => displayName === name);
  return servers.store
    .getState()
    .servers.some(({ id, status }) => id === serverId && status === 'auth_failed');
}

export async function listAwaitedSources(
  dependencies: BackupDependencies,
  otherSources: readonly AwaitedSource[] = [],
): Promise<AwaitedSourceSummary[]> {
  const summaries = await selectAwaitedSources(dependencies.database);
  for (const source of otherSources) {
    if (needsConnecting(dependencies, source) && !summaries.some(({ id }) => id === source.id))
      summaries.push({ ...source, waitingTrackCount: 0 });
  }
  return summaries;
}

/** Deletes the tracks that wait for the source, with their favorites, playlist entries and plays. */
export async function deleteWaitingTracks(
  dependencies: BackupDependencies,
  sourceId: string,
): Promise<void> {
  const rows = await dependencies.database.query<{ id: string }>(
    `SELECT id FROM tracks WHERE missing = 1 AND sourceId = ? AND ${IS_WAITING}`,
    [sourceId],
  );
  await processInChunks(rows, async (chunk) => {
    await deleteMissingTracks(
      dependencies,
      chunk.map(({ id }) => id),
      false,
    );
  });
  await dependencies.scanner.refreshLibrary();
}
