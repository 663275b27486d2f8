import { UNKNOWN_ARTIST } from '../../library';
import type { ListEntry } from '../../listFiles';
import { processInChunks } from '../../scheduling';
import { normalizeText } from '../../text';
import type { Candidate } from './candidateRepository';

/** A list has whole seconds, and two encodings of one song differ by up to another second. */
export const DURATION_TOLERANCE_MS = 2000;
/** An entry with more candidates is ambiguous. The bound keeps the work per entry constant. */
export const MAX_CANDIDATE_COUNT = 64;

export type DescriptionIndex = Map<string, Candidate[]>;

function createTitleKey(text: string): string {
  return normalizeText(text).replace(/[–—]/g, '-');
}

/** Most players write "Artist - Title". iTunes writes "Title - Artist". */
function listTitleKeys({ artist, title }: Candidate): string[] {
  const titleKey = createTitleKey(title);
  const artistKey = createTitleKey(artist);
  return [
    `${artistKey} - ${titleKey}`,
    artist === UNKNOWN_ARTIST ? titleKey : `${titleKey} - ${artistKey}`,
  ];
}

function fitsDuration({ durationMs }: ListEntry, candidate: Candidate): boolean {
  return (
    durationMs === null || Math.abs(durationMs - candidate.durationMs) <= DURATION_TOLERANCE_MS
  );
}

/** True when `entry` gives another duration, and does not confirm the artist and title. */
export function describesAnotherTrack(entry: ListEntry, candidate: Candidate): boolean {
  return (
    !fitsDuration(entry, candidate) &&
    !listTitleKeys(candidate).includes(createTitleKey(entry.title))
  );
}

export async function createDescriptionIndex(
  candidates: readonly Candidate[],
): Promise<DescriptionIndex> {
  const index: DescriptionIndex = new Map();
  await processInChunks(candidates, (chunk) => {
    for (const candidate of chunk) {
      for (const key of listTitleKeys(candidate)) {
        const group = index.get(key);
        if (group) group.push(candidate);
        else index.set(key, [candidate]);
      }
    }
  });
  return index;
}

/** Returns the candidates with the artist, title and duration of `entry`. */
export function matchByDescription(index: DescriptionIndex, entry: ListEntry): Candidate[] {
  const candidates = index.get(createTitleKey(entry.title)) ?? [];
  if (candidates.length > MAX_CANDIDATE_COUNT) return [];
  return candidates.filter((candidate) => fitsDuration(entry, candidate));
}
