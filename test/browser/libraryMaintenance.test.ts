import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import {
  openFromHome,
  openTab,
  relaunchToSongs,
  tapButton,
  tapRow,
} from '../../dev/automation/phoneActions';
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
  await vi.waitFor(async () => expect(await listPlayEvents(page)).toHaveLength(1), {
    timeout: 20_000,
  });
}

describe('acceptance check 3: favorite survives cleanup', () => {
  async function cleanUpDeletedFavorite() {
    const { page, deviceDirectory } = await openPhone({ demoDirectory: 'Ana Marlow/Low Tide' });
    await tapButton(page, 'Options for Blue Hour');
    await tapButton(page, 'Favorite');
    await rm(join(deviceDirectory, BLUE_HOUR_PATH));
    await openFromHome(page, 'Settings');
    await tapRow(page, 'Cleanup');
    await tapButton(page, 'Clean up');
    return page;
  }

  it('reports "1 kept"', async () => {
    const page = await cleanUpDeletedFavorite();

    await expect
      .poll(() => page.getByRole('heading').allTextContents())
      .toContain('0 removed, 1 kept');
  });

  it('still lists the favorite after a relaunch', async () => {
    const page = await cleanUpDeletedFavorite();
    await page.getByRole('heading', { name: 'removed' }).waitFor();

    await relaunchToSongs(page);

    await expect.poll(() => page.getByRole('button', { name: /^Blue Hour/ }).count()).toBe(1);
  });
});

describe('acceptance check 4: rename keeps links', () => {
  let page: Page;
  let playEventsBefore: unknown[];

  beforeAll(async () => {
    const phone = await openPhone({ demoDirectory: 'Ana Marlow/Low Tide' });
    const path = join(phone.deviceDirectory, BLUE_HOUR_PATH);
    page = phone.page;
    await createPlaylistWithBlueHour(page);
    await playBlueHourToItsEnd(page);
    playEventsBefore = await listPlayEvents(page);
    await tapButton(page, 'Back');

    await rename(path, join(path, '../Renamed.mp3'));
    await openFromHome(page, 'Folders');
    await tapButton(page, 'Options for Demo music');
    await tapButton(page, 'Rescan');
    await page.getByText('1 song updated', { exact: true }).waitFor();

    await page.reload();
    await openTab(page, 'Playlists');
    await tapRow(page, 'Evening');
  });

  it('keeps the renamed file in its playlist', async () => {
    await expect
      .poll(() => page.getByRole('button', { name: /^Blue Hour(?!.*File missing)/ }).count())
      .toBe(1);
  });

  it('keeps the play history of the renamed file', async () => {
    expect(await listPlayEvents(page)).toEqual(playEventsBefore);
  });
});
