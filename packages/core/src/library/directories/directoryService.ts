import { createTrackReference, type CoreContext, type ItemReference } from '../../context';
import type { PageRange } from '../../platform';
import { groupByKey } from '../../scheduling';
import type { TrackSummary } from '../tracks/Track';
import { selectTrackSummaries } from '../tracks/trackRepository';
import type { DirectoryChild, DirectoryDetail, DirectoryLocation, TopDirectory } from './Directory';
import { selectDirectoryArtwork } from './directoryRepository';
import { readSubtree, sumTrackCounts, type Subtree } from './subtree';
import {
  countSubtreeTracks,
  selectDirectorySource,
  selectRootsAndSources,
} from './subtreeRepository';

/** Browses the library by directory. It reads only the database, so it works offline. */
export interface DirectoryService {
  /** Lists the library roots, then the imported files and each source with files outside its roots. */
  listTopDirectories: () => Promise<TopDirectory[]>;
  /** Resolves with null when the source no longer exists. */
  getDirectory: (location: DirectoryLocation) => Promise<DirectoryDetail | null>;
  /** Lists the subdirectories, then the directory's own tracks, both in name order. */
  listChildren: (location: DirectoryLocation, range: PageRange) => Promise<DirectoryChild[]>;
  /** Lists the directory's own tracks, then those of each subdirectory. */
  listReferences: (location: DirectoryLocation, range: PageRange) => Promise<ItemReference[]>;
}

/** Roots never overlap, so a source with more tracks than its roots has some outside them. */
function hasTracksOutsideRoots(source: TopDirectory, directories: TopDirectory[]): boolean {
  const roots = directories.filter(
    ({ sourceId, rootId }) => sourceId === source.sourceId && rootId !== null,
  );
  return source.trackCount > sumTrackCounts(roots);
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

  async function listOwnTracks(
    subtree: Subtree,
    start: number,
    end: number,
  ): Promise<TrackSummary[]> {
    const offset = Math.max(0, start);
    const limit = Math.max(0, Math.min(end, subtree.ownTrackCount) - offset);
    const trackIds = await subtree.listTrackIds({ offset, limit });
    const tracksById = groupByKey(await selectTrackSummaries(database, trackIds), ({ id }) => id);
    return trackIds.flatMap((trackId) => tracksById.get(trackId) ?? []);
  }

  return {
    async listTopDirectories() {
      const directories = await Promise.all(
        (await selectRootsAndSources(database)).map(async (row) =>
          addArtwork({ ...row, trackCount: await countSubtreeTracks(database, row) }),
        ),
      );
      return directories.filter(
        (directory) => directory.rootId !== null || hasTracksOutsideRoots(directory, directories),
      );
    },

    async getDirectory({ sourceId, path }) {
      const [source, { trackCount, ownTrackCount, subdirectories }] = await Promise.all([
        selectDirectorySource(database, sourceId),
        getSubtree({ sourceId, path }),
      ]);
      if (!source) return null;
      const subdirectoryCount = subdirectories.length;
      return addArtwork({
        ...source,
        sourceId,
        path,
        trackCount,
        ownTrackCount,
        subdirectoryCount,
      });
    },

    async listChildren(location, { offset, limit }) {
      const subtree = await getSubtree(location);
      const trackOffset = offset - subtree.subdirectories.length;
      const [tracks, ...directories] = await Promise.all([
        listOwnTracks(subtree, trackOffset, trackOffset + limit),
        ...subtree.subdirectories
          .slice(offset, offset + limit)
          .map((subdirectory) => addArtwork({ ...subdirectory, sourceId: location.sourceId })),
      ]);
      return [
        ...directories.map((directory) => ({ childType: 'directory' as const, directory })),
        ...tracks.map((track) => ({ childType: 'track' as const, track })),
      ];
    },

    async listReferences(location, range) {
      const subtree = await getSubtree(location);
      return (await subtree.listTrackIds(range)).map(createTrackReference);
    },
  };
}
