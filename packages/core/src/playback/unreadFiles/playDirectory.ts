import { createTrackReference } from '../../context';
import { getErrorCode, getFailureKind, LinnetError, throwIfAborted } from '../../errors';
import {
  createPlayableList,
  getSourceUnavailability,
  type Availability,
  type PlayableList,
} from '../../items';
import type { DirectoryEntry, DirectoryService, DirectorySummary } from '../../library';
import type { ReadonlyStore } from '../../platform';
import type { ScannerService } from '../../scanner';
import type { SettingsService } from '../../settings';
import type { RequestOptions } from '../../sources';
import type { PlaybackService } from '../playbackService';
import { shuffleEntries } from '../queue/queueShuffle';
import { startQueueRefill } from './queueRefill';

/** A command such as Add to queue waits while these are read, which takes a few seconds. */
const MAX_AWAITED_FILE_COUNT = 100;

interface Services {
  availability: ReadonlyStore<Availability>;
  directories: DirectoryService;
  playback: PlaybackService;
  scanner: ScannerService;
  settings: SettingsService;
}

/** The first `trackCount` entries of a directory. */
export interface DirectoryList extends Omit<DirectorySummary, 'artworkPath'> {
  title: string;
}

/** Loading items reads the tags of the unread files among them. */
export function createDirectoryPlayableList(
  { directories, scanner }: Services,
  list: DirectoryList,
): PlayableList {
  const { sourceId, title, trackCount } = list;
  return {
    title,
    itemCount: trackCount,
    async loadItems({ offset, limit }) {
      const range = { offset, limit: Math.max(0, Math.min(limit, trackCount - offset)) };
      const entries = await directories.listEntries(list, range);
      const unreadCount = entries.filter(({ trackId }) => trackId === null).length;
      if (unreadCount > MAX_AWAITED_FILE_COUNT)
        throw new LinnetError(
          'too_many_unread_files',
          `unreadCount ${unreadCount} exceeds ${MAX_AWAITED_FILE_COUNT}`,
        );
      return (await scanner.resolveEntries(sourceId, entries)).map(createTrackReference);
    },
  };
}

/** While the source is unavailable, its unread files would hold up the songs on the phone. */
async function listPlayableEntries(
  { availability, directories }: Services,
  list: DirectoryList,
): Promise<DirectoryEntry[]> {
  const entries = await directories.listEntries(list, { offset: 0, limit: list.trackCount });
  const errorCode = getSourceUnavailability(list.sourceId, availability.getState());
  if (errorCode === null) return entries;
  const readEntries = entries.filter(({ trackId }) => trackId !== null);
  if (readEntries.length > 0) return readEntries;
  throw new LinnetError(errorCode, `no file of "${list.path}" has been read`);
}

function refillQueue(
  { playback, scanner }: Services,
  { sourceId }: DirectoryList,
  refill: { startTrackIds: string[]; remainingFiles: DirectoryEntry[] },
): void {
  const readTrackIds = (entries: DirectoryEntry[], options: RequestOptions): Promise<string[]> =>
    scanner.resolveEntries(sourceId, entries, options);
  startQueueRefill(playback, { ...refill, readTrackIds });
}

/** Reads one file at a time, because each further one would delay the start on a slow link. */
async function readFirstPlayableEntry(
  scanner: ScannerService,
  sourceId: string,
  entries: DirectoryEntry[],
  signal: AbortSignal,
): Promise<{ startTrackIds: string[]; remainingFiles: DirectoryEntry[] }> {
  const remainingFiles = entries.slice(1);
  try {
    const options = { priority: 'browsing', signal } as const;
    const startTrackIds = await scanner.resolveEntries(sourceId, entries.slice(0, 1), options);
    return { startTrackIds, remainingFiles };
  } catch (error) {
    if (getFailureKind(getErrorCode(error)) !== 'permanent' || remainingFiles.length === 0)
      throw error;
    throwIfAborted(signal);
    return readFirstPlayableEntry(scanner, sourceId, remainingFiles, signal);
  }
}

/** Like `PlaybackCommands.playList`, and reads unread files shortly before their turn. */
export async function playDirectory(
  services: Services,
  list: DirectoryList,
  options: { isShuffled: boolean },
): Promise<void> {
  const { playback, scanner } = services;
  if (list.unreadCount === 0) {
    playback.playList(createDirectoryPlayableList(services, list), options);
    return;
  }
  const signal = playback.beginListRequest();
  const entries = await listPlayableEntries(services, list);
  const orderedEntries = options.isShuffled ? shuffleEntries(entries, Math.random()) : entries;
  const refill = await readFirstPlayableEntry(scanner, list.sourceId, orderedEntries, signal);
  throwIfAborted(signal);
  const items = refill.startTrackIds.map(createTrackReference);
  playback.playList(createPlayableList(list.title, items), options);
  refillQueue(services, list, refill);
}

/** Like `PlaybackCommands.playListFrom`, for a list with unread files. It starts at `startEntry`. */
export async function playDirectoryFrom(
  services: Services,
  list: DirectoryList,
  startEntry: DirectoryEntry,
): Promise<void> {
  const { playback, scanner, settings } = services;
  const signal = playback.beginListRequest();
  const entries = await listPlayableEntries(services, list);
  const startTrackIds = await scanner.resolveEntries(list.sourceId, [startEntry]);
  throwIfAborted(signal);

  const isStartEntry = ({ trackId, path }: DirectoryEntry): boolean =>
    trackId === null ? path === startEntry.path : startTrackIds.includes(trackId);
  const startIndex = entries.findIndex(isStartEntry);
  const otherEntries = entries.filter((entry) => !isStartEntry(entry));
  const isShuffled = settings.store.getState().shuffle;
  // Previous can reach the earlier files whose tags have already been read.
  const earlierTrackIds = otherEntries
    .splice(0, isShuffled ? 0 : startIndex)
    .flatMap(({ trackId }) => trackId ?? []);
  const remainingFiles = isShuffled ? shuffleEntries(otherEntries, Math.random()) : otherEntries;

  const items = [...earlierTrackIds, ...startTrackIds].map(createTrackReference);
  playback.playListFrom(createPlayableList(list.title, items), earlierTrackIds.length);
  refillQueue(services, list, { startTrackIds, remainingFiles });
}
