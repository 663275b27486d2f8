import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  advanceTime,
  NATIVE_UI,
  pressButton,
  runAndSettle,
} from '../../../../../test/ui/renderApp';
import { renderPlayer, swipeToLyrics } from '../../../../../test/ui/renderPlayer';

const TIMED_LYRICS = '[00:00.00]one\n[00:10.00]two\n[00:20.00]three';
const DUET_LYRICS = '[00:00]v1:<00:00>Stay <00:02>here<00:06>\n[00:04]v2: Go';

afterEach(() => jest.restoreAllMocks());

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
