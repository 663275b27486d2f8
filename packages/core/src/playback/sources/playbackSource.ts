import type { PlayerItem } from '../../platform';
import type { Station } from '../../radio';
import type { EqualizerGains } from '../../settings';
import { getExtension } from '../../text';
import type { PlaybackDependencies } from '../PlaybackDependencies';
import type { AudioLocation } from './audioLocations';
import { isNativelyDecodable, isStreamSeekExact } from './formatRouting';
import type { PlaybackItem, PlaybackTrack } from './PlaybackItem';
import { getProxyDecoding } from './proxyDecoding';

/** What to open for the queue entry `entryId`. */
export type SourceRequest = { entryId: number; equalizerGainsDb?: EqualizerGains } & (
  | { item: PlaybackTrack; location: AudioLocation }
  | { item: Exclude<PlaybackItem, PlaybackTrack>; location: null }
);

interface Route {
  stream: Omit<PlayerItem, 'loadId' | 'metadata'>;
  /** True when `stream.url` is registered with the media proxy. */
  isProxied: boolean;
}

/** An item with the URL that the OS player opens. Pass it to `closeSource` after use. */
export type PlaybackSource = SourceRequest & Route;

async function openTrackRoute(
  { services, getSource }: PlaybackDependencies,
  { file, copyPath, isFormatUnknown, serverId }: AudioLocation,
  equalizerGainsDb: EqualizerGains | undefined,
): Promise<Route> {
  const { deviceInfo, fileStorage, mediaProxy } = services;
  const uri =
    copyPath === null
      ? await getSource(file.sourceId).getPlaybackUri(file)
      : fileStorage.getUri(copyPath);
  const needsDecoding =
    equalizerGainsDb !== undefined ||
    isFormatUnknown ||
    file.startSample !== null ||
    !isNativelyDecodable(file, deviceInfo.operatingSystem) ||
    (serverId !== null && !isStreamSeekExact(file, deviceInfo.operatingSystem));
  if (serverId === null && !needsDecoding)
    return { stream: { url: uri, isHls: false }, isProxied: false };

  await mediaProxy.ensureListening();
  const url = await mediaProxy.registerSource({
    uri,
    serverId,
    extension: getExtension(copyPath ?? file.path),
    decoding: needsDecoding ? { ...getProxyDecoding(file), equalizerGainsDb } : null,
  });
  return { stream: { url, isHls: false }, isProxied: true };
}

/** Only a station with a password depends on the proxy, which keeps the password on one origin. */
async function openStationRoute(
  { radio, services }: PlaybackDependencies,
  station: Station,
): Promise<Route> {
  const { url, authorization, isHls } = await radio.resolveStream(station);
  if (authorization === undefined) return { stream: { url, isHls }, isProxied: false };

  await services.mediaProxy.ensureListening();
  const proxyUrl = await services.mediaProxy.registerStation({ url, authorization });
  return { stream: { url: proxyUrl, isHls }, isProxied: true };
}

export async function openSource(
  dependencies: PlaybackDependencies,
  request: SourceRequest,
): Promise<PlaybackSource> {
  const route =
    request.location === null
      ? await openStationRoute(dependencies, request.item.station)
      : await openTrackRoute(dependencies, request.location, request.equalizerGainsDb);
  return { ...request, ...route };
}

export async function closeSource(
  { services }: PlaybackDependencies,
  source: PlaybackSource,
): Promise<void> {
  if (source.isProxied) await services.mediaProxy.unregisterSource(source.stream.url);
}

/** Returns the server that `source` is streamed from, if it is a remote track. */
export function getStreamingServerId(source: PlaybackSource | null): string | null {
  return source?.location?.serverId ?? null;
}
