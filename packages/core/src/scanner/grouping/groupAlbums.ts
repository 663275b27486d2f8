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

type CanJoin = (album: readonly AlbumPart[], parts: readonly AlbumPart[]) => boolean;

function findAlbumArtistTag(parts: readonly AlbumPart[]): string | null {
  return parts.find(({ albumArtistKey }) => albumArtistKey !== null)?.albumArtistKey ?? null;
}

export function getAlbumArtistKey(parts: readonly AlbumPart[]): string {
  const artistKey = parts[0]?.artistKey ?? '';
  const isVarious = parts.some((part) => part.isCompilation || part.artistKey !== artistKey);
  return findAlbumArtistTag(parts) ?? (isVarious ? VARIOUS_ARTISTS_KEY : artistKey);
}

function haveCollision(
  first: readonly AlbumPart[],
  second: readonly AlbumPart[],
  field: 'trackNumbers' | 'unnumberedTitles',
): boolean {
  const positions = new Set(second.flatMap((part) => part[field]));
  return first.some((part) => part[field].some((position) => positions.has(position)));
}

const canJoinWithinDirectory: CanJoin = (album, parts) =>
  areCompatible(findAlbumArtistTag(album), findAlbumArtistTag(parts)) &&
  !haveCollision(album, parts, 'trackNumbers');

const canJoinAcrossDirectories: CanJoin = (album, parts) =>
  !haveCollision(album, parts, 'trackNumbers') && !haveCollision(album, parts, 'unnumberedTitles');

/** Adds each of `groups` to an earlier one that it can join, preferably of its artist or its year. */
function joinGroups<Part extends AlbumPart>(groups: readonly Part[][], canJoin: CanJoin): Part[][] {
  const albums: Part[][] = [];
  for (const parts of groups) {
    const candidates = albums.filter((album) => canJoin(album, parts));
    const target =
      candidates.find(
        ([first]) => first?.year === parts[0]?.year && first?.artistKey === parts[0]?.artistKey,
      ) ??
      candidates.find(([first]) => first?.artistKey === parts[0]?.artistKey) ??
      candidates.find(([first]) => first?.year === parts[0]?.year) ??
      candidates[0];
    if (target) target.push(...parts);
    else albums.push([...parts]);
  }
  return albums;
}

/** Directories that hold files of one track, as on the phone and on a server, count as one. */
function groupByDirectory<Part extends AlbumPart>(parts: readonly Part[]): Part[][] {
  const links = createKeyLinks();
  for (const part of parts) links.linkKeys(part.albumDirectories);
  return [...groupByKey(parts, (part) => links.findRoot(part.albumDirectories[0] ?? '')).values()];
}

function groupWithinDirectory<Part extends AlbumPart>(parts: readonly Part[]): Part[][] {
  const groups = groupByKey(parts, (part) =>
    [part.albumArtistKey ?? part.artistKey, part.year].join('\n'),
  );
  const isUntagged = (group: Part[]): number => Number(findAlbumArtistTag(group) === null);
  const taggedFirst = [...groups.values()].sort(
    (first, second) => isUntagged(first) - isUntagged(second),
  );
  return joinGroups(taggedFirst, canJoinWithinDirectory);
}

/** Divides `parts`, which have one album title and are ordered oldest first, into albums. */
export function groupAlbums<Part extends AlbumPart>(parts: readonly Part[]): Part[][] {
  const directoryAlbums = groupByDirectory(parts).flatMap(groupWithinDirectory);
  return [...groupByKey(directoryAlbums, getAlbumArtistKey).values()].flatMap((groups) =>
    joinGroups(groups, canJoinAcrossDirectories),
  );
}
