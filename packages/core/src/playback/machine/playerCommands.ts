// Derives the commands that bring the OS player from one state to the next.
import { shallow } from 'zustand/vanilla/shallow';
import { isPlayRequested } from '../PlaybackState';
import type { LockScreenContent } from '../sources/playerMetadata';
import type { MachineState } from './MachineState';
import type { PlayerCommand } from './PlaybackEffect';
import { getJumpIntervals, getPlayerSpeed } from './recordings';
import { getVolume } from './volume';
import { getWaitLabel } from './waiting';

function getLockScreenContent(state: MachineState): LockScreenContent | null {
  const { currentItem: item, streamTitle } = state;
  return item && { item, streamTitle, waitLabel: getWaitLabel(state) };
}

/**
 * Silence stands in for an entry that has no source, except during an ordinary load. While it plays,
 * the OS keeps the app running, offers Pause and reports a disconnected headset. While it is paused,
 * the lock screen offers Play although no connection is open.
 */
export function isHoldingSilence(state: MachineState): boolean {
  const { source, status, loadStep } = state;
  if (source || !state.isPlayerStarted) return false;
  if (status === 'waiting' || status === 'reconnecting') return true;
  return !isPlayRequested(state) && !loadStep;
}

function isPlayerRunning(state: MachineState): boolean {
  return isPlayRequested(state) && (state.source !== null || isHoldingSilence(state));
}

/** Returns the command that replaces the player's items, which also pauses it. */
function getReplacement(previous: MachineState, state: MachineState): PlayerCommand | null {
  const { source } = state;
  if (previous.isPlayerStarted && !state.isPlayerStarted) return { type: 'stop' };
  if (source) {
    const isLoaded = source === previous.source || source === previous.nextSource;
    return isLoaded ? null : { type: 'load', source, positionMs: state.progress.positionMs };
  }
  const content = getLockScreenContent(state);
  if (!content || !isHoldingSilence(state)) return null;
  const isLoaded = isHoldingSilence(previous) && shallow(content, getLockScreenContent(previous));
  return isLoaded ? null : { type: 'loadSilence', content };
}

function listItemUpdates(previous: MachineState, state: MachineState): PlayerCommand[] {
  const { source, nextSource } = state;
  if (!source || source !== previous.source) return [];
  const commands: PlayerCommand[] = [];
  const content = getLockScreenContent(state);
  if (nextSource !== previous.nextSource)
    commands.push({ type: 'setNextSource', source: nextSource });
  if (content && !shallow(content, getLockScreenContent(previous)))
    commands.push({ type: 'updateMetadata', loadId: source.loadId, content });
  return commands;
}

/** Volume and speed change after a pause and before a play, so no audio has the wrong ones. */
export function listPlayerCommands(previous: MachineState, state: MachineState): PlayerCommand[] {
  const replacement = getReplacement(previous, state);
  const wasRunning = isPlayerRunning(previous) && !replacement;
  const isRunning = isPlayerRunning(state);
  const volume = getVolume(state);
  const speed = getPlayerSpeed(state);
  const intervalsMs = getJumpIntervals(state);
  const commands = replacement ? [replacement] : listItemUpdates(previous, state);
  if (wasRunning && !isRunning) commands.push({ type: 'pause' });
  if (volume !== getVolume(previous)) commands.push({ type: 'setVolume', volume });
  if (speed !== getPlayerSpeed(previous)) commands.push({ type: 'setSpeed', speed });
  if (intervalsMs !== getJumpIntervals(previous))
    commands.push({ type: 'setJumpButtons', intervalsMs });
  if (isRunning && !wasRunning)
    commands.push({ type: 'play', loadId: state.source?.loadId ?? null });
  return commands;
}
