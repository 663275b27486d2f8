import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { findUnlabeledControls } from '../../dev/automation/findUnlabeledControls';
import {
  startPreviewSession,
  type PhoneOptions,
  type PreviewSession,
} from '../../dev/automation/previewSession';

/** A test ends before optimized code has repaid the time of its compilation. */
const CHROMIUM_ARGUMENTS = ['--js-flags=--no-turbofan --no-maglev'];

let session: PreviewSession;
let current: { page: Page; isPrepared: boolean } | undefined;

/** Resolves with a function that closes the session. */
export async function startSession() {
  session = await startPreviewSession({}, CHROMIUM_ARGUMENTS);
  current = undefined;
  return session.close;
}

/**
 * Opens a fresh install in Chromium. The tests of a file share one page, which keeps the bundle
 * compiled. A test that changes the page itself does so in `preparePage`, and gets its own.
 */
export async function openPhone(options: PhoneOptions = {}) {
  const isPrepared = options.preparePage !== undefined;
  if (!current || current.isPrepared || isPrepared) {
    await current?.page.close();
    current = { page: await session.createPage(options), isPrepared };
  }
  return session.installApp(current.page, options);
}

/** Fails on an uncaught error since the previous call, or on a control without a label. */
export async function checkPage() {
  const { page } = current;
  const pageErrors = await page.pageErrors({ filter: 'all' });
  await page.clearPageErrors();
  const unlabeledControls = await findUnlabeledControls(page);
  expect({ pageErrors, unlabeledControls }).toEqual({ pageErrors: [], unlabeledControls: [] });
}
