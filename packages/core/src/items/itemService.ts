import type { CoreContext, ItemReference } from '../context';
import type { PageRange } from '../platform';
import { hasImportedTracks, selectImportedTracks, type ImportedTracks } from './importedTracks';
import {
  countFavorites,
  selectFavoriteReferences,
  selectItems,
  updateFavorites,
} from './itemRepository';
import type { ItemCounts, LibraryItem } from './LibraryItem';

/** What tracks and stations have in common. */
export interface ItemService {
  /** Resolves with one element per reference; null where the item no longer exists. */
  getItems: (references: readonly ItemReference[]) => Promise<(LibraryItem | null)[]>;
  /** Favorites include stations, and remote tracks that are not in the library. */
  countFavorites: () => Promise<ItemCounts>;
  listFavoriteReferences: (range: PageRange) => Promise<ItemReference[]>;
  setFavorite: (references: readonly ItemReference[], isFavorite: boolean) => Promise<void>;
  hasImportedTracks: () => Promise<boolean>;
  findImportedTracks: (references: readonly ItemReference[]) => Promise<ImportedTracks>;
}

export function createItemService({ database }: CoreContext): ItemService {
  return {
    getItems: (references) => selectItems(database, references),
    countFavorites: () => countFavorites(database),
    listFavoriteReferences: (range) => selectFavoriteReferences(database, range),
    setFavorite: (references, isFavorite) => updateFavorites(database, references, isFavorite),
    hasImportedTracks: () => hasImportedTracks(database),
    findImportedTracks: (references) => selectImportedTracks(database, references),
  };
}
