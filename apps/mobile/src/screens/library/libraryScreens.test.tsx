import { createCore } from '@linnet/core';
import { mergeScanResults } from '@linnet/core/scanner';
import { EMPTY_TAGS } from '@linnet/core/tags';
import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { seedLibrary } from '../../../../../bench/largeLibrary/seedLibrary';
import {
  advanceTime,
  createAppServices,
  enterText,
  listRowTitles,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  runAndSettle,
} from '../../../../../test/ui/renderApp';
import { createCoverPalettes } from '../../theme/coverColors';
import { PALETTES } from '../../theme/palettes';
import { durationsMs } from '../../theme/tokens';

const TIDE = { ...EMPTY_TAGS, albumTitle: 'Tide', albumArtist: 'Ana', artist: 'Ana' };
const TRACKS = [
  { ...TIDE, title: 'Suite: I. Ebb', trackNo: 1, year: 2011 },
  { ...TIDE, title: 'Suite: II. Flow', trackNo: 2, year: 2010 },
  { ...TIDE, title: 'Duet', artist: 'Ana; Bo', trackNo: 3, year: 1984 },
];

async function renderTab(name: string, getColor = async (): Promise<string | null> => null) {
  const services = await createAppServices();
  const core = await createCore(services);
  await seedLibrary(await services.openDatabase(), TRACKS);
  renderApp({ ...core, covers: { getColor } });
  await openTab(name);
  return services;
}

describe('an album', () => {
  it('lists a movement under the heading of its work', async () => {
    await renderTab('Albums');

    await pressButton(/^Tide/);

    expect(screen.getByRole('heading', { name: 'Suite' })).toBeOnTheScreen();
    expect(screen.getByText('II. Flow')).toBeOnTheScreen();
  });

  it('takes its accent from the cover', async () => {
    await renderTab('Albums', async () => '#ff0000');

    await pressButton(/^Tide/);

    const { accentText } = createCoverPalettes('#ff0000').light;
    await waitFor(() => expect(screen.getByText('Shuffle')).toHaveStyle({ color: accentText }));
  });

  it('is green when its cover cannot be read', async () => {
    await renderTab('Albums', () => Promise.reject(new Error('unreadable')));

    await pressButton(/^Tide/);

    const { accentText } = PALETTES.light;
    await waitFor(() => expect(screen.getByText('Shuffle')).toHaveStyle({ color: accentText }));
  });

  it('is listed under Favorites after a tap on its heart', async () => {
    await renderTab('Albums');
    await pressButton(/^Tide/);

    await pressButton('Add to Favorites');
    await pressButton('Back');
    await pressButton('Favorites');

    expect(screen.queryByText('No favorites yet')).toBeNull();
    expect(screen.getByRole('button', { name: /^Tide/ })).toBeOnTheScreen();
  });
});

it('hides a guest artist with Album artists only', async () => {
  await renderTab('Artists');
  await pressButton('Sort and filter');

  await pressByRole('switch', 'Album artists only');
  await pressButton('Done');

  expect(screen.getByText('1 artist')).toBeOnTheScreen();
});

describe('a song', () => {
  it('leads to its second artist', async () => {
    await renderTab('Songs');
    await pressButton('Options for Duet');

    await pressButton('Go to artist');
    await advanceTime(durationsMs.open);
    await pressButton('Bo');

    expect(screen.getByRole('heading', { name: 'Bo' })).toBeOnTheScreen();
  });

  it('is added to the queue by a screen reader action', async () => {
    await renderTab('Songs');
    const row = screen.getByRole('button', { name: /^Duet/ });

    await runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'addToQueue' } }),
    );

    expect(screen.getByText('1 song added to the queue')).toBeOnTheScreen();
  });
});

describe('pulling a list down', () => {
  /** The library has one server root, whose scan adds two songs. */
  async function refreshTrackList({ isCellular }) {
    const services = await createAppServices();
    const core = await createCore(services);
    await seedLibrary(await services.openDatabase(), TRACKS);
    services.networkMonitor.store.setState({ isCellular });
    const rescanRoot = jest.fn().mockResolvedValue({ ...mergeScanResults([]), addedCount: 2 });
    const listIdleServerRoots = jest.fn().mockReturnValue([{ id: 'nas' }]);
    renderApp({ ...core, roots: { ...core.roots, listIdleServerRoots, rescanRoot } });
    await openTab('Songs');
    await runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    return rescanRoot;
  }

  it('reports the new songs of a server on Wi-Fi', async () => {
    await refreshTrackList({ isCellular: false });

    expect(screen.getByText('2 songs added')).toBeOnTheScreen();
  });

  it('scans no server on mobile data', async () => {
    expect(await refreshTrackList({ isCellular: true })).not.toHaveBeenCalled();
  });

  it('scans a server on mobile data after Check now', async () => {
    const rescanRoot = await refreshTrackList({ isCellular: true });

    await pressButton('Check now');

    expect(rescanRoot).toHaveBeenCalledWith('nas');
  });
});

describe('the Songs tab', () => {
  it('filters the songs while the user types', async () => {
    await renderTab('Songs');

    await enterText('Search songs', 'ana suite');

    await waitFor(() => expect(listRowTitles()).toEqual(['Suite: I. Ebb', 'Suite: II. Flow']));
  });

  it('keeps its sort order after a relaunch', async () => {
    const services = await renderTab('Songs');
    await pressButton('Sort and filter');
    await pressByRole('radio', 'Year');
    await pressButton('Done');

    cleanup();
    renderApp(await createCore(services));
    await openTab('Songs');

    expect(listRowTitles()).toEqual(['Suite: I. Ebb', 'Suite: II. Flow', 'Duet']);
  });

  it('lists a song under Favorites after Favorite in its menu', async () => {
    await renderTab('Songs');

    await pressButton('Options for Duet');
    await pressButton('Favorite');
    await pressButton('Favorites');

    await waitFor(() => expect(listRowTitles()).toEqual(['Duet']));
  });
});

describe('the tab bar', () => {
  it('keeps the open album while another tab is shown', async () => {
    await renderTab('Albums');
    await pressButton(/^Tide/);

    await openTab('Artists');
    await openTab('Albums');

    expect(listRowTitles()).toEqual(['I. Ebb', 'II. Flow', 'Duet']);
  });

  it('returns to the first screen on a second tap', async () => {
    await renderTab('Albums');
    await pressButton(/^Tide/);

    await openTab('Albums');

    expect(screen.getByRole('heading')).toHaveTextContent('Albums');
  });
});

it('ends a selection when the user leaves the screen', async () => {
  await renderTab('Albums');
  await pressButton(/^Tide/);
  await runAndSettle(() => fireEvent(screen.getByText('Duet'), 'longPress'));
  await screen.findByText('1 selected');

  await pressButton('Back');

  expect(screen.queryByText('1 selected')).toBeNull();
});
