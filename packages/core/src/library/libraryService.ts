import { createTrackReference, type CoreContext, type ItemReference } from '../context';
import { countListRows, countListRowsBefore } from '../database';
import type { PageRange } from '../platform';
import type { Album, AlbumDetail } from './albums/Album';
import {
  defineAlbumList,
  defineAlbumTrackList,
  selectAlbumDetail,
  selectAlbums,
  selectFavoriteAlbums,
  updateAlbumFavorite,
} from './albums/albumRepository';
import type { ArtistDetail, ArtistProfile, ArtistSummary } from './artists/Artist';
import { selectArtistDetail, selectArtistTrackIds } from './artists/artistDetailRepository';
import {
  defineArtistList,
  selectFavoriteArtists,
  selectListArtists,
  updateArtistFavorite,
} from './artists/artistRepository';
import {
  selectDirectoryArtwork,
  selectDirectoryTotals,
  selectTracksByPath,
  type DirectoryTotals,
} from './directories/directoryRepository';
import type { ListQuery } from './ListQuery';
import { selectResumePositions } from './recordings/recordingRepository';
import type { Track, TrackCredits, TrackFile, TrackSummary } from './tracks/Track';
import {
  countTracks,
  defineTrackList,
  hasRemoteTracks,
  prepareTrackList,
  selectListTrackReferences,
  selectListTracks,
} from './tracks/trackListRepository';
import { selectTrack, selectTrackCredits, selectTrackFiles } from './tracks/trackRepository';

export interface LibraryService {
  countTracks: (query: ListQuery) => Promise<number>;
  listTracks: (query: ListQuery, range: PageRange) => Promise<TrackSummary[]>;
  listTrackReferences: (query: ListQuery, range: PageRange) => Promise<ItemReference[]>;
  hasRemoteTracks: () => Promise<boolean>;
  /** Resolves with the index at which `sortKey` belongs. `query` must sort from A to Z. */
  findSortKeyIndex: (
    tab: keyof typeof TAB_LISTS,
    query: ListQuery,
    sortKey: string,
  ) => Promise<number>;

  countAlbums: (query: ListQuery) => Promise<number>;
  listAlbums: (query: ListQuery, range: PageRange) => Promise<Album[]>;
  /** `isOnDeviceOnly` filters the lists of an album or artist, but not its totals. */
  getAlbum: (albumId: string, isOnDeviceOnly?: boolean) => Promise<AlbumDetail | null>;
  listFavoriteAlbums: () => Promise<Album[]>;
  setAlbumFavorite: (albumId: string, isFavorite: boolean) => Promise<void>;
  listAlbumTracks: (
    albumId: string,
    range: PageRange,
    isOnDeviceOnly?: boolean,
  ) => Promise<TrackSummary[]>;
  listAlbumReferences: (
    albumId: string,
    range: PageRange,
    isOnDeviceOnly?: boolean,
  ) => Promise<ItemReference[]>;

  countArtists: (query: ListQuery) => Promise<number>;
  listArtists: (query: ListQuery, range: PageRange) => Promise<ArtistSummary[]>;
  getArtist: (artistKey: string, isOnDeviceOnly?: boolean) => Promise<ArtistDetail | null>;
  listFavoriteArtists: () => Promise<ArtistProfile[]>;
  setArtistFavorite: (artistKey: string, isFavorite: boolean) => Promise<void>;
  listArtistReferences: (
    artistKey: string,
    range: PageRange,
    isOnDeviceOnly?: boolean,
  ) => Promise<ItemReference[]>;

  /** Covers `directoryPath` and its descendants. */
  getDirectoryTotals: (sourceId: string, directoryPath: string) => Promise<DirectoryTotals>;
  getDirectoryArtwork: (sourceId: string, directoryPath: string) => Promise<string | null>;
  /** Maps the path of each file in the directory whose tags have been read to its track. */
  getTracksByPath: (
    sourceId: string,
    directoryPath: string,
  ) => Promise<Map<string, TrackSummary[]>>;

  getTrack: (trackId: string) => Promise<Track | null>;
  /** Resolves with the preferred file first. */
  listTrackFiles: (trackId: string) => Promise<TrackFile[]>;
  getTrackCredits: (trackId: string) => Promise<TrackCredits>;
  /** Maps the id of each long recording that was left unfinished to its position. */
  getResumePositions: () => Promise<Partial<Record<string, number>>>;
}

const TAB_LISTS = {
  songs: defineTrackList,
  albums: defineAlbumList,
  artists: defineArtistList,
};

export function createLibraryService({ database }: CoreContext): LibraryService {
  return {
    countTracks: (query) => countTracks(database, query),
    listTracks: async (query, range) =>
      selectListTracks(database, await prepareTrackList(database, query), range),
    listTrackReferences: async (query, range) =>
      selectListTrackReferences(database, await prepareTrackList(database, query), range),
    hasRemoteTracks: () => hasRemoteTracks(database),
    findSortKeyIndex: (tab, query, sortKey) =>
      countListRowsBefore(database, TAB_LISTS[tab](query), sortKey),

    countAlbums: (query) => countListRows(database, defineAlbumList(query)),
    listAlbums: (query, range) => selectAlbums(database, query, range),
    getAlbum: (albumId, isOnDeviceOnly) => selectAlbumDetail(database, albumId, isOnDeviceOnly),
    listFavoriteAlbums: () => selectFavoriteAlbums(database),
    setAlbumFavorite: (albumId, isFavorite) => updateAlbumFavorite(database, albumId, isFavorite),
    listAlbumTracks: (albumId, range, isOnDeviceOnly) =>
      selectListTracks(database, defineAlbumTrackList(albumId, isOnDeviceOnly), range),
    listAlbumReferences: (albumId, range, isOnDeviceOnly) =>
      selectListTrackReferences(database, defineAlbumTrackList(albumId, isOnDeviceOnly), range),

    countArtists: (query) => countListRows(database, defineArtistList(query)),
    listArtists: (query, range) =>
      selectListArtists(database, defineArtistList(query), range, query.isOnDeviceOnly),
    getArtist: (artistKey, isOnDeviceOnly) =>
      selectArtistDetail(database, artistKey, isOnDeviceOnly),
    listFavoriteArtists: () => selectFavoriteArtists(database),
    setArtistFavorite: (artistKey, isFavorite) =>
      updateArtistFavorite(database, artistKey, isFavorite),
    listArtistReferences: async (artistKey, range, isOnDeviceOnly) =>
      (await selectArtistTrackIds(database, artistKey, range, isOnDeviceOnly)).map(
        createTrackReference,
      ),

    getDirectoryTotals: (sourceId, path) => selectDirectoryTotals(database, sourceId, path),
    getDirectoryArtwork: (sourceId, path) => selectDirectoryArtwork(database, sourceId, path),
    getTracksByPath: (sourceId, path) => selectTracksByPath(database, sourceId, path),

    getTrack: (trackId) => selectTrack(database, trackId),
    listTrackFiles: (trackId) => selectTrackFiles(database, trackId),
    getTrackCredits: (trackId) => selectTrackCredits(database, trackId),
    getResumePositions: () => selectResumePositions(database),
  };
}
