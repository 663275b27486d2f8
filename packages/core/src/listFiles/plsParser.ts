import { isAudioFileName } from '../text';
import { parseDurationMs, parseLocation, parseTitle } from './entryValues';
import type { LineParser, ListFile } from './ListFile';

const ENTRY_PROPERTY = /^(file|title|length)(\d+)\s*=\s*(.*)/is;
const NAME_PROPERTY = /^(?:PlaylistName|X-GNOME-Title)\s*=\s*(.*)/is;
const COMMENT_OR_SECTION = /^(?:[#;]|\[.*\]$)/;
/** Such as "Version=2" or "Genre1=Pop/Rock". */
const OTHER_PROPERTY = /^(?!file)[\w-]+\s*=/i;

interface PlsEntry {
  index: number;
  /** Maps each lowercase key to its value. */
  properties: Partial<Record<string, string>>;
}

/** A property that names an audio file is an entry with a mistyped key. */
function isMetadata(line: string): boolean {
  return COMMENT_OR_SECTION.test(line) || (OTHER_PROPERTY.test(line) && !isAudioFileName(line));
}

export function createPlsParser(): LineParser {
  const list: ListFile = { name: '', entries: [] };
  const sectionEntries: PlsEntry[] = [];
  const entriesByIndex = new Map<number, PlsEntry>();

  function closeSection(): void {
    sectionEntries.sort((first, second) => first.index - second.index);
    for (const { properties } of sectionEntries.splice(0)) {
      const { file = '', title = '', length = '' } = properties;
      const location = parseLocation(file);
      if (location === '') continue;
      list.entries.push({ location, title, durationMs: parseDurationMs(length) });
    }
    entriesByIndex.clear();
  }

  function addEntry(index: number): PlsEntry {
    const entry = { index, properties: {} };
    sectionEntries.push(entry);
    entriesByIndex.set(index, entry);
    return entry;
  }

  function setProperty(index: number, key: string, value: string): void {
    // The indexes start again where two files were joined without a second header.
    if (entriesByIndex.get(index)?.properties[key]) closeSection();
    const { properties } = entriesByIndex.get(index) ?? addEntry(index);
    properties[key] = key === 'title' ? parseTitle(value) : value;
  }

  /** As in M3U, the line becomes a location, so it is either found or reported. */
  function addUnrecognizedLine(line: string): void {
    sectionEntries.push({ index: sectionEntries.at(-1)?.index ?? 0, properties: { file: line } });
  }

  return {
    readLine(line) {
      const [, key, indexText, value = ''] = ENTRY_PROPERTY.exec(line) ?? [];
      if (key !== undefined) setProperty(Number(indexText), key.toLowerCase(), value);
      else if (line.toLowerCase() === '[playlist]') closeSection();
      else if (isMetadata(line)) list.name ||= NAME_PROPERTY.exec(line)?.[1] ?? '';
      else addUnrecognizedLine(line);
    },
    getEntryCount: () => list.entries.length + sectionEntries.length,
    getResult() {
      closeSection();
      return list;
    },
  };
}
