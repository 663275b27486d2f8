// A selection can hold the whole library, so its items are read only when a command runs.

import type { Core } from '@linnet/core';
import { isFavoriteItem, loadAllItems, type PlayableList } from '@linnet/core/items';
import { forEachInChunks } from '@linnet/core/scheduling';
import type { SelectableItem } from './ItemCommand';

/** Select all and the selection's menu read no more items than this. */
export const MAX_EXAMINED_ITEM_COUNT = 200;

type SelectionKey = string | number;

/** Every item of `list`, except those that the user has deselected. */
export interface WholeList {
  list: PlayableList;
  excludedKeys: ReadonlySet<SelectionKey>;
}

export interface Selection {
  /** In the order of selection. With `wholeList`, it holds only some of the selected items. */
  selectedItems: ReadonlyMap<SelectionKey, SelectableItem>;
  wholeList: WholeList | null;
}

/** What the selection's menu offers. */
export interface SelectionSummary {
  /** Null when the selection is too long to examine, and its first items are all favorites. */
  hasNonFavorites: boolean | null;
  /** Null when the selection is too long to examine, and may hold imported tracks. */
  importedCount: number | null;
}

function getSelectionKey(item: SelectableItem): SelectionKey {
  return item.entryId ?? item.itemId;
}

export function isItemSelected(
  { selectedItems, wholeList }: Selection,
  item: SelectableItem,
): boolean {
  const key = getSelectionKey(item);
  return wholeList ? !wholeList.excludedKeys.has(key) : selectedItems.has(key);
}

export function countSelectedItems({ selectedItems, wholeList }: Selection): number {
  if (!wholeList) return selectedItems.size;
  return Math.max(0, wholeList.list.itemCount - wholeList.excludedKeys.size);
}

export function toggleItem(selection: Selection, item: SelectableItem): Selection {
  const key = getSelectionKey(item);
  const selectedItems = new Map(selection.selectedItems);
  const excludedKeys = new Set(selection.wholeList?.excludedKeys);
  if (isItemSelected(selection, item)) {
    selectedItems.delete(key);
    excludedKeys.add(key);
  } else {
    selectedItems.set(key, item);
    excludedKeys.delete(key);
  }
  return {
    selectedItems,
    wholeList: selection.wholeList && { ...selection.wholeList, excludedKeys },
  };
}

/** A repeated item keeps its first position. */
export async function selectItems(items: readonly SelectableItem[]): Promise<Selection> {
  const selectedItems = new Map<SelectionKey, SelectableItem>();
  await forEachInChunks(items, (item) => selectedItems.set(getSelectionKey(item), item));
  return { selectedItems, wholeList: null };
}

export async function selectList(list: PlayableList): Promise<Selection> {
  const limit = Math.min(list.itemCount, MAX_EXAMINED_ITEM_COUNT);
  const selection = await selectItems(await list.loadItems({ offset: 0, limit }));
  if (list.itemCount === limit) return selection;
  return { ...selection, wholeList: { list, excludedKeys: new Set() } };
}

export async function loadSelectedItems(selection: Selection): Promise<SelectableItem[]> {
  if (!selection.wholeList) return [...selection.selectedItems.values()];
  const items: SelectableItem[] = [];
  await forEachInChunks(await loadAllItems(selection.wholeList.list), (item) => {
    if (isItemSelected(selection, item)) items.push(item);
  });
  return items;
}

export async function summarizeSelection(
  core: Core,
  selection: Selection,
): Promise<SelectionSummary> {
  const references = [...selection.selectedItems.values()].slice(0, MAX_EXAMINED_ITEM_COUNT);
  const items = await core.items.getItems(references);
  const hasNonFavorites = items.some((item) => item && !isFavoriteItem(item));
  if (references.length === countSelectedItems(selection)) {
    const { trackIds } = await core.items.findImportedTracks(references);
    return { hasNonFavorites, importedCount: trackIds.length };
  }
  const hasTracks = references.some(({ itemType }) => itemType === 'track');
  const mayHaveImportedTracks = hasTracks && (await core.items.hasImportedTracks());
  return {
    hasNonFavorites: hasNonFavorites || null,
    importedCount: mayHaveImportedTracks ? null : 0,
  };
}
