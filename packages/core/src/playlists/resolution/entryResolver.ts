import { throwIfAborted } from '../../errors';
import type { ListEntry } from '../../listFiles';
import type { SqlDatabase } from '../../platform';
import { processInChunks } from '../../scheduling';
import {
  selectCandidates,
  selectRootPaths,
  selectStationIdsByUrl,
  type Candidate,
} from './candidateRepository';
import {
  createDescriptionIndex,
  DURATION_TOLERANCE_MS,
  matchByDescription,
  type DescriptionIndex,
} from './matchByDescription';
import { matchByPath, type ListDirectory } from './matchByPath';
import { createSuffixTree } from './suffixTree';

/** Both ids are null for an unknown or ambiguous entry. */
export interface MatchedEntry extends ListEntry {
  trackId: string | null;
  stationId: string | null;
  /** Set when the entry names a whole image, which stands for all of its CUE tracks. */
  imageTracks?: Candidate[];
}

/** A snapshot of the library. Creating one reads every track, so several lists should share it. */
export interface EntryResolver {
  /** The highest rowid of `trackFiles` that the snapshot has. */
  lastRowId: number;
  /** Takes time linear in the number of `entries`, and keeps their order. */
  resolveEntries: (
    entries: readonly ListEntry[],
    directory: ListDirectory | null,
  ) => Promise<MatchedEntry[]>;
}

export function isResolved({ trackId, stationId }: MatchedEntry): boolean {
  return trackId !== null || stationId !== null;
}

/** Returns null unless `candidates` are one track. An absent file yields to a present one. */
function findOnlyTrackId(candidates: readonly Candidate[]): string | null {
  const presentCandidates = candidates.filter(({ isAbsent }) => !isAbsent);
  const [first, ...others] = presentCandidates.length > 0 ? presentCandidates : candidates;
  return first && others.every(({ trackId }) => trackId === first.trackId) ? first.trackId : null;
}

/** Returns `candidates` in playing order if they are one image, and the entry means all of it. */
function findImageTracks(
  { durationMs }: ListEntry,
  candidates: readonly Candidate[],
): Candidate[] | undefined {
  const tracks = candidates.filter(({ isAbsent }) => !isAbsent);
  const [first] = tracks;
  const isOneFile = tracks.every(
    ({ scopeId, path, startSample }) =>
      scopeId === first?.scopeId && path === first.path && startSample !== null,
  );
  const isLongerThanTracks = tracks.every(
    (track) => (durationMs ?? Infinity) > track.durationMs + DURATION_TOLERANCE_MS,
  );
  if (!first || !isOneFile || !isLongerThanTracks) return undefined;
  return tracks.sort((earlier, later) => (earlier.startSample ?? 0) - (later.startSample ?? 0));
}

/** Gives one entry per CUE track for an entry that names a whole image. */
export function expandImageEntry(entry: MatchedEntry): MatchedEntry[] {
  if (!entry.imageTracks) return [entry];
  return entry.imageTracks.map(({ trackId, artist, title, durationMs }) => ({
    location: entry.location,
    title: `${artist} - ${title}`,
    durationMs,
    trackId,
    stationId: null,
  }));
}

export async function createEntryResolver(
  database: SqlDatabase,
  signal?: AbortSignal,
): Promise<EntryResolver> {
  const candidates = await selectCandidates(database);
  const pathIndex = {
    tree: await createSuffixTree(candidates),
    rootPaths: await selectRootPaths(database),
  };
  let descriptionIndex: DescriptionIndex | undefined;

  function findTrackId(entry: ListEntry, pathMatches: readonly Candidate[]): string | null {
    const trackId = findOnlyTrackId(pathMatches);
    if (trackId !== null || !descriptionIndex) return trackId;
    const matches = matchByDescription(descriptionIndex, entry);
    return (
      findOnlyTrackId(matches) ??
      findOnlyTrackId(matches.filter((candidate) => pathMatches.includes(candidate)))
    );
  }

  async function resolveChunk(
    entries: readonly ListEntry[],
    directory: ListDirectory | null,
  ): Promise<MatchedEntry[]> {
    const locations = entries.map(({ location }) => location);
    const stationIds = await selectStationIdsByUrl(database, locations);
    const matches = entries.map((entry, index) => ({
      entry,
      stationId: stationIds[index] ?? null,
      pathMatches: matchByPath(pathIndex, entry, directory),
    }));
    if (matches.some(({ entry, pathMatches }) => entry.title && !findOnlyTrackId(pathMatches)))
      descriptionIndex ??= await createDescriptionIndex(candidates);
    return matches.map(({ entry, stationId, pathMatches }) => {
      if (stationId !== null) return { ...entry, stationId, trackId: null };
      const trackId = findTrackId(entry, pathMatches);
      const imageTracks = trackId === null ? findImageTracks(entry, pathMatches) : undefined;
      return { ...entry, stationId, trackId, imageTracks };
    });
  }

  return {
    lastRowId: candidates.at(-1)?.rowId ?? 0,
    async resolveEntries(entries, directory) {
      const matchedEntries: MatchedEntry[] = [];
      await processInChunks(entries, async (chunk) => {
        throwIfAborted(signal);
        matchedEntries.push(...(await resolveChunk(chunk, directory)));
      });
      return matchedEntries;
    },
  };
}
