import { createCore } from '@linnet/core';
import { createFakeAudioPlayer } from '../../dev/audioPlayer.fake';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { advanceTime, TEN_TITLES } from '../harness/testPlayback';
import { startPhonePlayback } from './startPhonePlayback';

vi.mock('react-native-track-player', () => import('../libraryFakes/trackPlayer.fake'));

type App = Awaited<ReturnType<typeof startPhonePlayback>>;

const TITLES = ['A', 'B', 'C', 'Jazz', 'D', 'E', 'F', 'G'];
/** Longer than every reconnection delay. */
const SETTLE_DURATION_MS = 10_000;

function pickElement<Element>(elements: readonly Element[], choice: number) {
  return elements[choice % elements.length];
}

function pickEntryId({ playback }: App, choice: number) {
  return pickElement(playback.queueStore.getState().entries, choice)?.entryId;
}

/** `choice` is a random number from which the action derives its arguments. */
const ACTIONS: Record<string, (app: App, choice: number, undoStack: (() => void)[]) => unknown> = {
  playList: (app, choice) => app.playback.playListFrom(app.getList(TITLES), choice % TITLES.length),
  playEntry: (app, choice) => app.playback.playEntry(pickEntryId(app, choice)),
  playNext: (app, choice) => app.playback.playNext(app.getItems([pickElement(TITLES, choice)])),
  addToQueue: (app, choice) => app.playback.addToQueue(app.getItems([pickElement(TITLES, choice)])),
  moveEntry: (app, choice) => app.playback.moveEntry(app.getEntry(choice % 8), choice % 7),
  removeEntry: (app, choice, undoStack) =>
    undoStack.push(app.playback.removeEntry(pickEntryId(app, choice))),
  clearOtherEntries: (app, _choice, undoStack) => undoStack.push(app.playback.clearOtherEntries()),
  undo: (_app, _choice, undoStack) => undoStack.pop()?.(),
  clearQueue: (app) => app.playback.clearQueue(),
  setShuffle: (app, choice) => app.playback.setShuffle(pickElement([true, false], choice)),
  setRepeat: (app, choice) => app.playback.setRepeat(pickElement(['off', 'all', 'one'], choice)),
  skipToNext: (app) => app.playback.skipToNext(),
  skipToPrevious: (app) => app.playback.skipToPrevious(),
  play: (app) => app.playback.play(),
  pause: (app) => app.playback.pause(),
  sleepAtEndOfTrack: (app) => app.playback.sleepAtEndOfTrack(),
  finishTrack: (app) => app.native.finishTrack(),
  failTrack: (app) => app.native.failTrack(),
  playSecond: (app) => app.native.playSecond(),
  disconnectHeadphones: (app) => app.native.disconnectHeadphones(),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 1, arbitrary: fc.constant('finishTrack') },
  ),
  choice: fc.nat(1000),
  /** How far asynchronous work gets, and how many native events arrive, before the next step. */
  microtaskCount: fc.nat(120),
  eventCount: fc.nat(8),
});

async function runMicrotasks(microtaskCount: number) {
  for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
}

async function tapEachSong(app: App, titles: string[], microtaskCount: number) {
  for (const index of titles.keys()) {
    app.playback.playListFrom(app.getList(titles), index);
    await runMicrotasks(microtaskCount);
  }
  await advanceTime();
}

/** Starts a new queue, runs `steps` with delayed native events, and lets playback settle. */
async function runSteps(app: App, steps) {
  const undoStack = [];
  app.playback.setRepeat('off');
  app.playback.cancelSleepTimer();
  app.playback.playList(app.getList(TITLES), { isShuffled: false });
  await advanceTime();
  app.native.areEventsDelayed = true;
  for (const { action, choice, microtaskCount, eventCount } of steps) {
    vi.spyOn(Math, 'random').mockReturnValue(choice / 1001);
    ACTIONS[action](app, choice, undoStack);
    await runMicrotasks(microtaskCount);
    app.native.deliverEvents(eventCount);
  }
  app.native.areEventsDelayed = false;
  app.native.deliverEvents();
  await advanceTime(SETTLE_DURATION_MS);
}

describe.each(['android', 'ios'] as const)('on %s', (operatingSystem) => {
  /** Calls `checkInvariant` after `numRuns` random sequences of edits, skips and late events. */
  async function assertAfterRandomSteps(
    options: { seed: number; numRuns: number },
    checkInvariant: (app: App) => unknown,
  ) {
    const app = await startPhonePlayback(operatingSystem);
    onTestFinished(() => void vi.restoreAllMocks());
    await app.updateTracks(['B', 'C'], "format = 'APE'");
    await app.updateTracks(['F'], 'missing = 1');
    const finalStatuses = new Set<string>();
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
      async (steps) => {
        await runSteps(app, steps);
        finalStatuses.add(app.getState().status);
        await checkInvariant(app);
      },
    );
    await fc.assert(property, options);
    // A player that never plays would satisfy every invariant.
    expect(finalStatuses).toContain('playing');
  }

  it('always plays the item that the queue shows', () =>
    assertAfterRandomSteps({ seed: 4, numRuns: 200 }, (app) => {
      const queueTitle = app.getQueueTitles()[app.playback.queueStore.getState().currentIndex];
      const { status } = app.getState();

      expect(status).toBeOneOf(['playing', 'paused', 'failed']);
      expect(app.getCurrentTitle()).toBe(queueTitle);
      expect(app.getAudibleTitle()).toBe(status === 'playing' ? queueTitle : null);
    }));

  it('never keeps a proxy source that the player does not hold', () =>
    assertAfterRandomSteps({ seed: 5, numRuns: 50 }, (app) => {
      const nativeUrls = app.native.queue.map((track) => track.url);

      expect(nativeUrls).toEqual(expect.arrayContaining([...app.proxySources.keys()]));
    }));

  it('always saves the queue that it shows', () =>
    assertAfterRandomSteps({ seed: 6, numRuns: 50 }, async (app) => {
      const { playback } = await createCore({
        ...app.core.services,
        audioPlayer: createFakeAudioPlayer(),
      });
      await playback.restoreQueue();

      expect(playback.queueStore.getState().entries).toEqual(
        app.playback.queueStore.getState().entries,
      );
    }));

  it.each([0, 15, 40])(
    'plays only the last of ten songs tapped %i microtasks apart',
    async (microtaskCount) => {
      const app = await startPhonePlayback(operatingSystem);

      await tapEachSong(app, TEN_TITLES, microtaskCount);

      expect([app.getAudibleTitle(), app.getCurrentTitle()]).toEqual(['J', 'J']);
      expect(app.listQueuedItems()).toHaveLength(1);
    },
  );
});
