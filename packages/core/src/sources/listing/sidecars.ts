import { createNameKey, getBaseName, getExtension } from '../../text';

/** Both lists are in order of preference. */
const LYRICS_EXTENSIONS = ['lrc', 'txt'];
const COVER_NAMES = [/^cover$/, /^folder$/, /^front$/, /^album$/, /^albumart/];

const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp'];
const ARTWORK_DIRECTORY_NAMES = ['artwork', 'covers', 'scans'];
const FRONT_NAME = /(?:^|[^a-z])front/;
const OTHER_IMAGE_NAME = /^(?:artist|back|booklet|cd|dis[ck]|inlay|tray)[\s\d_-]*$/;

interface NamedFile {
  name: string;
  size: number;
}

function getBaseNameKey(file: { name: string }): string {
  return createNameKey(getBaseName(file.name));
}

export function isImageFileName(name: string): boolean {
  return IMAGE_EXTENSIONS.includes(getExtension(name));
}

export function isLyricsFileName(name: string): boolean {
  return LYRICS_EXTENSIONS.includes(getExtension(name));
}

export function isArtworkDirectoryName(name: string): boolean {
  return ARTWORK_DIRECTORY_NAMES.includes(name.toLowerCase());
}

/** The returned function finds the lyrics file of an audio file among `files`, in any letter case. */
export function createLyricsLookup<File extends { name: string }>(
  files: readonly File[],
): (audioName: string) => File | null {
  const lyricsFiles = files.filter(({ name }) => isLyricsFileName(name));
  if (lyricsFiles.length === 0) return () => null;

  const filesByName = new Map(lyricsFiles.map((file) => [createNameKey(file.name), file]));
  return (name) =>
    LYRICS_EXTENSIONS.map((extension) =>
      filesByName.get(createNameKey(`${getBaseName(name)}.${extension}`)),
    ).find(Boolean) ?? null;
}

/**
 * The name decides among images of similar size. Windows leaves a thumbnail named Folder.jpg beside
 * the real cover, so an image under half the size of the largest is passed over.
 */
export function findNamedCover<File extends NamedFile>(images: readonly File[]): File | undefined {
  const largestFirst = [...images].sort((first, second) => second.size - first.size);
  const covers = COVER_NAMES.flatMap((pattern) =>
    largestFirst.filter((image) => pattern.test(getBaseNameKey(image))),
  );
  const maxSize = Math.max(...covers.map(({ size }) => size));
  return covers.find(({ size }) => 2 * size >= maxSize);
}

/** For a directory of scans, where a name such as "01 Front.jpg" is the only sign of the cover. */
export function findFrontScan<File extends NamedFile>(images: readonly File[]): File | undefined {
  return findNamedCover(images) ?? images.find((image) => FRONT_NAME.test(getBaseNameKey(image)));
}

/** Finds "Tide.jpg" or "Ana - Tide.jpg" for the album "Tide". */
export function findCoverNamedAfter<File extends NamedFile>(
  images: readonly File[],
  albumTitle: string | null,
): File | undefined {
  if (albumTitle === null) return undefined;
  const ending = ` - ${createNameKey(albumTitle)}`;
  return images.find((image) => ` - ${getBaseNameKey(image)}`.endsWith(ending));
}

/** Chooses the cover of the album `albumTitle` among the `images` of one directory. */
export function findCover<File extends NamedFile>(
  images: readonly File[],
  albumTitle: string | null,
): File | undefined {
  const candidates = images.filter((image) => !OTHER_IMAGE_NAME.test(getBaseNameKey(image)));
  return (
    findNamedCover(images) ??
    findCoverNamedAfter(images, albumTitle) ??
    (candidates.length === 1 ? candidates[0] : findFrontScan(candidates))
  );
}

export function findArtistImage<File extends NamedFile>(images: readonly File[]): File | undefined {
  return images.find((image) => getBaseNameKey(image) === 'artist');
}
