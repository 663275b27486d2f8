import pLimit from 'p-limit';
import { createTrackReference, type CoreContext } from '../../context';
import { splitIntoChunks } from '../../database';
import {
  deleteEmptyAlbumsAndArtists,
  selectUngroupedAlbumParts,
  writeAlbumEditions,
} from '../albums/albumGroupingRepository';
import { groupAlbums } from '../albums/groupAlbums';
import { selectRemovableTrackIds } from '../cleanup/cleanupRepository';
import { deleteTrackRows } from '../cleanup/trackRemovalRepository';
import type { TrackWrite } from '../reading/ScannedTrack';
import {
  selectSourceIds,
  selectTrackIdsByPath,
  updateMissing,
  writeTracks,
} from './scanRepository';
import { mergeTracks, selectMergeCandidates } from './trackMergeRepository';

/** Small enough that tracks appear while a scan runs, and that no step blocks the UI. */
export const SAVE_BATCH_SIZE = 48;

/** The only writer of track and album rows. Each function leaves albums consistent with tracks. */
export interface TrackWriter {
  saveTracks: (writes: readonly TrackWrite[]) => Promise<void>;
  /** Like `saveTracks`, but updates a track that a concurrent scan inserted at the same path. */
  saveTracksByPath: (sourceId: string, writes: readonly TrackWrite[]) => Promise<void>;
  setMissing: (trackIds: readonly string[], missing: boolean) => Promise<void>;
  /** Merges each missing track with its only surviving match, and resolves with their old ids. */
  mergeMissingTracks: () => Promise<Set<string>>;
  deleteTracks: (trackIds: readonly string[]) => Promise<void>;
  /** Resolves with the number of deleted tracks. */
  deleteMissingTracks: (protectOnCleanup: boolean) => Promise<number>;
  /** Completes the album changes of a write that was interrupted. */
  repairAlbums: () => Promise<void>;
}

export function createTrackWriter({ database, events }: CoreContext): TrackWriter {
  const runSerially = pLimit(1);
  const keptIdsBySurvivorId = new Map<string, string>();
  const getCurrentId = (trackId: string): string => keptIdsBySurvivorId.get(trackId) ?? trackId;

  /**
   * While a scan reads files, a merge can change a track's id or give it to another source's file,
   * and a cleanup can delete it. A write whose track has left the source becomes an insert.
   */
  async function refreshTrackIds(writes: readonly TrackWrite[]): Promise<TrackWrite[]> {
    const trackIds = writes.flatMap(({ trackId }) => trackId ?? []).map(getCurrentId);
    const sourceIds = await selectSourceIds(database, trackIds);
    return writes.map(({ trackId, track }) => {
      const currentId = trackId && getCurrentId(trackId);
      const isInSource = currentId !== null && sourceIds.get(currentId) === track.sourceId;
      return { trackId: isInSource ? currentId : null, track };
    });
  }

  async function assignAlbums(): Promise<void> {
    let parts = await selectUngroupedAlbumParts(database);
    while (parts.length > 0) {
      await writeAlbumEditions(database, groupAlbums(parts));
      parts = await selectUngroupedAlbumParts(database);
    }
  }

  async function rebuildAlbums(): Promise<void> {
    await assignAlbums();
    await deleteEmptyAlbumsAndArtists(database);
  }

  async function writeBatch(writes: readonly TrackWrite[]): Promise<void> {
    await writeTracks(database, await refreshTrackIds(writes));
    await assignAlbums();
  }

  async function saveTracks(writes: readonly TrackWrite[]): Promise<void> {
    for (const batch of splitIntoChunks(writes, SAVE_BATCH_SIZE))
      await runSerially(() => writeBatch(batch));
  }

  async function saveTracksByPath(sourceId: string, writes: readonly TrackWrite[]): Promise<void> {
    if (writes.length === 0) return;
    await runSerially(async () => {
      const idsByPath = await selectTrackIdsByPath(
        database,
        sourceId,
        writes.map(({ track }) => track.path),
      );
      await writeBatch(
        writes.map(({ trackId, track }) => ({
          trackId: trackId ?? idsByPath.get(track.path) ?? null,
          track,
        })),
      );
    });
  }

  async function setMissing(trackIds: readonly string[], missing: boolean): Promise<void> {
    if (trackIds.length === 0) return;
    await runSerially(() => updateMissing(database, trackIds, missing));
  }

  async function mergeMissingTracks(): Promise<Set<string>> {
    const candidates = await selectMergeCandidates(database);
    // Several missing copies can share one survivor, whose id changes with the first merge.
    for (const { missingId, survivorId } of candidates) {
      const merge = await mergeTracks(database, {
        missingId,
        survivorId: getCurrentId(survivorId),
      });
      keptIdsBySurvivorId.set(survivorId, merge.keptId);
      events.emit('tracksMerged', merge.droppedId, merge.keptId);
    }
    await rebuildAlbums();
    return new Set(candidates.map((candidate) => candidate.missingId));
  }

  async function deleteTracks(trackIds: readonly string[]): Promise<void> {
    if (trackIds.length === 0) return;
    await deleteTrackRows(database, trackIds);
    events.emit('itemsDeleted', trackIds.map(createTrackReference));
    await rebuildAlbums();
  }

  async function deleteMissingTracks(protectOnCleanup: boolean): Promise<number> {
    const trackIds = await selectRemovableTrackIds(database, protectOnCleanup);
    await deleteTracks(trackIds);
    return trackIds.length;
  }

  return {
    saveTracks,
    saveTracksByPath,
    setMissing,
    mergeMissingTracks: () => runSerially(mergeMissingTracks),
    deleteTracks: (trackIds) => runSerially(deleteTracks, trackIds),
    deleteMissingTracks: (protectOnCleanup) => runSerially(deleteMissingTracks, protectOnCleanup),
    repairAlbums: () => runSerially(rebuildAlbums),
  };
}
