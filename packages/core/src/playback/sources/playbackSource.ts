import { runInBackground } from '../../context';
import { getFileUnavailability } from '../../items';
import { selectTrackFiles, type Track, type TrackFile } from '../../library';
import type { ProxyFailureCode } from '../../platform';
import { getExtension } from '../../text';
import type { PlaybackDependencies } from '../PlaybackContext';
import { isNativelyDecodable } from './formatRouting';
import type { PlaybackItem } from './PlaybackItem';

interface Route {
  url: string;
  isHls: boolean;
  /** True when `url` is registered with the media proxy. */
  isProxied: boolean;
  /** The server that the audio is streamed from. */
  serverId: string | null;
}

/** An item with the URL that the OS player opens. Pass it to `closeSource` after use. */
export interface PlaybackSource extends Route {
  entryId: number;
  item: PlaybackItem;
}

const DIRECT_ROUTE = { isHls: false, isProxied: false, serverId: null };

/** Chooses the first of the track's files that can play now. */
async function selectPlayableFile(
  { database, availability }: PlaybackDependencies,
  track: Track,
): Promise<Track | TrackFile> {
  if (track.alternateSourceIds.length === 0) return track;
  const files = await selectTrackFiles(database, track.id);
  return files.find((file) => !getFileUnavailability(file, availability.getState())) ?? track;
}

async function openTrackRoute(dependencies: PlaybackDependencies, track: Track): Promise<Route> {
  const { deviceInfo, fileStorage, mediaProxy } = dependencies.services;
  const file = await selectPlayableFile(dependencies, track);
  const { localCopyPath } = file;
  const uri =
    localCopyPath === null
      ? await dependencies.getSource(file.sourceId).getPlaybackUri(file)
      : fileStorage.getUri(localCopyPath);
  const isStreamed = localCopyPath === null && file.sourceType === 'webdav';
  const needsDecoding = !isNativelyDecodable(file, deviceInfo.operatingSystem);
  if (!isStreamed && !needsDecoding) return { ...DIRECT_ROUTE, url: uri };

  const serverId = isStreamed ? file.sourceId : null;
  await mediaProxy.ensureListening();
  const url = await mediaProxy.registerSource({
    uri,
    serverId,
    extension: getExtension(file.path),
    decoding: needsDecoding ? { durationMs: file.durationMs } : null,
  });
  return { url, serverId, isHls: false, isProxied: true };
}

export async function openSource(
  dependencies: PlaybackDependencies,
  entryId: number,
  item: PlaybackItem,
): Promise<PlaybackSource> {
  const route =
    item.itemType === 'track'
      ? await openTrackRoute(dependencies, item.track)
      : { ...DIRECT_ROUTE, ...(await dependencies.radio.resolveStream(item.station)) };
  return { ...route, entryId, item };
}

export function closeSource(
  dependencies: PlaybackDependencies,
  source: PlaybackSource | null,
): void {
  if (!source?.isProxied) return;
  runInBackground(dependencies, dependencies.services.mediaProxy.unregisterSource(source.url));
}

/** Resolves with the cause that the media proxy recorded, and updates the server's status. */
export async function diagnoseSourceFailure(
  { services, servers }: PlaybackDependencies,
  { url, isProxied, serverId }: PlaybackSource,
): Promise<ProxyFailureCode | null> {
  const failure = isProxied ? await services.mediaProxy.getSourceFailure(url) : null;
  if (serverId !== null) {
    // A stall is detected before the proxy's own timeout, so it has no recorded cause.
    await (failure ? servers.reportFailure(serverId, failure) : servers.checkStatus(serverId));
  }
  return failure?.code ?? null;
}
