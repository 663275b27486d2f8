import type { Page } from 'playwright-core';
import { tapButton } from '../automation/phoneActions';
import { REGULAR_PHONE, SMALL_PHONE, type PhoneSize } from '../automation/previewSession';
import { failServiceCalls, stallServiceCalls } from '../automation/serviceFaults';
import type { ScenarioTools } from './Scenario';

const LARGE_TEXT_SCALE = 1.3;
const KEYBOARD_HEIGHT = 300;

/** The parts of both phones that stay visible above the keyboard. */
export const SIZES_WITH_KEYBOARD: PhoneSize[] = [REGULAR_PHONE, SMALL_PHONE].map(
  ({ width, height, insets }) => ({
    width,
    height: height - KEYBOARD_HEIGHT,
    insets: { ...insets, bottom: 0 },
  }),
);

/** A browser has no text size setting. Unlike a phone, this ignores `maxFontSizeMultiplier`. */
export function enlargeText(page: Page): Promise<void> {
  return page.evaluate((scale) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (style[property].endsWith('px'))
          style[property] = `${parseFloat(style[property]) * scale}px`;
      }
    }
  }, LARGE_TEXT_SCALE);
}

export function waitUntilLoaded(page: Page): Promise<void> {
  return page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}

/** Captures the loading and the error state of the screen that `openScreen` opens, then loads it. */
export async function captureLoadingAndError(
  { captureScreen }: ScenarioTools,
  page: Page,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  const removeFault = await failServiceCalls(page, 'database/query', 'database_failed');
  const resumeQueries = await stallServiceCalls(page, 'database/query');
  await openScreen();
  await captureScreen({ page }, `${name}-loading`, [REGULAR_PHONE]);
  resumeQueries();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen({ page }, `${name}-error`, [REGULAR_PHONE]);
  await removeFault();
  await tapButton(page, 'Retry');
  await page.getByRole('button', { name: 'Retry' }).waitFor({ state: 'hidden' });
  await waitUntilLoaded(page);
  // A background task can report the same fault in a toast.
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

export function setConnected(page: Page, isConnected: boolean): Promise<void> {
  return page.evaluate((state) => window.linnet.services.networkMonitor.store.setState(state), {
    isConnected,
  });
}
