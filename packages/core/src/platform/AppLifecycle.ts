export interface AppLifecycle {
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}
