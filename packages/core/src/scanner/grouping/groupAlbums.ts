import { createKeyLinks, groupByKey } from '../../scheduling';
import { areCompatible } from '../matching/FileIdentity';
import { VARIOUS_ARTISTS_KEY } from './nameUpdates';

/** Tracks with one album title that agree in every field that decides their album. */
export interface AlbumPart {
  /** One per file of each track. */
  albumDirectories: string[];
  /** Null without an album artist tag. */
  albumArtistKey: string | null;
  /** The primary artist. */
  artistKey: string;
  year: number | null;
  isCompilation: boolean;
  /** The disc and track number of each numbered track. */
  trackNumbers: string[];
  /** The disc and title of each other track. */
  unnumberedTitles: string[];
}

/** Parts that belong together, with the values that decide whether other parts can join them. */
interface PartGroup<Part = AlbumPart> {
  parts: Part[];
  albumArtistKey: string | null;
  trackNumbers: Set<string>;
  unnumberedTitles: Set<string>;
}

type CanJoin = (album: PartGroup, part: AlbumPart) => boolean;

function findAlbumArtistTag(parts: readonly AlbumPart[]): string | null {
  return parts.find(({ albumArtistKey }) => albumArtistKey !== null)?.albumArtistKey ?? null;
}

export function getAlbumArtistKey(parts: readonly AlbumPart[]): string {
  const artistKey = parts[0]?.artistKey ?? '';
  const isVarious = parts.some((part) => part.isCompilation || part.artistKey !== artistKey);
  return findAlbumArtistTag(parts) ?? (isVarious ? VARIOUS_ARTISTS_KEY : artistKey);
}

const canJoinWithinDirectory: CanJoin = (album, part) =>
  areCompatible(album.albumArtistKey, part.albumArtistKey) &&
  !part.trackNumbers.some((trackNumber) => album.trackNumbers.has(trackNumber));

const canJoinAcrossDirectories: CanJoin = (album, part) =>
  canJoinWithinDirectory(album, part) &&
  !part.unnumberedTitles.some((title) => album.unnumberedTitles.has(title));

function addPart<Part extends AlbumPart>(album: PartGroup<Part>, part: Part): void {
  album.parts.push(part);
  album.albumArtistKey ??= part.albumArtistKey;
  for (const trackNumber of part.trackNumbers) album.trackNumbers.add(trackNumber);
  for (const title of part.unnumberedTitles) album.unnumberedTitles.add(title);
}

/** Adds each of `groups` to an earlier one that it can join, preferably of its artist or its year. */
function joinGroups<Part extends AlbumPart>(groups: Iterable<Part[]>, canJoin: CanJoin): Part[][] {
  const albums: PartGroup<Part>[] = [];
  for (const parts of groups) {
    const hasArtist = (album: PartGroup): boolean =>
      album.parts[0]?.artistKey === parts[0]?.artistKey;
    const hasYear = (album: PartGroup): boolean => album.parts[0]?.year === parts[0]?.year;
    const candidates = albums.filter((album) => parts.every((part) => canJoin(album, part)));
    const target: PartGroup<Part> = candidates.find(
      (album) => hasArtist(album) && hasYear(album),
    ) ??
      candidates.find(hasArtist) ??
      candidates.find(hasYear) ??
      candidates[0] ?? {
        parts: [],
        albumArtistKey: null,
        trackNumbers: new Set(),
        unnumberedTitles: new Set(),
      };
    if (candidates.length === 0) albums.push(target);
    for (const part of parts) addPart(target, part);
  }
  return albums.map(({ parts }) => parts);
}

/** Directories that hold files of one track, as on the phone and on a server, count as one. */
function groupByDirectory<Part extends AlbumPart>(parts: readonly Part[]): Part[][] {
  const links = createKeyLinks();
  for (const part of parts) links.linkKeys(part.albumDirectories);
  return [...groupByKey(parts, (part) => links.findRoot(part.albumDirectories[0] ?? '')).values()];
}

/** An artist's own tracks are joined first, so that they fill no gap in another artist's album. */
function groupWithinDirectory<Part extends AlbumPart>(parts: readonly Part[]): Part[][] {
  const partsByArtist = groupByKey(parts, (part) => part.albumArtistKey ?? part.artistKey);
  const groups = [...partsByArtist.values()].flatMap((artistParts) =>
    joinGroups(groupByKey(artistParts, ({ year }) => year).values(), canJoinWithinDirectory),
  );
  const isUntagged = (group: Part[]): number => Number(findAlbumArtistTag(group) === null);
  const taggedFirst = groups.sort((first, second) => isUntagged(first) - isUntagged(second));
  return joinGroups(taggedFirst, canJoinWithinDirectory);
}

/** Divides `parts`, which have one album title and are ordered oldest first, into albums. */
export function groupAlbums<Part extends AlbumPart>(parts: readonly Part[]): Part[][] {
  const directoryAlbums = groupByDirectory(parts).flatMap(groupWithinDirectory);
  return [...groupByKey(directoryAlbums, getAlbumArtistKey).values()].flatMap((groups) =>
    joinGroups(groups, canJoinAcrossDirectories),
  );
}
