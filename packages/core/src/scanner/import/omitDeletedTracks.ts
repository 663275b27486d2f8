import type { SqlDatabase } from '../../platform';
import { groupByKey } from '../../scheduling';
import { getLocationKey, isCueTrack } from '../matching/FileIdentity';
import { selectMatchCandidates } from '../matching/matchRepository';
import type { ScannedFile } from '../reading/ScannedFile';

/**
 * `tracks` are those of stored imports that were read again with unchanged sheets. A sheet still
 * lists the tracks that the user has deleted, so an image keeps only those that have a row.
 */
export async function omitDeletedTracks(
  database: SqlDatabase,
  tracks: readonly ScannedFile[],
): Promise<ScannedFile[]> {
  const candidates = await selectMatchCandidates(database, tracks.filter(isCueTrack));
  const storedTracksByImage = groupByKey(candidates.filter(isCueTrack), getLocationKey);
  return tracks.filter((track) => {
    const storedTracks = storedTracksByImage.get(getLocationKey(track));
    return !storedTracks || storedTracks.some(({ trackNo }) => trackNo === track.trackNo);
  });
}
