import type { StackRoute } from '../../navigation/routes';
import { RecentlyPlayedScreen } from './RecentlyPlayedScreen';

export const PLAYER_ROUTES: StackRoute[] = [
  { name: 'RecentlyPlayed', component: RecentlyPlayedScreen },
];
