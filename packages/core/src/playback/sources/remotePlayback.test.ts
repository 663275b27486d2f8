import { describe, expect, it, vi } from 'vitest';
import { startFakeWebDavServer } from '../../../../../test/webdav.fake';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createRemotePlayback } from '../../../../../test/harness/remotePlayback';
import { addTestPlayback, advanceTime } from '../../../../../test/harness/testPlayback';
import { createMockPrompts, createRemoteLibrary } from '../../../../../test/harness/testServer';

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

  it('is decoded by the proxy on iOS when it is FLAC', async () => {
    const app = await createRemotePlayback();
    app.core.services.deviceInfo = { ...app.fakes.deviceInfo, operatingSystem: 'ios' };

    await app.playTitles(['Tide']);

    expect(app.proxySources.get(app.getPlayedUrl()).decoding).not.toBeNull();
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
    app.stopServer();
    await app.core.servers.checkStatus(app.serverId);
    app.startServer();

    await app.playTitles(['Tide']);
    await advanceTime(2000);

    expect(app.getAudibleTitle()).toBe('Tide');
  });

  it('is skipped by Play on a list when its server is unreachable', async () => {
    const app = await createRemotePlayback();
    app.stopServer();
    await app.core.servers.checkStatus(app.serverId);

    app.playback.playList(app.getList(['Tide', 'A']), { isShuffled: false });
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('continues from the new address after its server was edited during a pause', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide', 'A']);
    app.playback.pause();
    vi.useRealTimers();
    vi.mocked(app.fakes.mediaProxy.sendRequest).mockRestore();
    const { url } = await startFakeWebDavServer(
      { 'Tide.flac': buildFlacFile({ title: 'Tide' }) },
      { scheme: 'http' },
    );
    await app.core.servers.editServer(app.serverId, { ...app.draft, url }, createMockPrompts(true));

    app.playback.play();

    await expect.poll(() => app.proxySources.get(app.getPlayedUrl())?.uri).toBe(`${url}Tide.flac`);
  });

  it('loses its error once a purchase has resolved the cause', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide']);
    await app.core.settings.updateSettings({ premium: false });

    await app.core.settings.updateSettings({ premium: true });

    expect(app.getState()).toMatchObject({ status: 'paused', errorCode: null });
  });

  it('loses its error after Sign in', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide']);
    await app.failStream('auth_failed');
    const { errorCode } = app.getState();
    vi.useRealTimers();
    vi.mocked(app.fakes.mediaProxy.sendRequest).mockRestore();

    await app.core.servers.editServer(app.serverId, app.draft, createMockPrompts(true));

    expect([errorCode, app.getState().errorCode]).toEqual(['auth_failed', null]);
  });

  it('loses its error after Trust', async () => {
    const library = await createRemoteLibrary({ 'Tide.flac': buildFlacFile({ title: 'Tide' }) });
    const app = await addTestPlayback(library);
    await app.playTitles(['Tide']);
    vi.useRealTimers();
    await app.server.replaceCertificate();
    await app.core.servers.reportFailure(app.serverId, {
      code: 'certificate_changed',
      fingerprint: app.server.getFingerprint(),
    });
    const { errorCode } = app.getState();

    await app.core.servers.reconnectServer(app.serverId, createMockPrompts(true));

    expect([errorCode, app.getState().errorCode]).toEqual(['certificate_changed', null]);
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
