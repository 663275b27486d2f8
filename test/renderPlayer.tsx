import { createCore } from '@linnet/core/createCore';
import { createStationReference } from '@linnet/core/model/ItemReference';
import { DEFAULT_LIST_QUERY } from '@linnet/core/model/ListQuery';
import { createPlayableList } from '@linnet/core/playback/PlaybackState';
import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { View } from 'react-native';
import { App } from '../apps/mobile/src/App';
import { useOverlayStore } from '../apps/mobile/src/stores/overlayStore';
import { createNodeServices } from '../dev/node/createNodeServices';
import { openSqlJsDatabase } from '../dev/node/sqlJsDatabase';
import { buildFlacFile } from './builders/buildFlacFile';
import { createFakeStreamProbe } from './streamProbe.fake';

const SONG_TITLES = ['Alder', 'Birch', 'Cedar'];
const STATION_URL = 'http://radio.test/live';
const NATIVE_UI = {
  CoverImage: View,
  BlurredImage: View,
  LinearGradient: View,
  triggerHaptic: () => undefined,
  setNativeTheme: () => undefined,
  subscribeToBackButton: () => () => undefined,
};
/** Long enough for a query to reload and for an overlay to close. */
const SETTLE_DURATION_MS = 350;

let rootPath: string;

beforeEach(async () => {
  rootPath = await mkdtemp(join(tmpdir(), 'linnet-test-'));
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  useOverlayStore.setState({ overlays: [] });
  await rm(rootPath, { recursive: true });
});

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function runAndSettle(action: () => unknown) {
  await act(async () => action());
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressButton(name: string | RegExp) {
  return runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}

async function createLibrary(lyricsText: string) {
  const musicPath = join(rootPath, 'music');
  await mkdir(musicPath);
  await writeFile(join(musicPath, 'Alder.lrc'), lyricsText);
  for (const title of SONG_TITLES)
    await writeFile(join(musicPath, `${title}.flac`), buildFlacFile({ title, artist: 'Ana' }));

  const services = createNodeServices(join(rootPath, 'storage'), await openSqlJsDatabase());
  // The real function waits for the file system, which advancing fake timers does not.
  services.directoryAccess.getPlaybackUri = async (_, documentId) => `file:///${documentId}`;
  const core = await createCore({
    ...services,
    streamProbe: createFakeStreamProbe({ [STATION_URL]: {} }),
  });
  await core.folders.addFolder({ bookmark: musicPath });
  return { core, services };
}

/** Renders the app on fake timers with Alder, Birch and Cedar queued, and opens Now Playing. */
export async function renderPlayer({ lyricsText = '' } = {}) {
  const { core, services } = await createLibrary(lyricsText);
  const songs = await core.library.listSongReferences(DEFAULT_LIST_QUERY, {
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

  jest.useFakeTimers();
  render(<App loadCore={() => Promise.resolve(core)} nativeUi={NATIVE_UI} />);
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
