import { shallow } from 'zustand/vanilla/shallow';
import type { ItemReference } from '../../context';
import type { Database } from '../../database';
import { selectItems } from '../../items';
import {
  selectRecording,
  selectResumePosition,
  selectTrack,
  selectTrackFiles,
  type Recording,
  type Track,
  type TrackFile,
} from '../../library';
import type { Station } from '../../radio';
import type { FileLoudness } from '../sound/leveling';
import { selectFileLoudness } from '../sound/loudnessRepository';

/** A track stands for its own file when it has only one. */
export type PlayableFile = Track | TrackFile;

export interface PlaybackTrack {
  itemType: 'track';
  itemId: string;
  track: Track;
  recording: Recording;
  /** The stored position at the time of the read. */
  resumePositionMs: number | null;
  /** The preferred file is first. */
  files: PlayableFile[];
  loudness: FileLoudness[];
}

/** A `LibraryItem` whose track also has the fields that locate and route its files. */
export type PlaybackItem =
  PlaybackTrack | { itemType: 'station'; itemId: string; station: Station };

/** Resolves with null when the item no longer exists. */
export async function readPlaybackItem(
  database: Database,
  reference: ItemReference,
): Promise<PlaybackItem | null> {
  if (reference.itemType === 'station') {
    const [item] = await selectItems(database, [reference]);
    return item?.itemType === 'station' ? item : null;
  }
  const track = await selectTrack(database, reference.itemId);
  if (!track) return null;
  const hasOneFile = track.alternateSourceIds.length === 0;
  const files = hasOneFile ? [track] : await selectTrackFiles(database, track.id);
  const loudness = await selectFileLoudness(database, track.id);
  const recording = await selectRecording(database, track);
  const resumePositionMs = recording.isLong ? await selectResumePosition(database, track.id) : null;
  return {
    itemType: 'track',
    itemId: track.id,
    track,
    recording,
    resumePositionMs,
    files,
    loudness,
  };
}

/** `alternateSourceIds` is a new array in each read, and `files` holds the same information. */
function listRows(item: PlaybackItem): object[] {
  if (item.itemType === 'station') return [item.station];
  const { chapters, isAudiobook } = item.recording;
  return [
    { ...item.track, alternateSourceIds: item.files.length },
    { isAudiobook, chapterCount: chapters.length, resumePositionMs: item.resumePositionMs },
    ...chapters,
    ...item.files,
  ];
}

/** Returns `previousItem` if it equals `item`, so that a reread without a change has no effect. */
export function reuseEqualItem(
  previousItem: PlaybackItem | null,
  item: PlaybackItem,
): PlaybackItem {
  if (!previousItem) return item;
  const previousRows = listRows(previousItem);
  const isEqual = listRows(item).every((row, index) => shallow(row, previousRows[index]));
  return isEqual ? previousItem : item;
}
