import type { Page } from 'playwright-core';
import { downloadTracks } from '../../automation/downloadActions';
import { tapButton } from '../../automation/phoneActions';
import {
  findTracksByTitle,
  openNowPlaying,
  openPlayerSheet,
  playItems,
  waitUntilPlaying,
} from '../../automation/playerActions';
import { connectToServer } from '../../automation/serverActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { startDemoWebDavServer } from '../../demo/demoWebDavServer';
import type { ScenarioTools } from '../Scenario';

const DOWNLOADED_TITLES = ['Arcs', 'Right Angles', 'Compass Rose', 'Tessellate Me'];
const STREAMED_TITLES = ['Signal Bloom', 'Wren', 'Lantern', 'Canopy'];

function setConnected(page: Page, isConnected: boolean): Promise<void> {
  return page.evaluate((state) => window.linnet.services.networkMonitor.store.setState(state), {
    isConnected,
  });
}

/** Without a cache, the streamed songs stay remote. */
function disableCache(page: Page): Promise<void> {
  return page.evaluate(async () =>
    (await window.linnet.loadCore()).settings.updateSettings({ cacheSizeBytes: 0 }),
  );
}

export async function captureWaiting({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ isPremium: true });
  const { page } = phone;
  const server = await startDemoWebDavServer({ rootDirectory: DEMO_MUSIC_DIRECTORY });
  try {
    await connectToServer(page, server, { scanPaths: [''] });
    await disableCache(page);
    await downloadTracks(page, 'paper geometry');
    await playItems(
      page,
      await findTracksByTitle(page, ['Low Tide', ...DOWNLOADED_TITLES, ...STREAMED_TITLES]),
    );
    const nowPlaying = await openNowPlaying(page);
    await tapButton(nowPlaying, 'Next');
    const queue = await openPlayerSheet(page, 'Queue');
    await queue.getByText(/are on this phone/).waitFor();
    await captureScreen(phone, 'player-queue-on-phone');

    await queue.getByRole('list').evaluate((list) => (list.scrollTop = 0));
    await captureScreen(phone, 'player-queue-earlier');
    await page.keyboard.press('Escape');

    await playItems(page, await findTracksByTitle(page, STREAMED_TITLES));
    await nowPlaying.getByRole('heading', { name: 'Signal Bloom' }).waitFor();
    await waitUntilPlaying(page);
    await page.getByRole('slider').tap();
    await setConnected(page, false);
    await page.locator('audio').dispatchEvent('waiting');
    await nowPlaying.getByText('Waiting for network').waitFor();
    await captureScreen(phone, 'player-waiting-network');

    server.setReachable(false);
    await setConnected(page, true);
    await tapButton(nowPlaying, 'Next');
    await nowPlaying.getByText('Waiting for Home NAS').waitFor();
    await captureScreen(phone, 'player-waiting-server');

    await tapButton(await openPlayerSheet(page, 'Sleep timer'), '30 minutes');
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await page.keyboard.press('Escape');
    await captureScreen(phone, 'player-mini-waiting');

    await playItems(page, await findTracksByTitle(page, ['Arcs', 'Wren', 'Compass Rose']));
    await tapButton(page, 'Next');
    await page.getByRole('alert').waitFor();
    await captureScreen(phone, 'player-skipped');
  } finally {
    await server.close();
  }
}
