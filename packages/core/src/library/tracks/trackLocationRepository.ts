import { buildPlaceholders, type SqlCondition } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { TrackLocation } from './Track';
import { parseSourceIds, type TrackRow } from './trackRepository';

/** Keeps a row of joined ids far below the size of Android's cursor window. */
const TRACKS_PER_QUERY = 5000;

type LocationFilter = (location: TrackLocation) => boolean;
type LocationGroup = TrackRow<TrackLocation> & { joinedIds: string; lastRowId: number };

/** Groups tracks by location, so that a few rows cross from SQLite instead of one per track. */
function selectGroups(database: SqlDatabase, condition: SqlCondition): Promise<LocationGroup[]> {
  return database.query<LocationGroup>(
    `SELECT sourceType, sourceId, alternateSourceIds, missing, MAX(copyPath) AS localCopyPath,
       MAX(cachePath) AS cachedCopyPath, GROUP_CONCAT(id) AS joinedIds, MAX(trackRowId) AS lastRowId
     FROM (
       SELECT rowid AS trackRowId, id, sourceType, sourceId, alternateSourceIds, missing,
        localCopyPath AS copyPath, cachedCopyPath AS cachePath
       FROM tracks WHERE ${condition.sql} ORDER BY rowid LIMIT ${TRACKS_PER_QUERY}
     )
     GROUP BY sourceType, sourceId, alternateSourceIds, missing, copyPath IS NULL, cachePath IS NULL`,
    condition.parameters,
  );
}

function getMatchingIds(groups: LocationGroup[], isMatch: LocationFilter): string[] {
  return groups
    .filter((group) =>
      isMatch({
        ...group,
        alternateSourceIds: parseSourceIds(group.alternateSourceIds),
        missing: group.missing === 1,
      }),
    )
    .flatMap((group) => group.joinedIds.split(','));
}

/** Returns those of at most 999 `trackIds` whose location satisfies `isMatch`. */
export async function filterTrackIdsByLocation(
  database: SqlDatabase,
  trackIds: string[],
  isMatch: LocationFilter,
): Promise<Set<string>> {
  const condition = { sql: `id IN (${buildPlaceholders(trackIds)})`, parameters: trackIds };
  return new Set(getMatchingIds(await selectGroups(database, condition), isMatch));
}

/** Returns the id of every track whose location satisfies `isMatch`. */
export async function selectTrackIdsByLocation(
  database: SqlDatabase,
  isMatch: LocationFilter,
): Promise<Set<string>> {
  const trackIds = new Set<string>();
  let groups: LocationGroup[] = [];
  do {
    const lastRowId = Math.max(0, ...groups.map((group) => group.lastRowId));
    groups = await selectGroups(database, { sql: 'rowid > ?', parameters: [lastRowId] });
    for (const trackId of getMatchingIds(groups, isMatch)) trackIds.add(trackId);
  } while (groups.length > 0);
  return trackIds;
}
