import { BACKUP_ROUTES } from '../screens/backup/backupRoutes';
import { HOME_ROUTES, HOME_TAB } from '../screens/home/homeRoutes';
import { LIBRARY_ROUTES, LIBRARY_TABS } from '../screens/library/libraryRoutes';
import { PLAYER_ROUTES } from '../screens/player/playerRoutes';
import { PLAYLIST_ROUTES } from '../screens/playlists/playlistRoutes';
import { PREMIUM_ROUTES } from '../screens/premium/premiumRoutes';
import { RADIO_ROUTES } from '../screens/radio/radioRoutes';
import { SERVER_ROUTES } from '../screens/servers/serverRoutes';
import { SETTINGS_ROUTES } from '../screens/settings/settingsRoutes';
import type { StackRoute, TabRoute } from './routes';

export const TAB_ROUTES: TabRoute[] = [HOME_TAB, ...LIBRARY_TABS];

/** The screens that the stack of every tab can push. */
export const STACK_ROUTES: StackRoute[] = [
  ...BACKUP_ROUTES,
  ...HOME_ROUTES,
  ...LIBRARY_ROUTES,
  ...PLAYER_ROUTES,
  ...PLAYLIST_ROUTES,
  ...PREMIUM_ROUTES,
  ...RADIO_ROUTES,
  ...SERVER_ROUTES,
  ...SETTINGS_ROUTES,
];

export function findStackRoute(routeName: string | undefined): StackRoute | undefined {
  return STACK_ROUTES.find(({ name }) => name === routeName);
}
