import type { Album } from '../../library';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const GIGABYTE = 1e9;
/** An unplayed album counts as new for this long after it was added. */
const NEW_ALBUM_AGE_MS = 30 * DAY_MS;

/** An album with at least one track that is only on a server. */
export interface TripCandidate extends Album {
  durationMs: number;
  /** The size of its files that are not downloaded. */
  remainingBytes: number;
  /** Its favorite tracks; all of them for a favorite album. */
  favoriteCount: number;
  addedAt: string;
  lastPlayedAt: string | null;
}

export interface TripAlbum extends TripCandidate {
  reason: 'favorite' | 'new' | 'unplayed';
}

export interface TripTarget {
  unit: 'hours' | 'gigabytes';
  amount: number;
}

export interface TripPlan {
  albums: TripAlbum[];
  /** The albums that a swap draws from, best first. */
  alternatives: TripAlbum[];
  maxBytes: number;
  isLimitedByStorage: boolean;
}

export function sumTripAlbums(albums: readonly TripAlbum[]): {
  durationMs: number;
  byteCount: number;
} {
  return {
    durationMs: albums.reduce((sum, { durationMs }) => sum + durationMs, 0),
    byteCount: albums.reduce((sum, { remainingBytes }) => sum + remainingBytes, 0),
  };
}

function getReason(album: TripCandidate, nowMs: number): TripAlbum['reason'] {
  if (album.favoriteCount > 0) return 'favorite';
  const isNew = album.lastPlayedAt === null && nowMs - Date.parse(album.addedAt) < NEW_ALBUM_AGE_MS;
  return isNew ? 'new' : 'unplayed';
}

/** Within one reason, an album with a lower score is proposed first. */
function getScore({ reason, favoriteCount, addedAt, lastPlayedAt }: TripAlbum): number {
  if (reason === 'favorite') return -favoriteCount;
  // Finer than days, the albums of one scan would be proposed artist by artist.
  const dayNumber = Math.floor(Date.parse(lastPlayedAt ?? addedAt) / DAY_MS);
  return reason === 'new' ? -dayNumber : dayNumber;
}

/** Alternates between a favorite, a new and a long-unplayed album. */
export function rankTripAlbums(candidates: readonly TripCandidate[], nowMs: number): TripAlbum[] {
  const albums = candidates
    .map((candidate) => ({ ...candidate, reason: getReason(candidate, nowMs) }))
    .map((album) => ({ album, score: getScore(album) }))
    .sort((first, second) => first.score - second.score)
    .map(({ album }) => album);
  return (['favorite', 'new', 'unplayed'] as const)
    .flatMap((reason) => [...albums.filter((album) => album.reason === reason).entries()])
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([, album]) => album);
}

/** Takes whole albums until they last the target's hours, or as many as fit in its gigabytes. */
export function planTrip(
  rankedAlbums: readonly TripAlbum[],
  { unit, amount }: TripTarget,
  availableBytes: number,
): TripPlan {
  const maxBytes = Math.min(availableBytes, unit === 'gigabytes' ? amount * GIGABYTE : Infinity);
  const albums: TripAlbum[] = [];
  const alternatives: TripAlbum[] = [];
  let remainingMs = unit === 'hours' ? amount * HOUR_MS : Infinity;
  let remainingBytes = maxBytes;
  for (const album of rankedAlbums) {
    if (remainingMs > 0 && album.remainingBytes <= remainingBytes) {
      albums.push(album);
      remainingMs -= album.durationMs;
      remainingBytes -= album.remainingBytes;
    } else {
      alternatives.push(album);
    }
  }
  const isLimitedByStorage =
    maxBytes === availableBytes && remainingMs > 0 && alternatives.length > 0;
  return { albums, alternatives, maxBytes, isLimitedByStorage };
}

export function removeTripAlbum(plan: TripPlan, albumId: string): TripPlan {
  return { ...plan, albums: plan.albums.filter(({ id }) => id !== albumId) };
}

/** Returns null when no alternative fits. The replaced album becomes the last alternative. */
export function swapTripAlbum(plan: TripPlan, album: TripAlbum): TripPlan | null {
  const freeBytes = plan.maxBytes - sumTripAlbums(plan.albums).byteCount + album.remainingBytes;
  const replacement = plan.alternatives.find(({ remainingBytes }) => remainingBytes <= freeBytes);
  if (!replacement) return null;
  return {
    ...plan,
    albums: plan.albums.map((other) => (other === album ? replacement : other)),
    alternatives: [...plan.alternatives.filter((other) => other !== replacement), album],
  };
}
