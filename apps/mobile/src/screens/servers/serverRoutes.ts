import type { StackRoute } from '../../navigation/routes';

export const SERVER_ROUTES: StackRoute[] = [];
