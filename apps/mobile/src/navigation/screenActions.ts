import type { ErrorCode } from '@linnet/core/errors';
import { isScreenShown, openScreen } from './openScreen';
import type { StackParams } from './routes';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

const RECOVERY_SCREENS: Partial<Record<ErrorCode, { label: string; name: keyof StackParams }>> = {
  premium_required: { label: 'Unlock', name: 'Paywall' },
  auth_failed: { label: 'Sign in', name: 'Servers' },
  certificate_changed: { label: 'Review', name: 'Servers' },
  folder_access_revoked: { label: 'Reconnect', name: 'Folders' },
};

/** Returns an action that opens the screen `name`, or undefined while that screen is shown. */
export function createScreenAction(
  label: string,
  name: keyof StackParams,
): LabeledAction | undefined {
  return isScreenShown(name) ? undefined : { label, onPress: () => openScreen(name) };
}

/** Returns an action that opens the screen on which the user can resolve `code`, if one exists. */
export function getRecoveryAction(code: ErrorCode | null): LabeledAction | undefined {
  const screen = code && RECOVERY_SCREENS[code];
  return screen ? createScreenAction(screen.label, screen.name) : undefined;
}
