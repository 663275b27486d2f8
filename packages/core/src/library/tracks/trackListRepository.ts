import { createTrackReference, type ItemReference } from '../../context';
import {
  buildListSelect,
  buildSearchCondition,
  buildTrackOrderIndex,
  countListRows,
  queryColumn,
  reverseListIf,
  selectListRows,
  type OrderedList,
  type SqlCondition,
} from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { SortOrder } from '../../settings';
import { createSearchSignature, splitSearchTerms } from '../../text';
import type { ListQuery } from '../ListQuery';
import type { TrackSummary } from './Track';
import { parseTrackSummary, TRACK_SUMMARY_COLUMNS, type TrackRow } from './trackRepository';

const IS_REMOTE_ONLY = "(sourceType = 'webdav' AND localCopyPath IS NULL)";

/** Selects a `TrackTotals`. */
export const TRACK_TOTALS_COLUMNS = `COUNT(*) AS trackCount, TOTAL(durationMs) AS durationMs,
  TOTAL(${IS_REMOTE_ONLY}) AS remoteCount`;

/** Returns the condition for a track that the library tabs show. */
export function buildListedTrackCondition(isOnDeviceOnly: boolean): string {
  return isOnDeviceOnly ? `isInLibrary = 1 AND NOT ${IS_REMOTE_ONLY}` : 'isInLibrary = 1';
}

function buildTrackSearchCondition(searchText: string): SqlCondition {
  const search = buildSearchCondition('searchKey', searchText);
  const signature = createSearchSignature(splitSearchTerms(searchText));
  if (signature === 0) return search;
  return { ...search, sql: `searchSignature & ${signature} = ${signature} AND ${search.sql}` };
}

export async function selectListTracks(
  database: SqlDatabase,
  list: OrderedList,
  range: PageRange,
): Promise<TrackSummary[]> {
  const rows = await selectListRows<TrackRow<TrackSummary>>(
    database,
    list,
    TRACK_SUMMARY_COLUMNS,
    range,
  );
  return rows.map(parseTrackSummary);
}

export function selectListTrackReferences(
  database: SqlDatabase,
  list: OrderedList,
  range: PageRange,
): Promise<ItemReference[]> {
  return queryColumn(
    database,
    buildListSelect(list, 'tracks.id AS value', range),
    createTrackReference,
  );
}

export const NEWEST_ALBUM_FIRST = ['year DESC', 'albumTitle', 'albumOrderKey'] as const;

export const MOST_PLAYED_FIRST = ['playSortKey DESC', 'titleSortKey'] as const;

const TRACK_ORDERS: Record<SortOrder, { index: string; orderTerms: OrderedList['orderTerms'] }> = {
  title: { index: 'tracksInTitleOrder', orderTerms: ['titleSortKey'] },
  artist: { index: 'tracksInArtistOrder', orderTerms: ['artistSortKey', ...NEWEST_ALBUM_FIRST] },
  year: { index: 'tracksInYearOrder', orderTerms: NEWEST_ALBUM_FIRST },
  dateAdded: {
    index: 'tracksInAddedOrder',
    orderTerms: ['addedAt DESC', 'albumTitle', 'albumId', 'albumOrderKey'],
  },
  playCount: { index: 'tracksInPlayOrder', orderTerms: MOST_PLAYED_FIRST },
};

export function defineTrackList(query: Omit<ListQuery, 'isReversed'>): OrderedList {
  const { index, orderTerms } = TRACK_ORDERS[query.sortOrder];
  const search = buildTrackSearchCondition(query.searchText);
  return {
    // Naming the index also fixes the order of ties, so no row appears on two pages.
    from: `tracks INDEXED BY ${index}`,
    condition: {
      sql: `${buildListedTrackCondition(query.isOnDeviceOnly)} AND ${search.sql}`,
      parameters: search.parameters,
    },
    orderTerms,
  };
}

/**
 * A reversed order keeps each album in track order, which no index gives when it is read backward.
 * Its own index is created on first use, because every index slows down scans.
 */
export async function prepareTrackList(
  database: SqlDatabase,
  query: ListQuery,
): Promise<OrderedList> {
  const list = reverseListIf(defineTrackList(query), query.isReversed);
  if (!query.isReversed || list.orderTerms.length === 1) return list;
  const index = `${TRACK_ORDERS[query.sortOrder].index}Reversed`;
  const matches = await database.query('SELECT 1 FROM sqlite_master WHERE name = ?', [index]);
  if (matches.length === 0)
    await database.executeBatch([{ sql: buildTrackOrderIndex(index, list.orderTerms) }]);
  return { ...list, from: `tracks INDEXED BY ${index}` };
}

/** SQLite counts a whole table page by page, but the rows that meet a condition one by one. */
async function countAllTracks(database: SqlDatabase): Promise<number> {
  const [row] = await database.query<{ trackCount: number }>(
    `SELECT (SELECT COUNT(*) FROM tracks) - (SELECT COUNT(*) FROM tracks WHERE isInLibrary = 0)
       AS trackCount`,
  );
  return row?.trackCount ?? 0;
}

export function countTracks(database: SqlDatabase, query: ListQuery): Promise<number> {
  if (query.searchText === '' && !query.isOnDeviceOnly) return countAllTracks(database);
  // Without a search, the count reads an index that is a fraction of the size of a sort index.
  const index = query.searchText === '' ? 'tracksByLocation' : TRACK_ORDERS.title.index;
  return countListRows(database, { ...defineTrackList(query), from: `tracks INDEXED BY ${index}` });
}

export async function hasRemoteTracks(database: SqlDatabase): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM tracks INDEXED BY tracksByLocation
     WHERE sourceType = 'webdav' AND isInLibrary = 1 LIMIT 1`,
  );
  return rows.length > 0;
}
