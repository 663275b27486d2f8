import { createTrackReference } from '../context';
import { splitIntoChunks } from '../database';
import { getErrorCode, getFailureKind, throwIfAborted } from '../errors';
import { createPlayableList } from '../items';
import type { LibraryService } from '../library';
import { SCAN_CONCURRENCY, type FileSelection, type RemoteBrowser } from '../scanner';
import type { PlaybackService } from './playbackService';

/** A directory can hold thousands of files, so tags are read only this far ahead of playback. */
const MAX_UPCOMING_COUNT = 48;

type TrackFileList = FileSelection['trackFiles'];

interface Services {
  library: LibraryService;
  playback: PlaybackService;
  remoteBrowser: RemoteBrowser;
}

interface RemoteFileList {
  serverId: string;
  directoryPath: string;
  /** Becomes the queue's title. */
  title: string;
  trackFiles: TrackFileList;
}

function readTrackIds(
  remoteBrowser: RemoteBrowser,
  { serverId, directoryPath }: RemoteFileList,
  trackFiles: TrackFileList,
): Promise<string[]> {
  return remoteBrowser.resolveTrackIds(serverId, { directoryPath, trackFiles, isInLibrary: false });
}

/** Appends `list` to the queue in batches, until the queue is replaced or cleared. */
function startQueueRefill(
  { playback, remoteBrowser }: Services,
  list: RemoteFileList,
  startTrackId: string,
  signal: AbortSignal,
): void {
  const { queueStore } = playback;
  const batches = splitIntoChunks(list.trackFiles, SCAN_CONCURRENCY);
  let lastTrackId = startTrackId;
  let isReading = false;

  function isOwnQueue(): boolean {
    const { contextTitle, entries } = queueStore.getState();
    return (
      !signal.aborted &&
      contextTitle === list.title &&
      entries.some(({ itemId }) => itemId === lastTrackId)
    );
  }

  function appendBatch(trackIds: string[]): void {
    batches.shift();
    if (isOwnQueue()) playback.addToQueue(trackIds.map(createTrackReference));
    lastTrackId = trackIds.at(-1) ?? lastTrackId;
    isReading = false;
    refillQueue();
  }

  /** Playback reports an unavailable server itself. The batch is then retried at the next track. */
  function handleFailure(error: unknown): void {
    if (getFailureKind(getErrorCode(error)) === 'permanent') appendBatch([]);
    else isReading = false;
  }

  function refillQueue(): void {
    if (isReading) return;
    const [batch] = batches;
    const { entries, currentIndex } = queueStore.getState();
    if (!batch || !isOwnQueue()) {
      unsubscribe();
    } else if (entries.length - currentIndex <= MAX_UPCOMING_COUNT) {
      isReading = true;
      readTrackIds(remoteBrowser, list, batch).then(appendBatch, handleFailure);
    }
  }

  const unsubscribe = queueStore.subscribe(refillQueue);
}

/**
 * Streams the file at `startIndex` as soon as its own tags are read, and continues with the files
 * after it. No file joins the library. Abort `signal` before the next call.
 */
export async function playRemoteFiles(
  services: Services,
  list: RemoteFileList,
  startIndex: number,
  signal: AbortSignal,
): Promise<void> {
  const { library, playback, remoteBrowser } = services;
  const { trackFiles } = list;
  const startTrackIds = await readTrackIds(
    remoteBrowser,
    list,
    trackFiles.slice(startIndex, startIndex + 1),
  );
  const knownTracks = await library.getTracksByPath(list.serverId, list.directoryPath);
  throwIfAborted(signal);
  const lastTrackId = startTrackIds.at(-1);
  if (lastTrackId === undefined)
    throw new RangeError(`startIndex ${startIndex} is not in list.trackFiles`);

  // Previous can reach the earlier files whose tags have already been read.
  const earlierTrackIds = trackFiles
    .slice(0, startIndex)
    .flatMap(({ audio }) => knownTracks.get(audio.path) ?? [])
    .map(({ id }) => id);
  const items = [...earlierTrackIds, ...startTrackIds].map(createTrackReference);
  playback.playListFrom(createPlayableList(list.title, items), earlierTrackIds.length);
  startQueueRefill(
    services,
    { ...list, trackFiles: trackFiles.slice(startIndex + 1) },
    lastTrackId,
    signal,
  );
}
