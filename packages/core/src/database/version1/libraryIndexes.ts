const ALBUM_ORDER = 'albumTitle, discNo, trackNo, titleSortKey';
const LOCATION = 'sourceType, localCopyPath';

/**
 * One index per list order. Each track index ends with the columns that its list filters or sums,
 * so that a search, a count or a jump to a distant page reads no table row.
 */
export const LIBRARY_INDEXES = [
  `CREATE INDEX songsInTitleOrder ON tracks (isInLibrary, titleSortKey, searchKey, ${LOCATION})`,
  `CREATE INDEX songsInArtistOrder
     ON tracks (isInLibrary, artistSortKey, year DESC, ${ALBUM_ORDER}, searchKey, ${LOCATION})`,
  `CREATE INDEX songsInYearOrder
     ON tracks (isInLibrary, year DESC, ${ALBUM_ORDER}, searchKey, ${LOCATION})`,
  `CREATE INDEX songsInAddedOrder
     ON tracks (isInLibrary, addedAt DESC, ${ALBUM_ORDER}, searchKey, ${LOCATION})`,
  `CREATE INDEX songsOfAlbum
     ON tracks (albumId, isInLibrary, COALESCE(discNo, 1), trackNo IS NULL, trackNo, titleSortKey,
       discNo, artistKey, durationMs, format, ${LOCATION})`,
  `CREATE INDEX songsOfArtist
     ON tracks (artistKey, isInLibrary, year DESC, ${ALBUM_ORDER}, albumId, durationMs, ${LOCATION})`,
  `CREATE INDEX songsByLocation ON tracks (isInLibrary, ${LOCATION})`,
  'CREATE INDEX favoriteSongs ON tracks (isFavorite, titleSortKey, id) WHERE isFavorite = 1',
  'CREATE INDEX albumsInTitleOrder ON albums (titleSortKey, artistSortKey, id, searchKey)',
  'CREATE INDEX albumsInArtistOrder ON albums (artistSortKey, year DESC, titleSortKey, id, searchKey)',
  'CREATE INDEX albumsInYearOrder ON albums (year DESC, titleSortKey, id, searchKey)',
  'CREATE INDEX albumsInAddedOrder ON albums (addedAt DESC, titleSortKey, id, searchKey)',
  'CREATE INDEX artistsInNameOrder ON artists (sortKey, artistKey)',
];
