import { describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import { findTrack, listMissingPaths, listTitles } from '../../../../../test/harness/testCore';
import {
  buildNumberedFiles,
  createConnectedServer,
  createLocation,
  createRemoteLibrary,
} from '../../../../../test/harness/testServer';
import { ignoreRange, type Fault } from '../../../../../test/webdav.fake';
import { createTrackReference } from '../../context';
import type { Core } from '../../createCore';
import { SOURCE_ROOT } from '../../sources';

const FILES = {
  'Ana/Tide/01.flac': buildFlacFile({ title: 'Ebb' }),
  'Ana/Tide/02.flac': buildFlacFile({ title: 'Flow' }),
  'Bo/01.flac': buildFlacFile({ title: 'Harbor' }),
};

const listRoots = ({ roots }: Core) => roots.store.getState().roots;

describe('adding a server directory', () => {
  it('adds the tracks within it', async () => {
    const { core, serverId } = await createConnectedServer(FILES);

    await core.roots.addServerDirectory(serverId, createLocation('Ana'));

    expect(await listTitles(core)).toEqual(['Ebb', 'Flow']);
  });

  it('reads tags, the cover file and sidecar lyrics', async () => {
    const { core, serverId } = await createRemoteLibrary({
      'Tide/01.flac': buildFlacFile({ title: 'Ebb', artist: 'Ana' }),
      'Tide/01.lrc': '[00:01.00]One\n\n[00:05.00]Two',
      'Tide/cover.jpg': await buildImage('green'),
    });

    expect(await findTrack(core, 'Ebb')).toMatchObject({
      sourceType: 'webdav',
      sourceId: serverId,
      path: 'Tide/01.flac',
      artist: 'Ana',
      artworkPath: expect.any(String),
      lyricsText: '[00:01.00]One\n\n[00:05.00]Two',
      lyricsTimed: true,
    });
  });

  it.each<[string, Fault]>([
    ['honors', (request, getReply) => getReply(request)],
    ['ignores', ignoreRange],
  ])(
    'reads under 500 kB of a 10 MB file from a server that %s Range',
    async (_description, fault) => {
      const file = buildFlacFile({ title: 'Ebb' }, { audio: Buffer.alloc(10_000_000) });
      const { core, fakes, server, serverId } = await createConnectedServer({ '01.flac': file });
      server.addFault({ method: 'GET' }, fault);
      const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');

      await core.roots.addServerDirectory(serverId, SOURCE_ROOT);

      const receivedBytes = sendRequest.mock.settledResults.reduce(
        (sum, { value }) => sum + value.body.length,
        0,
      );
      expect(await listTitles(core)).toEqual(['Ebb']);
      expect(receivedBytes).toBeLessThan(500_000);
    },
  );

  it.each([
    'Prelude in C#.flac',
    'a%20b.flac',
    'a+b.flac',
    'R&B.flac',
    'Cafe\u0301.flac',
    '[Live] 100%?/ a.flac',
  ])('gives %j a URL that streams it', async (path) => {
    const file = buildFlacFile({ title: 'Ebb' });
    const { core, fakes, serverId } = await createRemoteLibrary({ [path]: file });

    const uri = await core.servers.getSource(serverId).getPlaybackUri(await findTrack(core, 'Ebb'));

    const response = await fetch(
      await fakes.mediaProxy.registerSource({ uri, serverId, extension: 'flac', decoding: null }),
    );
    expect(Buffer.from(await response.arrayBuffer())).toEqual(file);
  });

  it('reads with at most 20 requests in flight', async () => {
    const { core, fakes, serverId } = await createConnectedServer(buildNumberedFiles(30));
    const { sendRequest } = fakes.mediaProxy;
    const inFlightCounts: number[] = [];
    let inFlightCount = 0;
    vi.spyOn(fakes.mediaProxy, 'sendRequest').mockImplementation((request) => {
      inFlightCounts.push(++inFlightCount);
      return sendRequest(request).finally(() => inFlightCount--);
    });

    await core.roots.addServerDirectory(serverId, SOURCE_ROOT);

    expect(Math.max(...inFlightCounts)).toBe(20);
  });

  it.each([
    ['Ana', 'Ana/Tide'],
    ['Ana/Tide', 'Ana'],
    ['Ana', 'Ana'],
  ])('keeps one root and adds no track twice for %s and then %s', async (firstPath, secondPath) => {
    const { core, serverId, relaunchCore } = await createConnectedServer(FILES);

    await core.roots.addServerDirectory(serverId, createLocation(firstPath));
    await core.roots.addServerDirectory(serverId, createLocation(secondPath));

    expect(listRoots(await relaunchCore())).toMatchObject([{ path: 'Ana' }]);
    expect(await listTitles(core)).toEqual(['Ebb', 'Flow']);
  });

  it('adds one root for two simultaneous calls', async () => {
    const { core, serverId } = await createConnectedServer(FILES);
    const addRoot = () => core.roots.addServerDirectory(serverId, SOURCE_ROOT);

    await Promise.all([addRoot(), addRoot()]);

    expect(listRoots(core)).toHaveLength(1);
  });
});

describe('a running scan', () => {
  async function startStalledScan() {
    const { core, server, serverId } = await createConnectedServer(FILES);
    const resumeReplies = server.stallReplies({ path: 'Bo/01.flac' });
    const scan = core.roots.addServerDirectory(serverId, SOURCE_ROOT);
    await server.waitForRequest({ path: 'Bo/01.flac' });
    await expect.poll(() => listTitles(core)).toHaveLength(2);
    return { core, scan, resumeReplies };
  }

  it('reports its progress in the store', async () => {
    const { core, scan, resumeReplies } = await startStalledScan();

    const [progress] = Object.values(core.roots.progressStore.getState());
    resumeReplies();
    await scan;

    expect(progress).toMatchObject({ processedCount: 2, totalCount: 3 });
  });

  it('records its time when it completes', async () => {
    const { core, scan, resumeReplies } = await startStalledScan();

    resumeReplies();
    await scan;

    expect(listRoots(core)).toMatchObject([{ lastScanAt: expect.any(String) }]);
  });

  it('ends on Cancel without waiting for a stalled request', async () => {
    const { core, scan } = await startStalledScan();

    core.roots.cancelScan(listRoots(core)[0].id);

    expect(await scan).toMatchObject({ interruption: 'cancelled' });
  });

  it('keeps its saved tracks after Cancel', async () => {
    const { core, scan } = await startStalledScan();

    core.roots.cancelScan(listRoots(core)[0].id);
    await scan;

    expect(await listTitles(core)).toEqual(['Ebb', 'Flow']);
  });

  it('stays incomplete after Cancel', async () => {
    const { core, scan } = await startStalledScan();

    core.roots.cancelScan(listRoots(core)[0].id);
    await scan;

    expect(listRoots(core)[0].lastScanAt).toBeNull();
  });
});

describe('removing a scan root', () => {
  it('leaves the other root and its tracks', async () => {
    const { core, serverId, relaunchCore } = await createConnectedServer(FILES);
    await core.roots.addServerDirectory(serverId, createLocation('Ana'));
    await core.roots.addServerDirectory(serverId, createLocation('Bo'));

    await core.roots.removeRoot(listRoots(core)[0].id);

    expect(listRoots(await relaunchCore())).toMatchObject([{ path: 'Bo' }]);
    expect(await listTitles(core)).toEqual(['Harbor']);
  });

  it('first counts the missing tracks that it will delete', async () => {
    const { core, server, serverId, rescanRoot } = await createRemoteLibrary(FILES);
    await core.items.setFavorite([createTrackReference((await findTrack(core, 'Ebb')).id)], true);
    server.deletePath('Ana');
    await rescanRoot();

    expect(await core.roots.countMissingTracks(serverId, '')).toBe(1);
  });

  it('keeps a playlist track as missing', async () => {
    const library = await createRemoteLibrary(FILES);
    const { id } = await findTrack(library.core, 'Harbor');
    await library.core.playlists.createPlaylist('Evening', [createTrackReference(id)]);

    await library.core.roots.removeRoot(library.rootId);

    expect(await listMissingPaths(library)).toEqual(['Bo/01.flac']);
  });
});
