import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { bufferCurrentItem } from '../../../../../test/harness/bufferCurrentItem';
import { createListedServer } from '../../../../../test/harness/listedServer';
import { FIRST_PAGE, getItemTitles } from '../../../../../test/harness/seededCore';
import type { FileTree } from '../../../../../test/harness/testDirectory';
import { buildNumberedFiles } from '../../../../../test/harness/testServer';
import { createTrackReference } from '../../context';
import { createPlayableList, loadAllItems } from '../../items';
import { createDirectoryPlayableList, playDirectory, playDirectoryFrom } from './playDirectory';

/** Long enough for a request to the fake server to arrive. */
const QUIET_PERIOD_MS = 300;
const NUMBERS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12', '13', '14'];

/** Opens the top directory of a server whose scan was cancelled before it read a file. */
async function openDirectory(files: FileTree) {
  const listedServer = await createListedServer(files);
  const { core, serverId, cancelScan } = listedServer;
  await cancelScan();
  const location = { sourceId: serverId, path: '' };
  const getList = async () => ({
    ...(await core.directories.getDirectory(location)),
    title: 'NAS',
  });
  const getEntry = async (index: number) =>
    (await core.directories.listEntries(location, FIRST_PAGE))[index];
  return {
    ...listedServer,
    playAll: async (isShuffled = false) => playDirectory(core, await getList(), { isShuffled }),
    playFrom: async (index: number) =>
      playDirectoryFrom(core, await getList(), await getEntry(index)),
    readEntry: async (index: number) =>
      core.scanner.resolveEntries(serverId, [await getEntry(index)]),
    loadItems: async () => loadAllItems(createDirectoryPlayableList(core, await getList())),
    listQueuedTitles: () => getItemTitles(core, core.playback.queueStore.getState().entries),
  };
}

describe('playDirectory', () => {
  it('queues the own files, then each subdirectory', async () => {
    const { fakes, playAll, listQueuedTitles } = await openDirectory({
      ...buildNumberedFiles(7),
      'A/1.flac': buildFlacFile({ title: 'Anchor' }),
    });

    await playAll();
    await bufferCurrentItem(fakes.audioPlayer);

    await expect.poll(listQueuedTitles).toEqual([...NUMBERS.slice(0, 7), 'Anchor']);
  });

  it('starts the first file before the second has been read', async () => {
    const { fakes, server, playAll } = await openDirectory(buildNumberedFiles(2));
    server.stallReplies({ path: '2.flac' });

    await playAll();

    await expect
      .poll(() => fakes.audioPlayer.state)
      .toMatchObject({ isPlaying: true, currentItem: { metadata: { title: '1' } } });
  });

  it('skips an unreadable first file', async () => {
    const { playAll, listQueuedTitles } = await openDirectory({
      ...buildNumberedFiles(2),
      '1.flac': 'damaged',
    });

    await playAll();

    await expect.poll(listQueuedTitles).toEqual(['2']);
  });

  it('queues each file once in a shuffle', async () => {
    const { fakes, playAll, listQueuedTitles } = await openDirectory(buildNumberedFiles(14));

    await playAll(true);
    await bufferCurrentItem(fakes.audioPlayer);

    await expect.poll(async () => (await listQueuedTitles()).sort()).toEqual([...NUMBERS].sort());
  });

  it('shuffles the files after the first', async () => {
    const { fakes, playAll, listQueuedTitles } = await openDirectory(buildNumberedFiles(14));

    await playAll(true);
    await bufferCurrentItem(fakes.audioPlayer);

    await expect.poll(listQueuedTitles).toHaveLength(14);
    expect((await listQueuedTitles()).slice(-8)).not.toEqual(NUMBERS.slice(-8));
  });

  it('queues only the read files while offline', async () => {
    const { fakes, readEntry, playAll, listQueuedTitles } = await openDirectory(
      buildNumberedFiles(3),
    );
    await readEntry(1);
    fakes.networkMonitor.store.setState({ isConnected: false });

    await playAll();

    await expect.poll(listQueuedTitles).toEqual(['2']);
  });

  it('rejects with offline when no file has been read', async () => {
    const { fakes, playAll } = await openDirectory(buildNumberedFiles(1));
    fakes.networkMonitor.store.setState({ isConnected: false });

    await expect(playAll()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('playDirectoryFrom', () => {
  it('plays the tapped file before the others have been read', async () => {
    const { fakes, server, playFrom } = await openDirectory(buildNumberedFiles(3));
    server.stallReplies({ path: '3.flac' });

    await playFrom(1);

    await expect
      .poll(() => fakes.audioPlayer.state)
      .toMatchObject({ isPlaying: true, currentItem: { metadata: { title: '2' } } });
  });

  it('reads no other file while the tapped one has no audio buffered', async () => {
    const { fakes, server, playFrom } = await openDirectory(buildNumberedFiles(3));
    fakes.audioPlayer.state.loadOutcome = 'buffering';
    server.requests.length = 0;

    await playFrom(0);
    await setTimeout(QUIET_PERIOD_MS);

    const readPaths = server.requests.filter(({ method }) => method === 'GET');
    expect(new Set(readPaths.map(({ path }) => path))).toEqual(new Set(['1.flac']));
  });

  it('reads only one batch ahead while the playing stream is starved', async () => {
    const { playFrom, listQueuedTitles } = await openDirectory(buildNumberedFiles(14));

    await playFrom(0);
    await expect.poll(listQueuedTitles).toHaveLength(7);
    await setTimeout(QUIET_PERIOD_MS);

    expect(await listQueuedTitles()).toHaveLength(7);
  });

  it('does not replace a list that was started while the file was being read', async () => {
    const { core, server, readEntry, playFrom } = await openDirectory(buildNumberedFiles(2));
    const laterItems = (await readEntry(0)).map(createTrackReference);
    const resumeReads = server.stallReplies({ path: '2.flac' });
    const earlierTap = playFrom(1);
    await expect.poll(() => server.requests.at(-1)?.path).toBe('2.flac');

    core.playback.playListFrom(createPlayableList('Songs', laterItems), 0);
    resumeReads();

    await expect(earlierTap).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('queues the earlier read files and all later files', async () => {
    const { readEntry, playFrom, listQueuedTitles } = await openDirectory(buildNumberedFiles(4));
    await readEntry(0);

    await playFrom(2);

    await expect.poll(listQueuedTitles).toEqual(['1', '3', '4']);
  });

  it('queues the earlier unread files too while shuffle is on', async () => {
    const { core, playFrom, listQueuedTitles } = await openDirectory(buildNumberedFiles(2));
    core.playback.setShuffle(true);

    await playFrom(1);

    await expect.poll(listQueuedTitles).toEqual(['2', '1']);
  });

  it('continues after all tracks of a tapped CUE image', async () => {
    const { fakes, playFrom, listQueuedTitles } = await openDirectory({
      'a.flac': buildFlacFile({}, { durationMs: 120_000 }),
      'a.cue': `FILE "a.flac" WAVE
        TRACK 01 AUDIO\nTITLE "One"\nINDEX 01 00:00:00
        TRACK 02 AUDIO\nTITLE "Two"\nINDEX 01 01:00:00`,
      'b.flac': buildFlacFile({ title: 'Buoy' }),
    });

    await playFrom(0);
    await bufferCurrentItem(fakes.audioPlayer);

    await expect.poll(listQueuedTitles).toEqual(['One', 'Two', 'Buoy']);
  });

  it('rejects an unreadable file with its cause', async () => {
    const { playFrom } = await openDirectory({ 'a.flac': 'damaged' });

    await expect(playFrom(0)).rejects.toMatchObject({ code: 'audio_unreadable' });
  });
});

describe('createDirectoryPlayableList', () => {
  it('reads the unread files of a small directory', async () => {
    const { core, loadItems } = await openDirectory(buildNumberedFiles(3));

    expect(await getItemTitles(core, await loadItems())).toEqual(['1', '2', '3']);
  });

  it('rejects more than 100 unread files instead of omitting them', async () => {
    const { loadItems } = await openDirectory(buildNumberedFiles(101));

    await expect(loadItems()).rejects.toMatchObject({ code: 'too_many_unread_files' });
  });
});
