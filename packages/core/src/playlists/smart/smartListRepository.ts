import { createTrackReference, type ItemReference } from '../../context';
import { TRACK_TOTALS_COLUMNS, type TrackTotals } from '../../library';
import type { PageRange, SqlDatabase, SqlStatement } from '../../platform';
import { buildMosaicQuery, MOSAIC_RANGE, parseMosaic } from '../mosaic';
import { buildSmartCondition } from './smartConditions';
import { SHUFFLE_MODULUS, type SmartOrder, type SmartRules } from './SmartRules';

const ALBUM_ORDER = 'tracks.albumKey, tracks.albumId, albumOrderKey';
const ORDER_TERMS: Record<Exclude<SmartOrder, 'random'>, string> = {
  title: 'titleSortKey',
  artist: `artistSortKey, year, ${ALBUM_ORDER}`,
  album: `(SELECT albums.titleSortKey FROM albums WHERE albums.id = albumId), ${ALBUM_ORDER}`,
  newestYear: `year DESC, ${ALBUM_ORDER}`,
  oldestYear: `year IS NULL, year, ${ALBUM_ORDER}`,
  recentlyAdded: `addedAt DESC, ${ALBUM_ORDER}`,
  mostPlayed: 'COALESCE(trackStats.playCount, 0) DESC, titleSortKey',
  leastPlayed: 'COALESCE(trackStats.playCount, 0), titleSortKey',
  recentlyPlayed: 'trackStats.lastPlayedAt DESC, titleSortKey',
  leastRecentlyPlayed: 'trackStats.lastPlayedAt, titleSortKey',
};

interface QueryOptions {
  /** Without it, the query selects the whole list in no particular order. */
  range?: PageRange;
  /** False evaluates "on this phone" as if nothing were downloaded. */
  countsDownloads?: boolean;
}

function buildOrderTerms({ order, shuffleSeed }: SmartRules): string {
  if (order !== 'random') return ORDER_TERMS[order];
  // Without the square, the tracks of an album would follow each other at equal distances.
  const hash = `((tracks.rowid + ${shuffleSeed}) * ${shuffleSeed} % ${SHUFFLE_MODULUS})`;
  return `${hash} * ${hash} % ${SHUFFLE_MODULUS}`;
}

function buildOrderAndLimit(rules: SmartRules, range: PageRange | undefined): string {
  const { offset = 0, limit = Infinity } = range ?? {};
  const rowCount = Math.max(0, Math.min(limit, (rules.limit ?? Infinity) - offset));
  if (rowCount === Infinity) return '';
  return `ORDER BY ${buildOrderTerms(rules)}, tracks.rowid LIMIT ${rowCount} OFFSET ${offset}`;
}

/** Selects `columns` of the library's present tracks that `rules` choose. */
export function buildSmartQuery(
  rules: SmartRules,
  columns: string,
  { range, countsDownloads = true }: QueryOptions = {},
): Required<SqlStatement> {
  const conditions = rules.conditions.map((condition) =>
    buildSmartCondition(condition, countsDownloads),
  );
  const filter = conditions.map(({ sql }) => sql).join(rules.match === 'all' ? ' AND ' : ' OR ');
  // The plus sign keeps SQLite from reading every row through an index that starts with the column.
  return {
    sql: `SELECT ${columns} FROM tracks LEFT JOIN trackStats ON trackStats.trackId = tracks.id
      WHERE +isInLibrary = 1 AND missing = 0 AND (${filter || '1'})
      ${buildOrderAndLimit(rules, range)}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export async function selectSmartReferences(
  database: SqlDatabase,
  rules: SmartRules,
  range: PageRange,
): Promise<ItemReference[]> {
  const { sql, parameters } = buildSmartQuery(rules, 'tracks.id', { range });
  const rows = await database.query<{ id: string }>(sql, parameters);
  return rows.map(({ id }) => createTrackReference(id));
}

export async function selectSmartTotals(
  database: SqlDatabase,
  rules: SmartRules,
): Promise<TrackTotals> {
  const { sql, parameters } = buildSmartQuery(rules, 'tracks.rowid');
  const [totals] = await database.query<TrackTotals>(
    `SELECT ${TRACK_TOTALS_COLUMNS} FROM tracks WHERE rowid IN (${sql})`,
    parameters,
  );
  return totals ?? { trackCount: 0, durationMs: 0, remoteCount: 0 };
}

export async function selectSmartSummary(
  database: SqlDatabase,
  rules: SmartRules,
): Promise<{ itemCount: number; artworkPaths: string[] }> {
  const tracks = buildSmartQuery(rules, '1');
  const covers = buildSmartQuery(rules, 'artworkPath', { range: MOSAIC_RANGE });
  const [[count], [mosaic]] = await Promise.all([
    database.query<{ itemCount: number }>(
      `SELECT COUNT(*) AS itemCount FROM (${tracks.sql})`,
      tracks.parameters,
    ),
    database.query<{ mosaic: string | null }>(buildMosaicQuery(covers.sql), covers.parameters),
  ]);
  return { itemCount: count?.itemCount ?? 0, artworkPaths: parseMosaic(mosaic?.mosaic) };
}
