import { describe, expect, it } from 'vitest';
import {
  advanceTime,
  createTestPlayback,
  LONG_LIST,
  TEN_TITLES,
} from '../../../../../test/harness/testPlayback';
import { isQueueShuffled } from '../PlaybackState';

describe('shuffle', () => {
  it('puts the current entry first', async () => {
    const app = await createTestPlayback();
    await app.playTitles(TEN_TITLES, 4);

    app.playback.setShuffle(true);
    await advanceTime();

    expect(app.getQueueTitles()[0]).toBe('E');
  });

  it('does not reload the current entry', async () => {
    const app = await createTestPlayback();
    await app.playTitles(TEN_TITLES, 4);

    app.playback.setShuffle(true);
    await advanceTime();

    expect(app.player.state.loadCount).toBe(1);
  });

  it('holds each item once', async () => {
    const app = await createTestPlayback();

    app.playback.playList(app.getList(LONG_LIST), { isShuffled: true });
    await advanceTime();

    expect(app.getQueueTitles().toSorted()).toEqual(LONG_LIST.toSorted());
  });

  it('changes the order', async () => {
    const app = await createTestPlayback();

    app.playback.playList(app.getList(LONG_LIST), { isShuffled: true });
    await advanceTime();

    expect(app.getQueueTitles()).not.toEqual(LONG_LIST);
  });

  it('plays in the order that the queue shows', async () => {
    const app = await createTestPlayback();
    await app.playTitles(TEN_TITLES);
    app.playback.setShuffle(true);
    const expectedTitle = app.getQueueTitles()[1];

    await app.finishItem();

    expect(app.getAudibleTitle()).toBe(expectedTitle);
  });

  it('plays a Play next item next', async () => {
    const app = await createTestPlayback();
    app.playback.setShuffle(true);
    await app.playTitles(['A', 'B', 'C', 'D']);

    app.playback.playNext(app.getItems(['J']));
    await app.finishItem();

    expect(app.getAudibleTitle()).toBe('J');
  });

  it('leaves earlier Play next items next', async () => {
    const app = await createTestPlayback();
    await app.playTitles(Array(200).fill('A'));
    app.playback.playNext(app.getItems(['I', 'J']));

    app.playback.setShuffle(true);

    expect(app.getQueueTitles().slice(0, 3)).toEqual(['A', 'I', 'J']);
  });

  it('ends with the queue when a Shuffle button started it', async () => {
    const app = await createTestPlayback();
    app.playback.playList(app.getList(TEN_TITLES), { isShuffled: true });
    await advanceTime();

    await app.playTitles(TEN_TITLES);

    expect(app.getQueueTitles()).toEqual(TEN_TITLES);
  });

  it('applies to the next list when the toggle started it', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    app.playback.setShuffle(true);

    await app.playTitles(TEN_TITLES);

    expect(isQueueShuffled(app.playback.queueStore.getState())).toBe(true);
  });

  it('restores the original order with the additions when turned off', async () => {
    const app = await createTestPlayback();
    app.playback.setShuffle(true);
    await app.playTitles(['A', 'B', 'C', 'D'], 1);
    app.playback.playNext(app.getItems(['I']));
    app.playback.addToQueue(app.getItems(['J']));

    app.playback.setShuffle(false);

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'I', 'C', 'D', 'J']);
    expect(app.playback.queueStore.getState().currentIndex).toBe(1);
  });
});
