import { createSearchKey, parseHttpUrl } from '../text';
import type { StationDraft } from './Station';
import { getFormatFromUrl } from './streamFormat';

export const MAX_STATION_NAME_LENGTH = 200;
/** Common web servers refuse a longer request line. */
const MAX_URL_LENGTH = 8192;
/** Captures everything before the path, then the rest without its leading slash. */
const URL_PARTS = /^(https?:\/\/[^/?#]+)\/?(.*)$/is;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export interface StationInput {
  /** A blank name is replaced by the host. */
  name: string;
  url: string;
}

function normalizeName(name: string): string {
  return name
    .trim()
    .slice(0, MAX_STATION_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .replace(/\s+/g, ' ');
}

/** Returns null unless `input.url` is an http or https URL. Contacts nothing. */
export function createStationDraft(input: StationInput): StationDraft | null {
  const url = input.url.trim();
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
    urlKey: root.href + resource,
    host,
    searchKey: createSearchKey([name, host]),
    ...getFormatFromUrl(url),
  };
}

/** A station's URL is stored as entered, but the OS rejects spaces and non-ASCII characters. */
export function encodeStationUrl(url: string): string {
  return parseHttpUrl(url)?.href ?? url;
}
