import { getErrorCode, type ErrorCode } from '@linnet/core/errors';
import { SkippedItemError } from '@linnet/core/playback';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../messages/getErrorMessage';
import { getRecoveryAction, type LabeledAction } from '../navigation/screenActions';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

export type ToastTone = 'success' | 'info' | 'error';

export interface ToastOptions {
  tone?: ToastTone;
  action?: LabeledAction;
}

/** One entry for each mounted component that displays an error. */
const inlineErrors = new Set<{ code: ErrorCode }>();
/** Null unless the latest toast came from `showErrorToast`. */
let toastErrorCode: ErrorCode | null = null;

export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  const visibilityTime = tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;
  toastErrorCode = null;
  Toast.show({ type: 'linnet', text1: message, visibilityTime, props: { tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows nothing for a cancellation, which the user asked for. */
export function showErrorToast(error: unknown): void {
  const code = getErrorCode(error);
  if (code === 'unexpected') console.error(error);
  if (code === 'cancelled') return;
  const prefix = error instanceof SkippedItemError ? `Couldn’t play “${error.itemTitle}”. ` : '';
  showToast(prefix + getErrorMessage(code), { tone: 'error', action: getRecoveryAction(code) });
  toastErrorCode = code;
}

/** Reports a failure that no tap caused, unless a screen already displays the same error. */
export function showBackgroundErrorToast(error: unknown): void {
  const errorCode = getErrorCode(error);
  if (![...inlineErrors].some(({ code }) => code === errorCode)) showErrorToast(error);
}

/** Hides a toast that reports the error with `code`. Returns a function that unregisters it. */
export function registerInlineError(code: ErrorCode): () => void {
  const inlineError = { code };
  inlineErrors.add(inlineError);
  if (toastErrorCode === code) Toast.hide();
  return () => inlineErrors.delete(inlineError);
}
