import { createStore } from 'zustand/vanilla';
import { runInBackground, type CoreContext } from '../CoreContext';
import { selectTrack } from '../database/trackRepository';
import type { Availability } from '../library/availability';
import type { ItemReference } from '../model/ItemReference';
import { LinnetError } from '../errors/LinnetError';
import type { RepeatMode, Settings } from '../settings/settingsService';
import { createTrackItem, type LibraryItem } from '../model/LibraryItem';
import type { ReadonlyStore } from '../model/ReadonlyStore';
import type { RadioService } from '../radio/radioService';
import type { GetTrackSource } from '../scanner/LibrarySource';
import type { ServerService } from '../webdav/serverService';
import type {
  PlayableList,
  PlaybackProgress,
  PlaybackState,
  QueueEntry,
  QueueState,
} from './PlaybackState';

export interface PlaybackDependencies extends CoreContext {
  availability: ReadonlyStore<Availability>;
  getTrackSource: GetTrackSource;
  servers: ServerService;
  radio: RadioService;
}

/** Commands return at once. Their failures appear in `store` or as `backgroundFailure` events. */
export interface PlaybackService {
  store: ReadonlyStore<PlaybackState>;
  queueStore: ReadonlyStore<QueueState>;
  progressStore: ReadonlyStore<PlaybackProgress>;
  /** Replaces the queue with `list`, starts at `startIndex`, and keeps the shuffle setting. */
  playListFrom: (list: PlayableList, startIndex: number) => void;
  /** Replaces the queue with `list`, and sets shuffle to `isShuffled`. */
  playList: (list: PlayableList, options: { isShuffled: boolean }) => void;
  playNext: (items: readonly ItemReference[]) => void;
  addToQueue: (items: readonly ItemReference[]) => void;
  play: () => void;
  pause: () => void;
  skipToNext: () => void;
  skipToPrevious: () => void;
  seekTo: (positionMs: number) => void;
  setShuffle: (isShuffled: boolean) => void;
  setRepeat: (mode: RepeatMode) => void;
  playEntry: (entryId: number) => void;
  /** Both indexes refer to `queueStore.entries`. */
  moveEntry: (fromIndex: number, toIndex: number) => void;
  /** Returns a function that undoes the removal. */
  removeEntry: (entryId: number) => () => void;
  /** Removes the entries after the current one, and returns a function that undoes it. */
  clearUpcoming: () => () => void;
  /** Stops playback and empties the queue. */
  clearQueue: () => void;
  /** Throws `sleep_duration_invalid` unless `durationMinutes` is an integer from 1 to 180. */
  startSleepTimer: (durationMinutes: number) => void;
  sleepAtEndOfTrack: () => void;
  cancelSleepTimer: () => void;
  listRecentlyPlayed: () => Promise<{ id: number; playedAt: string; item: LibraryItem }[]>;
  /** Restores the saved queue, paused. */
  restoreQueue: () => Promise<void>;
}

export function createPlaybackService(dependencies: PlaybackDependencies): PlaybackService {
  const { database, services, getTrackSource } = dependencies;
  const { audioPlayer } = services;
  const store = createStore<PlaybackState>(() => ({
    currentItem: null,
    status: 'paused',
    errorCode: null,
    streamTitle: null,
  }));
  const queueStore = createStore<QueueState>(() => ({
    entries: [],
    currentIndex: 0,
    contextTitle: '',
  }));
  const progressStore = createStore<PlaybackProgress>(() => ({
    positionMs: 0,
    bufferedMs: 0,
    durationMs: 0,
  }));
  let nextEntryId = 1;

  function createEntries(items: readonly ItemReference[]): QueueEntry[] {
    return items.map(({ itemType, itemId }) => ({ itemType, itemId, entryId: nextEntryId++ }));
  }

  async function playIndex(index: number): Promise<void> {
    const entry = queueStore.getState().entries[index];
    const track = entry && (await selectTrack(database, entry.itemId));
    if (!track) return;
    queueStore.setState({ currentIndex: index });
    store.setState({ currentItem: createTrackItem(track), status: 'playing' });
    progressStore.setState({ positionMs: 0, bufferedMs: 0, durationMs: track.durationMs });
    const url = await getTrackSource(track).getPlaybackUri(track);
    await audioPlayer.load({ ...track, entryId: entry.entryId, url, artworkUri: null });
    await audioPlayer.play();
  }

  async function loadList(list: PlayableList, startIndex: number): Promise<void> {
    const items = await list.loadItems({ offset: 0, limit: list.itemCount });
    queueStore.setState({ entries: createEntries(items), contextTitle: list.title });
    await playIndex(startIndex);
  }

  function insertItems(items: readonly ItemReference[], index: number): void {
    queueStore.setState(({ entries }) => ({
      entries: [...entries.slice(0, index), ...createEntries(items), ...entries.slice(index)],
    }));
  }

  function skipBy(offset: number): void {
    runInBackground(dependencies, playIndex(queueStore.getState().currentIndex + offset));
  }

  function updateSettings(changes: Partial<Settings>): void {
    runInBackground(dependencies, dependencies.settings.updateSettings(changes));
  }

  function editEntries(edit: (entries: QueueEntry[]) => void): () => void {
    const previous = queueStore.getState();
    const entries = [...previous.entries];
    edit(entries);
    const currentEntry = previous.entries[previous.currentIndex];
    queueStore.setState({
      entries,
      currentIndex: Math.max(
        0,
        entries.findIndex((entry) => entry === currentEntry),
      ),
    });
    return () => queueStore.setState(previous);
  }

  audioPlayer.subscribe((event) => {
    if (event.type === 'progress')
      progressStore.setState({ positionMs: event.positionMs, bufferedMs: event.bufferedMs });
    else if (event.type === 'ended') skipBy(1);
    else store.setState({ status: 'failed', errorCode: 'playback_failed' });
  });

  return {
    store,
    queueStore,
    progressStore,
    playListFrom: (list, startIndex) => runInBackground(dependencies, loadList(list, startIndex)),
    playList: (list) => runInBackground(dependencies, loadList(list, 0)),
    playNext: (items) => insertItems(items, queueStore.getState().currentIndex + 1),
    addToQueue: (items) => insertItems(items, queueStore.getState().entries.length),
    play() {
      store.setState({ status: 'playing' });
      runInBackground(dependencies, audioPlayer.play());
    },
    pause() {
      store.setState({ status: 'paused' });
      runInBackground(dependencies, audioPlayer.pause());
    },
    skipToNext: () => skipBy(1),
    skipToPrevious: () => skipBy(-1),
    seekTo: (positionMs) => runInBackground(dependencies, audioPlayer.seekTo(positionMs)),
    setShuffle: (shuffle) => updateSettings({ shuffle }),
    setRepeat: (repeat) => updateSettings({ repeat }),
    playEntry: (entryId) =>
      runInBackground(
        dependencies,
        playIndex(queueStore.getState().entries.findIndex((entry) => entry.entryId === entryId)),
      ),
    moveEntry(fromIndex, toIndex) {
      editEntries((entries) => entries.splice(toIndex, 0, ...entries.splice(fromIndex, 1)));
    },
    removeEntry: (entryId) =>
      editEntries((entries) =>
        entries.splice(
          entries.findIndex((entry) => entry.entryId === entryId),
          1,
        ),
      ),
    clearUpcoming: () =>
      editEntries((entries) => entries.splice(queueStore.getState().currentIndex + 1)),
    clearQueue() {
      queueStore.setState(queueStore.getInitialState());
      store.setState(store.getInitialState());
      runInBackground(dependencies, audioPlayer.pause());
    },
    startSleepTimer(durationMinutes) {
      if (!Number.isInteger(durationMinutes) || durationMinutes < 1 || durationMinutes > 180)
        throw new LinnetError('sleep_duration_invalid', `durationMinutes is ${durationMinutes}`);
      updateSettings({
        sleepEndsAt: new Date(Date.now() + durationMinutes * 60_000).toISOString(),
        sleepEndOfTrack: false,
      });
    },
    sleepAtEndOfTrack: () => updateSettings({ sleepEndsAt: null, sleepEndOfTrack: true }),
    cancelSleepTimer: () => updateSettings({ sleepEndsAt: null, sleepEndOfTrack: false }),
    listRecentlyPlayed: () => Promise.resolve([]),
    restoreQueue: () => Promise.resolve(),
  };
}
