/**
 * React Native closes a release build at an uncaught error in an event handler or a timer, which
 * would stop the music. This makes such an error non-fatal, and passes it to `onError`.
 */
export function handleUncaughtErrors(onError: (error: unknown) => void): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown) => {
    defaultHandler(error, false);
    onError(error);
  });
}
