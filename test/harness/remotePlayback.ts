import { LinnetError } from '@linnet/core/errors';
import type { ProxyFailureCode } from '@linnet/core/platform';
import { vi } from 'vitest';
import { buildFlacFile } from '../builders/buildFlacFile';
import { addTestPlayback, advanceTime, TRACK_DURATION_MS } from './testPlayback';
import { createRemoteLibrary } from './testServer';

const REMOTE_TITLES = ['Tide', 'Wren'];

/**
 * Adds the tracks "Tide" and "Wren" on the server "Test NAS" to the local ones. The server's answers
 * to a probe and a sign-in are replayed, so that outages can run on the fake clock.
 */
export async function createRemotePlayback() {
  const files = Object.fromEntries(
    REMOTE_TITLES.map((title) => [`${title}.flac`, buildFlacFile({ title })]),
  );
  const library = await createRemoteLibrary(files, { scheme: 'http' });
  const { mediaProxy, networkMonitor } = library.fakes;
  const sendRequest = vi.spyOn(mediaProxy, 'sendRequest');
  const getSourceFailure = vi.spyOn(mediaProxy, 'getSourceFailure').mockResolvedValue(null);
  await library.core.servers.checkStatus(library.serverId);
  const probeResponse = await sendRequest.mock.results[0].value;
  const signInResponse = await mediaProxy.sendRequest({
    ...sendRequest.mock.calls[0][0],
    serverId: library.serverId,
  });
  const startServer = () =>
    sendRequest.mockImplementation(async ({ serverId }) =>
      serverId === library.serverId ? signInResponse : probeResponse,
    );
  startServer();
  const app = await addTestPlayback(library);
  await app.updateTracks(REMOTE_TITLES, `durationMs = ${TRACK_DURATION_MS}`);

  return {
    ...app,
    getSourceFailure,
    prefetchTracks: vi.spyOn(app.core.cache, 'prefetchTracks').mockReturnValue(),
    /** Without a network event. */
    stopServer: () => sendRequest.mockRejectedValue(new LinnetError('server_unreachable', 'reset')),
    startServer,
    async setConnected(isConnected: boolean) {
      networkMonitor.store.setState({ isConnected });
      await advanceTime();
    },
    async failStream(code: ProxyFailureCode) {
      getSourceFailure.mockResolvedValueOnce({ code, fingerprint: null });
      await app.failItem();
    },
    cacheTrack: (title: string) =>
      app.updateTracks([title], `cachedCopyPath = 'cache/${title}.flac'`),
    getPlayedUrl: () => app.player.state.currentItem?.url,
  };
}
