import { runInBackground, type CoreContext } from '../context';
import { LinnetError } from '../errors';
import { detectListFormat } from '../listFiles';
import type { StreamProbe } from '../platform';
import { assertPremium } from '../premium';
import { decodeText, parseHttpUrl } from '../text';
import { parseStationList } from './parseStationList';
import { probeStream, requestStream } from './probeStream';
import type { Station } from './Station';
import { encodeStationUrl } from './stationDraft';
import { selectIsPlaylist, updateStreamFormat } from './stationRepository';
import { getFormatFromContentType, getFormatFromUrl } from './streamFormat';

const MAX_PLAYLIST_BYTES = 32 * 1024;
const MAX_PLAYLIST_DEPTH = 3;
/** Bounds the requests for one station, because nested playlists multiply their entries. */
const MAX_ENTRY_ATTEMPTS = 20;

export interface StationStream {
  url: string;
  isHls: boolean;
}

/** Follows the playlist at `rootUrl` to the first stream that answers. */
function resolvePlaylist(streamProbe: StreamProbe, rootUrl: string): Promise<StationStream> {
  let attemptCount = 0;

  async function resolveEntry(url: string, depth: number): Promise<StationStream> {
    const isPlaylist =
      getFormatFromUrl(url).isPlaylist || (await probeStream(streamProbe, url)).isPlaylist;
    return isPlaylist ? readPlaylist(url, depth + 1) : { url, isHls: false };
  }

  async function resolveFirstEntry(urls: string[], depth: number): Promise<StationStream> {
    let lastError: unknown = new LinnetError('station_unreachable', 'no playlist entry is usable');
    for (const url of urls) {
      if (++attemptCount > MAX_ENTRY_ATTEMPTS) break;
      try {
        return await resolveEntry(url, depth);
      } catch (error) {
        lastError = error;
      }
    }
    throw lastError;
  }

  async function readPlaylist(url: string, depth: number): Promise<StationStream> {
    const response = await requestStream(streamProbe, url, MAX_PLAYLIST_BYTES);
    const text = decodeText(response.body);
    if (text.includes('#EXT-X-')) return { url, isHls: true };
    if (detectListFormat(text) === 'unsupported') {
      // Some servers answer a ".pls" or ".m3u" path with the audio itself.
      if (getFormatFromContentType(response.contentType).kind === 'http')
        return { url, isHls: false };
      throw new LinnetError('station_not_audio', 'the body is neither a playlist nor audio');
    }
    if (depth > MAX_PLAYLIST_DEPTH) {
      throw new LinnetError('station_list_too_deep', `depth exceeds ${MAX_PLAYLIST_DEPTH}`);
    }
    const entryUrls = (await parseStationList(text)).flatMap(
      (entry) => parseHttpUrl(entry.url, response.finalUrl)?.href ?? [],
    );
    return resolveFirstEntry(entryUrls, depth);
  }

  return readPlaylist(rootUrl, 1);
}

/** Probes a station of unknown kind and stores the result, so its next start needs no probe. */
async function checkIsPlaylist(context: CoreContext, station: Station): Promise<boolean> {
  const { database, services } = context;
  if (getFormatFromUrl(station.url).isPlaylist) return true;
  if (station.kind !== 'unknown') return selectIsPlaylist(database, station.id);

  const format = await probeStream(services.streamProbe, encodeStationUrl(station.url));
  runInBackground(context, updateStreamFormat(database, station, format));
  return format.isPlaylist;
}

export async function resolveStream(
  context: CoreContext,
  station: Station,
): Promise<StationStream> {
  assertPremium(context);
  const url = encodeStationUrl(station.url);
  return (await checkIsPlaylist(context, station))
    ? resolvePlaylist(context.services.streamProbe, url)
    : { url, isHls: station.kind === 'hls' };
}
