import type { StackRoute, TabRoute } from '../../navigation/routes';

export const SETTINGS_TABS: TabRoute[] = [];

export const SETTINGS_ROUTES: StackRoute[] = [];
