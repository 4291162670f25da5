import type { Handler } from '../http/handlers';

export const planHandlers: Handler[] = [];
