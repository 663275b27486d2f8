import type { StackRoute } from '../../navigation/routes';
import { DownloadsScreen } from '../downloads/DownloadsScreen';
import { TripPlanScreen } from '../downloads/trip/TripPlanScreen';
import { TripScreen } from '../downloads/trip/TripScreen';
import { AboutScreen } from './AboutScreen';
import { CleanupScreen } from './CleanupScreen';
import { DiagnosticLogScreen } from './DiagnosticLogScreen';
import { LicensesScreen } from './LicensesScreen';
import { PrivacyPolicyScreen } from './PrivacyPolicyScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES: StackRoute[] = [
  { name: 'Downloads', component: DownloadsScreen, isPremium: true },
  { name: 'TripPlan', component: TripPlanScreen, isPremium: true, isFullScreen: true },
  { name: 'Trip', component: TripScreen, isPremium: true },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Cleanup', component: CleanupScreen, isFullScreen: true },
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'PrivacyPolicy', component: PrivacyPolicyScreen },
  { name: 'DiagnosticLog', component: DiagnosticLogScreen, isFullScreen: true },
];
