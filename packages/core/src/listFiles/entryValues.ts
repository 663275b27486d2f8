import { decodeHTMLStrict } from 'entities';

/** Windows Explorer's "Copy as path" and spreadsheets put a location in quotes. */
export function parseLocation(text: string): string {
  return text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1) : text;
}

/** Lists that were made from web pages keep their entities: "Rock &amp; Roll". */
export function parseTitle(text: string): string {
  return decodeHTMLStrict(text).trim();
}

/** Streams have the duration -1 or 0, which gives null. */
export function parseDurationMs(secondsText: string): number | null {
  const durationMs = Math.round(Number.parseFloat(secondsText) * 1000);
  return Number.isSafeInteger(durationMs) && durationMs > 0 ? durationMs : null;
}
