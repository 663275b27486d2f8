import type { CoreContext } from '../CoreContext';
import {
  defineAlbumList,
  defineAlbumTrackList,
  selectAlbumDetail,
  selectAlbums,
} from '../database/albumRepository';
import {
  defineArtistList,
  selectArtistDetail,
  selectArtists,
  selectArtistTrackIds,
} from '../database/artistRepository';
import { countFavorites, selectFavoriteReferences } from '../database/favoriteRepository';
import { selectItems, updateFavorites } from '../database/itemRepository';
import { countListRows, countListRowsBefore, type OrderedList } from '../database/orderedList';
import { definePlaylistList } from '../database/playlistRepository';
import { countSongs, defineSongList, hasRemoteTracks } from '../database/songListRepository';
import { selectListTrackReferences, selectListTracks } from '../database/trackListRepository';
import { selectTrack } from '../database/trackRepository';
import type { Album } from '../model/Album';
import type { AlbumDetail } from '../model/AlbumDetail';
import type { ArtistDetail, ArtistSummary } from '../model/Artist';
import type { ItemCounts } from '../model/ItemCounts';
import { createTrackReference, type ItemReference } from '../model/ItemReference';
import type { LibraryItem } from '../model/LibraryItem';
import type { LibraryTab, ListQuery, PageRange } from '../model/ListQuery';
import type { Track, TrackSummary } from '../model/Track';

export interface LibraryService {
  countSongs: (query: ListQuery) => Promise<number>;
  listSongs: (query: ListQuery, range: PageRange) => Promise<TrackSummary[]>;
  listSongReferences: (query: ListQuery, range: PageRange) => Promise<ItemReference[]>;
  hasRemoteTracks: () => Promise<boolean>;
  /** Resolves with the index at which `sortKey` belongs. `query` must sort by title or artist. */
  findSortKeyIndex: (tab: LibraryTab, query: ListQuery, sortKey: string) => Promise<number>;

  countAlbums: (query: ListQuery) => Promise<number>;
  listAlbums: (query: ListQuery, range: PageRange) => Promise<Album[]>;
  getAlbum: (albumId: string) => Promise<AlbumDetail | null>;
  listAlbumTracks: (albumId: string, range: PageRange) => Promise<TrackSummary[]>;
  listAlbumReferences: (albumId: string, range: PageRange) => Promise<ItemReference[]>;

  countArtists: (query: ListQuery) => Promise<number>;
  listArtists: (query: ListQuery, range: PageRange) => Promise<ArtistSummary[]>;
  getArtist: (artistKey: string) => Promise<ArtistDetail | null>;
  listArtistReferences: (artistKey: string, range: PageRange) => Promise<ItemReference[]>;

  /** Favorites include stations, and remote tracks that are not in the library. */
  countFavorites: () => Promise<ItemCounts>;
  listFavoriteReferences: (range: PageRange) => Promise<ItemReference[]>;
  setFavorite: (references: readonly ItemReference[], isFavorite: boolean) => Promise<void>;

  getTrack: (trackId: string) => Promise<Track | null>;
  /** Resolves with one element per reference; null where the item no longer exists. */
  getItems: (references: readonly ItemReference[]) => Promise<(LibraryItem | null)[]>;
}

const TAB_LISTS: Record<LibraryTab, (query: ListQuery) => OrderedList> = {
  songs: defineSongList,
  albums: defineAlbumList,
  artists: defineArtistList,
  playlists: definePlaylistList,
};

export function createLibraryService({ database, events }: CoreContext): LibraryService {
  return {
    countSongs: (query) => countSongs(database, query),
    listSongs: (query, range) => selectListTracks(database, defineSongList(query), range),
    listSongReferences: (query, range) =>
      selectListTrackReferences(database, defineSongList(query), range),
    hasRemoteTracks: () => hasRemoteTracks(database),
    findSortKeyIndex: (tab, query, sortKey) =>
      countListRowsBefore(database, TAB_LISTS[tab](query), sortKey),

    countAlbums: (query) => countListRows(database, defineAlbumList(query)),
    listAlbums: (query, range) => selectAlbums(database, query, range),
    getAlbum: (albumId) => selectAlbumDetail(database, albumId),
    listAlbumTracks: (albumId, range) =>
      selectListTracks(database, defineAlbumTrackList(albumId), range),
    listAlbumReferences: (albumId, range) =>
      selectListTrackReferences(database, defineAlbumTrackList(albumId), range),

    countArtists: (query) => countListRows(database, defineArtistList(query)),
    listArtists: (query, range) => selectArtists(database, query, range),
    getArtist: (artistKey) => selectArtistDetail(database, artistKey),
    listArtistReferences: async (artistKey, range) =>
      (await selectArtistTrackIds(database, artistKey, range)).map(createTrackReference),

    countFavorites: () => countFavorites(database),
    listFavoriteReferences: (range) => selectFavoriteReferences(database, range),
    async setFavorite(references, isFavorite) {
      await updateFavorites(database, references, isFavorite);
      events.emit('dataChanged', 'tracks');
      events.emit('dataChanged', 'stations');
    },

    getTrack: (trackId) => selectTrack(database, trackId),
    getItems: (references) => selectItems(database, references),
  };
}
