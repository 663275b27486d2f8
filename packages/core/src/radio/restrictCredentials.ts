// The OS player sends an item's headers with every request for it, whatever the origin.
import { getErrorCode, LinnetError } from '../errors';
import type { StreamProbe } from '../platform';
import { isSameOrigin } from '../sources';
import { decodeText, parseHttpUrl } from '../text';
import type { StationStream } from './resolvePlaylist';
import { createFollowingRequest, sendStreamRequest, type StreamRequest } from './streamRequest';

const MAX_HLS_PLAYLIST_BYTES = 1024 * 1024;
const MAX_MEDIA_PLAYLIST_COUNT = 20;
const URI_LINE = /^[ \t]*([^#\s].*)/gm;
const URI_ATTRIBUTE = /URI="([^"]*)"/g;
const RENDITION_URI = /^#EXT-X-MEDIA:.*URI="([^"]*)"/gm;

interface HlsPlaylist {
  /** The variants and renditions of a multivariant playlist. */
  mediaPlaylistUrls: string[];
  lastSegmentUrl: string | undefined;
  /** True when the playlist was read whole, and it and each of its URIs have the request's origin. */
  isSingleOrigin: boolean;
}

async function readHlsPlaylist(
  streamProbe: StreamProbe,
  request: StreamRequest,
): Promise<HlsPlaylist> {
  const { body, finalUrl } = await sendStreamRequest(streamProbe, request, MAX_HLS_PLAYLIST_BYTES);
  const text = decodeText(body);
  const findUrls = (pattern: RegExp): string[] =>
    [...text.matchAll(pattern)].flatMap(([, uri = '']) => parseHttpUrl(uri, finalUrl)?.href ?? []);
  const entryUrls = findUrls(URI_LINE);
  const allUrls = [finalUrl, ...entryUrls, ...findUrls(URI_ATTRIBUTE)];
  const isMultivariant = text.includes('#EXT-X-STREAM-INF');
  return {
    mediaPlaylistUrls: isMultivariant ? [...entryUrls, ...findUrls(RENDITION_URI)] : [],
    lastSegmentUrl: isMultivariant ? undefined : entryUrls.at(-1),
    isSingleOrigin:
      body.length < MAX_HLS_PLAYLIST_BYTES &&
      allUrls.every((url) => isSameOrigin(request.url, url)),
  };
}

/** Reads each media playlist, and requests one segment of each to see whether segments redirect. */
async function isSingleOriginStream(
  streamProbe: StreamProbe,
  { url: rootUrl, headers }: StreamRequest,
  root: HlsPlaylist,
): Promise<boolean> {
  async function checkPlaylist({ isSingleOrigin, lastSegmentUrl }: HlsPlaylist): Promise<boolean> {
    if (!isSingleOrigin || lastSegmentUrl === undefined) return isSingleOrigin;
    const { finalUrl } = await sendStreamRequest(streamProbe, { url: lastSegmentUrl, headers }, 0);
    return isSameOrigin(rootUrl, finalUrl);
  }

  if (root.mediaPlaylistUrls.length > MAX_MEDIA_PLAYLIST_COUNT || !(await checkPlaylist(root)))
    return false;
  const results = await Promise.all(
    root.mediaPlaylistUrls.map((url) =>
      readHlsPlaylist(streamProbe, { url, headers }).then(checkPlaylist),
    ),
  );
  return results.every(Boolean);
}

/** A provider often protects only its first playlist, whose variants then carry a token. */
async function findPublicStream(streamProbe: StreamProbe, urls: string[]): Promise<StationStream> {
  for (const url of urls) {
    try {
      await sendStreamRequest(streamProbe, { url }, 0);
      return { url, isHls: true };
    } catch (error) {
      if (getErrorCode(error) !== 'station_password_rejected') throw error;
    }
  }
  throw new LinnetError(
    'station_password_cross_origin',
    'the HLS playlist needs credentials and refers to another origin',
  );
}

/** Resolves with a stream that has `headers` only if all of its requests go to their origin. */
export async function restrictCredentials(
  streamProbe: StreamProbe,
  stream: StationStream,
): Promise<StationStream> {
  if (!stream.headers) return stream;
  const { finalUrl } = await sendStreamRequest(streamProbe, stream, 0);
  const finalStream = { ...createFollowingRequest(stream, finalUrl), isHls: stream.isHls };
  if (!finalStream.headers || !finalStream.isHls) return finalStream;

  const root = await readHlsPlaylist(streamProbe, finalStream);
  if (await isSingleOriginStream(streamProbe, finalStream, root)) return finalStream;
  return findPublicStream(streamProbe, [finalStream.url, ...root.mediaPlaylistUrls.slice(0, 1)]);
}
