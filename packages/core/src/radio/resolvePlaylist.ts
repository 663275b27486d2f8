import { getErrorCode, getFailureKind, LinnetError } from '../errors';
import { detectListFormat } from '../listFiles';
import type { StreamProbe } from '../platform';
import { decodeText, parseHttpUrl } from '../text';
import { assertNoDocumentSignature, assertNoDocumentType } from './documentTypes';
import { parseStationList } from './parseStationList';
import { probeStream } from './probeStream';
import { getFormatFromUrl } from './streamFormat';
import { createFollowingRequest, sendStreamRequest, type StreamRequest } from './streamRequest';

const MAX_PLAYLIST_BYTES = 32 * 1024;
const MAX_PLAYLIST_DEPTH = 3;
/** Bounds the requests for one station, because nested playlists multiply their entries. */
const MAX_ENTRY_ATTEMPTS = 20;

export interface StationStream extends StreamRequest {
  isHls: boolean;
}

/** Follows the playlist of `rootRequest` to the first stream that answers. */
export function resolvePlaylist(
  streamProbe: StreamProbe,
  rootRequest: StreamRequest,
): Promise<StationStream> {
  let attemptCount = 0;

  async function resolveEntry(request: StreamRequest, depth: number): Promise<StationStream> {
    const isPlaylist =
      getFormatFromUrl(request.url).isPlaylist ||
      (await probeStream(streamProbe, request)).isPlaylist;
    return isPlaylist ? readPlaylist(request, depth + 1) : { ...request, isHls: false };
  }

  async function resolveFirstEntry(
    requests: StreamRequest[],
    depth: number,
  ): Promise<StationStream> {
    const errors: unknown[] = [];
    for (const request of requests) {
      if (++attemptCount > MAX_ENTRY_ATTEMPTS)
        throw new LinnetError('station_unreachable', `${MAX_ENTRY_ATTEMPTS} entries have failed`);
      try {
        return await resolveEntry(request, depth);
      } catch (error) {
        const isPasswordOmitted = rootRequest.authorization !== undefined && !request.authorization;
        errors.push(
          isPasswordOmitted && getErrorCode(error) === 'station_password_rejected'
            ? new LinnetError(
                'station_password_cross_origin',
                'an entry on another origin gave 401',
              )
            : error,
        );
      }
    }
    // A stream that is down matters more than an entry that links to the station's web page.
    throw errors.find((error) => getFailureKind(getErrorCode(error)) === 'transient') ?? errors[0];
  }

  async function readPlaylist(request: StreamRequest, depth: number): Promise<StationStream> {
    const response = await sendStreamRequest(streamProbe, request, MAX_PLAYLIST_BYTES);
    assertNoDocumentSignature(response.body);
    const text = decodeText(response.body);
    const listFormat = detectListFormat(text);
    if (listFormat === 'hls') return { ...request, isHls: true };
    if (listFormat === 'unsupported') {
      assertNoDocumentType(response.contentType);
      // Some servers answer a ".pls" or ".m3u" path with the audio itself.
      return { ...request, isHls: false };
    }
    if (depth > MAX_PLAYLIST_DEPTH) {
      throw new LinnetError('station_list_too_deep', `depth exceeds ${MAX_PLAYLIST_DEPTH}`);
    }
    const entryRequests = (await parseStationList(text))
      .flatMap((entry) => parseHttpUrl(entry.url, response.finalUrl)?.href ?? [])
      .map((url) => createFollowingRequest(request, url));
    if (entryRequests.length === 0)
      throw new LinnetError('station_playlist_empty', 'no entry has an http or https URL');
    return resolveFirstEntry(entryRequests, depth);
  }

  return readPlaylist(rootRequest, 1);
}
