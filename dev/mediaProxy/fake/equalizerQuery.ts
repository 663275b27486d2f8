// The fake proxy cannot decode, so it names the gains in its URL and the preview's player applies them.
import type { ProxySource } from '@linnet/core/platform';

export function formatEqualizerQuery({ decoding }: ProxySource): string {
  return decoding?.equalizerGainsDb ? `?equalizer=${decoding.equalizerGainsDb.join()}` : '';
}

export function parseEqualizerQuery(url: string): number[] | undefined {
  return new URL(url).searchParams.get('equalizer')?.split(',').map(Number);
}
