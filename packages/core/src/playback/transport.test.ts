import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  createTestPlayback,
  TRACK_DURATION_MS,
} from '../../../../test/harness/testPlayback';

describe('advancing', () => {
  it('plays the tapped song with its list as the queue', async () => {
    const app = await createTestPlayback();

    await app.playTitles(['A', 'B', 'C'], 1);

    expect(app.getAudibleTitle()).toBe('B');
    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C']);
  });

  it('continues with the preloaded track without another load', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'C']);

    await app.finishItem();

    expect(app.getCurrentTitle()).toBe('B');
    expect(app.player.state).toMatchObject({
      loadCount: 1,
      nextItem: { metadata: { title: 'C' } },
    });
  });

  it('returns to the first entry and pauses at the end of the queue', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B'], 1);

    await app.finishItem();

    expect(app.getCurrentTitle()).toBe('A');
    expect(app.getAudibleTitle()).toBeNull();
  });

  it.each([
    ['all', 'A'],
    ['one', 'B'],
  ] as const)('under repeat-%s, follows the last track with %s', async (mode, expectedTitle) => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B'], 1);
    app.playback.setRepeat(mode);
    await advanceTime();

    await app.finishItem();

    expect([app.getAudibleTitle(), app.getCurrentTitle()]).toEqual([expectedTitle, expectedTitle]);
  });

  it('does not keep a removed entry that the player had already reached', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'C']);
    const { loadId } = app.player.state.nextItem;
    app.playback.removeEntry(app.getEntryId(1));

    app.player.sendEvent({ type: 'activated', loadId });
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('C');
  });

  it.each(['ended', 'failed'] as const)('ignores a late "%s" of a replaced track', async (type) => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    const { loadId } = app.player.state.currentItem;
    await app.playTitles(['B', 'C']);

    app.player.sendEvent({ type, loadId });
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('B');
  });
});

describe('next, previous and seek', () => {
  it('leaves the track on Next under repeat-one', async () => {
    const app = await createTestPlayback();
    app.playback.setRepeat('one');
    await app.playTitles(['A', 'B']);

    app.playback.skipToNext();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('B');
  });

  it('loads only the final track of rapid skips', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'C']);

    app.playback.skipToNext();
    app.playback.skipToNext();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('C');
    expect(app.player.state.loadCount).toBe(2);
  });

  it.each([
    [3000, 'A'],
    [3001, 'B'],
  ])('on Previous at %i ms, plays %s from its start', async (positionMs, expectedTitle) => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B'], 1);
    app.player.advancePosition(positionMs);

    app.playback.skipToPrevious();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe(expectedTitle);
    expect(app.player.state.positionMs).toBe(0);
  });

  it.each([
    [-5, 0],
    [NaN, 0],
    [TRACK_DURATION_MS + 1, TRACK_DURATION_MS],
  ])('keeps a seek to %d ms within the track', async (positionMs, expectedPositionMs) => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);

    app.playback.seekTo(positionMs);

    expect(app.player.state.positionMs).toBe(expectedPositionMs);
  });

  it('stays silent when paused during a load', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);

    app.playback.skipToNext();
    app.playback.pause();
    await advanceTime();

    expect(app.getAudibleTitle()).toBeNull();
  });

  it.each(['play', 'skipToNext', 'skipToPrevious'] as const)(
    'stays paused on %s with an empty queue',
    async (command) => {
      const app = await createTestPlayback();

      app.playback[command]();
      await advanceTime();

      expect(app.getState()).toMatchObject({ status: 'paused', currentItem: null });
    },
  );
});

describe('the current item', () => {
  it('shows that it became a favorite', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);

    await app.core.items.setFavorite(app.getItems(['A']), true);
    await advanceTime();

    expect(app.getState().currentItem).toMatchObject({ track: { isFavorite: true } });
  });

  it('shows edited tags on the lock screen', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);

    await app.updateTracks(['A'], "title = 'Harbor'");

    expect(app.getAudibleTitle()).toBe('Harbor');
  });

  it('notifies neither state nor queue subscribers of progress', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    const listener = vi.fn();
    app.playback.store.subscribe(listener);
    app.playback.queueStore.subscribe(listener);

    app.player.advancePosition(60_000);
    await advanceTime();

    expect(listener).not.toHaveBeenCalled();
  });
});
