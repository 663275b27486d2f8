import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { findTrack, listTitles, listTracks } from '../../../../../test/harness/testCore';
import {
  createMockPrompts,
  createConnectedServer,
  createRemoteLibrary,
  createTestServer,
} from '../../../../../test/harness/testServer';
import { startFakeWebDavServer } from '../../../../../test/webdav.fake';
import { createTrackReference } from '../../context';
import { getErrorCode } from '../../errors';
import { createPlayableList } from '../../items';
import { SOURCE_ROOT } from '../LibrarySource';

const FILES = { 'Tide/01.flac': buildFlacFile({ title: 'Tide' }) };

describe('editing a server', () => {
  it('keeps the tracks when the URL changes', async () => {
    const { core, serverId, draft, rescanRoot } = await createRemoteLibrary(FILES);
    const tracks = await listTracks(core);
    const movedServer = await startFakeWebDavServer(FILES);

    await core.servers.editServer(
      serverId,
      { ...draft, url: movedServer.url, password: null },
      createMockPrompts(true),
    );
    await rescanRoot();

    expect(await listTracks(core)).toEqual(tracks);
  });

  it('streams from the new URL', async () => {
    const { core, serverId, draft } = await createRemoteLibrary(FILES);
    const movedServer = await startFakeWebDavServer(FILES);

    await core.servers.editServer(
      serverId,
      { ...draft, url: movedServer.url, password: null },
      createMockPrompts(true),
    );

    const uri = await core.servers
      .getSource(serverId)
      .getPlaybackUri(await findTrack(core, 'Tide'));
    expect(uri).toBe(`${movedServer.url}Tide/01.flac`);
  });

  it('sends the saved password to a new origin only after a confirmation', async () => {
    const { core, serverId, draft } = await createConnectedServer(FILES);
    const otherServer = await startFakeWebDavServer(FILES);
    const options = createMockPrompts(true);
    options.prompts.confirmSavedPassword.mockResolvedValue(false);

    const errorCode = await core.servers
      .editServer(serverId, { ...draft, url: otherServer.url, password: null }, options)
      .catch(getErrorCode);

    expect([errorCode, otherServer.countCredentialRequests()]).toEqual(['new_origin_declined', 0]);
  });

  it.each([
    [false, 'server_files_not_found'],
    [true, 'saved'],
  ])(
    'asks about an address without the tracks, and for %s ends as %s',
    async (answer, expected) => {
      const { core, serverId, draft } = await createRemoteLibrary(FILES);

      const outcome = await core.servers
        .editServer(serverId, { ...draft, url: `${draft.url}Tide` }, createMockPrompts(answer))
        .then(() => 'saved', getErrorCode);

      expect(outcome).toBe(expected);
    },
  );

  it('refuses an away address without the tracks', async () => {
    const { core, serverId, draft } = await createRemoteLibrary(FILES);
    const fallbackUrls = [`${draft.url}Tide`];

    const edit = core.servers.editServer(
      serverId,
      { ...draft, fallbackUrls },
      createMockPrompts(true),
    );

    await expect(edit).rejects.toMatchObject({ code: 'server_files_not_found' });
  });

  it('renames a server that is unreachable', async () => {
    const { core, server, serverId, draft } = await createConnectedServer();
    server.setReachable(false);

    const { name } = await core.servers.editServer(
      serverId,
      { ...draft, name: 'Attic', password: null },
      createMockPrompts(true),
    );

    expect(name).toBe('Attic');
  });

  it('keeps the working password when the new one is rejected', async () => {
    const { core, serverId, draft } = await createConnectedServer(FILES);

    await core.servers
      .editServer(serverId, { ...draft, password: 'incorrect' }, createMockPrompts(true))
      .catch(getErrorCode);

    expect(
      (await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT)).directories,
    ).toHaveLength(1);
  });

  it('deletes the previous password', async () => {
    const { core, fakes, server, serverId, draft } = await createConnectedServer();
    server.account.password = 'renewed';

    await core.servers.editServer(
      serverId,
      { ...draft, password: 'renewed' },
      createMockPrompts(true),
    );

    expect([...fakes.secretStore.values.values()]).toEqual(['renewed']);
  });

  it('deletes the password together with the username', async () => {
    const { core, fakes, server, serverId, draft } = await createConnectedServer();
    server.allowAnonymousAccess();

    await core.servers.editServer(
      serverId,
      { ...draft, username: '', password: null },
      createMockPrompts(true),
    );

    expect(fakes.secretStore.values.size).toBe(0);
  });
});

describe('removing a server', () => {
  it('deletes it with its scan roots and tracks', async () => {
    const { core, serverId, relaunchCore } = await createRemoteLibrary(FILES);

    await core.roots.removeServer(serverId);

    const { roots, servers } = await relaunchCore();
    expect({
      ...servers.store.getState(),
      ...roots.store.getState(),
      tracks: await listTracks(core),
    }).toEqual({ servers: [], roots: [], tracks: [] });
  });

  it('deletes its password', async () => {
    const { core, fakes, serverId } = await createConnectedServer();

    await core.roots.removeServer(serverId);

    expect(fakes.secretStore.values.size).toBe(0);
  });

  it('keeps a favorite as missing', async () => {
    const { core, serverId } = await createRemoteLibrary(FILES);
    const { id } = await findTrack(core, 'Tide');
    await core.items.setFavorite([createTrackReference(id)], true);

    await core.roots.removeServer(serverId);

    expect(await core.library.getTrack(id)).toMatchObject({ isFavorite: true, missing: true });
  });

  it('relinks a kept favorite when the server is added again', async () => {
    const { core, serverId, draft } = await createRemoteLibrary(FILES);
    const { id } = await findTrack(core, 'Tide');
    await core.items.setFavorite([createTrackReference(id)], true);
    await core.roots.removeServer(serverId);

    const addedServer = await core.servers.addServer(draft, createMockPrompts(true));
    await core.roots.addServerDirectory(addedServer.id, SOURCE_ROOT);

    expect(await listTracks(core)).toMatchObject([{ id, isFavorite: true, missing: false }]);
  });

  async function removeServerWithDownload() {
    const library = await createRemoteLibrary(FILES);
    const { downloads, roots } = library.core;
    const { id: trackId } = await findTrack(library.core, 'Tide');
    await downloads.startDownloads(await downloads.planDownloads([trackId]));
    await expect.poll(downloads.getTotals).toMatchObject({ doneCount: 1 });
    await roots.removeServer(library.serverId);
    return { ...library, trackId };
  }

  it('leaves a download playable', async () => {
    const { core, fakes, trackId } = await removeServerWithDownload();

    core.playback.playListFrom(createPlayableList('Songs', [createTrackReference(trackId)]), 0);

    await expect.poll(() => fakes.audioPlayer.state.isPlaying).toBe(true);
  });

  it('does not duplicate a kept download when the server is added again', async () => {
    const { core, draft, trackId } = await removeServerWithDownload();

    const addedServer = await core.servers.addServer(draft, createMockPrompts(true));
    await core.roots.addServerDirectory(addedServer.id, SOURCE_ROOT);

    expect(await listTracks(core)).toMatchObject([
      { id: trackId, localCopyPath: expect.any(String) },
    ]);
  });

  it('cancels its running scan', async () => {
    const { core, server, serverId } = await createConnectedServer(FILES);
    server.stallReplies({ method: 'GET' });
    const scan = core.roots.addServerDirectory(serverId, SOURCE_ROOT);
    await server.waitForRequest({ method: 'GET' });

    await core.roots.removeServer(serverId);

    expect(await scan).toMatchObject({ interruption: 'cancelled', addedCount: 0 });
  });
});

describe('a restored server', () => {
  async function restoreTestServer() {
    const testServer = await createTestServer(FILES);
    const { core, server, draft } = testServer;
    const restoredServer = {
      ...draft,
      endpoints: [{ baseUrl: server.url, authScheme: 'basic' as const }],
    };
    const serverId = await core.servers.restoreServer(restoredServer);
    await core.roots.restoreServerRoot(serverId, SOURCE_ROOT);
    await core.runLaunchTasks();
    return { ...testServer, restoredServer, serverId };
  }

  it('is not added twice', async () => {
    const { core, restoredServer, serverId } = await restoreTestServer();

    expect(await core.servers.restoreServer(restoredServer)).toBe(serverId);
  });

  it('gets no request until its certificate is trusted', async () => {
    const { core, server, serverId, draft } = await restoreTestServer();
    const options = createMockPrompts(false);

    await core.servers.editServer(serverId, draft, options).catch(getErrorCode);

    expect(options.prompts.confirmCertificate.mock.calls).toMatchObject([
      [{ previousTrust: null }],
    ]);
    expect(server.requests).toEqual([]);
  });

  it('has its roots scanned after the sign-in', async () => {
    const { core, serverId, draft } = await restoreTestServer();

    await core.servers.editServer(serverId, draft, createMockPrompts(true));

    await expect.poll(() => listTitles(core)).toEqual(['Tide']);
  });
});
