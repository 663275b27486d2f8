import House from 'lucide-react-native/icons/house';
import type { StackRoute, TabRoute } from '../../navigation/routes';
import { FoldersScreen } from '../folders/FoldersScreen';
import { HomeScreen } from './HomeScreen';

export const HOME_TAB: TabRoute = { name: 'Home', icon: House, component: HomeScreen };

export const HOME_ROUTES: StackRoute[] = [{ name: 'Folders', component: FoldersScreen }];
