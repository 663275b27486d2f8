import { UNKNOWN_ARTIST } from '../../library';
import { groupByKey } from '../../scheduling';
import type { AudioTags } from '../../tags';
import { createNameKey } from '../../text';
import type { Credit } from './ScannedFile';

/** A comma, an ampersand or a bare slash can be part of a name: "Ana & Bo", "On/Off". */
const LIST_SEPARATOR = /;| \/ /;
/** Matches the guests of "Ana feat. Bo" and "Ana (ft. Bo)". */
const GUEST_CLAUSE = /[\s([]+(?:feat\.|ft\.|featuring\s)([^;)\]]*)[)\]]?/gi;
/** In a title, only brackets tell a guest from "10 ft. Tall". */
const TITLE_GUEST_CLAUSE = /[([](?:feat\.|ft\.|featuring\s)([^)\]]*)/gi;

/** Splits each of `values` into names, and keeps the first spelling of each. */
export function splitNames(values: readonly string[]): string[] {
  const names = values
    .flatMap((value) => value.split(LIST_SEPARATOR))
    .map((name) => name.trim())
    .filter((name) => name !== '');
  return [...groupByKey(names, createNameKey).values()].flatMap((spellings) =>
    spellings.slice(0, 1),
  );
}

function splitArtistNames(values: readonly string[]): string[] {
  return splitNames(values.map((value) => value.replace(GUEST_CLAUSE, ';$1;')));
}

function findGuests(text: string | null, clause: RegExp): string[] {
  return [...(text ?? '').matchAll(clause)].map(([, guests = '']) => guests);
}

/** A sort tag such as "Marlow, Ana & Bo" is used only when it splits as `values` do. */
function createCredits(
  role: Credit['role'],
  values: readonly string[],
  sortTag: string | null,
  guests: readonly string[] = [],
): Credit[] {
  const sortNames = splitArtistNames([sortTag ?? '']);
  const hasSortNames = sortNames.length === splitArtistNames(values).length;
  return splitArtistNames([...values, ...guests]).map((name, position) => ({
    role,
    position,
    artistKey: createNameKey(name),
    name,
    sortName: hasSortNames ? (sortNames[position] ?? null) : null,
  }));
}

/** ID3v2.3 has no lists, so a tagger writes the ARTISTS of "Ana & Bo" as "Ana/Bo". */
function listArtistValues({ artist, artists }: AudioTags): string[] {
  const [value = ''] = artists;
  if (artist === null || artists.length > 1 || !value.includes('/')) return artists;
  // With a slash in a name, the value cannot be split.
  return artist.includes('/') ? [artist] : value.split('/');
}

/** The first credit is the track's primary artist. */
export function listCredits(tags: AudioTags): Credit[] {
  const values = listArtistValues(tags);
  const artists = splitArtistNames(values).length > 0 ? values : [UNKNOWN_ARTIST];
  const guests = [
    ...findGuests(tags.artist, GUEST_CLAUSE),
    ...findGuests(tags.title, TITLE_GUEST_CLAUSE),
  ];
  return [
    ...createCredits('artist', artists, tags.artistSort, guests),
    ...createCredits(
      'albumArtist',
      tags.albumTitle === null ? [] : tags.albumArtists,
      tags.albumArtistSort,
    ),
    ...createCredits('composer', tags.composers, tags.composerSort),
  ];
}
