// An href is split by hand. A URL parser would cut the unencoded "/m/No #1.mp3" at its "#", and
// is too slow to run on each entry of a large listing.

export const LITERAL_PERCENT_SIGN = /%(?![\dA-Fa-f]{2})/;
const PERCENT_ESCAPE = /%([\da-f]{2})/gi;
const ORIGIN = /^https?:\/\/[^/]*/i;

export interface DecodedSegment {
  name: string;
  /** False when encoding `name` does not give the segment's bytes, because they are not UTF-8. */
  isReversible: boolean;
}

export interface HrefParts {
  /** '' unless the href is an absolute URL. */
  origin: string;
  /** Ends with a slash, or is '' when the href is only a name or is the root. */
  parentPath: string;
  lastSegment: string;
  hasTrailingSlash: boolean;
}

export function splitHref(href: string): HrefParts {
  const origin = ORIGIN.exec(href)?.[0] ?? '';
  const hasTrailingSlash = href.endsWith('/');
  const path = href.slice(origin.length, hasTrailingSlash ? -1 : undefined);
  const nameIndex = path.lastIndexOf('/') + 1;
  return {
    origin,
    parentPath: path.slice(0, nameIndex),
    lastSegment: path.slice(nameIndex),
    hasTrailingSlash,
  };
}

/** A space or a literal "%" shows that the server did not encode `segment`. */
export function decodeSegment(segment: string): DecodedSegment {
  if (segment.includes(' ') || LITERAL_PERCENT_SIGN.test(segment))
    return { name: segment, isReversible: true };
  try {
    return { name: decodeURIComponent(segment), isReversible: true };
  } catch {
    // An old share can hold Latin-1 names, such as "Bj%F6rk".
    const name = segment.replace(PERCENT_ESCAPE, (_escape, hexDigits: string) =>
      String.fromCharCode(Number.parseInt(hexDigits, 16)),
    );
    return { name, isReversible: false };
  }
}

/** Returns "dav/My Music" for "/dav/My%20Music/". */
export function decodePath(encodedPath: string): string {
  return encodedPath
    .split('/')
    .filter((segment) => segment !== '' && segment !== '.')
    .map((segment) => decodeSegment(segment).name)
    .join('/');
}

export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
