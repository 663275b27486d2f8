import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { createCore } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  createAppServices,
  enterText,
  listRowTitles,
  pressButton,
  renderApp,
  resolveTemporaryPath,
  runAndSettle,
} from '../../../../../test/ui/renderApp';

const SONGS = [
  { title: 'Ebb', artist: 'Ana', genre: 'Jazz' },
  { title: 'Flow', artist: 'Ana', genre: 'Folk' },
];
const FIRST_PAGE = { offset: 0, limit: SONGS.length };
const MIX = '#EXTINF:200,Ana - Flow (Live)\nGone.flac\nEbb.flac';

async function createPickedFile(name, content) {
  const path = resolveTemporaryPath(name);
  await writeFile(path, content);
  return { name, uri: pathToFileURL(path).href, size: content.length };
}

/** Renders the Playlists tab over `SONGS`, with a picker that gives Mix.m3u. */
async function renderPlaylists() {
  const mixFile = await createPickedFile('Mix.m3u', MIX);
  const services = await createAppServices();
  const documentPicker = {
    ...services.documentPicker,
    pickFiles: async () => [mixFile],
    saveTextFile: jest.fn(async () => true),
  };
  const core = await createCore({ ...services, documentPicker });
  await core.scanner.importFiles(
    await Promise.all(
      SONGS.map((tags) => createPickedFile(`${tags.title}.flac`, buildFlacFile(tags))),
    ),
  );
  renderApp(core);
  const tab = await screen.findByRole('tab', { name: 'Playlists' });
  await runAndSettle(() => fireEvent.press(tab));
  return { core, documentPicker };
}

async function renderImportedMix() {
  const app = await renderPlaylists();
  const importFiles = jest.spyOn(app.core.scanner, 'importFiles');
  await pressButton('Import M3U or PLS');
  await runAndSettle(() => importFiles.mock.results[0].value);
  await pressButton(/1 of 2 songs found/);
  return app;
}

describe('an imported playlist', () => {
  it('replaces an unresolved entry with the song that Find song suggests', async () => {
    await renderImportedMix();
    await pressButton(/Not found/);
    await screen.findByRole('button', { name: 'Flow' });

    await pressButton('Flow');

    expect(screen.getByRole('button', { name: 'Options for Flow' })).toBeOnTheScreen();
  });

  it('plays a song that follows an unresolved entry from its index among the playable ones', async () => {
    const { core } = await renderImportedMix();
    const playListFrom = jest.spyOn(core.playback, 'playListFrom').mockReturnValue();

    await pressButton(/^Ebb/);

    expect(playListFrom.mock.calls[0][1]).toBe(0);
  });

  it('is exported through the save dialog', async () => {
    const { documentPicker } = await renderImportedMix();
    await pressButton('More options');

    await pressButton('Export as M3U8');

    expect(documentPicker.saveTextFile).toHaveBeenCalledWith({
      name: 'Mix.m3u8',
      text: expect.stringContaining('Ana - Ebb\nEbb.flac'),
    });
  });
});

it('warns about a playlist name that is in use', async () => {
  const { core } = await renderPlaylists();
  await runAndSettle(() => core.playlists.createPlaylist('Mix'));
  await pressButton('New playlist');

  await enterText('Playlist name', 'mix');

  expect(screen.getByText('You already have a playlist with this name.')).toBeOnTheScreen();
});

describe('the smart playlist editor', () => {
  async function renderNewRule(fieldLabel) {
    await renderPlaylists();
    await pressButton('Smart playlist');
    await enterText('Playlist name', 'Evenings');
    await pressButton('Add rule');
    await pressButton(fieldLabel);
  }

  async function renderJazzRule() {
    await renderNewRule('Genre');
    await runAndSettle(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Jazz' })));
    await pressButton('Done');
  }

  it('counts the matching songs before saving', async () => {
    await renderJazzRule();

    expect(screen.getByText('1 song')).toBeOnTheScreen();
  });

  it('opens the new playlist with its rules', async () => {
    await renderJazzRule();

    await pressButton('Create');

    expect(await screen.findByText('Genre is Jazz')).toBeOnTheScreen();
  });

  it('marks an incomplete rule instead of saving', async () => {
    await renderNewRule('Year');

    await pressButton('Create');

    expect(screen.getByText('Enter a whole number in each box.')).toBeOnTheScreen();
  });
});

describe('a playlist', () => {
  async function renderPlaylist() {
    const { core } = await renderPlaylists();
    const songs = await core.library.listTrackReferences(DEFAULT_LIST_QUERY, FIRST_PAGE);
    await runAndSettle(() => core.playlists.createPlaylist('Evening', songs));
    await pressButton(/^Evening/);
  }

  it('gets a removed song back with Undo', async () => {
    await renderPlaylist();
    await pressButton('Options for Ebb');
    await pressButton('Remove from playlist');
    await waitFor(() => expect(listRowTitles()).toEqual(['Flow']));

    await pressButton('Undo');

    await waitFor(() => expect(listRowTitles()).toEqual(['Ebb', 'Flow']));
  });

  it('is deleted after confirmation', async () => {
    await renderPlaylist();

    await pressButton('More options');
    await pressButton('Delete playlist');
    await pressButton('Delete');

    expect(await screen.findByText('No playlists yet')).toBeOnTheScreen();
  });
});
