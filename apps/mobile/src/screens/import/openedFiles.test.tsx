import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { NATIVE_UI, runAndSettle } from '../../../../../test/ui/renderApp';
import { renderHome } from '../../../../../test/ui/renderRadio';

const SONG = buildFlacFile({ title: 'Tide' });
const STATION_LIST = Buffer.from('#EXTM3U\n#EXTINF:-1,Jazz\nhttp://radio.test/jazz');
const BACKUP = readFileSync(require.resolve('../../../../../test/fixtures/backupVersion1.json'));
const WAIT_OPTIONS = { timeout: 50_000 };

async function renderWithOpenedFiles({ premium = false } = {}) {
  const subscribeToOpenedFiles = jest.fn();
  const app = await renderHome({ premium }, { documentPicker: { subscribeToOpenedFiles } });
  const { fileStorage } = app.fakes;

  async function createFile(name, bytes) {
    await fileStorage.writeFile(`opened/${name}`, bytes);
    return { name, uri: fileStorage.getUri(`opened/${name}`), size: null };
  }

  async function openFile(name, bytes) {
    const file = await createFile(name, bytes);
    await runAndSettle(() => subscribeToOpenedFiles.mock.lastCall[0]([file]));
  }

  /** Waits for the end of the import, because an unfinished one would block the next test's. */
  async function importTrack() {
    await openFile('Tide.flac', SONG);
    await screen.findByText('Import summary', {}, WAIT_OPTIONS);
  }

  const getLoadedTitle = () => app.fakes.audioPlayer.state.currentItem?.metadata.title;
  return { ...app, createFile, openFile, importTrack, getLoadedTitle };
}

it('plays an opened song', async () => {
  const app = await renderWithOpenedFiles();

  await app.importTrack();

  await waitFor(() => expect(app.getLoadedTitle()).toBe('Tide'), WAIT_OPTIONS);
});

it('shows the import summary of an opened song', async () => {
  const app = await renderWithOpenedFiles();

  await app.openFile('Tide.flac', SONG);

  expect(await screen.findByText('Import summary', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('plays an opened song that the library already has', async () => {
  const app = await renderWithOpenedFiles();
  await app.core.scanner.importFiles([await app.createFile('Earlier.flac', SONG)]);

  await app.importTrack();

  await waitFor(() => expect(app.getLoadedTitle()).toBe('Tide'), WAIT_OPTIONS);
});

it('keeps the display on while the progress of an import is shown', async () => {
  const setKeepAwake = jest.spyOn(NATIVE_UI, 'setKeepAwake');
  const app = await renderWithOpenedFiles();

  await app.openFile('Tide.flac', SONG);

  await waitFor(() => expect(setKeepAwake).toHaveBeenLastCalledWith(false), WAIT_OPTIONS);
  expect(setKeepAwake).toHaveBeenNthCalledWith(1, true);
});

it('previews an opened station list', async () => {
  const app = await renderWithOpenedFiles({ premium: true });

  await app.openFile('stations.m3u', STATION_LIST);

  expect(await screen.findByText('Jazz', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('previews an opened backup', async () => {
  const app = await renderWithOpenedFiles();

  await app.openFile('backup.json', BACKUP);

  expect(
    await screen.findByRole('button', { name: 'Restore backup' }, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});
