import type { ItemReference } from '@linnet/core/model/ItemReference';
import type { PlayableList } from '@linnet/core/playback/PlaybackState';

/** Small enough that parsing one page does not block touches. */
const REFERENCES_PER_PAGE = 2000;

export async function loadAllItems(list: PlayableList): Promise<ItemReference[]> {
  const items: ItemReference[] = [];
  for (let offset = 0; offset < list.itemCount; offset += REFERENCES_PER_PAGE) {
    items.push(...(await list.loadItems({ offset, limit: REFERENCES_PER_PAGE })));
  }
  return items;
}
