import { areEqualizerGainsValid } from '@linnet/core/playback';
import type { EqualizerGains } from '@linnet/core/settings';
import { addEqualizerPreamp } from '../../packages/core/src/playback/sound/equalizerCurve';

/** Returns the gains of `--equalizer` with the automatic preamp. */
export function parseEqualizerOption(text: string | undefined): EqualizerGains | undefined {
  if (text === undefined) return undefined;
  const gainsDb = text.split(',').map((value) => (value.trim() === '' ? NaN : Number(value)));
  if (!areEqualizerGainsValid(gainsDb))
    throw new Error(`--equalizer must be 10 gains from -12 to 12 dB, received "${text}"`);
  return addEqualizerPreamp(gainsDb);
}
