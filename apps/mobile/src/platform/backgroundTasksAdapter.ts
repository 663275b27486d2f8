import type { BackgroundTasks } from '@linnet/core/platform';
import NativeBackgroundTask from '@linnet/platform-modules/NativeBackgroundTask';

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
