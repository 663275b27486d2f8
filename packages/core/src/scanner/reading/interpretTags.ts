import { UNKNOWN_ALBUM, UNKNOWN_ARTIST } from '../../library';
import { parseDiscLabel, type LibrarySource, type TrackFiles } from '../../sources';
import { WHOLE_FILE, type AudioTags } from '../../tags';
import {
  createSearchKey,
  createSearchSignature,
  createSortKey,
  getBaseName,
  getFileName,
  getFormatName,
  getParentPath,
  joinPath,
  normalizeText,
  padNumbers,
} from '../../text';
import type { FileIdentity } from '../matching/FileIdentity';
import { listCredits, splitNames } from './credits';
import type { ScannedFile } from './ScannedFile';

const TRACK_NUMBER_LENGTH = 4;
/** Sorts after every track number and record side. */
const UNNUMBERED_POSITION = '~';
/** Rippers also write these values as tags, where they identify no track. */
const FALLBACK_KEYS = ['', UNKNOWN_ARTIST, UNKNOWN_ALBUM].map(normalizeText);

type FileLocation = Pick<FileIdentity, 'sourceId' | 'directoryPath' | 'path'>;

type InterpretedTags = Pick<
  ScannedFile,
  'track' | 'tagKey' | 'albumTitleKey' | 'albumDirectory' | 'discNo' | 'trackNo'
>;

/** "Tide (Disc 2)" is a disc of the album "Tide". */
export function getAlbumName(albumTitle: string): string {
  const albumName = parseDiscLabel(albumTitle)?.albumName ?? '';
  return albumName === '' ? albumTitle : albumName;
}

/** The key of an Unknown Album starts with a line break, which no normalized title contains. */
export function isUnknownAlbumKey(albumKey: string): boolean {
  return albumKey.startsWith('\n');
}

/** Gives "Tide" for each of "Tide", "Tide/CD1" and "Tide (Disc 2)". */
function getAlbumPath(directoryPath: string): string {
  const albumName = parseDiscLabel(getFileName(directoryPath))?.albumName;
  if (albumName === undefined) return directoryPath;
  const parentPath = getParentPath(directoryPath);
  return albumName === '' ? parentPath : joinPath(parentPath, albumName);
}

/** Orders by disc, then side and track number, then path. A tab sorts "A/x" before "A B/x". */
function createAlbumOrderKey(
  discNo: number | null,
  { trackSide, trackNo }: AudioTags,
  path: string,
): string {
  const padNumber = (value: number): string => String(value).padStart(TRACK_NUMBER_LENGTH, '0');
  const position = trackNo === null ? UNNUMBERED_POSITION : (trackSide ?? '') + padNumber(trackNo);
  return padNumber(discNo ?? 1) + position + padNumbers(normalizeText(path)).replaceAll('/', '\t');
}

function getDiscNumber(directoryPath: string, tags: AudioTags): number | null {
  // Rippers often tag every disc as disc 1, so a label takes precedence.
  const label = parseDiscLabel(getFileName(directoryPath)) ?? parseDiscLabel(tags.albumTitle ?? '');
  return label?.discNo ?? tags.discNo;
}

export function createTagKey({
  title,
  artist,
  albumTitle,
}: Pick<AudioTags, 'title' | 'artist' | 'albumTitle'>): string | null {
  const keys = [title, artist, albumTitle].map((tag) => normalizeText(tag ?? ''));
  return keys.some((key) => FALLBACK_KEYS.includes(key)) ? null : keys.join('\n');
}

/** Applies the tag fallbacks and derives the keys for matching, grouping, sorting and search. */
export function interpretTags(file: FileLocation, tags: AudioTags): InterpretedTags {
  const { albumTitle, trackNo } = tags;
  const title = tags.title ?? getBaseName(file.path).normalize('NFC');
  const credits = listCredits(tags);
  const { artistKey = '', name: artistName = '', sortName = null } = credits[0] ?? {};
  const genres = splitNames(tags.genres);
  const discNo = getDiscNumber(file.directoryPath, tags);
  const albumTitleKey = albumTitle === null ? null : normalizeText(getAlbumName(albumTitle));
  const tagKey = createTagKey(tags);
  const pathNames =
    tagKey === null ? [...getParentPath(file.path).split('/'), getBaseName(file.path)] : [];
  const searchKey = createSearchKey([
    title,
    tags.artist,
    albumTitle,
    ...credits.map(({ name }) => name),
    ...genres,
    tags.work,
    tags.titleSort,
    tags.artistSort,
    ...pathNames,
  ]);

  const columns = {
    title,
    artist: tags.artist ?? UNKNOWN_ARTIST,
    artistKey,
    albumTitle: albumTitle ?? UNKNOWN_ALBUM,
    albumKey: albumTitleKey ?? `\n${artistKey}`,
    albumArtist: albumTitle === null ? null : tags.albumArtist,
    albumArtistKey: credits.find(({ role }) => role === 'albumArtist')?.artistKey ?? null,
    albumSort: tags.albumSort,
    isCompilation: tags.isCompilation,
    discNo,
    trackNo,
    trackSide: tags.trackSide,
    year: tags.year,
    genre: tags.genres.join(', ') || null,
    composer: tags.composers.join(', ') || null,
    work: tags.work,
    movement: tags.movement,
    titleSortKey: createSortKey(tags.titleSort ?? title),
    artistSortKey: createSortKey(sortName ?? artistName),
    albumOrderKey: createAlbumOrderKey(discNo, tags, file.path),
    searchKey,
    searchSignature: createSearchSignature(searchKey.split(' ')),
  };
  return {
    track: { columns, credits, genres },
    tagKey,
    albumTitleKey,
    albumDirectory:
      albumTitle === null ? '' : `${file.sourceId}/${getAlbumPath(file.directoryPath)}`,
    discNo,
    trackNo,
  };
}

/** Describes the file without its artwork and lyrics. */
export function describeFile(
  { sourceId, sourceType }: Pick<LibrarySource, 'sourceId' | 'sourceType'>,
  { audio, directoryPath }: Pick<TrackFiles, 'audio' | 'directoryPath'>,
  tags: AudioTags,
  contentHash: string,
): ScannedFile {
  const { path, documentId, size: fileSize, modifiedAt } = audio;
  const { audioKey, durationMs, codec, sampleRate, bitDepth } = tags;
  const { trackGainDb, trackPeak, albumGainDb, albumPeak } = tags;
  return {
    ...interpretTags({ sourceId, directoryPath, path }, tags),
    sourceId,
    sourceType,
    directoryPath,
    path,
    documentId,
    fileSize,
    modifiedAt,
    contentHash,
    audioKey,
    durationMs,
    ...WHOLE_FILE,
    isInLibrary: true,
    stream: { format: getFormatName(audio.name, tags.format), codec, sampleRate, bitDepth },
    loudness: { trackGainDb, trackPeak, albumGainDb, albumPeak },
    chapters: tags.chapters,
    sidecarSignature: null,
    checksum: 0,
    artworkPath: null,
    artistImagePath: null,
    lyricsText: null,
    usedSidecars: [],
    hasUnreadSheet: false,
  };
}
