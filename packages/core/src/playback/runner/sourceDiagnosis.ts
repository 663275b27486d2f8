import { runInBackground } from '../../context';
import { throwIfAborted, waitForDelay, type ErrorCode } from '../../errors';
import type { PlaybackDependencies } from '../PlaybackDependencies';
import { getStreamingServerId, type PlaybackSource } from '../sources/playbackSource';

/** iOS reports no stall, so buffering for this long without progress counts as one. */
const STALL_TIMEOUT_MS = 12_000;
/** The proxy times out a stream whose bytes stop. This limit only catches a player that hangs. */
const STREAM_STALL_TIMEOUT_MS = 90_000;
const STREAM_CHECK_INTERVAL_MS = 2000;

/** Resolves with the cause that the media proxy recorded, and updates the server's status. */
async function readRecordedFailure(
  { services, servers }: PlaybackDependencies,
  source: PlaybackSource,
  signal: AbortSignal,
): Promise<ErrorCode | null> {
  const serverId = getStreamingServerId(source);
  const failure = await services.mediaProxy.getSourceFailure(source.stream.url);
  throwIfAborted(signal);
  if (failure && serverId !== null) await servers.reportFailure(serverId, failure);
  return failure?.code ?? null;
}

/** Resolves with why the player failed on the proxied `source`, or with null when that is unknown. */
export async function diagnoseFailure(
  dependencies: PlaybackDependencies,
  source: PlaybackSource,
  signal: AbortSignal,
): Promise<ErrorCode | null> {
  const serverId = getStreamingServerId(source);
  const errorCode = await readRecordedFailure(dependencies, source, signal);
  // The player can give up before the proxy's own timeout, which then records no cause.
  if (errorCode === null && serverId !== null) await dependencies.servers.checkStatus(serverId);
  return errorCode;
}

/** Resolves with the cause once the buffering of `source` has to be given up. */
export async function detectStall(
  dependencies: PlaybackDependencies,
  source: PlaybackSource,
  signal: AbortSignal,
): Promise<ErrorCode> {
  const serverId = getStreamingServerId(source);
  if (serverId === null) {
    await waitForDelay(STALL_TIMEOUT_MS, signal);
    return 'playback_stalled';
  }
  for (
    let elapsedMs = 0;
    elapsedMs < STREAM_STALL_TIMEOUT_MS;
    elapsedMs += STREAM_CHECK_INTERVAL_MS
  ) {
    await waitForDelay(STREAM_CHECK_INTERVAL_MS, signal);
    const errorCode = await readRecordedFailure(dependencies, source, signal);
    if (errorCode !== null) return errorCode;
    // Each retry of the player clears the recorded cause, so a probe notices an outage sooner.
    if (elapsedMs === 0) runInBackground(dependencies, dependencies.servers.checkStatus(serverId));
  }
  return 'playback_stalled';
}
