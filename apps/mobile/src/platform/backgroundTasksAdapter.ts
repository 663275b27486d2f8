import type { BackgroundTasks } from '@linnet/core/platform';
import NativeBackgroundTask from '@linnet/platform-modules/NativeBackgroundTask';
import { AppRegistry } from 'react-native';

// Android's module starts and finishes this headless task, which exists only to keep timers running.
AppRegistry.registerHeadlessTask('BackgroundTask', () => () => new Promise(() => undefined));

export function createBackgroundTasksAdapter(): BackgroundTasks {
  let nextTaskId = 1;
  return {
    beginTask(name, onExpire) {
      const taskId = nextTaskId++;
      void NativeBackgroundTask.beginTask(taskId, name).then((hasExpired) => {
        if (hasExpired) onExpire?.();
      });
      return () => NativeBackgroundTask.endTask(taskId);
    },
  };
}
