import { shallow } from 'zustand/vanilla/shallow';
import { runInBackground } from '../context';
import type { LibraryItem } from '../items';
import { parseStreamTitle } from '../radio';
import type { PlaybackContext } from './PlaybackContext';
import type { PlayerSession } from './playerSession';
import { getCurrentEntry } from './queue/Queue';
import { readPlaybackItem } from './sources/PlaybackItem';

function getItemRow(item: LibraryItem | null): object | undefined {
  return item?.itemType === 'track' ? item.track : item?.station;
}

export function setCurrentItem(
  { store, progressStore }: PlaybackContext,
  item: LibraryItem | null,
): void {
  if (shallow(getItemRow(item), getItemRow(store.getState().currentItem))) return;
  progressStore.setState({ durationMs: item?.itemType === 'track' ? item.track.durationMs : 0 });
  store.setState({ currentItem: item });
}

/** Reads the current entry's item from the database again. */
export async function refreshCurrentItem(context: PlaybackContext): Promise<void> {
  const entry = getCurrentEntry(context.queueStore.getState());
  const item = entry && (await readPlaybackItem(context.database, entry));
  const isStillCurrent = getCurrentEntry(context.queueStore.getState())?.entryId === entry?.entryId;
  if (item && isStillCurrent) setCurrentItem(context, item);
}

/** Keeps `currentItem` and `streamTitle` up to date while the item stays current. */
export function watchCurrentItem(context: PlaybackContext, session: PlayerSession): void {
  context.events.on('dataChanged', (topic) => {
    if (topic === 'tracks' || topic === 'stations')
      runInBackground(context, refreshCurrentItem(context));
  });
  context.services.audioPlayer.subscribe((event) => {
    // iOS also reports the tags of a local file as a stream title.
    if (event.type === 'streamTitle' && session.getCurrentSource()?.item.itemType === 'station') {
      context.store.setState({ streamTitle: parseStreamTitle(event.title) });
    }
  });
}
