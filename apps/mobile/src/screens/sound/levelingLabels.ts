import type { LevelingMode } from '@linnet/core/settings';

export const LEVELING_LABELS: Record<LevelingMode, { name: string; description: string }> = {
  off: { name: 'Off', description: 'Each song plays as loud as it was recorded.' },
  track: { name: 'Track', description: 'All songs play equally loud, by their ReplayGain tags.' },
  album: {
    name: 'Album',
    description: 'All albums play equally loud, and their quiet songs stay quiet.',
  },
  automatic: {
    name: 'Automatic',
    description: 'By album while an album plays in order, otherwise by track.',
  },
};
