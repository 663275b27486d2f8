import type { BackupDependencies } from '../BackupDependencies';
import type { BackupSource } from '../format/Backup';

function exportServer(
  { servers, roots }: BackupDependencies,
  serverId: string,
): BackupSource['server'] {
  const server = servers.store.getState().servers.find(({ id }) => id === serverId);
  if (!server) return null;
  // Pins and realms stay behind, so that a file cannot make a phone trust a server.
  return {
    username: server.username,
    endpoints: server.endpoints.map(({ baseUrl, authScheme }) => ({ baseUrl, authScheme })),
    roots: roots.store
      .getState()
      .roots.filter(({ sourceId }) => sourceId === serverId)
      .map(({ path, documentId }) => ({ path, documentId })),
  };
}

/** A folder has only its name, because the permission to read it belongs to one phone. */
export async function selectExportedSources(
  dependencies: BackupDependencies,
): Promise<Map<string, BackupSource>> {
  const rows = await dependencies.database.query<Omit<BackupSource, 'server'> & { id: string }>(
    `SELECT id, COALESCE(awaitedType, type) AS type, name
     FROM sources LEFT JOIN awaitedSources USING (id) WHERE serverId IS NULL ORDER BY sources.rowid`,
  );
  return new Map(
    rows.map(({ id, type, name }) => [id, { type, name, server: exportServer(dependencies, id) }]),
  );
}
