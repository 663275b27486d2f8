/** One index per sort order of the library tabs. */
export const LIBRARY_INDEXES = [
  'CREATE INDEX tracksInTitleOrder ON tracks (isInLibrary, titleSortKey)',
];
