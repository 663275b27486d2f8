import type { Core } from '@linnet/core';
import { openScreen } from './openScreen';

let deferredAction: (() => void) | null = null;

/** While locked, opens the paywall, and runs `action` if the user unlocks premium there. */
export function runWhenPremium({ settings }: Core, action: () => void): void {
  if (settings.store.getState().premium) {
    action();
    return;
  }
  deferredAction = action;
  openScreen('Paywall');
}

/** Returns the action that the paywall was opened for, and forgets it. */
export function takeDeferredAction(): (() => void) | null {
  const action = deferredAction;
  deferredAction = null;
  return action;
}
