import type { Mix } from '@linnet/core/home';

interface MixLabels {
  name: string;
  caption: string;
  /** Follows "Playing from". */
  queueTitle: string;
}

const FIXED_LABELS = {
  allTracks: { name: 'Shuffle all', caption: 'All your music', queueTitle: 'Shuffle all' },
  favorites: { name: 'Favorites', caption: 'Songs you love', queueTitle: 'Favorites mix' },
  randomAlbum: { name: 'Random album', caption: 'Start to finish', queueTitle: 'Random album' },
  unplayed: { name: 'Rediscover', caption: 'Not heard lately', queueTitle: 'Rediscover mix' },
};

export function getMixLabels(mix: Mix): MixLabels {
  if (mix.mixType === 'genre')
    return { name: mix.name, caption: 'Genre mix', queueTitle: `${mix.name} mix` };
  if (mix.mixType === 'decade')
    return {
      name: `${mix.firstYear}s`,
      caption: 'Decade mix',
      queueTitle: `${mix.firstYear}s mix`,
    };
  return FIXED_LABELS[mix.mixType];
}

export function getMixKey(mix: Mix): string {
  return `${mix.mixType} ${getMixLabels(mix).name}`;
}
