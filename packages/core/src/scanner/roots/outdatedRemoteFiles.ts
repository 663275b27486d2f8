import { runInBackground } from '../../context';
import { groupByKey } from '../../scheduling';
import { selectOutdatedRemoteFiles } from '../jobs/fileRepository';
import { findContainingRoot, type RootDependencies } from './rootScans';
import type { RootService } from './rootService';

type Dependencies = RootDependencies & { roots: RootService };

async function rereadOutdatedFiles(
  { database, getSource, roots, scanner }: Dependencies,
  serverIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const filesByServer = groupByKey(
    await selectOutdatedRemoteFiles(database),
    ({ sourceId }) => sourceId,
  );
  for (const serverId of serverIds) {
    const filesByRoot = groupByKey(filesByServer.get(serverId) ?? [], ({ path }) =>
      findContainingRoot(roots.store.getState().roots, serverId, path),
    );
    for (const [root, files] of filesByRoot) {
      if (root) await roots.rescanRoot(root.id, { signal });
      else await scanner.recheckFiles(getSource(serverId), files, { signal });
    }
  }
}

/** Rereads the server files that an older parser read, whenever their server is reachable on Wi-Fi. */
export function startOutdatedFileRereads(dependencies: Dependencies): Promise<void> {
  const { network, servers, settings } = dependencies;
  let abortController = new AbortController();
  let usableServerIds: string[] = [];

  async function restartIfServersChanged(): Promise<void> {
    const { isConnected, isCellular } = network.getState();
    const isAllowed = settings.store.getState().premium && isConnected && !isCellular;
    const serverIds = servers.store
      .getState()
      .servers.filter(({ status }) => isAllowed && status === 'ok')
      .map(({ id }) => id);
    if (serverIds.join() === usableServerIds.join()) return;

    usableServerIds = serverIds;
    abortController.abort();
    abortController = new AbortController();
    if (serverIds.length > 0)
      await rereadOutdatedFiles(dependencies, serverIds, abortController.signal);
  }

  for (const input of [network, servers.store, settings.store])
    input.subscribe(() => runInBackground(dependencies, restartIfServersChanged()));
  return restartIfServersChanged();
}
