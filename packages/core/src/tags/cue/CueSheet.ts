export const MAX_CUE_SHEET_BYTES = 1_000_000;

/** What a sheet can state about its album, and about each track. A blank value is null. */
export interface CueFields {
  title: string | null;
  performer: string | null;
  composer: string | null;
  genre: string | null;
  year: number | null;
  discNo: number | null;
  gainDb: number | null;
  peak: number | null;
}

export interface CueTrack extends CueFields {
  trackNo: number;
  /** The time of its INDEX 01 within its file. */
  startSeconds: number;
}

export interface CueFile {
  /** Without a directory. Empty when the sheet names no file. */
  name: string;
  /** The audio tracks that start in this file, in the sheet's order. Never empty. */
  tracks: CueTrack[];
}

export interface CueSheet extends CueFields {
  files: CueFile[];
}

export const EMPTY_CUE_FIELDS: CueFields = {
  title: null,
  performer: null,
  composer: null,
  genre: null,
  year: null,
  discNo: null,
  gainDb: null,
  peak: null,
};
