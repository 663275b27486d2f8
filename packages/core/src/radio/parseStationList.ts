import { parseListFile, type ListErrorCodes } from '../listFiles';
import { forEachInChunks, mapInChunks } from '../scheduling';
import type { StationInput } from './stationDraft';

const ERROR_CODES: ListErrorCodes = {
  isHls: 'station_list_is_hls',
  unsupported: 'station_list_unsupported',
  tooLong: 'station_list_too_long',
};

/**
 * Resolves with the entries of an M3U or PLS list, in order. Their URLs are not validated. An entry
 * without a name takes the name of another entry with its URL.
 */
export async function parseStationList(
  text: string,
  signal?: AbortSignal,
): Promise<StationInput[]> {
  const { entries } = await parseListFile(text, ERROR_CODES, signal);
  const namesByUrl = new Map<string, string>();
  await forEachInChunks(entries, ({ location, title }) => {
    if (!namesByUrl.get(location)) namesByUrl.set(location, title);
  });
  return mapInChunks(entries, ({ location, title }) => ({
    name: title || (namesByUrl.get(location) ?? ''),
    url: location,
  }));
}
