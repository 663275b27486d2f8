import type { DataTopic } from '@linnet/core/context';
import type { TrackTotals } from '@linnet/core/library';
import type { PlaylistEntry, PlaylistSummary } from '@linnet/core/playlists';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { PAGE_SIZE } from './paging';
import { showErrorToast } from './toasts';
import { useCore } from './useCore';
import { useCoreQuery } from './useCoreQuery';

/** Deleting a track or station also deletes its entries, and smart playlists count plays. */
export const PLAYLIST_TOPICS: DataTopic[] = ['playlists', 'tracks', 'stations', 'history'];

export interface PlaylistContents {
  playlist: PlaylistSummary;
  entryIds: number[];
  unresolvedIds: number[];
}

function getContentsKey(playlistId: string): readonly unknown[] {
  return ['playlist', playlistId];
}

export function usePlaylistContents(playlistId: string): UseQueryResult<PlaylistContents | null> {
  const { playlists } = useCore();
  return useCoreQuery({
    key: getContentsKey(playlistId),
    topics: PLAYLIST_TOPICS,
    async load() {
      const [playlist, entryIds, unresolvedIds] = await Promise.all([
        playlists.getPlaylist(playlistId),
        playlists.listEntryIds(playlistId),
        playlists.listUnresolvedEntryIds(playlistId),
      ]);
      return playlist && { playlist, entryIds, unresolvedIds };
    },
  });
}

/** Returns a function from an entry's index to its index among the entries that can play. */
export function useItemIndexLookup({
  entryIds,
  unresolvedIds,
}: PlaylistContents): (entryIndex: number) => number {
  const itemIndexes = useMemo(() => {
    const indexes: number[] = [];
    if (unresolvedIds.length === 0) return indexes;
    const skippedIds = new Set(unresolvedIds);
    let itemCount = 0;
    for (const entryId of entryIds) {
      indexes.push(itemCount);
      if (!skippedIds.has(entryId)) itemCount++;
    }
    return indexes;
  }, [entryIds, unresolvedIds]);
  return (entryIndex) => itemIndexes[entryIndex] ?? entryIndex;
}

export function usePlaylistTotals({
  id,
  itemCount,
  smartRules,
}: PlaylistSummary): TrackTotals | undefined {
  const { playlists } = useCore();
  // With `itemCount` in the key and no 'playlists' topic, a move does not recompute the totals.
  return useCoreQuery({
    key: ['playlistTotals', id, itemCount, smartRules],
    topics: smartRules ? ['tracks', 'history'] : ['tracks'],
    load: () => playlists.getTotals(id),
  }).data;
}

/** Pages are ranges of entry ids, not of indexes, so a moved row keeps its loaded data. */
export function usePlaylistEntry(
  playlistId: string,
  entryId: number,
): { entry: PlaylistEntry | undefined; page: UseQueryResult } {
  const { playlists } = useCore();
  const firstEntryId = entryId - (entryId % PAGE_SIZE);
  const page = useCoreQuery({
    key: ['playlistEntries', playlistId, firstEntryId],
    topics: PLAYLIST_TOPICS,
    load: () => playlists.listEntries(playlistId, firstEntryId, firstEntryId + PAGE_SIZE - 1),
  });
  return { page, entry: page.data?.find((entry) => entry.entryId === entryId) };
}

/** Returns a function that shows a move at once, then saves it. A failed move is reverted. */
export function useMovePlaylistEntry(
  contents: PlaylistContents,
): (fromIndex: number, toIndex: number) => void {
  const { playlist, entryIds } = contents;
  const { playlists } = useCore();
  const queryClient = useQueryClient();
  const queryKey = getContentsKey(playlist.id);

  return (fromIndex, toIndex) => {
    const entryId = entryIds[fromIndex];
    const targetEntryId = entryIds[toIndex];
    if (entryId === undefined || targetEntryId === undefined) return;
    // A reload that the previous move started would overwrite this one.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<PlaylistContents>(queryKey, {
      ...contents,
      entryIds: reorderItems(entryIds, fromIndex, toIndex),
    });
    playlists.moveEntry(entryId, targetEntryId).catch((error: unknown) => {
      showErrorToast(error);
      return queryClient.invalidateQueries({ queryKey });
    });
  };
}
