import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openTab, pressButton, runAndSettle } from '../../../../../test/ui/renderApp';
import { renderPlayer } from '../../../../../test/ui/renderPlayer';
import { openScreen } from '../../navigation/openScreen';

/** "Alder" has played twice, and is playing again. */
async function renderHistory() {
  const player = await renderPlayer();
  await runAndSettle(() => player.core.playback.setRepeat('one'));
  await runAndSettle(player.audioPlayer.finishItem);
  await runAndSettle(player.audioPlayer.finishItem);
  await runAndSettle(() => openScreen('RecentlyPlayed'));
  await screen.findByText('2 plays');
  return player;
}

describe('Recently played', () => {
  it('lists a song that played to its end, with the time', async () => {
    const { audioPlayer } = await renderPlayer();
    await runAndSettle(audioPlayer.finishItem);
    await pressButton('Close');
    await openTab('Songs');

    await pressButton('Recently played');

    expect(await screen.findByRole('button', { name: /Just now/ })).toHaveTextContent(/Alder/);
  });

  it('marks one play of the playing song', async () => {
    await renderHistory();

    expect(screen.getAllByLabelText('Playing')).toHaveLength(1);
  });

  it('removes one play', async () => {
    await renderHistory();
    await runAndSettle(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Options for Alder' })[0]),
    );

    await pressButton('Remove from history');

    expect(await screen.findByText('1 play')).toBeOnTheScreen();
  });

  it('is empty after Clear', async () => {
    await renderHistory();

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(await screen.findByText('Nothing played yet')).toBeOnTheScreen();
  });

  it('updates its times', async () => {
    await renderHistory();

    jest.setSystemTime(Date.now() + 2 * 3_600_000);
    await advanceTime(30_000);

    expect(screen.getAllByText(/^2 hours ago/)).toHaveLength(2);
  });
});

describe('a playlist that holds a song twice', () => {
  it('marks only the entry that plays', async () => {
    const { core, songs, playItems } = await renderPlayer();
    const playlistId = await core.playlists.createPlaylist('Twice', [songs[0], songs[0]]);
    await playItems(await core.playlists.listReferences(playlistId, { offset: 0, limit: 2 }));

    await runAndSettle(() => openScreen('Playlist', { playlistId }));

    expect(await screen.findAllByLabelText('Playing')).toHaveLength(1);
  });
});
