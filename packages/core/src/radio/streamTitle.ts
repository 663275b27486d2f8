import { decodeHTMLStrict } from 'entities';

/** Icecast escapes characters outside Latin-1: "&#38632; - Ana" gives "雨 - Ana". */
export function parseStreamTitle(rawTitle: string | null): string | null {
  const title = decodeHTMLStrict(rawTitle ?? '').trim();
  return title === '' || title === '-' ? null : title;
}
