import { getErrorCode } from '@linnet/core/errors';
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

export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  const visibilityTime = tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;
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
}
