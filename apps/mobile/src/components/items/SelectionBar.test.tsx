import { mkdir, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { createCore } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  advanceTime,
  createAppServices,
  pressButton,
  renderApp,
  resolveTemporaryPath,
  runAndSettle,
} from '../../../../../test/ui/renderApp';

/** Selects the imported "Alder" and the mounted "Birch", and opens the selection's menu. */
async function openSelectionMenu() {
  const core = await createCore(await createAppServices());
  await mkdir(resolveTemporaryPath('music'));
  await writeFile(resolveTemporaryPath('a.flac'), buildFlacFile({ title: 'Alder' }));
  await writeFile(resolveTemporaryPath('music/b.flac'), buildFlacFile({ title: 'Birch' }));
  await core.scanner.importFiles([
    { name: 'a.flac', uri: pathToFileURL(resolveTemporaryPath('a.flac')).href, size: null },
  ]);
  await core.roots.addFolder({ bookmark: resolveTemporaryPath('music') });

  renderApp(core);
  await advanceTime(0);
  const tab = await screen.findByRole('tab', { name: 'Songs' });
  await runAndSettle(() => fireEvent.press(tab));
  const row = await screen.findByText('Alder');
  await runAndSettle(() => fireEvent(row, 'longPress'));
  await pressButton('Select all');
  await pressButton('More actions');
  return {
    core,
    listTracks: () => core.library.listTracks(DEFAULT_LIST_QUERY, { offset: 0, limit: 2 }),
  };
}

it('plays the selection as the new queue', async () => {
  const { core } = await openSelectionMenu();

  await pressButton('Play');

  expect(core.playback.queueStore.getState().entries).toHaveLength(2);
});

it('keeps the selection when its menu is dismissed', async () => {
  await openSelectionMenu();

  await runAndSettle(() =>
    fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true })),
  );

  expect(screen.getByText('2 selected')).toBeTruthy();
});

it('makes every selected song a favorite', async () => {
  const { listTracks } = await openSelectionMenu();

  await pressButton('Favorite');

  expect(await listTracks()).toMatchObject([{ isFavorite: true }, { isFavorite: true }]);
});

it('deletes only the imported songs of a selection', async () => {
  const { listTracks } = await openSelectionMenu();

  await pressButton('Delete 1 imported song');
  await pressButton('Delete');
  await screen.findByText('1 song deleted');

  expect(await listTracks()).toMatchObject([{ title: 'Birch' }]);
});
