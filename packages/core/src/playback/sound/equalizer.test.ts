import { describe, expect, it, vi } from 'vitest';
import { createRemotePlayback } from '../../../../../test/harness/remotePlayback';
import { advanceTime, createTestPlayback } from '../../../../../test/harness/testPlayback';
import { LinnetError } from '../../errors';
import { FLAT_GAINS_DB } from '../../settings';

const BASS_GAINS_DB = [6, 3, 0, 0, 0, 0, 0, 0, 0, 0];
const CUT_GAINS_DB = [0, 0, 0, 0, 0, 0, 0, 0, -3, -6];

type App = Pick<
  Awaited<ReturnType<typeof createTestPlayback>>,
  'playback' | 'player' | 'proxySources'
>;

async function setGains(app: App, gainsDb: readonly number[]) {
  await app.playback.setEqualizerGains(gainsDb);
  await advanceTime();
}

function getProxyGains(app: App, slot: 'currentItem' | 'nextItem' = 'currentItem') {
  return app.proxySources.get(app.player.state[slot]?.url ?? '')?.decoding?.equalizerGainsDb;
}

async function playEqualized(titles = ['A', 'B']) {
  const app = await createTestPlayback();
  await setGains(app, CUT_GAINS_DB);
  await app.playTitles(titles);
  return app;
}

async function streamEqualized() {
  const app = await createRemotePlayback();
  await setGains(app, CUT_GAINS_DB);
  await app.playTitles(['Tide']);
  return app;
}

describe('the media proxy', () => {
  it('receives the gains with the automatic preamp', async () => {
    const app = await playEqualized();

    await setGains(app, BASS_GAINS_DB);

    expect(getProxyGains(app)).toEqual([0, -3, -6, -6, -6, -6, -6, -6, -6, -6]);
  });

  it('is left when the equalizer is turned off', async () => {
    const app = await playEqualized();

    await app.core.settings.updateSettings({ isEqualizerEnabled: false });
    await advanceTime();

    expect([app.getAudibleTitle(), app.proxySources.size]).toEqual(['A', 0]);
  });

  it('is left for a flat curve', async () => {
    const app = await playEqualized();

    await setGains(app, FLAT_GAINS_DB);

    expect([app.getAudibleTitle(), app.proxySources.size]).toEqual(['A', 0]);
  });

  it('is not used for a station', async () => {
    const app = await playEqualized(['Jazz']);

    await setGains(app, BASS_GAINS_DB);

    expect([app.player.state.loadCount, app.proxySources.size]).toEqual([1, 0]);
  });

  it('is not used for a recording that is too long for a WAV file', async () => {
    const app = await playEqualized();
    await app.updateTracks(['C'], 'durationMs = 30 * 3600 * 1000');

    await app.playTitles(['C']);

    expect([app.getAudibleTitle(), app.proxySources.size]).toEqual(['C', 0]);
  });
});

describe('a change of the gains', () => {
  it('continues at the position that the player has reached', async () => {
    const app = await playEqualized();
    app.player.advancePosition(42_000);
    await advanceTime(200);

    await setGains(app, BASS_GAINS_DB);

    expect(app.player.state).toMatchObject({ positionMs: 42_200, isPlaying: true, loadCount: 2 });
  });

  it('replaces the preloaded track', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);

    await setGains(app, CUT_GAINS_DB);

    expect(getProxyGains(app, 'nextItem')).toEqual(CUT_GAINS_DB);
  });

  it('leaves a paused track paused at its position', async () => {
    const app = await playEqualized();
    app.player.advancePosition(42_000);
    app.playback.pause();
    await advanceTime(200);

    await setGains(app, BASS_GAINS_DB);

    expect([app.getState().status, app.getPositionMs()]).toEqual(['paused', 42_000]);
  });

  it('wins over an earlier change that is still loading', async () => {
    const app = await playEqualized();

    await app.playback.setEqualizerGains(BASS_GAINS_DB);
    await setGains(app, CUT_GAINS_DB);

    expect(getProxyGains(app)).toEqual(CUT_GAINS_DB);
  });

  it('keeps the buffered audio of a stream during an outage', async () => {
    const app = await streamEqualized();
    await app.setConnected(false);

    await setGains(app, BASS_GAINS_DB);

    expect([app.getAudibleTitle(), app.player.state.loadCount]).toEqual(['Tide', 1]);
  });

  it.each([[[1, 2]], [Array(10).fill(12.5)], [Array(10).fill(NaN)]])(
    'is rejected for %j',
    async (gainsDb) => {
      const app = await createTestPlayback();

      await expect(app.playback.setEqualizerGains(gainsDb)).rejects.toThrow(RangeError);
    },
  );
});

describe('when the media proxy fails', () => {
  async function playAfterProxyFailure() {
    const app = await createTestPlayback();
    await setGains(app, CUT_GAINS_DB);
    vi.spyOn(app.fakes.mediaProxy, 'ensureListening').mockRejectedValueOnce(
      new LinnetError('proxy_unavailable', 'the listener did not start'),
    );
    await app.playTitles(['A', 'B']);
    return app;
  }

  it('the track plays without the equalizer and without an error', async () => {
    const app = await playAfterProxyFailure();

    expect([app.getAudibleTitle(), getProxyGains(app), app.reportedCodes]).toEqual([
      'A',
      undefined,
      [],
    ]);
  });

  it('the state reports the bypass', async () => {
    const app = await playAfterProxyFailure();

    expect(app.getState().isEqualizerBypassed).toBe(true);
  });

  it('the next track is equalized again', async () => {
    const app = await playAfterProxyFailure();

    await app.finishItem();

    expect(getProxyGains(app)).toEqual(CUT_GAINS_DB);
  });

  it('a track that was playing continues at its position', async () => {
    const app = await playEqualized();
    app.player.advancePosition(5000);

    await app.failItem();
    await app.failItem();

    expect([app.getAudibleTitle(), getProxyGains(app), app.player.state.positionMs]).toEqual([
      'A',
      undefined,
      5000,
    ]);
  });

  it('a stream that it cannot decode is relayed', async () => {
    const app = await streamEqualized();

    await app.failStream('decode_failed');

    expect([app.getAudibleTitle(), getProxyGains(app)]).toEqual(['Tide', undefined]);
  });
});

it('stays equalized after an outage of the server', async () => {
  const app = await streamEqualized();

  await app.failStream('server_unreachable');
  await advanceTime(15_000);

  expect([app.getAudibleTitle(), getProxyGains(app)]).toEqual(['Tide', CUT_GAINS_DB]);
});

describe('a saved preset', () => {
  async function saveCarPreset() {
    const app = await createTestPlayback();
    await app.playback.saveEqualizerPreset({ name: ' Car ', gainsDb: BASS_GAINS_DB });
    return { ...app, getPresets: () => app.core.settings.store.getState().equalizerPresets };
  }

  it('survives a relaunch', async () => {
    const app = await saveCarPreset();

    const { core } = await app.relaunch();

    expect(core.settings.store.getState().equalizerPresets).toEqual([
      { name: 'Car', gainsDb: BASS_GAINS_DB },
    ]);
  });

  it('is replaced by one of the same name', async () => {
    const app = await saveCarPreset();

    await app.playback.saveEqualizerPreset({ name: 'car', gainsDb: CUT_GAINS_DB });

    expect(app.getPresets()).toEqual([{ name: 'car', gainsDb: CUT_GAINS_DB }]);
  });

  it('is deleted without the others', async () => {
    const app = await saveCarPreset();
    await app.playback.saveEqualizerPreset({ name: 'Earbuds', gainsDb: CUT_GAINS_DB });

    await app.playback.deleteEqualizerPreset('Car');

    expect(app.getPresets()).toEqual([{ name: 'Earbuds', gainsDb: CUT_GAINS_DB }]);
  });

  it.each([' ', 'rock', 'x'.repeat(25)])('cannot be named "%s"', async (name) => {
    const { playback } = await createTestPlayback();

    await expect(playback.saveEqualizerPreset({ name, gainsDb: CUT_GAINS_DB })).rejects.toThrow(
      RangeError,
    );
  });
});
