export interface BackgroundTasks {
  /**
   * Asks iOS to postpone suspension by about 30 s, until the returned function is called.
   * `onExpire` is called when that time runs out. Android has no such limit.
   */
  beginTask: (name: string, onExpire?: () => void) => () => void;
}
