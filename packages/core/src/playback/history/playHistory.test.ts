import { describe, expect, it, vi } from 'vitest';
import { advanceTime, createTestPlayback } from '../../../../../test/harness/testPlayback';

describe('history', () => {
  it.each([
    [29_000, []],
    [30_000, ['A']],
  ])('after %i ms of listening holds %j', async (listenedMs, expectedTitles) => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);

    app.player.advancePosition(listenedMs);
    await advanceTime();

    expect(await app.getHistoryTitles()).toEqual(expectedTitles);
  });

  it.each([5000, 90_000])(
    'records one event for a track that ends after %i ms',
    async (listenedMs) => {
      const app = await createTestPlayback();
      await app.playTitles(['A', 'B']);
      app.player.advancePosition(listenedMs);

      await app.finishItem();

      expect(await app.getHistoryTitles()).toEqual(['A']);
    },
  );

  it('does not count a seek as listening', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);

    app.playback.seekTo(100_000);
    app.player.advancePosition(5000);

    expect(await app.getHistoryTitles()).toEqual([]);
  });

  it('records each repetition under repeat-one', async () => {
    const app = await createTestPlayback();
    app.playback.setRepeat('one');
    await app.playTitles(['A']);

    await app.finishItem();
    await app.finishItem();

    expect(await app.getHistoryTitles()).toEqual(['A', 'A']);
  });

  it('holds the last 100 plays, newest first', async () => {
    const app = await createTestPlayback();
    const sql = "INSERT INTO playEvents (trackId, playedAt) VALUES (?, '')";
    await app.database.executeBatch(Array(100).fill({ sql, parameters: [app.getItemId('A')] }));
    await app.playTitles(['B']);

    await app.finishItem();

    expect(await app.getHistoryTitles()).toEqual(['B', ...Array(99).fill('A')]);
  });

  it('announces a recorded play', async () => {
    const app = await createTestPlayback();
    const onDataChanged = vi.fn();
    app.core.events.on('dataChanged', onDataChanged);
    await app.playTitles(['A']);

    await app.finishItem();

    expect(onDataChanged).toHaveBeenCalledWith('history');
  });
});
