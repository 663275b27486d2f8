import type { Track } from '../../library';

type UserOrDerivedField = 'id' | 'albumId' | 'localCopyPath' | 'missing' | 'isFavorite' | 'addedAt';

/** Everything that a scan learns from one file, before the file is matched with a track id. */
export interface ScannedTrack extends Omit<Track, UserOrDerivedField> {
  directoryPath: string;
  /** Names, sizes and times of the lyrics and cover files beside the track. Null forces a reread. */
  sidecarSignature: string | null;
  /** Normalized title, artist and album tags; null when any of them is a fallback. */
  tagKey: string | null;
  /** Tracks with equal keys form one album, or several editions of it. */
  albumKey: string;
  /** The directory that separates editions. Empty where editions do not apply. */
  albumDirectory: string;
  isCompilation: boolean;
  trackGainDb: number | null;
  trackPeak: number | null;
  albumGainDb: number | null;
  albumPeak: number | null;
  titleSortKey: string;
  artistSortKey: string;
  searchKey: string;
}

/** The stored fields that a scan compares with a file. */
export type TrackIdentity = {
  id: string;
  /** Like `Track.missing`, but also true for a track that has a downloaded copy. */
  isAbsentFromSource: boolean;
  /** True for a download whose file left the server. Another file at its path must not replace it. */
  isOnlyCopy: boolean;
} & Pick<
  ScannedTrack,
  | 'path'
  | 'documentId'
  | 'fileSize'
  | 'modifiedAt'
  | 'contentHash'
  | 'sidecarSignature'
  | 'tagKey'
  | 'isInLibrary'
>;

export interface TrackWrite {
  /** The track to update; null inserts a new one. */
  trackId: string | null;
  track: ScannedTrack;
}
