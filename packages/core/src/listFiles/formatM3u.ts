import { mapInChunks } from '../scheduling';
import type { ListEntry, ListFile } from './ListFile';

const LINE_BREAKS = /[\r\n\u0085\u2028\u2029]+/g;
/** A reader would trim such a path, or take it for a comment or a line of a PLS file. */
const AMBIGUOUS_START = /^(?:[#\s]|\w+\s*=)/;

function formatText(text: string): string {
  return text.replace(LINE_BREAKS, ' ').replaceAll('\0', ' ');
}

/** M3U has no escapes. A line break is percent-encoded, as it would be in a URL. */
function formatLocation(location: string): string {
  const line = /[\r\n]/.test(location)
    ? location.replace(/[%\r\n]/g, encodeURIComponent)
    : location;
  return AMBIGUOUS_START.test(line) ? `./${line}` : line;
}

function formatEntry({ location, title, durationMs }: ListEntry): string {
  const seconds = durationMs ? Math.max(1, Math.round(durationMs / 1000)) : -1;
  return `#EXTINF:${seconds},${formatText(title)}\n${formatLocation(location)}\n`;
}

/** Resolves with the text of an extended M3U file, which is to be saved as UTF-8. */
export async function formatM3u({ name, entries }: ListFile): Promise<string> {
  const entryTexts = await mapInChunks(entries, formatEntry);
  return `#EXTM3U\n#PLAYLIST:${formatText(name)}\n${entryTexts.join('')}`;
}
