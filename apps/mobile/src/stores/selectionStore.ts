import { loadAllItems, type PlayableList } from '@linnet/core/items';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import type { ItemCommand, SelectableItem } from './ItemCommand';
import {
  countSelectedItems,
  isItemSelected,
  loadSelectedItems,
  selectItems,
  selectList,
  toggleItem,
  type Selection,
} from './Selection';
import { showErrorToast } from './toasts';
import { useLocationFilterStore } from './useLibraryTab';

interface SelectionSource {
  /** The focused screen's list, from which "Select all" reads. */
  source: PlayableList | null;
  /** Changes when the user searches or filters `source`. */
  filterKey: string;
  /** The focused screen's own commands for the selection bar. */
  extraCommands: ItemCommand[];
}

interface SelectionState extends SelectionSource, Pick<Selection, 'wholeList'> {
  /** Null outside selection mode. */
  selectedItems: Selection['selectedItems'] | null;
  /** Whether the filter has changed since items were selected, so `source` may lack some. */
  hasHiddenItems: boolean;
}

const EMPTY_SELECTION: Selection = { selectedItems: new Map(), wholeList: null };
const NO_SELECTION = { selectedItems: null, wholeList: null, hasHiddenItems: false };

export const useSelectionStore = create<SelectionState>(() => ({
  source: null,
  filterKey: '',
  extraCommands: [],
  ...NO_SELECTION,
}));

/** Returns an empty selection outside selection mode. */
export function getSelection({ selectedItems, wholeList }: SelectionState): Selection {
  return selectedItems ? { selectedItems, wholeList } : EMPTY_SELECTION;
}

/** Returns undefined outside selection mode. */
export function useIsSelected(item: SelectableItem | null): boolean | undefined {
  return useSelectionStore((state) =>
    item && state.selectedItems ? isItemSelected(getSelection(state), item) : undefined,
  );
}

export function startSelection(): void {
  useSelectionStore.setState({ ...NO_SELECTION, ...EMPTY_SELECTION });
}

/** Starts selection mode if it is off. */
export function toggleSelection(item: SelectableItem): void {
  useSelectionStore.setState((state) => toggleItem(getSelection(state), item));
}

async function selectListAndHiddenItems(
  list: PlayableList,
  selection: Selection,
): Promise<Selection> {
  return selectItems((await loadAllItems(list)).concat(await loadSelectedItems(selection)));
}

/** Keeps the selected items that a search now hides, after the listed ones. */
export async function selectAll(): Promise<void> {
  const state = useSelectionStore.getState();
  if (!state.source) return;
  const selection = state.hasHiddenItems
    ? await selectListAndHiddenItems(state.source, getSelection(state))
    : await selectList(state.source);
  const { selectedItems, filterKey } = useSelectionStore.getState();
  if (selectedItems && filterKey === state.filterKey) useSelectionStore.setState(selection);
}

export function endSelection(): void {
  useSelectionStore.setState(NO_SELECTION);
}

/** Replaces `wholeList` with its items, after which the rows of another list can be looked up. */
async function expandWholeList(list: PlayableList): Promise<void> {
  const allItems = await selectItems(await loadAllItems(list));
  const { wholeList } = useSelectionStore.getState();
  if (wholeList?.list !== list) return;
  const selectedItems = new Map(allItems.selectedItems);
  for (const key of wholeList.excludedKeys) selectedItems.delete(key);
  useSelectionStore.setState({ selectedItems, wholeList: null });
}

/** A whole list follows the changes of the library, but not those of its filter. */
export function setSelectionSource(nextSource: SelectionSource & { source: PlayableList }): void {
  const state = useSelectionStore.getState();
  const { wholeList } = state;
  const isFilterChanged =
    nextSource.filterKey !== state.filterKey && countSelectedItems(getSelection(state)) > 0;
  const hasHiddenItems = state.hasHiddenItems || isFilterChanged;
  useSelectionStore.setState({
    ...nextSource,
    hasHiddenItems,
    wholeList: wholeList && !hasHiddenItems ? { ...wholeList, list: nextSource.source } : wholeList,
  });
  if (wholeList && hasHiddenItems && !state.hasHiddenItems)
    expandWholeList(wholeList.list).catch((error: unknown) => {
      endSelection();
      showErrorToast(error);
    });
}

/**
 * Makes `source` the list of "Select all", and ends the selection when the screen loses focus. A
 * screen that can be searched passes its `searchText`.
 */
export function useSelectionSource(
  source: PlayableList,
  extraCommands: ItemCommand[] = [],
  searchText = '',
): void {
  const { isOnDeviceOnly } = useLocationFilterStore();
  const filterKey = [isOnDeviceOnly, searchText].join();
  useFocusEffect(
    useCallback(
      () => setSelectionSource({ source, filterKey, extraCommands }),
      [source, filterKey, extraCommands],
    ),
  );
  useFocusEffect(useCallback(() => endSelection, []));
}
