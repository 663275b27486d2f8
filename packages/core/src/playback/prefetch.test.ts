import { describe, expect, it } from 'vitest';
import { createRemotePlayback } from '../../../../test/harness/remotePlayback';
import { advanceTime } from '../../../../test/harness/testPlayback';

async function listenFor(durationMs: number, titles: string[], startIndex = 0) {
  const app = await createRemotePlayback();
  await app.playTitles(titles, startIndex);
  app.player.advancePosition(durationMs);
  return app;
}

describe('prefetch', () => {
  it('does not start before 3 s of listening', async () => {
    const app = await listenFor(2999, ['Tide', 'Wren']);

    app.playback.skipToNext();
    await advanceTime();
    app.player.advancePosition(2999);

    expect(app.prefetchTracks).not.toHaveBeenCalled();
  });

  it('gets the current song and those after it', async () => {
    const app = await listenFor(3000, ['A', 'Tide', 'B', 'Wren'], 1);

    expect(app.prefetchTracks.mock.calls).toEqual([[['Tide', 'B', 'Wren'].map(app.getItemId)]]);
  });

  it('continues with the start of the queue under repeat-all', async () => {
    const app = await listenFor(3000, ['Tide', 'Wren'], 1);

    app.playback.setRepeat('all');

    expect(app.prefetchTracks).toHaveBeenLastCalledWith(['Wren', 'Tide'].map(app.getItemId));
  });

  it('follows an edit of the queue', async () => {
    const app = await listenFor(3000, ['A', 'Tide']);

    app.playback.playNext(app.getItems(['Wren']));

    expect(app.prefetchTracks).toHaveBeenLastCalledWith(['A', 'Wren', 'Tide'].map(app.getItemId));
  });

  it('is not interrupted when a song ends', async () => {
    const app = await listenFor(3000, ['Tide', 'Wren']);

    await app.finishItem();

    expect(app.prefetchTracks).toHaveBeenNthCalledWith(2, [app.getItemId('Wren')]);
  });

  it('stops at a skip', async () => {
    const app = await listenFor(3000, ['Tide', 'Wren']);

    app.playback.skipToNext();

    expect(app.prefetchTracks).toHaveBeenLastCalledWith([]);
  });
});
