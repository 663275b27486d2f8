import type { StackRoute } from '../../navigation/routes';

export const PLAYER_ROUTES: StackRoute[] = [];
