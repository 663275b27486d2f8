import type { Environment } from '../machine/MachineState';
import { convertPlayerEvent } from '../machine/systemEvents';
import type { PlaybackDependencies } from '../PlaybackDependencies';
import type { DispatchEvent } from './effectRunner';

export function readEnvironment({
  availability,
  servers,
  settings,
}: PlaybackDependencies): Environment {
  return {
    availability: availability.getState(),
    servers: servers.store.getState().servers,
    settings: settings.store.getState(),
  };
}

/** Dispatches an event for each change outside the playback service that concerns it. */
export function forwardExternalEvents(
  { availability, events, servers, services, settings }: PlaybackDependencies,
  dispatchEvent: DispatchEvent,
): void {
  availability.subscribe((state) =>
    dispatchEvent({ type: 'availabilityChanged', availability: state }),
  );
  servers.store.subscribe((state) =>
    dispatchEvent({ type: 'serversChanged', servers: state.servers }),
  );
  settings.store.subscribe((state) => dispatchEvent({ type: 'settingsChanged', settings: state }));
  services.audioPlayer.subscribe((event) => dispatchEvent(convertPlayerEvent(event)));
  services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) dispatchEvent({ type: 'enteredForeground' });
  });
  events.on('dataChanged', (topic) => {
    if (topic === 'tracks' || topic === 'stations') dispatchEvent({ type: 'itemsChanged' });
  });
  events.on('itemsDeleted', (_, itemIds) => dispatchEvent({ type: 'itemsDeleted', itemIds }));
  events.on('tracksMerged', (droppedId, keptId) =>
    dispatchEvent({ type: 'tracksMerged', droppedId, keptId }),
  );
}
