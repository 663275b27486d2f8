import type { Locator, Page } from 'playwright-core';
import { beforeAll, describe, expect, it } from 'vitest';
import { dragByTouch } from '../../dev/automation/phoneActions';
import {
  findTracksByTitle,
  openNowPlaying,
  openPlayerSheet,
  playItems,
  waitUntilPlaying,
} from '../../dev/automation/playerActions';
import { openPhone } from './openPhone';

/** Resolves with a function that reads the peak of what the page sends to Web Audio's output. */
async function monitorAudioOutput(page: Page) {
  const monitor = await page.evaluateHandle(() => {
    const analysers: AnalyserNode[] = [];
    const { connect } = AudioNode.prototype;
    Object.assign(GainNode.prototype, {
      connect(this: GainNode, destination: AudioNode) {
        analysers.push(new AnalyserNode(this.context));
        Reflect.apply(connect, this, [analysers.at(-1)]);
        return Reflect.apply(connect, this, [destination]);
      },
    });
    return analysers;
  });
  return () =>
    monitor.evaluate((analysers) => {
      const samples = new Float32Array(2048);
      analysers.at(-1)?.getFloatTimeDomainData(samples);
      return Math.max(...samples);
    });
}

describe('a drag to the top of an equalizer slider', () => {
  let slider: Locator;
  let readOutputPeak: () => Promise<number>;

  beforeAll(async () => {
    const { page } = await openPhone({ demoDirectory: 'Ana Marlow/Low Tide' });
    await playItems(page, await findTracksByTitle(page, ['Low Tide']));
    await waitUntilPlaying(page);
    await openNowPlaying(page);
    slider = (await openPlayerSheet(page, 'Sound')).getByRole('slider', { name: '125 Hz' });
    readOutputPeak = await monitorAudioOutput(page);

    await dragByTouch(slider, { deltaY: -100 });
  });

  it('sets its band to +12 dB', async () => {
    await expect.poll(() => slider.getAttribute('aria-valuetext')).toBe('+12 dB');
  });

  it('plays the song through the equalizer', async () => {
    await expect.poll(readOutputPeak).toBeGreaterThan(0.01);
  });
});
