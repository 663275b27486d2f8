import { URL } from 'whatwg-url-minimum';

// React Native's own URL class resolves relative URLs incorrectly and accepts invalid input.

/** Returns null unless `text`, resolved against `baseUrl`, is a valid http or https URL. */
export function parseHttpUrl(text: string, baseUrl?: string): URL | null {
  const url = URL.parse(text, baseUrl);
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url : null;
}

/** Returns the host name of `url`, which never contains credentials. */
export function getDisplayHost(url: string): string {
  return parseHttpUrl(url)?.hostname ?? '';
}
