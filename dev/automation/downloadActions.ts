import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { Page } from 'playwright-core';
import { openTab } from './phoneActions';

/** Starts downloading the songs that match `searchText`, without the menus. */
export function downloadTracks(page: Page, searchText: string): Promise<void> {
  return page.evaluate(
    async (query) => {
      const { downloads, library } = await window.linnet.loadCore();
      const tracks = await library.listTracks(query, {
        offset: 0,
        limit: await library.countTracks(query),
      });
      await downloads.startDownloads(
        await downloads.planDownloads(tracks.map((track) => track.id)),
      );
    },
    { ...DEFAULT_LIST_QUERY, searchText },
  );
}

/** Holds with the mouse, because the click that ends a touch in Chromium would close the menu. */
export async function openAlbumMenu(page: Page, title: string): Promise<void> {
  await openTab(page, 'Albums');
  await page.getByRole('button', { name: title }).first().hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}
