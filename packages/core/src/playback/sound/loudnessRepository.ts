import type { SqlDatabase } from '../../platform';
import type { FileLoudness } from './leveling';

// A value beyond these limits is a tagger's error, such as a peak of 32767, and would mute the song.
const MAX_GAIN_DB = 51;
const MAX_PEAK = 10;

function buildGainCheck(column: string): string {
  return `${column} BETWEEN -${MAX_GAIN_DB} AND ${MAX_GAIN_DB}`;
}

const TAGGED_FILES = `trackFiles WHERE ${buildGainCheck('trackGainDb')}`;
const MEDIAN_GAIN = `(SELECT trackGainDb FROM ${TAGGED_FILES} ORDER BY trackGainDb
  LIMIT 1 OFFSET (SELECT (COUNT(*) - 1) / 2 FROM ${TAGGED_FILES}))`;

/** Returns the preferred file first. */
export function selectFileLoudness(
  database: SqlDatabase,
  trackId: string,
): Promise<FileLoudness[]> {
  return database.query<FileLoudness>(
    `SELECT trackFiles.fileId,
      CASE WHEN ${buildGainCheck('trackGainDb')} THEN trackGainDb END AS trackGainDb,
      CASE WHEN ${buildGainCheck('albumGainDb')} THEN albumGainDb END AS albumGainDb,
      CASE WHEN trackPeak <= ${MAX_PEAK} THEN trackPeak END AS trackPeak,
      CASE WHEN albumPeak <= ${MAX_PEAK} THEN albumPeak END AS albumPeak,
      CASE WHEN ${buildGainCheck('trackGainDb')} OR ${buildGainCheck('albumGainDb')} THEN NULL
        ELSE ${MEDIAN_GAIN} END AS medianGainDb
    FROM tracks CROSS JOIN trackFiles ON trackId = tracks.id
    WHERE tracks.id = ? ORDER BY trackFiles.fileId != tracks.fileId`,
    [trackId],
  );
}
