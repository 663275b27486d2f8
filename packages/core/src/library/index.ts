export {
  UNKNOWN_ALBUM,
  VARIOUS_ARTISTS,
  type Album,
  type AlbumDetail,
  type AlbumEdition,
  type AlbumPart,
} from './albums/Album';
export type { ArtistDetail, ArtistSummary } from './artists/Artist';
export { createLibraryService, type LibraryService } from './libraryService';
export { DEFAULT_LIST_QUERY, type ListQuery } from './ListQuery';
export {
  UNKNOWN_ARTIST,
  type SourceType,
  type Track,
  type TrackSummary,
  type TrackTotals,
} from './tracks/Track';
export { TRACK_TOTALS_COLUMNS } from './tracks/trackListRepository';
export {
  filterTrackIdsByLocation,
  selectTrackIdsByLocation,
} from './tracks/trackLocationRepository';
export {
  buildSubtreeCondition,
  parseTrackSummary,
  selectTrack,
  selectTrackSummaries,
  TRACK_SUMMARY_COLUMNS,
} from './tracks/trackRepository';
