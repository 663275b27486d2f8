import type { ItemReference } from '../../context';
import { queryByValues } from '../../database';
import { selectFavoriteReferences } from '../../items';
import { UNKNOWN_ARTIST } from '../../library';
import { formatM3u, type ListEntry } from '../../listFiles';
import type { SqlDatabase } from '../../platform';
import { removePassword, selectStations, type Station } from '../../radio';
import { forEachInChunks, groupByKey, mapInChunks, processInChunks } from '../../scheduling';
import { getItemReference, getListEntry } from '../Playlist';
import { selectAllItems } from '../playlistItemRepository';
import { selectSmartRules } from '../playlistRepository';
import { selectAllPages } from '../selectAllPages';
import { selectSmartReferences } from '../smart/smartListRepository';

interface ExportedFile {
  trackId: string;
  artist: string;
  title: string;
  durationMs: number;
  path: string;
  isAbsent: number;
  /** Both are null for a file outside the library roots, such as an imported one. */
  rootId: string | null;
  rootPath: string | null;
}

function selectFiles(database: SqlDatabase, trackIds: string[]): Promise<ExportedFile[]> {
  return queryByValues<ExportedFile>(
    database,
    trackIds,
    (ids) => `SELECT trackId, artist, title, trackFiles.durationMs, files.path, isAbsent,
        roots.id AS rootId, roots.path AS rootPath
      FROM trackFiles CROSS JOIN files ON files.id = trackFiles.fileId
      CROSS JOIN tracks ON tracks.id = trackId
      LEFT JOIN libraryRoots AS roots ON roots.sourceId = files.sourceId
        AND (roots.path = '' OR instr(files.path, roots.path || '/') = 1)
      WHERE trackId IN (${ids})`,
  );
}

function describeFile({ artist, title, durationMs, path, rootPath }: ExportedFile): ListEntry {
  return {
    location: rootPath ? path.slice(rootPath.length + 1) : path,
    title: artist === UNKNOWN_ARTIST ? title : `${artist} - ${title}`,
    durationMs,
  };
}

function describeStation(station: Station): ListEntry {
  const { name, url } = removePassword(station);
  return { location: url, title: name, durationMs: null };
}

/**
 * Maps each item id to its entry. A track with several files gets the one in the root that holds
 * the most of these tracks, so that as much of the list as possible plays from one directory.
 */
async function describeItems(
  database: SqlDatabase,
  itemIds: ReadonlySet<string>,
): Promise<Map<string, ListEntry>> {
  const entriesById = new Map<string, ListEntry>();
  const fileGroups: ExportedFile[][] = [];
  const countsByRootId = new Map<string | null, number>();
  const getScore = (file: ExportedFile): number =>
    file.isAbsent ? -1 : (countsByRootId.get(file.rootId) ?? 0);

  await processInChunks(itemIds, async (ids) => {
    for (const station of await selectStations(database, ids))
      entriesById.set(station.id, describeStation(station));
    const files = await selectFiles(database, ids);
    fileGroups.push(...groupByKey(files, ({ trackId }) => trackId).values());
    for (const file of files) {
      if (file.rootId && !file.isAbsent) countsByRootId.set(file.rootId, getScore(file) + 1);
    }
  });
  await forEachInChunks(fileGroups, (files) => {
    const [file] = files.sort((first, second) => getScore(second) - getScore(first));
    if (file) entriesById.set(file.trackId, describeFile(file));
  });
  return entriesById;
}

/** An unresolved entry is written as it was read. */
async function exportItems(
  database: SqlDatabase,
  name: string,
  items: readonly (ItemReference | ListEntry)[],
): Promise<string> {
  const itemIds = new Set<string>();
  await forEachInChunks(items, (item) => {
    if ('itemId' in item) itemIds.add(item.itemId);
  });
  const entriesById = await describeItems(database, itemIds);
  const entries = await mapInChunks(items, (item) =>
    'itemId' in item ? entriesById.get(item.itemId) : item,
  );
  return formatM3u({ name, entries: entries.filter((entry) => entry !== undefined) });
}

export async function exportPlaylist(
  database: SqlDatabase,
  playlistId: string,
  name: string,
): Promise<string> {
  const rules = await selectSmartRules(database, playlistId);
  const items = rules
    ? await selectAllPages<ItemReference>((range) => selectSmartReferences(database, rules, range))
    : await mapInChunks(
        await selectAllItems(database, playlistId),
        (item) => getItemReference(item) ?? getListEntry(item),
      );
  return exportItems(database, name, items);
}

export async function exportFavorites(database: SqlDatabase, name: string): Promise<string> {
  const items = await selectAllPages<ItemReference>((range) =>
    selectFavoriteReferences(database, range),
  );
  return exportItems(database, name, items);
}
