import { createStationReference, type ItemReference } from '../../context';
import { buildSearchCondition, selectListRows, type OrderedList } from '../../database';
import { selectItems } from '../../items';
import {
  ALBUM_COLUMNS,
  COMPOSER_SCHEMA,
  DEFAULT_LIST_QUERY,
  defineAlbumList,
  defineArtistList,
  defineCategoryList,
  defineTrackList,
  GENRE_SCHEMA,
  selectListArtists,
  selectListCategories,
  selectListTrackReferences,
  type Album,
  type CategorySchema,
  type ListQuery,
  type MatchList,
} from '../../library';
import type { PageRange, SqlDatabase } from '../../platform';
import { definePlaylistList, selectPlaylist } from '../../playlists';
import type { SearchResult, SearchSection } from './SearchResult';

export interface SectionQuery {
  defineMatches: (searchText: string) => MatchList;
  selectResults: (
    database: SqlDatabase,
    list: OrderedList,
    range: PageRange,
  ) => Promise<SearchResult[]>;
}

function createListQuery(searchText: string): ListQuery {
  return { ...DEFAULT_LIST_QUERY, searchText };
}

function createCategoryQuery(
  section: 'genres' | 'composers',
  schema: CategorySchema,
): SectionQuery {
  return {
    defineMatches: (searchText) => ({
      ...defineCategoryList(schema, searchText),
      table: schema.nameTable,
      sortKeyColumn: 'sortKey',
    }),
    async selectResults(database, list, range) {
      const categories = await selectListCategories(database, schema, list, range);
      return categories.map((category) => ({
        section,
        id: category.key,
        name: category.name,
        category,
      }));
    },
  };
}

async function selectItemResults(
  database: SqlDatabase,
  references: ItemReference[],
): Promise<SearchResult[]> {
  return (await selectItems(database, references))
    .filter((item) => item !== null)
    .map((item) =>
      item.itemType === 'track'
        ? { section: 'tracks', id: item.itemId, name: item.track.title, item }
        : { section: 'stations', id: item.itemId, name: item.station.name, item },
    );
}

/** Each section matches the same rows as the search field of its own list. */
export const SECTION_QUERIES: Record<SearchSection, SectionQuery> = {
  artists: {
    defineMatches: (searchText) => ({
      ...defineArtistList(createListQuery(searchText)),
      table: 'artists',
      sortKeyColumn: 'sortKey',
    }),
    async selectResults(database, list, range) {
      const artists = await selectListArtists(database, list, range);
      return artists.map((artist) => ({
        section: 'artists',
        id: artist.artistKey,
        name: artist.name,
        artist,
      }));
    },
  },
  genres: createCategoryQuery('genres', GENRE_SCHEMA),
  composers: createCategoryQuery('composers', COMPOSER_SCHEMA),
  albums: {
    defineMatches: (searchText) => ({
      ...defineAlbumList(createListQuery(searchText)),
      table: 'albums',
      sortKeyColumn: 'titleSortKey',
    }),
    async selectResults(database, list, range) {
      const albums = await selectListRows<Album>(database, list, ALBUM_COLUMNS, range);
      return albums.map((album) => ({ section: 'albums', id: album.id, name: album.title, album }));
    },
  },
  tracks: {
    defineMatches: (searchText) => ({
      ...defineTrackList(createListQuery(searchText)),
      table: 'tracks',
      sortKeyColumn: 'titleSortKey',
    }),
    selectResults: async (database, list, range) =>
      selectItemResults(database, await selectListTrackReferences(database, list, range)),
  },
  playlists: {
    defineMatches: (searchText) => ({
      ...definePlaylistList(createListQuery(searchText)),
      table: 'playlists',
      sortKeyColumn: 'sortKey',
    }),
    async selectResults(database, list, range) {
      const rows = await selectListRows<{ id: string }>(database, list, 'playlists.id', range);
      return (await Promise.all(rows.map(({ id }) => selectPlaylist(database, id))))
        .filter((playlist) => playlist !== null)
        .map((playlist) => ({
          section: 'playlists',
          id: playlist.id,
          name: playlist.name,
          playlist,
        }));
    },
  },
  stations: {
    defineMatches: (searchText) => ({
      from: 'stations',
      condition: buildSearchCondition('searchKey', searchText),
      table: 'stations',
      sortKeyColumn: 'sortKey',
    }),
    async selectResults(database, list, range) {
      const rows = await selectListRows<{ id: string }>(database, list, 'id', range);
      return selectItemResults(
        database,
        rows.map(({ id }) => createStationReference(id)),
      );
    },
  },
};
