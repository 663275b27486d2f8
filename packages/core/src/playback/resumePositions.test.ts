import { describe, expect, it, vi } from 'vitest';
import { advanceTime } from '../../../../test/harness/testPlayback';
import { createTestRecordings, MINUTE_MS } from '../../../../test/harness/testRecordings';

async function leaveTrackAt(title: string, positionMs: number) {
  const app = await createTestRecordings();
  await app.playFrom([title], positionMs - 1000);
  app.player.advancePosition(1000);
  await app.playTitles(['J']);
  return app;
}

describe('a new play', () => {
  it.each([
    ['an audiobook', 'A', 95_000, 95_000],
    ['a long mix', 'B', 95_000, 95_000],
    ['a song', 'C', 95_000, 0],
    ['a book that had hardly begun', 'A', 4000, 0],
    ['a book in its last seconds', 'A', 60 * MINUTE_MS - 9000, 0],
  ])('of %s (%s) that was left at %i ms starts at %i ms', async (_, title, leftAtMs, expected) => {
    const app = await leaveTrackAt(title, leftAtMs);

    await app.playTitles([title]);

    expect(app.player.state.positionMs).toBe(expected);
  });

  it('resumes when the queue advances to it', async () => {
    const app = await leaveTrackAt('A', 95_000);
    await app.playTitles(['C', 'A']);

    await app.finishItem();

    expect([app.getAudibleTitle(), app.player.state.positionMs]).toEqual(['A', 95_000]);
  });

  it('of the playing book continues, also while another write delays the save', async () => {
    const app = await createTestRecordings();
    await app.playFrom(['A'], 20_000);
    const slowWrite = () => new Promise((resolve) => setTimeout(resolve, 500));
    const executeBatch = app.database.executeBatch;
    vi.spyOn(app.database, 'executeBatch').mockImplementation((statements) =>
      slowWrite().then(() => executeBatch(statements)),
    );

    await app.playTitles(['A']);
    await advanceTime(3000);

    expect(app.player.state).toMatchObject({ loadCount: 2, positionMs: 20_000 });
  });

  it('starts a finished book again under repeat-one', async () => {
    const app = await leaveTrackAt('A', 95_000);
    app.playback.setRepeat('one');
    await app.playTitles(['A']);

    await app.finishItem();

    expect([app.getAudibleTitle(), app.player.state.positionMs]).toEqual(['A', 0]);
  });

  it('prefers a seek that was made while it loaded', async () => {
    const app = await leaveTrackAt('A', 95_000);

    app.playback.playListFrom(app.getList(['A']), 0, app.getItems(['A'])[0]);
    app.playback.seekTo(20_000);
    await advanceTime();

    expect(app.player.state.positionMs).toBe(20_000);
  });
});

describe('the stored position', () => {
  it('follows a pause', async () => {
    const app = await createTestRecordings();
    await app.playFrom(['A'], 20_000);

    app.playback.pause();

    expect(await app.getResumePosition('A')).toBe(20_000);
  });

  it('follows playback once a minute', async () => {
    const app = await createTestRecordings();
    await app.playTitles(['A']);

    app.player.advancePosition(2.5 * MINUTE_MS);

    expect(await app.getResumePosition('A')).toBe(2 * MINUTE_MS);
  });

  it('catches up with the restored queue after a termination', async () => {
    const app = await createTestRecordings();
    await app.playTitles(['A']);
    app.player.advancePosition(95_000);

    await (
      await app.relaunch()
    ).restoration;

    expect(await app.getResumePosition('A')).toBe(95_000);
  });

  it('is cleared at the end of the track', async () => {
    const app = await createTestRecordings();
    await app.playFrom(['A', 'C'], 50 * MINUTE_MS);

    await app.finishItem();

    expect(await app.getResumePosition('A')).toBeUndefined();
  });

  it('survives a skip that comes before the book has loaded', async () => {
    const app = await leaveTrackAt('A', 95_000);
    await app.playTitles(['C', 'A', 'D']);

    app.playback.skipToNext();
    app.playback.skipToNext();

    expect(await app.getResumePosition('A')).toBe(95_000);
  });

  it('survives a play while the file is missing', async () => {
    const app = await leaveTrackAt('A', 95_000);
    await app.updateTracks(['A'], 'missing = 1');

    await app.playTitles(['A', 'C']);

    expect(await app.getResumePosition('A')).toBe(95_000);
  });
});
