import { getAdjacentIndex } from '../queue/queueNavigation';
import { ENVIRONMENT_HANDLERS } from './environment';
import { applyEqualizerChange } from './equalizer';
import { FAILURE_HANDLERS, leaveStarvedStream } from './failures';
import { listEffects } from './listEffects';
import { LOADING_HANDLERS } from './loading';
import type { MachineState } from './MachineState';
import type { PlaybackEffect } from './PlaybackEffect';
import type { EventHandlers, EventOf, PlaybackEvent } from './PlaybackEvent';
import { handlePlayerItemEvent } from './playerEvents';
import { PRELOAD_HANDLERS, updatePreload } from './preload';
import { QUEUE_EDITING_HANDLERS } from './queueEditing';
import { QUEUE_LOADING_HANDLERS } from './queueLoading';
import { SKIPPING_HANDLERS } from './skipping';
import {
  applySleepChapterEnd,
  applySleepDeadline,
  cancelEndOfTrackWithoutTrack,
  SLEEP_TIMER_HANDLERS,
} from './sleepTimer';
import { updateStreamPriority } from './streamPriority';
import { clearSystemPause, handleSystemEvent } from './systemEvents';
import { advanceQueue, TRANSPORT_HANDLERS } from './transport';
import { applyWaitTimeout, WAITING_HANDLERS } from './waiting';

type Rule = (state: MachineState) => MachineState;

const HANDLERS: EventHandlers = {
  ...ENVIRONMENT_HANDLERS,
  ...FAILURE_HANDLERS,
  ...LOADING_HANDLERS,
  ...PRELOAD_HANDLERS,
  ...QUEUE_EDITING_HANDLERS,
  ...QUEUE_LOADING_HANDLERS,
  ...SKIPPING_HANDLERS,
  ...SLEEP_TIMER_HANDLERS,
  ...TRANSPORT_HANDLERS,
  ...WAITING_HANDLERS,
  playerItemEvent: (state, { event }) => handlePlayerItemEvent(state, event),
  playerSystemEvent: (state, { event }) => handleSystemEvent(state, event),
  albumOrderRead: (state, { albumOrder }) => ({ ...state, albumOrder }),
  deadlineReached: (state) => state,
};

/** The OS can delay timers in the background, so every event first applies the deadlines. */
const RULES_BEFORE_EVENT: Rule[] = [applySleepDeadline, applyWaitTimeout];

const RULES_AFTER_EVENT: Rule[] = [
  applyDeferredEvents,
  leaveStarvedStream,
  applyEqualizerChange,
  cancelEndOfTrackWithoutTrack,
  applySleepChapterEnd,
  clearSystemPause,
  updatePreload,
  updateStreamPriority,
];

function applyRules(state: MachineState, rules: Rule[]): MachineState {
  return rules.reduce((nextState, applyRule) => applyRule(nextState), state);
}

/** A skip to an entry that has been read needs no other, unless an edit was made before it. */
function needsWholeQueue(
  { queue, queueJob, deferredEvents }: MachineState,
  event: PlaybackEvent,
): boolean {
  if (event.type !== 'skip') return event.type in QUEUE_EDITING_HANDLERS;
  const isTargetRead =
    queueJob?.type === 'readSavedQueue' && getAdjacentIndex(queue, event.direction, 'off') !== null;
  return !isTargetRead || deferredEvents.length > 0;
}

function callHandler<Type extends PlaybackEvent['type']>(
  state: MachineState,
  type: Type,
  event: EventOf<Type>,
): MachineState {
  return HANDLERS[type](state, event);
}

function applyEvent(state: MachineState, event: PlaybackEvent): MachineState {
  if (state.queueJob && needsWholeQueue(state, event))
    return { ...state, deferredEvents: [...state.deferredEvents, event] };
  return callHandler(state, event.type, event);
}

/** An event that still needs more of the queue is deferred again. */
function applyDeferredEvents(state: MachineState): MachineState {
  const nextState = state.deferredEvents.reduce(applyEvent, { ...state, deferredEvents: [] });
  return nextState.loadStep?.type === 'awaitQueue' ? advanceQueue(nextState) : nextState;
}

/** Holds every rule of playback. It is pure: `event.timeMs` is its only clock. */
export function reducePlayback(
  state: MachineState,
  event: PlaybackEvent & { timeMs: number },
): { state: MachineState; effects: PlaybackEffect[] } {
  const dueState = applyRules({ ...state, timeMs: event.timeMs, effects: [] }, RULES_BEFORE_EVENT);
  const nextState = applyRules(applyEvent(dueState, event), RULES_AFTER_EVENT);
  return { state: nextState, effects: listEffects(state, nextState) };
}
