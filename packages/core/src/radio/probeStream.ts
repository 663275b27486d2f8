import type { StreamProbe } from '../platform';
import {
  assertNoDocumentSignature,
  assertNoDocumentType,
  getSignature,
  SIGNATURE_BYTE_COUNT,
} from './documentTypes';
import type { StreamFormat } from './Station';
import { getFormatFromContentType, getFormatFromUrl, mergeFormats } from './streamFormat';
import { sendStreamRequest, type StreamRequest } from './streamRequest';

const PLAYLIST_SIGNATURE = /#EXTM3U|#EXTINF|\[playlist\]|^https?:\/\//i;
/** An HTTP client that takes SHOUTcast's status line for HTTP/0.9 delivers it as the body. */
const SHOUTCAST_SIGNATURE = 'ICY 200';

/** Finds out whether `request` gives audio or a playlist, and rejects when it gives neither. */
export async function probeStream(
  streamProbe: StreamProbe,
  request: StreamRequest,
): Promise<StreamFormat> {
  const { contentType, finalUrl } = await sendStreamRequest(streamProbe, request, 0);
  const format = mergeFormats([
    getFormatFromUrl(request.url),
    getFormatFromUrl(finalUrl),
    getFormatFromContentType(contentType),
  ]);
  if (format.kind !== 'unknown' || format.isPlaylist) return format;

  const { body } = await sendStreamRequest(streamProbe, request, SIGNATURE_BYTE_COUNT);
  assertNoDocumentSignature(body);
  const signature = getSignature(body);
  if (signature.startsWith(SHOUTCAST_SIGNATURE)) return { kind: 'http', isPlaylist: false };
  // A script such as "listen.php" often serves its playlist as text/plain or text/html.
  if (PLAYLIST_SIGNATURE.test(signature)) return { kind: 'unknown', isPlaylist: true };
  assertNoDocumentType(contentType);
  return format;
}
