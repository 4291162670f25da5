import type { Handler } from '../http/handlers';

export const identityHandlers: Handler[] = [];
