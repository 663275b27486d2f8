import { buildPlaceholders, IS_LIBRARY_TRACK_ON_DEVICE, type SqlCondition } from '../database';
import { getFileUnavailability, type Availability } from '../items';
import { IS_AUDIOBOOK, UNKNOWN_ALBUM } from '../library';

/** SQL for the tracks that can play now. */
export interface PlayableTracks {
  /** The SQL form of `getTrackUnavailability(track) === null`. */
  isPlayable: SqlCondition;
  /** Selects the rows of both indexes. It holds for each playable track in the library. */
  isCandidate: string;
  /** The smallest index with all candidates. */
  scanIndex: string;
  /** Finds the candidates of one album. */
  albumIndex: string;
}

const PRESENT_FILE = { missing: false, localCopyPath: null, cachedCopyPath: null };

/** Returns the ids of the folders and servers whose files can be read now. */
export function listPlayableSourceIds(availability: Availability): string[] {
  return [...availability.folderDisconnections.keys(), ...availability.serverStatuses.keys()]
    .filter((sourceId) => sourceId !== null)
    .filter(
      (sourceId) => getFileUnavailability({ ...PRESENT_FILE, sourceId }, availability) === null,
    );
}

export function definePlayableTracks(availability: Availability): PlayableTracks {
  const sourceIds = listPlayableSourceIds(availability);
  const alternatives = [
    `NOT missing AND (tracks.sourceId IS NULL OR tracks.sourceId IN (${buildPlaceholders(sourceIds)}))`,
    'localCopyPath IS NOT NULL',
    ...(availability.isPremium ? ['cachedCopyPath IS NOT NULL'] : []),
    ...sourceIds.map(() => 'instr(alternateSourceIds, ?) > 0'),
  ];
  const isPlayable = {
    sql: `(${alternatives.join(' OR ')})`,
    parameters: [...sourceIds, ...sourceIds],
  };

  if (sourceIds.some((sourceId) => availability.serverStatuses.has(sourceId)))
    return {
      isPlayable,
      isCandidate: 'isInLibrary = 1',
      scanIndex: 'tracksByLocation',
      albumIndex: 'tracksOfAlbum',
    };
  // Without a server, a few hundred tracks of a large library may be all that can play.
  return {
    isPlayable,
    isCandidate: IS_LIBRARY_TRACK_ON_DEVICE,
    scanIndex: 'tracksOnDevice',
    albumIndex: 'tracksOnDevice',
  };
}

/** Matches the rows of `albums` with a playable track that meets `trackCondition`. */
export function buildPlayableAlbumCondition(
  { isPlayable, isCandidate, albumIndex }: PlayableTracks,
  trackCondition = '1',
): SqlCondition {
  return {
    sql: `EXISTS (SELECT 1 FROM tracks INDEXED BY ${albumIndex}
      WHERE tracks.albumId = albums.id AND ${isCandidate} AND ${isPlayable.sql} AND ${trackCondition})`,
    parameters: isPlayable.parameters,
  };
}

/** Like `buildPlayableAlbumCondition`, without audiobooks and the tracks that lack an album tag. */
export function buildMusicAlbumCondition(playable: PlayableTracks): SqlCondition {
  const { sql, parameters } = buildPlayableAlbumCondition(playable, `NOT ${IS_AUDIOBOOK}`);
  return { sql: `albums.title != ? AND ${sql}`, parameters: [UNKNOWN_ALBUM, ...parameters] };
}
