import { LinnetError } from '../errors';
import { createSearchKey, parseHttpUrl } from '../text';
import type { StationDraft } from './Station';
import { getFormatFromUrl } from './streamFormat';

export const MAX_STATION_NAME_LENGTH = 200;
/** Common web servers refuse a longer request line. */
const MAX_URL_LENGTH = 8192;
/** Captures everything before the path, then the rest without its leading slash. */
const URL_PARTS = /^(https?:\/\/[^/?#]+)\/?(.*)$/is;
/** Captures the scheme, the username and the password, which ends at the authority's last "@". */
const USER_INFO = /^(https?:\/\/)([^:/?#]*):([^/?#]*)@/i;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export interface StationInput {
  /** A blank name is replaced by the host. */
  name: string;
  url: string;
}

/** Splits "http://ana:secret@radio.test/" into "http://ana@radio.test/" and "secret". */
export function splitPassword(text: string): Pick<StationDraft, 'url' | 'password'> {
  const match = USER_INFO.exec(text);
  if (!match) return { url: text, password: null };
  const [userInfo, scheme = '', username = '', password = ''] = match;
  return {
    url: scheme + (username && `${username}@`) + text.slice(userInfo.length),
    password: password || null,
  };
}

/** For exports. A station of version 1 has its password until the keychain has accepted it. */
export function removePassword({ name, url }: StationInput): StationInput {
  return { name: splitPassword(name).url, url: splitPassword(url).url };
}

function normalizeName(name: string): string {
  // Some players write the URL as the name.
  return splitPassword(name.trim())
    .url.slice(0, MAX_STATION_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .replace(/\s+/g, ' ');
}

/** Returns null unless `input.url` is an http or https URL. Contacts nothing. */
export function createStationDraft(input: StationInput): StationDraft | null {
  const { url, password } = splitPassword(input.url.trim());
  if (url.length > MAX_URL_LENGTH) return null;
  const [, urlRoot, resource = ''] = URL_PARTS.exec(url) ?? [];
  // Parsing only this part normalizes the scheme, host and default port, and nothing else.
  const root = urlRoot === undefined ? null : parseHttpUrl(`${urlRoot}/`);
  if (!root) return null;
  const host = root.hostname;
  const name = normalizeName(input.name) || host;
  return {
    name,
    url,
    password,
    urlKey: root.href + resource,
    host,
    searchKey: createSearchKey([name, host]),
    ...getFormatFromUrl(url),
  };
}

/** Like `createStationDraft`, but throws `station_url_invalid`. */
export function parseStationInput(input: StationInput): StationDraft {
  const draft = createStationDraft(input);
  if (!draft) throw new LinnetError('station_url_invalid', 'url must be an http or https URL');
  return draft;
}
