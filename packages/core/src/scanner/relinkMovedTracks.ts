import type { ScannedTrack, TrackIdentity, TrackWrite } from '../model/ScannedTrack';
import { getFileName } from '../text/filePaths';

type GetMatchKey = (
  file: Pick<ScannedTrack, 'path' | 'contentHash' | 'tagKey' | 'modifiedAt'> & {
    isOnlyCopy?: boolean;
  },
) => string | null;

/** In order of precedence. Files can share a hash, so the name, tags and time break ties first. */
const MATCH_RULES: GetMatchKey[] = [
  (file) => `${file.contentHash}/${getFileName(file.path)}`,
  (file) => (file.tagKey === null ? null : `${file.contentHash}/${file.tagKey}`),
  (file) => `${file.contentHash}/${file.modifiedAt}`,
  (file) => file.contentHash,
  (file) => (file.isOnlyCopy ? null : file.path),
];

export interface RelinkResult {
  /** One write per file. A file that matches no track is inserted. */
  writes: TrackWrite[];
  unmatchedTracks: TrackIdentity[];
}

function groupTracks(
  tracks: Iterable<TrackIdentity>,
  getMatchKey: GetMatchKey,
): Map<string | null, TrackIdentity[]> {
  const tracksByKey = new Map<string | null, TrackIdentity[]>();
  for (const track of tracks) {
    const key = getMatchKey(track);
    if (key === null) continue;
    const group = tracksByKey.get(key) ?? [];
    group.push(track);
    tracksByKey.set(key, group);
  }
  return tracksByKey;
}

/** Matches new or changed `files` one to one with `tracks` whose path no longer holds their hash. */
export function relinkMovedTracks(
  files: readonly ScannedTrack[],
  tracks: readonly TrackIdentity[],
): RelinkResult {
  // Of two copies, the one whose path is still occupied was retagged and the other was moved.
  const occupiedPaths = new Set(files.map((file) => file.path));
  const unmatchedTracks = new Set([
    ...tracks.filter((track) => !occupiedPaths.has(track.path) && !track.isAbsentFromSource),
    ...tracks,
  ]);
  const trackIdsByFile = new Map<ScannedTrack, string>();

  for (const getMatchKey of MATCH_RULES) {
    const tracksByKey = groupTracks(unmatchedTracks, getMatchKey);
    for (const file of files) {
      if (trackIdsByFile.has(file)) continue;
      const track = tracksByKey.get(getMatchKey(file))?.shift();
      if (!track) continue;
      trackIdsByFile.set(file, track.id);
      unmatchedTracks.delete(track);
    }
  }

  return {
    writes: files.map((file) => ({ trackId: trackIdsByFile.get(file) ?? null, track: file })),
    unmatchedTracks: [...unmatchedTracks],
  };
}
