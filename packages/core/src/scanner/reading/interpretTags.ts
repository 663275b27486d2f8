import { UNKNOWN_ALBUM, UNKNOWN_ARTIST, VARIOUS_ARTISTS } from '../../library';
import { getDirectoryDiscNumber, type LibrarySource, type SourceEntry } from '../../sources';
import { getFormatName, type AudioTags } from '../../tags';
import {
  createSearchKey,
  createSortKey,
  getBaseName,
  getParentPath,
  normalizeText,
} from '../../text';
import type { ScannedTrack } from './ScannedTrack';

type FieldFromOtherReads =
  'contentHash' | 'sidecarSignature' | 'artworkPath' | 'lyricsText' | 'lyricsTimed' | 'isInLibrary';

function joinKey(...parts: string[]): string {
  return parts.map(normalizeText).join('\n');
}

function getAlbumGrouping(
  source: LibrarySource,
  tags: AudioTags,
  albumPath: string,
): Pick<ScannedTrack, 'albumKey' | 'albumDirectory'> {
  const artist = tags.artist ?? UNKNOWN_ARTIST;
  if (tags.albumTitle === null) return { albumKey: joinKey('', artist), albumDirectory: '' };

  const albumArtist = tags.albumArtist ?? (tags.isCompilation ? VARIOUS_ARTISTS : null);
  if (source.sourceId === null) {
    return { albumKey: joinKey(tags.albumTitle, albumArtist ?? artist), albumDirectory: '' };
  }
  const albumDirectory = `${source.sourceId}/${albumPath}`;
  return { albumKey: joinKey(tags.albumTitle, albumArtist ?? albumDirectory), albumDirectory };
}

/** Applies the tag fallbacks and derives the keys for grouping, sorting and search. */
export function interpretTags(
  source: LibrarySource,
  file: SourceEntry,
  tags: AudioTags,
): Omit<ScannedTrack, FieldFromOtherReads> {
  const title = tags.title ?? getBaseName(file.name).normalize('NFC');
  const artist = tags.artist ?? UNKNOWN_ARTIST;
  const directoryPath = getParentPath(file.path);
  const directoryDiscNo = getDirectoryDiscNumber(directoryPath);
  const albumPath = directoryDiscNo === null ? directoryPath : getParentPath(directoryPath);

  return {
    sourceType: source.sourceType,
    sourceId: source.sourceId,
    path: file.path,
    directoryPath,
    documentId: file.documentId,
    fileSize: file.size,
    modifiedAt: file.modifiedAt,
    title,
    artist,
    albumTitle: tags.albumTitle ?? UNKNOWN_ALBUM,
    albumArtist: tags.albumTitle === null ? null : tags.albumArtist,
    isCompilation: tags.isCompilation,
    trackNo: tags.trackNo,
    // Rippers often tag every disc as disc 1, so the directory name takes precedence.
    discNo: directoryDiscNo ?? tags.discNo,
    year: tags.year,
    genre: tags.genre,
    composer: tags.composer,
    durationMs: tags.durationMs,
    format: getFormatName(file.name, tags.format),
    codec: tags.codec,
    sampleRate: tags.sampleRate,
    bitDepth: tags.bitDepth,
    trackGainDb: tags.trackGainDb,
    trackPeak: tags.trackPeak,
    albumGainDb: tags.albumGainDb,
    albumPeak: tags.albumPeak,
    ...getAlbumGrouping(source, tags, albumPath),
    tagKey:
      tags.title && tags.artist && tags.albumTitle
        ? joinKey(tags.title, tags.artist, tags.albumTitle)
        : null,
    artistKey: normalizeText(artist),
    titleSortKey: createSortKey(title),
    artistSortKey: createSortKey(artist),
    searchKey: createSearchKey([title, artist, tags.albumTitle, tags.albumArtist]),
  };
}
