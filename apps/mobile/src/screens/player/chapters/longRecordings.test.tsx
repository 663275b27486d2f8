import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, runAndSettle } from '../../../../../../test/ui/renderApp';
import { renderPlayer } from '../../../../../../test/ui/renderPlayer';

const BOOK_TAGS = {
  genre: 'Audiobook',
  CHAPTER001: '00:00:00.000',
  CHAPTER001NAME: 'Ebb',
  CHAPTER002: '00:02:00.000',
};

describe('an audiobook', () => {
  it('plays a chapter that is chosen from the list', async () => {
    const { audioPlayer } = await renderPlayer({ tags: BOOK_TAGS });

    await pressButton('Chapters, Ebb, 1 of 2 · 2 min left');
    await pressButton(/^2.*Chapter 2|^Chapter 2/);

    expect(audioPlayer.state).toMatchObject({ positionMs: 120_000, isPlaying: true });
  });

  it('marks a chapter on the seek bar', async () => {
    await renderPlayer({ tags: BOOK_TAGS });

    fireEvent(screen.getByLabelText('Position'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    expect(screen.getByTestId('chapter-mark')).toHaveStyle({ left: 199 });
  });

  it('has jump buttons', async () => {
    const { audioPlayer } = await renderPlayer({ tags: BOOK_TAGS });

    await pressButton('Forward 30 seconds');
    await pressButton('Back 15 seconds');

    expect(audioPlayer.state.positionMs).toBe(15_000);
  });

  it('changes only its own speed', async () => {
    const { core } = await renderPlayer({ tags: BOOK_TAGS });
    await pressButton('Speed, 1×');

    await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name: '1.25×' })));
    await pressButton('Lower book and podcast speed');

    expect(core.settings.store.getState()).toMatchObject({ audiobookSpeed: 1.2, musicSpeed: 1 });
  });

  it('offers End of chapter in the sleep timer', async () => {
    await renderPlayer({ tags: BOOK_TAGS });
    await pressButton('Sleep timer');

    await pressButton('End of chapter');

    expect(screen.getByRole('button', { name: 'Sleep timer, Chapter end' })).toBeOnTheScreen();
  });

  it('shows the time left in its row', async () => {
    const { core, audioPlayer } = await renderPlayer({ tags: BOOK_TAGS });
    await runAndSettle(() => audioPlayer.advancePosition(70_000));

    await runAndSettle(core.playback.clearQueue);
    await runAndSettle(() => fireEvent.press(screen.getByRole('tab', { name: 'Songs' })));

    expect(screen.getByText('2 min left')).toBeOnTheScreen();
  });
});
