export { getFormatName, isAudioFileName } from './audioFileNames';
export { decodeText, LEGACY_ENCODINGS, type LegacyTagEncoding } from './decodeText';
export {
  getBaseName,
  getExtension,
  getFileName,
  getParentPath,
  isPathWithin,
  joinPath,
} from './filePaths';
export { createSearchKey, filterBySearchText, splitSearchTerms } from './searchKeys';
export { createSearchSignature } from './searchSignature';
export { createNameKey, createSortKey, normalizeText, padNumbers } from './textKeys';
export {
  getMatchedTimeMs,
  hasTimestamps,
  LEADING_TIMESTAMP,
  LRC_TIME,
  parseLeadingTimesMs,
  splitLines,
} from './timedLines';
export { getDisplayHost, parseHttpUrl } from './urls';
