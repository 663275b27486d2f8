import type { StackRoute } from '../../navigation/routes';
import { RemoteBrowserScreen } from './browser/RemoteBrowserScreen';
import { ServerFormScreen } from './form/ServerFormScreen';
import { ServerScreen } from './ServerScreen';
import { ServersScreen } from './ServersScreen';

export const SERVER_ROUTES: StackRoute[] = [
  { name: 'Servers', component: ServersScreen, isPremium: true },
  { name: 'Server', component: ServerScreen, isPremium: true },
  { name: 'ServerForm', component: ServerFormScreen, isPremium: true, isFullScreen: true },
  { name: 'RemoteBrowser', component: RemoteBrowserScreen, isPremium: true },
];
