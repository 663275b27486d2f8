import type { CoreContext } from '../context';
import { LinnetError } from '../errors';

export function assertPremium({ settings }: Pick<CoreContext, 'settings'>): void {
  if (!settings.store.getState().premium)
    throw new LinnetError('premium_required', 'settings.premium is false');
}
