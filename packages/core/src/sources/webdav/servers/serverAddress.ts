import { parseHttpUrl } from '../../../text';
import { decodeSegment, LITERAL_PERCENT_SIGN } from '../protocol/hrefs';

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
/** File managers show "davs://" or "webdavs://" for https. */
const WEBDAV_SCHEME = /^(?:web)?dav(?=s?:\/\/)/i;

interface ServerAddress {
  /** Ends with a slash, and contains no credentials. */
  baseUrl: string;
  username: string;
  password: string;
}

/** Reads a typed or pasted address, in which a missing scheme means https. Null when invalid. */
export function parseServerAddress(text: string): ServerAddress | null {
  const address = text
    .trim()
    .replace(WEBDAV_SCHEME, 'http')
    // A directory has no fragment, so these belong to a name such as "100% #1".
    .replace(new RegExp(LITERAL_PERCENT_SIGN, 'g'), '%25')
    .replaceAll('#', '%23');
  const url = parseHttpUrl(SCHEME.test(address) ? address : `https://${address}`);
  if (!url) return null;
  return {
    baseUrl: `${url.origin}${url.pathname.replace(/\/?$/, '/')}`,
    username: decodeSegment(url.username).name,
    password: decodeSegment(url.password).name,
  };
}

export function isCleartextUrl(baseUrl: string): boolean {
  return baseUrl.startsWith('http:');
}

export function isSameOrigin(firstUrl: string, secondUrl: string): boolean {
  return parseHttpUrl(firstUrl)?.origin === parseHttpUrl(secondUrl)?.origin;
}
