import { createPlayableList } from '@linnet/core/items';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { enterText, NATIVE_UI, pressByRole, runAndSettle } from '../../../../../test/ui/renderApp';
import {
  createServerApp,
  pressButtons,
  SERVER_WAIT,
} from '../../../../../test/ui/renderWithServer';

const FIRST_PAGE = { offset: 0, limit: 3 };

/** Builds a file of 10 kB. */
const buildTrackFile = (title: string) =>
  buildFlacFile({ title, album: 'Live', artist: 'Ana' }, { audio: Buffer.alloc(10_000, title) });

const FILES = {
  'Live/CD1/1.flac': buildTrackFile('Alder'),
  'Live/CD1/2.flac': buildTrackFile('Birch'),
  'Live/CD2/1.flac': buildTrackFile('Cedar'),
};

const findText = (text: string | RegExp) => screen.findByText(text, {}, SERVER_WAIT);

function waitForDownloadCount({ downloads }, copyCount: number) {
  return waitFor(
    async () => expect(await downloads.summarizeDownloads('all')).toMatchObject({ copyCount }),
    SERVER_WAIT,
  );
}

async function createScannedApp() {
  const app = await createServerApp(FILES);
  const { downloads, library } = app.core;
  await app.scanServer();
  const songs = await library.listTrackReferences(DEFAULT_LIST_QUERY, FIRST_PAGE);
  const downloadTracks = async (items: typeof songs) =>
    downloads.startDownloads(await downloads.planDownloads(items.map(({ itemId }) => itemId)));
  return { ...app, songs, downloadTracks };
}

describe('a stream that lost the network', () => {
  async function renderWaitingPlayer() {
    const { core, fakes, songs, renderScreen } = await createScannedApp();
    await core.settings.updateSettings({ cacheSizeBytes: 0 });
    await renderScreen('About');
    await runAndSettle(() => core.playback.playListFrom(createPlayableList('Live', songs), 0));
    await screen.findByRole('button', { name: 'Pause' }, SERVER_WAIT);
    await runAndSettle(() => fakes.networkMonitor.store.setState({ isConnected: false }));
    await pressButtons('Next');
    return within(screen.getByLabelText('Mini player'));
  }

  it('is shown as waiting in the mini player', async () => {
    const miniPlayer = await renderWaitingPlayer();

    expect(miniPlayer.getByText('Waiting for network')).toBeOnTheScreen();
  });

  it('is shown as waiting in Now Playing', async () => {
    const miniPlayer = await renderWaitingPlayer();

    await runAndSettle(() => fireEvent.press(miniPlayer.getByText('Birch')));

    expect(
      within(screen.getByLabelText('Now Playing')).getByText('Waiting for network'),
    ).toBeOnTheScreen();
  });
});

describe('the cache settings', () => {
  it('save the chosen size', async () => {
    const { core, renderScreen } = await createServerApp(FILES);
    await renderScreen('Settings');

    await pressButtons(/^Cache size/);
    await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name: '5 GB' })));

    expect(core.settings.store.getState().cacheSizeBytes).toBe(5e9);
  });

  it('turn off prefetch on mobile data', async () => {
    const { core, renderScreen } = await createServerApp(FILES);
    await renderScreen('Settings');

    await runAndSettle(() =>
      fireEvent.press(screen.getByRole('switch', { name: /^Load ahead/, checked: true })),
    );

    expect(core.settings.store.getState().prefetchOnCellular).toBe(false);
  });

  it('clear the cache', async () => {
    const { core, songs, renderScreen } = await createScannedApp();
    await renderScreen('Settings');
    core.cache.prefetchTracks([songs[0].itemId]);
    await screen.findAllByText('10 kB', {}, SERVER_WAIT);
    core.cache.prefetchTracks([]);

    await pressButtons(/^Clear cache/);
    await findText('Cache cleared');

    expect(await core.downloads.measureStorageUsage()).toMatchObject({ cachedBytes: 0 });
  });
});

it('shares the log from About', async () => {
  const shareText = jest.spyOn(NATIVE_UI, 'shareText');
  const { core, renderScreen } = await createServerApp(FILES);
  core.log.recordEvent('the scan failed');
  await renderScreen('About');

  await pressButtons(/^Problem log/, 'Share log');

  expect(shareText).toHaveBeenCalledWith('Linnet log', expect.stringContaining('the scan failed'));
});

describe('Downloads', () => {
  it('asks about mobile data with the size of the unfinished songs only', async () => {
    const { core, fakes, songs, downloadTracks, renderScreen } = await createScannedApp();
    await downloadTracks([songs[0]]);
    await waitForDownloadCount(core, 1);
    fakes.networkMonitor.store.setState({ isConnected: false });
    await downloadTracks(songs);
    fakes.networkMonitor.store.setState({ isConnected: true, isCellular: true });
    await renderScreen('Downloads');

    await pressButtons(/^Use mobile data/);

    expect(screen.getByLabelText('Use mobile data?')).toHaveTextContent(/2 songs will use 20 kB/);
  });

  it('continues after Sign in with a changed password', async () => {
    const { core, server, songs, downloadTracks, renderScreen } = await createScannedApp();
    server.account.password = 'second';
    await downloadTracks(songs);
    await renderScreen('Downloads');

    await pressButtons(/^Sign in/);
    fireEvent.changeText(await screen.findByLabelText('Password', {}, SERVER_WAIT), 'second');
    await pressButtons('Sign in');

    await waitForDownloadCount(core, 3);
  });

  it('says when the trip is on the phone', async () => {
    const { renderScreen } = await createScannedApp();
    await renderScreen('Downloads');

    await pressButtons('Fill for a trip', /^Download 1 album/);

    expect(await findText('Your trip is on this phone')).toBeOnTheScreen();
  });
});

describe('a first scan on mobile data', () => {
  it.each([
    ['Scan now', /3 songs added/],
    ['On Wi-Fi', 'Waiting for Wi-Fi'],
  ])('asks first, and after %s shows %s', async (answer, expectedText) => {
    const { fakes, serverId, renderScreen } = await createServerApp(FILES);
    fakes.networkMonitor.store.setState({ isCellular: true });
    await renderScreen('RemoteBrowser', { serverId, path: '', documentId: null });
    await pressButtons('Add to library');
    const dialog = within(screen.getByLabelText('Scan on mobile data?'));

    await runAndSettle(() => fireEvent.press(dialog.getByRole('button', { name: answer })));

    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

describe('a directory of disc directories', () => {
  it('plays the songs of all discs', async () => {
    const { core, serverId, renderScreen } = await createServerApp(FILES);
    await renderScreen('RemoteBrowser', { serverId, path: 'Live', documentId: null });

    await pressButtons('Play');
    await findText('Alder');

    await waitFor(
      () => expect(core.playback.queueStore.getState().entries).toHaveLength(3),
      SERVER_WAIT,
    );
  });

  it('downloads the songs of all discs', async () => {
    const { core, serverId, renderScreen } = await createServerApp(FILES);
    await renderScreen('RemoteBrowser', { serverId, path: 'Live', documentId: null });

    await pressButtons('Download');

    await waitForDownloadCount(core, 3);
  });
});

it('says that removing a root deletes its missing songs', async () => {
  const { server, serverId, scanServer, renderScreen } = await createScannedApp();
  server.deletePath('Live/CD1/2.flac');
  await scanServer();
  await renderScreen('Server', { serverId });

  await pressButtons('Remove');

  expect(
    await findText(/2 songs will leave your library\. 1 missing song will be removed for good/),
  ).toBeOnTheScreen();
});

it('keeps several selected albums on the phone', async () => {
  const { core, scanServer, renderScreen } = await createServerApp({
    ...FILES,
    'Studio/1.flac': buildFlacFile({ title: 'Elm', album: 'Studio', artist: 'Ana' }),
  });
  await scanServer();
  await renderScreen('About');
  await pressByRole('tab', 'Albums');
  await runAndSettle(() => fireEvent(screen.getByRole('button', { name: /^Live/ }), 'longPress'));
  await pressButtons('Select albums');
  await pressByRole('checkbox', /^Studio/);

  await pressButtons('Keep on this phone');
  await waitForDownloadCount(core, 4);

  await waitFor(
    () => expect(screen.getAllByLabelText(/^On this phone/)).toHaveLength(2),
    SERVER_WAIT,
  );
});

describe('a server', () => {
  it('lists its folders after the password that a 401 asked for', async () => {
    const { core, fakes, server, serverId, renderScreen } = await createServerApp(FILES);
    await fakes.secretStore.deleteSecret(core.servers.store.getState().servers[0].passwordRef);
    await renderScreen('Server', { serverId });
    await pressButtons('Browse files');
    await screen.findByLabelText('Password', {}, SERVER_WAIT);

    await enterText('Password', server.account.password);
    await pressButtons('Sign in');

    expect(await screen.findByRole('button', { name: 'Live' }, SERVER_WAIT)).toBeOnTheScreen();
  });

  it('shows the songs of a folder as in the library after Add to library', async () => {
    const { serverId, renderScreen } = await createServerApp(FILES);
    await renderScreen('RemoteBrowser', { serverId, path: 'Live/CD1', documentId: null });

    await pressButtons('Add to library');

    await waitFor(
      () => expect(screen.getAllByLabelText('In your library')).toHaveLength(2),
      SERVER_WAIT,
    );
  });

  it('counts its songs in the confirmation of its removal', async () => {
    const { serverId, renderScreen } = await createScannedApp();
    await renderScreen('Server', { serverId });

    await pressButtons('Remove server');

    expect(await findText(/3 songs will leave/)).toBeOnTheScreen();
  });

  it('is removed after the confirmation', async () => {
    const { renderScreen } = await createScannedApp();
    await renderScreen('Servers');
    await pressButtons(/^Test NAS/, 'Remove server');
    await findText(/songs will leave/);

    await pressButtons('Remove');

    expect(await findText('No servers yet')).toBeOnTheScreen();
  });
});

it('keeps the text of the server form when the question after Back is declined', async () => {
  const { renderScreen } = await createServerApp(FILES);
  await renderScreen('Servers');
  await pressButtons('Add server');
  fireEvent.changeText(screen.getByLabelText('WebDAV address'), 'https://nas.test/music');

  await pressButtons('Back', 'Keep editing');

  expect(screen.getByLabelText('WebDAV address')).toHaveDisplayValue('https://nas.test/music');
});
