import type { ItemReference } from '@linnet/core/context';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { Locator, Page } from 'playwright-core';
import { tapButton } from './phoneActions';

export function findTracksByTitle(page: Page, titles: string[]): Promise<ItemReference[]> {
  return page.evaluate(
    async ([songTitles, query]) => {
      const { library } = await window.linnet.loadCore();
      const limit = await library.countTracks(query);
      const songs = await library.listTracks(query, { offset: 0, limit });
      return songTitles
        .flatMap((title) => songs.filter((song) => song.title === title))
        .map(({ id }) => ({ itemType: 'track' as const, itemId: id }));
    },
    [titles, DEFAULT_LIST_QUERY] as const,
  );
}

export function saveStation(
  page: Page,
  station: { name: string; url: string },
): Promise<ItemReference> {
  return page.evaluate(async (fields) => {
    const { id } = await (await window.linnet.loadCore()).radio.addStation(fields);
    return { itemType: 'station' as const, itemId: id };
  }, station);
}

/** Replaces the queue with `items`, and plays the first. */
export async function playItems(page: Page, items: ItemReference[]): Promise<void> {
  await page.evaluate(async (references) => {
    const { playback } = await window.linnet.loadCore();
    const list = {
      title: 'Evening mix',
      itemCount: references.length,
      loadItems({ offset, limit }: { offset: number; limit: number }) {
        return Promise.resolve(references.slice(offset, offset + limit));
      },
    };
    playback.playListFrom(list, 0);
  }, items);
}

export async function openNowPlaying(page: Page): Promise<Locator> {
  await page.getByRole('region', { name: 'Mini player' }).getByRole('button').first().tap();
  return page.getByRole('dialog', { name: 'Now Playing' });
}

/** Opens a sheet from the toolbar of Now Playing. */
export async function openPlayerSheet(
  page: Page,
  name: 'Queue' | 'Sleep timer' | 'Sound',
): Promise<Locator> {
  await tapButton(page, new RegExp(`^${name}`));
  return page.getByRole('dialog', { name });
}

export async function waitUntilPlaying(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const audio = document.querySelector('audio');
    return audio && !audio.paused && audio.currentTime > 0;
  });
}

/** Moves the playing song to its last moment, and waits until it has ended. */
export async function playToEnd(page: Page): Promise<void> {
  await waitUntilPlaying(page);
  await page.locator('audio').evaluate(async (audio: HTMLAudioElement) => {
    const remainingSeconds = 0.5;
    audio.currentTime = audio.duration - remainingSeconds;
    await new Promise((resolve) => audio.addEventListener('ended', resolve, { once: true }));
  });
}
