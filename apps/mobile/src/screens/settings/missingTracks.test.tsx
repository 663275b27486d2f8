import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { createCore } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  advanceTime,
  createAppServices,
  renderApp,
  resolveTemporaryPath,
  runAndSettle,
} from '../../../../../test/ui/renderApp';

const ALDER = buildFlacFile({ title: 'Alder' }, { audio: 'alder' });
const FIRST_PAGE = { offset: 0, limit: 2 };
/** In fake time, which passes quickly while the screen waits for the real file system. */
const FILE_WAIT = { timeout: 10_000 };

/** Mounts the folder "music", whose file "a.flac" is the favorite "Alder". */
async function createLibrary() {
  const services = await createAppServices();
  const core = await createCore(services);
  await mkdir(resolveTemporaryPath('music'));
  await writeFile(resolveTemporaryPath('music/a.flac'), ALDER);
  await core.roots.addFolder({ bookmark: resolveTemporaryPath('music') });
  await core.items.setFavorite(
    await core.library.listTrackReferences(DEFAULT_LIST_QUERY, FIRST_PAGE),
    true,
  );
  return {
    core,
    services,
    listTracks: () => core.library.listTracks(DEFAULT_LIST_QUERY, FIRST_PAGE),
    /** Launches the app, opens the tab, and presses each button once it appears. */
    async pressButtons(tabName: string, ...names: (string | RegExp)[]) {
      renderApp(core);
      await advanceTime(0);
      const tab = await screen.findByRole('tab', { name: tabName });
      await runAndSettle(() => fireEvent.press(tab));
      for (const name of names) {
        const [button] = await screen.findAllByRole('button', { name }, FILE_WAIT);
        await runAndSettle(() => fireEvent.press(button));
      }
    },
  };
}

it('plays a missing song whose file is back', async () => {
  const { core, services, pressButtons } = await createLibrary();
  await rm(resolveTemporaryPath('music/a.flac'));
  await core.roots.rescanFolders();
  await writeFile(resolveTemporaryPath('music/a.flac'), ALDER);

  await pressButtons('Songs', 'Favorites', /^Alder/);

  await waitFor(() => expect(services.audioPlayer.state.isPlaying).toBe(true), FILE_WAIT);
});

it('names the removed folder of a tapped favorite', async () => {
  const { core, pressButtons } = await createLibrary();
  await core.roots.removeRoot(core.roots.store.getState().roots[0].id);

  await pressButtons('Songs', 'Favorites', /^Alder/);

  expect(screen.getByText(/You removed the folder “music”/)).toBeTruthy();
});

it('offers More for a selection in Favorites', async () => {
  const { pressButtons } = await createLibrary();
  await pressButtons('Songs', 'Favorites');

  await runAndSettle(() => fireEvent(screen.getByText('Alder'), 'longPress'));

  expect(screen.getByRole('button', { name: 'More actions' })).toBeTruthy();
});

it('asks before Cleanup removes a favorite', async () => {
  const { core, pressButtons } = await createLibrary();
  await core.settings.updateSettings({ protectOnCleanup: false });
  await rm(resolveTemporaryPath('music/a.flac'));

  await pressButtons('Home', 'Settings', /^Cleanup/, 'Clean up');

  expect(screen.getByText(/1 song will also leave your favorites/)).toBeTruthy();
});

it('moves a favorite to the copy that Cleanup offers', async () => {
  const { core, listTracks, pressButtons } = await createLibrary();
  await writeFile(resolveTemporaryPath('music/b.flac'), ALDER);
  await core.roots.rescanFolders();
  await rm(resolveTemporaryPath('music/a.flac'));

  await pressButtons('Home', 'Settings', /^Cleanup/, 'Use copy', 'Replace');

  expect(await listTracks()).toMatchObject([{ isFavorite: true, missing: false }]);
});

it('asks before a folder is reconnected to a directory without its files', async () => {
  const { core, services, pressButtons } = await createLibrary();
  await rename(resolveTemporaryPath('music'), resolveTemporaryPath('other'));
  await rm(resolveTemporaryPath('other/a.flac'));
  await core.roots.rescanFolders();
  jest
    .spyOn(services.documentPicker, 'pickDirectory')
    .mockResolvedValue({ bookmark: resolveTemporaryPath('other') });

  await pressButtons('Home', /^Folders/, 'Reconnect folder');

  expect(await screen.findByText('Is this the right folder?', {}, FILE_WAIT)).toBeTruthy();
});
