import { setTimeout } from 'node:timers/promises';
import type { FileChooser, Locator, Page } from 'playwright-core';

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_MS = 20;
const LONG_PRESS_MS = 800;

export async function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).tap();
}

/** Taps the first row or cell whose label contains `text`. */
export async function tapRow(scope: Page | Locator, text: string): Promise<void> {
  await scope.getByRole('button', { name: text }).first().tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** Opens a screen such as Radio or Settings by the button on Home whose label starts with `name`. */
export async function openFromHome(page: Page, name: string): Promise<void> {
  await openTab(page, 'Home');
  // The second tap closes the screens that the tab has kept open.
  await openTab(page, 'Home');
  await tapButton(page, new RegExp(`^${name}`));
}

/** Restarts the app, which opens on Home, and goes to the Songs tab. */
export async function relaunchToSongs(page: Page): Promise<void> {
  await page.reload();
  await openTab(page, 'Songs');
}

/** Taps the button that opens a picker, and picks `files` or one directory. */
export async function pickWithButton(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** Scrolls the list in the middle of the screen. */
export async function scrollContent(page: Page, deltaY: number): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, deltaY);
}

interface TouchDrag {
  deltaX?: number;
  deltaY?: number;
  holdBeforeMs?: number;
  holdAfterMs?: number;
  /** Runs at the end of the drag, before the finger lifts. */
  onHold?: () => Promise<void>;
}

/** Drags from the center of `target` with real touch events. */
export async function dragByTouch(
  target: Locator,
  { deltaX = 0, deltaY = 0, holdBeforeMs = 0, holdAfterMs = 0, onHold }: TouchDrag,
): Promise<void> {
  // A trial tap waits until the target has stopped moving.
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  const devTools = await target.page().context().newCDPSession(target.page());
  const getTouchPoints = (fraction: number): { x: number; y: number }[] => [
    { x: box.x + box.width / 2 + deltaX * fraction, y: box.y + box.height / 2 + deltaY * fraction },
  ];

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await setTimeout(holdBeforeMs);
  // On a busy machine, real timestamps are so far apart that the velocity counts as zero.
  const startMs = Date.now();
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      timestamp: (startMs + step * DRAG_STEP_MS) / 1000,
      touchPoints: getTouchPoints(step / DRAG_STEP_COUNT),
    });
    await setTimeout(DRAG_STEP_MS);
  }
  await setTimeout(holdAfterMs);
  await onHold?.();
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function longPressElement(target: Locator): Promise<void> {
  return dragByTouch(target, { holdBeforeMs: LONG_PRESS_MS });
}
