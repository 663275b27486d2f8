import { createTrackReference } from '../../context';
import { throwIfAborted } from '../../errors';
import { createPlayableList } from '../../items';
import type { LibraryService } from '../../library';
import type { FileSelection, RemoteBrowser } from '../../scanner';
import type { RequestOptions } from '../../sources';
import type { PlaybackService } from '../playbackService';
import { startQueueRefill } from './queueRefill';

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

/**
 * Streams the file at `startIndex` as soon as its own tags are read, and continues with the files
 * after it. No file joins the library. Rejects with `cancelled` after a later choice.
 */
export async function playRemoteFiles(
  { library, playback, remoteBrowser }: Services,
  { serverId, directoryPath, title, trackFiles }: RemoteFileList,
  startIndex: number,
): Promise<void> {
  const signal = playback.beginListRequest();
  const readTrackIds = (files: TrackFileList, options?: RequestOptions): Promise<string[]> =>
    remoteBrowser.resolveTrackIds(
      serverId,
      {
        directoryPath,
        trackFiles: files,
        isInLibrary: false,
      },
      options,
    );
  const startTrackIds = await readTrackIds(trackFiles.slice(startIndex, startIndex + 1));
  const knownTracks = await library.getTracksByPath(serverId, directoryPath);
  throwIfAborted(signal);
  if (startTrackIds.length === 0)
    throw new RangeError(`startIndex ${startIndex} is not in list.trackFiles`);

  // Previous can reach the earlier files whose tags have already been read.
  const earlierTrackIds = trackFiles
    .slice(0, startIndex)
    .flatMap(({ audio }) => knownTracks.get(audio.path) ?? [])
    .map(({ id }) => id);
  const items = [...earlierTrackIds, ...startTrackIds].map(createTrackReference);
  playback.playListFrom(createPlayableList(title, items), earlierTrackIds.length);
  const remainingFiles = trackFiles.slice(startIndex + 1);
  startQueueRefill(playback, { startTrackIds, remainingFiles, readTrackIds });
}
