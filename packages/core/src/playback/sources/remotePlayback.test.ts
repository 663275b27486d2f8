import { describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { addTestPlayback, advanceTime } from '../../../../../test/harness/testPlayback';
import { createRemoteLibrary } from '../../../../../test/harness/testServer';

/** The tracks "Tide" and "Wren" are on a server. */
async function createRemotePlayback() {
  const files = {
    'Tide.flac': buildFlacFile({ title: 'Tide' }),
    'Wren.flac': buildFlacFile({ title: 'Wren' }),
  };
  return addTestPlayback(await createRemoteLibrary(files, { scheme: 'http' }));
}

describe('a remote track', () => {
  it('streams undecoded through the proxy', async () => {
    const app = await createRemotePlayback();

    await app.playTitles(['Tide']);

    expect(app.proxySources.get(app.player.state.currentItem.url)).toEqual({
      uri: expect.stringMatching(/^http:.*\/Tide\.flac$/),
      serverId: app.serverId,
      extension: 'flac',
      decoding: null,
    });
  });

  it('plays its local copy offline and after a refund', async () => {
    const app = await createRemotePlayback();
    await app.updateTracks(['Wren'], "localCopyPath = 'downloads/wren.flac'");
    app.fakes.networkMonitor.store.setState({ isConnected: false });
    await app.core.settings.updateSettings({ premium: false });

    await app.playTitles(['Tide', 'Wren']);

    expect(app.player.state.currentItem.url).toMatch(/^file:.*downloads\/wren\.flac$/);
  });

  it('keeps playing its buffered audio when the network is lost', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide']);

    app.fakes.networkMonitor.store.setState({ isConnected: false });
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('Tide');
  });

  it('updates the status of its server when the stream fails', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide']);
    vi.spyOn(app.fakes.mediaProxy, 'getSourceFailure').mockResolvedValue({
      code: 'auth_failed',
      fingerprint: null,
    });

    await app.failItem();

    expect(app.getServerStatus()).toBe('auth_failed');
  });

  it('probes its unreachable server when the user plays it', async () => {
    const app = await createRemotePlayback();
    vi.useRealTimers();
    app.server.setReachable(false);
    await app.core.servers.checkStatus(app.serverId);
    app.server.setReachable(true);

    app.playback.playListFrom(app.getList(['Tide']), 0);

    await expect.poll(app.getAudibleTitle).toBe('Tide');
  });

  it('is skipped without a probe by Play on a list when its server is unreachable', async () => {
    const app = await createRemotePlayback();
    vi.useRealTimers();
    app.server.setReachable(false);
    await app.core.servers.checkStatus(app.serverId);
    app.server.setReachable(true);

    app.playback.playList(app.getList(['Tide', 'A']), { isShuffled: false });

    await expect.poll(app.getAudibleTitle).toBe('A');
  });

  it('stops when the certificate of its server changes', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide', 'A']);

    await app.core.servers.reportFailure(app.serverId, {
      code: 'certificate_changed',
      fingerprint: 'ab'.repeat(32),
    });

    expect(app.player.state.currentItem).toBeNull();
    expect(app.getState().errorCode).toBe('certificate_changed');
  });

  it('stops after a refund', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide']);

    await app.core.settings.updateSettings({ premium: false });

    expect(app.proxySources.size).toBe(0);
    expect(app.getState().errorCode).toBe('premium_required');
  });
});
