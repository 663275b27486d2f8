import type { StackRoute } from '../../navigation/routes';
import { SmartPlaylistFormScreen } from './smart/SmartPlaylistFormScreen';

export const PLAYLIST_ROUTES: StackRoute[] = [
  { name: 'SmartPlaylistForm', component: SmartPlaylistFormScreen, isFullScreen: true },
];
