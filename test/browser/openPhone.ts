import { expect, onTestFinished } from 'vitest';
import { findUnlabeledControls } from '../../dev/automation/findUnlabeledControls';
import {
  startPreviewSession,
  type PhoneOptions,
  type PreviewSession,
} from '../../dev/automation/previewSession';

let session: PreviewSession;

/** Resolves with a function that closes the session. */
export async function startSession() {
  session = await startPreviewSession();
  return session.close;
}

/** Opens a fresh install in Chromium. An uncaught error or an unlabeled control fails the test. */
export async function openPhone(options?: PhoneOptions) {
  const phone = await session.openPhone(options);
  onTestFinished(async () => {
    const pageErrors = await phone.page.pageErrors();
    const unlabeledControls = await findUnlabeledControls(phone.page);
    await phone.page.close();
    expect({ pageErrors, unlabeledControls }).toEqual({ pageErrors: [], unlabeledControls: [] });
  });
  return phone;
}
