import type { ListEntry } from '../../listFiles';
import { getBaseName } from '../../text';
import { listEntryPaths } from './entryPaths';

const LEADING_TRACK_NUMBER = /^\d{1,3}(?:-\d+)?[\s._-]+(?=\S)/;

/** Returns the entry's title, or else its file name without track number and extension. */
export function getEntryName({ location, title }: ListEntry): string {
  const [path = ''] = listEntryPaths(location);
  const baseName = getBaseName(path.replaceAll('\\', '/'));
  return title || baseName.replace(LEADING_TRACK_NUMBER, '') || location;
}

/** Splits the entry's name at its first " - ". The artist is empty when there is none. */
export function splitEntryName(entry: ListEntry): { artist: string; title: string } {
  const name = getEntryName(entry);
  const [, artist = '', title = name] = /^(.+?) - (.+)/.exec(name) ?? [];
  return { artist, title };
}

/** Returns texts to search the library for, the most specific one first. */
export function listEntrySearchTexts(entry: ListEntry): string[] {
  const name = getEntryName(entry).replaceAll('_', ' ');
  const parts = name
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
    .split(' - ')
    .map((part) => part.trim())
    .filter((part) => part !== '');
  return [...new Set([parts.join(' '), ...parts.slice(-1), ...parts.slice(0, 1)])];
}
