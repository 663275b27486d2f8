import type { RailName } from '@linnet/core/home';

export const RAIL_TITLES: Record<RailName, string> = {
  recentlyAdded: 'Recently added',
  recentlyPlayed: 'Recently played',
  mostPlayed: 'Most played',
  rediscover: 'Rediscover',
};
