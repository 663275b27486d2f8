import { describe, expect, it } from 'vitest';
import { CUE_ALBUM, CUE_TITLES } from '../../../../../test/harness/cueAlbum';
import { importFileTree } from '../../../../../test/harness/taggedLibrary';
import { createTestCore } from '../../../../../test/harness/testCore';
import { addTestPlayback } from '../../../../../test/harness/testPlayback';
import { createConnectedServer, createLocation } from '../../../../../test/harness/testServer';
import { playRemoteFiles } from '../unreadFiles/playRemoteFiles';

async function playCueTracks(startIndex: number) {
  const testCore = await createTestCore();
  await importFileTree(testCore.core, CUE_ALBUM);
  const app = await addTestPlayback(testCore);
  await app.playTitles(CUE_TITLES, startIndex);
  return app;
}

describe('a CUE track', () => {
  it('is decoded from its range, even in a format that the OS plays', async () => {
    const { proxySources, player } = await playCueTracks(2);

    expect(proxySources.get(player.state.currentItem.url).decoding).toEqual({
      durationMs: 180_000,
      sampleRange: { start: 6_615_000, end: null, sampleRate: 44_100 },
    });
  });

  it('shows its own title and duration on the lock screen', async () => {
    const { player } = await playCueTracks(1);

    expect(player.state.currentItem.metadata).toMatchObject({ title: 'Noon', durationMs: 90_000 });
  });

  it('has the next track of its image preloaded', async () => {
    const { proxySources, player } = await playCueTracks(0);

    expect(proxySources.get(player.state.nextItem.url).decoding.sampleRange).toMatchObject({
      start: 2_646_000,
      end: 6_615_000,
    });
  });
});

it('queues every track of an image that is tapped in the server browser', async () => {
  const { core, serverId } = await createConnectedServer(CUE_ALBUM);
  const { trackFiles } = await core.remoteBrowser.listDirectory(serverId, createLocation(''));
  const list = { serverId, directoryPath: '', title: 'Harbor', trackFiles };

  await playRemoteFiles(core, list, 0);

  await expect.poll(() => core.playback.queueStore.getState().entries).toHaveLength(3);
});
