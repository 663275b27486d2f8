export type StationKind = 'hls' | 'http' | 'unknown';

export interface Station {
  id: string;
  name: string;
  url: string;
  kind: StationKind;
  isFavorite: boolean;
  addedAt: string;
}

/** A validated station that has no id yet. */
export interface StationDraft {
  name: string;
  /** As entered, without surrounding spaces and the password. */
  url: string;
  /** As written in the entered URL, so it can be percent-encoded. */
  password: string | null;
  /** Equal for two stations that are duplicates. */
  urlKey: string;
  host: string;
  searchKey: string;
  kind: StationKind;
  /** True when `url` serves an HLS, M3U or PLS playlist instead of audio. */
  isPlaylist: boolean;
}

export type StreamFormat = Pick<StationDraft, 'kind' | 'isPlaylist'>;
