import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, runAndSettle } from '../../../../../test/ui/renderApp';
import { renderPlayer } from '../../../../../test/ui/renderPlayer';

afterEach(() => jest.restoreAllMocks());

function listQueueTitles() {
  return screen
    .queryAllByRole('button', { name: /^Reorder / })
    .map((handle) => handle.props['aria-label'].replace('Reorder ', ''));
}

describe('the queue sheet', () => {
  it.each([
    ['Remove Birch', ['Alder', 'Cedar']],
    ['Clear', ['Alder']],
  ])('can undo "%s"', async (buttonName, expectedTitles) => {
    await renderPlayer();
    await pressButton('Queue');
    await pressButton(buttonName);
    const titlesBeforeUndo = listQueueTitles();

    await pressButton('Undo');

    expect(titlesBeforeUndo).toEqual(expectedTitles);
    expect(listQueueTitles()).toEqual(['Alder', 'Birch', 'Cedar']);
  });

  it('plays a tapped entry while playback is paused', async () => {
    const { audioPlayer } = await renderPlayer();
    await pressButton('Pause');
    await pressButton('Queue');

    await pressButton(/^Cedar/);

    expect(audioPlayer.state).toMatchObject({
      isPlaying: true,
      currentItem: { metadata: { title: 'Cedar' } },
    });
  });

  it('removes one song on a double tap', async () => {
    await renderPlayer();
    await pressButton('Queue');

    fireEvent.press(screen.getByRole('button', { name: 'Remove Birch' }));
    await pressButton('Remove Cedar');

    expect(listQueueTitles()).toEqual(['Alder', 'Cedar']);
  });

  it('keeps a song that has played', async () => {
    const { audioPlayer } = await renderPlayer();
    await pressButton('Queue');

    await runAndSettle(audioPlayer.finishItem);

    expect(listQueueTitles()).toEqual(['Alder', 'Birch', 'Cedar']);
  });

  it('says how many of the next minutes are on the phone', async () => {
    const { core } = await renderPlayer();
    jest
      .spyOn(core.playback, 'getOfflineCoverage')
      .mockResolvedValue({ durationMs: 47 * 60_000, reachesQueueEnd: false });

    await pressButton('Queue');

    expect(await screen.findByText('Next 47 min are on this phone')).toBeOnTheScreen();
  });

  it('loads only the first page of 50,000 entries', async () => {
    const { core, songs, playItems } = await renderPlayer();
    await playItems(Array(50_000).fill(songs[0]));
    const getItems = jest.spyOn(core.items, 'getItems');

    await pressButton('Queue');

    expect(screen.getByText('50,000 songs · 49,999 up next')).toBeOnTheScreen();
    expect(getItems.mock.calls.flat(2)).toHaveLength(20);
  });

  it('saves every entry as a playlist', async () => {
    const { core, songs } = await renderPlayer();
    const createPlaylist = jest.spyOn(core.playlists, 'createPlaylist');
    await pressButton('Queue');
    await pressButton('Save as playlist');
    fireEvent.changeText(screen.getByLabelText('Playlist name'), 'Trees');

    await pressButton('Create');

    expect(createPlaylist.mock.calls).toMatchObject([['Trees', songs]]);
  });
});
