import { screen, within } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../../../test/ui/renderApp';
import { renderPlayer } from '../../../../../test/ui/renderPlayer';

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
