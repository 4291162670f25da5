import type { Handler } from '../http/handlers';

export const chatHandlers: Handler[] = [];
