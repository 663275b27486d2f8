import { advanceTime, createTestPlayback } from './testPlayback';

export const MINUTE_MS = 60_000;

/** Makes "A" an audiobook of an hour, with chapters at 0, 10 and 30 minutes, and "B" a long mix. */
export async function addTestRecordings<App extends Awaited<ReturnType<typeof createTestPlayback>>>(
  app: App,
) {
  const bookFileId = "(SELECT fileId FROM tracks WHERE title = 'A')";
  await app.database.executeBatch([
    { sql: `UPDATE files SET path = 'Book.M4B' WHERE id = ${bookFileId}` },
    ...[0, 10, 30].map((minutes) => ({
      sql: `INSERT INTO chapters (fileId, startMs, title) VALUES (${bookFileId}, ?, '')`,
      parameters: [minutes * MINUTE_MS],
    })),
  ]);
  await app.updateTracks(['A', 'B'], `durationMs = ${60 * MINUTE_MS}`);

  return {
    ...app,
    async playFrom(titles: string[], positionMs: number) {
      await app.playTitles(titles);
      app.playback.seekTo(positionMs);
      await advanceTime();
    },
    async getResumePosition(title: string) {
      await advanceTime();
      return (await app.core.library.getResumePositions())[app.getItemId(title)];
    },
  };
}

export async function createTestRecordings() {
  return addTestRecordings(await createTestPlayback());
}
