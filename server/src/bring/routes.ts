import type { Handler } from '../http/handlers';

export const bringHandlers: Handler[] = [];
