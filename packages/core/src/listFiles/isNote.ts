import type { ListEntry } from './ListFile';

/** A path separator, a file extension, or the keyword of a damaged M3U or PLS line. */
const ENTRY_SYNTAX = /[/\\]|\.[a-z][a-z\d]{1,4}$|EXTINF|(?:file|title) ?\d*=/i;

/** A heading or a note in a list that was typed by hand is not an entry. */
export function isNote({ location, title }: Pick<ListEntry, 'location' | 'title'>): boolean {
  return title === '' && !ENTRY_SYNTAX.test(location);
}
