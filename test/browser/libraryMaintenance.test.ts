import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import {
  openFromHome,
  openTab,
  relaunchToSongs,
  tapButton,
  tapRow,
} from '../../dev/automation/phoneActions';
import { failServiceCalls } from '../../dev/automation/serviceFaults';
import { openPhone } from './openPhone';

const BLUE_HOUR_PATH = 'picked/Demo music/Ana Marlow/Low Tide/04 Blue Hour.mp3';

function listPlayEvents(page: Page) {
  return page.evaluate(async () => {
    const plays = await (await window.linnet.loadCore()).playback.listRecentlyPlayed();
    return plays.map(({ playedAt, item }) => ({ playedAt, itemId: item.itemId }));
  });
}

async function createPlaylistWithBlueHour(page: Page) {
  await tapButton(page, 'Options for Blue Hour');
  await tapButton(page, 'Add to playlist');
  await tapRow(page, 'New playlist');
  await page.getByRole('textbox').fill('Evening');
  await tapButton(page, 'Create');
  await openTab(page, 'Playlists');
  await tapRow(page, 'Evening');
}

async function playBlueHourToItsEnd(page: Page) {
  await tapRow(page, 'Blue Hour');
  await page.waitForFunction(() => document.querySelector('audio')?.currentTime);
  await page.evaluate(async () => {
    const { playback } = await window.linnet.loadCore();
    playback.seekTo(playback.progressStore.getState().durationMs - 500);
  });
  await expect.poll(() => listPlayEvents(page)).toHaveLength(1);
}

describe('acceptance check 3: favorite survives cleanup', () => {
  it('reports "1 kept" and still lists the favorite', async () => {
    const { page, deviceDirectory } = await openPhone({ hasDemoMusic: true });
    await tapButton(page, 'Options for Blue Hour');
    await tapButton(page, 'Favorite');
    await rm(join(deviceDirectory, BLUE_HOUR_PATH));

    await openFromHome(page, 'Settings');
    await tapRow(page, 'Cleanup');
    await tapButton(page, 'Clean up');

    await expect
      .poll(() => page.getByRole('heading').allTextContents())
      .toContain('0 removed, 1 kept');
    await relaunchToSongs(page);
    await expect.poll(() => page.getByRole('button', { name: /^Blue Hour/ }).count()).toBe(1);
  });
});

describe('acceptance check 4: rename keeps links', () => {
  it('keeps the playlist item and the play history of a renamed file', async () => {
    const { page, deviceDirectory } = await openPhone({ hasDemoMusic: true });
    await createPlaylistWithBlueHour(page);
    await playBlueHourToItsEnd(page);
    const playEventsBefore = await listPlayEvents(page);
    await tapButton(page, 'Back');

    await rename(
      join(deviceDirectory, BLUE_HOUR_PATH),
      join(deviceDirectory, BLUE_HOUR_PATH, '../Renamed.mp3'),
    );
    await openFromHome(page, 'Folders');
    await tapButton(page, 'Options for Demo music');
    await tapButton(page, 'Rescan');
    await page.getByText('1 song updated', { exact: true }).waitFor();

    await page.reload();
    await openTab(page, 'Playlists');
    await tapRow(page, 'Evening');
    await expect
      .poll(() => page.getByRole('button', { name: /^Blue Hour(?!.*File missing)/ }).count())
      .toBe(1);
    expect(await listPlayEvents(page)).toEqual(playEventsBefore);
  });
});

describe('a database that fails to open', () => {
  it('shows a message, and opens on Retry', async () => {
    const { page } = await openPhone();
    const removeFault = await failServiceCalls(page, 'database/query', 'database_failed');
    await page.reload();
    await page.getByText('Your library couldn’t be opened').waitFor();
    await removeFault();

    await tapButton(page, 'Retry');

    await expect.poll(() => page.getByText('No music yet').count()).toBe(1);
  });
});
