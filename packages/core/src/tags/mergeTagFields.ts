import { getArtist, type ITag } from 'music-metadata';
import type { TagFields } from './AudioTags';
import type { ParsedTag } from './ParsedTag';

/** Bounds years, track numbers and disc numbers. Taggers write 0 for "none". */
const MAX_ORDINAL = 9999;
/** An Opus gain is in 1/256 dB, relative to a level 5 dB below that of ReplayGain. */
const R128_STEPS_PER_DB = 256;
const R128_OFFSET_DB = 5;

const TRACK_NUMBER_IDS = ['TRACKNUMBER', 'TRCK', 'TRK', 'TRACK', 'WM/TRACKNUMBER', 'PART_NUMBER'];
/** Matches "B2", "A-1/8", and "B" for a side with one track. */
const RECORD_POSITION = /^\s*([A-Z])[ .-]?(\d{0,2})\s*(?:\/|$)/i;

function cleanText(text = ''): string {
  return text.replaceAll('\0', ' ').trim();
}

/** music-metadata drops a track number that starts with a letter. */
function findRecordPosition(entries: readonly ITag[]): { side: string; trackNo: number } | null {
  const text = TRACK_NUMBER_IDS.map((id) => findEntryText(entries, id)).find(Boolean);
  const [, side, digits] = RECORD_POSITION.exec(text ?? '') ?? [];
  return side ? { side: side.toUpperCase(), trackNo: Number(digits) || 1 } : null;
}

function joinArtists(artist: string | undefined, artists: string[] = []): string | undefined {
  return getArtist({ artist, artists: artists.filter((name) => name.trim() !== '') });
}

/** Finds a value that music-metadata does not map in every format. An id can have a prefix. */
function findEntryText(entries: readonly ITag[], name: string): string | undefined {
  const entry = entries.find(({ id }) => id.slice(id.lastIndexOf(':') + 1).toUpperCase() === name);
  return typeof entry?.value === 'string' ? entry.value : undefined;
}

function getAlbumArtist({ common, entries }: ParsedTag): string | undefined {
  return (
    joinArtists(common.albumArtist, common.albumArtists) ?? findEntryText(entries, 'ALBUM_ARTIST')
  );
}

function getYear({ common, entries }: ParsedTag): number {
  const date =
    common.year ?? common.releaseDate ?? findEntryText(entries, 'DATE') ?? common.originalDate;
  // Even a year tag can hold a whole date, such as 19840521.
  return Number(/^\d{4}/.exec(String(date))?.[0]);
}

function findDecimal(entries: readonly ITag[], name: string): number | null {
  const value = Number.parseFloat(findEntryText(entries, name)?.replace(',', '.') ?? '');
  return Number.isFinite(value) ? value : null;
}

function findGainDb(entries: readonly ITag[], scope: 'TRACK' | 'ALBUM'): number | null {
  const r128Gain = findDecimal(entries, `R128_${scope}_GAIN`);
  if (r128Gain !== null) return r128Gain / R128_STEPS_PER_DB + R128_OFFSET_DB;
  return findDecimal(entries, `REPLAYGAIN_${scope}_GAIN`);
}

/** Takes each field from the first of `tags` that has a value for it. */
export function mergeTagFields(tags: readonly ParsedTag[]): TagFields {
  const entries = tags.flatMap((tag) => tag.entries);

  function findText(getText: (tag: ParsedTag) => string | undefined): string | null {
    const texts = tags.map((tag) => cleanText(getText(tag)));
    return texts.find((text) => text !== '') ?? null;
  }

  function findList(getValues: (tag: ParsedTag) => string[] | undefined): string[] {
    const lists = tags.map((tag) => (getValues(tag) ?? []).map(cleanText).filter(Boolean));
    return [...new Set(lists.find((values) => values.length > 0))];
  }

  function findOrdinal(getValue: (tag: ParsedTag) => number | undefined): number | null {
    const values = tags.map((tag) => getValue(tag) ?? 0);
    return values.find((value) => value > 0 && value <= MAX_ORDINAL) ?? null;
  }

  const trackNo = findOrdinal(({ common }) => common.trackNumber);
  const recordPosition = trackNo === null ? findRecordPosition(entries) : null;
  return {
    title: findText(({ common }) => common.title),
    artist: findText(({ common }) => joinArtists(common.artist, common.artists)),
    albumTitle: findText(({ common }) => common.album),
    albumArtist: findText(getAlbumArtist),
    isCompilation: tags.some(({ common }) => common.compilation),
    trackNo: recordPosition?.trackNo ?? trackNo,
    trackSide: recordPosition?.side ?? null,
    discNo: findOrdinal(({ common }) => common.discNumber),
    year: findOrdinal(getYear),
    artists: findList(({ common }) => common.artists ?? [common.artist ?? '']),
    albumArtists: findList((tag) => tag.common.albumArtists ?? [getAlbumArtist(tag) ?? '']),
    composers: findList(({ common }) => common.composers),
    genres: findList(({ common }) => common.genres),
    work: findText(({ common }) => common.work),
    movement: findText(({ common }) => common.movement),
    titleSort: findText(({ common }) => common.titleSort),
    artistSort: findText(({ common }) => common.artistSort),
    albumSort: findText(({ common }) => common.albumSort),
    albumArtistSort: findText(({ common }) => common.albumArtistSort),
    composerSort: findText(({ common }) => common.composerSort),
    trackGainDb: findGainDb(entries, 'TRACK'),
    trackPeak: findDecimal(entries, 'REPLAYGAIN_TRACK_PEAK'),
    albumGainDb: findGainDb(entries, 'ALBUM'),
    albumPeak: findDecimal(entries, 'REPLAYGAIN_ALBUM_PEAK'),
  };
}
