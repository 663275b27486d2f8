import type { CoreContext } from '../../context';
import type { PageRange } from '../../platform';
import { selectTrackSummaries } from '../tracks/trackRepository';
import type {
  DirectoryChild,
  DirectoryDetail,
  DirectoryEntry,
  DirectoryLocation,
  TopDirectory,
} from './Directory';
import { selectDirectoryArtwork } from './directoryRepository';
import { readSubtree, sumCounts, type Subtree } from './subtree';
import {
  countSubtreeEntries,
  selectDirectorySource,
  selectRootsAndSources,
} from './subtreeRepository';

/** Browses the library by directory. It reads only the database, so it works offline. */
export interface DirectoryService {
  /** Lists the library roots, then the imported files and each source with files outside its roots. */
  listTopDirectories: () => Promise<TopDirectory[]>;
  /** Resolves with null when the source no longer exists. */
  getDirectory: (location: DirectoryLocation) => Promise<DirectoryDetail | null>;
  /** Lists the subdirectories, then the directory's own entries, both in name order. */
  listChildren: (location: DirectoryLocation, range: PageRange) => Promise<DirectoryChild[]>;
  /** Lists the directory's own entries, then those of each subdirectory. */
  listEntries: (location: DirectoryLocation, range: PageRange) => Promise<DirectoryEntry[]>;
}

/** Roots never overlap, so a source with more tracks than its roots has some outside them. */
function hasTracksOutsideRoots(source: TopDirectory, directories: TopDirectory[]): boolean {
  const roots = directories.filter(
    ({ sourceId, rootId }) => sourceId === source.sourceId && rootId !== null,
  );
  return source.trackCount > sumCounts(roots).trackCount;
}

export function createDirectoryService({ database, events }: CoreContext): DirectoryService {
  /** The pages of one list share the subtree that was read last. */
  let cache: (DirectoryLocation & { subtree: Promise<Subtree> }) | null = null;
  events.on('dataChanged', (topic) => {
    if (topic === 'tracks') cache = null;
  });

  function getSubtree({ sourceId, path }: DirectoryLocation): Promise<Subtree> {
    if (cache?.sourceId !== sourceId || cache.path !== path) {
      cache = { sourceId, path, subtree: readSubtree(database, { sourceId, path }) };
      cache.subtree.catch(() => (cache = null));
    }
    return cache.subtree;
  }

  async function addArtwork<Directory extends DirectoryLocation>(
    directory: Directory,
  ): Promise<Directory & { artworkPath: string | null }> {
    const artworkPath = await selectDirectoryArtwork(database, directory.sourceId, directory.path);
    return { ...directory, artworkPath };
  }

  async function listOwnEntries(
    subtree: Subtree,
    start: number,
    end: number,
  ): Promise<DirectoryChild[]> {
    const offset = Math.max(0, start);
    const limit = Math.max(0, Math.min(end, subtree.ownTrackCount) - offset);
    const entries = await subtree.listEntries({ offset, limit });
    const trackIds = entries.flatMap(({ trackId }) => trackId ?? []);
    const tracksById = new Map(
      (await selectTrackSummaries(database, trackIds)).map((track) => [track.id, track]),
    );
    return entries.flatMap((entry): DirectoryChild | [] => {
      if (entry.trackId === null) return { childType: 'unreadFile', entry };
      const track = tracksById.get(entry.trackId);
      return track ? { childType: 'track', entry, track } : [];
    });
  }

  return {
    async listTopDirectories() {
      const directories = await Promise.all(
        (await selectRootsAndSources(database)).map(async (row) =>
          addArtwork({ ...row, ...(await countSubtreeEntries(database, row)) }),
        ),
      );
      return directories.filter(
        (directory) => directory.rootId !== null || hasTracksOutsideRoots(directory, directories),
      );
    },

    async getDirectory({ sourceId, path }) {
      const [source, subtree] = await Promise.all([
        selectDirectorySource(database, sourceId),
        getSubtree({ sourceId, path }),
      ]);
      if (!source) return null;
      const { trackCount, unreadCount, ownTrackCount, ownUnreadCount } = subtree;
      return addArtwork({
        ...source,
        sourceId,
        path,
        trackCount,
        unreadCount,
        ownTrackCount,
        ownUnreadCount,
        subdirectoryCount: subtree.subdirectories.length,
      });
    },

    async listChildren(location, { offset, limit }) {
      const subtree = await getSubtree(location);
      const trackOffset = offset - subtree.subdirectories.length;
      const [ownEntries, ...directories] = await Promise.all([
        listOwnEntries(subtree, trackOffset, trackOffset + limit),
        ...subtree.subdirectories
          .slice(offset, offset + limit)
          .map((subdirectory) => addArtwork({ ...subdirectory, sourceId: location.sourceId })),
      ]);
      return [
        ...directories.map((directory) => ({ childType: 'directory' as const, directory })),
        ...ownEntries,
      ];
    },

    listEntries: async (location, range) => (await getSubtree(location)).listEntries(range),
  };
}
