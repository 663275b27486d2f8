import type { ItemReference } from '../context';
import type { PageRange } from '../platform';

/** A list that is read on demand, so that playback can start before all of it is loaded. */
export interface PlayableList {
  title: string;
  itemCount: number;
  /** A shuffle of such a list leaves out audiobooks and podcasts. */
  isWholeLibrary?: boolean;
  /** `range` can be the whole list, so read it with `queryColumn`. */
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
  return (await list.loadItems({ offset: 0, limit: list.itemCount })).slice();
}
