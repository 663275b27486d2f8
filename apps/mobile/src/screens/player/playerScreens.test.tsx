import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, VirtualizedList } from 'react-native';
import {
  advanceTime,
  NATIVE_UI,
  pressButton,
  runAndSettle,
} from '../../../../../test/ui/renderApp';
import { renderPlayer, swipeToLyrics } from '../../../../../test/ui/renderPlayer';
import * as listRowModule from '../../components/ui/ListRow';

const TIMED_LYRICS = '[00:00.00]one\n[00:10.00]two\n[00:20.00]three';
const DUET_LYRICS = '[00:00]v1:<00:00>Stay <00:02>here<00:06>\n[00:04]v2: Go';

afterEach(() => jest.restoreAllMocks());

function listQueueTitles() {
  return screen
    .queryAllByRole('button', { name: /^Reorder / })
    .map((handle) => handle.props['aria-label'].replace('Reorder ', ''));
}

describe('a progress update', () => {
  it('renders the seek bar again, but not the songs, the lyrics or the queue', async () => {
    const renderList = jest.spyOn(VirtualizedList.prototype, 'render');
    const renderRow = jest.spyOn(listRowModule, 'ListRow');
    const { audioPlayer } = await renderPlayer({ lyricsText: TIMED_LYRICS });
    await pressButton('Queue');
    const getRenderCounts = () => [renderList.mock.calls.length, renderRow.mock.calls.length];
    const initialRenderCounts = getRenderCounts();

    await runAndSettle(() => audioPlayer.advancePosition(5000));

    expect(screen.getByText('0:05', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(initialRenderCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(initialRenderCounts);
  });
});

describe('Now Playing', () => {
  it('marks the song as a favorite', async () => {
    await renderPlayer();

    await pressButton('Add to Favorites');

    expect(screen.getByRole('button', { name: 'Remove from Favorites' })).toBeOnTheScreen();
  });

  it('names a skipped song in a toast', async () => {
    const { audioPlayer } = await renderPlayer();

    await runAndSettle(() => audioPlayer.sendItemEvent('failed'));

    expect(screen.getByText(/^Couldn’t play “Alder”/)).toBeOnTheScreen();
  });

  it('cycles through the repeat modes', async () => {
    await renderPlayer();

    await pressButton('Repeat off');
    await pressButton('Repeat all');
    await pressButton('Repeat one');

    expect(screen.getByRole('button', { name: 'Repeat off' })).toBeOnTheScreen();
  });

  it('lets a screen reader seek in steps of 10 s', async () => {
    const { audioPlayer } = await renderPlayer();
    const event = { nativeEvent: { actionName: 'increment' } };

    await runAndSettle(() =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', event),
    );

    expect(audioPlayer.state.positionMs).toBe(10_000);
  });

  it('opens the screen of the artist', async () => {
    await renderPlayer();

    await runAndSettle(() => fireEvent.press(screen.getByRole('link', { name: 'Ana' })));

    expect(await screen.findAllByRole('heading', { name: 'Ana' })).not.toHaveLength(0);
  });

  it('closes when the queue becomes empty', async () => {
    const { core } = await renderPlayer();

    await runAndSettle(core.playback.clearQueue);

    expect(screen.queryByLabelText('Now Playing')).not.toBeOnTheScreen();
  });

  it('replaces the seek bar with a LIVE badge for a station', async () => {
    const { playStation } = await renderPlayer();

    await playStation();

    expect(screen.getByText('LIVE')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });

  it('plays a failed song again with Retry', async () => {
    const { audioPlayer, songs, playItems } = await renderPlayer();
    audioPlayer.state.loadOutcome = 'failed';
    await playItems([songs[0]]);
    audioPlayer.state.loadOutcome = 'ready';

    await pressButton('Retry');

    expect(audioPlayer.state.isPlaying).toBe(true);
  });
});

describe('the lyrics page', () => {
  it('reads "No lyrics" for a file that has only headers', async () => {
    await renderPlayer({ lyricsText: '[ar:Ana]\n' });

    await swipeToLyrics();

    expect(screen.getByText('No lyrics')).toBeOnTheScreen();
  });

  it('seeks to a tapped line', async () => {
    const { audioPlayer } = await renderPlayer({ lyricsText: TIMED_LYRICS });
    await swipeToLyrics();

    await pressButton('three');

    expect(audioPlayer.state.positionMs).toBe(20_000);
  });

  it('names a line with word times by its whole text', async () => {
    await renderPlayer({ lyricsText: DUET_LYRICS });

    await swipeToLyrics();

    expect(screen.getByRole('button', { name: 'Stay here', selected: true })).toBeOnTheScreen();
  });

  it.each([
    [5000, true],
    [7000, false],
  ])(
    'at %i ms of a duet, shows the overlapped line as current: %s',
    async (positionMs, selected) => {
      const { audioPlayer } = await renderPlayer({ lyricsText: DUET_LYRICS });
      await swipeToLyrics();

      await runAndSettle(() => audioPlayer.advancePosition(positionMs));

      expect(screen.getByRole('button', { name: 'Stay here', selected })).toBeOnTheScreen();
    },
  );

  it('aligns the second voice to the right', async () => {
    await renderPlayer({ lyricsText: DUET_LYRICS });

    await swipeToLyrics();

    expect(screen.getByText('Go')).toHaveStyle({ textAlign: 'right' });
  });

  it('keeps the screen awake only while lyrics are shown', async () => {
    const setKeepAwake = jest.spyOn(NATIVE_UI, 'setKeepAwake');
    const { core } = await renderPlayer({ lyricsText: TIMED_LYRICS });
    const callCountOnCover = setKeepAwake.mock.calls.length;

    await swipeToLyrics();
    await runAndSettle(core.playback.skipToNext);

    expect(callCountOnCover).toBe(0);
    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('follows the song again 3 s after manual scrolling', async () => {
    const { audioPlayer } = await renderPlayer({ lyricsText: TIMED_LYRICS });
    await swipeToLyrics();
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    fireEvent(screen.getByText('one'), 'scrollBeginDrag');
    await runAndSettle(() => audioPlayer.advancePosition(10_000));
    fireEvent(screen.getByText('one'), 'scrollEndDrag', { nativeEvent: {} });

    await advanceTime(2999);
    const suspendedCallCount = scrollToOffset.mock.calls.length;
    await advanceTime(1);

    expect(suspendedCallCount).toBe(0);
    expect(scrollToOffset).toHaveBeenCalledTimes(1);
  });
});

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

describe('the sleep timer sheet', () => {
  it('starts a preset, whose countdown appears in the toolbar', async () => {
    await renderPlayer();
    await pressButton('Sleep timer');

    await pressButton('15 minutes');
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Sleep timer, 14:58' })).toBeOnTheScreen();
  });

  it('starts a timer that the mini player shows', async () => {
    await renderPlayer();
    await pressButton('Sleep timer');

    await pressButton('End of current track');

    const miniPlayer = within(
      screen.getByLabelText('Mini player', { includeHiddenElements: true }),
    );
    expect(miniPlayer.getByText('End of track', { includeHiddenElements: true })).toBeTruthy();
  });

  it('cancels a timer', async () => {
    await renderPlayer();
    await pressButton('Sleep timer');
    await pressButton('End of current track');
    await pressButton('Sleep timer, End of track');

    await pressButton('Cancel timer');

    expect(screen.getByRole('timer')).toHaveTextContent(/^Off/);
  });

  it('disables "End of current track" for a station', async () => {
    const { playStation } = await renderPlayer();
    await playStation();

    await pressButton('Sleep timer');

    expect(screen.getByRole('button', { name: 'End of current track' })).toBeDisabled();
  });
});

describe('a sheet that is still opening', () => {
  it('ignores the second tap of a double tap', async () => {
    await renderPlayer();
    fireEvent.press(screen.getByRole('button', { name: 'Sleep timer' }));

    await pressButton('Dismiss');

    expect(screen.getByText('End of current track')).toBeOnTheScreen();
  });
});
