import { describe, expect, it } from 'vitest';
import {
  CUE_ALBUM,
  CUE_IMAGE,
  CUE_TITLES,
  listPresentTrackIds,
} from '../../../../../test/harness/cueAlbum';
import { createTransferLibrary } from '../../../../../test/harness/testDownloads';
import { removeStandaloneTrack } from '../standaloneTracks';

async function downloadImage() {
  const library = await createTransferLibrary(CUE_ALBUM);
  await library.startDownloads();
  await library.waitForStates('done');
  return library;
}

describe('an image on a server', () => {
  it('is downloaded once for all of its tracks', async () => {
    const { storage, listTitlesWith } = await downloadImage();

    expect(await listTitlesWith('localCopyPath')).toEqual(CUE_TITLES);
    expect(storage.listNames('downloads')).toHaveLength(1);
  });

  it('needs a confirmation on mobile data, even for one of its tracks', async () => {
    const { core, fakes, trackIds } = await createTransferLibrary(CUE_ALBUM);
    fakes.networkMonitor.store.setState({ isCellular: true });

    expect(await core.downloads.planDownloads([trackIds[1]])).toMatchObject({
      trackCount: 3,
      needsConfirmation: true,
    });
  });

  it('keeps its download when one of its tracks is removed', async () => {
    const { core, trackIds, listTitlesWith } = await downloadImage();

    await removeStandaloneTrack(core, trackIds[1]);

    expect(await listTitlesWith('localCopyPath')).toEqual(['Dawn', 'Tide']);
  });

  it('counts as all of its tracks in the summary of a deletion', async () => {
    const { core } = await downloadImage();

    expect(await core.downloads.summarizeDownloads('all')).toMatchObject({
      copyCount: 3,
      copyBytes: CUE_IMAGE.length,
    });
  });

  it('is one queued download with all of its tracks', async () => {
    const { core, startDownloads } = await createTransferLibrary(CUE_ALBUM);
    await core.settings.updateSettings({ areDownloadsPaused: true });

    await startDownloads();

    expect(await core.downloads.getTotals()).toMatchObject({ activeCount: 1, activeTrackCount: 3 });
  });

  it('counts once in the downloaded size of its directory', async () => {
    const { core, serverId } = await downloadImage();

    expect(await core.library.getDirectoryTotals(serverId, '')).toMatchObject({
      trackCount: 3,
      downloadedBytes: CUE_IMAGE.length,
    });
  });

  it('keeps its tracks while the server fails to send its sheet', async () => {
    const { core, server, database, trackIds } = await createTransferLibrary(CUE_ALBUM);
    await database.executeBatch([{ sql: 'UPDATE files SET parserVersion = 0' }]);
    server.addFault({ method: 'GET', path: 'a.cue' }, async () => ({ status: 403 }));

    const { failures } = await core.roots.rescanRoot(core.roots.store.getState().roots[0].id);

    expect(failures).toMatchObject([{ path: 'a.cue', code: 'access_denied' }]);
    expect(await listPresentTrackIds(core)).toEqual(trackIds);
  });
});
