import type { Handler } from '../http/handlers';

export const communityHandlers: Handler[] = [];
