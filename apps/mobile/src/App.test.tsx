import { mkdir, writeFile } from 'node:fs/promises';
import { createCore } from '@linnet/core';
import { LinnetError } from '@linnet/core/errors';
import { screen, waitFor } from '@testing-library/react-native';
import { buildFlacFile } from '../../../test/builders/buildFlacFile';
import {
  createAppServices,
  launchApp,
  listRowTitles,
  openTab,
  pressButton,
  resolveTemporaryPath,
} from '../../../test/ui/renderApp';

/** In fake time, which passes quickly while the screen waits for real files. */
const FILE_WAIT = { timeout: 60_000 };

async function createMusicDirectory() {
  await mkdir(resolveTemporaryPath('music/Live'), { recursive: true });
  await writeFile(resolveTemporaryPath('music/a.flac'), buildFlacFile({ title: 'Alder' }));
  await writeFile(resolveTemporaryPath('music/Live/b.flac'), buildFlacFile({ title: 'Birch' }));
  return { bookmark: resolveTemporaryPath('music') };
}

it('scans the directory that is picked with Add folder recursively', async () => {
  const services = await createAppServices();
  const directory = await createMusicDirectory();
  jest.spyOn(services.documentPicker, 'pickDirectory').mockResolvedValue(directory);
  launchApp(services);
  await screen.findByText('No music yet');

  await pressButton('Add folder');

  expect(await screen.findByText('2 songs added', {}, FILE_WAIT)).toBeOnTheScreen();
});

describe('a launch', () => {
  it('lists the songs that an earlier launch imported', async () => {
    const services = await createAppServices();
    const { bookmark } = await createMusicDirectory();
    const { scanner } = await createCore(services);
    await scanner.importFiles([{ name: 'a.flac', uri: `file://${bookmark}/a.flac`, size: null }]);

    launchApp(services);
    await openTab('Songs');

    await waitFor(() => expect(listRowTitles()).toEqual(['Alder']));
  });

  it('locks Radio after a refund', async () => {
    const services = await createAppServices();
    const { settings } = await createCore(services);
    await settings.updateSettings(await services.billing.buy());
    services.billing.store.setState({ premium: false });

    launchApp(services);
    await screen.findByText('No music yet');
    await pressButton(/^Radio/);

    expect(screen.getByRole('heading', { name: 'Linnet Premium' })).toBeOnTheScreen();
  });
});

describe('a database that fails to open', () => {
  async function launchWithOneFailure() {
    const services = await createAppServices();
    jest
      .spyOn(await services.openDatabase(), 'query')
      .mockRejectedValueOnce(new LinnetError('database_failed', 'simulated failure'));
    launchApp(services);
  }

  it('shows a message', async () => {
    await launchWithOneFailure();

    expect(await screen.findByText('Your library couldn’t be opened')).toBeOnTheScreen();
  });

  it('opens on Retry', async () => {
    await launchWithOneFailure();
    await screen.findByText('Retry');

    await pressButton('Retry');

    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });
});
