import { describe, expect, it } from 'vitest';
import { dragByTouch, tapButton, tapRow } from '../../dev/automation/phoneActions';
import { openNowPlaying } from '../../dev/automation/playerActions';
import { openPhone } from './openPhone';

/** Plays the album Low Tide from its second song, and pauses. */
async function openPausedAlbum(options = {}) {
  const { page } = await openPhone({
    demoDirectory: 'Ana Marlow/Low Tide',
    initialTab: 'Albums',
    ...options,
  });
  await tapRow(page, 'Low Tide');
  await tapRow(page, 'Harbor Lights');
  await tapButton(page, 'Pause');
  return { page, miniPlayer: page.getByRole('region', { name: 'Mini player' }) };
}

/** Opens Now Playing, and returns the width of the moving cover in each frame that shows it. */
async function recordCoverWidths(page) {
  const widths = await page.evaluateHandle(() => {
    const values = [];
    requestAnimationFrame(function recordFrame() {
      const cover = document.querySelector('[data-testid="moving-cover"]');
      if (cover?.style.opacity === '1') values.push(cover.getBoundingClientRect().width);
      requestAnimationFrame(recordFrame);
    });
    return values;
  });
  await openNowPlaying(page);
  await page.getByRole('button', { name: 'Close' }).tap({ trial: true });
  return widths.jsonValue();
}

describe('a sideways swipe', () => {
  it.each([
    [-120, 'Salt and Cedar'],
    [120, 'Low Tide'],
  ])('of %i on the mini player skips to %s', async (deltaX, title) => {
    const { page, miniPlayer } = await openPausedAlbum();
    await page.evaluate(async () => (await window.linnet.loadCore()).playback.seekTo(10_000));

    await dragByTouch(miniPlayer, { deltaX });

    await expect.poll(() => miniPlayer.textContent()).toContain(title);
  });

  it('on a song adds it to the queue without playing it', async () => {
    const { page, miniPlayer } = await openPausedAlbum();

    await dragByTouch(page.getByRole('button', { name: '4 Blue Hour' }), { deltaX: 120 });

    await page.getByText('1 song added to the queue').waitFor();
    expect(await miniPlayer.textContent()).toContain('Harbor Lights');
  });
});

it('opens Now Playing with the cover at its size in the mini player', async () => {
  const { page } = await openPausedAlbum();

  const [firstWidth] = await recordCoverWidths(page);

  expect(firstWidth).toBeCloseTo(40);
});

it('does not grow the cover with reduced motion', async () => {
  const { page } = await openPausedAlbum({
    preparePage: (newPage) => newPage.emulateMedia({ reducedMotion: 'reduce' }),
  });

  const widths = await recordCoverWidths(page);

  expect(widths.filter((width) => width > 41)).toEqual([]);
});

it('shows a toast just above the mini player', async () => {
  const { page, miniPlayer } = await openPausedAlbum();
  const miniPlayerTop = (await miniPlayer.boundingBox()).y;
  const getGap = async () => {
    const { y, height } = await page.getByRole('alert').boundingBox();
    return Math.round(miniPlayerTop - y - height);
  };

  await tapButton(page, 'Add to queue');

  await expect.poll(getGap).toBe(12);
});

it('lets touches pass through a hidden toast', async () => {
  const { page } = await openPausedAlbum();
  await tapButton(page, 'Add to queue');
  const message = page.getByText('added to the queue');

  await message.tap();

  await expect
    .poll(() => message.evaluate((element) => getComputedStyle(element).pointerEvents))
    .toBe('none');
});
