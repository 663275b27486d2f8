import { describe, expect, it } from 'vitest';
import { createPlayableList, loadAllItems, pinListItem } from './playableLists';

describe('playable lists', () => {
  const ITEMS = Array.from({ length: 4500 }, (_, index) => ({
    itemType: 'track',
    itemId: String(index),
  }));

  it('loads every page of a long list', async () => {
    expect(await loadAllItems(createPlayableList('Songs', ITEMS))).toEqual(ITEMS);
  });

  it('keeps the tapped item at its index after the rows have shifted', async () => {
    const list = pinListItem(createPlayableList('Songs', ITEMS), 11, ITEMS[40]);

    expect(await list.loadItems({ offset: 10, limit: 3 })).toEqual([
      ITEMS[10],
      ITEMS[40],
      ITEMS[12],
    ]);
  });
});
