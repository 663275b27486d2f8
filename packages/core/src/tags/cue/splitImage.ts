import { LinnetError } from '../../errors';
import type { AudioTags } from '../AudioTags';
import type { CueFile, CueSheet, CueTrack } from './CueSheet';

/** The samples of a file that one track covers. */
export interface TrackRange {
  /** Null for a file that is one track. */
  startSample: number | null;
  /** Exclusive. Null at the end of the file. */
  endSample: number | null;
}

export const WHOLE_FILE: TrackRange = { startSample: null, endSample: null };

/** One of the tracks that a file holds. */
export interface FileTrack {
  tags: AudioTags;
  range: TrackRange;
}

function replaceList(value: string | null, imageValues: string[]): string[] {
  return value === null ? imageValues : [value];
}

/** The sheet's fields win. The image's title and track gain describe the whole album. */
function mergeTrackTags(image: AudioTags, sheet: CueSheet, track: CueTrack): AudioTags {
  const performer = track.performer ?? sheet.performer;
  const artist = performer ?? image.artist;
  const albumArtist = sheet.performer ?? image.albumArtist;
  const albumTitle = sheet.title ?? image.albumTitle ?? image.title;
  const albumGainDb = sheet.gainDb ?? image.albumGainDb ?? image.trackGainDb;
  const albumPeak = sheet.peak ?? image.albumPeak ?? image.trackPeak;
  return {
    ...image,
    title: track.title ?? `Track ${track.trackNo}`,
    trackNo: track.trackNo,
    artist,
    artists: replaceList(performer, image.artists),
    albumArtist,
    albumArtists: replaceList(sheet.performer, image.albumArtists),
    albumTitle,
    composers: replaceList(track.composer ?? sheet.composer, image.composers),
    genres: replaceList(track.genre ?? sheet.genre, image.genres),
    year: sheet.year ?? track.year ?? image.year,
    discNo: sheet.discNo ?? image.discNo,
    artistSort: artist === image.artist ? image.artistSort : null,
    albumArtistSort: albumArtist === image.albumArtist ? image.albumArtistSort : null,
    albumSort: albumTitle === image.albumTitle ? image.albumSort : null,
    composerSort: (track.composer ?? sheet.composer) === null ? image.composerSort : null,
    trackGainDb: track.gainDb ?? albumGainDb,
    trackPeak: track.peak ?? albumPeak,
    albumGainDb,
    albumPeak,
    titleSort: null,
    trackSide: null,
    movement: null,
    lyricsText: null,
    chapters: [],
  };
}

/** False for a sheet with one file per track, whose files are songs already. */
export function isImageSheet({ files }: CueSheet): boolean {
  return files.some(({ tracks }) => tracks.length > 1);
}

/**
 * Returns the tracks of `file`, the part of `sheet` that describes `image`. Each one runs to the
 * start of the next. Throws `cue_index_out_of_order` or `cue_index_past_end`.
 */
export function splitImage(image: AudioTags, sheet: CueSheet, { tracks }: CueFile): FileTrack[] {
  const getSample = (track: CueTrack): number =>
    Math.round(track.startSeconds * (image.sampleRate ?? 0));
  const getStartMs = (track: CueTrack): number => Math.round(track.startSeconds * 1000);
  return tracks.map((track, index) => {
    const next = tracks[index + 1];
    const position = `track ${track.trackNo} starts at ${getStartMs(track)} ms`;
    if (next && next.startSeconds <= track.startSeconds)
      throw new LinnetError('cue_index_out_of_order', `${position}, not before the next track`);
    if (getStartMs(track) >= image.durationMs)
      throw new LinnetError(
        'cue_index_past_end',
        `${position}, but the audio has ${image.durationMs} ms`,
      );
    const durationMs = (next ? getStartMs(next) : image.durationMs) - getStartMs(track);
    const range = { startSample: getSample(track), endSample: next ? getSample(next) : null };
    return {
      tags: { ...mergeTrackTags(image, sheet, track), durationMs },
      range: range.startSample === 0 && !next ? WHOLE_FILE : range,
    };
  });
}
