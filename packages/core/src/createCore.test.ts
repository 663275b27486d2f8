import { expect, it } from 'vitest';
import { createTestCore } from '../../../test/harness/testCore';
import { createCore } from './createCore';

it('starts on mobile data when the network monitor answers late', async () => {
  const { fakes } = await createTestCore();
  const networkMonitor = {
    subscribe(listener) {
      const timer = setTimeout(listener, 100, { isConnected: true, isCellular: true });
      return () => clearTimeout(timer);
    },
  };

  const core = await createCore({ ...fakes, networkMonitor });

  expect(core.network.getState().isCellular).toBe(true);
});
