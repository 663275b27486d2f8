import type { StackRoute } from '../../navigation/routes';

export const RADIO_ROUTES: StackRoute[] = [];
