import { buildUpserts } from '../../../database';
import type { SqlDatabase } from '../../../platform';
import { buildSourceRemoval } from '../../sourceRepository';
import type { WebDavServer } from './WebDavServer';

export function selectServers(database: SqlDatabase): Promise<WebDavServer[]> {
  return database.query<WebDavServer>(
    `SELECT servers.*, name, baseUrl, pinnedFingerprint, realm
    FROM servers JOIN sources USING (id) JOIN serverEndpoints ON serverId = id AND position = 0
    ORDER BY servers.rowid`,
  );
}

export function upsertServer(database: SqlDatabase, server: WebDavServer): Promise<void> {
  const { id, name, baseUrl, pinnedFingerprint, realm, ...account } = server;
  const endpoint = { serverId: id, position: 0, baseUrl, pinnedFingerprint, realm };
  return database.executeBatch([
    ...buildUpserts('sources', [{ id, type: 'webdav', name }], ['id']),
    ...buildUpserts('servers', [{ id, ...account }], ['id']),
    ...buildUpserts('serverEndpoints', [endpoint], ['serverId', 'position']),
  ]);
}

/** Also deletes the server's library roots. */
export function deleteServer(database: SqlDatabase, serverId: string): Promise<void> {
  return database.executeBatch(buildSourceRemoval('servers', serverId));
}
