import type { Settings } from '../../settings';

const DB_PER_DECADE = 20;

/** The limit of the leveling preamp in both directions. */
export const MAX_LEVELING_PREAMP_DB = 12;

export type LevelingSettings = Pick<Settings, 'levelingMode' | 'levelingPreampDb'>;

/** The ReplayGain values of one file of a track. A peak of 1 is full scale. */
export interface FileLoudness {
  fileId: number;
  trackGainDb: number | null;
  trackPeak: number | null;
  albumGainDb: number | null;
  albumPeak: number | null;
  /** The library's median track gain. It is read only for a file that has neither gain. */
  medianGainDb: number | null;
}

type GainBasis = 'track' | 'album' | 'median';

export interface AppliedGain {
  /** Includes the preamp, and is at most 0. */
  gainDb: number;
  basis: GainBasis;
  /** True when the tag and the preamp ask for more than `gainDb`. */
  isLimited: boolean;
}

export function convertDbToFactor(gainDb: number): number {
  return 10 ** (gainDb / DB_PER_DECADE);
}

/** The OS player cannot amplify, and a lossy file can have a peak above full scale. */
function getMaxGainDb(peak: number | null): number {
  return peak !== null && peak > 1 ? -DB_PER_DECADE * Math.log10(peak) : 0;
}

function computeGain(
  loudness: FileLoudness,
  basis: GainBasis,
  preampDb: number,
): AppliedGain | null {
  const baseGainDb = loudness[`${basis}GainDb`];
  if (baseGainDb === null) return null;
  const { trackPeak, albumPeak } = loudness;
  const maxGainDb = getMaxGainDb(
    basis === 'album' ? (albumPeak ?? trackPeak) : (trackPeak ?? albumPeak),
  );
  const gainDb = baseGainDb + preampDb;
  return { gainDb: Math.min(gainDb, maxGainDb), basis, isLimited: gainDb > maxGainDb };
}

/**
 * Returns null when the volume stays as it is. While `isInAlbumOrder` is not known yet, the
 * automatic mode uses the lower of the two gains, so that a song never starts too loud.
 */
export function chooseGain(
  loudness: FileLoudness,
  { levelingMode, levelingPreampDb }: LevelingSettings,
  isInAlbumOrder: boolean | undefined,
): AppliedGain | null {
  if (levelingMode === 'off') return null;
  const trackGain = computeGain(loudness, 'track', levelingPreampDb);
  const albumGain = computeGain(loudness, 'album', levelingPreampDb);
  if (!trackGain || !albumGain)
    return trackGain ?? albumGain ?? computeGain(loudness, 'median', levelingPreampDb);
  const usesAlbumGain =
    levelingMode === 'automatic'
      ? (isInAlbumOrder ?? albumGain.gainDb < trackGain.gainDb)
      : levelingMode === 'album';
  return usesAlbumGain ? albumGain : trackGain;
}
