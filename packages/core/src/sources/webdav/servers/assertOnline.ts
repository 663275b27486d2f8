import type { CoreContext } from '../../../context';
import { LinnetError } from '../../../errors';

export function assertOnline({ network }: CoreContext): void {
  if (!network.getState().isConnected)
    throw new LinnetError('offline', 'network.isConnected is false');
}
