import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  createTestPlayback,
  TRACK_DURATION_MS,
} from '../../../../../test/harness/testPlayback';

/** A, B and C are the first tracks of an album whose gain is -6 dB. The others have no gain. */
async function createTaggedPlayback() {
  const app = await createTestPlayback();
  const updateFile = (title: string, assignments: string) =>
    app.database.executeBatch([
      {
        sql: `UPDATE trackFiles SET ${assignments} WHERE trackId = ?`,
        parameters: [app.getItemId(title)],
      },
    ]);
  await app.updateTracks(['A', 'B', 'C'], "discNo = 1, trackNo = instr('ABC', title)");
  await updateFile('A', 'albumGainDb = -6, trackGainDb = -2');
  await updateFile('B', 'albumGainDb = -6, trackGainDb = -12');
  await updateFile('C', 'albumGainDb = -6, trackGainDb = -9');
  const getVolumeDb = () => Math.round(20 * Math.log10(app.player.state.volume));
  return { ...app, updateFile, getVolumeDb };
}

async function playInTrackMode(titles: string[]) {
  const app = await createTaggedPlayback();
  await app.core.settings.updateSettings({ levelingMode: 'track' });
  await app.playTitles(titles);
  return app;
}

describe('the automatic mode', () => {
  it.each([
    [['A', 'B'], 0, -6],
    [['A', 'B'], 1, -6],
    [['A'], 0, -2],
    [['A', 'A'], 0, -2],
    [['B', 'A'], 0, -12],
    [['A', 'Jazz', 'B'], 0, -2],
  ])('plays %j from index %i at %i dB', async (titles, startIndex, expectedDb) => {
    const app = await createTaggedPlayback();

    await app.playTitles(titles, startIndex);

    expect(app.getVolumeDb()).toBe(expectedDb);
  });

  it('uses the track gain before a track of another album', async () => {
    const app = await createTaggedPlayback();
    await app.updateTracks(['B'], 'albumId = NULL');

    await app.playTitles(['A', 'B']);

    expect(app.getVolumeDb()).toBe(-2);
  });

  it('uses the album gain across a change of disc', async () => {
    const app = await createTaggedPlayback();
    await app.updateTracks(['A'], 'discNo = 2');

    await app.playTitles(['C', 'A']);

    expect(app.getVolumeDb()).toBe(-6);
  });

  it('changes to the track gain when the queue is shuffled', async () => {
    const app = await createTaggedPlayback();
    await app.playTitles(['A', 'B']);

    app.playback.setShuffle(true);

    expect(app.getVolumeDb()).toBe(-2);
  });

  it('keeps one volume through an album', async () => {
    const app = await createTaggedPlayback();
    await app.playTitles(['A', 'B', 'C']);
    const setVolume = vi.spyOn(app.player, 'setVolume');

    app.player.advancePosition(TRACK_DURATION_MS);
    await app.finishItem();
    await app.finishItem();

    expect(setVolume).not.toHaveBeenCalled();
  });
});

describe('a track never starts louder than its gain', () => {
  it('before the rest of its list has been read', async () => {
    const app = await createTaggedPlayback();
    const startVolumesDb: number[] = [];
    vi.spyOn(app.player, 'play').mockImplementation(
      async () => void startVolumesDb.push(app.getVolumeDb()),
    );

    await app.playTitles(['A', 'B']);

    expect(startVolumesDb).toEqual([-6]);
  });

  it('at a gapless change', async () => {
    const app = await playInTrackMode(['A', 'B']);

    app.player.advancePosition(TRACK_DURATION_MS - 500);

    expect(app.getVolumeDb()).toBe(-12);
  });

  it('after a seek to the end of the track before it', async () => {
    const app = await playInTrackMode(['A', 'B']);

    app.playback.seekTo(TRACK_DURATION_MS);

    expect(app.getVolumeDb()).toBe(-12);
  });
});

it('raises the volume only after a gapless change', async () => {
  const app = await playInTrackMode(['B', 'A']);
  app.player.advancePosition(TRACK_DURATION_MS);
  const endVolumeDb = app.getVolumeDb();

  await app.finishItem();

  expect([endVolumeDb, app.getVolumeDb()]).toEqual([-12, -2]);
});

it('applies a new preamp without a reload', async () => {
  const app = await playInTrackMode(['B']);

  await app.core.settings.updateSettings({ levelingPreampDb: 5 });

  expect([app.getVolumeDb(), app.player.state.loadCount]).toEqual([-7, 1]);
});

it('multiplies the gain by the sleep fade', async () => {
  const app = await playInTrackMode(['B']);
  app.playback.startSleepTimer(1);

  await advanceTime(65_000);

  expect(app.getVolumeDb()).toBe(-24);
});

it('plays a station at full volume', async () => {
  const app = await playInTrackMode(['B', 'Jazz']);

  await app.finishItem();

  expect(app.player.state.volume).toBe(1);
});

describe('the median gain of the library', () => {
  it('applies to an untagged track', async () => {
    const app = await playInTrackMode(['D']);

    expect(app.getVolumeDb()).toBe(-9);
  });

  it('replaces a gain and a peak that are out of range', async () => {
    const app = await createTaggedPlayback();
    await app.updateFile('D', 'trackGainDb = -999, trackPeak = 32767');

    await app.playTitles(['D']);

    expect(app.getVolumeDb()).toBe(-9);
  });

  it('does not exist without a tagged track', async () => {
    const app = await createTestPlayback();

    expect(await app.playback.getAppliedGain(app.getItemId('A'))).toBeNull();
  });
});

it.each([
  ['A', { gainDb: -6, basis: 'album' }],
  ['C', { gainDb: -9, basis: 'track' }],
])('reports the gain of %s while A and B play', async (title, expectedGain) => {
  const app = await createTaggedPlayback();
  await app.playTitles(['A', 'B']);

  expect(await app.playback.getAppliedGain(app.getItemId(title))).toMatchObject(expectedGain);
});
