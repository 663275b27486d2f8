export { EMPTY_TAGS, type AudioTags } from './AudioTags';
export type { Chapter } from './chapters';
export { computeContentHash, HEAD_BYTES } from './contentHash';
export { MAX_CUE_SHEET_BYTES, type CueSheet } from './cue/CueSheet';
export {
  findSheetFile,
  getImageKey,
  isCueSheetName,
  listSheetImageKeys,
} from './cue/findSheetFile';
export { parseCueSheet } from './cue/parseCueSheet';
export {
  isImageSheet,
  splitImage,
  WHOLE_FILE,
  type FileTrack,
  type TrackRange,
} from './cue/splitImage';
export { readTags } from './readTags';
export { MAX_ARTWORK_BYTES, MAX_LYRICS_BYTES } from './tagLimits';
