export { UNKNOWN_ALBUM, VARIOUS_ARTISTS, type Album, type AlbumDetail } from './albums/Album';
export type { ArtistDetail, ArtistSummary } from './artists/Artist';
export { createCategoryService, type CategoryService } from './categories/categoryService';
export { COMPOSER_SCHEMA } from './categories/composers';
export { GENRE_SCHEMA } from './categories/genres';
export {
  buildSubtreeCondition,
  FILES_WITH_TRACKS,
  selectTracksByPath,
  type DirectoryTotals,
} from './directories/directoryRepository';
export { createDirectoryService, type DirectoryService } from './directories/directoryService';
export { createLibraryService, type LibraryService } from './libraryService';
export { DEFAULT_LIST_QUERY, type ListQuery } from './ListQuery';
export {
  UNKNOWN_ARTIST,
  type Track,
  type TrackFile,
  type TrackLocation,
  type TrackSummary,
  type TrackTotals,
} from './tracks/Track';
export { TRACK_TOTALS_COLUMNS } from './tracks/trackListRepository';
export {
  filterTrackIdsByLocation,
  selectTrackIdsByLocation,
} from './tracks/trackLocationRepository';
export { selectTrack, selectTrackFiles, selectTrackSummaries } from './tracks/trackRepository';
