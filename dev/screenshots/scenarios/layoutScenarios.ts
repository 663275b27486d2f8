import type { Page } from 'playwright-core';
import { longPressElement, openTab, tapButton, tapRow } from '../../automation/phoneActions';
import { openNowPlaying } from '../../automation/playerActions';
import type { PhoneSize } from '../../automation/previewSession';
import { openRadio } from '../../automation/radioActions';
import { openServers } from '../../automation/serverActions';
import type { ScenarioTools } from '../Scenario';
import { enlargeText, SIZES_WITH_KEYBOARD } from '../screenStates';

const LARGE_PHONE: PhoneSize = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

/** Calls `capture` on each screen whose layout is most sensitive to the available space. */
async function visitDenseScreens(
  page: Page,
  capture: (name: string) => Promise<void>,
): Promise<void> {
  await tapRow(page, 'Blue Hour');
  await longPressElement(page.getByRole('button', { name: /^Arcs/ }));
  await capture('selection');
  await openTab(page, 'Albums');
  await tapRow(page, 'Études for Small Rooms');
  await capture('album');
  await openNowPlaying(page);
  await capture('now-playing');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await openRadio(page);
  await capture('paywall');
}

export async function captureLargeText({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const { page } = await openPhone({ hasDemoMusic: true });
  await enlargeText(page);
  await visitDenseScreens(page, (name) => captureScreen({ page }, `large-text-${name}`));
}

export async function captureLargePhone({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const { page } = await openPhone({ hasDemoMusic: true });
  await visitDenseScreens(page, (name) =>
    captureScreen({ page }, `large-phone-${name}`, [LARGE_PHONE]),
  );
}

export async function captureKeyboard({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const { page } = await openPhone({ hasDemoMusic: true, isPremium: true });
  await openTab(page, 'Playlists');
  await tapButton(page, 'New playlist');
  await captureScreen({ page }, 'keyboard-playlist-name', SIZES_WITH_KEYBOARD);
  await tapButton(page, 'Cancel');
  await openServers(page);
  await tapButton(page, 'Add server');
  await page.getByLabel('WebDAV address').tap();
  await captureScreen({ page }, 'keyboard-server-form', SIZES_WITH_KEYBOARD);
}
