import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  createTestPlayback,
  LONG_LIST,
} from '../../../../../test/harness/testPlayback';
import { LinnetError } from '../../errors';

describe('after a relaunch', () => {
  async function relaunchDuringPlayback() {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'Jazz'], 1);
    app.player.advancePosition(40_000);
    const relaunched = await app.relaunch();
    await relaunched.restoration;
    return { app, relaunched };
  }

  it('has the queue, index and position', async () => {
    const { app, relaunched } = await relaunchDuringPlayback();

    expect(relaunched.playback.queueStore.getState()).toEqual(app.playback.queueStore.getState());
    expect(relaunched.getPositionMs()).toBe(40_000);
  });

  it('is paused, and has loaded nothing into the player', async () => {
    const { relaunched } = await relaunchDuringPlayback();

    expect(relaunched.getState().status).toBe('paused');
    expect(relaunched.player.state.loadCount).toBe(0);
  });

  it('plays from the position of the last pause', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    await advanceTime(100);
    app.player.advancePosition(2500);
    app.playback.pause();
    const relaunched = await app.relaunch();
    await relaunched.restoration;

    relaunched.playback.play();
    await advanceTime();

    expect(relaunched.player.state).toMatchObject({ isPlaying: true, positionMs: 2500 });
  });

  it('has both orders of an edited, shuffled queue', async () => {
    const app = await createTestPlayback();
    app.playback.setShuffle(true);
    await app.playTitles(LONG_LIST, 7);
    await advanceTime(100);
    app.playback.moveEntry(app.getEntry(2000), 3);
    app.playback.removeEntry(app.getEntryId(9));
    app.playback.playNext(app.getItems(['Jazz']));

    const relaunched = await app.relaunch();
    await relaunched.restoration;

    expect(relaunched.playback.queueStore.getState()).toEqual(app.playback.queueStore.getState());
  });

  it('has no queue if it was cleared', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    await advanceTime(100);
    app.playback.clearQueue();

    const relaunched = await app.relaunch();
    await relaunched.restoration;

    expect(relaunched.getQueueTitles()).toEqual([]);
  });

  it('starts at the first entry if the current track no longer exists', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B'], 1);
    await advanceTime(100);
    await app.database.executeBatch([{ sql: "DELETE FROM tracks WHERE title = 'B'" }]);

    const relaunched = await app.relaunch();
    await relaunched.restoration;

    expect(relaunched.getCurrentTitle()).toBe('A');
  });

  it('skips to the next song before the rest of the queue has been read', async () => {
    const app = await createTestPlayback();
    await app.playTitles(LONG_LIST, 1500);
    const { query } = app.database;
    vi.spyOn(app.database, 'query').mockImplementation((sql, parameters) =>
      sql.includes('queuePages') ? new Promise(() => undefined) : query(sql, parameters),
    );
    const relaunched = await app.relaunch();

    relaunched.playback.skipToNext();
    await advanceTime();

    expect(relaunched.player.state.currentItem.metadata.title).toBe('B');
  });

  it('prefers a song that is tapped during the restoration', async () => {
    const app = await createTestPlayback();
    await app.playTitles(LONG_LIST);
    const relaunched = await app.relaunch();

    await relaunched.playTitles(['C']);

    expect(relaunched.getQueueTitles()).toEqual(['C']);
  });

  it('gives an entry that is added during the restoration its own id', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    const relaunched = await app.relaunch();

    relaunched.playback.addToQueue(app.getItems(['B']));
    await relaunched.restoration;

    expect(relaunched.getEntryId(1)).not.toBe(relaunched.getEntryId(0));
  });
});

describe('saving', () => {
  it('replaces only the two changed pages and the cursor for a move', async () => {
    const app = await createTestPlayback();
    const countChanges = async () =>
      (await app.database.query('SELECT total_changes() AS rowCount'))[0].rowCount;
    await app.playTitles(LONG_LIST);
    await advanceTime(100);
    const earlierCount = await countChanges();

    app.playback.moveEntry(app.getEntry(2000), 5);
    await advanceTime(100);

    // Each page is one insertion and one deletion.
    expect((await countChanges()) - earlierCount).toBe(5);
  });

  it('reports a full disk once, however many saves fail', async () => {
    const app = await createTestPlayback();
    vi.spyOn(app.database, 'executeBatch').mockRejectedValue(new LinnetError('storage_full', ''));
    await app.playTitles(['A', 'B']);
    await advanceTime(100);

    app.player.advancePosition(20_000);
    await advanceTime(100);

    expect(app.reportedCodes).toEqual(['storage_full']);
  });

  it('writes the whole queue after a failed save', async () => {
    const app = await createTestPlayback();
    vi.spyOn(app.database, 'executeBatch').mockRejectedValueOnce(
      new LinnetError('storage_full', ''),
    );
    await app.playTitles(['A', 'B']);
    await advanceTime(100);
    app.playback.addToQueue(app.getItems(['C']));

    const relaunched = await app.relaunch();
    await relaunched.restoration;

    expect(relaunched.getQueueTitles()).toEqual(['A', 'B', 'C']);
  });

  describe('that stops after the first pages of a long queue', () => {
    async function interruptSave() {
      const app = await createTestPlayback();
      await app.playTitles(['A', 'B']);
      app.playback.setShuffle(true);
      await advanceTime(100);
      const { executeBatch } = app.database;
      const spy = vi
        .spyOn(app.database, 'executeBatch')
        .mockImplementationOnce(executeBatch)
        .mockRejectedValue(new LinnetError('storage_full', ''));
      await app.playTitles(LONG_LIST, 1500);
      await advanceTime(100);
      const relaunched = await app.relaunch();
      await relaunched.restoration;
      spy.mockRestore();
      const countPages = async () => (await app.database.query('SELECT 1 FROM queuePages')).length;
      return { relaunched, countPages };
    }

    it('leaves the earlier queue whole', async () => {
      const { relaunched } = await interruptSave();

      expect(relaunched.getQueueTitles()).toEqual(['A', 'B']);
    });

    it('has its pages deleted by the next save', async () => {
      const { relaunched, countPages } = await interruptSave();
      const interruptedCount = await countPages();

      relaunched.playback.clearQueue();
      await advanceTime(100);

      expect([interruptedCount, await countPages()]).toEqual([4, 0]);
    });
  });

  it('writes nothing when a queue is only restored', async () => {
    const app = await createTestPlayback();
    await app.playTitles(LONG_LIST, 1500);
    await advanceTime(100);
    const executeBatch = vi.spyOn(app.database, 'executeBatch');

    await (
      await app.relaunch()
    ).restoration;

    expect(executeBatch).not.toHaveBeenCalled();
  });
});
