export { UNKNOWN_ALBUM, VARIOUS_ARTISTS, type Album, type AlbumDetail } from './albums/Album';
export { ALBUM_COLUMNS, defineAlbumList, defineAlbumTrackList } from './albums/albumRepository';
export { getWork, splitNumberedMovement, type WorkTags } from './albums/works';
export type { ArtistDetail, ArtistProfile, ArtistSummary } from './artists/Artist';
export {
  buildArtistTrackSelect,
  defineArtistList,
  selectListArtists,
} from './artists/artistRepository';
export type { Category, CategoryDetail, CategoryKind, CategorySchema } from './categories/Category';
export { defineCategoryList, selectListCategories } from './categories/categoryRepository';
export { createCategoryService, type CategoryService } from './categories/categoryService';
export { buildComposerCondition, COMPOSER_SCHEMA, hasComposers } from './categories/composers';
export { buildGenreCondition, GENRE_SCHEMA } from './categories/genres';
export type {
  DirectoryChild,
  DirectoryDetail,
  DirectoryEntry,
  DirectoryLocation,
  DirectorySource,
  DirectorySummary,
  TopDirectory,
} from './directories/Directory';
export {
  buildSubtreeCondition,
  FILES_WITH_TRACKS,
  selectTracksByPath,
  type DirectoryTotals,
} from './directories/directoryRepository';
export { createDirectoryService, type DirectoryService } from './directories/directoryService';
export { createLibraryService, type LibraryService } from './libraryService';
export { DEFAULT_LIST_QUERY, type ListQuery } from './ListQuery';
export { IS_AUDIOBOOK, selectAudiobookIds } from './recordings/audiobooks';
export {
  findChapterIndex,
  getChapterEndMs,
  DEFAULT_RECORDING,
  type Recording,
} from './recordings/Recording';
export {
  selectIsAudiobook,
  selectRecording,
  selectResumePosition,
  updateResumePosition,
} from './recordings/recordingRepository';
export { selectRankedRows, type MatchList } from './search/rankedList';
export { rankName } from './search/rankName';
export {
  countListedTracks,
  UNKNOWN_ARTIST,
  type Track,
  type TrackFile,
  type TrackLocation,
  type TrackSummary,
  type TrackTotals,
} from './tracks/Track';
export {
  buildListedTrackCondition,
  countTracks,
  defineTrackList,
  selectListTrackReferences,
  TRACK_TOTALS_COLUMNS,
} from './tracks/trackListRepository';
export {
  filterTrackIdsByLocation,
  selectTrackIdsByLocation,
} from './tracks/trackLocationRepository';
export { selectTrack, selectTrackFiles, selectTrackSummaries } from './tracks/trackRepository';
