import type { Core } from '@linnet/core';
import type { ItemReference } from '@linnet/core/context';
import type { LibraryItem } from '@linnet/core/items';
import type { SqlDatabase } from '@linnet/core/platform';
import { EMPTY_TAGS, type AudioTags } from '@linnet/core/tags';
import { seedLibrary } from '../../bench/largeLibrary/seedLibrary';
import { MS_PER_DAY } from '../../packages/core/src/home/calendarDay';
import { insertPlayEvent } from '../../packages/core/src/playback/history/historyRepository';
import { createTestCore, listTracks } from './testCore';

export const FIRST_PAGE = { offset: 0, limit: 60 };

/** `assignments` is the SET clause of an UPDATE statement. */
export function updateTracksByTitle(database: SqlDatabase, titles: string[], assignments: string) {
  const sql = `UPDATE tracks SET ${assignments} WHERE title = ?`;
  return database.executeBatch(titles.map((title) => ({ sql, parameters: [title] })));
}

export function getItemTitle(item: LibraryItem | null) {
  return item?.itemType === 'track' ? item.track.title : item?.station.name;
}

/** A premium core with one track per element of `tags`, saved without audio files. */
export async function createSeededCore(tags: Partial<AudioTags>[]) {
  const { core, database, relaunchCore } = await createTestCore({ isPremium: true });
  await seedLibrary(
    database,
    tags.map((trackTags) => ({ ...EMPTY_TAGS, ...trackTags })),
  );
  const itemsByTitle: Record<string, ItemReference> = Object.fromEntries(
    (await listTracks(core)).map(({ id, title }) => [title, { itemType: 'track', itemId: id }]),
  );

  function updateTrack(title: string, assignments: string) {
    return updateTracksByTitle(database, [title], assignments);
  }

  async function addStation(name: string): Promise<ItemReference> {
    const url = `https://radio.invalid/${encodeURIComponent(name)}`;
    const station = await core.radio.addStation({ name, url }, { skipsProbe: true });
    return { itemType: 'station', itemId: station.id };
  }

  function recordPlay(title: string, { daysAgo = 0 } = {}) {
    const playedAt = new Date(Date.now() - daysAgo * MS_PER_DAY).toISOString();
    return insertPlayEvent(database, itemsByTitle[title], playedAt);
  }

  return { core, database, relaunchCore, itemsByTitle, updateTrack, addStation, recordPlay };
}

/** Returns the title of each track and the name of each station. */
export async function getItemTitles({ items }: Core, references: readonly ItemReference[]) {
  return (await items.getItems(references)).map(getItemTitle);
}
