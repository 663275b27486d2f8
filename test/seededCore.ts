import type { Core } from '@linnet/core/createCore';
import type { ItemReference } from '@linnet/core/model/ItemReference';
import { EMPTY_TAGS, type AudioTags } from '@linnet/core/tags/AudioTags';
import { seedLibrary } from '../bench/largeLibrary/seedLibrary';
import { createTestCore, listTracks } from './testCore';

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

  /** `assignments` is the SET clause of an UPDATE statement. */
  function updateTrack(title: string, assignments: string) {
    return database.executeBatch([
      { sql: `UPDATE tracks SET ${assignments} WHERE title = ?`, parameters: [title] },
    ]);
  }

  async function addStation(name: string): Promise<ItemReference> {
    const url = `https://radio.invalid/${encodeURIComponent(name)}`;
    const station = await core.radio.addStation({ name, url }, { skipsProbe: true });
    return { itemType: 'station', itemId: station.id };
  }

  return { core, database, relaunchCore, itemsByTitle, updateTrack, addStation };
}

/** Returns the title of each track and the name of each station. */
export async function getItemTitles({ library }: Core, references: readonly ItemReference[]) {
  const items = await library.getItems(references);
  return items.map((item) => (item?.itemType === 'track' ? item.track.title : item?.station.name));
}
