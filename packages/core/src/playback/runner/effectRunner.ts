import { runInBackground } from '../../context';
import { getErrorCode } from '../../errors';
import { updateResumePosition } from '../../library';
import { insertPlayEvent } from '../history/historyRepository';
import type { MachineState } from '../machine/MachineState';
import type { PlaybackEffect, PlayerCommand } from '../machine/PlaybackEffect';
import type { PlaybackEvent } from '../machine/PlaybackEvent';
import type { JobSlot, PlaybackJob } from '../machine/PlaybackJob';
import { reducePlayback } from '../machine/reducePlayback';
import { closeSource } from '../sources/playbackSource';
import { getJobFailureEvent, runJob, type RunnerContext } from './runJob';
import { getDependentLoadId, sendPlayerCommand } from './sendPlayerCommand';

export type DispatchEvent = (event: PlaybackEvent) => void;

/** Passes each event through `reducePlayback`, performs the effects, and dispatches their results. */
export function startEffectRunner(
  context: RunnerContext,
  initialState: MachineState,
  onStateChange: (state: MachineState) => void,
): DispatchEvent {
  const { cache, database, events, queueStorage, services, settings } = context;
  const abortControllers = new Map<JobSlot, AbortController>();
  const pendingEvents: PlaybackEvent[] = [];
  let state = initialState;

  async function replaceJob(slot: JobSlot, job: PlaybackJob | null): Promise<void> {
    abortControllers.get(slot)?.abort();
    if (!job) return;
    const abortController = new AbortController();
    abortControllers.set(slot, abortController);
    const event = await runJob(context, job, abortController.signal).catch((error: unknown) =>
      getJobFailureEvent(slot, error),
    );
    if (!event) return;
    if (!abortController.signal.aborted) dispatchEvent(event);
    else if ('source' in event) await closeSource(context, event.source);
  }

  function commandPlayer(command: PlayerCommand): Promise<void> {
    return sendPlayerCommand(services, command).catch((error: unknown) => {
      const loadId = getDependentLoadId(command);
      if (loadId === null) events.emit('backgroundFailure', error);
      else dispatchEvent({ type: 'playerRejected', loadId, errorCode: getErrorCode(error) });
    });
  }

  async function checkProxy(loadId: number): Promise<void> {
    const { wasRestarted } = await services.mediaProxy.ensureListening();
    if (wasRestarted) dispatchEvent({ type: 'proxyRestarted', loadId });
  }

  async function runEffect(effect: PlaybackEffect): Promise<void> {
    switch (effect.type) {
      case 'commandPlayer':
        return commandPlayer(effect.command);
      case 'replaceJob':
        return replaceJob(effect.slot, effect.job);
      case 'checkProxy':
        return checkProxy(effect.loadId);
      case 'closeSource':
        return closeSource(context, effect.source);
      case 'saveResumePosition':
        return updateResumePosition(database, effect.trackId, effect.positionMs);
      case 'saveSettings':
        return settings.updateSettings(effect.changes);
      case 'recordPlay':
        return insertPlayEvent(database, effect.item, new Date().toISOString());
      case 'discardCachedCopy':
        return cache.discardCopy(effect.trackId);
      case 'prefetchTracks':
        cache.prefetchTracks(effect.trackIds);
        break;
      case 'saveQueue':
        queueStorage.saveQueue(effect.queue, effect.positionMs);
        break;
      case 'reportError':
        events.emit('backgroundFailure', effect.error);
    }
  }

  /** An error is reported instead of thrown, because it would leave `pendingEvents` blocked. */
  function processEvent(event: PlaybackEvent): void {
    try {
      const result = reducePlayback(state, { ...event, timeMs: Date.now() });
      state = result.state;
      for (const effect of result.effects) runInBackground(context, runEffect(effect));
      onStateChange(state);
    } catch (error) {
      events.emit('backgroundFailure', error);
    }
  }

  /** An event that an effect or a subscriber dispatches waits until the present one is complete. */
  function dispatchEvent(event: PlaybackEvent): void {
    const isProcessing = pendingEvents.length > 0;
    pendingEvents.push(event);
    if (isProcessing) return;
    for (const pendingEvent of pendingEvents) processEvent(pendingEvent);
    pendingEvents.length = 0;
  }

  return dispatchEvent;
}
