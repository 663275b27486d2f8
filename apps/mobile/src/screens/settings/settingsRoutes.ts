import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { StackRoute, TabRoute } from '../../navigation/routes';
import { DownloadsScreen } from '../downloads/DownloadsScreen';
import { FoldersScreen } from '../folders/FoldersScreen';
import { AboutScreen } from './AboutScreen';
import { CleanupScreen } from './CleanupScreen';
import { LicensesScreen } from './LicensesScreen';
import { MoreScreen } from './MoreScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_TABS: TabRoute[] = [{ name: 'More', icon: Ellipsis, component: MoreScreen }];

export const SETTINGS_ROUTES: StackRoute[] = [
  { name: 'Downloads', component: DownloadsScreen, isPremium: true },
  { name: 'Folders', component: FoldersScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Cleanup', component: CleanupScreen, hidesMiniPlayer: true },
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
];
