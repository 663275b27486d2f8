import type { ItemReference } from '../context';
import type { PageRange } from '../platform';

/** Small enough that parsing one page does not block touches. */
const REFERENCES_PER_PAGE = 2000;

/** A list that is read in pages, so that playback can start before all of it is loaded. */
export interface PlayableList {
  title: string;
  itemCount: number;
  loadItems: (range: PageRange) => Promise<readonly ItemReference[]>;
}

export function createPlayableList(title: string, items: readonly ItemReference[]): PlayableList {
  return {
    title,
    itemCount: items.length,
    loadItems: ({ offset, limit }) => Promise.resolve(items.slice(offset, offset + limit)),
  };
}

export async function loadAllItems(list: PlayableList): Promise<ItemReference[]> {
  const items: ItemReference[] = [];
  for (let offset = 0; offset < list.itemCount; offset += REFERENCES_PER_PAGE) {
    items.push(...(await list.loadItems({ offset, limit: REFERENCES_PER_PAGE })));
  }
  return items;
}
