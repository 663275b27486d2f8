import { createNameKey, isAudioFileName } from '../../text';

/** A drive letter has one character, so "D://Music" is not a URL. */
const URL_PREFIX = /^(?:file:|[a-z][a-z\d+.-]+:\/\/[^/]*)/i;
const NETWORK_URL = /^(?!file:|content:)[a-z][a-z\d+.-]+:\/\//i;
const ABSOLUTE_PATH = /^(?:[a-z]:)?[/\\]/i;
const SEPARATOR = /[/\\]/;
const PERCENT_ESCAPES = /(?:%[\da-f]{2})+/gi;
/** Formats that Linnet does not play, which a library has often been converted from. */
const OTHER_AUDIO_EXTENSION = /\.(?:alac|m4p|mp2|mp4|ra|shn|webm)$/;

export function isNetworkUrl(location: string): boolean {
  return NETWORK_URL.test(location);
}

export function isAbsolutePath(path: string): boolean {
  return ABSOLUTE_PATH.test(path);
}

function decodePercentEscapes(text: string): string {
  return text.replace(PERCENT_ESCAPES, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // The bytes are not UTF-8, as in "100%dead".
      return escapes;
    }
  });
}

/**
 * Returns the paths that `location` can mean, the likelier one first. VLC percent-encodes relative
 * paths, other players leave file URLs unencoded, and "a%20b.ogg" is a valid file name.
 */
export function listEntryPaths(location: string): string[] {
  const path = location.replace(URL_PREFIX, '');
  const literalPath = isNetworkUrl(location) ? path.replace(/\?.*/, '') : path;
  const decodedPath = decodePercentEscapes(literalPath);
  if (decodedPath === literalPath) return [literalPath];
  return path === location ? [literalPath, decodedPath] : [decodedPath, literalPath];
}

/**
 * Returns the segments of `path` from the file name upwards, without differences in case, Unicode
 * form, spacing, separator and audio extension: `Lists\..\Ana\01.FLAC` gives ["01", "ana"]. A
 * ".." that leaves the start of the path stays.
 */
export function splitPathKeys(path: string): string[] {
  // The slash keeps a leading space from being trimmed.
  const key = createNameKey(`/${path}`);
  const hasAudioExtension = isAudioFileName(key) || OTHER_AUDIO_EXTENSION.test(key);
  const segments: string[] = [];
  for (const segment of (hasAudioExtension ? key.slice(0, key.lastIndexOf('.')) : key).split(
    SEPARATOR,
  )) {
    if (segment === '..' && (segments.at(-1) ?? '..') !== '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.reverse();
}
