import { createTrackReference, type CoreContext, type ItemReference } from '../context';
import { countListRows, countListRowsBefore } from '../database';
import type { PageRange } from '../platform';
import type { Album, AlbumDetail } from './albums/Album';
import {
  defineAlbumList,
  defineAlbumTrackList,
  selectAlbumDetail,
  selectAlbums,
} from './albums/albumRepository';
import type { ArtistDetail, ArtistSummary } from './artists/Artist';
import {
  defineArtistList,
  selectArtistDetail,
  selectArtists,
  selectArtistTrackIds,
} from './artists/artistRepository';
import type { ListQuery } from './ListQuery';
import type { Track, TrackSummary } from './tracks/Track';
import {
  countSongs,
  defineSongList,
  hasRemoteTracks,
  selectListTrackReferences,
  selectListTracks,
} from './tracks/trackListRepository';
import { selectTrack } from './tracks/trackRepository';

export interface LibraryService {
  countSongs: (query: ListQuery) => Promise<number>;
  listSongs: (query: ListQuery, range: PageRange) => Promise<TrackSummary[]>;
  listSongReferences: (query: ListQuery, range: PageRange) => Promise<ItemReference[]>;
  hasRemoteTracks: () => Promise<boolean>;
  /** Resolves with the index at which `sortKey` belongs. `query` must sort by title or artist. */
  findSortKeyIndex: (
    tab: keyof typeof TAB_LISTS,
    query: ListQuery,
    sortKey: string,
  ) => Promise<number>;

  countAlbums: (query: ListQuery) => Promise<number>;
  listAlbums: (query: ListQuery, range: PageRange) => Promise<Album[]>;
  getAlbum: (albumId: string) => Promise<AlbumDetail | null>;
  listAlbumTracks: (albumId: string, range: PageRange) => Promise<TrackSummary[]>;
  listAlbumReferences: (albumId: string, range: PageRange) => Promise<ItemReference[]>;

  countArtists: (query: ListQuery) => Promise<number>;
  listArtists: (query: ListQuery, range: PageRange) => Promise<ArtistSummary[]>;
  getArtist: (artistKey: string) => Promise<ArtistDetail | null>;
  listArtistReferences: (artistKey: string, range: PageRange) => Promise<ItemReference[]>;

  getTrack: (trackId: string) => Promise<Track | null>;
}

const TAB_LISTS = {
  songs: defineSongList,
  albums: defineAlbumList,
  artists: defineArtistList,
};

export function createLibraryService({ database }: CoreContext): LibraryService {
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

    getTrack: (trackId) => selectTrack(database, trackId),
  };
}
