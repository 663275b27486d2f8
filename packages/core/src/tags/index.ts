export { getFormatName, isAudioFileName } from './audioFormats';
export { EMPTY_TAGS, type AudioTags } from './AudioTags';
export { computeContentHash, HEAD_BYTES } from './contentHash';
export { readTags } from './readTags';
export { MAX_ARTWORK_BYTES, MAX_LYRICS_BYTES } from './tagLimits';
