import { LinnetError } from '../errors';
import type { StreamProbe, StreamResponse } from '../platform';
import type { StreamFormat } from './Station';
import {
  getFormatFromContentType,
  getFormatFromUrl,
  getMediaType,
  mergeFormats,
} from './streamFormat';

const REQUEST_TIMEOUT_MS = 10_000;
const SIGNATURE_BYTE_COUNT = 32;
const PLAYLIST_SIGNATURE = /#EXTM3U|\[playlist\]|^https?:\/\//i;

/** Rejects with `station_unreachable` unless the response has a 2xx status. */
export async function requestStream(
  streamProbe: StreamProbe,
  url: string,
  maxBodyBytes: number,
): Promise<StreamResponse> {
  const response = await streamProbe.requestStream(url, {
    maxBodyBytes,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  if (response.status < 200 || response.status > 299) {
    throw new LinnetError('station_unreachable', `the response status is ${response.status}`);
  }
  return response;
}

/** Finds out what `url` serves. Rejects with `station_unreachable` or `station_not_audio`. */
export async function probeStream(streamProbe: StreamProbe, url: string): Promise<StreamFormat> {
  const { contentType, finalUrl } = await requestStream(streamProbe, url, 0);
  const format = mergeFormats([
    getFormatFromUrl(url),
    getFormatFromUrl(finalUrl),
    getFormatFromContentType(contentType),
  ]);
  if (format.kind !== 'unknown' || format.isPlaylist) return format;

  // A script such as "listen.php" often serves its playlist as text/plain or text/html.
  const { body } = await requestStream(streamProbe, url, SIGNATURE_BYTE_COUNT);
  const isPlaylist = PLAYLIST_SIGNATURE.test(String.fromCharCode(...body));
  if (!isPlaylist && getMediaType(contentType) === 'text/html') {
    throw new LinnetError('station_not_audio', 'the content type is text/html');
  }
  return { kind: 'unknown', isPlaylist };
}
