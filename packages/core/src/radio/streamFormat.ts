import type { StreamFormat } from './Station';

const UNKNOWN_FORMAT: StreamFormat = { kind: 'unknown', isPlaylist: false };
const HLS_FORMAT: StreamFormat = { kind: 'hls', isPlaylist: true };

const HLS_MEDIA_TYPES = ['application/vnd.apple.mpegurl', 'application/x-mpegurl'];
const PLAYLIST_MEDIA_TYPE = /mpegurl|scpls|^application\/pls/;
const AUDIO_MEDIA_TYPE = /^audio\/|^application\/ogg$/;
/** Captures the extension at the end of the path, not one in the host, query or fragment. */
const PLAYLIST_EXTENSION = /^https?:\/\/[^/?#]+\/[^?#]*\.(m3u8|m3u|pls)(?:[?#]|$)/i;

/** Returns "audio/mpeg" for the content type "Audio/MPEG; charset=utf-8". */
export function getMediaType(contentType: string | null): string {
  return (contentType ?? '').replace(/;.*/, '').trim().toLowerCase();
}

export function getFormatFromUrl(url: string): StreamFormat {
  const extension = PLAYLIST_EXTENSION.exec(url)?.[1]?.toLowerCase();
  if (extension === 'm3u8') return HLS_FORMAT;
  return { kind: 'unknown', isPlaylist: extension !== undefined };
}

export function getFormatFromContentType(contentType: string | null): StreamFormat {
  const mediaType = getMediaType(contentType);
  if (HLS_MEDIA_TYPES.includes(mediaType)) return HLS_FORMAT;
  if (PLAYLIST_MEDIA_TYPE.test(mediaType)) return { kind: 'http', isPlaylist: true };
  return AUDIO_MEDIA_TYPE.test(mediaType) ? { kind: 'http', isPlaylist: false } : UNKNOWN_FORMAT;
}

/** Merges the evidence about one stream. HLS takes precedence over HTTP. */
export function mergeFormats(formats: readonly StreamFormat[]): StreamFormat {
  const kinds = formats.map((format) => format.kind);
  if (kinds.includes('hls')) return HLS_FORMAT;
  return {
    kind: kinds.includes('http') ? 'http' : 'unknown',
    isPlaylist: formats.some((format) => format.isPlaylist),
  };
}
