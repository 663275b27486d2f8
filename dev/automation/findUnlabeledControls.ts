import type { Page } from 'playwright-core';

/** In an ARIA snapshot, a quoted name follows the role: `- button "Play"`. */
const CONTROL_WITHOUT_NAME =
  /^\s*- (button|checkbox|dialog|link|progressbar|radio|searchbox|slider|switch|tab|textbox)\b(?! ")/;

/** Returns the accessibility tree's line for each visible control that has no accessible name. */
export async function findUnlabeledControls(page: Page): Promise<string[]> {
  const snapshot = await page.locator('#phone').ariaSnapshot();
  return snapshot.split('\n').filter((line) => CONTROL_WITHOUT_NAME.test(line));
}
