import type { BackgroundTasks } from '@linnet/core/platform';

interface FakeBackgroundTasks extends BackgroundTasks {
  getActiveTaskNames: () => string[];
  /** Ends every task as iOS does when the background time runs out. */
  expireTasks: () => void;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  const activeTasks = new Set<{ name: string; onExpire: (() => void) | undefined }>();
  return {
    beginTask(name, onExpire) {
      const task = { name, onExpire };
      activeTasks.add(task);
      return () => activeTasks.delete(task);
    },
    getActiveTaskNames: () => [...activeTasks].map((task) => task.name),
    expireTasks() {
      const expiredTasks = [...activeTasks];
      activeTasks.clear();
      for (const task of expiredTasks) task.onExpire?.();
    },
  };
}
