import { forEachInChunks, mapInChunks } from '../../scheduling';
import { getFileName } from '../../text';
import type { ScannedTrack, TrackIdentity, TrackWrite } from '../reading/ScannedTrack';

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

interface RelinkResult {
  /** One write per file. A file that matches no track is inserted. */
  writes: TrackWrite[];
  unmatchedTracks: TrackIdentity[];
}

async function groupTracks(
  tracks: Iterable<TrackIdentity>,
  getMatchKey: GetMatchKey,
): Promise<Map<string | null, TrackIdentity[]>> {
  const tracksByKey = new Map<string | null, TrackIdentity[]>();
  await forEachInChunks(tracks, (track) => {
    const key = getMatchKey(track);
    if (key === null) return;
    const group = tracksByKey.get(key) ?? [];
    group.push(track);
    tracksByKey.set(key, group);
  });
  return tracksByKey;
}

/** Of two copies, the one whose path is still occupied was retagged and the other was moved. */
async function orderMovedTracksFirst(
  files: readonly ScannedTrack[],
  tracks: readonly TrackIdentity[],
): Promise<Set<TrackIdentity>> {
  const occupiedPaths = new Set<string>();
  await forEachInChunks(files, (file) => occupiedPaths.add(file.path));
  const orderedTracks = new Set<TrackIdentity>();
  await forEachInChunks(tracks, (track) => {
    if (!occupiedPaths.has(track.path) && !track.isAbsentFromSource) orderedTracks.add(track);
  });
  await forEachInChunks(tracks, (track) => orderedTracks.add(track));
  return orderedTracks;
}

/** Matches new or changed `files` one to one with `tracks` whose path no longer holds their hash. */
export async function relinkMovedTracks(
  files: readonly ScannedTrack[],
  tracks: readonly TrackIdentity[],
): Promise<RelinkResult> {
  const unmatchedTracks = await orderMovedTracksFirst(files, tracks);
  const trackIdsByFile = new Map<ScannedTrack, string>();

  for (const getMatchKey of MATCH_RULES) {
    if (trackIdsByFile.size === files.length) break;
    const tracksByKey = await groupTracks(unmatchedTracks, getMatchKey);
    await forEachInChunks(files, (file) => {
      if (trackIdsByFile.has(file)) return;
      const track = tracksByKey.get(getMatchKey(file))?.shift();
      if (!track) return;
      trackIdsByFile.set(file, track.id);
      unmatchedTracks.delete(track);
    });
  }

  const writes = await mapInChunks(files, (file) => ({
    trackId: trackIdsByFile.get(file) ?? null,
    track: file,
  }));
  return { writes, unmatchedTracks: [...unmatchedTracks] };
}
