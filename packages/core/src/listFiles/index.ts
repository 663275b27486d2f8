export { formatM3u } from './formatM3u';
export { isNote } from './isNote';
export { MAX_LIST_BYTES, type ListEntry } from './ListFile';
export {
  detectListFormat,
  isListFileName,
  parseListFile,
  type ListErrorCodes,
} from './parseListFile';
