import type { EqualizerGains } from '../../settings';

const LOWEST_BAND_HZ = 31.25;
const BAND_COUNT = 10;

/** The limit of both a boost and a cut. */
export const MAX_BAND_GAIN_DB = 12;

/** `bandIndex` may lie between two bands, which are an octave apart. */
export function getBandFrequencyHz(bandIndex: number): number {
  return LOWEST_BAND_HZ * 2 ** bandIndex;
}

export function areEqualizerGainsValid(gainsDb: readonly number[]): boolean {
  const isInRange = (gainDb: number): boolean => Math.abs(gainDb) <= MAX_BAND_GAIN_DB;
  return gainsDb.length === BAND_COUNT && gainsDb.every(isInRange);
}

/** The curve is level beyond the outer bands. */
function getBandGainDb(gainsDb: EqualizerGains, bandIndex: number): number {
  return gainsDb[Math.min(Math.max(0, bandIndex), BAND_COUNT - 1)] ?? 0;
}

/** In dB per octave. The harmonic mean of the steps on both sides prevents an overshoot. */
function getSlope(gainsDb: EqualizerGains, bandIndex: number): number {
  const gainDb = getBandGainDb(gainsDb, bandIndex);
  const lowerStepDb = gainDb - getBandGainDb(gainsDb, bandIndex - 1);
  const upperStepDb = getBandGainDb(gainsDb, bandIndex + 1) - gainDb;
  const product = lowerStepDb * upperStepDb;
  return product > 0 ? (2 * product) / (lowerStepDb + upperStepDb) : 0;
}

/**
 * Evaluates the monotone cubic Hermite curve through `gainsDb`. The media proxy filters with the
 * same curve, which is `cubic_interpolate` of FFmpeg's firequalizer.
 */
export function getResponseDb(gainsDb: EqualizerGains, frequencyHz: number): number {
  const position = Math.max(0, Math.log2(frequencyHz / LOWEST_BAND_HZ));
  const bandIndex = Math.floor(position);
  const fraction = position - bandIndex;
  const gainDb = getBandGainDb(gainsDb, bandIndex);
  const stepDb = getBandGainDb(gainsDb, bandIndex + 1) - gainDb;
  const slope = getSlope(gainsDb, bandIndex);
  const cubic = slope + getSlope(gainsDb, bandIndex + 1) - 2 * stepDb;
  const quadratic = stepDb - slope - cubic;
  return gainDb + fraction * (slope + fraction * (quadratic + fraction * cubic));
}

/** The automatic preamp lowers the highest point of the curve to 0 dB, and never boosts. */
export function getEqualizerPreampDb(gainsDb: EqualizerGains): number {
  return 0 - Math.max(0, ...gainsDb);
}

/** Returns the gains to pass to the media proxy. */
export function addEqualizerPreamp(gainsDb: EqualizerGains): EqualizerGains {
  const preampDb = getEqualizerPreampDb(gainsDb);
  return gainsDb.map((gainDb) => gainDb + preampDb);
}
