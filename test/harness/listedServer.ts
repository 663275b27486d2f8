import { LinnetError } from '@linnet/core/errors';
import { SOURCE_ROOT } from '@linnet/core/sources';
import { vi } from 'vitest';
import type { FileTree } from './testDirectory';
import { createConnectedServer } from './testServer';

/** A server whose first scan has listed every directory, and is stalled at its first read. */
export async function createListedServer(files: FileTree) {
  const connectedServer = await createConnectedServer(files);
  const { core, fakes, serverId } = connectedServer;
  // Reads are held before they are sent, so that none of a cancelled scan reaches the server late.
  let releaseReads: (shouldSend: boolean) => void;
  const release = new Promise<boolean>((resolve) => (releaseReads = resolve));
  const { sendRequest } = fakes.mediaProxy;
  const requestSpy = vi
    .spyOn(fakes.mediaProxy, 'sendRequest')
    .mockImplementation(async (request) => {
      if (request.method === 'GET' && !(await release)) throw new LinnetError('cancelled', '');
      return sendRequest(request);
    });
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
      releaseReads(true);
      return scan;
    },
    async cancelScan() {
      abortController.abort();
      releaseReads(false);
      await scan;
      requestSpy.mockRestore();
    },
  };
}
