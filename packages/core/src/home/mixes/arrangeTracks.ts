import { getWork } from '../../library';
import { groupByKey } from '../../scheduling';
import type { MixMovement, MixTrack } from './mixRepository';
import { interleaveArtists } from './interleaveArtists';

/** Maps the id of each movement to all movements of its work. */
export function groupMovements(tracks: readonly MixMovement[]): Map<string, MixTrack[]> {
  const works = groupByKey(tracks, (track) => {
    const work = getWork(track);
    return work ? [track.albumId, work.title].join() : track.id;
  });
  return new Map([...works.values()].flatMap((work) => work.map(({ id }) => [id, work] as const)));
}

/** Replaces each movement with its whole work, once, and keeps the tracks of one artist apart. */
export function arrangeTracks(
  tracks: readonly MixTrack[],
  worksByTrackId: ReadonlyMap<string, MixTrack[]>,
  previousTrack?: MixTrack,
): MixTrack[] {
  const groups = new Set(tracks.map((track) => worksByTrackId.get(track.id) ?? [track]));
  const entries = [...groups].map((group) => ({ group, artistKey: group[0]?.artistKey ?? '' }));
  return interleaveArtists(entries, previousTrack?.artistKey).flatMap(({ group }) => group);
}
