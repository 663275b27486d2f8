import type { AppliedGain } from '@linnet/core/playback';

const BASIS_LABELS: Record<AppliedGain['basis'], string> = {
  track: 'track gain',
  album: 'album gain',
  median: 'typical of your library',
};

/** For example "+3", "0" or "−6.5". */
export function formatSignedNumber(value: number): string {
  const magnitude = Number(Math.abs(value).toFixed(1));
  if (magnitude === 0) return '0';
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

export function formatGain(gainDb: number): string {
  return `${formatSignedNumber(gainDb)} dB`;
}

export function formatAppliedGain({ gainDb, basis, isLimited }: AppliedGain): string {
  const limitNote = isLimited ? ', limited to avoid clipping' : '';
  return `${formatGain(gainDb)} (${BASIS_LABELS[basis]}${limitNote})`;
}
