import type { CoreContext } from '../CoreContext';
import { LinnetError } from '../errors/LinnetError';

export function assertOnline({ network }: CoreContext): void {
  if (!network.getState().isConnected)
    throw new LinnetError('offline', 'network.isConnected is false');
}
