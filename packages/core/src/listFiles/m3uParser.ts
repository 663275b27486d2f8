import { parseDurationMs, parseLocation, parseTitle } from './entryValues';
import type { LineParser, ListEntry, ListFile } from './ListFile';

const DIRECTIVE = /^#\s*(EXTINF|PLAYLIST(?=\s*:))\s*:?(.*)/is;
const ATTRIBUTES = /([\w-]{1,40})=(?:"([^"]*)"|'([^']*)')/g;
/** Also matches the commas that stood between attributes. */
const TEXT_BEFORE_TITLE = /^[^,]*[\s,]*/;

type EntryDescription = Omit<ListEntry, 'location'>;

const NO_DESCRIPTION: EntryDescription = { title: '', durationMs: null };

function findNameAttribute(text: string): string {
  for (const [, key, doubleQuoted, singleQuoted] of text.matchAll(ATTRIBUTES)) {
    if (key?.toLowerCase() === 'tvg-name') return doubleQuoted ?? singleQuoted ?? '';
  }
  return '';
}

/** `-1 group-title="Jazz, Soul",Night, FM` has the title "Night, FM". */
function parseExtinf(text: string): EntryDescription {
  const plainText = text.includes('=') ? text.replace(ATTRIBUTES, '') : text;
  const title = plainText.replace(TEXT_BEFORE_TITLE, '') || findNameAttribute(text);
  return { title: parseTitle(title), durationMs: parseDurationMs(text) };
}

export function createM3uParser(): LineParser {
  const file: ListFile = { name: '', entries: [] };
  let description = NO_DESCRIPTION;

  function readDirective(line: string): void {
    const [, directive, text = ''] = DIRECTIVE.exec(line) ?? [];
    if (directive?.toUpperCase() === 'EXTINF') description = parseExtinf(text);
    else if (directive !== undefined) file.name ||= text.trim();
  }

  return {
    readLine(line) {
      if (line.startsWith('#')) {
        readDirective(line);
        return;
      }
      const location = parseLocation(line);
      if (location !== '') file.entries.push({ location, ...description });
      description = NO_DESCRIPTION;
    },
    getEntryCount: () => file.entries.length,
    getResult: () => file,
  };
}
