import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  createTestPlayback,
  TEN_TITLES,
} from '../../../../../test/harness/testPlayback';

describe('queue edits', () => {
  it('makes the first item added to an empty queue current, paused', async () => {
    const app = await createTestPlayback();

    app.playback.addToQueue(app.getItems(['A', 'B']));
    await advanceTime();

    expect(app.getCurrentTitle()).toBe('A');
    expect(app.getState().status).toBe('paused');
  });

  it.each([
    [0, 2, ['B', 'C', 'A'], 0],
    [2, 0, ['C', 'A', 'B'], 2],
    [1, 2, ['A', 'C', 'B'], 2],
    [1, 3, ['A', 'B', 'C'], 1],
    [0, -1, ['A', 'B', 'C'], 1],
  ])(
    'moves index %i to %i and keeps B current',
    async (fromIndex, toIndex, expectedTitles, expectedIndex) => {
      const app = await createTestPlayback();
      await app.playTitles(['A', 'B', 'C'], 1);

      app.playback.moveEntry(app.getEntry(fromIndex), toIndex);

      expect(app.getQueueTitles()).toEqual(expectedTitles);
      expect(app.playback.queueStore.getState().currentIndex).toBe(expectedIndex);
    },
  );

  it('plays a Play next item first after the queue has ended', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B'], 1);
    await app.finishItem();

    app.playback.playNext(app.getItems(['J']));
    app.playback.play();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('J');
  });

  it('keeps no hidden entry after Clear, also in the order before shuffling', async () => {
    const app = await createTestPlayback();
    app.playback.setShuffle(true);
    await app.playTitles(TEN_TITLES, 7);

    app.playback.clearOtherEntries();
    app.playback.addToQueue(app.getItems(['A', 'B']));
    app.playback.setShuffle(false);

    expect(app.getQueueTitles()).toEqual(['H', 'A', 'B']);
  });

  it('removes one of two entries of the same track', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'A']);

    app.playback.removeEntry(app.getEntryId(2));

    expect(app.getQueueTitles()).toEqual(['A', 'B']);
  });

  it.each([
    [0, 'B'],
    [1, null],
  ])(
    'after removing the current entry at index %i of two, plays %s',
    async (index, expectedTitle) => {
      const app = await createTestPlayback();
      await app.playTitles(['A', 'B'], index);

      app.playback.removeEntry(app.getEntryId(index));
      await advanceTime();

      expect(app.getAudibleTitle()).toBe(expectedTitle);
    },
  );

  it('clears every entry but the current one', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'C', 'D'], 1);

    app.playback.clearOtherEntries();

    expect(app.getQueueTitles()).toEqual(['B']);
  });

  it('keeps playing without a preloaded item after the others are cleared', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'C', 'D'], 1);

    app.playback.clearOtherEntries();

    expect(app.player.state).toMatchObject({ isPlaying: true, nextItem: null });
  });

  it('stops when the queue is cleared', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);

    app.playback.clearQueue();
    await advanceTime();

    expect(app.getState()).toMatchObject({ currentItem: null, status: 'paused' });
    expect(app.player.state.currentItem).toBeNull();
  });

  it('drops the entries of a deleted item', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz', 'A', 'Jazz'], 1);

    await app.core.radio.deleteStations([app.getItemId('Jazz')]);
    await advanceTime();

    expect(app.getQueueTitles()).toEqual(['A']);
    expect(app.getAudibleTitle()).toBe('A');
  });

  it('follows a merge of the current track', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);

    app.core.events.emit('tracksMerged', app.getItemId('A'), app.getItemId('J'));
    await advanceTime();

    expect(app.getQueueTitles()).toEqual(['J', 'B']);
  });

  it('does not reload the current track after a merge', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);

    app.core.events.emit('tracksMerged', app.getItemId('A'), app.getItemId('J'));
    await advanceTime();

    expect(app.player.state.loadCount).toBe(1);
  });
});

describe('undo', () => {
  it('puts a removed entry back once, and keeps a later addition', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'C']);
    const undoRemoval = app.playback.removeEntry(app.getEntryId(1));
    app.playback.addToQueue(app.getItems(['D']));

    undoRemoval();
    undoRemoval();

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C', 'D']);
  });

  it.each([[['A']], [['A', 'B']]])('resumes the removed current entry of %j', async (titles) => {
    const app = await createTestPlayback();
    await app.playTitles(titles);
    app.player.advancePosition(7000);
    const undoRemoval = app.playback.removeEntry(app.getEntryId(0));
    await advanceTime();

    undoRemoval();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('A');
    expect(app.player.state.positionMs).toBe(7000);
  });

  it('restores the original order of cleared entries under shuffle', async () => {
    const app = await createTestPlayback();
    app.playback.setShuffle(true);
    await app.playTitles(TEN_TITLES, 4);
    const undoClear = app.playback.clearOtherEntries();

    undoClear();
    app.playback.setShuffle(false);

    expect(app.getQueueTitles()).toEqual(TEN_TITLES);
  });

  it('does nothing after another list has replaced the queue', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);
    const undoClear = app.playback.clearOtherEntries();
    await app.playTitles(['C']);

    undoClear();

    expect(app.getQueueTitles()).toEqual(['C']);
  });
});

describe('a list that takes a second to read', () => {
  async function playSlowList(titles: string[], titlesAfterDelay = titles) {
    const app = await createTestPlayback();
    const loadItems = vi
      .fn(async () => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return app.getItems(titlesAfterDelay);
      })
      .mockImplementationOnce(app.getList(titles).loadItems);
    app.playback.playListFrom({ ...app.getList(titles), loadItems }, 0);
    await advanceTime();
    return app;
  }

  it('starts its first item at once', async () => {
    const app = await playSlowList(['A', 'B']);

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('applies an addition made meanwhile', async () => {
    const app = await playSlowList(['A', 'B']);

    app.playback.addToQueue(app.getItems(['C']));
    await advanceTime(1000);

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C']);
  });

  it('advances when the first item ends meanwhile', async () => {
    const app = await playSlowList(['A', 'B']);

    await app.finishItem();
    await advanceTime(1000);

    expect(app.getAudibleTitle()).toBe('B');
  });

  it('does not replace a list that was started meanwhile', async () => {
    const app = await playSlowList(['A', 'B']);

    await app.playTitles(['C']);
    await advanceTime(1000);

    expect(app.getQueueTitles()).toEqual(['C']);
  });

  it('keeps the tapped item current when a scan shifts it', async () => {
    const app = await playSlowList(['B', 'C'], ['A', 'B', 'C']);

    await advanceTime(1000);

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C']);
    expect(app.playback.queueStore.getState().currentIndex).toBe(1);
  });
});
