import { getErrorCode } from '@linnet/core/errors';
import { getTrackUnavailability } from '@linnet/core/items';
import { SOURCE_ROOT, type ServerStatus } from '@linnet/core/sources';
import { createWebDavClient } from '../../packages/core/src/sources/webdav/protocol/webDavClient';
import { buildFlacFile } from '../builders/buildFlacFile';
import { findTrack } from './testCore';
import { createRemoteLibrary, type TestServerOptions } from './testServer';

export const DIGITS = { path: 'digits.txt', documentId: null };
export const SERVED_FILES = {
  'Tide/01.flac': buildFlacFile({ title: 'Tide' }),
  [DIGITS.path]: '0123456789',
};

/** A remote library of `SERVED_FILES`, with the requests that a test makes on its connection. */
export async function connectToServer(options?: TestServerOptions) {
  const library = await createRemoteLibrary(SERVED_FILES, options);
  const { core, fakes, serverId } = library;
  const source = core.servers.getSource(serverId);
  const track = await findTrack(core, 'Tide');
  return {
    ...library,
    source,
    client: createWebDavClient((request) => fakes.mediaProxy.sendRequest({ ...request, serverId })),
    /** Resolves with the error code, or with 'listed'. */
    browseServer: () => source.listDirectory(SOURCE_ROOT).then(() => 'listed', getErrorCode),
    getUnavailability: () => getTrackUnavailability(track, core.availability.getState()),
    openStream: async () =>
      fakes.mediaProxy.registerSource({
        uri: await source.getPlaybackUri(track),
        serverId,
        extension: 'flac',
        decoding: null,
      }),
    waitForNextStatus: () =>
      new Promise<ServerStatus>((resolve) =>
        core.servers.store.subscribe(({ servers }) => resolve(servers[0].status)),
      ),
  };
}
