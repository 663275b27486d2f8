import { runInBackground } from '../../context';
import type { Track } from '../../library';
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

async function openTrackRoute(
  { services, getTrackSource }: PlaybackDependencies,
  track: Track,
): Promise<Route> {
  const { deviceInfo, fileStorage, mediaProxy } = services;
  const { localCopyPath } = track;
  const uri =
    localCopyPath === null
      ? await getTrackSource(track).getPlaybackUri(track)
      : fileStorage.getUri(localCopyPath);
  const isStreamed = localCopyPath === null && track.sourceType === 'webdav';
  const needsDecoding = !isNativelyDecodable(track, deviceInfo.operatingSystem);
  if (!isStreamed && !needsDecoding) return { ...DIRECT_ROUTE, url: uri };

  const serverId = isStreamed ? track.sourceId : null;
  await mediaProxy.ensureListening();
  const url = await mediaProxy.registerSource({
    uri,
    serverId,
    extension: getExtension(track.path),
    decoding: needsDecoding ? { durationMs: track.durationMs } : null,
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
