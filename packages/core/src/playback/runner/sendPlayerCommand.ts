import type { PlatformServices, PlayerItem } from '../../platform';
import type { LoadedSource } from '../machine/MachineState';
import type { PlayerCommand } from '../machine/PlaybackEffect';
import { buildPlayerMetadata } from '../sources/playerMetadata';

export function sendPlayerCommand(
  services: PlatformServices,
  command: PlayerCommand,
): Promise<void> {
  const { audioPlayer } = services;

  function buildPlayerItem({ loadId, stream, item }: LoadedSource): PlayerItem {
    const metadata = buildPlayerMetadata(services, { item, streamTitle: null, waitLabel: null });
    return { ...stream, loadId, metadata };
  }

  switch (command.type) {
    case 'load':
      return audioPlayer.load(buildPlayerItem(command.source), command.positionMs);
    case 'loadSilence':
      return audioPlayer.loadSilence(buildPlayerMetadata(services, command.content));
    case 'setNextSource':
      return audioPlayer.setNextItem(command.source && buildPlayerItem(command.source));
    case 'updateMetadata':
      return audioPlayer.updateMetadata(
        command.loadId,
        buildPlayerMetadata(services, command.content),
      );
    case 'play':
      return audioPlayer.play();
    case 'pause':
      return audioPlayer.pause();
    case 'stop':
      return audioPlayer.stop();
    case 'seek':
      return audioPlayer.seekTo(command.positionMs);
    case 'setSpeed':
      return audioPlayer.setSpeed(command.speed);
    case 'setJumpButtons':
      return audioPlayer.setJumpButtons(command.intervalsMs);
    case 'setVolume':
      return audioPlayer.setVolume(command.volume);
  }
}

/** Returns the load that cannot become audible if the player rejects `command`. */
export function getDependentLoadId(command: PlayerCommand): number | null {
  if (command.type === 'load') return command.source.loadId;
  return command.type === 'play' ? command.loadId : null;
}
