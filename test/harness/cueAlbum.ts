import type { Core } from '@linnet/core';
import { buildCueSheet } from '../builders/buildCueSheet';
import { buildFlacFile } from '../builders/buildFlacFile';
import { listTracks } from './testCore';

/** Three minutes without tags. */
export const CUE_IMAGE = buildFlacFile({}, { audio: 'image' });
/** The titles are in alphabetical order. */
export const CUE_TIMES = { Dawn: '00:00:00', Noon: '01:00:00', Tide: '02:30:00' };
export const CUE_TITLES = Object.keys(CUE_TIMES);
export const CUE_SHEET = buildCueSheet('a.flac', CUE_TIMES);
export const CUE_ALBUM = { 'a.flac': CUE_IMAGE, 'a.cue': CUE_SHEET };

export async function listPresentTracks(core: Core) {
  return (await listTracks(core)).filter(({ missing }) => !missing);
}

export async function listPresentTitles(core: Core) {
  return (await listPresentTracks(core)).map(({ title }) => title);
}

export async function listPresentTrackIds(core: Core) {
  return (await listPresentTracks(core)).map(({ id }) => id);
}
