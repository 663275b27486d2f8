import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { Page } from 'playwright-core';

/** Starts downloading the songs that match `searchText`, without the menus. */
export function downloadSongs(page: Page, searchText: string): Promise<void> {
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
