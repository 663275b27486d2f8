import type { AppLifecycle } from '@linnet/core/platform';
import { AppState } from 'react-native';

export function createAppLifecycleAdapter(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is 'inactive' under a system dialog, where the app keeps running. The return to
        // 'active' is still reported, because the dialog may have granted a permission.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
