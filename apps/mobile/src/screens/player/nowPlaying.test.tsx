import { fireEvent, screen } from '@testing-library/react-native';
import { VirtualizedList } from 'react-native';
import { pressButton, runAndSettle } from '../../../../../test/ui/renderApp';
import { renderPlayer } from '../../../../../test/ui/renderPlayer';
import { ListRow } from '../../components/ui/ListRow';

jest.mock('../../components/ui/ListRow', () => {
  const actualModule = jest.requireActual('../../components/ui/ListRow');
  return { ...actualModule, ListRow: jest.fn(actualModule.ListRow) };
});

const TIMED_LYRICS = '[00:00.00]one\n[00:10.00]two\n[00:20.00]three';

afterEach(() => jest.restoreAllMocks());

describe('a progress update', () => {
  it('renders the seek bar again, but not the songs, the lyrics or the queue', async () => {
    const renderList = jest.spyOn(VirtualizedList.prototype, 'render');
    const renderRow = jest.mocked(ListRow);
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

describe('a sheet that is still opening', () => {
  it('ignores the second tap of a double tap', async () => {
    await renderPlayer();
    fireEvent.press(screen.getByRole('button', { name: 'Sleep timer' }));

    await pressButton('Dismiss');

    expect(screen.getByText('End of current track')).toBeOnTheScreen();
  });
});
