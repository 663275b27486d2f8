import { parseDurationMs, parseLocation, parseTitle } from './entryValues';
import type { LineParser, ListFile } from './ListFile';

const ENTRY_PROPERTY = /^(file|title|length)(\d+)\s*=\s*(.*)/is;
const NAME_PROPERTY = /^(?:PlaylistName|X-GNOME-Title)\s*=\s*(.*)/is;

/** Maps each lowercase key to its value. */
type EntryProperties = Partial<Record<string, string>>;

export function createPlsParser(): LineParser {
  const list: ListFile = { name: '', entries: [] };
  const propertiesByIndex = new Map<number, EntryProperties>();

  function closeSection(): void {
    const indexes = [...propertiesByIndex.keys()].sort((first, second) => first - second);
    for (const index of indexes) {
      const { file = '', title = '', length = '' } = propertiesByIndex.get(index) ?? {};
      const location = parseLocation(file);
      if (location === '') continue;
      list.entries.push({ location, title, durationMs: parseDurationMs(length) });
    }
    propertiesByIndex.clear();
  }

  function setProperty(index: number, key: string, value: string): void {
    // The indexes start again where two files were joined without a second header.
    if (propertiesByIndex.get(index)?.[key]) closeSection();
    const properties = propertiesByIndex.get(index) ?? {};
    properties[key] = key === 'title' ? parseTitle(value) : value;
    propertiesByIndex.set(index, properties);
  }

  return {
    readLine(line) {
      const [, key, indexText, value = ''] = ENTRY_PROPERTY.exec(line) ?? [];
      if (key !== undefined) setProperty(Number(indexText), key.toLowerCase(), value);
      else if (line.toLowerCase() === '[playlist]') closeSection();
      else list.name ||= NAME_PROPERTY.exec(line)?.[1] ?? '';
    },
    getEntryCount: () => list.entries.length + propertiesByIndex.size,
    getResult() {
      closeSection();
      return list;
    },
  };
}
