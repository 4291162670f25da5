import type { Handler } from '../http/handlers';

export const friendHandlers: Handler[] = [];
