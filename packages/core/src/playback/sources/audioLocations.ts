import { getFailureKind, type ErrorCode } from '../../errors';
import { getFileUnavailability, getPlayableCopyPath, type Availability } from '../../items';
import { getExtension } from '../../text';
import type { PlayableFile, PlaybackTrack } from './PlaybackItem';

/** One way to get a track's audio: one of its files, or the local copy of one. */
export interface AudioLocation {
  /** Identifies the location across reads of its track. */
  key: string;
  file: PlayableFile;
  /** The download or cached copy that is played in place of `file`. */
  copyPath: string | null;
  /** Leaves the format to the media proxy, which identifies it by content. */
  isFormatUnknown: boolean;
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
  return getFailureKind(errorCode) === 'transient';
}

function getOriginalLocation(file: PlayableFile): AudioLocation {
  return {
    key: `${file.sourceId ?? ''}:${file.path}`,
    file: { ...file, localCopyPath: null, cachedCopyPath: null },
    copyPath: null,
    isFormatUnknown: false,
    serverId: file.sourceType === 'webdav' ? file.sourceId : null,
  };
}

/**
 * A copy keeps its format when its file is converted on the server. Another extension shows that at
 * once; otherwise, as from ALAC to AAC, it shows when the OS player fails on the copy.
 */
function listLocations(file: PlayableFile, availability: Availability): AudioLocation[] {
  const original = getOriginalLocation(file);
  const copyPath = getPlayableCopyPath(file, availability);
  if (copyPath === null) return [original];
  const copy = { key: copyPath, file, copyPath, serverId: null, isFormatUnknown: false };
  const decodedCopy = { ...copy, key: `decoded:${copyPath}`, isFormatUnknown: true };
  const hasSameExtension = getExtension(copyPath) === getExtension(file.path);
  return hasSameExtension ? [copy, decodedCopy, original] : [decodedCopy, original];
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
  const locations = files.flatMap((file) => listLocations(file, availability));
  const choices = locations.map((location) => ({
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
