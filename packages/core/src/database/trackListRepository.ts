import { createTrackReference, type ItemReference } from '../model/ItemReference';
import type { PageRange } from '../model/ListQuery';
import type { TrackSummary } from '../model/Track';
import type { SqlDatabase } from '../platform/SqlDatabase';
import { selectListRows, type OrderedList } from './orderedList';
import type { SqlRow } from './sqlBuilders';
import { parseTrackSummary, TRACK_SUMMARY_COLUMNS } from './trackRepository';

const IS_REMOTE_ONLY = "(sourceType = 'webdav' AND localCopyPath IS NULL)";

/** Selects a `TrackTotals`. */
export const TRACK_TOTALS_COLUMNS = `COUNT(*) AS trackCount, TOTAL(durationMs) AS durationMs,
  TOTAL(${IS_REMOTE_ONLY}) AS remoteCount`;

/** Returns the condition for a track that the library tabs show. */
export function buildListedTrackCondition(isOnDeviceOnly: boolean): string {
  return isOnDeviceOnly ? `isInLibrary = 1 AND NOT ${IS_REMOTE_ONLY}` : 'isInLibrary = 1';
}

export async function selectListTracks(
  database: SqlDatabase,
  list: OrderedList,
  range: PageRange,
): Promise<TrackSummary[]> {
  const rows = await selectListRows<SqlRow<TrackSummary>>(
    database,
    list,
    TRACK_SUMMARY_COLUMNS,
    range,
  );
  return rows.map(parseTrackSummary);
}

export async function selectListTrackReferences(
  database: SqlDatabase,
  list: OrderedList,
  range: PageRange,
): Promise<ItemReference[]> {
  const rows = await selectListRows<{ id: string }>(database, list, 'tracks.id', range);
  return rows.map((row) => createTrackReference(row.id));
}
