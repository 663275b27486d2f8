import type { Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { pickWithButton, tapButton, tapRow } from '../../dev/automation/phoneActions';
import { openNowPlaying, waitUntilPlaying } from '../../dev/automation/playerActions';
import { startPreviewSession, type PreviewSession } from '../../dev/automation/previewSession';
import { getExecutablePath } from '../../dev/mediaProxy/buildNativeProxy';
import { createNativeMediaProxy } from '../../dev/mediaProxy/nativeMediaProxy';
import { buildPreview } from '../../dev/previewServer/buildPreview';
import { generateSample } from '../../dev/sampleAudio/generateSample';

const DURATION_SECONDS = 60;
// Shorter than the time that playback needs to reach the middle without a seek.
const POLL_OPTIONS = { timeout: 20_000 };

let session: PreviewSession;

beforeAll(async () => {
  await buildPreview();
  session = await startPreviewSession({
    createMediaProxy: () => createNativeMediaProxy(getExecutablePath('sanitized')),
  });
});

afterAll(() => session.close());

async function importAndPlay(name: string) {
  const { page } = await session.openPhone();
  onTestFinished(() => page.close());
  await pickWithButton(page, 'Import files', [await generateSample(name, DURATION_SECONDS)]);
  await tapButton(page, 'Done');
  await tapRow(page, `${DURATION_SECONDS}s-`);
  await waitUntilPlaying(page);
  return page;
}

/** Returns where the last played range starts and how long it is, in seconds. */
function getLastPlayedRange(page: Page) {
  return page.locator('audio').evaluate(({ played }: HTMLAudioElement) => {
    const start = played.start(played.length - 1);
    return { start, length: played.end(played.length - 1) - start };
  });
}

describe.each(['ape.ape', 'dsd.dsf', 'wma.wma'])('%s in the app', (name) => {
  it('plays', async () => {
    const page = await importAndPlay(name);

    await expect
      .poll(async () => (await getLastPlayedRange(page)).length, POLL_OPTIONS)
      .toBeGreaterThan(1);
  });

  it('continues from the middle after a tap on the seek bar', async () => {
    const page = await importAndPlay(name);
    const nowPlaying = await openNowPlaying(page);

    await nowPlaying.getByRole('slider').tap();

    await expect
      .poll(() => getLastPlayedRange(page), POLL_OPTIONS)
      .toSatisfy(({ start, length }) => Math.abs(start - DURATION_SECONDS / 2) < 1 && length > 1);
  });
});
