import type { StackRoute } from '../../navigation/routes';
import { BackUpScreen } from './BackUpScreen';
import { RestoreScreen } from './RestoreScreen';
import { WaitingTracksScreen } from './WaitingTracksScreen';

export const BACKUP_ROUTES: StackRoute[] = [
  { name: 'BackUp', component: BackUpScreen, isFullScreen: true },
  { name: 'Restore', component: RestoreScreen, isFullScreen: true },
  { name: 'WaitingTracks', component: WaitingTracksScreen },
];
