import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  createTestPlayback,
  TRACK_DURATION_MS,
} from '../../../../../test/harness/testPlayback';
import { LinnetError } from '../../errors';
import { isNativelyDecodable } from './formatRouting';

const APE_COLUMNS = "format = 'APE'";

/** The tracks "A", "B" and "C" need decoding. */
async function createApePlayback() {
  const app = await createTestPlayback();
  await app.updateTracks(['A', 'B', 'C'], APE_COLUMNS);
  const closeListener = () =>
    vi.spyOn(app.fakes.mediaProxy, 'ensureListening').mockResolvedValueOnce({ wasRestarted: true });
  return { ...app, closeListener };
}

describe('isNativelyDecodable', () => {
  it.each([
    ['a.mp3', 'MP3', 'MP3', true, true],
    ['a.aac', 'AAC', 'AAC', true, true],
    ['a.m4a', 'AAC', 'AAC', true, true],
    ['A.FLAC', 'FLAC', 'FLAC', true, true],
    ['a.flac', 'FLAC', null, true, true],
    ['a.wav', 'WAV', 'PCM', true, true],
    ['a.m4a', 'ALAC', 'ALAC', false, true],
    ['a.aiff', 'AIFF', 'PCM', false, true],
    ['a.ogg', 'Ogg Vorbis', 'Vorbis', true, false],
    ['a.opus', 'Opus', 'Opus', true, false],
    ['misnamed.mp3', 'FLAC', 'FLAC', true, false],
    ['a.wav', 'WAV', 'ADPCM', false, false],
    ['a.wav', 'WAV', 'PCM float', false, false],
    ['a.oga', 'Ogg FLAC', 'FLAC', false, false],
    ['a.mka', 'Matroska', 'FLAC', false, false],
    ['a.ape', 'APE', 'APE', false, false],
    ['a.wv', 'WavPack', 'WavPack', false, false],
    ['a.mpc', 'Musepack', 'Musepack', false, false],
    ['a.tta', 'TTA', 'TTA', false, false],
    ['a.tak', 'TAK', 'TAK', false, false],
    ['a.dsf', 'DSF', 'DSD', false, false],
    ['a.dff', 'DFF', 'DSD', false, false],
    ['a.wma', 'WMA', 'WMA', false, false],
  ])('for %s (%s, %s) is %s on Android and %s on iOS', (path, format, codec, onAndroid, onIos) => {
    expect(isNativelyDecodable({ path, format, codec }, 'android')).toBe(onAndroid);
    expect(isNativelyDecodable({ path, format, codec }, 'ios')).toBe(onIos);
  });
});

describe('the media proxy', () => {
  it.each(['A', 'Jazz'])('is not touched while %s plays, resumes and fails', async (title) => {
    const callProxy = vi.fn();
    const app = await createTestPlayback({ mediaProxy: new Proxy({}, { get: () => callProxy }) });

    await app.playTitles([title, 'B']);
    app.playback.pause();
    app.player.sendEvent({ type: 'remotePlay' });
    await advanceTime();
    app.fakes.appLifecycle.setForeground(true);
    await app.failItem();

    expect(callProxy).not.toHaveBeenCalled();
  });

  it('decodes a local file that the OS cannot', async () => {
    const app = await createApePlayback();

    await app.playTitles(['A']);

    expect(app.proxySources.get(app.player.state.currentItem.url)).toEqual({
      uri: expect.stringMatching(/^file:/),
      serverId: null,
      extension: 'flac',
      decoding: { durationMs: TRACK_DURATION_MS },
    });
  });

  it('holds only the sources of the current and the next track', async () => {
    const app = await createApePlayback();
    await app.playTitles(['A', 'B', 'C']);

    await app.finishItem();

    const { currentItem, nextItem } = app.player.state;
    expect([...app.proxySources.keys()]).toEqual([currentItem.url, nextItem.url]);
  });

  it('lets ordinary files play when it is unavailable', async () => {
    const app = await createApePlayback();
    vi.spyOn(app.fakes.mediaProxy, 'ensureListening').mockRejectedValue(
      new LinnetError('proxy_unavailable', 'not linked'),
    );

    await app.playTitles(['A', 'B', 'D']);

    expect(app.getAudibleTitle()).toBe('D');
    expect(app.reportedCodes).toEqual(['proxy_unavailable']);
  });

  it('skips no song after an unforeseen error', async () => {
    const app = await createApePlayback();
    vi.spyOn(app.fakes.mediaProxy, 'ensureListening').mockRejectedValue(new TypeError('no reply'));

    await app.playTitles(['A', 'D']);

    expect([app.getCurrentTitle(), app.getState().status]).toEqual(['A', 'failed']);
  });

  it('names the cause of a failure', async () => {
    const app = await createApePlayback();
    await app.playTitles(['A', 'D']);
    vi.spyOn(app.fakes.mediaProxy, 'getSourceFailure').mockResolvedValue({
      code: 'decode_failed',
      fingerprint: null,
    });

    await app.failItem();

    expect(app.reportedCodes).toEqual(['decode_failed']);
  });
});

describe('after iOS closed the proxy listener, the track is reloaded at its position', () => {
  const RELOADED_STATE = { loadCount: 2, positionMs: 8000, isPlaying: true };

  async function playThenCloseListener() {
    const app = await createApePlayback();
    await app.playTitles(['A']);
    app.player.advancePosition(8000);
    app.closeListener();
    return app;
  }

  it('on remote play', async () => {
    const app = await playThenCloseListener();
    app.playback.pause();

    app.player.sendEvent({ type: 'remotePlay' });
    await advanceTime();

    expect(app.player.state).toMatchObject(RELOADED_STATE);
  });

  it('on foreground', async () => {
    const app = await playThenCloseListener();

    app.fakes.appLifecycle.setForeground(true);
    await advanceTime();

    expect(app.player.state).toMatchObject(RELOADED_STATE);
  });

  it('on Play, when the app returned to the foreground paused', async () => {
    const app = await playThenCloseListener();
    app.playback.pause();
    app.fakes.appLifecycle.setForeground(true);
    await advanceTime();

    app.playback.play();
    await advanceTime();

    expect(app.player.state).toMatchObject(RELOADED_STATE);
  });

  it('when the player fails', async () => {
    const app = await playThenCloseListener();

    await app.failItem();

    expect(app.player.state).toMatchObject(RELOADED_STATE);
  });
});
