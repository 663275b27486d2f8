import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createCore, type Core } from '@linnet/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import type { StoreApi } from 'zustand';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  createAppServices,
  pressButton,
  renderApp,
  resolveTemporaryPath,
  runAndSettle,
} from '../../../../../test/ui/renderApp';

const FILES = {
  'Ana/Tide/1.flac': { title: 'Shore', artist: 'Ana', album: 'Tide', genre: 'Folk' },
  'Ana/Tide/2.flac': { title: 'Salt', artist: 'Ana', album: 'Tide', genre: 'Folk' },
  'Ana/single.flac': {
    title: 'Lantern',
    artist: 'Ana',
    album: 'Lamps',
    genre: 'Jazz',
    composer: 'Bo',
  },
};

async function addFolder(core: Core, name: string, files: Record<string, Record<string, string>>) {
  for (const [path, tags] of Object.entries(files)) {
    const filePath = resolveTemporaryPath(`${name}/${path}`);
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, buildFlacFile(tags));
  }
  await core.roots.addFolder({ bookmark: resolveTemporaryPath(name) });
}

/** Launches the app with `FILES` and the newer album "Harbor". */
async function launchApp() {
  const core = await createCore(await createAppServices());
  await addFolder(core, 'Music', FILES);
  await addFolder(core, 'New', { '1.flac': { title: 'Pier', artist: 'Cy', album: 'Harbor' } });
  renderApp(core);
  await screen.findByText('Recently added');

  async function listQueueTitles() {
    const items = await core.items.getItems(core.playback.queueStore.getState().entries);
    return items.map(({ track }) => track.title);
  }
  return { core, listQueueTitles };
}

function enterSearchText(searchText: string) {
  return runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), searchText));
}

describe('from launch', () => {
  it('plays a large genre with one tap', async () => {
    const { listQueueTitles } = await launchApp();

    await pressButton('Play Folk mix');

    expect((await listQueueTitles()).sort()).toEqual(['Salt', 'Shore']);
  });

  it('plays any genre with two taps', async () => {
    const { core } = await launchApp();

    await pressButton('Genres');
    await pressButton('Play Jazz');

    expect(core.playback.store.getState()).toMatchObject({
      status: expect.stringMatching(/buffering|playing/),
      currentItem: { track: { title: 'Lantern' } },
    });
  });

  it('plays a new album with two taps', async () => {
    const { core } = await launchApp();

    await pressButton(/^Harbor/);
    await pressButton('Play all');

    expect(core.playback.store.getState()).toMatchObject({
      status: expect.stringMatching(/buffering|playing/),
      currentItem: { track: { title: 'Pier' } },
    });
  });
});

it('names the queue and the position in it on the Continue card', async () => {
  await launchApp();

  await pressButton('Play Folk mix');

  expect(screen.getByLabelText('Continue')).toHaveTextContent(/Folk mix1 of 2/);
});

it('says why a scan waits', async () => {
  const { core } = await launchApp();
  const [root] = core.roots.store.getState().roots;
  const progress = { processedCount: 2, totalCount: null, fileName: '', waitReason: 'wifi' };

  await runAndSettle(() =>
    (core.roots.progressStore as StoreApi<object>).setState({ [root.id]: progress }),
  );

  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

describe('Search', () => {
  it('is offered by a tab that finds nothing', async () => {
    await launchApp();
    await runAndSettle(() => fireEvent.press(screen.getByRole('tab', { name: 'Artists' })));
    await enterSearchText('jazz');

    await pressButton('Search everything');

    expect(within(screen.getByLabelText('Best match')).getByText('Jazz')).toBeOnTheScreen();
  });

  it('keeps the songs selected under an earlier text after Select all', async () => {
    await launchApp();
    await pressButton('Search');
    await enterSearchText('tide');
    const row = await screen.findByText('Shore');
    await runAndSettle(() => fireEvent(row, 'longPress'));
    await enterSearchText('lant');
    await screen.findByRole('button', { name: 'Play Lantern' });

    await pressButton('Select all');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('remembers a search whose result was played', async () => {
    await launchApp();
    await pressButton('Search');
    await enterSearchText('lant');
    await pressButton('Play Lantern');

    await pressButton('Clear search');

    expect(screen.getByRole('button', { name: 'Search for lant' })).toBeOnTheScreen();
  });
});

describe('a directory', () => {
  it.each([
    ['Play all', ['Lantern', 'Shore', 'Salt']],
    [/^Lantern/, ['Lantern']],
  ])('fills the queue from the button %s', async (buttonName, expectedTitles) => {
    const { listQueueTitles } = await launchApp();
    await pressButton('Folders');
    await pressButton(/^Music/);
    await pressButton(/^Ana/);

    await pressButton(buttonName);

    expect(await listQueueTitles()).toEqual(expectedTitles);
  });
});
