import { loadAllItems, type PlayableList } from '@linnet/core/items';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import type { ItemCommand, SelectableItem } from './ItemCommand';

interface SelectionState {
  /** The focused screen's list, from which "Select all" reads. */
  source: PlayableList | null;
  /** The focused screen's own commands for the selection bar. */
  extraCommands: ItemCommand[];
  /** In the order of selection. Null outside selection mode. */
  selectedItems: ReadonlyMap<string | number, SelectableItem> | null;
}

export const useSelectionStore = create<SelectionState>(() => ({
  source: null,
  extraCommands: [],
  selectedItems: null,
}));

export function getSelectionKey(item: SelectableItem): string | number {
  return item.entryId ?? item.itemId;
}

export function startSelection(): void {
  useSelectionStore.setState({ selectedItems: new Map() });
}

/** Starts selection mode if it is off. */
export function toggleSelection(item: SelectableItem): void {
  const selectedItems = new Map(useSelectionStore.getState().selectedItems);
  const wasSelected = selectedItems.delete(getSelectionKey(item));
  if (!wasSelected) selectedItems.set(getSelectionKey(item), item);
  useSelectionStore.setState({ selectedItems });
}

/** Keeps the selected items that a search now hides, after the listed ones. */
export async function selectAll(): Promise<void> {
  const { source } = useSelectionStore.getState();
  const listedItems = source ? await loadAllItems(source) : [];
  const { selectedItems } = useSelectionStore.getState();
  if (!selectedItems) return;
  const items: SelectableItem[] = [...listedItems, ...selectedItems.values()];
  useSelectionStore.setState({
    selectedItems: new Map(items.map((item) => [getSelectionKey(item), item])),
  });
}

export function endSelection(): void {
  useSelectionStore.setState({ selectedItems: null });
}

/** Makes `source` the list of "Select all", and ends the selection when the screen loses focus. */
export function useSelectionSource(source: PlayableList, extraCommands: ItemCommand[] = []): void {
  useFocusEffect(
    useCallback(
      () => useSelectionStore.setState({ source, extraCommands }),
      [source, extraCommands],
    ),
  );
  useFocusEffect(useCallback(() => endSelection, []));
}
