/**
 * Returns the handler for `TrackPlayer.registerPlaybackService`. Core reacts to the player's events
 * itself, so the handler only has to keep it running while no screen is mounted.
 */
export function createPlaybackServiceHandler(
  loadCore: () => Promise<unknown>,
): () => Promise<void> {
  return async () => {
    // The launch screen reports a failure of `loadCore` and calls it again.
    await Promise.allSettled([loadCore()]);
    // Android suspends JavaScript timers in the background once this handler's promise settles.
    await new Promise<never>(() => undefined);
  };
}
