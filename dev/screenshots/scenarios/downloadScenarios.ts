import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { downloadSongs } from '../../automation/downloadActions';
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
import { startDemoWebDavServer } from '../../demo/demoWebDavServer';
import type { ScenarioTools } from '../Scenario';

const SLOW_BYTES_PER_SECOND = 8000;

export async function captureDownloads({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ isPremium: true });
  const { page } = phone;
  const rootDirectory = join(phone.deviceDirectory, 'server');
  await cp(DEMO_MUSIC_DIRECTORY, rootDirectory, { recursive: true });
  const server = await startDemoWebDavServer({ rootDirectory });
  try {
    await connectToServer(page, server, { scanPaths: [''] });
    await openFromHome(page, 'Downloads');
    await captureScreen(phone, 'downloads-empty');

    await rm(join(rootDirectory, 'Ana Marlow/Low Tide/04 Blue Hour.mp3'));
    await downloadSongs(page, 'low tide');
    await page.getByRole('button', { name: 'Delete Salt and Cedar' }).waitFor();
    server.setBytesPerSecond(SLOW_BYTES_PER_SECOND);
    await downloadSongs(page, 'paper geometry');
    await page
      .getByText(/^\d\d kB \//)
      .first()
      .waitFor();
    await captureScreen(phone, 'downloads');

    await page.evaluate(() =>
      window.linnet.services.networkMonitor.store.setState({ isCellular: true }),
    );
    await captureScreen(phone, 'downloads-waiting');
    await tapRow(page, 'Use mobile data');
    await captureScreen(phone, 'downloads-mobile-data');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Delete all');
    await captureScreen(phone, 'downloads-delete-all');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Back');
    await captureScreen(phone, 'more-premium');

    await page.evaluate(() =>
      window.linnet.services.networkMonitor.store.setState({ isConnected: false }),
    );
    await openTab(page, 'Songs');
    await page.getByRole('searchbox').fill('ana');
    await captureScreen(phone, 'downloads-offline-library');

    await configureStore(page, { premium: false });
    await relaunchToSongs(page);
    await page.getByRole('searchbox').fill('canopy');
    await page.getByText('1 song').waitFor();
    await tapButton(page, 'Play all');
    await openNowPlaying(page);
    await captureScreen(phone, 'player-locked');
  } finally {
    await server.close();
  }
}
