import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../../../test/ui/renderPlayer';

it('shows a failure in Now Playing without a toast', async () => {
  const { audioPlayer, songs, playItems } = await renderPlayer();
  audioPlayer.state.loadOutcome = 'failed';

  await playItems([songs[0]]);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn’t play “Alder”/)).toBeNull();
});
