import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { NetworkState } from '@linnet/core/platform';
import type { Page } from 'playwright-core';
import { downloadTracks, openAlbumMenu } from '../../automation/downloadActions';
import {
  openFromHome,
  openTab,
  relaunchToSongs,
  tapButton,
  tapRow,
} from '../../automation/phoneActions';
import { openNowPlaying } from '../../automation/playerActions';
import { configureStore } from '../../automation/radioActions';
import { connectToServer } from '../../automation/serverActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { startDemoWebDavServer, type DemoWebDavServer } from '../../demo/demoWebDavServer';
import type { ScenarioTools } from '../Scenario';

const SLOW_BYTES_PER_SECOND = 8000;

interface ServerPhone {
  page: Page;
  server: DemoWebDavServer;
  rootDirectory: string;
  capture: (name: string) => Promise<void>;
}

/** Runs `scenario` on a phone whose library is a copy of the demo music on a server. */
async function runWithServer(
  { openPhone, captureScreen }: ScenarioTools,
  scenario: (phone: ServerPhone) => Promise<void>,
): Promise<void> {
  const phone = await openPhone({ isPremium: true });
  const rootDirectory = join(phone.deviceDirectory, 'server');
  await cp(DEMO_MUSIC_DIRECTORY, rootDirectory, { recursive: true });
  const server = await startDemoWebDavServer({ rootDirectory });
  try {
    await connectToServer(phone.page, server, { scanPaths: [''] });
    await scenario({
      page: phone.page,
      server,
      rootDirectory,
      capture: (name) => captureScreen(phone, name),
    });
  } finally {
    await server.close();
  }
}

function setNetwork(page: Page, state: Partial<NetworkState>): Promise<void> {
  return page.evaluate(
    (changes) => window.linnet.services.networkMonitor.store.setState(changes),
    state,
  );
}

export function captureDownloads(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, rootDirectory, capture }) => {
    await openFromHome(page, 'Downloads');
    await capture('downloads-empty');

    await rm(join(rootDirectory, 'Ana Marlow/Low Tide/04 Blue Hour.mp3'));
    await downloadTracks(page, 'low tide');
    await page.getByRole('button', { name: 'Delete Salt and Cedar' }).waitFor();
    server.setBytesPerSecond(SLOW_BYTES_PER_SECOND);
    await downloadTracks(page, 'paper geometry');
    await downloadTracks(page, 'symphony');
    await page
      .getByText(/^\d\d kB \//)
      .first()
      .waitFor();
    await capture('downloads');

    await tapButton(page, 'Pause downloads');
    await capture('downloads-paused');
    await setNetwork(page, { isCellular: true });
    await tapButton(page, 'Resume downloads');
    await capture('downloads-waiting');
    await tapRow(page, 'Use mobile data');
    await capture('downloads-mobile-data');
    await tapButton(page, 'Cancel');
    await server.replaceCertificate();
    await setNetwork(page, { isCellular: false });
    await page.getByText('has a new certificate').waitFor();
    await capture('downloads-certificate');
    await tapButton(page, 'Delete all');
    await capture('downloads-delete-all');
    await tapButton(page, 'Cancel');

    await setNetwork(page, { isConnected: false });
    await openTab(page, 'Songs');
    await page.getByRole('searchbox').fill('ana');
    await capture('downloads-offline-library');

    await configureStore(page, { premium: false });
    await relaunchToSongs(page);
    await page.getByRole('searchbox').fill('canopy');
    await page.getByText('1 song').waitFor();
    await tapButton(page, 'Play all');
    await openNowPlaying(page);
    await capture('player-locked');
  });
}

export function captureKeep(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, rootDirectory, capture }) => {
    await rm(join(rootDirectory, 'Ana Marlow/Low Tide/04 Blue Hour.mp3'));
    await openAlbumMenu(page, 'Dune Letters');
    await capture('keep-album-menu');
    await tapButton(page, 'Select albums');
    await page.getByRole('checkbox', { name: 'Low Tide' }).tap();
    await capture('keep-album-selection');
    await tapButton(page, 'Keep on this phone');
    await page.getByRole('img', { name: '75% on this phone' }).waitFor();
    await capture('keep-album-marks');

    await tapRow(page, 'Low Tide');
    await capture('keep-album');
    await tapButton(page, 'Manage downloads');
    await capture('keep-sheet');
    await tapRow(page, 'Remove downloads');
    await capture('keep-remove');
    await tapButton(page, 'Cancel');

    await page.reload();
    await openTab(page, 'Artists');
    await setNetwork(page, { isCellular: true });
    await tapRow(page, 'Ana Marlow');
    await tapButton(page, 'Keep on this phone');
    await page.getByRole('switch', { name: 'Keep on this phone' }).tap();
    await capture('keep-mobile-data');
    await tapButton(page, 'Download');
    await page.getByRole('switch', { checked: true }).waitFor();
    await page.evaluate(async () => {
      const { keepRules } = await window.linnet.loadCore();
      await keepRules.keepCollections([{ type: 'favorites' }]);
    });
    await page.reload();
    await openFromHome(page, 'Downloads');
    await capture('downloads-kept');
  });
}

export function captureTrip(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    await openFromHome(page, 'Downloads');
    await tapButton(page, 'Fill for a trip');
    await capture('trip-plan');
    server.setBytesPerSecond(20 * SLOW_BYTES_PER_SECOND);
    await tapButton(page, /^Download \d+ albums/);
    await page
      .getByText(/^[4-9] of \d+/)
      .last()
      .waitFor();
    await capture('trip-downloading');
    server.setBytesPerSecond(null);
    await page.getByText('Ready for your trip').waitFor();
    await capture('trip-ready');
    await tapButton(page, 'Free the space');
    await capture('trip-free-space');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Back');
    await tapButton(page, 'Fill for a trip');
    await capture('trip-nothing-left');
    await tapButton(page, 'Back');
    await tapRow(page, 'Your trip');
    await page.evaluate(async (query) => {
      const { downloads, library } = await window.linnet.loadCore();
      const tracks = await library.listTracks(query, { offset: 0, limit: 3 });
      await downloads.deleteDownloads({ trackIds: tracks.map(({ id }) => id) });
    }, DEFAULT_LIST_QUERY);
    await page.getByText('Some songs are missing').waitFor();
    await capture('trip-incomplete');
    await tapButton(page, 'Free the space');
    await tapButton(page, 'Delete');
    await page.getByText('No trip packed').waitFor();
    await capture('trip-empty');
  });
}

export function captureCacheSettings(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, capture }) => {
    await downloadTracks(page, 'low tide');
    await page.evaluate(async (query) => {
      const { cache, library } = await window.linnet.loadCore();
      cache.prefetchTracks(
        (await library.listTracks(query, { offset: 0, limit: 12 })).map(({ id }) => id),
      );
    }, DEFAULT_LIST_QUERY);
    await openFromHome(page, 'Settings');
    await page.getByText('Streaming cache').evaluate((heading) => heading.scrollIntoView());
    await capture('settings-cache');
    await tapRow(page, 'Cache size');
    await capture('settings-cache-size');
  });
}
