import type { CoreContext } from '../CoreContext';
import { LinnetError } from '../errors/LinnetError';

export function assertPremium({ settings }: Pick<CoreContext, 'settings'>): void {
  if (!settings.store.getState().premium)
    throw new LinnetError('premium_required', 'settings.premium is false');
}
