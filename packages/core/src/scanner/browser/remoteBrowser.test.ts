import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import { bufferCurrentItem } from '../../../../../test/harness/bufferCurrentItem';
import { listTitles, listTracks } from '../../../../../test/harness/testCore';
import type { FileTree } from '../../../../../test/harness/testDirectory';
import {
  buildNumberedFiles,
  createConnectedServer,
  createLocation,
  createRemoteLibrary,
} from '../../../../../test/harness/testServer';
import { getErrorCode } from '../../errors';
import { playRemoteFiles } from '../../playback';
import { SOURCE_ROOT } from '../../sources';
import { isStandaloneTrack, removeStandaloneTrack } from '../../transfers';

describe('the remote browser', () => {
  async function browseFiles(files: FileTree) {
    const connectedServer = await createConnectedServer(files);
    const { core, serverId } = connectedServer;
    const contents = await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT);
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
        core.remoteBrowser.resolveTrackIds(serverId, { ...list, isInLibrary }),
      playFile: (index: number) => playRemoteFiles(core, list, index),
      listQueuedTitles: () =>
        Promise.all(core.playback.queueStore.getState().entries.map(getQueuedTitle)),
    };
  }

  it('treats a file that was added on its own as standalone', async () => {
    const { core, resolveFiles } = await browseFiles(buildNumberedFiles(1));
    await resolveFiles(true);
    const [track] = await listTracks(core);

    expect(await isStandaloneTrack(core, track)).toBe(true);
  });

  it('does not treat a file in a scan root as standalone', async () => {
    const { core } = await createRemoteLibrary(buildNumberedFiles(1));
    const [track] = await listTracks(core);

    expect(await isStandaloneTrack(core, track)).toBe(false);
  });

  it('removes a standalone track together with its download', async () => {
    const { core, resolveFiles } = await browseFiles(buildNumberedFiles(1));
    const [trackId] = await resolveFiles(true);
    await core.downloads.startDownloads(await core.downloads.planDownloads([trackId]));

    await removeStandaloneTrack(core, trackId);

    expect(await listTitles(core)).toEqual([]);
    expect(await core.downloads.getTotals()).toMatchObject({ activeCount: 0, doneCount: 0 });
  });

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

    await expect(
      core.remoteBrowser.listDirectory(serverId, createLocation('Ana')),
    ).rejects.toMatchObject({
      code: 'server_path_not_found',
    });
  });

  it.each([
    ['Ana', true],
    ['An', false],
  ])('finds a cover for the directory %s: %s', async (path, hasCover) => {
    const file = buildFlacFile({}, { cover: await buildImage('green') });
    const { core, serverId } = await createRemoteLibrary({ 'Ana/Tide/01.flac': file });

    expect((await core.library.getDirectoryArtwork(serverId, path)) !== null).toBe(hasCover);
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
      .poll(() => core.library.getDirectoryTotals(serverId, ''))
      .toMatchObject({ trackCount: 1, downloadedTrackIds: trackIds });
  });

  it('starts a file before the others have been read', async () => {
    const { fakes, server, playFile } = await browseFiles(buildNumberedFiles(3));
    server.stallReplies({ path: '3.flac' });

    await playFile(1);

    await expect
      .poll(() => fakes.audioPlayer.state)
      .toMatchObject({ isPlaying: true, currentItem: { metadata: { title: '2' } } });
  });

  it('queues the readable files that follow the started one', async () => {
    const { fakes, playFile, listQueuedTitles } = await browseFiles({
      ...buildNumberedFiles(10),
      '4.flac': 'damaged',
    });

    await playFile(1);
    await bufferCurrentItem(fakes.audioPlayer);

    await expect.poll(listQueuedTitles).toEqual(['2', '3', '5', '6', '7', '8', '9', '10']);
  });

  it('also queues the earlier files whose tags are known', async () => {
    const { resolveFiles, playFile, listQueuedTitles } = await browseFiles(buildNumberedFiles(3));
    await resolveFiles(true);

    await playFile(1);

    await expect.poll(listQueuedTitles).toEqual(['1', '2', '3']);
  });

  it('reads the rest of a large directory as playback advances', async () => {
    const { fakes, core, playFile, listQueuedTitles } = await browseFiles(buildNumberedFiles(70));
    await playFile(0);
    await bufferCurrentItem(fakes.audioPlayer);
    await expect.poll(listQueuedTitles).toHaveLength(49);

    core.playback.skipToNext();
    await expect.poll(() => fakes.audioPlayer.state.currentItem?.metadata.title).toBe('2');
    await bufferCurrentItem(fakes.audioPlayer);

    await expect.poll(listQueuedTitles).toHaveLength(55);
  });

  it('rejects an unreadable file, and leaves the queue unchanged', async () => {
    const { playFile, listQueuedTitles } = await browseFiles({ '1.flac': 'damaged' });

    const errorCode = await playFile(0).catch(getErrorCode);

    expect([errorCode, await listQueuedTitles()]).toEqual(['audio_unreadable', []]);
  });

  it('cancels the earlier of two taps', async () => {
    const { playFile } = await browseFiles(buildNumberedFiles(2));

    const errorCodes = await Promise.all(
      [0, 1].map((index) => playFile(index).catch(getErrorCode)),
    );

    expect(errorCodes).toEqual(['cancelled', undefined]);
  });
});

describe('a directory that holds only discs', () => {
  it('resolves the tracks of every disc in order', async () => {
    const { core, serverId } = await createConnectedServer({
      'CD10/01.flac': buildFlacFile({ title: 'Anchor' }),
      'CD2/01.flac': buildFlacFile({ title: 'Buoy' }),
      'Scans/back.txt': '',
    });
    const { discs } = await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT);
    const trackFiles = await core.remoteBrowser.listDiscFiles(serverId, discs);

    const trackIds = await core.remoteBrowser.resolveTrackIds(serverId, {
      directoryPath: '',
      trackFiles,
      isInLibrary: false,
    });

    expect(await Promise.all(trackIds.map(core.library.getTrack))).toMatchObject([
      { title: 'Buoy' },
      { title: 'Anchor' },
    ]);
  });
});
