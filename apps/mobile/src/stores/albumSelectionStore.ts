import { create } from 'zustand';

/** The selected album ids, in the order of selection. Selection mode lasts while there is one. */
export const useAlbumSelectionStore = create<{ albumIds: ReadonlySet<string> }>(() => ({
  albumIds: new Set(),
}));

export function toggleAlbumSelection(albumId: string): void {
  const albumIds = new Set(useAlbumSelectionStore.getState().albumIds);
  if (!albumIds.delete(albumId)) albumIds.add(albumId);
  useAlbumSelectionStore.setState({ albumIds });
}

export function endAlbumSelection(): void {
  useAlbumSelectionStore.setState({ albumIds: new Set() });
}
