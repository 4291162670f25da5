import type { Handler } from '../http/handlers';

export const todoHandlers: Handler[] = [];
