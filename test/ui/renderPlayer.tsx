import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createCore } from '@linnet/core';
import { createStationReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildFlacFile, type FlacTags } from '../builders/buildFlacFile';
import { createFakeStreamProbe } from '../streamProbe.fake';
import { createAppServices, renderApp, resolveTemporaryPath, runAndSettle } from './renderApp';

const SONG_TITLES = ['Alder', 'Birch', 'Cedar'];
const STATION_URL = 'http://radio.test/live';

async function createLibrary(lyricsText: string, tags: FlacTags) {
  const musicPath = resolveTemporaryPath('music');
  await mkdir(musicPath);
  await writeFile(join(musicPath, 'Alder.lrc'), lyricsText);
  for (const title of SONG_TITLES)
    await writeFile(
      join(musicPath, `${title}.flac`),
      buildFlacFile({ title, artist: 'Ana', ...tags }),
    );

  const services = await createAppServices();
  // The real function waits for the file system, which advancing fake timers does not.
  services.directoryAccess.getPlaybackUri = async (_, documentId) => `file:///${documentId}`;
  const core = await createCore({
    ...services,
    streamProbe: createFakeStreamProbe({ [STATION_URL]: {} }),
  });
  await core.roots.addFolder({ bookmark: musicPath });
  return { core, services };
}

/** Renders the app on fake timers with Alder, Birch and Cedar queued, and opens Now Playing. */
export async function renderPlayer({ lyricsText = '', tags = {} } = {}) {
  const { core, services } = await createLibrary(lyricsText, tags);
  const songs = await core.library.listTrackReferences(DEFAULT_LIST_QUERY, {
    offset: 0,
    limit: SONG_TITLES.length,
  });
  const playItems = (items: typeof songs) =>
    runAndSettle(() => core.playback.playListFrom(createPlayableList('Mix', items), 0));

  async function playStation() {
    await runAndSettle(() => core.settings.updateSettings({ premium: true }));
    const station = await core.radio.addStation({ name: 'Night FM', url: STATION_URL });
    await playItems([createStationReference(station.id)]);
  }

  renderApp(core);
  await playItems(songs);
  await runAndSettle(() =>
    fireEvent.press(within(screen.getByLabelText('Mini player')).getByText('Alder')),
  );
  const layoutEvent = { nativeEvent: { layout: { height: 400 } } };
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('cover-lyrics-pager'), 'layout', layoutEvent),
  );

  return { core, audioPlayer: services.audioPlayer, songs, playItems, playStation };
}

/** Reports the scroll position of the pager's second page. */
export function swipeToLyrics() {
  const nativeEvent = { contentOffset: { x: 390 }, layoutMeasurement: { width: 390 } };
  return runAndSettle(() => fireEvent.scroll(screen.getByLabelText('Cover'), { nativeEvent }));
}
