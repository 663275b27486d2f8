import { selectTrack } from '../../library';
import { createImportedEntry, getStoragePath, SOURCE_ROOT } from '../../sources';
import { readTracks, type ScanJob } from '../jobs/ScanJob';
import type { ScannedTrack, TrackIdentity } from '../reading/ScannedTrack';
import { selectImportedTracks } from '../saving/scanRepository';

/** An import keeps no sidecar files, so the stored lyrics and cover stay unless `track` has any. */
export async function saveRereadImport(
  job: ScanJob,
  trackId: string,
  track: ScannedTrack,
): Promise<void> {
  const stored = await selectTrack(job.database, trackId);
  if (!stored) return;
  const { lyricsText, lyricsTimed } = track.lyricsText === null ? stored : track;
  const artworkPath = track.artworkPath ?? stored.artworkPath;
  await job.trackWriter.saveTracks([
    {
      trackId,
      track: { ...track, documentId: stored.documentId, lyricsText, lyricsTimed, artworkPath },
    },
  ]);
}

/** Verifies that each imported file exists, and rereads the tags that were invalidated. */
export async function rescanImports(job: ScanJob): Promise<void> {
  // Rows are read before files, so a concurrent import cannot appear as a row without a file.
  const tracks = await selectImportedTracks(job.database);
  const storedPaths = new Set((await job.source.listDirectory(SOURCE_ROOT)).map(getStoragePath));
  const presentTracks = tracks.filter((track) => storedPaths.has(getStoragePath(track)));
  const absentTracks = tracks.filter((track) => !storedPaths.has(getStoragePath(track)));
  const getIds = (identities: TrackIdentity[]): string[] => identities.map((track) => track.id);

  await job.trackWriter.setMissing(
    getIds(absentTracks.filter((track) => !track.isAbsentFromSource)),
    true,
  );
  await job.trackWriter.setMissing(
    getIds(presentTracks.filter((track) => track.isAbsentFromSource)),
    false,
  );

  for (const stored of presentTracks.filter((track) => track.sidecarSignature === null)) {
    const audio = createImportedEntry(stored.path, getStoragePath(stored), stored.fileSize);
    const [track] = await readTracks(job, [{ audio, lyrics: null, cover: null }]);
    if (track) await saveRereadImport(job, stored.id, track);
  }
}
