const COPIED_COLUMNS = `fileId, isInLibrary, missing, sourceType, sourceId, alternateSourceIds,
  localCopyPath, cachedCopyPath, format, fileSize, durationMs`;

const SIBLING_FILES = `trackFiles AS siblings CROSS JOIN files AS sibling ON sibling.id = siblings.fileId
  WHERE siblings.trackId = trackFiles.trackId`;

const DOWNLOAD_PATH = "CASE localCopies.kind WHEN 'download' THEN localCopies.path END";
const CACHE_PATH =
  "CASE WHEN localCopies.kind = 'cache' AND NOT isAbsent THEN localCopies.path END";

/** One row per file of a track. The row with the lowest `preference` is the preferred file. */
const TRACK_LOCATIONS = `CREATE VIEW trackLocations AS
  SELECT trackFiles.trackId, trackFiles.fileId, format, fileSize, durationMs, startSample, endSample,
    sources.type AS sourceType, NULLIF(files.sourceId, 'imported') AS sourceId,
    ${DOWNLOAD_PATH} AS localCopyPath, ${CACHE_PATH} AS cachedCopyPath,
    isAbsent AND ${DOWNLOAD_PATH} IS NULL AS missing,
    (SELECT MAX(sibling.isInLibrary) FROM ${SIBLING_FILES}) AS isInLibrary,
    (SELECT group_concat(sibling.sourceId) FROM ${SIBLING_FILES}
      AND sibling.id != files.id AND NOT sibling.isAbsent) AS alternateSourceIds,
    CASE
      WHEN sources.type = 'imported' AND NOT isAbsent THEN 0
      WHEN ${DOWNLOAD_PATH} IS NOT NULL THEN 1
      WHEN sources.isRemoved THEN 6
      WHEN isAbsent THEN 5
      WHEN sources.type = 'folder' THEN 2
      WHEN ${CACHE_PATH} IS NOT NULL THEN 3
      ELSE 4
    END AS preference
  FROM trackFiles
  CROSS JOIN files ON files.id = trackFiles.fileId
  CROSS JOIN sources ON sources.id = files.sourceId
  LEFT JOIN localCopies ON localCopies.fileId = files.id`;

const PREFERRED_LOCATION = `(SELECT ${COPIED_COLUMNS} FROM trackLocations
  WHERE trackId = tracks.id ORDER BY preference, fileId LIMIT 1)`;

/** The comparison skips an update without effect, which would still rewrite every list index. */
function buildTrigger(name: string, event: string, trackIds: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    UPDATE tracks SET (${COPIED_COLUMNS}) = ${PREFERRED_LOCATION}
    WHERE id IN (${trackIds}) AND (${COPIED_COLUMNS}) IS NOT ${PREFERRED_LOCATION};
  END`;
}

function selectTracksWhere(condition: string): string {
  return `SELECT trackId FROM trackFiles WHERE ${condition}`;
}

/** They keep each track's file columns equal to those of its preferred file. */
export const LOCATION_TRIGGERS = [
  TRACK_LOCATIONS,
  buildTrigger('locateLinkedTrack', 'INSERT ON trackFiles', 'NEW.trackId'),
  buildTrigger(
    'locateRelinkedTrack',
    'UPDATE OF trackId, fileId, durationMs ON trackFiles',
    'NEW.trackId',
  ),
  buildTrigger(
    'locateUnlinkedTrack',
    'DELETE ON trackFiles',
    selectTracksWhere('trackId = OLD.trackId'),
  ),
  buildTrigger(
    'locateChangedFile',
    'UPDATE OF sourceId, isAbsent, isInLibrary, format, fileSize ON files',
    selectTracksWhere('fileId = NEW.id'),
  ),
  buildTrigger(
    'locateChangedCopy',
    'UPDATE OF kind, path ON localCopies',
    selectTracksWhere('fileId = NEW.fileId'),
  ),
  buildTrigger(
    'locateDeletedCopy',
    'DELETE ON localCopies',
    selectTracksWhere('fileId = OLD.fileId'),
  ),
];
