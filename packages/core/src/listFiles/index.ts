export { detectListFormat, parseListFile, type ListErrorCodes } from './parseListFile';
