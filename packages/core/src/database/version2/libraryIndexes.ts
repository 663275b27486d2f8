const ALBUM_ORDER = 'albumTitle, albumOrderKey';
const LOCATION = 'sourceType, localCopyPath';
const SEARCH = 'searchSignature, searchKey';

/**
 * One index per list order. Each track index ends with the columns that its list filters or sums,
 * so that a search, a count or a jump to a distant page reads no table row.
 */
export const LIBRARY_INDEXES = [
  `CREATE INDEX tracksInTitleOrder ON tracks (isInLibrary, titleSortKey, ${SEARCH}, ${LOCATION})`,
  `CREATE INDEX tracksInArtistOrder
    ON tracks (isInLibrary, artistSortKey, year DESC, ${ALBUM_ORDER}, ${SEARCH}, ${LOCATION})`,
  `CREATE INDEX tracksInYearOrder
    ON tracks (isInLibrary, year DESC, ${ALBUM_ORDER}, ${SEARCH}, ${LOCATION})`,
  `CREATE INDEX tracksInAddedOrder
    ON tracks (isInLibrary, addedAt DESC, albumTitle, albumId, albumOrderKey, ${SEARCH}, ${LOCATION})`,
  `CREATE INDEX tracksInPlayOrder
    ON tracks (isInLibrary, playSortKey DESC, titleSortKey, ${SEARCH}, ${LOCATION})`,
  'CREATE INDEX playedTracksOfArtist ON tracks (artistKey, playSortKey) WHERE playSortKey > 0',
  `CREATE INDEX tracksOfAlbum
    ON tracks (albumId, isInLibrary, COALESCE(discNo, 1), albumOrderKey,
      discNo, artistKey, durationMs, format, ${LOCATION})`,
  `CREATE INDEX tracksOfArtist
    ON tracks (artistKey, isInLibrary, year DESC, ${ALBUM_ORDER}, albumId, durationMs, ${LOCATION})`,
  `CREATE INDEX tracksByLocation ON tracks (isInLibrary, ${LOCATION})`,
  'CREATE INDEX favoriteTracks ON tracks (isFavorite, titleSortKey, id) WHERE isFavorite = 1',
  'CREATE INDEX albumsInTitleOrder ON albums (titleSortKey, artistSortKey, id, searchKey)',
  'CREATE INDEX albumsInArtistOrder ON albums (artistSortKey, year DESC, titleSortKey, id, searchKey)',
  'CREATE INDEX albumsInYearOrder ON albums (year DESC, titleSortKey, id, searchKey)',
  'CREATE INDEX albumsInAddedOrder ON albums (addedAt DESC, titleSortKey, id, searchKey)',
  'CREATE INDEX albumsInPlayOrder ON albums (playCount DESC, titleSortKey, id, searchKey)',
  'CREATE INDEX favoriteAlbums ON albums (isFavorite, titleSortKey) WHERE isFavorite = 1',
  'CREATE INDEX favoriteArtists ON artists (isFavorite, sortKey, artistKey) WHERE isFavorite = 1',
  'CREATE INDEX artistsInPlayOrder ON artists (playCount DESC, sortKey, artistKey, searchKey)',
  'CREATE INDEX artistsInNameOrder ON artists (sortKey, artistKey, searchKey)',
];

/** Builds a track index like those above, for an order that few libraries need. */
export function buildTrackOrderIndex(name: string, orderTerms: readonly string[]): string {
  return `CREATE INDEX IF NOT EXISTS ${name}
    ON tracks (isInLibrary, ${orderTerms.join(', ')}, ${SEARCH}, ${LOCATION})`;
}
