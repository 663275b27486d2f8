import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeMediaProxy } from '../../../../dev/mediaProxy/mediaProxy.fake';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../test/builders/buildImage';
import { findTrack, listTracks } from '../../../../test/testCore';
import type { FileTree } from '../../../../test/testDirectory';
import { createConnectedServer, createRemoteLibrary } from '../../../../test/testServer';
import {
  dropAfterBytes,
  ignoreRange,
  replyWithHtml,
  replyWithStatus,
  truncateBody,
  type Fault,
} from '../../../../test/webdav.fake';
import type { Core } from '../createCore';
import { getErrorCode } from '../errors/LinnetError';
import { createTrackReference } from '../model/ItemReference';
import { SOURCE_ROOT } from '../scanner/LibrarySource';
import { playRemoteFiles } from './playRemoteFiles';

const POLL_OPTIONS = { timeout: 30_000 };
const FILES = {
  'Ana/Tide/01.flac': buildFlacFile({ title: 'Ebb' }),
  'Ana/Tide/02.flac': buildFlacFile({ title: 'Flow' }),
  'Bo/01.flac': buildFlacFile({ title: 'Harbor' }),
};

const getLocation = (path: string) => ({ path, documentId: null });
const listTitles = async (core: Core) => (await listTracks(core)).map(({ title }) => title);
const listRoots = ({ servers }: Core) => servers.scanRoots.store.getState().roots;
const listMissingPaths = async ({ database }) =>
  (await database.query('SELECT path FROM tracks WHERE missing = 1 ORDER BY path')).map(
    ({ path }) => path,
  );
const listReadPaths = ({ requests }) => [
  ...new Set(requests.filter(({ method }) => method === 'GET').map(({ path }) => path)),
];

function buildNumberedFiles(fileCount: number): FileTree {
  const titles = Array.from({ length: fileCount }, (_, index) => `${index + 1}`);
  return Object.fromEntries(titles.map((title) => [`${title}.flac`, buildFlacFile({ title })]));
}

describe('adding a server directory', () => {
  it('adds the tracks within it', async () => {
    const { core, serverId } = await createConnectedServer(FILES);

    await core.servers.scanRoots.addRoot(serverId, getLocation('Ana'));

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

      await core.servers.scanRoots.addRoot(serverId, SOURCE_ROOT);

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

  it('has at most 6 requests in flight', async () => {
    const { core, fakes, serverId } = await createConnectedServer(buildNumberedFiles(20));
    const { sendRequest } = fakes.mediaProxy;
    const inFlightCounts: number[] = [];
    let inFlightCount = 0;
    vi.spyOn(fakes.mediaProxy, 'sendRequest').mockImplementation((request) => {
      inFlightCounts.push(++inFlightCount);
      return sendRequest(request).finally(() => inFlightCount--);
    });

    await core.servers.scanRoots.addRoot(serverId, SOURCE_ROOT);

    expect(Math.max(...inFlightCounts)).toBe(6);
  });

  it.each([
    ['Ana', 'Ana/Tide'],
    ['Ana/Tide', 'Ana'],
    ['Ana', 'Ana'],
  ])('keeps one root and adds no track twice for %s and then %s', async (firstPath, secondPath) => {
    const { core, serverId, relaunchCore } = await createConnectedServer(FILES);

    await core.servers.scanRoots.addRoot(serverId, getLocation(firstPath));
    await core.servers.scanRoots.addRoot(serverId, getLocation(secondPath));

    expect(listRoots(await relaunchCore())).toMatchObject([{ path: 'Ana' }]);
    expect(await listTitles(core)).toEqual(['Ebb', 'Flow']);
  });

  it('runs one scan for two simultaneous calls', async () => {
    const { core, serverId } = await createConnectedServer(FILES);
    const addRoot = () => core.servers.scanRoots.addRoot(serverId, SOURCE_ROOT);

    const [firstResult, secondResult] = await Promise.all([addRoot(), addRoot()]);

    expect(secondResult).toBe(firstResult);
  });
});

describe('a running scan', () => {
  async function startStalledScan() {
    const { core, server, serverId } = await createConnectedServer(FILES);
    const resumeReplies = server.stallReplies({ path: 'Bo/01.flac' });
    const scan = core.servers.scanRoots.addRoot(serverId, SOURCE_ROOT);
    await server.waitForRequest({ path: 'Bo/01.flac' });
    await vi.waitUntil(async () => (await listTitles(core)).length === 2, POLL_OPTIONS);
    return { core, scan, resumeReplies };
  }

  it('reports its progress in the store', async () => {
    const { core, scan, resumeReplies } = await startStalledScan();

    const [{ progress }] = listRoots(core);
    resumeReplies();
    await scan;

    expect(progress).toMatchObject({ processedCount: 2 });
  });

  it('records its time when it completes', async () => {
    const { core, scan, resumeReplies } = await startStalledScan();

    resumeReplies();
    await scan;

    expect(listRoots(core)).toMatchObject([{ progress: null, lastScanAt: expect.any(String) }]);
  });

  it('ends on Cancel without waiting for a stalled request', async () => {
    const { core, scan } = await startStalledScan();

    core.servers.scanRoots.cancelScan(listRoots(core)[0].id);

    expect(await scan).toMatchObject({ interruption: 'cancelled' });
  });

  it('keeps its saved tracks after Cancel, and stays incomplete', async () => {
    const { core, scan } = await startStalledScan();

    core.servers.scanRoots.cancelScan(listRoots(core)[0].id);
    await scan;

    expect([await listTitles(core), listRoots(core)[0].lastScanAt]).toEqual([
      ['Ebb', 'Flow'],
      null,
    ]);
  });
});

describe('a rescan', () => {
  it('reads only new and changed files', async () => {
    const { server, rescanRoot } = await createRemoteLibrary(FILES);
    server.writeFile('Bo/01.flac', buildFlacFile({ title: 'Harbour' }));
    server.writeFile('Bo/02.flac', buildFlacFile({ title: 'Pier' }));

    await rescanRoot();

    expect(listReadPaths(server).sort()).toEqual(['Bo/01.flac', 'Bo/02.flac']);
  });

  it('keeps the id of a moved file', async () => {
    const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
    const { id } = await findTrack(core, 'Harbor');
    server.movePath('Bo', 'Archive/Bo');

    await rescanRoot();

    expect(await core.library.getTrack(id)).toMatchObject({
      path: 'Archive/Bo/01.flac',
      missing: false,
    });
  });

  it.each(['Bo/01.flac', 'Bo'])(
    'marks a track missing when a listing omits %s',
    async (deletedPath) => {
      const library = await createRemoteLibrary({ ...FILES, 'Bo/notes.txt': 'notes' });
      library.server.deletePath(deletedPath);

      await library.rescanRoot();

      expect(await listMissingPaths(library)).toEqual(['Bo/01.flac']);
    },
  );

  it('marks the tracks of a root missing when the listing of an ancestor omits it', async () => {
    const library = await createConnectedServer(FILES);
    const scanRoot = () =>
      library.core.servers.scanRoots.addRoot(library.serverId, getLocation('Ana/Tide'));
    await scanRoot();
    library.server.deletePath('Ana');

    await scanRoot();

    expect(await listMissingPaths(library)).toEqual(['Ana/Tide/01.flac', 'Ana/Tide/02.flac']);
  });

  it('marks nothing missing when a root gives 404 but its parent lists it', async () => {
    const library = await createConnectedServer(FILES);
    const scanRoot = () =>
      library.core.servers.scanRoots.addRoot(library.serverId, getLocation('Bo'));
    await scanRoot();
    library.server.addFault({ path: 'Bo' }, replyWithStatus(404));

    const { interruption } = await scanRoot();

    expect([interruption, await listMissingPaths(library)]).toEqual(['file_not_found', []]);
  });
});

describe('a fault during a rescan', () => {
  const getReportedCode = ({ interruption, failures }) => interruption ?? failures[0]?.code;

  describe.each(['', 'Ana/Tide'])('in the listing of %j', (path) => {
    it.each([
      ['a dropped connection', 'server_unreachable', dropAfterBytes(200)],
      ['truncated XML', 'listing_invalid', truncateBody],
      ['an HTML page', 'listing_invalid', replyWithHtml],
      ['a 401', 'auth_failed', replyWithStatus(401)],
      ['a 403', 'access_denied', replyWithStatus(403)],
      ['a 404', 'file_not_found', replyWithStatus(404)],
      ['a 503', 'server_error', replyWithStatus(503)],
    ])('reports %s as %s, and marks nothing missing', async (_description, expectedCode, fault) => {
      const library = await createRemoteLibrary(FILES);
      library.server.addFault({ method: 'PROPFIND', path }, fault);

      const result = await library.rescanRoot();

      expect([getReportedCode(result), await listMissingPaths(library)]).toEqual([
        expectedCode,
        [],
      ]);
    });
  });

  it.each([
    ['a dropped connection', 'server_unreachable', dropAfterBytes(10)],
    ['a 401', 'auth_failed', replyWithStatus(401)],
    ['a 500', 'server_error', replyWithStatus(500)],
    ['a deletion after the listing', 'file_not_found', replyWithStatus(404)],
    ['a truncation after the listing', 'file_io_failed', truncateBody],
  ])(
    'reports %s of a changed file as %s, and leaves its track unchanged',
    async (_description, expectedCode, fault) => {
      const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
      const tracks = await listTracks(core);
      server.writeFile('Bo/01.flac', buildFlacFile({ title: 'Harbour' }));
      server.addFault({ method: 'GET' }, fault);

      const result = await rescanRoot();

      expect([getReportedCode(result), await listTracks(core)]).toEqual([expectedCode, tracks]);
    },
  );

  it('marks nothing missing when the server stalls until the timeout', async () => {
    const library = await createRemoteLibrary(FILES);
    const mediaProxy = createFakeMediaProxy({ timeoutMs: 200 });
    onTestFinished(mediaProxy.close);
    const { servers } = await library.relaunchCore({ mediaProxy });
    library.server.stallReplies({ path: 'Ana' }, 200);

    const { interruption } = await servers.scanRoots.rescanRoot(library.rootId);

    expect([interruption, await listMissingPaths(library)]).toEqual(['server_unreachable', []]);
  });

  it('is repaired by the next rescan', async () => {
    const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
    server.writeFile('Bo/02.flac', buildFlacFile({ title: 'Pier' }));
    const removeFault = server.addFault({ method: 'GET' }, dropAfterBytes(10));
    await rescanRoot();
    removeFault();

    await rescanRoot();

    expect(await listTitles(core)).toEqual(['Ebb', 'Flow', 'Harbor', 'Pier']);
  });
});

describe('removing a scan root', () => {
  it('leaves the other root and its tracks', async () => {
    const { core, serverId, relaunchCore } = await createConnectedServer(FILES);
    await core.servers.scanRoots.addRoot(serverId, getLocation('Ana'));
    await core.servers.scanRoots.addRoot(serverId, getLocation('Bo'));

    await core.servers.scanRoots.removeRoot(listRoots(core)[0].id);

    expect(listRoots(await relaunchCore())).toMatchObject([{ path: 'Bo' }]);
    expect(await listTitles(core)).toEqual(['Harbor']);
  });

  it('keeps a playlist track as missing', async () => {
    const library = await createRemoteLibrary(FILES);
    const { id } = await findTrack(library.core, 'Harbor');
    await library.core.playlists.createPlaylist('Evening', [createTrackReference(id)]);

    await library.core.servers.scanRoots.removeRoot(library.rootId);

    expect(await listMissingPaths(library)).toEqual(['Bo/01.flac']);
  });
});

describe('the remote browser', () => {
  async function browseFiles(files: FileTree) {
    const connectedServer = await createConnectedServer(files);
    const { core, serverId } = connectedServer;
    const contents = await core.servers.listDirectory(serverId, SOURCE_ROOT);
    const list = {
      serverId,
      directoryPath: '',
      title: 'Test NAS',
      trackFiles: contents.trackFiles,
    };
    const getQueuedTitle = async ({ itemId }) => (await core.library.getTrack(itemId))?.title;
    return {
      ...connectedServer,
      contents,
      resolveFiles: (isInLibrary: boolean) =>
        core.servers.resolveTrackIds(serverId, { ...list, isInLibrary }),
      playFile: (index: number, signal = new AbortController().signal) =>
        playRemoteFiles(core, list, index, signal),
      listQueuedTitles: () =>
        Promise.all(core.playback.queueStore.getState().entries.map(getQueuedTitle)),
    };
  }

  it('lists directories and audio files in natural order, without system entries', async () => {
    const paths = [
      'Disc 10/a',
      'Disc 2/a',
      '@eaDir/a',
      '10.flac',
      '2.flac',
      '._2.flac',
      'cover.jpg',
    ];

    const { contents } = await browseFiles(Object.fromEntries(paths.map((path) => [path, ''])));

    expect(contents).toMatchObject({
      directories: [{ name: 'Disc 2' }, { name: 'Disc 10' }],
      trackFiles: [{ audio: { name: '2.flac' } }, { audio: { name: '10.flac' } }],
    });
  });

  it('rejects a deleted directory with server_path_not_found', async () => {
    const { core, serverId } = await createConnectedServer();

    await expect(core.servers.listDirectory(serverId, getLocation('Ana'))).rejects.toMatchObject({
      code: 'server_path_not_found',
    });
  });

  it.each([
    ['Ana', true],
    ['An', false],
  ])('finds a cover for the directory %s: %s', async (path, hasCover) => {
    const file = buildFlacFile({}, { cover: await buildImage('green') });
    const { core, serverId } = await createRemoteLibrary({ 'Ana/Tide/01.flac': file });

    expect((await core.servers.getDirectoryArtwork(serverId, path)) !== null).toBe(hasCover);
  });

  it('does not add a streamed file to the library', async () => {
    const { core, resolveFiles } = await browseFiles(buildNumberedFiles(1));

    await resolveFiles(false);

    expect(await listTitles(core)).toEqual([]);
  });

  it('keeps the id of a streamed file that is then added', async () => {
    const { core, resolveFiles } = await browseFiles(buildNumberedFiles(1));
    const [id] = await resolveFiles(false);

    await resolveFiles(true);

    expect(await listTracks(core)).toMatchObject([{ id }]);
  });

  it('adds a downloaded file to the library', async () => {
    const { core, serverId, resolveFiles } = await browseFiles(buildNumberedFiles(1));
    const trackIds = await resolveFiles(false);

    await core.downloads.startDownloads(await core.downloads.planDownloads(trackIds));

    await expect
      .poll(() => core.servers.getTrackTotals(serverId, ''), POLL_OPTIONS)
      .toMatchObject({ trackCount: 1, downloadedTrackIds: trackIds });
  });

  it('starts a file before the others have been read', async () => {
    const { fakes, server, playFile } = await browseFiles(buildNumberedFiles(3));
    server.stallReplies({ path: '3.flac' });

    await playFile(1);

    await expect
      .poll(() => fakes.audioPlayer.state, POLL_OPTIONS)
      .toMatchObject({ isPlaying: true, currentItem: { metadata: { title: '2' } } });
  });

  it('queues the readable files that follow the started one', async () => {
    const { playFile, listQueuedTitles } = await browseFiles({
      ...buildNumberedFiles(10),
      '4.flac': 'damaged',
    });

    await playFile(1);

    await expect
      .poll(listQueuedTitles, POLL_OPTIONS)
      .toEqual(['2', '3', '5', '6', '7', '8', '9', '10']);
  });

  it('also queues the earlier files whose tags are known', async () => {
    const { resolveFiles, playFile, listQueuedTitles } = await browseFiles(buildNumberedFiles(3));
    await resolveFiles(true);

    await playFile(1);

    await expect.poll(listQueuedTitles, POLL_OPTIONS).toEqual(['1', '2', '3']);
  });

  it('reads the rest of a large directory as playback advances', async () => {
    const { core, playFile, listQueuedTitles } = await browseFiles(buildNumberedFiles(70));
    await playFile(0);
    await expect.poll(listQueuedTitles, POLL_OPTIONS).toHaveLength(49);

    core.playback.skipToNext();

    await expect.poll(listQueuedTitles, POLL_OPTIONS).toHaveLength(55);
  });

  it('rejects an unreadable file, and leaves the queue unchanged', async () => {
    const { playFile, listQueuedTitles } = await browseFiles({ '1.flac': 'damaged' });

    const errorCode = await playFile(0).catch(getErrorCode);

    expect([errorCode, await listQueuedTitles()]).toEqual(['audio_unreadable', []]);
  });

  it('does not start a file whose signal was aborted by a later tap', async () => {
    const { playFile, listQueuedTitles } = await browseFiles(buildNumberedFiles(1));

    const errorCode = await playFile(0, AbortSignal.abort()).catch(getErrorCode);

    expect([errorCode, await listQueuedTitles()]).toEqual(['cancelled', []]);
  });
});
