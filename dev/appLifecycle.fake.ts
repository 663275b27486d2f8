import type { AppLifecycle } from '@linnet/core/platform';
import { createNanoEvents } from 'nanoevents';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const events = createNanoEvents<{ change: (isForeground: boolean) => void }>();
  return {
    subscribe: (listener) => events.on('change', listener),
    setForeground: (isForeground) => events.emit('change', isForeground),
  };
}
