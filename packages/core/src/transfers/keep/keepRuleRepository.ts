import { LinnetError } from '../../errors';
import type { SqlDatabase } from '../../platform';
import { getFileName } from '../../text';
import { buildServerTrackSource } from './collectionFiles';
import {
  getCollectionKey,
  parseCollection,
  type CollectionColumns,
  type CollectionProgress,
  type KeepableCollection,
  type KeepRule,
  type ListedKeepRule,
} from './KeepRule';

const RULE_NAME = `COALESCE(CASE
    WHEN type = 'album' THEN (SELECT title FROM albums WHERE id = collectionId)
    WHEN type = 'genre' THEN (SELECT name FROM genres WHERE genreKey = collectionId)
    WHEN type = 'playlist' THEN (SELECT name FROM playlists WHERE id = collectionId)
    WHEN type = 'directory' THEN (SELECT name FROM sources WHERE id = collectionId)
    ELSE (SELECT name FROM artists WHERE artistKey = collectionId)
  END, collectionId)`;

const RULE_ARTWORK = `(SELECT artworkPath
  FROM keptFiles AS kept CROSS JOIN trackFiles USING (fileId) CROSS JOIN tracks ON tracks.id = trackId
  WHERE kept.ruleId = keepRules.id AND artworkPath IS NOT NULL LIMIT 1)`;

const IS_DOWNLOADED = "(kind = 'download' AND localCopies.path IS NOT NULL)";

/** Selects a `CollectionProgress` from rows of `fileSize`, `fileTrackCount` and `localCopies`. */
const PROGRESS_COLUMNS = `TOTAL(fileTrackCount) AS trackCount,
  TOTAL(fileTrackCount * ${IS_DOWNLOADED}) AS downloadedCount,
  TOTAL(fileTrackCount * (kind = 'download' AND state = 'queued')) AS queuedCount,
  TOTAL(fileSize * ${IS_DOWNLOADED}) AS downloadedBytes,
  TOTAL((fileSize - COALESCE(bytesDone, 0)) * (localCopies.path IS NULL)) AS remainingBytes`;

type RuleRow<Rule> = Omit<Rule, 'collection'> & CollectionColumns;

/**
 * Matches a rule whose collection was deleted. An artist or a genre can return with the same key,
 * and the directory of a restored rule appears with its root's first scan.
 */
export const IS_OBSOLETE_RULE = `CASE type
  WHEN 'album' THEN collectionId NOT IN (SELECT id FROM albums)
  WHEN 'playlist' THEN collectionId NOT IN (SELECT id FROM playlists)
  WHEN 'directory' THEN (collectionId, keepRules.path) NOT IN (SELECT sourceId, path FROM directories)
    AND collectionId NOT IN (SELECT sourceId FROM libraryRoots WHERE lastScanAt IS NULL)
  WHEN 'trip' THEN NOT EXISTS (SELECT 1 FROM tripAlbums)
END`;

export async function selectKeepRules(database: SqlDatabase, condition = '1'): Promise<KeepRule[]> {
  const rows = await database.query<RuleRow<KeepRule>>(
    `SELECT * FROM keepRules WHERE ${condition}`,
  );
  return rows.map((row) => ({ id: row.id, collection: parseCollection(row) }));
}

/** Resolves with the rules of those of `collections` that are kept. */
export async function findKeepRules(
  database: SqlDatabase,
  collections: readonly KeepableCollection[],
): Promise<KeepRule[]> {
  const keys = new Set(collections.map(getCollectionKey));
  const rules = await selectKeepRules(database);
  return rules.filter(({ collection }) => keys.has(getCollectionKey(collection)));
}

export function deleteKeepRules(database: SqlDatabase, rules: readonly KeepRule[]): Promise<void> {
  return database.executeBatch(
    rules.map(({ id }) => ({ sql: 'DELETE FROM keepRules WHERE id = ?', parameters: [id] })),
  );
}

/** The trip comes first, then the newest rule. */
export async function selectListedKeepRules(database: SqlDatabase): Promise<ListedKeepRule[]> {
  const rows = await database.query<RuleRow<ListedKeepRule>>(
    `SELECT keepRules.*, ${RULE_NAME} AS name, ${RULE_ARTWORK} AS artworkPath, progress.*
    FROM (
      SELECT ruleId, ${PROGRESS_COLUMNS}
      FROM (
        SELECT keepRules.id AS ruleId, fileId, fileSize,
          (SELECT COUNT(*) FROM trackFiles WHERE trackFiles.fileId = files.id) AS fileTrackCount
        FROM keepRules LEFT JOIN keptFiles ON keptFiles.ruleId = keepRules.id
        LEFT JOIN files ON files.id = fileId
      ) LEFT JOIN localCopies USING (fileId) GROUP BY ruleId
    ) AS progress CROSS JOIN keepRules ON keepRules.id = ruleId
    ORDER BY type != 'trip', keepRules.id DESC`,
  );
  return rows.map(({ type, collectionId, path, ...rule }) => ({
    ...rule,
    collection: parseCollection({ type, collectionId, path }),
    name: path === '' ? rule.name : getFileName(path),
  }));
}

export async function selectCollectionProgress(
  database: SqlDatabase,
  collection: KeepableCollection,
): Promise<CollectionProgress> {
  const { sql, parameters } = await buildServerTrackSource(database, collection);
  const [progress] = await database.query<CollectionProgress>(
    `SELECT ${PROGRESS_COLUMNS}
    FROM (SELECT fileId, fileSize, COUNT(*) AS fileTrackCount ${sql} GROUP BY fileId)
    LEFT JOIN localCopies USING (fileId)`,
    parameters,
  );
  if (!progress) throw new LinnetError('database_failed', 'an aggregate query returned no row');
  return progress;
}

/** Resolves with the share of its tracks that is on the phone, for each album with a download. */
export function selectAlbumFractions(
  database: SqlDatabase,
): Promise<{ albumId: string; fraction: number }[]> {
  return database.query(
    `SELECT albumId, AVG(sourceType != 'webdav' OR localCopyPath IS NOT NULL) AS fraction
    FROM tracks WHERE isInLibrary = 1 AND NOT missing AND albumId IN (
      SELECT albumId FROM localCopies CROSS JOIN trackFiles USING (fileId)
      CROSS JOIN tracks ON tracks.id = trackId WHERE kind = 'download' AND state = 'done'
    ) GROUP BY albumId`,
  );
}
