import type { CoreContext } from '../CoreContext';
import { selectItems, updateFavorites } from '../database/itemRepository';
import { countSongs, selectSongIds, selectSongs } from '../database/songListRepository';
import { selectTrack } from '../database/trackRepository';
import { createTrackReference, type ItemReference } from '../model/ItemReference';
import type { LibraryItem } from '../model/LibraryItem';
import type { ListQuery, PageRange } from '../model/ListQuery';
import type { Track, TrackSummary } from '../model/Track';

export interface LibraryService {
  countSongs: (query: ListQuery) => Promise<number>;
  listSongs: (query: ListQuery, range: PageRange) => Promise<TrackSummary[]>;
  listSongReferences: (query: ListQuery, range: PageRange) => Promise<ItemReference[]>;
  getTrack: (trackId: string) => Promise<Track | null>;
  /** Resolves with one element per reference; null where the item no longer exists. */
  getItems: (references: readonly ItemReference[]) => Promise<(LibraryItem | null)[]>;
  setFavorite: (references: readonly ItemReference[], isFavorite: boolean) => Promise<void>;
}

export function createLibraryService({ database, events }: CoreContext): LibraryService {
  return {
    countSongs: (query) => countSongs(database, query),
    listSongs: (query, range) => selectSongs(database, query, range),
    listSongReferences: async (query, range) =>
      (await selectSongIds(database, query, range)).map(createTrackReference),
    getTrack: (trackId) => selectTrack(database, trackId),
    getItems: (references) => selectItems(database, references),
    async setFavorite(references, isFavorite) {
      await updateFavorites(database, references, isFavorite);
      events.emit('dataChanged', 'tracks');
      events.emit('dataChanged', 'stations');
    },
  };
}
