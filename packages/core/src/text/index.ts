export { decodeText, type LegacyTagEncoding } from './decodeText';
export {
  getBaseName,
  getExtension,
  getFileName,
  getParentPath,
  isPathWithin,
  joinPath,
} from './filePaths';
export {
  createSearchKey,
  createSortKey,
  filterBySearchText,
  normalizeText,
  splitSearchTerms,
} from './textKeys';
export { getDisplayHost, parseHttpUrl } from './urls';
