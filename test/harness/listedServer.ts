import { SOURCE_ROOT } from '@linnet/core/sources';
import { vi } from 'vitest';
import type { FileTree } from './testDirectory';
import { createConnectedServer } from './testServer';

/** A server whose first scan has listed every directory, and is stalled at its first read. */
export async function createListedServer(files: FileTree) {
  const connectedServer = await createConnectedServer(files);
  const { core, server, serverId } = connectedServer;
  const resumeReads = server.stallReplies({ method: 'GET' });
  const abortController = new AbortController();
  let isListed = false;
  const scan = core.roots.addServerDirectory(serverId, SOURCE_ROOT, {
    signal: abortController.signal,
    onProgress: ({ totalCount }) => (isListed = totalCount !== null),
  });
  await vi.waitUntil(() => isListed, { timeout: 30_000, interval: 10 });
  return {
    ...connectedServer,
    finishScan() {
      resumeReads();
      return scan;
    },
    async cancelScan() {
      abortController.abort();
      await scan;
      resumeReads();
    },
  };
}
