import { buildInsert, buildUpserts } from '../../../database';
import type { SqlDatabase } from '../../../platform';
import { buildSourceRemoval } from '../../sourceRepository';
import type { WebDavServer } from './WebDavServer';

type EndpointRow = Omit<WebDavServer, 'endpoints' | 'isVerified'> & { isVerified: number };

/** Each server starts with its preferred endpoint in use. */
export async function selectServers(database: SqlDatabase): Promise<WebDavServer[]> {
  const rows = await database.query<EndpointRow>(
    `SELECT servers.*, name, baseUrl, pinnedFingerprint, realm, authScheme, isVerified
     FROM servers JOIN sources USING (id) JOIN serverEndpoints ON serverId = id
     ORDER BY servers.rowid, position`,
  );
  const serversById = new Map<string, WebDavServer>();
  for (const row of rows) {
    const { id, baseUrl, pinnedFingerprint, realm, authScheme } = row;
    const isVerified = row.isVerified === 1;
    const server: WebDavServer = serversById.get(id) ?? { ...row, isVerified, endpoints: [] };
    server.endpoints.push({ baseUrl, pinnedFingerprint, realm, authScheme, isVerified });
    serversById.set(id, server);
  }
  return [...serversById.values()];
}

export function upsertServer(database: SqlDatabase, server: WebDavServer): Promise<void> {
  const { id, name, endpoints, username, passwordRef, status, lastCheckedAt } = server;
  return database.executeBatch([
    ...buildUpserts('sources', [{ id, type: 'webdav', name }], ['id']),
    ...buildUpserts('servers', [{ id, username, passwordRef, status, lastCheckedAt }], ['id']),
    { sql: 'DELETE FROM serverEndpoints WHERE serverId = ?', parameters: [id] },
    ...endpoints.map((endpoint, position) =>
      buildInsert('serverEndpoints', {
        ...endpoint,
        isVerified: Number(endpoint.isVerified),
        serverId: id,
        position,
      }),
    ),
  ]);
}

/** Also deletes the server's library roots. */
export function deleteServer(database: SqlDatabase, serverId: string): Promise<void> {
  return database.executeBatch(buildSourceRemoval('servers', serverId));
}
