import type { ErrorCode } from '../../errors';
import { getFileUnavailability, type Availability } from '../../items';
import type { PlayableFile, PlaybackTrack } from './PlaybackItem';

/** One way to get a track's audio: one of its files, or the local copy of one. */
export interface AudioLocation {
  /** Identifies the location across reads of its track. */
  key: string;
  /** `localCopyPath` is null unless the location is that copy. */
  file: PlayableFile;
  /** The server that the audio is streamed from. */
  serverId: string | null;
}

/** Maps `AudioLocation.key` to the cause of its failure. */
export type LocationFailures = Readonly<Record<string, ErrorCode>>;

interface LocationChoice {
  location: AudioLocation;
  /** Null when `location` can play now. */
  errorCode: ErrorCode | null;
}

export function isTransientFailure(errorCode: ErrorCode): boolean {
  return ['offline', 'server_unreachable', 'playback_stalled'].includes(errorCode);
}

function getOriginalLocation(file: PlayableFile): AudioLocation {
  return {
    key: `${file.sourceId ?? ''}:${file.path}`,
    file: { ...file, localCopyPath: null },
    serverId: file.sourceType === 'webdav' ? file.sourceId : null,
  };
}

function listLocations(file: PlayableFile): AudioLocation[] {
  const original = getOriginalLocation(file);
  if (file.localCopyPath === null) return [original];
  return [{ key: file.localCopyPath, file, serverId: null }, original];
}

/** Returns the server whose return would make `choice` playable, if there is one. */
export function getAwaitedServerId({ location, errorCode }: LocationChoice): string | null {
  return errorCode !== null && isTransientFailure(errorCode) ? location.serverId : null;
}

/**
 * Prefers a playable location on the phone, then a playable one on a server, then one that is
 * worth waiting for.
 */
export function chooseLocation(
  { track, files }: PlaybackTrack,
  availability: Availability,
  failures: LocationFailures = {},
): LocationChoice {
  const choices = files.flatMap(listLocations).map((location) => ({
    location,
    errorCode: failures[location.key] ?? getFileUnavailability(location.file, availability),
  }));
  const playableChoices = choices.filter(({ errorCode }) => errorCode === null);
  return (
    playableChoices.find(({ location }) => location.serverId === null) ??
    playableChoices[0] ??
    choices.find(getAwaitedServerId) ??
    choices[0] ?? { location: getOriginalLocation(track), errorCode: 'file_not_found' }
  );
}
