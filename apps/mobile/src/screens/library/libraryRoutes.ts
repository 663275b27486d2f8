import Music from 'lucide-react-native/icons/music';
import type { StackRoute, TabRoute } from '../../navigation/routes';
import { SongsScreen } from './SongsScreen';

export const LIBRARY_TABS: TabRoute[] = [{ name: 'Songs', icon: Music, component: SongsScreen }];

export const LIBRARY_ROUTES: StackRoute[] = [];
