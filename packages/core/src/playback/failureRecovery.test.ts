import { describe, expect, it, vi } from 'vitest';
import { advanceTime, createTestPlayback } from '../../../../test/harness/testPlayback';
import { LinnetError } from '../errors';

describe('unplayable tracks', () => {
  async function advancePastMissingTracks() {
    const app = await createTestPlayback();
    await app.updateTracks(['B', 'C', 'D'], 'missing = 1');
    await app.playTitles(['A', 'B', 'C', 'D', 'E']);
    await app.finishItem();
    return app;
  }

  it('are skipped in one step', async () => {
    const app = await advancePastMissingTracks();

    expect(app.getAudibleTitle()).toBe('E');
    expect(app.player.state.loadCount).toBe(2);
  });

  it('are reported once', async () => {
    const app = await advancePastMissingTracks();

    expect(app.reportedCodes).toEqual(['file_not_found']);
  });

  it('are skipped when thousands precede a playable one', async () => {
    const app = await createTestPlayback();
    await app.updateTracks(['A'], 'missing = 1');

    await app.playTitles([...Array(2500).fill('A'), 'B']);

    expect(app.getAudibleTitle()).toBe('B');
  });

  it.each([
    [['A', 'B', 'C'], 'A'],
    [['B', 'B', 'C'], 'C'],
  ])('are skipped backward from the end of %j to %s', async (titles, expectedTitle) => {
    const app = await createTestPlayback();
    await app.updateTracks(['B'], 'missing = 1');
    await app.playTitles(titles, 2);

    app.playback.skipToPrevious();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe(expectedTitle);
  });

  it.each(['off', 'all', 'one'] as const)(
    'stop playback under repeat-%s when nothing is playable',
    async (mode) => {
      const app = await createTestPlayback();
      await app.updateTracks(['A', 'B'], 'missing = 1');
      app.playback.setRepeat(mode);

      await app.playTitles(['A', 'B']);

      expect(app.getState()).toMatchObject({ status: 'failed', errorCode: 'file_not_found' });
    },
  );

  it('are each tried once under repeat-all when the player fails on all of them', async () => {
    const app = await createTestPlayback();
    app.player.state.loadOutcome = 'failed';
    app.playback.setRepeat('all');

    await app.playTitles(['A', 'B', 'C']);

    expect(app.player.state.loadCount).toBe(3);
    expect(app.getState().status).toBe('failed');
    expect(app.reportedCodes).toEqual(['playback_failed']);
  });

  it('are named in the report', async () => {
    const app = await createTestPlayback();
    const onFailure = vi.fn();
    app.core.events.on('backgroundFailure', onFailure);
    await app.playTitles(['A', 'B']);

    await app.failItem();

    expect(onFailure.mock.calls).toMatchObject([[{ itemTitle: 'A' }]]);
  });

  it('are skipped backward by Previous when only the player finds the damage', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B', 'C'], 2);
    app.playback.skipToPrevious();
    await advanceTime();

    await app.failItem();

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('do not include a track whose load the player refused', async () => {
    const app = await createTestPlayback();
    vi.spyOn(app.player, 'load').mockRejectedValue(new LinnetError('playback_failed', 'no setup'));

    await app.playTitles(['A', 'B']);

    expect(app.getCurrentTitle()).toBe('A');
    expect(app.getState().status).toBe('failed');
  });
});

describe('stalls', () => {
  it('reloads at the same position after 12 s of buffering', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    app.player.advancePosition(5000);

    app.player.sendItemEvent('buffering');
    await advanceTime(12_000);

    expect(app.player.state).toMatchObject({ loadCount: 2, positionMs: 5000, isPlaying: true });
  });

  it('fails on the same track when the reload also stalls', async () => {
    const app = await createTestPlayback();
    app.player.state.loadOutcome = 'buffering';
    await app.playTitles(['A', 'B']);

    await advanceTime(24_000);

    expect(app.getCurrentTitle()).toBe('A');
    expect(app.getState()).toMatchObject({ status: 'failed', errorCode: 'playback_stalled' });
  });

  it('does not count buffering that progress has ended', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);

    app.player.sendItemEvent('buffering');
    app.player.advancePosition(1000);
    await advanceTime(60_000);

    expect(app.player.state.loadCount).toBe(1);
  });
});
