import { describe, expect, it } from 'vitest';
import { createPlayableList, loadAllItems } from './playableLists';

describe('playable lists', () => {
  const ITEMS = Array.from({ length: 4500 }, (_, index) => ({
    itemType: 'track',
    itemId: String(index),
  }));

  it('loads every page of a long list', async () => {
    expect(await loadAllItems(createPlayableList('Songs', ITEMS))).toEqual(ITEMS);
  });
});
