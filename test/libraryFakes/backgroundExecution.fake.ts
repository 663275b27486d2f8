// Follows BackgroundTaskModule.kt, DataSyncService.kt and React Native's JavaTimerManager.kt.
import { AppRegistry } from 'react-native';
import { installNativeModule } from './nativeBridge';

const HEADLESS_TASK_ID = 1;

const completionsByTaskId = new Map();
const dueTimers = new Map();

export const androidProcess = {
  isScreenLocked: false,
  isHeadlessTaskRunning: false,
  holdsWakeLock: () => completionsByTaskId.size > 0,
  /** Null while the `dataSync` service is stopped. */
  notification: null as { title: string; text: string; percent: number } | null,
};

afterEach(() => {
  completionsByTaskId.clear();
  dueTimers.clear();
  Object.assign(androidProcess, {
    isScreenLocked: false,
    isHeadlessTaskRunning: false,
    notification: null,
  });
});

function runDueTimers() {
  if (androidProcess.isScreenLocked && !androidProcess.isHeadlessTaskRunning) return;
  for (const [timer, callback] of dueTimers) {
    dueTimers.delete(timer);
    callback();
  }
}

/** From now on, a timer waits while the screen is locked and no headless task runs. */
export function installAndroidTimers() {
  const { setTimeout, clearTimeout } = globalThis;
  function setAndroidTimeout(callback, delayMs) {
    const timer = setTimeout(() => {
      dueTimers.set(timer, callback);
      runDueTimers();
    }, delayMs);
    return timer;
  }
  function clearAndroidTimeout(timer) {
    dueTimers.delete(timer);
    clearTimeout(timer);
  }
  // Jest restores the real timers only if their replacements keep the fake timers' properties.
  Object.assign(globalThis, {
    setTimeout: Object.assign(setAndroidTimeout, setTimeout),
    clearTimeout: Object.assign(clearAndroidTimeout, clearTimeout),
  });
}

installNativeModule('HeadlessJsTaskSupport', {
  notifyTaskFinished: () => (androidProcess.isHeadlessTaskRunning = false),
});

export const nativeBackgroundTask = installNativeModule('BackgroundTask', {
  beginTask(taskId) {
    if (completionsByTaskId.size === 0) {
      androidProcess.isHeadlessTaskRunning = true;
      (AppRegistry as unknown as Record<string, (...args: unknown[]) => void>).startHeadlessTask(
        HEADLESS_TASK_ID,
        'BackgroundTask',
        {},
      );
      setImmediate(runDueTimers);
    }
    return new Promise((resolve) => completionsByTaskId.set(taskId, resolve));
  },
  endTask(taskId) {
    completionsByTaskId.get(taskId)?.(false);
    completionsByTaskId.delete(taskId);
    if (completionsByTaskId.size === 0) androidProcess.isHeadlessTaskRunning = false;
  },
  /** Only iOS expires tasks. */
  expireAllTasks: async () => completionsByTaskId.forEach((complete) => complete(true)),
});

installNativeModule('DataSyncAndroid', {
  showProgress: (title, text, percent) => (androidProcess.notification = { title, text, percent }),
  stopService: () => (androidProcess.notification = null),
});
