import type { Locator, Page } from 'playwright-core';
import { beforeAll, describe, expect, it } from 'vitest';
import { dragByTouch, pickWithButton, tapButton, tapRow } from '../../dev/automation/phoneActions';
import {
  findTracksByTitle,
  openNowPlaying,
  openPlayerSheet,
  playItems,
  waitUntilPlaying,
} from '../../dev/automation/playerActions';
import type { PhoneOptions } from '../../dev/automation/previewSession';
import { DEMO_MUSIC_DIRECTORY } from '../../dev/demo/demoAlbums';
import { createTestDirectory } from '../harness/testDirectory';
import { openPhone } from './openPhone';

const QUEUE_TITLES = ['Low Tide', 'Harbor Lights', 'Salt and Cedar', 'Blue Hour'];
const ROW_HEIGHT = 64;

async function startPlayback(options?: PhoneOptions) {
  const { page } = await openPhone({
    demoDirectory: 'Ana Marlow/Low Tide',
    initialTab: 'Home',
    ...options,
  });
  await playItems(page, await findTracksByTitle(page, QUEUE_TITLES));
  await waitUntilPlaying(page);
  return page;
}

async function openPausedPlayer() {
  const page = await startPlayback();
  const nowPlaying = await openNowPlaying(page);
  await tapButton(nowPlaying, 'Pause');
  return { page, nowPlaying };
}

/** The lyrics have 4,000 lines, one every 10 ms, and lines of different lengths. */
async function playSongWithLongLyrics() {
  const lines = Array.from(
    { length: 4000 },
    (_, index) => `[00:${(index / 100).toFixed(2)}]${'low tide '.repeat(index % 9)}`,
  );
  const directory = await createTestDirectory({ '01 Low Tide.lrc': lines.join('\n') });
  const { page } = await openPhone();
  await pickWithButton(page, 'Import files', [
    `${DEMO_MUSIC_DIRECTORY}/Ana Marlow/Low Tide/01 Low Tide.mp3`,
    directory.resolvePath('01 Low Tide.lrc'),
  ]);
  await tapButton(page, 'Done');
  await tapRow(page, 'Low Tide');
  return page;
}

function getAudioState(page: Page) {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => ({
    paused: audio.paused,
    volume: audio.volume,
    currentTime: audio.currentTime,
    playedFraction: audio.currentTime / audio.duration,
    playbackRate: audio.playbackRate,
    preservesPitch: audio.preservesPitch,
  }));
}

function getLockScreenTitle(page: Page) {
  return page.evaluate(() => window.linnet.services.audioPlayer.getMetadata()?.title);
}

/** Skips to the next song, paused, as soon as a finger moves. */
function skipDuringNextDrag(page: Page) {
  return page.evaluate(async () => {
    const { playback } = await window.linnet.loadCore();
    for (const command of [playback.skipToNext, playback.pause])
      document.addEventListener('touchmove', command, { once: true });
  });
}

function listQueueTitles(queue: Locator) {
  return queue
    .getByRole('button', { name: /^Reorder / })
    .evaluateAll((handles) => handles.map((handle) => handle.ariaLabel?.replace('Reorder ', '')));
}

describe('acceptance check 12: sleep timer', () => {
  async function startOneMinuteTimer() {
    const page = await startPlayback({ preparePage: (newPage) => newPage.clock.install() });
    await openNowPlaying(page);
    const sheet = await openPlayerSheet(page, 'Sleep timer');
    await sheet.getByLabel('Custom minutes').fill('1');
    await tapButton(sheet, 'Start');
    return page;
  }

  it('fades the audio after its deadline', async () => {
    const page = await startOneMinuteTimer();
    const { sleepEndsAt } = await page.evaluate(async () =>
      (await window.linnet.loadCore()).settings.store.getState(),
    );

    await page.clock.pauseAt(Date.parse(sleepEndsAt) + 5000);

    await expect
      .poll(() => getAudioState(page))
      .toMatchObject({ paused: false, volume: expect.closeTo(0.25, 1) });
  });

  it('has paused the audio 10 s after a custom minute', async () => {
    const page = await startOneMinuteTimer();

    await page.clock.fastForward(70_000);

    await expect.poll(() => getAudioState(page)).toMatchObject({ paused: true, volume: 1 });
  });
});

describe('Now Playing', () => {
  it('opens with an upward swipe on the mini player', async () => {
    const page = await startPlayback();

    await dragByTouch(page.getByRole('region', { name: 'Mini player' }), { deltaY: -120 });

    await expect.poll(() => page.getByLabel('Now Playing', { exact: true }).count()).toBe(1);
  });

  it('closes with a downward drag on the cover', async () => {
    const { nowPlaying } = await openPausedPlayer();

    await dragByTouch(nowPlaying.getByRole('img', { name: 'Cover' }), { deltaY: 240 });

    await expect.poll(() => nowPlaying.count()).toBe(0);
  });

  it('pages to the lyrics with a swipe on the cover', async () => {
    const { nowPlaying } = await openPausedPlayer();

    await dragByTouch(nowPlaying.getByRole('img', { name: 'Cover' }), { deltaX: -300 });

    await expect.poll(() => nowPlaying.getByRole('region', { name: 'Lyrics' }).count()).toBe(1);
  });

  it('does not seek after a drag across a track change', async () => {
    const { page } = await openPausedPlayer();
    await skipDuringNextDrag(page);

    await dragByTouch(page.getByRole('slider'), { deltaX: 80 });

    await expect.poll(() => getLockScreenTitle(page)).toBe('Harbor Lights');
    expect(await getAudioState(page)).toMatchObject({ currentTime: 0 });
  });

  it('seeks to where a drag on the seek bar ends', async () => {
    const { page } = await openPausedPlayer();
    const seekBar = page.getByRole('slider');
    const seekBarWidth = await seekBar.evaluate((element) => element.clientWidth);

    await dragByTouch(seekBar, { deltaX: seekBarWidth / 4 });

    await expect.poll(async () => (await getAudioState(page)).playedFraction).toBeCloseTo(0.75, 1);
  });
});

describe('timed lyrics', () => {
  it('hold the current line at 42% of their height after a seek across 2,000 lines', async () => {
    const page = await playSongWithLongLyrics();
    await tapButton(await openNowPlaying(page), 'Pause');
    await tapButton(page, 'Lyrics');

    await page.getByRole('slider').tap();

    const getLinePosition = () =>
      page.getByRole('region', { name: 'Lyrics' }).evaluate((list) => {
        const line = list.querySelector('[aria-selected=true]')?.getBoundingClientRect();
        const viewport = list.getBoundingClientRect();
        return line && (line.y + line.height / 2 - viewport.y) / viewport.height;
      });
    await expect.poll(getLinePosition).toBeCloseTo(0.42);
  });

  it('fill a timed word while the song plays', async () => {
    const { page } = await openPhone({ demoDirectory: 'Vera Okafor/Velvet Room' });
    await playItems(page, await findTracksByTitle(page, ['Two for the Last Tram']));
    await tapButton(await openNowPlaying(page), 'Lyrics');

    // The bright copy of a word is hidden from screen readers, and slides in from its left.
    const fill = await page.waitForFunction(() =>
      [...document.querySelectorAll('[aria-label=Lyrics] [aria-selected=true] [aria-hidden]')]
        .map((copy) => 1 + new DOMMatrix(getComputedStyle(copy).transform).e / copy.clientWidth)
        .find((fraction) => fraction > 0.2 && fraction < 0.8),
    );

    expect(await fill.jsonValue()).toBeGreaterThan(0);
  });
});

describe('an audiobook that continues after a song', () => {
  let page: Page;

  beforeAll(async () => {
    ({ page } = await openPhone({ hasDemoMusic: true }));
    const book = await findTracksByTitle(page, ['The Keeper of Gull Rock']);
    await playItems(page, book);
    const nowPlaying = await openNowPlaying(page);
    await tapButton(nowPlaying, 'Forward 30 seconds');
    await tapButton(nowPlaying, /^Speed/);
    await page.getByRole('radio', { name: '1.5×' }).tap();
    await playItems(page, await findTracksByTitle(page, ['Low Tide']));
    await page.getByRole('radio', { name: '1×', checked: true }).waitFor();

    await playItems(page, book);
    await page.getByRole('radio', { name: '1.5×', checked: true }).waitFor();
  });

  it('starts at its position', async () => {
    // Within this timeout, playback from the start cannot reach 30 s.
    await expect
      .poll(async () => (await getAudioState(page)).currentTime, { timeout: 10_000 })
      .toBeGreaterThanOrEqual(30);
  });

  it('has its speed', async () => {
    await expect.poll(() => getAudioState(page)).toMatchObject({ playbackRate: 1.5 });
  });

  it('keeps its pitch', async () => {
    expect(await getAudioState(page)).toMatchObject({ preservesPitch: true });
  });
});

describe('the queue sheet', () => {
  it('reorders an entry by dragging its handle', async () => {
    const { page } = await openPausedPlayer();
    const queue = await openPlayerSheet(page, 'Queue');

    await dragByTouch(queue.getByLabel('Reorder Harbor Lights'), {
      deltaY: 2 * ROW_HEIGHT,
      holdBeforeMs: 200,
      holdAfterMs: 200,
    });

    await expect
      .poll(() => listQueueTitles(queue))
      .toEqual(['Low Tide', 'Salt and Cedar', 'Blue Hour', 'Harbor Lights']);
  });

  it('moves the dragged last row across a track change', async () => {
    const { page } = await openPausedPlayer();
    const queue = await openPlayerSheet(page, 'Queue');
    await skipDuringNextDrag(page);

    await dragByTouch(queue.getByLabel('Reorder Blue Hour'), {
      deltaY: -ROW_HEIGHT,
      holdBeforeMs: 200,
      holdAfterMs: 200,
    });

    await expect
      .poll(() => listQueueTitles(queue))
      .toEqual(['Low Tide', 'Harbor Lights', 'Blue Hour', 'Salt and Cedar']);
  });
});

describe('a CUE track', () => {
  async function playSecondCueTrack() {
    const { page } = await openPhone({ hasDemoMusic: true });
    await playItems(page, await findTracksByTitle(page, ['Waltz for the Ushers', 'Wren']));
    await waitUntilPlaying(page);
    return page;
  }

  it('ends where the next track of its image starts', async () => {
    const page = await playSecondCueTrack();

    await page.evaluate(async () => (await window.linnet.loadCore()).playback.seekTo(27_500));

    await expect
      .poll(() => page.getByRole('region', { name: 'Mini player' }).innerText(), {
        timeout: 10_000,
      })
      .toMatch(/^Wren/);
  });
});
