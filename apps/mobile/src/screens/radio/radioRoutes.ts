import type { StackRoute } from '../../navigation/routes';
import { RadioScreen } from './RadioScreen';
import { StationFormScreen } from './StationFormScreen';
import { StationImportScreen } from './StationImportScreen';

export const RADIO_ROUTES: StackRoute[] = [
  { name: 'Radio', component: RadioScreen, isPremium: true },
  { name: 'StationForm', component: StationFormScreen, isPremium: true, isFullScreen: true },
  { name: 'StationImport', component: StationImportScreen, isPremium: true, isFullScreen: true },
];
