import type { StackRoute } from '../../navigation/routes';

export const PREMIUM_ROUTES: StackRoute[] = [];
